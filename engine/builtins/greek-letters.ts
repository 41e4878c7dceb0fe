/** The Greek letters that are ordinary unknowns, by name. Each name is also the letter's LaTeX command. */
export const GREEK_LETTERS = {
  alpha: 'α',
  beta: 'β',
  gamma: 'γ',
  delta: 'δ',
  epsilon: 'ε',
  zeta: 'ζ',
  eta: 'η',
  theta: 'θ',
  iota: 'ι',
  kappa: 'κ',
  lambda: 'λ',
  mu: 'μ',
  nu: 'ν',
  xi: 'ξ',
  rho: 'ρ',
  sigma: 'σ',
  tau: 'τ',
  upsilon: 'υ',
  chi: 'χ',
  psi: 'ψ',
  omega: 'ω',
  Gamma: 'Γ',
  Delta: 'Δ',
  Theta: 'Θ',
  Lambda: 'Λ',
  Psi: 'Ψ',
  Omega: 'Ω',
} as const;

export const GREEK_LETTER_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries(GREEK_LETTERS).map(([name, letter]) => [letter, name]),
);

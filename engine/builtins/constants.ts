export interface ConstantMetadata {
  latex: string;
  description: string;
  aliases?: readonly string[];
}

export interface PhysicalConstantMetadata extends ConstantMetadata {
  /** The CODATA 2022 value in SI units, as a decimal literal. */
  value: string;
  /** True when the constant is `value` divided by 2π, which no decimal literal represents exactly. */
  isDividedByTwoPi?: boolean;
  unit: string;
}

export const MATH_CONSTANTS = {
  pi: { latex: '\\pi', aliases: ['π'], description: 'Pi' },
  e: { latex: 'e', description: "Euler's number" },
  i: { latex: 'i', description: 'Imaginary unit' },
  phi: { latex: '\\varphi', aliases: ['φ', 'ϕ'], description: 'Golden ratio' },
  inf: { latex: '\\infty', aliases: ['∞', 'infinity'], description: 'Infinity' },
} satisfies Record<string, ConstantMetadata>;

const PHYSICAL_CONSTANT_TABLE = {
  c: { latex: 'c', value: '299792458', unit: 'm/s', description: 'Speed of light' },
  g: { latex: 'g', value: '9.80665', unit: 'm/s²', description: 'Standard gravity' },
  G_N: { latex: 'G_{N}', value: '6.6743e-11', unit: 'm³/(kg·s²)', description: 'Gravitational constant' },
  h_P: { latex: 'h_{P}', value: '6.62607015e-34', unit: 'J·s', description: 'Planck constant' },
  hbar: {
    latex: '\\hbar',
    value: '6.62607015e-34',
    isDividedByTwoPi: true,
    unit: 'J·s',
    description: 'Reduced Planck constant',
  },
  k_B: { latex: 'k_{B}', value: '1.380649e-23', unit: 'J/K', description: 'Boltzmann constant' },
  N_A: { latex: 'N_{A}', value: '6.02214076e23', unit: '1/mol', description: 'Avogadro constant' },
  R_gas: {
    latex: 'R_{\\mathrm{gas}}',
    value: '8.31446261815324',
    unit: 'J/(mol·K)',
    description: 'Molar gas constant',
  },
  q_e: { latex: 'q_{e}', value: '1.602176634e-19', unit: 'C', description: 'Elementary charge' },
  m_e: { latex: 'm_{e}', value: '9.1093837139e-31', unit: 'kg', description: 'Electron mass' },
  m_p: { latex: 'm_{p}', value: '1.67262192595e-27', unit: 'kg', description: 'Proton mass' },
  eps_0: { latex: '\\varepsilon_{0}', value: '8.8541878188e-12', unit: 'F/m', description: 'Vacuum permittivity' },
  mu_0: { latex: '\\mu_{0}', value: '1.25663706127e-6', unit: 'N/A²', description: 'Vacuum permeability' },
} satisfies Record<string, PhysicalConstantMetadata>;

export type PhysicalConstantName = keyof typeof PHYSICAL_CONSTANT_TABLE;
export type ConstantName = keyof typeof MATH_CONSTANTS | PhysicalConstantName;

export const PHYSICAL_CONSTANTS: Readonly<Record<PhysicalConstantName, PhysicalConstantMetadata>> =
  PHYSICAL_CONSTANT_TABLE;
export const BUILTIN_CONSTANTS: Readonly<Record<ConstantName, ConstantMetadata>> = {
  ...MATH_CONSTANTS,
  ...PHYSICAL_CONSTANTS,
};

/** Names from other languages and programs, by the built-in that has their meaning. They stay free for definitions. */
const FOREIGN_NAMES = {
  sin: ['sine', 'sen'],
  cos: ['cosine'],
  tan: ['tangent', 'tg'],
  cot: ['ctg', 'cotg', 'cotan'],
  atan: ['arctg'],
  acot: ['arcctg'],
  log: ['lg'],
  sqrt: ['sqr', 'squareroot'],
  integrate: ['fnint'],
  factorial: ['fact'],
  nCr: ['choose', 'comb', 'combin', 'nchoosek'],
  nPr: ['perm', 'permut'],
  mean: ['average', 'avg'],
  variance: ['var'],
  stdev: ['std', 'stddev'],
  re: ['real'],
  im: ['imag'],
  conj: ['conjugate'],
  det: ['determinant', 'mdeterm'],
  inverse: ['minverse'],
  eigenvalues: ['eig', 'eigvals', 'eigenvals'],
  '∞': ['oo', 'infty'],
};

const SUGGESTED_NAMES = new Map(
  Object.entries(FOREIGN_NAMES).flatMap(([name, spellings]) => spellings.map((spelling) => [spelling, name] as const)),
);

/** A two-letter name must be in lower case, because `Lg` and `Tg` are common products. */
export function findSuggestedName(spelling: string): string | undefined {
  return SUGGESTED_NAMES.get(spelling.length > 2 ? spelling.toLowerCase() : spelling);
}

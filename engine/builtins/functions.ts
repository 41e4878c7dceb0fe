export interface BuiltinMetadata {
  parameterNames: readonly string[];
  /** The minimum argument count. Defaults to the length of `parameterNames`. */
  requiredCount?: number;
  /** True when there is no maximum argument count. */
  isVariadic?: boolean;
  aliases?: readonly string[];
  /** The value that the angle mode applies to. */
  angleConversion?: 'argument' | 'result';
  description: string;
}

type BuiltinTable = Record<string, BuiltinMetadata>;

export const ELEMENTARY_FUNCTIONS = {
  sqrt: { parameterNames: ['x'], description: 'Square root' },
  cbrt: { parameterNames: ['x'], description: 'Cube root' },
  root: { parameterNames: ['x', 'n'], aliases: ['nthroot'], description: 'The n-th root of x' },
  abs: { parameterNames: ['x'], description: 'Absolute value' },
  exp: { parameterNames: ['x'], description: 'e to the power x' },
  ln: { parameterNames: ['x'], description: 'Natural logarithm' },
  log: { parameterNames: ['x', 'base'], requiredCount: 1, description: 'Logarithm, base 10 unless given' },
  log2: { parameterNames: ['x'], description: 'Logarithm to base 2' },
  log10: { parameterNames: ['x'], description: 'Logarithm to base 10' },
  floor: { parameterNames: ['x'], description: 'Round down to an integer' },
  ceil: { parameterNames: ['x'], aliases: ['ceiling'], description: 'Round up to an integer' },
  round: { parameterNames: ['x', 'digits'], requiredCount: 1, description: 'Round to a number of decimal places' },
  sign: { parameterNames: ['x'], aliases: ['sgn'], description: 'Sign: −1, 0 or 1' },
  min: { parameterNames: ['a', 'b'], isVariadic: true, requiredCount: 1, description: 'Smallest value' },
  max: { parameterNames: ['a', 'b'], isVariadic: true, requiredCount: 1, description: 'Largest value' },
} satisfies BuiltinTable;

export const TRIGONOMETRY_FUNCTIONS = {
  sin: { parameterNames: ['x'], angleConversion: 'argument', description: 'Sine' },
  cos: { parameterNames: ['x'], angleConversion: 'argument', description: 'Cosine' },
  tan: { parameterNames: ['x'], angleConversion: 'argument', description: 'Tangent' },
  sec: { parameterNames: ['x'], angleConversion: 'argument', description: 'Secant' },
  csc: { parameterNames: ['x'], aliases: ['cosec'], angleConversion: 'argument', description: 'Cosecant' },
  cot: { parameterNames: ['x'], angleConversion: 'argument', description: 'Cotangent' },
  asin: { parameterNames: ['x'], aliases: ['arcsin'], angleConversion: 'result', description: 'Inverse sine' },
  acos: { parameterNames: ['x'], aliases: ['arccos'], angleConversion: 'result', description: 'Inverse cosine' },
  atan: { parameterNames: ['x'], aliases: ['arctan'], angleConversion: 'result', description: 'Inverse tangent' },
  asec: { parameterNames: ['x'], aliases: ['arcsec'], angleConversion: 'result', description: 'Inverse secant' },
  acsc: {
    parameterNames: ['x'],
    aliases: ['arccsc', 'arccosec'],
    angleConversion: 'result',
    description: 'Inverse cosecant',
  },
  acot: { parameterNames: ['x'], aliases: ['arccot'], angleConversion: 'result', description: 'Inverse cotangent' },
  sinh: { parameterNames: ['x'], description: 'Hyperbolic sine' },
  cosh: { parameterNames: ['x'], description: 'Hyperbolic cosine' },
  tanh: { parameterNames: ['x'], description: 'Hyperbolic tangent' },
  sech: { parameterNames: ['x'], description: 'Hyperbolic secant' },
  csch: { parameterNames: ['x'], aliases: ['cosech'], description: 'Hyperbolic cosecant' },
  coth: { parameterNames: ['x'], description: 'Hyperbolic cotangent' },
  asinh: { parameterNames: ['x'], aliases: ['arcsinh', 'arsinh'], description: 'Inverse hyperbolic sine' },
  acosh: { parameterNames: ['x'], aliases: ['arccosh', 'arcosh'], description: 'Inverse hyperbolic cosine' },
  atanh: { parameterNames: ['x'], aliases: ['arctanh', 'artanh'], description: 'Inverse hyperbolic tangent' },
} satisfies BuiltinTable;

export const ALGEBRA_FUNCTIONS = {
  simplify: { parameterNames: ['expression'], description: 'Write in the simplest form' },
  expand: { parameterNames: ['expression'], description: 'Multiply out brackets' },
  factor: {
    parameterNames: ['expression'],
    aliases: ['factorise', 'factorize'],
    description: 'Factor a polynomial or an integer',
  },
  apart: { parameterNames: ['expression', 'variable'], requiredCount: 1, description: 'Split into partial fractions' },
  solve: {
    parameterNames: ['equation', 'variable'],
    isVariadic: true,
    requiredCount: 1,
    description: 'Solve for a variable',
  },
  subs: { parameterNames: ['expression', 'variable', 'value'], description: 'Substitute a value for a variable' },
} satisfies BuiltinTable;

export const CALCULUS_FUNCTIONS = {
  diff: {
    parameterNames: ['expression', 'variable', 'order'],
    requiredCount: 1,
    aliases: ['derivative'],
    description: 'Derivative of any order',
  },
  integrate: {
    parameterNames: ['expression', 'variable', 'lowerBound', 'upperBound'],
    requiredCount: 1,
    aliases: ['integral'],
    description: 'Integral, with or without bounds',
  },
  limit: {
    parameterNames: ['expression', 'variable', 'point'],
    aliases: ['lim'],
    description: 'Limit at a point or at infinity',
  },
  sum: { parameterNames: ['expression', 'index', 'lowerBound', 'upperBound'], description: 'Sum over a range' },
  product: { parameterNames: ['expression', 'index', 'lowerBound', 'upperBound'], description: 'Product over a range' },
  taylor: { parameterNames: ['expression', 'variable', 'point', 'degree'], description: 'Taylor polynomial' },
} satisfies BuiltinTable;

const COMPLEX_FUNCTIONS = {
  re: { parameterNames: ['z'], description: 'Real part' },
  im: { parameterNames: ['z'], description: 'Imaginary part' },
  conj: { parameterNames: ['z'], description: 'Complex conjugate' },
  arg: { parameterNames: ['z'], angleConversion: 'result', description: 'Angle of a complex number' },
  polar: { parameterNames: ['z'], description: 'Polar form of a complex number' },
} satisfies BuiltinTable;

export const MATRIX_FUNCTIONS = {
  dot: { parameterNames: ['u', 'v'], description: 'Dot product' },
  cross: { parameterNames: ['u', 'v'], description: 'Cross product' },
  norm: { parameterNames: ['v'], description: 'Length of a vector' },
  det: { parameterNames: ['A'], description: 'Determinant' },
  inverse: { parameterNames: ['A'], aliases: ['inv'], description: 'Inverse matrix' },
  trace: { parameterNames: ['A'], description: 'Sum of the diagonal' },
  transpose: { parameterNames: ['A'], description: 'Swap rows and columns' },
  rank: { parameterNames: ['A'], description: 'Number of independent rows' },
  rref: { parameterNames: ['A'], description: 'Reduced row echelon form' },
  identity: { parameterNames: ['n'], description: 'The n × n identity matrix' },
  eigenvalues: { parameterNames: ['A'], description: 'Eigenvalues, with repeats' },
  eigenvectors: { parameterNames: ['A'], description: 'Eigenvectors, one in each row' },
} satisfies BuiltinTable;

export const SET_FUNCTIONS = {
  union: { parameterNames: ['A', 'B'], isVariadic: true, description: 'Elements in either set' },
  intersection: { parameterNames: ['A', 'B'], isVariadic: true, description: 'Elements in both sets' },
  difference: { parameterNames: ['A', 'B'], description: 'Elements of A that are not in B' },
  member: { parameterNames: ['x', 'A'], description: 'Whether x is in the set' },
} satisfies BuiltinTable;

export const INTEGER_FUNCTIONS = {
  factorial: { parameterNames: ['n'], description: 'Product of 1 to n' },
  nCr: { parameterNames: ['n', 'r'], aliases: ['binomial'], description: 'Ways to choose r from n' },
  nPr: { parameterNames: ['n', 'r'], description: 'Ways to arrange r from n' },
  gcd: {
    parameterNames: ['a', 'b'],
    isVariadic: true,
    requiredCount: 1,
    aliases: ['gcf', 'hcf'],
    description: 'Greatest common divisor',
  },
  lcm: { parameterNames: ['a', 'b'], isVariadic: true, requiredCount: 1, description: 'Least common multiple' },
  mod: { parameterNames: ['a', 'm'], description: 'Remainder after division' },
  isPrime: { parameterNames: ['n'], description: 'Whether n is prime' },
  divisors: { parameterNames: ['n'], description: 'All positive divisors' },
} satisfies BuiltinTable;

export const STATISTICS_FUNCTIONS = {
  mean: { parameterNames: ['list'], isVariadic: true, description: 'Average of a list' },
  median: { parameterNames: ['list'], isVariadic: true, description: 'Middle value of a list' },
  variance: { parameterNames: ['list'], isVariadic: true, description: 'Sample variance' },
  stdev: { parameterNames: ['list'], isVariadic: true, description: 'Sample standard deviation' },
} satisfies BuiltinTable;

const ALL_FUNCTIONS = {
  ...ELEMENTARY_FUNCTIONS,
  ...TRIGONOMETRY_FUNCTIONS,
  ...ALGEBRA_FUNCTIONS,
  ...CALCULUS_FUNCTIONS,
  ...COMPLEX_FUNCTIONS,
  ...MATRIX_FUNCTIONS,
  ...SET_FUNCTIONS,
  ...INTEGER_FUNCTIONS,
  ...STATISTICS_FUNCTIONS,
};

export type BuiltinName = keyof typeof ALL_FUNCTIONS;
export const BUILTIN_FUNCTIONS: Readonly<Record<BuiltinName, BuiltinMetadata>> = ALL_FUNCTIONS;

/** Narrows `name` to the keys of one table, such as `MATRIX_FUNCTIONS`. */
export function isNameIn<Table extends object>(table: Table, name: string): name is keyof Table & string {
  return Object.hasOwn(table, name);
}

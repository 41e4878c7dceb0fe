import type { MathTab } from '../keypad/tabs';
import { BASIC_SECTIONS } from './basic-sections';
import { type CatalogueSection, createEntry, createFunctionEntries, createFunctionEntry } from './entries';

const FUNCTION_SECTIONS: readonly CatalogueSection[] = [
  { title: 'Trigonometry', entries: createFunctionEntries('sin', 'cos', 'tan', 'sec', 'csc', 'cot') },
  { title: 'Inverse trigonometry', entries: createFunctionEntries('asin', 'acos', 'atan', 'asec', 'acsc', 'acot') },
  {
    title: 'Angle units',
    entries: [
      createEntry('a°', 'Degrees, in either angle mode', '▢^\\circ', '°'),
      createEntry('a rad', 'Radians, in either angle mode', '\\mathrm{rad}', ' rad'),
    ],
  },
  {
    title: 'Logarithms',
    entries: [
      createFunctionEntry('exp', 'e^▢'),
      createFunctionEntry('ln'),
      createFunctionEntry('log', '\\log_▢', 'log(▢,▢)'),
      createFunctionEntry('log2', '\\log_2'),
      createFunctionEntry('log10', '\\log_{10}'),
    ],
  },
  {
    title: 'Hyperbolic functions',
    entries: createFunctionEntries('sinh', 'cosh', 'tanh', 'sech', 'csch', 'coth', 'asinh', 'acosh', 'atanh'),
  },
];

const CALCULUS_SECTIONS: readonly CatalogueSection[] = [
  {
    title: 'Derivatives and integrals',
    entries: [
      createEntry('d/dx(f)', 'Derivative of f', '\\frac{d}{dx}', 'd/dx(▢)'),
      createEntry('diff(f, x, order)', 'Higher or partial derivative', '\\frac{d^n}{dx^n}', 'diff(▢,x,▢)'),
      createEntry("f'(x)", 'Derivative of your function: tap its chip first', "f'", "'"),
      createEntry('integrate(f, x)', 'Antiderivative, plus C', '{\\textstyle\\int}▢', '∫(▢,x)'),
      createEntry('integrate(f, x, a, b)', 'Definite integral from a to b', '{\\textstyle\\int_a^b}▢', '∫(▢,x,▢,▢)'),
    ],
  },
  {
    title: 'Limits and series',
    entries: [
      createEntry('lim(f, x, a)', 'Limit as x approaches a', '\\lim_{x\\to a}', 'lim(▢,x,▢)'),
      createEntry('lim(f, x, a+)', 'Limit from the right', '\\lim_{x\\to a^+}', 'lim(▢,x,▢⁺)'),
      createEntry('lim(f, x, a−)', 'Limit from the left', '\\lim_{x\\to a^-}', 'lim(▢,x,▢⁻)'),
      createEntry('sum(f, k, a, b)', 'Sum of f for k from a to b', '\\Sigma', 'Σ(▢,k,▢,▢)'),
      createEntry('product(f, k, a, b)', 'Product of f for k from a to b', '\\Pi', 'Π(▢,k,▢,▢)'),
      createEntry('taylor(f, x, a, degree)', 'Taylor polynomial of f around a', 'T_n', 'taylor(▢,x,▢,▢)'),
    ],
  },
];

const MATRIX_SECTIONS: readonly CatalogueSection[] = [
  {
    title: 'Matrices',
    entries: [
      createEntry('[[a, b], [c, d]]', 'A 2 × 2 matrix', '\\left[{}^{▢▢}_{▢▢}\\right]', '[[▢,▢],[▢,▢]]'),
      createFunctionEntry('det'),
      createFunctionEntry('inverse', 'A^{-1}'),
      createFunctionEntry('transpose', 'A^{\\mathsf{T}}'),
      createFunctionEntry('trace', '\\mathrm{tr}'),
      ...createFunctionEntries('rank', 'rref'),
      createFunctionEntry('identity', 'I_n'),
      createFunctionEntry('eigenvalues', '\\lambda'),
      createFunctionEntry('eigenvectors', '\\lambda v'),
    ],
  },
  {
    title: 'Vectors',
    entries: [
      createEntry('[a, b, c]', 'A vector', '[▢]', '[▢,▢,▢]'),
      createFunctionEntry('dot', 'u\\cdot v'),
      createFunctionEntry('cross', 'u{\\times}v'),
      createFunctionEntry('norm', '\\|v\\|'),
    ],
  },
];

const SET_SECTIONS: readonly CatalogueSection[] = [
  {
    title: 'Number theory',
    entries: [
      ...createFunctionEntries('gcd', 'lcm', 'mod'),
      createEntry('factor(n)', 'Prime factors of an integer', '2{\\cdot}3', 'factor(▢)'),
      createFunctionEntry('isPrime', 'p\\,?'),
      createFunctionEntry('divisors', 'd\\mid n'),
    ],
  },
  {
    title: 'Statistics',
    entries: [
      createFunctionEntry('mean', '\\bar{x}'),
      createFunctionEntry('median', '\\tilde{x}'),
      createFunctionEntry('variance', 's^2'),
      createFunctionEntry('stdev', 's'),
    ],
  },
  {
    title: 'Combinatorics',
    entries: [
      createFunctionEntry('factorial', 'n!'),
      createFunctionEntry('nCr', '\\tbinom{n}{r}'),
      createFunctionEntry('nPr', '{}_nP_r'),
    ],
  },
  {
    title: 'Sets',
    entries: [
      createEntry('{a, b}', 'A finite set', '\\{▢\\}', '{▢}'),
      createFunctionEntry('union', '\\cup'),
      createFunctionEntry('intersection', '\\cap'),
      createFunctionEntry('difference', '\\backslash'),
      createFunctionEntry('member', '\\in'),
    ],
  },
];

export const CATALOGUE: Record<MathTab, { title: string; sections: readonly CatalogueSection[] }> = {
  basic: { title: 'Basic', sections: BASIC_SECTIONS },
  functions: { title: 'Functions', sections: FUNCTION_SECTIONS },
  calculus: { title: 'Calculus', sections: CALCULUS_SECTIONS },
  matrix: { title: 'Matrices and vectors', sections: MATRIX_SECTIONS },
  sets: { title: 'Sets, counting and integers', sections: SET_SECTIONS },
};

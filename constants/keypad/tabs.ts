import { createConstantKey, createFunctionKey, createMathKey, createTextKey, type KeyDefinition } from './keys';

export const KEYPAD_TABS = [
  { value: 'basic', label: 'Basic' },
  { value: 'functions', label: 'Functions' },
  { value: 'calculus', label: 'Calculus' },
  { value: 'matrix', label: 'Matrix' },
  { value: 'sets', label: 'Sets+', accessibilityLabel: 'Sets, combinatorics and number theory' },
  { value: 'memory', label: 'Memory' },
] as const;

export type KeypadTab = (typeof KEYPAD_TABS)[number]['value'];
export type MathTab = Exclude<KeypadTab, 'memory'>;

type TabRows = readonly [readonly KeyDefinition[], readonly KeyDefinition[]];

export const MORE_KEY: KeyDefinition = {
  label: 'More',
  icon: 'chevron-up',
  caption: 'More',
  variant: 'link',
  action: { type: 'showMore' },
};

const SECOND_KEY: KeyDefinition = {
  label: 'Second functions',
  text: '2nd',
  variant: 'link',
  action: { type: 'toggleSecondFunctions' },
};

const EXPONENTIAL_KEY = createMathKey('e^▢', 'e to a power', 'e^(▢)');

export const TAB_ROWS: Record<MathTab, TabRows> = {
  basic: [
    [
      createMathKey('\\tfrac{▢}{▢}', 'Fraction', '(▢)/(▢)'),
      createMathKey('▢^2', 'Square', '²'),
      createMathKey('\\sqrt{▢}', 'Square root', '√(▢)'),
      createMathKey('|▢|', 'Absolute value', 'abs(▢)'),
      createTextKey('%', 'Percent'),
      createMathKey('{\\times}10^▢', 'Times ten to a power', '*10^(▢)'),
    ],
    [
      createMathKey('y', 'y', 'y'),
      createConstantKey('pi'),
      createConstantKey('e'),
      createConstantKey('i'),
      createTextKey('Ans', 'Last answer'),
      MORE_KEY,
    ],
  ],
  functions: [
    [
      createFunctionKey('sin'),
      createFunctionKey('cos'),
      createFunctionKey('tan'),
      createFunctionKey('ln'),
      createFunctionKey('log', 'Logarithm'),
      SECOND_KEY,
    ],
    [
      createFunctionKey('sinh'),
      createFunctionKey('cosh'),
      createFunctionKey('tanh'),
      createConstantKey('pi'),
      createMathKey('▢^\\circ', 'Degree sign', '°'),
      MORE_KEY,
    ],
  ],
  calculus: [
    [
      createMathKey('\\tfrac{d}{dx}', 'Derivative', 'd/dx(▢)'),
      createMathKey('{\\textstyle\\int}▢', 'Integral', '∫(▢,x)'),
      createMathKey('{\\textstyle\\int_▢^▢}▢', 'Definite integral', '∫(▢,x,▢,▢)'),
      createTextKey('lim', 'Limit', 'lim(▢,x,▢)'),
      createMathKey('\\Sigma', 'Sum', 'Σ(▢,k,▢,▢)'),
      createConstantKey('inf'),
    ],
    [
      createFunctionKey('sin'),
      createFunctionKey('cos'),
      createFunctionKey('ln'),
      EXPONENTIAL_KEY,
      createConstantKey('pi'),
      MORE_KEY,
    ],
  ],
  matrix: [
    [
      createTextKey('[', 'Open square bracket'),
      createTextKey(']', 'Close square bracket'),
      createFunctionKey('dot'),
      createFunctionKey('cross'),
      {
        label: 'Matrix Editor',
        icon: 'grid-outline',
        text: 'Editor',
        variant: 'link',
        columnSpan: 2,
        action: { type: 'openMatrixEditor' },
      },
    ],
    [
      createFunctionKey('det'),
      createMathKey('▢^{-1}', 'Inverse', '⁻¹'),
      createMathKey('▢^{\\mathsf{T}}', 'Transpose', 'ᵀ'),
      createFunctionKey('trace', 'Trace'),
      createFunctionKey('norm', 'Norm'),
      MORE_KEY,
    ],
  ],
  sets: [
    [
      createMathKey('\\{▢\\}', 'Set', '{▢}'),
      createMathKey('\\cup', 'Union', '∪'),
      createMathKey('\\cap', 'Intersection', '∩'),
      createMathKey('\\backslash', 'Set difference', '\\'),
      createMathKey('\\in', 'Is an element of', '∈'),
      createTextKey('mod', 'Modulo', ' mod '),
    ],
    [
      createTextKey('n!', 'Factorial', '!'),
      createFunctionKey('nCr', 'Combinations'),
      createFunctionKey('nPr', 'Permutations'),
      createFunctionKey('gcd'),
      createFunctionKey('factor', 'Factor'),
      MORE_KEY,
    ],
  ],
};

/** Replaces the Functions rows for one key press after 2nd. */
export const SECOND_FUNCTION_ROWS: TabRows = [
  [
    createFunctionKey('asin'),
    createFunctionKey('acos'),
    createFunctionKey('atan'),
    EXPONENTIAL_KEY,
    createMathKey('\\log_▢\\!▢', 'Logarithm to a base', 'log(▢,▢)'),
    { ...SECOND_KEY, label: 'First functions', variant: 'commit' },
  ],
  [
    createFunctionKey('asinh'),
    createFunctionKey('acosh'),
    createFunctionKey('atanh'),
    createConstantKey('i'),
    createMathKey('\\angle', 'Polar angle', '∠'),
    MORE_KEY,
  ],
];

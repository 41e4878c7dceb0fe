/** The parser's messages and hints, in the user's words. */
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import { MAX_NESTING_DEPTH } from '@/engine/builtins/limits';

import type { FunctionReference } from './types';

/** What the keypad shows for the operators that are spelled differently in the text. */
const KEY_NAMES = new Map([
  ['*', '×'],
  ['/', '÷'],
  ['^', 'the power'],
]);

export const SYNTAX_MESSAGES = {
  tooLong: (maxLength: number) => `This is too long. The limit is ${maxLength.toLocaleString('en-US')} characters.`,
  tooDeep: `This is nested too deeply. The limit is ${MAX_NESTING_DEPTH} levels.`,
  missingOperand: (symbol: string) => `Something is missing before ${KEY_NAMES.get(symbol) ?? symbol}`,
  misplacedSymbol: (symbol: string) => `${symbol} can't be used here`,
  unmatchedBracket: (bracket: string) => `This ${bracket} has no matching opening bracket`,
  unclosedBar: 'This | has no matching closing bar',
  misplacedSubscript: 'A subscript goes after one letter, as in x_1',
  missingOperator: 'An operator is missing between these numbers',
  mixedNumber: 'Write a mixed number with a plus sign, as in 2+1/2',
  secondDecimalPoint: 'A number can have only one decimal point',
  loneDecimalPoint: 'Enter a digit after the decimal point',
  numberAfterPercent: '% means percent. For a remainder use mod, as in 17 mod 5.',
  letterAsTimes: 'x is an unknown here. To multiply, use × or *.',
  pointAsTimes: 'This point is unclear. To multiply, use × or *. Start a decimal with 0, as in 0.5.',
  flattenedExponent: 'This may be a power of ten. Write it with ^, as in 1.5×10^-3, or put spaces around the minus.',
  flattenedInverse: 'For the inverse function, write the −1 as a power, as in sin^-1(x)',
  flattenedPower: 'This may be a power or a multiple. Write sin^2(x) or sin(2x).',
  flattenedBase: 'This may be a base or a factor. Write log_3(x) or log(3x).',
  nestedSuperscript: 'Write a power inside an exponent with brackets, as in e^(-x^2)',
  exerciseNumber: "This looks like an exercise's number. Delete it, or use × to multiply by it.",
  joinedEquations: 'Put a comma between two equations, or × between two factors',
  flattenedBounds: 'Write the bounds after the variable, as in ∫(x^2, x, 0, 1)',
  repeatingDecimal: 'Write a repeating decimal as a fraction, such as 1/3',
  otherNumberBase: 'Surd reads decimal numbers only, not hexadecimal or binary',
  missingCommas: 'Separate values with commas, as in [[1, 2], [3, 4]]',
  squareCallBrackets: 'Use round brackets, as in integrate(x^2, x). The natural logarithm is ln(x).',
  sentence: "Surd can't read this word. Use a function, as in solve(2x=4, x) or subs(x^2, x, 3).",
  angleUnitCall: 'An angle unit goes after its value, as in 30° or 2 rad',
  ambiguousComma: 'This comma is unclear. Write decimals with a point, and thousands without a comma.',
  misplacedComma: "A comma can't be used here. Put a list in square brackets, as in [1, 2].",
  severalLines: 'Enter one calculation at a time, or one equation on each line',
  unfinishedSystem: 'Enter another equation after the comma',
  rootDegree: 'Write this root with its degree last, as in root(16, 4)',
  doubleFactorial: "Double factorial isn't supported. For the factorial of a factorial, write (5!)!",
  gravityCall: 'g is a constant (standard gravity), not a function. To multiply, use g×(…).',
  leibnizQuotient: 'Write a derivative as d/dx(…), with the function inside the brackets',
  unequalOrders: 'The two orders of a derivative must match, as in d²/dx²',
  ambiguousInverse: (name: string) => `${name} to the power −1 is unclear. For the reciprocal, write 1/${name}(…).`,
  missingCallBrackets: (name: string) => `${name} is a function. Write it with brackets, as in ${name}(2).`,
  misplacedPrime: "A prime works only on a function that you defined, as in f'(x). Otherwise use d/dx(…).",
  misplacedAssignment: 'Put one name before :=, as in r:=3/4 or f(x):=x^2',
};

export const HINTS = {
  expression: 'Enter an expression',
  value: 'Enter a value',
  numerator: 'Enter the numerator',
  denominator: 'Enter the denominator',
  exponent: 'Enter the exponent',
  angle: 'Enter the angle',
  variable: 'Enter the variable',
  rightSide: 'Enter the right side',
  derivativeOperand: 'Enter the function to differentiate',
  integrand: 'Enter the function to integrate',
  upperBound: 'Enter the upper bound',
  element: 'Enter an element',
  row: 'Enter the next row, starting with [',
};

const PARAMETER_HINTS = new Map([
  ['expression', HINTS.expression],
  ['equation', 'Enter the equation'],
  ['variable', HINTS.variable],
  ['index', 'Enter the index variable'],
  ['lowerBound', 'Enter the lower bound'],
  ['upperBound', HINTS.upperBound],
  ['point', 'Enter the point'],
  ['order', 'Enter the order'],
  ['degree', 'Enter the degree'],
  ['base', 'Enter the base'],
  ['digits', 'Enter the number of decimal places'],
  ['list', 'Enter the values'],
  ['n', 'Enter n'],
  ['r', 'Enter r'],
]);

export function getArgumentHint(callee: FunctionReference, argumentIndex: number): string {
  if (callee.role !== 'builtin') return HINTS.value;
  if (callee.name === 'integrate' && argumentIndex === 0) return HINTS.integrand;
  return PARAMETER_HINTS.get(BUILTIN_FUNCTIONS[callee.name].parameterNames[argumentIndex]) ?? HINTS.value;
}

export function describeUnknownSymbol(symbol: string): string {
  if (symbol.startsWith('\\')) return "Surd can't read this LaTeX. Write plain math, as in sqrt(2)/3.";
  switch (symbol) {
    case '->':
    case '→':
      return 'Write a limit with commas, as in lim(sin(x)/x, x, 0)';
    case '∜':
      return SYNTAX_MESSAGES.rootDegree;
    case '..':
    case '…':
      return "Surd can't continue a pattern. Use a fraction such as 1/3, or Σ for a sum.";
    case '±':
      return "± isn't supported. Calculate with + and then with −.";
    case ';':
      return SYNTAX_MESSAGES.missingCommas;
    case '//':
      return 'To divide and round down, write floor(7/2)';
    case ':':
      return 'To divide, use ÷ or /. To define a name, use :=.';
    default:
      return `Surd can't read “${symbol}”`;
  }
}

import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';
import type { RelationOperator } from '@/engine/expression/types';

/** The prefixes keep users' names, such as `D` and `N`, apart from the library's own. */
const UNKNOWN_PREFIX = 'u_';
export const PHYSICAL_CONSTANT_PREFIX = 'p_';

export const CAS_CONSTANTS = new Map<ConstantName, string>([
  ['pi', 'Pi'],
  ['e', 'ExponentialE'],
  ['i', 'ImaginaryUnit'],
  ['phi', 'GoldenRatio'],
  ['inf', 'PositiveInfinity'],
]);

/** The functions that the library defines as Surd does. Its `Arccot` has the range (0, π), so `acot` is absent. */
export const CAS_FUNCTIONS = new Map<BuiltinName, string>([
  ['sqrt', 'Sqrt'],
  ['root', 'Root'],
  ['abs', 'Abs'],
  ['exp', 'Exp'],
  ['ln', 'Ln'],
  ['log', 'Log'],
  ['floor', 'Floor'],
  ['ceil', 'Ceil'],
  ['sign', 'Sign'],
  ['min', 'Min'],
  ['max', 'Max'],
  ['sin', 'Sin'],
  ['cos', 'Cos'],
  ['tan', 'Tan'],
  ['sec', 'Sec'],
  ['csc', 'Csc'],
  ['cot', 'Cot'],
  ['asin', 'Arcsin'],
  ['acos', 'Arccos'],
  ['atan', 'Arctan'],
  ['asec', 'Arcsec'],
  ['acsc', 'Arccsc'],
  ['sinh', 'Sinh'],
  ['cosh', 'Cosh'],
  ['tanh', 'Tanh'],
  ['sech', 'Sech'],
  ['csch', 'Csch'],
  ['coth', 'Coth'],
  ['asinh', 'Arsinh'],
  ['acosh', 'Arcosh'],
  ['atanh', 'Artanh'],
  ['re', 'Real'],
  ['im', 'Imaginary'],
  ['conj', 'Conjugate'],
  ['arg', 'Argument'],
  ['factorial', 'Factorial'],
  ['nCr', 'Binomial'],
  ['mod', 'Mod'],
]);

export const CAS_RELATIONS: Record<RelationOperator, string> = {
  '=': 'Equal',
  '≠': 'NotEqual',
  '<': 'Less',
  '<=': 'LessEqual',
  '>': 'Greater',
  '>=': 'GreaterEqual',
};

/** Spells `name` with character codes, because the library rejects a symbol that mixes Latin and Greek letters. */
export function encodeUnknownName(name: string): string {
  return UNKNOWN_PREFIX + [...name].map((character) => character.codePointAt(0)).join('_');
}

/** Returns null when `casName` does not come from `encodeUnknownName`. */
export function decodeUnknownName(casName: string): string | null {
  if (!casName.startsWith(UNKNOWN_PREFIX)) return null;
  return String.fromCodePoint(...casName.slice(UNKNOWN_PREFIX.length).split('_').map(Number));
}

import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';
import type { RelationOperator } from '@/engine/expression/types';

/** The prefixes keep users' names, such as `D` and `N`, apart from the library's own. */
export const UNKNOWN_PREFIX = 'u_';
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

/** Removes the angle mode, so that every later stage works in radians. */
import { BUILTIN_FUNCTIONS, type BuiltinName } from '@/engine/builtins/functions';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/engine/expression/angle-units';
import { createCall, createProduct, createSum, IMAGINARY_UNIT } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';

import type { Scope } from './types';

function usesDegrees({ definitionStack, resolver }: Scope): boolean {
  return (definitionStack.at(-1)?.angleMode ?? resolver.angleMode) === 'DEG';
}

export function createCallInAngleMode(name: BuiltinName, args: readonly Expression[], scope: Scope): Expression {
  const conversion = usesDegrees(scope) ? BUILTIN_FUNCTIONS[name].angleConversion : undefined;
  if (conversion === 'argument') return createCall(name, createProduct(args[0], RADIANS_PER_DEGREE));
  const call = createCall(name, ...args);
  return conversion === 'result' ? createProduct(DEGREES_PER_RADIAN, call) : call;
}

/** Converts an angle with an explicit `unit` to the unit of the angle mode. */
export function convertAngleUnit(angle: Expression, unit: '°' | 'rad', scope: Scope): Expression {
  if (usesDegrees(scope) && !scope.isInExponent) return unit === '°' ? angle : createProduct(angle, DEGREES_PER_RADIAN);
  return unit === '°' ? createProduct(angle, RADIANS_PER_DEGREE) : angle;
}

export function convertPolarForm(modulus: Expression, angle: Expression, scope: Scope): Expression {
  const imaginaryPart = createProduct(IMAGINARY_UNIT, createCallInAngleMode('sin', [angle], scope));
  return createProduct(modulus, createSum(createCallInAngleMode('cos', [angle], scope), imaginaryPart));
}

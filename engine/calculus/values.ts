import { evaluateExact } from '@/engine/algebra/exact-value';
import { decideZero } from '@/engine/algebra/zero-test';
import { createCall, createDifference, ZERO } from '@/engine/expression/create';
import { containsConstant, getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign } from '@/engine/numeric/sign';

/** Evaluates a finite value so that a zero is the literal 0. Returns null when it is undefined or undecided. */
export function evaluateFiniteValue(expression: Expression): Expression | null {
  const value = evaluateExact(expression);
  if (value.kind === 'undefined' || containsConstant(value, 'inf')) return null;
  const isZero = decideZero(value);
  if (isZero === null) return null;
  return isZero ? ZERO : value;
}

/** Compares two values that may be infinite. Returns null when it cannot decide. */
export function decideEqualValues(left: Expression, right: Expression): boolean | null {
  if (getInfinitySign(left) !== 0 || getInfinitySign(right) !== 0)
    return getInfinitySign(left) === getInfinitySign(right);
  return decideZero(evaluateExact(createDifference(left, right)));
}

export function isFiniteValue(value: Expression): boolean {
  return value.kind !== 'undefined' && !containsConstant(value, 'inf');
}

/** Returns the sign of a limit's value, which may be infinite. Null when it depends on a parameter or is not real. */
export function getValueSign(value: Expression): number | null {
  return getInfinitySign(value) || (hasFreeVariables(value) ? null : computeSign(value));
}

/** False both when the constants are equal and when their error bounds overlap. */
export function areProvenDifferent(left: Expression, right: Expression): boolean {
  return (compareValues(left, right) ?? 0) !== 0;
}

export function isProvenNonInteger(value: Expression): boolean {
  return (
    !hasFreeVariables(value) && decideZero(evaluateExact(createDifference(value, createCall('floor', value)))) === false
  );
}

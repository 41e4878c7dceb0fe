/** Decisions about constants, raw or in normal form. Each is proven, or else null. */
import { createCall, createDifference } from '@/engine/expression/create';
import { containsKind, equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { getBallSign, isExact, type Sign } from './ball';
import { type ComplexBall, isProvenNonReal, isProvenNonZero, isProvenReal, isProvenZero } from './complex-ball';
import { refineValue } from './refine';
import { computeSeparationBound } from './separation-bound';

const INITIAL_PRECISION = 20;
/** A zero that is not algebraic uses up this allowance on every test, so it is small. */
const TRANSCENDENTAL_CANCELLATION_DIGIT_COUNT = 100;
const ALGEBRAIC_CANCELLATION_DIGIT_COUNT = 2000;

function refineUntil(expression: Expression, isReached: (value: ComplexBall) => boolean): ComplexBall | null {
  if (hasFreeVariables(expression)) return null;
  const isAlgebraic = computeSeparationBound(expression, () => true) !== null;
  const cancellationDigitCount = isAlgebraic
    ? ALGEBRAIC_CANCELLATION_DIGIT_COUNT
    : TRANSCENDENTAL_CANCELLATION_DIGIT_COUNT;
  const value = refineValue(expression, { initialPrecision: INITIAL_PRECISION, cancellationDigitCount, isReached });
  return value !== null && isReached(value) ? value : null;
}

/** True when like terms cancel, as in `pi-pi`. Equal approximation nodes can stand for different values. */
const cancelsToZero = memoizeByNode(
  (expression) => !containsKind(expression, 'approximation') && equalsNumber(normalizeExpression(expression), 0),
);

function isZero(expression: Expression, value: ComplexBall): boolean {
  return isProvenZero(value) || (!isProvenNonZero(value) && cancelsToZero(expression));
}

function convertToSign(value: number): Sign {
  if (value === 0) return 0;
  return value < 0 ? -1 : 1;
}

/** Decides whether a real or complex constant is zero. */
export function isZeroValue(expression: Expression): boolean | null {
  if (expression.kind === 'number') return expression.value.n === 0n;
  const value = refineUntil(expression, (ball) => isProvenNonZero(ball) || isZero(expression, ball));
  return value && !isProvenNonZero(value);
}

/** Returns the sign of a real constant, `inf` or `-inf`, and null for a non-real, undefined or undecided value. */
export function computeSign(expression: Expression): Sign | null {
  if (expression.kind === 'number') return convertToSign(expression.value.compare(0));
  if (getInfinitySign(expression) !== 0) return getInfinitySign(expression);
  const readSign = (ball: ComplexBall): Sign | null => {
    if (isZero(expression, ball)) return 0;
    return isProvenReal(ball) ? getBallSign(ball.real) : null;
  };
  const value = refineUntil(expression, (ball) => isProvenNonReal(ball) || readSign(ball) !== null);
  return value && readSign(value);
}

/** Returns the sign of `left-right`. Either may be `inf` or `-inf`. */
export function compareValues(left: Expression, right: Expression): Sign | null {
  if (left.kind === 'number' && right.kind === 'number') return convertToSign(left.value.compare(right.value));
  const [leftInfinitySign, rightInfinitySign] = [left, right].map(getInfinitySign);
  if (leftInfinitySign !== 0 || rightInfinitySign !== 0) return convertToSign(leftInfinitySign - rightInfinitySign);
  return computeSign(createDifference(left, right));
}

export function isRealValue(expression: Expression): boolean | null {
  if (expression.kind === 'number') return true;
  const value = refineUntil(expression, (ball) => isProvenReal(ball) || isProvenNonReal(ball));
  return value && isProvenReal(value);
}

export function computeFloor(expression: Expression): bigint | null {
  if (expression.kind === 'number') return getNumerator(expression.value.floor());
  return refineUntil(createCall('floor', expression), ({ real }) => isExact(real))?.real.midpoint.toBigInt() ?? null;
}

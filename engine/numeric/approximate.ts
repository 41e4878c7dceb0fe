import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { convertDecimalToFraction } from '@/engine/cas/big-decimal';
import { createApproximation, IMAGINARY_UNIT, ZERO } from '@/engine/expression/create';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { ApproximationNode, Expression } from '@/engine/expression/types';

import { type Ball, getDecimalRadius, getLowerMagnitude } from './ball';
import { refineValue } from './refine';

const GUARD_DIGIT_COUNT = 10;
const CANCELLATION_DIGIT_COUNT = 100;
/** Twice the highest display precision, which leaves room for later operations. */
const NUMERIC_ONLY_DIGIT_COUNT = 60;

/** Returns null when a fraction for `ball` would have more than `MAX_EXACT_DIGIT_COUNT` digits. */
export function convertBallToApproximation(ball: Ball): ApproximationNode | null {
  const { midpoint } = ball;
  const radius = getDecimalRadius(ball);
  if (Math.max(Math.abs(midpoint.exponent), Math.abs(radius.exponent)) > MAX_EXACT_DIGIT_COUNT) return null;
  return createApproximation(convertDecimalToFraction(midpoint), convertDecimalToFraction(radius));
}

/**
 * Bounds both parts of the constant `expression`, each to `digitCount` significant digits where that is possible. A part
 * that is proven zero has midpoint and radius zero. Returns null when there is no finite value to bound.
 */
export function approximateExpression(
  expression: Expression,
  digitCount: number,
): { real: ApproximationNode; imaginary: ApproximationNode } | null {
  const value = refineValue(expression, {
    initialPrecision: digitCount + GUARD_DIGIT_COUNT,
    cancellationDigitCount: CANCELLATION_DIGIT_COUNT,
    isReached: ({ real, imaginary }) =>
      [real, imaginary].every((part) => part.logRadius <= getLowerMagnitude(part) - digitCount - GUARD_DIGIT_COUNT / 2),
  });
  if (value === null) return null;
  const [real, imaginary] = [value.real, value.imaginary].map(convertBallToApproximation);
  return real === null || imaginary === null ? null : { real, imaginary };
}

/** Writes the constant `expression` as `a+bi` with approximation nodes, without a part that is proven zero. */
export function convertToNumericOnly(expression: Expression): Expression | null {
  const value = approximateExpression(expression, NUMERIC_ONLY_DIGIT_COUNT);
  if (value === null) return null;
  const [real, imaginary] = [value.real, value.imaginary].map((part) =>
    part.midpoint.n === 0n && part.radius.n === 0n ? ZERO : part,
  );
  return addExpressions(real, multiplyExpressions(imaginary, IMAGINARY_UNIT));
}

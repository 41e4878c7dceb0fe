/** Real ball arithmetic. Each result contains the exact result for all values in its operands. */
import type Fraction from 'fraction.js';

import { type BigDecimal, createDecimal } from '@/engine/cas/big-decimal';
import { getNumerator } from '@/engine/expression/rational';

import { EvaluationFailure } from './failure';
import { addMagnitudes, convertMagnitudeToDecimal, getLogMagnitude, subtractMagnitudes } from './magnitude';

/** The real numbers within `10^logRadius` of `midpoint`. */
export interface Ball {
  readonly midpoint: BigDecimal;
  readonly logRadius: number;
}

export type Sign = -1 | 0 | 1;

/** Keeps the sum of two decimal exponents a safe integer. */
export const MAX_DECIMAL_EXPONENT = 1e14;
/** The most digits by which a decimal radius lies below the last digit of its midpoint. */
const MAX_RADIUS_GAP = 200;

export function createExactBall(value: bigint | number): Ball {
  return { midpoint: createDecimal(value), logRadius: -Infinity };
}

export const ZERO_BALL = createExactBall(0);
export const ONE_BALL = createExactBall(1);
export const ONE_HALF_BALL = createExactBall(0.5);

export function createZeroCenteredBall(logRadius: number): Ball {
  return { midpoint: ZERO_BALL.midpoint, logRadius };
}

/** Returns the logarithm of a bound on the error of `midpoint`, a result rounded to `precision` digits. */
export function boundRoundingError(midpoint: BigDecimal, precision: number): number {
  return getLogMagnitude(midpoint) + 1 - precision;
}

/** Rounds `value` to `precision` significant digits and adds the rounding error, if any, to the radius. */
export function roundToBall(value: BigDecimal, logRadius: number, precision: number): Ball {
  if (!value.isFinite() || value.exponent > MAX_DECIMAL_EXPONENT) throw new EvaluationFailure('unsupported');
  if (logRadius > MAX_DECIMAL_EXPONENT) throw new EvaluationFailure('imprecise');
  if (value.exponent < -MAX_DECIMAL_EXPONENT)
    return createZeroCenteredBall(addMagnitudes(logRadius, getLogMagnitude(value)));
  const midpoint = value.toPrecision(precision);
  const isRounded = midpoint.significand !== value.significand;
  return {
    midpoint,
    logRadius: addMagnitudes(logRadius, isRounded ? boundRoundingError(midpoint, precision) : -Infinity),
  };
}

export function convertIntegerToBall(value: bigint, precision: number): Ball {
  return roundToBall(createDecimal(value), -Infinity, precision);
}

export function convertFractionToBall(value: Fraction, precision: number): Ball {
  const numerator = convertIntegerToBall(getNumerator(value), precision);
  return value.d === 1n ? numerator : divideBalls(numerator, convertIntegerToBall(value.d, precision), precision);
}

export function isExact(ball: Ball): boolean {
  return ball.logRadius === -Infinity;
}

/** Returns the radius of `ball`, widened where it is so far below the midpoint that bounds would be very long decimals. */
export function getDecimalRadius(ball: Ball): BigDecimal {
  return convertMagnitudeToDecimal(
    isExact(ball) ? -Infinity : Math.max(ball.logRadius, ball.midpoint.exponent - MAX_RADIUS_GAP),
  );
}

export function isExactZero(ball: Ball): boolean {
  return isExact(ball) && ball.midpoint.isZero();
}

/** Returns the logarithm of an upper bound on the absolute values in `ball`. */
export function getUpperMagnitude(ball: Ball): number {
  return addMagnitudes(getLogMagnitude(ball.midpoint), ball.logRadius);
}

/** Returns the logarithm of a lower bound on the absolute values in `ball`. */
export function getLowerMagnitude(ball: Ball): number {
  return subtractMagnitudes(getLogMagnitude(ball.midpoint), ball.logRadius);
}

export function containsZero(ball: Ball): boolean {
  return getLowerMagnitude(ball) === -Infinity;
}

/** Returns the sign that all values in `ball` share, or null. */
export function getBallSign(ball: Ball): Sign | null {
  if (isExactZero(ball)) return 0;
  if (containsZero(ball)) return null;
  return ball.midpoint.isNegative() ? -1 : 1;
}

export function negateBall(ball: Ball): Ball {
  return { midpoint: ball.midpoint.neg(), logRadius: ball.logRadius };
}

export function takeAbsoluteValue(ball: Ball): Ball {
  return { midpoint: ball.midpoint.abs(), logRadius: ball.logRadius };
}

export function addBalls(left: Ball, right: Ball, precision: number): Ball {
  const leftMagnitude = getLogMagnitude(left.midpoint);
  const rightMagnitude = getLogMagnitude(right.midpoint);
  if (leftMagnitude < rightMagnitude) return addBalls(right, left, precision);
  const logRadius = addMagnitudes(left.logRadius, right.logRadius);
  // An addend below the last digit only widens the ball; an exact sum would have as many digits as the exponent gap.
  return rightMagnitude < leftMagnitude - precision
    ? { midpoint: left.midpoint, logRadius: addMagnitudes(logRadius, rightMagnitude) }
    : roundToBall(left.midpoint.add(right.midpoint), logRadius, precision);
}

export function subtractBalls(minuend: Ball, subtrahend: Ball, precision: number): Ball {
  return addBalls(minuend, negateBall(subtrahend), precision);
}

export function multiplyBalls(left: Ball, right: Ball, precision: number): Ball {
  if (isExactZero(left) || isExactZero(right)) return ZERO_BALL;
  const logRadius = addMagnitudes(
    getLogMagnitude(left.midpoint) + right.logRadius,
    getUpperMagnitude(right) + left.logRadius,
  );
  return roundToBall(left.midpoint.mul(right.midpoint), logRadius, precision);
}

/** Throws unless `ball` excludes zero. */
export function assertNonZero(ball: Ball): void {
  if (containsZero(ball)) throw new EvaluationFailure(isExactZero(ball) ? 'undefined' : 'imprecise');
}

export function divideBalls(dividend: Ball, divisor: Ball, precision: number): Ball {
  assertNonZero(divisor);
  if (isExactZero(dividend)) return ZERO_BALL;
  const quotient = dividend.midpoint.div(divisor.midpoint, precision);
  if (isExact(dividend) && isExact(divisor) && quotient.mul(divisor.midpoint).eq(dividend.midpoint))
    return roundToBall(quotient, -Infinity, precision);
  // |(a+r)/(b+s) - a/b| <= (|r| + |a/b|*|s|) / (|b| - |s|)
  const propagatedError =
    addMagnitudes(dividend.logRadius, getLogMagnitude(quotient) + divisor.logRadius) - getLowerMagnitude(divisor);
  return roundToBall(quotient, addMagnitudes(propagatedError, boundRoundingError(quotient, precision)), precision);
}

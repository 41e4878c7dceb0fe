/** Elementary functions of real balls: the library's value at the midpoint, widened by the mean value theorem. */
import { type BigDecimal, createDecimal } from '@/engine/cas/big-decimal';

import {
  assertNonZero,
  type Ball,
  boundRoundingError,
  createZeroCenteredBall,
  getLowerMagnitude,
  getUpperMagnitude,
  isExact,
  MAX_DECIMAL_EXPONENT,
  ONE_BALL,
  roundToBall,
} from './ball';
import { EvaluationFailure } from './failure';
import { addMagnitudes, getLogMagnitude } from './magnitude';

/** The library's functions are accurate to a few units in their last digit, which these digits absorb. */
const GUARD_DIGIT_COUNT = 4;
/** Reducing a larger angle needs more digits of π than the time budget allows. */
const MAX_ANGLE_MAGNITUDE = 20_000;
const UNIT_BALL = createZeroCenteredBall(0);

type LibraryFunctionName = 'sqrt' | 'exp' | 'ln' | 'sin' | 'cos' | 'atan' | 'sinh' | 'cosh' | 'tanh' | 'atanh';

function widenValue(value: BigDecimal, propagatedError: number, precision: number): Ball {
  return roundToBall(value, addMagnitudes(propagatedError, boundRoundingError(value, precision + 1)), precision);
}

/** `logSlope` is the logarithm of a bound on the function's derivative over `argument`. */
function applyLibraryFunction(name: LibraryFunctionName, argument: Ball, logSlope: number, precision: number): Ball {
  return widenValue(argument.midpoint[name](precision + GUARD_DIGIT_COUNT), argument.logRadius + logSlope, precision);
}

/** Returns the logarithm of a bound on `exp` over the ball. */
function boundExponential(midpoint: BigDecimal, logRadius: number): number {
  const logBound = (midpoint.toNumber() + 10 ** logRadius) * Math.LOG10E;
  if (Math.abs(logBound) <= MAX_DECIMAL_EXPONENT) return logBound;
  throw new EvaluationFailure(logRadius < getLogMagnitude(midpoint) - 1 ? 'unsupported' : 'imprecise');
}

/**
 * Near zero, `exp`, `cos` and `cosh` are within `2*|x|` of 1. Returns that ball when it has `precision` digits, which
 * also spares the library a fixed-point number with as many digits as the exponent of `argument`.
 */
function approximateByOne(argument: Ball, precision: number): Ball | null {
  const logRadius = getUpperMagnitude(argument) + Math.log10(2);
  return logRadius < -precision ? { midpoint: ONE_BALL.midpoint, logRadius } : null;
}

export function computePi(precision: number): Ball {
  return widenValue(createDecimal(-1).acos(precision + GUARD_DIGIT_COUNT), -Infinity, precision);
}

/** Returns a ball that contains the square root of each non-negative value in `radicand`. */
export function computeRealSqrt(radicand: Ball, precision: number): Ball {
  const lowerMagnitude = getLowerMagnitude(radicand);
  if (lowerMagnitude === -Infinity) return createZeroCenteredBall(getUpperMagnitude(radicand) / 2);
  const root = applyLibraryFunction('sqrt', radicand, -lowerMagnitude / 2 - Math.log10(2), precision);
  const isExactRoot = isExact(radicand) && root.midpoint.mul(root.midpoint).eq(radicand.midpoint);
  return isExactRoot ? { midpoint: root.midpoint, logRadius: -Infinity } : root;
}

export function computeRealExp(argument: Ball, precision: number): Ball {
  if (argument.midpoint.isNegative() && getLowerMagnitude(argument) > Math.log10(MAX_DECIMAL_EXPONENT))
    return createZeroCenteredBall(-MAX_DECIMAL_EXPONENT * Math.LOG10E);
  return (
    approximateByOne(argument, precision) ??
    applyLibraryFunction('exp', argument, boundExponential(argument.midpoint, argument.logRadius), precision)
  );
}

/** The midpoint of `argument` must not be negative. */
export function computeRealLn(argument: Ball, precision: number): Ball {
  assertNonZero(argument);
  return applyLibraryFunction('ln', argument, -getLowerMagnitude(argument), precision);
}

function isReducibleAngle(angle: Ball): boolean {
  return angle.logRadius < 0 && getLogMagnitude(angle.midpoint) < MAX_ANGLE_MAGNITUDE;
}

export function computeRealSin(angle: Ball, precision: number): Ball {
  return isReducibleAngle(angle) ? applyLibraryFunction('sin', angle, 0, precision) : UNIT_BALL;
}

export function computeRealCos(angle: Ball, precision: number): Ball {
  if (!isReducibleAngle(angle)) return UNIT_BALL;
  return approximateByOne(angle, precision) ?? applyLibraryFunction('cos', angle, 0, precision);
}

export function computeRealAtan(argument: Ball, precision: number): Ball {
  const lowerMagnitude = getLowerMagnitude(argument);
  if (lowerMagnitude < precision)
    return applyLibraryFunction('atan', argument, -2 * Math.max(0, lowerMagnitude), precision);
  // |atan(x)| is within 1/|x| of π/2.
  const { midpoint, logRadius } = computePi(precision);
  return roundToBall(
    midpoint.mul(argument.midpoint.isNegative() ? -0.5 : 0.5),
    addMagnitudes(logRadius, -lowerMagnitude),
    precision,
  );
}

export function computeRealSinh(argument: Ball, precision: number): Ball {
  return applyLibraryFunction(
    'sinh',
    argument,
    boundExponential(argument.midpoint.abs(), argument.logRadius),
    precision,
  );
}

export function computeRealCosh(argument: Ball, precision: number): Ball {
  return (
    approximateByOne(argument, precision) ??
    applyLibraryFunction('cosh', argument, boundExponential(argument.midpoint.abs(), argument.logRadius), precision)
  );
}

export function computeRealTanh(argument: Ball, precision: number): Ball {
  // The derivative 1/cosh(x)^2 is at most 1, and less than 1/x^2.
  return applyLibraryFunction('tanh', argument, -2 * Math.max(0, getLowerMagnitude(argument)), precision);
}

/** The values in `argument` must be at most 1/2 in absolute value, where the derivative is at most 4/3. */
export function computeSmallRealAtanh(argument: Ball, precision: number): Ball {
  return applyLibraryFunction('atanh', argument, Math.log10(4 / 3), precision);
}

import { createPowerOfTen } from '@/engine/cas/big-decimal';
import type { Expression } from '@/engine/expression/types';
import { formatEstablishedDigits, formatRationalAsDecimal } from '@/engine/format/decimal';

import { convertBallToApproximation } from './approximate';
import {
  type Ball,
  containsZero,
  getDecimalRadius,
  getLowerMagnitude,
  getUpperMagnitude,
  isExact,
  isExactZero,
} from './ball';
import { getLogMagnitude } from './magnitude';
import { refineValue } from './refine';

const GUARD_DIGIT_COUNT = 10;
const CANCELLATION_DIGIT_COUNT = 1000;
/** A value with this exponent is printed with an exponent at any precision. */
const SCALED_EXPONENT = 100;

function establishesAllDigits(ball: Ball, precision: number): boolean {
  if (isExact(ball) || containsZero(ball)) return isExact(ball);
  // The doubled radius keeps a bound that is a tie from depending on the rounding mode.
  const radius = getDecimalRadius(ball).mul(2);
  return ball.midpoint.sub(radius).toPrecision(precision).eq(ball.midpoint.add(radius).toPrecision(precision));
}

/** Formats a ball that excludes zero. An extreme exponent is set aside while the digits are found. */
function formatNonZeroBall({ midpoint, logRadius }: Ball, precision: number): string | null {
  const exponent = Math.round(getLogMagnitude(midpoint));
  const shift = Math.abs(exponent) > SCALED_EXPONENT ? exponent - SCALED_EXPONENT : 0;
  const scaled = convertBallToApproximation({
    midpoint: midpoint.mul(createPowerOfTen(-shift)),
    logRadius: logRadius - shift,
  });
  const text = scaled && formatEstablishedDigits(scaled.midpoint, scaled.radius, precision);
  if (text === null || shift === 0) return text;
  const [mantissa, scaledExponent] = text.split('e');
  return `${mantissa}e${Number(scaledExponent) + shift}`;
}

/** A part whose sign stays undecided is left out when it is far below the last shown digit of `otherPart`. */
function formatPart(part: Ball, otherPart: Ball, precision: number): string | null {
  if (!containsZero(part)) return formatNonZeroBall(part, precision);
  return isExactZero(part) || getUpperMagnitude(part) < getLowerMagnitude(otherPart) - precision ? '0' : null;
}

function joinParts(realText: string, imaginaryText: string): string {
  if (imaginaryText === '0') return realText;
  const imaginaryTerm = `${imaginaryText.replace(/^(-?)1$/, '$1')}i`;
  if (realText === '0') return imaginaryTerm;
  return `${realText}${imaginaryTerm.startsWith('-') ? '' : '+'}${imaginaryTerm}`;
}

/**
 * Rounds the constant `expression` to `precision` significant digits, as in `1.5e-7` or `-1+1.732050808i`. Returns
 * fewer digits when only those are established, and null when none is.
 */
export function computeDecimalText(expression: Expression, precision: number): string | null {
  if (expression.kind === 'number') return formatRationalAsDecimal(expression.value, precision);
  const value = refineValue(expression, {
    initialPrecision: precision + GUARD_DIGIT_COUNT,
    cancellationDigitCount: CANCELLATION_DIGIT_COUNT,
    isReached: ({ real, imaginary }) => [real, imaginary].every((part) => establishesAllDigits(part, precision)),
  });
  if (value === null) return null;
  const realText = formatPart(value.real, value.imaginary, precision);
  const imaginaryText = formatPart(value.imaginary, value.real, precision);
  return realText === null || imaginaryText === null ? null : joinParts(realText, imaginaryText);
}

/**
 * Error bounds are kept as base-10 logarithms in doubles, which is fast and covers the whole exponent range of a
 * `BigDecimal`. The logarithm of zero is `-Infinity`.
 */
import { type BigDecimal, createDecimal, createPowerOfTen } from '@/engine/cas/big-decimal';
import { estimateLog10 } from '@/engine/expression/rational';

const RELATIVE_MARGIN = 1e-14;
const ABSOLUTE_MARGIN = 1e-10;

export function getLogMagnitude(value: BigDecimal): number {
  return estimateLog10(value.significand) + value.exponent;
}

/** Raises `logarithm` by more than the rounding error of the double operations that produced it. */
export function roundLogarithmUp(logarithm: number): number {
  return logarithm === -Infinity ? logarithm : logarithm + ABSOLUTE_MARGIN + RELATIVE_MARGIN * Math.abs(logarithm);
}

/** Returns an upper bound of `log10(10^left + 10^right)`. */
export function addMagnitudes(left: number, right: number): number {
  const larger = Math.max(left, right);
  if (!Number.isFinite(larger)) return larger;
  return roundLogarithmUp(larger + Math.log10(1 + 10 ** (Math.min(left, right) - larger)));
}

/** Returns a lower bound of `log10(10^minuend - 10^subtrahend)`, or `-Infinity` unless the difference is positive. */
export function subtractMagnitudes(minuend: number, subtrahend: number): number {
  if (minuend === -Infinity) return minuend;
  const reducedMinuend = -roundLogarithmUp(-minuend);
  return subtrahend < reducedMinuend ? reducedMinuend + Math.log10(1 - 10 ** (subtrahend - reducedMinuend)) : -Infinity;
}

/** Returns a short decimal that is at least `10^logarithm`. */
export function convertMagnitudeToDecimal(logarithm: number): BigDecimal {
  if (logarithm === -Infinity) return createDecimal(0);
  const exponent = Math.floor(logarithm) - 2;
  return createDecimal(Math.floor(10 ** (logarithm - exponent)) + 1).mul(createPowerOfTen(exponent));
}

/** Arbitrary-precision decimals from the library's small `numerics` entry, which does not load the CAS. */
import { type BigNum, BigNumericValue, ExactNumericValue } from '@cortex-js/compute-engine/numerics';
import Fraction from 'fraction.js';

import { estimateLog10 } from '@/engine/expression/rational';

/** The library's `BigDecimal`. The `numerics` entry supplies its instances but not its constructor. */
export type BigDecimal = BigNum;

/** Converts a bigint exactly, and a double as its shortest decimal representation. */
export function createDecimal(value: bigint | number): BigDecimal {
  if (typeof value === 'number' || Number.isSafeInteger(Number(value)))
    return new BigNumericValue(Number(value)).bignumRe;
  const digitCount = Math.ceil(estimateLog10(value)) + 1;
  return new ExactNumericValue(value, (data) => new BigNumericValue(data)).bignumReAt(digitCount);
}

/** Returns `10^exponent` exactly, for any safe integer `exponent`. */
export function createPowerOfTen(exponent: number): BigDecimal {
  return createDecimal(10).pow(exponent, 1);
}

export function convertDecimalToFraction({ significand, exponent }: BigDecimal): Fraction {
  const scale = 10n ** BigInt(Math.abs(exponent));
  return exponent >= 0 ? new Fraction(significand * scale) : new Fraction(significand, scale);
}

import type Fraction from 'fraction.js';

import { estimateLog10 } from '@/engine/expression/rational';

/** The value `d.ddd… × 10^exponent`, where `digits` has no leading zero. */
interface DecimalDigits {
  isNegative: boolean;
  digits: string;
  exponent: number;
}

const MIN_POSITIONAL_EXPONENT = -6;

/** Drops trailing zeros, and uses an exponent below 1e-6 and from `10^precision` up. */
function formatDecimalDigits({ isNegative, digits, exponent }: DecimalDigits, precision: number): string {
  const sign = isNegative ? '-' : '';
  const trimmedDigits = digits.replace(/0+$/, '');
  if (exponent < MIN_POSITIONAL_EXPONENT || exponent >= precision)
    return `${sign}${insertDecimalPoint(trimmedDigits, 1)}e${exponent}`;
  if (exponent < 0) return `${sign}0.${'0'.repeat(-exponent - 1)}${trimmedDigits}`;
  return sign + insertDecimalPoint(trimmedDigits.padEnd(exponent + 1, '0'), exponent + 1);
}

function insertDecimalPoint(digits: string, index: number): string {
  return index < digits.length ? `${digits.slice(0, index)}.${digits.slice(index)}` : digits;
}

/** Returns the floor of `abs(value) * 10^shift`. */
function shiftDecimalPoint(value: Fraction, shift: number): bigint {
  const scale = 10n ** BigInt(Math.abs(shift));
  return shift >= 0 ? (value.n * scale) / value.d : value.n / (value.d * scale);
}

/** Rounds `value` to `precision` significant digits, halves away from zero. */
export function formatRationalAsDecimal(value: Fraction, precision: number): string {
  if (value.n === 0n) return '0';
  // The estimate is off by at most one, so the shifted integer has more than `precision` digits.
  const shift = precision + 2 - Math.floor(estimateLog10(value.n) - estimateLog10(value.d));
  const leadingDigits = shiftDecimalPoint(value, shift).toString();
  const digits = ((BigInt(leadingDigits.slice(0, precision + 1)) + 5n) / 10n).toString();
  const carry = digits.length - precision;
  return formatDecimalDigits(
    { isNegative: value.s < 0n, digits, exponent: leadingDigits.length - 1 - shift + carry },
    precision,
  );
}

/** Returns the most digits, up to `precision`, on which all values within `radius` of `midpoint` agree, or null. */
export function formatEstablishedDigits(midpoint: Fraction, radius: Fraction, precision: number): string | null {
  const [lowerBound, upperBound] = [midpoint.sub(radius), midpoint.add(radius)];
  for (let digitCount = precision; digitCount >= 1; digitCount -= 1) {
    const roundedLowerBound = formatRationalAsDecimal(lowerBound, digitCount);
    // Rounding is monotonic, so equal rounded bounds determine the digits of every value between them.
    if (roundedLowerBound === formatRationalAsDecimal(upperBound, digitCount)) return roundedLowerBound;
  }
  return null;
}

import type Fraction from 'fraction.js';

import type { MathText } from '@/engine/protocol';

/** Finding the period takes time proportional to its length, which is less than the denominator. */
const MAX_REPEATING_DENOMINATOR = 1000n;
const MAX_REPEATING_LENGTH = 64;

/** Returns null for a proper fraction. `text` is a sum, because `2 1/3` is not valid input. */
export function formatMixedNumber(value: Fraction): MathText | null {
  if (value.n < value.d) return null;
  return { text: value.toFraction(true).replace(' ', value.s < 0n ? '-' : '+'), latex: value.toLatex(true) };
}

/** Returns null for a terminating decimal or a period too long to read. `text` repeats the period, as in `0.1666…`. */
export function formatRepeatingDecimal(value: Fraction): MathText | null {
  const text = value.d <= MAX_REPEATING_DENOMINATOR ? value.toString() : '';
  if (!text.includes('(') || text.length > MAX_REPEATING_LENGTH) return null;
  return {
    text: text.replace(/\((\d+)\)/, (_, period: string) => `${period.repeat(period.length > 3 ? 2 : 3)}…`),
    latex: text.replace(/\((\d+)\)/, '\\overline{$1}'),
  };
}

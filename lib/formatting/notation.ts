/** Formats results for display only. Copied and inserted text is the engine's own, which has no separators. */

import { formatSuperscript, SUPERSCRIPT_DIGITS } from '@/engine/syntax/superscripts';
import type { Settings } from '@/lib/storage/settings-format';

export type Notation = Settings['notation'];

/** The value `mantissa × 10^exponent`. */
interface ScaledDecimal {
  mantissa: string;
  exponent: bigint;
}

const MIN_GROUPED_DIGIT_COUNT = 5;
const NO_BREAK_SPACE = '\u00a0';
const BINARY_SIGN_PATTERN = new RegExp(`([0-9${SUPERSCRIPT_DIGITS}])([+-])`, 'g');

// In each pattern the first alternative consumes the digits that stay as they are: those of names and exponents.
const TEXT_DECIMAL_PATTERN = /[A-Za-z]\w*|(\d+(?:\.\d+)?)(?:e([+-]?\d+))?/g;
const LATEX_LABEL_SOURCE = String.raw`(?:[_^]|\\(?:text|mathrm|operatorname|unicode|class|overline))\{[^}]*\}`;
const LATEX_DECIMAL_PATTERN = new RegExp(
  String.raw`${LATEX_LABEL_SOURCE}|\[\d+pt\]|(\d+(?:\.\d+)?)(?:\\times ?10\^\{(-?\d+)\})?`,
  'g',
);
const LATEX_NUMBER_PATTERN = new RegExp(String.raw`${LATEX_LABEL_SOURCE}|\.\d+|(\d+)`, 'g');

/** Formats each decimal in `text`, such as `EvalResult.approx`, for a `Text`: `-1.5e-7` becomes `−1.5 × 10⁻⁷`. */
export function formatDecimalText(text: string, notation: Notation): string {
  return replaceDecimals(text, TEXT_DECIMAL_PATTERN, (decimal) => {
    const { mantissa, exponent } = applyNotation(decimal, notation);
    const groupedMantissa = mantissa.replace(/^\d+/, (digits) => groupDigits(digits, NO_BREAK_SPACE));
    if (exponent === 0n) return groupedMantissa;
    return [groupedMantissa, '×', `10${formatSuperscript(String(exponent))}`].join(NO_BREAK_SPACE);
  })
    .replace(BINARY_SIGN_PATTERN, `$1 $2${NO_BREAK_SPACE}`)
    .replaceAll('-', '−');
}

/** Applies `notation` and digit grouping to each decimal in `latex`, such as `EvalResult.approxLatex`. */
export function formatDecimalLatex(latex: string, notation: Notation): string {
  const scaledLatex = replaceDecimals(latex, LATEX_DECIMAL_PATTERN, (decimal) => {
    const { mantissa, exponent } = applyNotation(decimal, notation);
    return exponent === 0n ? mantissa : `${mantissa}\\times 10^{${exponent}}`;
  });
  return groupLatexDigits(scaledLatex);
}

/** Groups the digits of each long integer in `latex`, such as `EvalResult.exactLatex`. */
export function groupLatexDigits(latex: string): string {
  return latex.replace(LATEX_NUMBER_PATTERN, (match, digits?: string) =>
    digits === undefined ? match : groupDigits(digits, '\\,'),
  );
}

function replaceDecimals(source: string, pattern: RegExp, formatDecimal: (decimal: ScaledDecimal) => string): string {
  return source.replace(pattern, (match, mantissa?: string, exponent?: string) =>
    mantissa === undefined ? match : formatDecimal({ mantissa, exponent: BigInt(exponent ?? 0) }),
  );
}

function applyNotation(decimal: ScaledDecimal, notation: Notation): ScaledDecimal {
  const [integerDigits, fractionDigits = ''] = decimal.mantissa.split('.');
  const digits = integerDigits + fractionDigits;
  const leadingDigitIndex = digits.search(/[1-9]/);
  if (notation === 'normal' || leadingDigitIndex === -1) return decimal;

  const magnitude = decimal.exponent + BigInt(integerDigits.length - 1 - leadingDigitIndex);
  const shift = notation === 'engineering' ? ((magnitude % 3n) + 3n) % 3n : 0n;
  const pointIndex = Number(shift) + 1;
  const significantDigits = digits.slice(leadingDigitIndex).padEnd(pointIndex, '0');
  const mantissa = `${significantDigits.slice(0, pointIndex)}.${significantDigits.slice(pointIndex)}`;
  return { mantissa: mantissa.replace(/\.?0*$/, ''), exponent: magnitude - shift };
}

function groupDigits(digits: string, separator: string): string {
  if (digits.length < MIN_GROUPED_DIGIT_COUNT) return digits;
  const firstGroupLength = digits.length % 3 || 3;
  return digits.slice(0, firstGroupLength) + digits.slice(firstGroupLength).replace(/\d{3}/g, `${separator}$&`);
}

import { tokenizeLatex } from './latex-tokens';

/** The digits that an abbreviated number keeps at each end. */
const KEPT_DIGIT_COUNT = 12;
/** How far a term can run past the limit before it is cut after one of its letters. */
const MAX_EXCESS_GLYPH_COUNT = 50;
/** Digits, optionally grouped with thin spaces. */
const NUMBER_PATTERN = /\d+(?:\\,\d+)*/g;

/**
 * Shortens `latex` to about `maxGlyphCount` glyphs, marking each omission with dots. Typesetting time, and the bitmap
 * that Android allocates for a drawing, grow with the glyph count.
 */
export function abbreviateLatex(latex: string, maxGlyphCount: number): string {
  if (latex.length <= maxGlyphCount) return latex;
  const shortenedLatex = latex.replace(NUMBER_PATTERN, (number) => abbreviateNumber(number, maxGlyphCount / 2));
  return omitTrailingTerms(shortenedLatex, maxGlyphCount);
}

function abbreviateNumber(number: string, maxDigitCount: number): string {
  const digits = number.replaceAll('\\,', '');
  if (digits.length <= maxDigitCount) return number;
  return `${digits.slice(0, KEPT_DIGIT_COUNT)}\\ldots ${digits.slice(-KEPT_DIGIT_COUNT)}`;
}

/** Past `maxGlyphCount`, ends each open group at its next separator, so that the result stays well-formed. */
function omitTrailingTerms(latex: string, maxGlyphCount: number): string {
  let result = '';
  let glyphCount = 0;
  let previousDepth = 0;
  let omittedDepth = Infinity;
  for (const { token, depth } of tokenizeLatex(latex)) {
    if (depth === previousDepth && !' ^_&'.includes(token)) glyphCount += 1;
    previousDepth = depth;
    if (depth >= omittedDepth) continue;

    const excessCount = glyphCount - maxGlyphCount;
    let dots = excessCount > 0 && !result.endsWith('{') ? getDotsAfter(token) : '';
    if (excessCount > MAX_EXCESS_GLYPH_COUNT && depth === 0 && /^[a-z]$/i.test(token)) dots = '\\cdots ';
    omittedDepth = dots === '' ? Infinity : depth;
    result += token + dots;
  }
  return result;
}

/** Returns an empty string when `token` does not separate terms, items or rows. */
function getDotsAfter(token: string): string {
  if (token.startsWith('\\\\')) return '\\vdots ';
  return ['+', '-', ',', '\\cdot'].includes(token) ? '\\cdots ' : '';
}

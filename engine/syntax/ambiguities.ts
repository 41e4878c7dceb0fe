/** Finds text that the grammar accepts, but whose author probably meant something else. */
import { SYNTAX_MESSAGES } from './messages';
import type { ParseError } from './types';

const X_BETWEEN_NUMBERS = /x(?<=[\d)] *x)(?= *\d)/gi;

/** Each pattern matches the text to mark. */
const AMBIGUOUS_PATTERNS: readonly (readonly [pattern: RegExp, message: string])[] = [
  [/x(?<=\d *x)(?= +\d|10[\^⁻¹²³⁴-⁹])/i, SYNTAX_MESSAGES.letterAsTimes],
  // Copying from a page flattens scripts: `6.67×10−11`, `sin−1(x)`, `∫0^1 x dx`.
  [/10(?<=\b\d\.\d+\s?×\s?10)[−–]\d+/, SYNTAX_MESSAGES.flattenedExponent],
  [/[-−–](?<=(?:sin|cos|tan|sec|csc|cot)h?.)1(?=\s*\(|\s+[\w.]|[a-zθ])/i, SYNTAX_MESSAGES.flattenedInverse],
  [/∫\s*(?:[01]\^|0\d)/, SYNTAX_MESSAGES.flattenedBounds],
  [/[234](?<=(?:sin|cos|tan|sec|csc|cot)h?.)(?= +(?:\(|[a-zθ](?![a-z])))/, SYNTAX_MESSAGES.flattenedPower],
  [/log(?:(?!2 |10 )[\d./]+(?= +(?:\(|[a-z]\b))| [\d.]+(?= ?\()|\d+[./]\d+(?=\())/, SYNTAX_MESSAGES.flattenedBase],
  [/[²³](?<=[ˣʸᶻᵗⁿ].)/, SYNTAX_MESSAGES.nestedSuperscript],
  // It also copies an exercise's number, and joins the lines of a system or the cells of a row.
  [/^\d+\.(?= +[a-z(√∫])/i, SYNTAX_MESSAGES.exerciseNumber],
  [/ (?!and\b|or\b|mod\b|rad|deg)(?=-?\w[^=,;\n]*=)(?<== ?-?[\d.]+ +)/, SYNTAX_MESSAGES.joinedEquations],
  [/\t(?<=\d\t)(?=-?[\d.])/, SYNTAX_MESSAGES.missingCommas],
  // Grouped digits inside brackets: `log(1,000)`, `[1,250, 2,500]`.
  [/,(?=0\d\d(?!\d)|\d{3}, \d{1,3},\d{3}(?!\d))(?<=[([{][^)\]}]*\d,)/, SYNTAX_MESSAGES.ambiguousComma],
  [/\.(?<=\d\.)\(\d+\)/, SYNTAX_MESSAGES.repeatingDecimal],
  [/\.(?<=(?:\b[a-z]|\d[a-z]|\))\.)(?=[\w(])/i, SYNTAX_MESSAGES.pointAsTimes],
  [/\b0(?<!\.0)(?:x[\da-f]{2,}|b[01]{2,})\b/i, SYNTAX_MESSAGES.otherNumberBase],
  [/\[\s*-?[\d.]+(?: +-?[\d.]+)+\s*[\];]/, SYNTAX_MESSAGES.missingCommas],
  // In the Wolfram Language `Log` is the natural logarithm, and the brackets hold arguments and not a vector.
  [/\b(?:Log|[Ii]ntegrate)\[(?!\[)/, SYNTAX_MESSAGES.squareCallBrackets],
  [/\b(?<=[\w)\]}²³] )(?:as|at|by|div|for|if|in|is|off|per|rem|to)(?= [\w{√π∞])/, SYNTAX_MESSAGES.sentence],
  [/\barc(?= +(?:sin|cos|tan|sec|csc|cot))/, SYNTAX_MESSAGES.sentence],
];

function createError(message: string, start: number, length: number): ParseError {
  return { category: 'syntax', message, span: { start, end: start + length } };
}

export function findAmbiguity(text: string): ParseError | null {
  // In `3x4+1` the x stands for ×. The unknowns in `2x1+3x2=5` do not.
  const letterIndex = text.search(X_BETWEEN_NUMBERS);
  if (letterIndex !== -1 && /^[\d\s.+\-*/^()]*=?\s*$/.test(text.replace(X_BETWEEN_NUMBERS, '*')))
    return createError(SYNTAX_MESSAGES.letterAsTimes, letterIndex, 1);
  for (const [pattern, message] of AMBIGUOUS_PATTERNS) {
    const match = pattern.exec(text);
    if (match !== null) return createError(message, match.index, match[0].length);
  }
  return null;
}

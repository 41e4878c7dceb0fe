/** Finds text that the grammar accepts, but whose author probably meant something else. */
import { SYNTAX_MESSAGES } from './messages';
import type { ParseError } from './types';

const X_BETWEEN_NUMBERS = /x(?<=[\d)] *x)(?= *\d)/gi;
const PLAIN_ARITHMETIC = /^[\d\s.+\-*/^()]*=?\s*$/;

/** Each pattern matches the text to mark. A lookbehind follows the first character, so that it is rarely run. */
const AMBIGUOUS_PATTERNS: Record<string, readonly [pattern: RegExp, message: string]> = {
  // `3 x 4`, `3x10^8`
  letterAsTimes: [/x(?<=\d *x)(?= +\d|10[\^⁻¹²³⁴-⁹])/i, SYNTAX_MESSAGES.letterAsTimes],
  // Copying from a page flattens scripts: `6.67×10−11`
  flattenedExponent: [/10(?<=\b\d\.\d+\s?×\s?10)[−–]\d+/, SYNTAX_MESSAGES.flattenedExponent],
  // `sin−1(x)`
  flattenedInverse: [
    /[-−–](?<=(?:sin|cos|tan|sec|csc|cot)h?.)1(?=\s*\(|\s+[\w.]|[a-zθ])/i,
    SYNTAX_MESSAGES.flattenedInverse,
  ],
  // `∫0^1 x dx`
  flattenedBounds: [/∫\s*(?:[01]\^|0\d)/, SYNTAX_MESSAGES.flattenedBounds],
  // `sin2 x`
  flattenedPower: [
    /[234](?<=(?:sin|cos|tan|sec|csc|cot)h?.)(?= +(?:\(|[a-zθ](?![a-z])))/,
    SYNTAX_MESSAGES.flattenedPower,
  ],
  // `log3 (9)`
  flattenedBase: [
    /log(?:(?!2 |10 )[\d./]+(?= +(?:\(|[a-z]\b))| [\d.]+(?= ?\()|\d+[./]\d+(?=\())/,
    SYNTAX_MESSAGES.flattenedBase,
  ],
  // `e⁻ˣ²`
  nestedSuperscript: [/[²³](?<=[ˣʸᶻᵗⁿ].)/, SYNTAX_MESSAGES.nestedSuperscript],
  // `3. x^2=4`
  exerciseNumber: [/^\d+\.(?= +[a-z(√∫])/i, SYNTAX_MESSAGES.exerciseNumber],
  // `x+y=3 x-y=1`
  joinedEquations: [
    / (?!and\b|or\b|mod\b|rad|deg)(?=-?\w[^=,;\n]*=)(?<== ?-?[\d.]+ +)/,
    SYNTAX_MESSAGES.joinedEquations,
  ],
  tabBetweenNumbers: [/\t(?<=\d\t)(?=-?[\d.])/, SYNTAX_MESSAGES.missingCommas],
  // `log(1,000)`, `[1,250, 2,500]`
  groupedDigitsInBrackets: [
    /,(?=0\d\d(?!\d)|\d{3}, \d{1,3},\d{3}(?!\d))(?<=[([{][^)\]}]*\d,)/,
    SYNTAX_MESSAGES.ambiguousComma,
  ],
  // `0.(3)`
  repeatingDecimal: [/\.(?<=\d\.)\(\d+\)/, SYNTAX_MESSAGES.repeatingDecimal],
  // `x.5`
  pointAsTimes: [/\.(?<=(?:\b[a-z]|\d[a-z]|\))\.)(?=[\w(])/i, SYNTAX_MESSAGES.pointAsTimes],
  // `0x1F`
  otherNumberBase: [/\b0(?<!\.0)(?:x[\da-f]{2,}|b[01]{2,})\b/i, SYNTAX_MESSAGES.otherNumberBase],
  // `[1 -2]`
  spacesInList: [/\[\s*-?[\d.]+(?: +-?[\d.]+)+\s*[\];]/, SYNTAX_MESSAGES.missingCommas],
  // In the Wolfram Language `Log` is the natural logarithm, and the brackets hold arguments and not a vector.
  squareCallBrackets: [/\b(?:Log|[Ii]ntegrate)\[(?!\[)/, SYNTAX_MESSAGES.squareCallBrackets],
  // `x^2 at x=3`
  englishWord: [
    /\b(?<=[\w)\]}²³] )(?:as|at|by|div|for|if|in|is|off|per|rem|to)(?= [\w{√π∞])/,
    SYNTAX_MESSAGES.sentence,
  ],
  // `arc sin x`
  spacedArcPrefix: [/\barc(?= +(?:sin|cos|tan|sec|csc|cot))/, SYNTAX_MESSAGES.sentence],
};

function createError(message: string, start: number, length: number): ParseError {
  return { category: 'syntax', message, span: { start, end: start + length } };
}

export function findAmbiguity(text: string): ParseError | null {
  // In `3x4+1` the x stands for ×. The unknowns in `2x1+3x2=5` do not.
  const letterIndex = text.search(X_BETWEEN_NUMBERS);
  if (letterIndex !== -1 && PLAIN_ARITHMETIC.test(text.replace(X_BETWEEN_NUMBERS, '*')))
    return createError(SYNTAX_MESSAGES.letterAsTimes, letterIndex, 1);
  for (const [pattern, message] of Object.values(AMBIGUOUS_PATTERNS)) {
    const match = pattern.exec(text);
    if (match !== null) return createError(message, match.index, match[0].length);
  }
  return null;
}

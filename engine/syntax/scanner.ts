import type { Token, TokenType } from './tokens';
import type { Vocabulary } from './vocabulary';

/** The whole input, or the inside of a bracket. */
export interface BracketScope {
  readonly parent: BracketScope | null;
  readonly closingType: TokenType;
  readonly isLimitCall: boolean;
  /** False for an argument, a denominator and an exponent. */
  readonly isFactor: boolean;
  commaCount: number;
  /** The number of `∫` signs that still need their `dx`. */
  openIntegralCount: number;
}

/** The state of the tokenizer. Indexes refer to the normalized `text`. */
export interface Scanner {
  readonly text: string;
  readonly vocabulary: Vocabulary;
  readonly isDefinitionBody: boolean;
  readonly tokens: Token[];
  index: number;
  scope: BracketScope;
}

/** Matches the sticky `pattern` at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns the index of the bracket that closes the first one from `index` on, or the length of `text`. */
export function findClosingIndex(text: string, index: number): number {
  let depth = 0;
  for (let position = index; position < text.length; position++) {
    if ('([{'.includes(text[position])) depth++;
    if (')]}'.includes(text[position]) && --depth === 0) return position;
  }
  return text.length;
}

/**
 * Returns the content of the round bracket that opens at `index`, with nested brackets emptied: `(a+(b,c))` gives
 * `a+()`. Returns null when no round bracket opens there.
 */
export function readBracketContent(text: string, index: number): string | null {
  const opening = matchAt(/\s*\(/y, text, index);
  if (opening === null) return null;
  let content = '';
  let depth = 0;
  for (let position = index + opening[0].length; position < text.length; position++) {
    if (')]}'.includes(text[position])) depth--;
    if (depth < 0) break;
    if (depth === 0) content += text[position];
    if ('([{'.includes(text[position])) depth++;
  }
  return content;
}

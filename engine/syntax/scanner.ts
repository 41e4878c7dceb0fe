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

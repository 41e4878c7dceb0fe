import { MAX_NESTING_DEPTH } from '@/engine/builtins/limits';
import type { SourceSpan } from '@/engine/protocol';

import {
  createToken,
  isClosingBracket,
  isOpeningBracket,
  type Token,
  type TokenOfType,
  type TokenType,
} from './tokens';
import type { DifferentialSyntax, ParseError } from './types';

export class NestingDepthError extends RangeError {}

function hasType<Type extends TokenType>(token: Token, types: readonly Type[]): token is TokenOfType<Type> {
  return types.some((type) => type === token.type);
}

/** The state of the parser: its position in the tokens, and the errors so far. */
export class TokenStream {
  readonly errors: ParseError[] = [];
  /** True when the innermost open bracket is a `|`, so that the next `|` after an operand closes it. */
  isInsideBars = false;
  /** The differential factors whose integral is still being parsed. */
  readonly pendingDifferentials: DifferentialSyntax[] = [];
  private depth = 0;
  private readonly endToken: Token;

  constructor(
    private readonly text: string,
    private readonly tokens: readonly Token[],
    private index: number,
  ) {
    this.endToken = createToken({ type: 'end' }, text.length, 0);
  }

  /** The end index of the last consumed token. */
  get consumedEnd(): number {
    return this.tokens[this.index - 1]?.span.end ?? 0;
  }

  /** Returns an `end` token for an `offset` outside the input. */
  peekToken(offset = 0): Token {
    return this.tokens[this.index + offset] ?? this.endToken;
  }

  consumeToken(): Token {
    return this.index < this.tokens.length ? this.tokens[this.index++] : this.endToken;
  }

  /** Consumes the next token when it has one of `types`. */
  acceptToken<Type extends TokenType>(...types: readonly Type[]): TokenOfType<Type> | null {
    const token = this.peekToken();
    if (!hasType(token, types)) return null;
    this.index++;
    return token;
  }

  /** Lists the tokens from `offset` to the end of the bracket that they are in, without the content of nested brackets. */
  listSiblingTokens(offset = 0): Token[] {
    const siblings: Token[] = [];
    let depth = 0;
    for (const token of this.tokens.slice(this.index + offset)) {
      if (isClosingBracket(token) && --depth < 0) break;
      if (depth === 0) siblings.push(token);
      if (isOpeningBracket(token)) depth++;
    }
    return siblings;
  }

  /** Returns the span from the start of `first` to the last consumed token. */
  getSpanFrom(first: { span: SourceSpan }): SourceSpan {
    return { start: first.span.start, end: this.consumedEnd };
  }

  getSource({ start, end }: SourceSpan): string {
    return this.text.slice(start, end);
  }

  reportError(message: string, span: SourceSpan, category: ParseError['category'] = 'syntax'): void {
    this.errors.push({ category, message, span });
  }

  /** Runs `parse` one nesting level deeper. Throws `NestingDepthError` past the limit. */
  parseNested<Result>(parse: () => Result): Result {
    if (++this.depth > MAX_NESTING_DEPTH) throw new NestingDepthError(`depth must be at most ${MAX_NESTING_DEPTH}`);
    const result = parse();
    this.depth--;
    return result;
  }
}

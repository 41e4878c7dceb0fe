import { createProduct, isAtImplicitFactor, type ParseRule } from './grammar';
import { SYNTAX_MESSAGES } from './messages';
import type { TokenStream } from './token-stream';
import type { ChainLink, SyntaxNode } from './types';

/** Explains why the next token cannot multiply the previous one, or returns null when it can. */
function describeInvalidJuxtaposition(stream: TokenStream): string | null {
  const previous = stream.peekToken(-1);
  const next = stream.peekToken();
  if (next.type !== 'number' && next.type !== 'vulgarFraction') return null;
  if (previous.type === '%') return SYNTAX_MESSAGES.numberAfterPercent;
  if (previous.type !== 'number' && previous.type !== 'vulgarFraction' && previous.type !== '°') return null;
  if (stream.getSource(previous.span).includes('.') && stream.getSource(next.span).startsWith('.'))
    return SYNTAX_MESSAGES.secondDecimalPoint;
  // A space between two powers can only be a product: `n^2 2^n`. `10^2 3` may be a mistyped exponent.
  if (stream.peekToken(-2).type === '^' && ['^', 'superscriptStart'].includes(stream.peekToken(1).type)) return null;
  return stream.peekToken(1).type === '/' ? SYNTAX_MESSAGES.mixedNumber : SYNTAX_MESSAGES.missingOperator;
}

export function parseImplicitLink(stream: TokenStream, parseFactor: ParseRule): ChainLink<'*'> {
  const message = describeInvalidJuxtaposition(stream);
  if (message !== null) stream.reportError(message, stream.peekToken().span);
  const operatorSpan = { start: stream.consumedEnd, end: stream.consumedEnd };
  return { operator: '*', operatorSpan, operand: parseFactor(stream) };
}

/** Parses factors that have no operator between them, for as long as `canContinue` holds. */
export function parseImplicitProduct(
  stream: TokenStream,
  parseFactor: ParseRule,
  canContinue: () => boolean = () => true,
): SyntaxNode {
  const first = parseFactor(stream);
  const links: ChainLink<'*'>[] = [];
  while (isAtImplicitFactor(stream) && canContinue()) links.push(parseImplicitLink(stream, parseFactor));
  return createProduct(stream, first, links);
}

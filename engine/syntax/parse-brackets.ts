import { createPlaceholder, type Grammar } from './grammar';
import { HINTS, SYNTAX_MESSAGES } from './messages';
import type { TokenStream } from './token-stream';
import type { Token, TokenType } from './tokens';
import type { Brackets, CollectionSyntax, GroupSyntax, SyntaxNode } from './types';

const ITEM_END_TYPES = new Set<TokenType>([
  ',',
  ')',
  ']',
  '}',
  'superscriptEnd',
  'differential',
  'limitDirection',
  'end',
]);

export function isAtItemEnd(stream: TokenStream): boolean {
  return ITEM_END_TYPES.has(stream.peekToken().type);
}

/** Parses one expression, or an empty box with `hint`. */
export function parseItem(stream: TokenStream, grammar: Grammar, hint: string): SyntaxNode {
  return isAtItemEnd(stream) ? createPlaceholder(stream, hint) : grammar.parseExpression(stream);
}

/** Parses items that commas separate. `parseNextItem` receives the items so far. */
export function parseItems(
  stream: TokenStream,
  parseNextItem: (items: readonly SyntaxNode[]) => SyntaxNode,
): { items: SyntaxNode[]; firstComma: Token | null } {
  const items = [parseNextItem([])];
  const firstComma = stream.peekToken().type === ',' ? stream.peekToken() : null;
  while (stream.acceptToken(',') !== null) items.push(parseNextItem(items));
  return { items, firstComma };
}

/** Parses from the opening bracket that is the next token to its `closingType`, or to the end of the input. */
export function parseBracketed<Content>(
  stream: TokenStream,
  closingType: TokenType,
  parseContent: () => Content,
): { content: Content; brackets: Brackets } {
  const open = stream.consumeToken().span;
  const wasInsideBars = stream.isInsideBars;
  stream.isInsideBars = closingType === '|';
  const content = stream.parseNested(parseContent);
  stream.isInsideBars = wasInsideBars;
  return { content, brackets: { open, close: stream.acceptToken(closingType)?.span ?? null } };
}

export function reportMisplacedComma(stream: TokenStream, { span }: Token): void {
  const isBetweenDigits = /^\d,\d$/.test(stream.getSource({ start: span.start - 1, end: span.end + 1 }));
  if (/\s/.test(stream.getSource(span))) stream.reportError(SYNTAX_MESSAGES.severalLines, span);
  else stream.reportError(isBetweenDigits ? SYNTAX_MESSAGES.ambiguousComma : SYNTAX_MESSAGES.misplacedComma, span);
}

/** Returns the hint for an empty box that follows `previous`. */
export function getOperandHint(previous: Token): string {
  switch (previous.type) {
    case '/':
      return HINTS.denominator;
    case '^':
      return HINTS.exponent;
    case '∠':
      return HINTS.angle;
    case '=':
      return HINTS.rightSide;
    default:
      return HINTS.value;
  }
}

export function parseGroup(stream: TokenStream, grammar: Grammar, hint: string): GroupSyntax {
  const open = stream.peekToken();
  const { content, brackets } = parseBracketed(stream, ')', (): SyntaxNode => {
    const { items, firstComma } = parseItems(stream, () => parseItem(stream, grammar, hint));
    if (firstComma === null) return items[0];
    reportMisplacedComma(stream, firstComma);
    return { kind: 'list', items, brackets: null, span: stream.getSpanFrom(items[0]) };
  });
  return { kind: 'group', content, brackets, span: stream.getSpanFrom(open) };
}

export function parseCollection(stream: TokenStream, grammar: Grammar): CollectionSyntax {
  const open = stream.peekToken();
  const kind = open.type === '{' ? 'set' : 'list';
  const { content: items, brackets } = parseBracketed(stream, kind === 'set' ? '}' : ']', () => {
    if (kind === 'set' && stream.peekToken().type === '}') return [];
    return parseItems(stream, ([first]) =>
      parseItem(stream, grammar, kind === 'list' && first?.kind === 'list' ? HINTS.row : HINTS.element),
    ).items;
  });
  return { kind, items, brackets, span: stream.getSpanFrom(open) };
}

/** Parses the exponent in `x²`, or returns null when the next token is not a superscript. */
export function parseSuperscript(stream: TokenStream, grammar: Grammar): SyntaxNode | null {
  if (stream.peekToken().type !== 'superscriptStart') return null;
  return parseBracketed(stream, 'superscriptEnd', () => grammar.parseExpression(stream)).content;
}

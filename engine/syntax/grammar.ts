import type { TokenStream } from './token-stream';
import type { TokenOfType, TokenType } from './tokens';
import type { ChainLink, ChainOperator, PlaceholderSyntax, PostfixOperator, SyntaxNode } from './types';

export type ParseRule = (stream: TokenStream) => SyntaxNode;

/** The operator rules, which the rules for brackets and calls recurse into without a circular import. */
export interface Grammar {
  readonly parseExpression: ParseRule;
  readonly parseSum: ParseRule;
  readonly parseIntegrand: ParseRule;
  readonly parseProduct: ParseRule;
  readonly parseFactor: ParseRule;
  readonly parsePrimary: ParseRule;
}

/** `_`, `prime` and `:=` are here because, outside their own notations, they are read as an invalid operand. */
const OPERAND_START_TYPES = new Set<TokenType>([
  'number',
  'vulgarFraction',
  'name',
  'function',
  'derivative',
  'integralSign',
  'differentialFactor',
  '(',
  '[',
  '{',
  'invalid',
  '_',
  'prime',
  ':=',
]);

/** Whether the next token, which follows an operand, starts another one. */
export function isAtImplicitFactor(stream: TokenStream): boolean {
  const { type } = stream.peekToken();
  return type === '|' ? !stream.isInsideBars : OPERAND_START_TYPES.has(type);
}

/** Reports an empty box after the last consumed token. */
export function createPlaceholder(stream: TokenStream, hint: string): PlaceholderSyntax {
  const span = { start: stream.consumedEnd, end: stream.consumedEnd };
  stream.reportError(hint, span, 'incomplete');
  return { kind: 'placeholder', hint, span };
}

/** Reads square or curly brackets around one scalar as grouping, for a `node` that is an operand of arithmetic. */
export function convertToOperand(node: SyntaxNode): SyntaxNode {
  if ((node.kind !== 'list' && node.kind !== 'set') || node.brackets === null || node.items.length !== 1) return node;
  const [item] = node.items;
  const isMatrixRow = node.kind === 'list' && item.kind === 'list';
  if (isMatrixRow || item.kind === 'relation') return node;
  return { kind: 'group', content: convertToOperand(item), brackets: node.brackets, span: node.span };
}

export function createProduct(
  stream: TokenStream,
  first: SyntaxNode,
  links: readonly ChainLink<'*' | '/' | 'mod'>[],
): SyntaxNode {
  return links.length === 0 ? first : { kind: 'product', ...convertOperands(stream, first, links) };
}

/** Builds the fields of an arithmetic chain that ends at the last consumed token. */
export function convertOperands<Operator extends ChainOperator>(
  stream: TokenStream,
  first: SyntaxNode,
  links: readonly ChainLink<Operator>[],
) {
  return {
    first: convertToOperand(first),
    links: links.map((link) => ({ ...link, operand: convertToOperand(link.operand) })),
    span: stream.getSpanFrom(first),
  };
}

/** Builds the node for the postfix `token`, which is the last consumed one. */
export function createPostfix(
  stream: TokenStream,
  operand: SyntaxNode,
  token: TokenOfType<PostfixOperator>,
): SyntaxNode {
  return {
    kind: 'postfix',
    operator: token.type,
    operatorSpan: token.span,
    operand,
    span: stream.getSpanFrom(operand),
  };
}

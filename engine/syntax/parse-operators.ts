/** The operator rules, from the lowest precedence to the highest. */
import {
  convertOperands,
  convertToOperand,
  createPostfix,
  createProduct,
  type Grammar,
  isAtImplicitFactor,
  type ParseRule,
} from './grammar';
import { SYNTAX_MESSAGES } from './messages';
import { createBuiltinCall } from './parse-calls';
import { parseImplicitLink, parseImplicitProduct } from './parse-implicit-product';
import { parseSuperscript } from './parse-brackets';
import { parsePrimary } from './parse-primary';
import type { TokenStream } from './token-stream';
import { isPiToken, type Token, type TokenType } from './tokens';
import type { Chain, ChainLink, ChainOperator, SyntaxNode } from './types';

const RELATION_OPERATORS = ['=', '≠', '<', '<=', '>', '>='] as const;
const TERM_END_TYPES = new Set<TokenType>(['+', '-', ',', 'and', 'or', ...RELATION_OPERATORS]);

const GRAMMAR: Grammar = {
  parseExpression,
  parseSum,
  parseIntegrand,
  parseProduct,
  parseFactor,
  parsePrimary: (stream) => parsePrimary(stream, GRAMMAR),
};

function parseLinks<Operator extends ChainOperator>(
  stream: TokenStream,
  operators: readonly Operator[],
  parseOperand: ParseRule,
): ChainLink<Operator>[] {
  const links: ChainLink<Operator>[] = [];
  for (let token = stream.acceptToken(...operators); token !== null; token = stream.acceptToken(...operators)) {
    links.push({ operator: token.type, operatorSpan: token.span, operand: parseOperand(stream) });
  }
  return links;
}

function createChainRule<Kind extends string, Operator extends ChainOperator>(
  kind: Kind,
  operators: readonly Operator[],
  parseOperand: ParseRule,
) {
  return (stream: TokenStream): SyntaxNode | Chain<Kind, Operator> => {
    const first = parseOperand(stream);
    const links = parseLinks(stream, operators, parseOperand);
    return links.length === 0 ? first : { kind, first, links, span: stream.getSpanFrom(first) };
  };
}

const parseIntersection = createChainRule('setOperation', ['intersection'], parseSum);
const parseUnion = createChainRule('setOperation', ['union', 'difference'], parseIntersection);
const parseMembership = createChainRule('setOperation', ['member'], parseUnion);
const parseRelation = createChainRule('relation', RELATION_OPERATORS, parseMembership);
const parseConjunction = createChainRule('logic', ['and'], parseRelation);
const parseDisjunction = createChainRule('logic', ['or'], parseConjunction);

export function parseExpression(stream: TokenStream): SyntaxNode {
  return parseDisjunction(stream);
}

function parseSum(stream: TokenStream): SyntaxNode {
  return continueSum(stream, parseProduct(stream));
}

/** A first term that holds the differential is the whole integrand, as in `∫dx/x+1`. */
function parseIntegrand(stream: TokenStream): SyntaxNode {
  const first = parseProduct(stream);
  return stream.pendingDifferentials.length > 0 ? first : continueSum(stream, first);
}

function continueSum(stream: TokenStream, first: SyntaxNode): SyntaxNode {
  const links = parseLinks(stream, ['+', '-'], parseProduct);
  return links.length === 0 ? first : { kind: 'sum', ...convertOperands(stream, first, links) };
}

function parseProductLinks(stream: TokenStream, parseOperand: ParseRule, endToken?: Token) {
  const links: ChainLink<'*' | '/' | 'mod'>[] = [];
  while (stream.peekToken() !== endToken) {
    const token = stream.acceptToken('*', '/', 'mod');
    if (token !== null) {
      const operand = token.type === 'mod' ? parseImplicitProduct(stream, parseOperand) : parseOperand(stream);
      links.push({ operator: token.type, operatorSpan: token.span, operand });
    } else if (isAtImplicitFactor(stream)) links.push(parseImplicitLink(stream, parseOperand));
    else break;
  }
  return links;
}

function parseProduct(stream: TokenStream): SyntaxNode {
  return continueProduct(stream, parseFactor(stream));
}

/** `rad` and `∠` apply to the whole product before them: `pi/2 rad`, `sqrt(2)/2∠45`. */
function continueProduct(stream: TokenStream, first: SyntaxNode): SyntaxNode {
  const parseOperand = first.kind === 'polar' ? parsePolarFactor : parseFactor;
  const product = createProduct(stream, first, parseProductLinks(stream, parseOperand));
  const result = parseRadianUnit(stream, product) ?? parseOptionalAngle(stream, product);
  return result === product ? product : stream.parseNested(() => continueProduct(stream, result));
}

function parseRadianUnit(stream: TokenStream, operand: SyntaxNode): SyntaxNode | null {
  const unit = stream.acceptToken('rad');
  return unit && continuePower(stream, createPostfix(stream, operand, unit));
}

/** After one polar number, each factor may be another: `10∠30/2∠15`. */
function parsePolarFactor(stream: TokenStream): SyntaxNode {
  return parseOptionalAngle(stream, parseFactor(stream));
}

function parseOptionalAngle(stream: TokenStream, modulus: SyntaxNode): SyntaxNode {
  const operator = stream.acceptToken('∠');
  if (operator === null) return modulus;
  const angle = parseAngle(stream);
  return { kind: 'polar', modulus, operatorSpan: operator.span, angle, span: stream.getSpanFrom(modulus) };
}

/** An angle includes `*` and `/` only when it is a multiple of π: `2∠3*pi/4` has the angle 3π/4, `2∠30*2` has 30. */
function parseAngle(stream: TokenStream): SyntaxNode {
  if (stream.peekToken().type === '(') return parseFactor(stream);
  const termTokens: Token[] = [];
  for (const token of stream.listSiblingTokens()) {
    if (termTokens.length > 0 && TERM_END_TYPES.has(token.type)) break;
    termTokens.push(token);
    if (token.type === '∠') break;
  }
  if (!termTokens.some(isPiToken)) return parseImplicitProduct(stream, parseFactor);
  const operators = termTokens.filter(({ type }) => type === '*' || type === '/');
  const endToken = termTokens.at(-1)?.type === '∠' ? operators.at(-1) : undefined;
  return createProduct(stream, parseFactor(stream), parseProductLinks(stream, parseFactor, endToken));
}

function parseFactor(stream: TokenStream): SyntaxNode {
  const sign = stream.acceptToken('+', '-');
  if (sign === null) return parseCombination(stream);
  const operand = convertToOperand(stream.parseNested(() => parseFactor(stream)));
  return { kind: 'sign', operator: sign.type, operand, span: stream.getSpanFrom(sign) };
}

function parseCombination(stream: TokenStream): SyntaxNode {
  const total = continuePower(stream, parsePrimary(stream, GRAMMAR));
  const operator = stream.acceptToken('nCr', 'nPr');
  if (operator === null) return total;
  const args = [total, stream.parseNested(() => parseFactor(stream))];
  return createBuiltinCall(operator.type, { nameSpan: operator.span, args, span: stream.getSpanFrom(total) });
}

function continuePower(stream: TokenStream, operand: SyntaxNode): SyntaxNode {
  const base = parsePostfixes(stream, operand);
  if (stream.acceptToken('^') === null) return base;
  const exponent = convertToOperand(stream.parseNested(() => parseFactor(stream)));
  return { kind: 'power', notation: 'caret', base: convertToOperand(base), exponent, span: stream.getSpanFrom(base) };
}

function parsePostfixes(stream: TokenStream, operand: SyntaxNode): SyntaxNode {
  const result = parsePostfix(stream, convertToOperand(operand));
  return result === null ? operand : stream.parseNested(() => parsePostfixes(stream, result));
}

function parsePostfix(stream: TokenStream, operand: SyntaxNode): SyntaxNode | null {
  const exponent = parseSuperscript(stream, GRAMMAR);
  if (exponent !== null)
    return { kind: 'power', notation: 'superscript', base: operand, exponent, span: stream.getSpanFrom(operand) };
  const token = stream.acceptToken('factorial', 'transpose', '%', '°');
  if (token === null) return null;
  if (token.type === 'factorial' && stream.peekToken(-2).type === 'factorial')
    stream.reportError(SYNTAX_MESSAGES.doubleFactorial, token.span);
  return createPostfix(stream, operand, token);
}

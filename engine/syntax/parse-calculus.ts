import { convertToOperand, createPlaceholder, type Grammar } from './grammar';
import { HINTS, SYNTAX_MESSAGES } from './messages';
import { isAtItemEnd, parseGroup } from './parse-brackets';
import { createBuiltinCall, parseScript, parseUpperScript } from './parse-calls';
import { parseImplicitProduct } from './parse-implicit-product';
import type { TokenStream } from './token-stream';
import type { CallSyntax, DerivativeSyntax, DifferentialSyntax, SyntaxNode } from './types';

function parseVariable(stream: TokenStream): DerivativeSyntax['variable'] {
  const token = stream.acceptToken('name');
  return token === null
    ? createPlaceholder(stream, HINTS.variable)
    : { kind: 'name', ...token.reference, span: token.span };
}

/** As on paper, `d/dx(x+1)^2` and `d/dx(x+1)(x-1)` differentiate the whole, and `d/dx x*y` takes the whole term. */
function parseDerivativeOperand(stream: TokenStream, grammar: Grammar): SyntaxNode {
  if (isAtItemEnd(stream)) return createPlaceholder(stream, HINTS.derivativeOperand);
  const next = stream.peekToken();
  const isCallForm = (next.type === '(' || next.type === '[') && next.span.start === stream.consumedEnd;
  if (!isCallForm) return stream.parseNested(() => grammar.parseProduct(stream));
  // An empty template gets the derivative's own hint.
  if (stream.peekToken(1).type === ')' && stream.peekToken(2).type === 'end')
    return parseGroup(stream, grammar, HINTS.derivativeOperand);
  return parseImplicitProduct(stream, grammar.parseFactor, () => stream.peekToken().type === '(');
}

export function parseDerivative(stream: TokenStream, grammar: Grammar, order: number): DerivativeSyntax {
  const operator = stream.consumeToken();
  const variable = parseVariable(stream);
  const denominatorOrder = stream.acceptToken('derivativeOrder')?.order ?? 1;
  if (denominatorOrder !== order) stream.reportError(SYNTAX_MESSAGES.unequalOrders, stream.getSpanFrom(operator));
  const operand = convertToOperand(parseDerivativeOperand(stream, grammar));
  return { kind: 'derivative', variable, order, operand, span: stream.getSpanFrom(operator) };
}

function parseBounds(stream: TokenStream, grammar: Grammar): SyntaxNode[] {
  if (stream.acceptToken('_') === null) return [];
  const lowerBound = parseScript(stream, grammar);
  const upperBound = parseUpperScript(stream, grammar);
  return [lowerBound, upperBound ?? createPlaceholder(stream, HINTS.upperBound)];
}

export function parseDifferentialFactor(stream: TokenStream): DifferentialSyntax {
  const letter = stream.consumeToken();
  const variable = parseVariable(stream);
  const differential: DifferentialSyntax = { kind: 'differential', variable, span: stream.getSpanFrom(letter) };
  stream.pendingDifferentials.push(differential);
  return differential;
}

function parseIntegrationVariable(stream: TokenStream, isRequired: boolean): SyntaxNode[] {
  const differential = stream.pendingDifferentials.pop();
  if (differential !== undefined) return [differential.variable];
  return stream.acceptToken('differential') !== null || isRequired ? [parseVariable(stream)] : [];
}

/** Parses `∫f`, `∫f dx`, `∫dx/f` and `∫_a^b f dx`. */
export function parseIntegral(stream: TokenStream, grammar: Grammar): CallSyntax {
  const sign = stream.consumeToken();
  const bounds = parseBounds(stream, grammar);
  const outerDifferentials = stream.pendingDifferentials.splice(0);
  const integrand = isAtItemEnd(stream) ? createPlaceholder(stream, HINTS.integrand) : grammar.parseIntegrand(stream);
  const args = [convertToOperand(integrand), ...parseIntegrationVariable(stream, bounds.length > 0), ...bounds];
  stream.pendingDifferentials.push(...outerDifferentials);
  return createBuiltinCall('integrate', { nameSpan: sign.span, args, span: stream.getSpanFrom(sign) });
}

import { convertToOperand, createPlaceholder, type Grammar } from './grammar';
import { HINTS, SYNTAX_MESSAGES } from './messages';
import { getOperandHint, isAtItemEnd, parseBracketed, parseCollection, parseGroup } from './parse-brackets';
import { parseDerivative, parseDifferentialFactor, parseIntegral } from './parse-calculus';
import { createBuiltinCall, parseCall } from './parse-calls';
import type { TokenStream } from './token-stream';
import type { ParseError, SyntaxNode } from './types';

function parseInvalid(stream: TokenStream, message: string, category?: ParseError['category']): SyntaxNode {
  const { span } = stream.consumeToken();
  stream.reportError(message, span, category);
  return { kind: 'invalid', span };
}

function parseMissingOperand(stream: TokenStream): SyntaxNode {
  const next = stream.peekToken();
  if (next.type === 'superscriptStart') {
    const isRootDegree = stream.getSource(stream.peekToken(3).span) === '√';
    const message = isRootDegree ? SYNTAX_MESSAGES.rootDegree : SYNTAX_MESSAGES.missingOperand('^');
    stream.reportError(message, stream.peekToken(1).span);
  } else if ((next.type === 'rad' || next.type === '°') && stream.peekToken(1).type === '(') {
    stream.reportError(SYNTAX_MESSAGES.angleUnitCall, next.span);
  } else if (!isAtItemEnd(stream)) {
    stream.reportError(SYNTAX_MESSAGES.missingOperand(stream.getSource(next.span)), next.span);
  }
  return createPlaceholder(stream, next.type === '/' ? HINTS.numerator : getOperandHint(stream.peekToken(-1)));
}

function parseAbsoluteValue(stream: TokenStream, grammar: Grammar): SyntaxNode {
  const open = stream.peekToken();
  const { content, brackets } = parseBracketed(stream, '|', () => grammar.parseSum(stream));
  if (brackets.close === null && stream.peekToken().type !== 'end')
    stream.reportError(SYNTAX_MESSAGES.unclosedBar, open.span);
  const span = stream.getSpanFrom(open);
  return { ...createBuiltinCall('abs', { nameSpan: open.span, args: [convertToOperand(content)], span }), brackets };
}

/** Parses one operand without its operators. Consumes nothing and returns a placeholder when there is none. */
export function parsePrimary(stream: TokenStream, grammar: Grammar): SyntaxNode {
  const token = stream.peekToken();
  switch (token.type) {
    case 'number':
      return { kind: 'number', literal: token.literal, span: stream.consumeToken().span };
    case 'vulgarFraction': {
      const { numerator, denominator } = token;
      return { kind: 'vulgarFraction', numerator, denominator, span: stream.consumeToken().span };
    }
    case 'name':
      return { kind: 'name', ...token.reference, span: stream.consumeToken().span };
    case 'function':
      return parseCall(stream, grammar, token.callee);
    case 'derivative':
      return parseDerivative(stream, grammar, token.order);
    case 'integralSign':
      return stream.parseNested(() => parseIntegral(stream, grammar));
    case 'differentialFactor':
      return parseDifferentialFactor(stream);
    case '(': {
      const isEmptyNumerator = stream.peekToken(2).type === '/';
      return parseGroup(stream, grammar, isEmptyNumerator ? HINTS.numerator : getOperandHint(stream.peekToken(-1)));
    }
    case '[':
    case '{':
      return parseCollection(stream, grammar);
    case '|':
      return parseAbsoluteValue(stream, grammar);
    case 'invalid':
      return parseInvalid(stream, token.message, token.category);
    case '_':
      return parseInvalid(stream, SYNTAX_MESSAGES.misplacedSubscript);
    case 'prime':
      return parseInvalid(stream, SYNTAX_MESSAGES.misplacedPrime);
    case ':=':
      return parseInvalid(stream, SYNTAX_MESSAGES.misplacedAssignment);
    default:
      return parseMissingOperand(stream);
  }
}

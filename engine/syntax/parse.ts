import { GREEK_LETTER_NAMES } from '@/engine/builtins/greek-letters';
import { MAX_INPUT_LENGTH } from '@/engine/builtins/limits';
import type { SourceSpan } from '@/engine/protocol';

import { findAmbiguity } from './ambiguities';
import { createPlaceholder } from './grammar';
import { HINTS, SYNTAX_MESSAGES } from './messages';
import { validateDefinitionName, validateParameterNames } from './name-rules';
import { normalizeCharacters } from './normalize-characters';
import { isAtItemEnd, parseItems, reportMisplacedComma } from './parse-brackets';
import { parseExpression } from './parse-operators';
import { NestingDepthError, TokenStream } from './token-stream';
import { tokenizeInput } from './tokenize';
import { isOperandEnd, type Token } from './tokens';
import type { DefinitionSignature, ParseError, ParseOptions, ParseResult, SyntaxNode } from './types';

const ASSIGNMENT_HEAD = /^\s*([^\s()+\-*/^=,:]+)\s*(?:\(([^()]*)\)\s*)?:=/;

function readAssignmentHead(text: string): DefinitionSignature | null {
  const match = /[:：≔]/.test(text) ? ASSIGNMENT_HEAD.exec(normalizeCharacters(text).text) : null;
  if (match === null) return null;
  const [, writtenName, parameterList] = match;
  const name = GREEK_LETTER_NAMES.get(writtenName) ?? writtenName;
  return parameterList === undefined
    ? { type: 'variable', name, params: [] }
    : { type: 'function', name, params: parameterList.split(',').map((parameter) => parameter.trim()) };
}

/** Parses one expression, or a system of relations that commas separate. */
function parseStatement(stream: TokenStream): SyntaxNode {
  const { items, firstComma } = parseItems(stream, () =>
    isAtItemEnd(stream) ? createPlaceholder(stream, HINTS.expression) : parseExpression(stream),
  );
  if (firstComma === null) return items[0];
  const lastItem = items[items.length - 1];
  const isDecimalComma = lastItem.kind === 'number' && lastItem.span.start === firstComma.span.end;
  if (isDecimalComma || items.slice(0, -1).some((item) => item.kind !== 'relation'))
    reportMisplacedComma(stream, firstComma);
  else if (lastItem.kind !== 'relation')
    stream.reportError(SYNTAX_MESSAGES.unfinishedSystem, firstComma.span, 'incomplete');
  return { kind: 'list', items, brackets: null, span: stream.getSpanFrom(items[0]) };
}

function selectError(errors: readonly ParseError[]): ParseError | null {
  const sortedErrors = [...errors].sort((left, right) => left.span.start - right.span.start);
  return sortedErrors.find((error) => error.category === 'syntax') ?? sortedErrors[0] ?? null;
}

function rejectText(text: string, message: string, span: SourceSpan): ParseResult {
  return {
    tree: { kind: 'invalid', span: { start: 0, end: text.length } },
    error: { category: 'syntax', message, span },
  };
}

/** Parses the statement that starts at `startIndex` of `tokens` and ends with them. */
function parseTokens(text: string, tokens: readonly Token[], startIndex = 0): ParseResult {
  const stream = new TokenStream(text, tokens, startIndex);
  const tree = parseStatement(stream);
  for (const { span } of stream.pendingDifferentials)
    stream.reportError(SYNTAX_MESSAGES.misplacedSymbol(stream.getSource(span)), span);
  const unconsumedToken = stream.peekToken();
  if (unconsumedToken.type === 'end') return { tree, error: selectError(stream.errors) };
  // No rule takes the `d` of `∫x=1 dx`. As an invalid operand it lets the rest be parsed.
  const { span } = unconsumedToken;
  const invalidToken: Token = {
    type: 'invalid',
    message: SYNTAX_MESSAGES.misplacedSymbol(stream.getSource(span)),
    span,
  };
  return parseTokens(
    text,
    tokens.map((token) => (token === unconsumedToken ? invalidToken : token)),
    startIndex,
  );
}

/** Reads `2+3=` as `2+3`. In a system or a call, a last `=` still needs its right side. */
function parseWithTrailingEquals(text: string, tokens: readonly Token[]): ParseResult {
  const equalsSign = tokens.at(-1);
  if (equalsSign?.type !== '=' || !isOperandEnd(tokens.at(-2))) return parseTokens(text, tokens);
  const { tree: operand, error } = parseTokens(text, tokens.slice(0, -1));
  const takesEquations = operand.kind === 'list' || (operand.kind === 'call' && operand.callee.name === 'solve');
  if (takesEquations && !operand.brackets?.close) return parseTokens(text, tokens);
  const span = { start: operand.span.start, end: equalsSign.span.end };
  return { tree: { kind: 'postfix', operator: '=', operatorSpan: equalsSign.span, operand, span }, error };
}

function parseAssignment(text: string, head: DefinitionSignature, { definitions = [] }: ParseOptions): ParseResult {
  const { type, name, params } = head;
  const tokens = tokenizeInput(text, { definitions: [...definitions, head], params });
  const operatorIndex = tokens.findIndex((token) => token.type === ':=');
  const target = parseTokens(text, tokens.slice(0, operatorIndex)).tree;
  const { tree: body, error } = parseTokens(text, tokens, operatorIndex + 1);
  const span = { start: target.span.start, end: body.span.end };
  const message = validateDefinitionName(name) ?? (type === 'function' ? validateParameterNames(params) : null);
  return {
    tree: { kind: 'assignment', name, params, target, operatorSpan: tokens[operatorIndex].span, body, span },
    error: message === null ? error : { category: 'syntax', message, span: target.span },
  };
}

/** Parses any text. The tree covers the whole text even when there is an error. */
export function parseInput(text: string, options: ParseOptions = {}): ParseResult {
  const { maxLength = MAX_INPUT_LENGTH } = options;
  if (text.length > maxLength)
    return rejectText(text, SYNTAX_MESSAGES.tooLong(maxLength), { start: maxLength, end: text.length });
  try {
    const head = readAssignmentHead(text);
    const result =
      head === null
        ? parseWithTrailingEquals(text, tokenizeInput(text, options))
        : parseAssignment(text, head, options);
    return { ...result, error: findAmbiguity(text) ?? result.error };
  } catch (error) {
    if (!(error instanceof NestingDepthError)) throw error;
    return rejectText(text, SYNTAX_MESSAGES.tooDeep, { start: 0, end: text.length });
  }
}

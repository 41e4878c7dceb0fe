import { type BuiltinName, isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';

import { convertToOperand, createPlaceholder, createPostfix, createProduct, type Grammar } from './grammar';
import { getArgumentHint, SYNTAX_MESSAGES } from './messages';
import { isAtItemEnd, parseBracketed, parseItem, parseItems, parseSuperscript } from './parse-brackets';
import { parseImplicitProduct } from './parse-implicit-product';
import type { TokenStream } from './token-stream';
import { isOpeningBracket, isPiToken } from './tokens';
import type { CallSyntax, FunctionReference, SyntaxNode } from './types';

/** Without brackets of their own, these take the rest of the expression: `factor x^2-4`, `diff (x+1)^2`. */
const COMMAND_NAMES = new Set(['simplify', 'expand', 'factor', 'apart', 'solve', 'diff', 'polar']);

type CallArguments = Pick<CallSyntax, 'args' | 'brackets' | 'direction'>;

export function createBuiltinCall(
  name: BuiltinName,
  parts: Pick<CallSyntax, 'nameSpan' | 'args' | 'span'>,
): CallSyntax {
  return { kind: 'call', callee: { role: 'builtin', name }, brackets: null, primeCount: 0, direction: null, ...parts };
}

/** Parses the operand after the `^` or `_` on a function name or an integral sign: a primary with an optional sign. */
export function parseScript(stream: TokenStream, grammar: Grammar): SyntaxNode {
  const sign = stream.acceptToken('+', '-');
  const operand = convertToOperand(stream.parseNested(() => grammar.parsePrimary(stream)));
  return sign === null ? operand : { kind: 'sign', operator: sign.type, operand, span: stream.getSpanFrom(sign) };
}

/** Parses the `^2` or `²` on a function name or an integral sign. Returns null when there is none. */
export function parseUpperScript(stream: TokenStream, grammar: Grammar): SyntaxNode | null {
  return stream.acceptToken('^') === null ? parseSuperscript(stream, grammar) : parseScript(stream, grammar);
}

function isMinusOne(node: SyntaxNode): boolean {
  if (node.kind === 'group') return isMinusOne(node.content);
  return (
    node.kind === 'sign' && node.operator === '-' && node.operand.kind === 'number' && node.operand.literal === '1'
  );
}

function parseBracketedArguments(stream: TokenStream, grammar: Grammar, callee: FunctionReference): CallArguments {
  const { content, brackets } = parseBracketed(stream, ')', () => {
    const { items } = parseItems(stream, ({ length }) => parseItem(stream, grammar, getArgumentHint(callee, length)));
    const direction = stream.acceptToken('limitDirection');
    return { args: items, direction: direction && { sign: direction.sign, span: direction.span } };
  });
  return { ...content, brackets };
}

/** A fraction of π and a unit belong to the angle: `sin π/6` and `sin 1 rad`, unlike `sin x/2`. */
function continueAngle(stream: TokenStream, grammar: Grammar, first: SyntaxNode): SyntaxNode {
  const endsInPi = isPiToken(stream.peekToken(-1));
  const slash = endsInPi && stream.peekToken(1).type === 'number' ? stream.acceptToken('/') : null;
  const links = slash ? [{ operator: slash.type, operatorSpan: slash.span, operand: grammar.parseFactor(stream) }] : [];
  const operand = createProduct(stream, first, links);
  const unit = stream.acceptToken('rad');
  return unit === null ? operand : createPostfix(stream, operand, unit);
}

/** `sin 2x` takes the numbers and names that follow, up to the next function. `√2x` takes one factor. */
function parseBareArgument(stream: TokenStream, grammar: Grammar, callee: FunctionReference): SyntaxNode {
  if (isAtItemEnd(stream)) return createPlaceholder(stream, getArgumentHint(callee, 0));
  if (COMMAND_NAMES.has(callee.name))
    return (callee.name === 'solve' ? grammar.parseExpression : grammar.parseSum)(stream);
  const isRadical = callee.name === 'sqrt' || callee.name === 'cbrt';
  const isBracketed = ['[', '{', '|'].includes(stream.peekToken().type);
  if (isBracketed) {
    const argument = grammar.parsePrimary(stream);
    // `√[3]{8}` is a cube root in LaTeX, and not √3 times 8.
    if (isRadical && argument.kind === 'list' && isOpeningBracket(stream.peekToken()))
      stream.reportError(SYNTAX_MESSAGES.rootDegree, argument.span);
    return convertToOperand(argument);
  }
  if (isRadical) return grammar.parseFactor(stream);
  const argument = parseImplicitProduct(stream, grammar.parseFactor, () => {
    const { type } = stream.peekToken();
    return type === 'name' || (type === '(' && stream.peekToken(-1).type === 'number');
  });
  return isNameIn(TRIGONOMETRY_FUNCTIONS, callee.name) ? continueAngle(stream, grammar, argument) : argument;
}

function isAtOwnBracket(stream: TokenStream, callee: FunctionReference): boolean {
  const { type, span } = stream.peekToken();
  if (type !== '(') return false;
  const isSpacedCommand = COMMAND_NAMES.has(callee.name) && span.start > stream.consumedEnd;
  return !isSpacedCommand || stream.listSiblingTokens(1).some((token) => token.type === ',');
}

function parseArguments(stream: TokenStream, grammar: Grammar, callee: FunctionReference): CallArguments {
  if (isAtOwnBracket(stream, callee)) return parseBracketedArguments(stream, grammar, callee);
  if (callee.role === 'definition') {
    const category = stream.peekToken().type === 'end' ? 'incomplete' : 'syntax';
    stream.reportError(SYNTAX_MESSAGES.missingCallBrackets(callee.name), stream.peekToken(-1).span, category);
    return { args: [], brackets: null, direction: null };
  }
  const argument = stream.parseNested(() => parseBareArgument(stream, grammar, callee));
  return { args: [argument], brackets: null, direction: null };
}

/** Parses a call whose name is the next token, with what may follow the name: `f'(x)`, `log_2(8)`, `sin^2(x)`. */
export function parseCall(stream: TokenStream, grammar: Grammar, callee: FunctionReference): SyntaxNode {
  const name = stream.consumeToken();
  let primeCount = 0;
  while (callee.role !== 'builtin' && stream.acceptToken('prime') !== null) primeCount++;
  const base = callee.name === 'log' && stream.acceptToken('_') !== null ? [parseScript(stream, grammar)] : [];
  const exponent = parseUpperScript(stream, grammar);
  const headSpan = stream.getSpanFrom(name);
  const { args, brackets, direction } = parseArguments(stream, grammar, callee);
  const span = stream.getSpanFrom(name);
  const call: CallSyntax = {
    kind: 'call',
    callee,
    nameSpan: name.span,
    args: [...args, ...base],
    brackets,
    primeCount,
    direction,
    span,
  };
  if (exponent === null) return call;

  if (isMinusOne(exponent)) {
    const inverseName = `a${callee.name}`;
    if (isNameIn(TRIGONOMETRY_FUNCTIONS, inverseName))
      return { ...call, callee: { role: 'builtin', name: inverseName }, nameSpan: headSpan };
    stream.reportError(SYNTAX_MESSAGES.ambiguousInverse(callee.name), headSpan);
  }
  return { kind: 'power', notation: 'function', base: call, exponent, span };
}

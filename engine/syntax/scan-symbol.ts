import type { BuiltinName } from '@/engine/builtins/functions';

import { describeUnknownSymbol, SYNTAX_MESSAGES } from './messages';
import { SUPERSCRIPT_END, SUPERSCRIPT_START } from './normalize-characters';
import { matchAt, type Scanner } from './scanner';
import { createToken, isClosingBracket, isOperandEnd, type SymbolType, type Token, type TokenContent } from './tokens';
import { findBuiltinName } from './vocabulary';

const SYMBOL_PATTERNS = {
  twoCharacterOperator: /\*\*|\.\.|[<>:=]=|<>|->/,
  floorDivision: /(?<=\d)\/\/(?=\d)/,
  // `x != 3` is an inequality, but `x!=6` is an equation with a factorial.
  spacedNotEqual: /(?<= )!=/,
  latexCommand: /\\(?:[dt]?frac|sqrt|left|begin|cdot|times|div|pi|pm|int|sum|lim|sin|cos|tan|ln|log)(?![a-z])/,
  anyCharacter: /[^]/,
};
const SYMBOL = new RegExp(
  Object.values(SYMBOL_PATTERNS)
    .map(({ source }) => source)
    .join('|'),
  'uy',
);

// prettier-ignore
const LITERAL_SYMBOLS = [
  '+', '-', '*', '/', '^', '_', '%', '°', '∠', '|', ',', '(', ')', '[', ']', '{', '}', '=', '≠', '<', '<=', '>', '>=', ':=',
] as const;

const SYMBOL_TYPES = new Map<string, SymbolType>([
  ...LITERAL_SYMBOLS.map((symbol) => [symbol, symbol] as const),
  ['**', '^'],
  ['==', '='],
  ['<>', '≠'],
  ['!=', '≠'],
  ['!', 'factorial'],
  ['ᵀ', 'transpose'],
  ["'", 'prime'],
  ['∪', 'union'],
  ['∩', 'intersection'],
  ['\\', 'difference'],
  ['∈', 'member'],
  [SUPERSCRIPT_START, 'superscriptStart'],
  [SUPERSCRIPT_END, 'superscriptEnd'],
]);

const FUNCTION_SYMBOLS = new Map<string, BuiltinName>([
  ['√', 'sqrt'],
  ['∛', 'cbrt'],
  ['∫', 'integrate'],
  ['Σ', 'sum'],
  ['Π', 'product'],
]);

function classifySymbol(symbol: string, { scope }: Scanner): TokenContent {
  const type = symbol === ';' && scope.parent === null ? ',' : SYMBOL_TYPES.get(symbol);
  if (type !== undefined) return { type };
  const name = FUNCTION_SYMBOLS.get(symbol);
  if (name !== undefined) return { type: 'function', callee: { role: 'builtin', name } };
  if (symbol === '.') return { type: 'invalid', category: 'incomplete', message: SYNTAX_MESSAGES.loneDecimalPoint };
  return findBuiltinName(symbol) ?? { type: 'invalid', message: describeUnknownSymbol(symbol) };
}

/** Scans any character, as an `invalid` token when it has no reading. */
export function scanSymbol(scanner: Scanner): Token[] {
  const { text, index, scope } = scanner;
  const symbol = matchAt(SYMBOL, text, index)?.[0] ?? text[index];
  const token = createToken(classifySymbol(symbol, scanner), index, symbol.length);
  return isClosingBracket(token) && token.type !== scope.closingType
    ? [createToken({ type: 'invalid', message: SYNTAX_MESSAGES.unmatchedBracket(symbol) }, index, symbol.length)]
    : [token];
}

/** A line break separates two items, like a comma, unless the next line continues the expression. */
export function scanLineBreak({ text, index, tokens }: Scanner): Token[] | null {
  const nextLine = matchAt(/\n\s*(\S.*)/y, text, index)?.[1];
  if (nextLine === undefined || !isOperandEnd(tokens.at(-1))) return null;
  const previousLine = text.slice(text.lastIndexOf('\n', index - 1) + 1, index);
  const areBothRelations = /[=<>]/.test(previousLine) && /[=<>]/.test(nextLine);
  const cannotStartItem = /^[*/^=<>,)\]}]/.test(nextLine);
  const startsWithSign = /^[+-]/.test(nextLine);
  const isContinuation = cannotStartItem || (startsWithSign && !areBothRelations);
  return isContinuation ? null : [createToken({ type: ',' }, index, 1)];
}

import { findSuggestedName } from '@/engine/builtins/suggestions';

import { findClosingIndex, readBracketContent } from './bracket-text';
import { SYNTAX_MESSAGES } from './messages';
import { classifyDifferential } from './scan-integral';
import { matchAt, type Scanner } from './scanner';
import { splitWord } from './split-word';
import { createToken, isOperandEnd, type SymbolType, type Token } from './tokens';
import { containsUnknown, findName, KEYWORDS, LETTER_PATTERN, VARIABLE_PATTERN } from './vocabulary';

const WORD = new RegExp(`${LETTER_PATTERN}(?:${LETTER_PATTERN}|[\\d_])*`, 'y');
const TRAILING_DIFFERENTIALS = new RegExp(`(?:d${VARIABLE_PATTERN})+$`);
const BINARY_SIGN = /[^\s*/^+\-,=<>∠]\s*[+-]/;
const SIGNED_DECIMAL_EXPONENT = /[\d.]e[+-]\d/gi;
const INFIX_FUNCTION_NAMES = ['mod', 'nCr', 'nPr', 'union', 'intersection'] as const;
const MIN_WORD_LETTER_COUNT = 4;

/** Returns the operator that `letters` spells at the scanner's index, as in `17 mod 5`, `5C2` and `20% of 50`. */
function findWordOperator({ text, index, tokens, vocabulary }: Scanner, letters: string): SymbolType | undefined {
  if (vocabulary.has(letters)) return undefined;
  const previous = tokens.at(-1);
  const end = index + letters.length;
  const lowerCaseLetters = letters.toLowerCase();
  if (lowerCaseLetters === 'of' && (previous?.type === '%' || text[end] === ' ')) return '*';
  if (/^[CP]$/.test(letters) && previous?.type === 'number' && matchAt(/\d+(?!\w)/y, text, end))
    return letters === 'C' ? 'nCr' : 'nPr';
  const infixName = INFIX_FUNCTION_NAMES.find((name) => name.toLowerCase() === lowerCaseLetters);
  if (infixName === undefined) return KEYWORDS.get(lowerCaseLetters);
  const bracketContent = readBracketContent(text, end);
  const isCall = bracketContent !== null && (bracketContent.includes(',') || !isOperandEnd(previous));
  return isCall ? undefined : infixName;
}

/** Counts the letters of `token` that no known multi-letter name accounts for. */
function countUnmatchedLetters(token: Token): number {
  if (token.span.end - token.span.start === 1) return 1;
  const isSubscriptedUnknown =
    token.type === 'name' && token.reference.role === 'unknown' && token.reference.name.length > 1;
  return isSubscriptedUnknown ? token.reference.name.replace(/[\d_]/g, '').length : 0;
}

/** `rate`, `tax_rate` and `distance`, in which `tan` is an accident, are words. `sinxcosy` and `v_max` are not. */
function isUndefinedWord(tokens: readonly Token[]): boolean {
  const letterCounts = tokens.map(countUnmatchedLetters);
  const letterCount = letterCounts.reduce((sum, count) => sum + count);
  const knownNameCount = letterCounts.filter((count) => count === 0).length;
  return tokens.length > 1 && letterCount >= MIN_WORD_LETTER_COUNT && letterCount > 2 * knownNameCount;
}

/** In a body, `cost` may name a deleted definition, so it is cos t only when t is a parameter. `cosx` is always cos x. */
function mayNameDefinition(tokens: readonly Token[]): boolean {
  const last = tokens[tokens.length - 1];
  if (last.type !== 'name' || last.reference.role === 'parameter' || ['x', 'pi'].includes(last.reference.name))
    return false;
  return tokens.some((token) => token.type === 'function');
}

function containsSum(bracketContent: string): boolean {
  return BINARY_SIGN.test(bracketContent.replace(SIGNED_DECIMAL_EXPONENT, '0'));
}

/** Decides whether the names in `tokens`, followed by a bracket, are a call and not a product. */
function isUndefinedCall(text: string, tokens: readonly Token[]): boolean {
  const last = tokens[tokens.length - 1];
  if (last.type !== 'name') return false;
  if (matchAt(/'+\s*\(/y, text, last.span.end)) return last.reference.role === 'unknown';
  const bracketContent = readBracketContent(text, last.span.end);
  if (bracketContent === null) return false;
  const isKnownValue = (token: Token) =>
    token.type === 'name' && token.reference.role !== 'unknown' && token.reference.role !== 'undefined';
  const isLetterConstant = last.reference.role === 'constant' && last.reference.name.length === 1;
  if (isLetterConstant ? tokens.every(isKnownValue) : isKnownValue(last)) return false;
  if (/[fgh\d]/.test(text[last.span.end - 1])) return true;
  // A name that is an argument by itself, as the index is in `Σ(n(1/2)^n,n,1,9)`, is a variable.
  if (text.replace(/\s/g, '').includes(`,${text.slice(last.span.start, last.span.end)},`)) return false;
  // A function is not its own argument, so `x(2x)` is a product.
  const bracketText = text.slice(last.span.end, findClosingIndex(text, last.span.end));
  const isOwnArgument = tokens.length <= 2 && containsUnknown(bracketText, text.slice(last.span.start, last.span.end));
  return !containsSum(bracketContent) && !isOwnArgument;
}

function splitIntoNames(scanner: Scanner, word: string): Token[] {
  const { text, index } = scanner;
  const reference = { role: 'undefined', name: word } as const;
  const splitTokens = splitWord(scanner, word);
  const tokens =
    splitTokens === null || isUndefinedWord(splitTokens) || (scanner.isDefinitionBody && mayNameDefinition(splitTokens))
      ? [createToken({ type: 'name', reference }, index, word.length)]
      : splitTokens;
  // `log3(9)` is not `log(3)` times 9.
  const isNumberedCall = matchAt(/\d+\(/y, text, tokens[tokens.length - 1].span.end) !== null;
  return isNumberedCall || isUndefinedCall(text, tokens)
    ? [createToken({ type: 'function', callee: reference }, index, word.length)]
    : tokens;
}

/** `tg30` and `lgx` are not products, unless the user has defined their first letter. */
function scanForeignName({ text, index, vocabulary }: Scanner, word: string): Token | null {
  const name = word.replace(/\d.*|x$/, '');
  if (findSuggestedName(name) === undefined || [word, name, word[0]].some((part) => vocabulary.has(part))) return null;
  const reference = { role: 'undefined', name } as const;
  const isCall = text[index + name.length] === '(';
  return createToken(
    isCall ? { type: 'function', callee: reference } : { type: 'name', reference },
    index,
    name.length,
  );
}

export function scanWord(scanner: Scanner): Token[] | null {
  const { text, index, vocabulary } = scanner;
  const word = matchAt(WORD, text, index)?.[0];
  if (word === undefined) return null;

  const letters = word.replace(/\d.*/, '');
  const operator = vocabulary.has(word) ? undefined : findWordOperator(scanner, letters);
  if (operator !== undefined) return [createToken({ type: operator }, index, letters.length)];

  if (word === 'g' && !vocabulary.has(word) && matchAt(/g'*\s*\(/y, text, index))
    return [createToken({ type: 'invalid', message: SYNTAX_MESSAGES.gravityCall }, index, 1)];

  const foreignName = scanForeignName(scanner, word);
  if (foreignName !== null) return [foreignName];

  const stem = findName(word, vocabulary) === undefined ? word.replace(TRAILING_DIFFERENTIALS, '') : word;
  const endsInDifferential = stem !== '' && classifyDifferential(scanner, index + stem.length) !== null;
  return splitIntoNames(scanner, endsInDifferential ? stem : word);
}

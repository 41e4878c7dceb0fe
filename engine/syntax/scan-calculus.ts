/** Scans the notations whose tokens depend on their context: `d/dx`, `0+` in a limit and `log_b`. */
import { SYNTAX_MESSAGES } from './messages';
import { SUPERSCRIPT_END, SUPERSCRIPT_START } from './normalize-characters';
import { matchAt, type Scanner } from './scanner';
import { createToken, type Token } from './tokens';
import { findName, LETTER_PATTERN, VARIABLE_PATTERN } from './vocabulary';

const ORDER_PATTERN = `[\\^${SUPERSCRIPT_START}](\\d{1,4})${SUPERSCRIPT_END}?`;
const ORDER = new RegExp(ORDER_PATTERN, 'y');
const DERIVATIVE = new RegExp(`[d∂](?:${ORDER_PATTERN})?\\s*/\\s*[d∂]`, 'y');
const LETTERS = new RegExp(`${LETTER_PATTERN}+`, 'y');
const VARIABLE = new RegExp(`( ?)(${VARIABLE_PATTERN})(_?\\d+(?=\\s*(?:[()]|$)))?`, 'y');
const LEIBNIZ_DENOMINATOR = new RegExp(`d${VARIABLE_PATTERN}(?!${LETTER_PATTERN})`, 'y');
const LEIBNIZ_BRACKET_END = new RegExp(`d${VARIABLE_PATTERN}(?:${ORDER_PATTERN})?\\)`, 'y');
const LIMIT_DIRECTION = new RegExp(`[\\^${SUPERSCRIPT_START}]?([+-])${SUPERSCRIPT_END}?(?=\\s*(?:\\)|$))`, 'y');

function isKnownWordAt({ text, vocabulary }: Scanner, index: number): boolean {
  const word = matchAt(LETTERS, text, index)?.[0] ?? '';
  return word.length > 1 && findName(word, vocabulary) !== undefined;
}

/** Scans one variable at `index`, so that it neither joins the next letters nor calls the next bracket. */
export function scanVariable({ text, vocabulary }: Scanner, index: number): Token[] {
  const match = matchAt(VARIABLE, text, index);
  if (match === null) return [];
  const [source, space, stem, subscript = ''] = match;
  const content = findName(stem + subscript, vocabulary);
  const stemContent = findName(stem, vocabulary);
  const name = (stemContent?.type === 'name' ? stemContent.reference.name : stem) + subscript;
  const reference = content?.type === 'name' ? content.reference : ({ role: 'unknown', name } as const);
  return [createToken({ type: 'name', reference }, index + space.length, source.length - space.length)];
}

export function scanDerivative(scanner: Scanner): Token[] | null {
  const { text, index } = scanner;
  const match = matchAt(DERIVATIVE, text, index);
  if (match === null || isKnownWordAt(scanner, index + match[0].length - 1)) return null;
  const operator = createToken({ type: 'derivative', order: Number(match[1] ?? 1) }, index, match[0].length);
  const tokens = [operator, ...scanVariable(scanner, operator.span.end)];
  const orderIndex = tokens[tokens.length - 1].span.end;
  const orderMatch = matchAt(ORDER, text, orderIndex);
  if (orderMatch === null) return tokens;
  const order = Number(orderMatch[1]);
  return [...tokens, createToken({ type: 'derivativeOrder', order }, orderIndex, orderMatch[0].length)];
}

/** Rejects the `dx` of `dy/dx`, `(dy)/(dx)` and `d(x+1)/dx`, which would otherwise cancel as a product. */
export function scanLeibnizDenominator(scanner: Scanner): Token[] | null {
  const { text, index, tokens } = scanner;
  const isWholeBracket = tokens.at(-1)?.type === '(' && matchAt(LEIBNIZ_BRACKET_END, text, index) !== null;
  const match = tokens.at(isWholeBracket ? -2 : -1)?.type === '/' ? matchAt(LEIBNIZ_DENOMINATOR, text, index) : null;
  if (match === null || isKnownWordAt(scanner, index)) return null;
  const hasNumeratorLetter = tokens.some(({ span }) => text.slice(span.start, span.end) === 'd');
  return hasNumeratorLetter
    ? [createToken({ type: 'invalid', message: SYNTAX_MESSAGES.leibnizQuotient }, index, match[0].length)]
    : null;
}

export function scanLimitDirection({ text, index, scope, tokens }: Scanner): Token[] | null {
  const match = scope.isLimitCall && scope.commaCount === 2 ? matchAt(LIMIT_DIRECTION, text, index) : null;
  // A lone `-` is the sign of a point that is still to be typed.
  if (match === null || (match[0] === '-' && tokens.at(-1)?.type === ',')) return null;
  return [createToken({ type: 'limitDirection', sign: match[1] === '+' ? '+' : '-' }, index, match[0].length)];
}

/** Scans the letter in `log_b(x)` and `sin^n(x)`. */
export function scanFunctionScript(scanner: Scanner): Token[] | null {
  const previousType = scanner.tokens.at(-1)?.type;
  if (scanner.tokens.at(-2)?.type !== 'function' || (previousType !== '_' && previousType !== '^')) return null;
  const tokens = isKnownWordAt(scanner, scanner.index) ? [] : scanVariable(scanner, scanner.index);
  return tokens.length > 0 ? tokens : null;
}

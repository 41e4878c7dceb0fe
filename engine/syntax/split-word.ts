/** Splits a run of letters into the longest known names, then single letters: `xsinx` is `x`, `sin`, `x`. */
import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';

import { SUPERSCRIPT_START } from './normalize-characters';
import { matchAt, type Scanner } from './scanner';
import { createToken, type Token } from './tokens';
import { findName, LETTER_PATTERN, MAX_NAME_LENGTH, type NameContent } from './vocabulary';

const LETTER = new RegExp(LETTER_PATTERN, 'y');
const SUBSCRIPT = /_?\d+|_[A-Za-z][A-Za-z\d]*/y;
/** The digits of `n2^n` and `x3^(2x)` are a base and not a subscript. */
const LETTER_BEFORE_POWER = new RegExp(`([a-z])\\d+[\\^${SUPERSCRIPT_START}](?:-?|[({][-+\\d]*)\\1(?![\\d_])`, 'y');
const ARGUMENT_START = /\s*[([{|]|\s+[\w.√π]/y;

/** With the trigonometric functions, these are written directly before their argument, as in `lnx`. */
const PREFIX_FUNCTION_NAMES = new Set(['ln', 'log', 'exp', 'sqrt', 'cbrt', 'abs']);

/** Rejects the accidental matches: `re` in `area`, `log10` in `log100`, and `log2` in `log2+log5`. */
function canEndAt(content: NameContent, text: string, end: number): boolean {
  const endsInDigit = /\d/.test(text[end - 1]);
  if (content.type === 'name' || content.callee.role !== 'builtin') return !endsInDigit || !matchAt(/\d/y, text, end);
  const { name } = content.callee;
  return (
    PREFIX_FUNCTION_NAMES.has(name) ||
    isNameIn(TRIGONOMETRY_FUNCTIONS, name) ||
    matchAt(ARGUMENT_START, text, end) !== null
  );
}

function findLongestName(scanner: Scanner, word: string, offset: number): { content: NameContent; length: number } {
  for (let length = Math.min(MAX_NAME_LENGTH, word.length - offset); length > 0; length--) {
    const content = findName(word.slice(offset, offset + length), scanner.vocabulary);
    if (content === undefined) continue;
    const isWholeWord = length === word.length && !/\d$/.test(word);
    if (isWholeWord || canEndAt(content, scanner.text, scanner.index + offset + length)) return { content, length };
  }
  return { content: { type: 'name', reference: { role: 'unknown', name: word[offset] } }, length: 1 };
}

/**
 * Splits `word`, which starts at the scanner's index. It stops before a number, as in `sin2x`. Returns null when a
 * name that takes no subscript has one, as in `rate2`.
 */
export function splitWord(scanner: Scanner, word: string): Token[] | null {
  const tokens: Token[] = [];
  let offset = 0;
  while (matchAt(LETTER, word, offset)) {
    const { content, length } = findLongestName(scanner, word, offset);
    const isFunctionName = content.type === 'function' && length > 1;
    const startsPower = matchAt(LETTER_BEFORE_POWER, scanner.text, scanner.index + offset) !== null;
    const subscript = isFunctionName || startsPower ? '' : (matchAt(SUBSCRIPT, word, offset + length)?.[0] ?? '');
    if (subscript === '') {
      tokens.push(createToken(content, scanner.index + offset, length));
    } else {
      const isUnknown = content.type === 'name' && content.reference.role === 'unknown';
      if (!isUnknown && length > 1) return null;
      const name = (isUnknown ? content.reference.name : word[offset]) + subscript;
      const reference = { role: 'unknown', name } as const;
      tokens.push(createToken({ type: 'name', reference }, scanner.index + offset, length + subscript.length));
    }
    offset += length + subscript.length;
  }
  return tokens;
}

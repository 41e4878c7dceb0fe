/** Operations on the brackets of text that has not been parsed. */
import { matchAt } from './scanner';

const OPENING_CHARACTERS = '([{';
const CLOSING_CHARACTERS = ')]}';

/** Returns the index of the bracket that closes the first one from `index` on, or the length of `text`. */
export function findClosingIndex(text: string, index: number): number {
  let depth = 0;
  for (let position = index; position < text.length; position++) {
    if (OPENING_CHARACTERS.includes(text[position])) depth++;
    if (CLOSING_CHARACTERS.includes(text[position]) && --depth === 0) return position;
  }
  return text.length;
}

/**
 * Returns the content of the round bracket that opens at `index`, with nested brackets emptied: `(a+(b,c))` gives
 * `a+()`. Returns null when no round bracket opens there.
 */
export function readBracketContent(text: string, index: number): string | null {
  const opening = matchAt(/\s*\(/y, text, index);
  if (opening === null) return null;
  let content = '';
  let depth = 0;
  for (let position = index + opening[0].length; position < text.length; position++) {
    if (CLOSING_CHARACTERS.includes(text[position])) depth--;
    if (depth < 0) break;
    if (depth === 0) content += text[position];
    if (OPENING_CHARACTERS.includes(text[position])) depth++;
  }
  return content;
}

/** Splits `text` at each of `separators` that is outside all brackets. */
export function splitOutsideBrackets(text: string, separators: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if (OPENING_CHARACTERS.includes(text[index])) index = findClosingIndex(text, index);
    else if (separators.includes(text[index])) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}

/** Brackets `text` unless it is one number or one letter. */
export function bracketOperand(text: string): string {
  const operand = text.trim();
  return /^([\d.]+|[a-zπ∞])$/i.test(operand) ? operand : `(${operand})`;
}

import type { SourceSpan } from '@/engine/protocol';
import { tokenizeInput } from '@/engine/syntax/tokenize';
import { LETTER_PATTERN } from '@/engine/syntax/vocabulary';

import type { EditorValue } from './types';

const NAME_CHARACTER = new RegExp(`${LETTER_PATTERN}|\\d`);

/** Whether tokens would merge where `left` meets `right`: `x` and `i` into `xi`, or `2` and `e-3` into `2e-3`. */
function needsSeparator(left: string, right: string): boolean {
  const lastCharacter = left.slice(-1);
  if (lastCharacter === '*') return right.startsWith('*');
  if (/[\d.]/.test(lastCharacter) && /^e(?![a-z])/i.test(right)) return true;
  if (!NAME_CHARACTER.test(lastCharacter) || !NAME_CHARACTER.test(right.charAt(0))) return false;
  const lastWord = left.slice(left.search(/[^\s+\-*/^(),]*$/));
  return tokenizeInput(lastWord, {}).at(-1)?.type !== 'number';
}

function joinTexts(left: string, right: string): string {
  return needsSeparator(left, right) ? `${left} ${right}` : left + right;
}

/** Replaces `span` with `beforeCursor` and `afterCursor`, and puts the cursor between the two. */
export function spliceText(text: string, span: SourceSpan, beforeCursor: string, afterCursor = ''): EditorValue {
  const prefix = joinTexts(text.slice(0, span.start), beforeCursor);
  return { text: joinTexts(joinTexts(prefix, afterCursor), text.slice(span.end)), cursor: prefix.length };
}

export function insertText(text: string, cursor: number, beforeCursor: string, afterCursor = ''): EditorValue {
  return spliceText(text, { start: cursor, end: cursor }, beforeCursor, afterCursor);
}

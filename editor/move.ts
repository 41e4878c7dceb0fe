import { getChildNodes } from '@/engine/syntax/traverse';

import { findNextEmptyBox, getClosingBracket } from './brackets';
import { findActiveStop } from './cursor-stops';
import { type EditorDocument, endsAtCursor, listEnclosingNodes } from './document';
import { insertText } from './splice';
import type { EditorValue } from './types';

export function moveLeft({ text, stops }: EditorDocument, cursor: number): EditorValue {
  const previousStop = stops[stops.indexOf(findActiveStop(stops, cursor)) - 1];
  return { text, cursor: previousStop?.index ?? cursor };
}

/** From the end of a box, goes to the next empty one. At the end of the text, closes a bracket that was left open. */
export function moveRight(document: EditorDocument, cursor: number): EditorValue {
  const { text, stops } = document;
  const parent = listEnclosingNodes(document, cursor).at(0);
  const isAtBoxEnd = parent && getChildNodes(parent).some(({ span }) => endsAtCursor(document, span, cursor));
  const emptyBoxIndex = isAtBoxEnd ? findNextEmptyBox(parent, cursor) : undefined;
  const activeStop = findActiveStop(stops, cursor);
  const nextIndex = emptyBoxIndex ?? stops.at(stops.indexOf(activeStop) + 1)?.index;
  if (nextIndex !== undefined) return { text, cursor: nextIndex };
  const canClose = isAtBoxEnd && parent.brackets.close === null && activeStop.kind !== 'box';
  return canClose ? insertText(text, cursor, getClosingBracket(document, parent)) : { text, cursor };
}

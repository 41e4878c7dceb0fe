import { getClosingBracket } from '@/engine/syntax/brackets';
import { getChildNodes } from '@/engine/syntax/traverse';

import { findNextEmptyBox } from './brackets';
import { findActiveStop } from './cursor-stops';
import { type EditorDocument, endsAtCursor, isAtTemplateEnd, listEnclosingNodes } from './document';
import { insertText, spliceText } from './splice';
import type { EditorValue } from './types';

export function moveLeft({ text, stops }: EditorDocument, cursor: number): EditorValue {
  const previousStop = stops[stops.indexOf(findActiveStop(stops, cursor)) - 1];
  return { text, cursor: previousStop?.index ?? cursor };
}

/** An exponent or a denominator without brackets has no cursor position after it, so this adds them. */
function leaveBareOperand({ text, nodes }: EditorDocument, cursor: number): EditorValue {
  const operand = nodes
    .flatMap((node) => {
      if (node.kind === 'power') return node.notation === 'caret' ? [node.exponent] : [];
      return node.kind === 'product' ? node.links.flatMap((link) => (link.operator === '/' ? [link.operand] : [])) : [];
    })
    .findLast((node) => node.span.end === cursor && node.kind !== 'group');
  if (operand === undefined) return { text, cursor };
  return spliceText(text, operand.span, `(${text.slice(operand.span.start, cursor)})`);
}

/**
 * From the end of a box, goes to the next empty one or leaves the template, past a variable that its key filled in. At
 * the end of the text, closes a bracket that was left open.
 */
export function moveRight(document: EditorDocument, cursor: number): EditorValue {
  const { text, stops } = document;
  const parent = listEnclosingNodes(document, cursor).at(0);
  const isAtBoxEnd = parent && getChildNodes(parent).some(({ span }) => endsAtCursor(document, span, cursor));
  const emptyBoxIndex = isAtBoxEnd ? findNextEmptyBox(parent, cursor) : undefined;
  const activeStop = findActiveStop(stops, cursor);
  const minimumIndex = parent && isAtTemplateEnd(document, parent, cursor) ? parent.span.end : activeStop.index + 1;
  const nextIndex = emptyBoxIndex ?? stops.find((stop) => stop.index >= minimumIndex)?.index;
  if (nextIndex !== undefined) return { text, cursor: nextIndex };
  if (activeStop.kind === 'box') return { text, cursor };
  const canClose = isAtBoxEnd && parent.brackets.close === null;
  return canClose ? insertText(text, cursor, getClosingBracket(parent, text)) : leaveBareOperand(document, cursor);
}

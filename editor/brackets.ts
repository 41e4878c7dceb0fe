/** The bracket and comma keys, which must not break the template that the cursor is in. */
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import { type BracketedNode, CLOSING_BRACKETS, getClosingBracket } from '@/engine/syntax/brackets';
import { getChildNodes } from '@/engine/syntax/traverse';

import {
  type EditorDocument,
  endsAtCursor,
  hasVisibleClosingBracket,
  isAtTemplateEnd,
  listEnclosingNodes,
} from './document';
import { insertText, spliceText } from './splice';
import type { EditorValue } from './types';

/** Returns the index of the first empty box after `cursor` among the items of `node`. */
export function findNextEmptyBox(node: BracketedNode, cursor: number): number | undefined {
  return getChildNodes(node).find((item) => item.kind === 'placeholder' && item.span.start > cursor)?.span.start;
}

/** Inside closed brackets, the new bracket closes at the end of the current box, so that it takes none of theirs. */
export function insertOpeningBracket(
  document: EditorDocument,
  cursor: number,
  bracket: keyof typeof CLOSING_BRACKETS,
): EditorValue {
  const { text } = document;
  const parent = listEnclosingNodes(document, cursor).at(0);
  const isNextRow =
    bracket === '[' &&
    parent?.kind === 'list' &&
    parent.items.some((row) => row.kind === 'list' && row.span.end === cursor);
  const opening = isNextRow ? `,${bracket}` : bracket;
  if (!parent?.brackets.close) return insertText(text, cursor, opening);
  const item = getChildNodes(parent).findLast(({ span }) => span.start <= cursor && cursor <= span.end);
  const end = item?.span.end ?? cursor;
  return spliceText(text, { start: cursor, end }, opening, text.slice(cursor, end) + CLOSING_BRACKETS[bracket]);
}

/** Closes an open bracket, leaves a template, or moves the closing bracket of a group to the cursor. */
export function insertClosingBracket(document: EditorDocument, cursor: number, bracket: string): EditorValue {
  const { text, stops } = document;
  const enclosingNodes = listEnclosingNodes(document, cursor);
  const closingBrackets = enclosingNodes.map((node) => getClosingBracket(node, text));
  const depth = closingBrackets.indexOf(bracket);
  if (depth === -1) return insertText(text, cursor, bracket);

  const target = enclosingNodes[depth];
  const { close } = target.brackets;
  if (close === null) {
    const closedCount = enclosingNodes.findIndex((node) => node.brackets.close === null);
    const index = enclosingNodes[closedCount - 1]?.span.end ?? cursor;
    return insertText(text, index, closingBrackets.slice(closedCount, depth + 1).join(''));
  }
  if (depth === 0 && target.kind === 'group' && hasVisibleClosingBracket(document, target))
    return spliceText(text, { start: cursor, end: close.end }, bracket, text.slice(cursor, close.start));
  return { text, cursor: stops.find((stop) => stop.index >= close.end)?.index ?? close.end };
}

/** Returns where a relation key inserts: after the templates that end at `cursor` and cannot hold an equation. */
export function findRelationIndex(document: EditorDocument, cursor: number): number {
  let index = cursor;
  for (const node of listEnclosingNodes(document, cursor)) {
    const takesRelation = node.kind === 'call' ? ['solve', 'subs'].includes(node.callee.name) : node.kind !== 'group';
    if (takesRelation || !isAtTemplateEnd(document, node, index)) break;
    index = node.span.end;
  }
  return index;
}

function canTakeAnotherItem({ definitions }: EditorDocument, node: BracketedNode): boolean {
  if (node.kind !== 'call') return node.kind !== 'group';
  const { callee, args } = node;
  if (callee.role !== 'builtin')
    return args.length < (definitions.find(({ name }) => name === callee.name)?.params.length ?? Infinity);
  const { isVariadic = false, parameterNames } = BUILTIN_FUNCTIONS[callee.name];
  return isVariadic || args.length < parameterNames.length;
}

/** Goes to the next box, or adds an item to the innermost brackets that can take one. */
export function insertComma(document: EditorDocument, cursor: number): EditorValue {
  const { text } = document;
  let index = cursor;
  for (const node of listEnclosingNodes(document, cursor)) {
    const emptyBoxIndex = findNextEmptyBox(node, index);
    if (emptyBoxIndex !== undefined) return { text, cursor: emptyBoxIndex };
    if (canTakeAnotherItem(document, node)) return insertText(text, index, ',');
    const items = getChildNodes(node);
    const nextItem = items.find(({ span }) => span.start > index);
    if (nextItem !== undefined) return { text, cursor: nextItem.span.end };
    if (node.brackets.close === null || !items.some(({ span }) => endsAtCursor(document, span, index))) break;
    index = node.span.end;
  }
  return insertText(text, cursor, ',');
}

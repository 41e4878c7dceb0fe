import type { SourceSpan } from '@/engine/protocol';
import { type BracketedNode, isBracketed } from '@/engine/syntax/brackets';
import { tokenizeInput } from '@/engine/syntax/tokenize';
import { getChildNodes } from '@/engine/syntax/traverse';
import type { GroupSyntax, ProductSyntax, SyntaxNode } from '@/engine/syntax/types';

import { listRows } from './cursor-stops';
import {
  type EditorDocument,
  endsAtCursor,
  hasVisibleClosingBracket,
  listEnclosingNodes,
  listTypedBoxes,
} from './document';
import { moveLeft } from './move';
import { spliceText } from './splice';
import type { EditorValue } from './types';

/** The text of the `e^▢` and `×10^▢` keys before their bracket. */
const POWER_TEMPLATE_PREFIX = /(×?\be|\*10)\^$/;

function getSource({ text }: EditorDocument, { span }: SyntaxNode): string {
  return text.slice(span.start, span.end);
}

/** Also deletes the spaces around `span`, which only separated it from its neighbours. */
function deleteSpan({ text }: EditorDocument, span: SourceSpan): EditorValue {
  const start = text.slice(0, span.start).search(/ *$/);
  return spliceText(text, { start, end: span.end + text.slice(span.end).search(/[^ ]|$/) }, '');
}

function isEmptyTemplate(node: SyntaxNode): boolean {
  return isBracketed(node) && listTypedBoxes(node).every((box) => box.kind === 'placeholder');
}

/** Handles delete at the start of a numerator or denominator. Returns null when `group` is neither. */
function deleteInFraction(document: EditorDocument, product: ProductSyntax, group: GroupSyntax): EditorValue | null {
  const operands = getChildNodes(product);
  const index = operands.indexOf(group);
  const linkIndex = [index - 1, index].find((candidate) => product.links[candidate]?.operator === '/');
  if (linkIndex === undefined) return null;
  const [numerator, denominator] = operands.slice(linkIndex);
  const isInNumerator = group === numerator;
  if (!isEmptyTemplate(denominator) || (isInNumerator && !isEmptyTemplate(numerator)))
    return moveLeft(document, group.brackets.open.end);
  const keptNode =
    numerator.kind === 'group' && numerator.content.kind !== 'sum' && linkIndex === 0 ? numerator.content : numerator;
  const keptText = isEmptyTemplate(numerator) ? '' : getSource(document, keptNode);
  return spliceText(document.text, { start: numerator.span.start, end: denominator.span.end }, keptText);
}

function findParent({ nodes }: EditorDocument, child: SyntaxNode): SyntaxNode | undefined {
  return nodes.find((node) => getChildNodes(node).includes(child));
}

/** Removes the brackets or template at whose start the cursor is, and keeps the content when it is one expression. */
function deleteOpeningBracket(document: EditorDocument, node: BracketedNode): EditorValue {
  const { text } = document;
  const { open, close } = node.brackets;
  // The parser reads an emptied `|x|` as two opening bars.
  const emptyBars = /^\|\s*\|/.exec(text.slice(open.start))?.[0];
  if (emptyBars !== undefined && close === null)
    return deleteSpan(document, { ...open, end: open.start + emptyBars.length });
  const parent = findParent(document, node);
  if (node.kind === 'group' && close !== null && !hasVisibleClosingBracket(document, node)) {
    const value = parent?.kind === 'product' ? deleteInFraction(document, parent, node) : null;
    if (value !== null) return value;
    if (!isEmptyTemplate(node)) return moveLeft(document, open.end);
    const start = POWER_TEMPLATE_PREFIX.exec(text.slice(0, open.start))?.index ?? open.start;
    return deleteSpan(document, { start, end: close.end });
  }
  const { span } = parent?.kind === 'derivative' ? parent : node;
  if (isEmptyTemplate(node)) return deleteSpan(document, span);
  const [content, ...otherBoxes] = listTypedBoxes(node);
  const canUnwrap = parent?.kind !== 'list' || node.kind !== 'list';
  return canUnwrap && otherBoxes.every((box) => box.kind === 'placeholder')
    ? spliceText(text, span, '', getSource(document, content))
    : moveLeft(document, open.end);
}

/** Inside other closed brackets, a deleted bracket would take over theirs, so the cursor only moves past it. */
function deleteClosingBracket(document: EditorDocument, node: BracketedNode, close: SourceSpan): EditorValue {
  if (isEmptyTemplate(node)) return deleteOpeningBracket(document, node);
  const isNested = listEnclosingNodes(document, close.end).some(({ brackets }) => brackets.close !== null);
  return !isNested && hasVisibleClosingBracket(document, node)
    ? deleteSpan(document, close)
    : moveLeft(document, close.end);
}

/** Handles a comma that is not drawn: between the boxes of a template, or the cells of a matrix. */
function deleteHiddenComma(document: EditorDocument, node: BracketedNode, comma: SourceSpan): EditorValue {
  const boxes = listTypedBoxes(node);
  const nextBox = boxes.find(({ span }) => span.start >= comma.end);
  if (node.kind === 'list' && nextBox?.kind === 'placeholder') return deleteSpan(document, comma);
  if (isEmptyTemplate(node)) return deleteSpan(document, node.span);
  return {
    text: document.text,
    cursor: boxes.findLast(({ span }) => span.end <= comma.start)?.span.end ?? comma.start,
  };
}

/** Deletes the symbol before the cursor. A name, a run of superscripts and an empty template each count as one. */
export function deleteBackward(document: EditorDocument, cursor: number): EditorValue {
  const { text, definitions, nodes, layout } = document;
  const isBeforeCursor = (span: SourceSpan | null) =>
    span !== null && span.start < span.end && endsAtCursor(document, span, cursor);

  for (const node of nodes) {
    if (node.kind === 'power' && node.notation === 'superscript' && isBeforeCursor(node.span))
      return deleteSpan(document, { start: node.base.span.end, end: node.span.end });
    if (!isBracketed(node)) continue;
    const { open, close } = node.brackets;
    if (isBeforeCursor(open)) return deleteOpeningBracket(document, node);
    if (close !== null && isBeforeCursor(close)) return deleteClosingBracket(document, node, close);
  }

  const symbolSpans = listRows(layout).flatMap((row) => row.map((node) => (node.kind === 'symbol' ? node.span : null)));
  const symbolSpan = symbolSpans.find(isBeforeCursor);
  if (symbolSpan) return deleteSpan(document, symbolSpan);

  const tokens = tokenizeInput(text, { definitions });
  if (tokens.length === 0) return { text: '', cursor: 0 };
  const token = tokens.findLast(({ span }) => span.start < Math.min(span.end, cursor));
  if (token === undefined) return { text, cursor };
  const parent = listEnclosingNodes(document, cursor).at(0);
  return token.type === ',' && parent
    ? deleteHiddenComma(document, parent, token.span)
    : deleteSpan(document, token.span);
}

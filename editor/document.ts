import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { SourceSpan } from '@/engine/protocol';
import { type BracketedNode, isBracketed } from '@/engine/syntax/brackets';
import { findVariableArgument } from '@/engine/syntax/inspect';
import { layOutTree } from '@/engine/syntax/layout/lay-out';
import type { CursorStop, Row } from '@/engine/syntax/layout/types';
import { parseInput } from '@/engine/syntax/parse';
import { getChildNodes, listNodes } from '@/engine/syntax/traverse';
import type { DefinitionSignature, SyntaxNode } from '@/engine/syntax/types';

import { listCursorStops, listRows } from './cursor-stops';

/** A text with the structure that the commands and the view derive from it. */
export interface EditorDocument {
  readonly text: string;
  readonly definitions: readonly DefinitionSignature[];
  readonly tree: SyntaxNode;
  /** The nodes of `tree`, each before its children. */
  readonly nodes: readonly SyntaxNode[];
  readonly layout: Row;
  readonly stops: readonly CursorStop[];
}

/** After a key press, the input, its hint, the chips and the next command all need the same document. */
const latestDocuments = new WeakMap<readonly DefinitionSignature[], EditorDocument>();

export function createDocument(text: string, definitions: readonly DefinitionSignature[]): EditorDocument {
  const latestDocument = latestDocuments.get(definitions);
  if (latestDocument?.text === text) return latestDocument;
  // Input that is past the engine's length limit is still typeset, so that it can be shortened.
  const { tree } = parseInput(text, { definitions, maxLength: MAX_DEFINITION_BODY_LENGTH });
  const layout = layOutTree(tree, { text, isEditable: true });
  const document = { text, definitions, tree, nodes: listNodes(tree), layout, stops: listCursorStops(layout) };
  latestDocuments.set(definitions, document);
  return document;
}

/** Lists the nodes whose brackets contain `index`, the innermost first. */
export function listEnclosingNodes({ nodes }: EditorDocument, index: number): BracketedNode[] {
  return nodes
    .filter(isBracketed)
    .filter(({ brackets: { open, close } }) => open.end <= index && index <= (close?.start ?? Infinity))
    .reverse();
}

/** Whether the closing bracket of `node` is drawn as itself, and not as the edge of a template. */
export function hasVisibleClosingBracket({ layout }: EditorDocument, { brackets }: BracketedNode): boolean {
  return listRows(layout).some((row) => row.some((node) => node.kind === 'fence' && node.closeSpan === brackets.close));
}

/** Whether `span` ends at `cursor`, ignoring spaces. */
export function endsAtCursor({ text }: EditorDocument, span: SourceSpan, cursor: number): boolean {
  return span.end <= cursor && text.slice(span.end, cursor).trim() === '';
}

/** Lists the boxes of `node` without the variable that its key fills in. */
export function listTypedBoxes(node: SyntaxNode): readonly SyntaxNode[] {
  const variable = findVariableArgument(node);
  return getChildNodes(node).filter((child) => child !== variable || child.kind !== 'name');
}

/** Whether `node` is closed and `cursor` follows the content of its last typed box. */
export function isAtTemplateEnd(document: EditorDocument, node: BracketedNode, cursor: number): boolean {
  const lastBox = listTypedBoxes(node).at(-1);
  const isFilled = lastBox !== undefined && lastBox.kind !== 'placeholder';
  return isFilled && node.brackets.close !== null && endsAtCursor(document, lastBox.span, cursor);
}

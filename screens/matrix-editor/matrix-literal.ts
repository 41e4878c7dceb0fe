import { MAX_DEFINITION_BODY_LENGTH, MAX_MATRIX_DIMENSION } from '@/engine/builtins/limits';
import type { EngineDefinition } from '@/engine/protocol';
import { parseInput } from '@/engine/syntax/parse';
import { listNodes } from '@/engine/syntax/traverse';
import type { SyntaxNode } from '@/engine/syntax/types';

import { type CellPosition, getVisibleRows, type MatrixDraft } from './matrix-draft';

const NON_SCALAR_KINDS: readonly SyntaxNode['kind'][] = [
  'list',
  'set',
  'setOperation',
  'relation',
  'logic',
  'assignment',
];
const CLOSING_BRACKETS: Partial<Record<string, string>> = { '[': ']', '{': '}', '|': '|' };

interface CellError {
  position: CellPosition;
  message: string;
}

/** Returns the visible cells as a literal such as `[[1,2],[3,4]]`. */
export function formatMatrixLiteral(draft: MatrixDraft, definitions: readonly EngineDefinition[]): string {
  const rows = getVisibleRows(draft).map((row) => row.map((text) => completeCell(text, definitions)).join(','));
  return `[[${rows.join('],[')}]]`;
}

/** Returns the text of each cell, or null unless `text` is a rectangular matrix literal of at most 10 × 10. */
export function splitMatrixLiteral(text: string, definitions: readonly EngineDefinition[]): string[][] | null {
  const { tree, error } = parseInput(text, { definitions, maxLength: MAX_DEFINITION_BODY_LENGTH });
  if (error !== null || tree.kind !== 'list') return null;
  const rows = tree.items.map((row) =>
    row.kind === 'list' ? row.items.map(({ span }) => text.slice(span.start, span.end)) : [],
  );
  const columnCount = rows.at(0)?.length ?? 0;
  const isRectangular = columnCount > 0 && rows.every((row) => row.length === columnCount);
  return isRectangular && Math.max(rows.length, columnCount) <= MAX_MATRIX_DIMENSION ? rows : null;
}

/** Returns the first visible cell that is not exactly one scalar expression, or null. */
export function findCellError(draft: MatrixDraft, definitions: readonly EngineDefinition[]): CellError | null {
  for (const [rowIndex, row] of getVisibleRows(draft).entries()) {
    for (const [columnIndex, text] of row.entries()) {
      const message = validateCell(completeCell(text, definitions), definitions);
      if (message !== null) return { position: { rowIndex, columnIndex }, message };
    }
  }
  return null;
}

function validateCell(text: string, definitions: readonly EngineDefinition[]): string | null {
  const { tree, error } = parseInput(text, { definitions });
  if (error !== null) return error.message;
  // `1,234,567` is one number on its own, but three cells inside the literal.
  const isOneCell = splitMatrixLiteral(`[[${text}]]`, definitions)?.flat().length === 1;
  return isOneCell && !NON_SCALAR_KINDS.includes(tree.kind) ? null : 'A cell holds one value, such as 2, 1/3 or x+1.';
}

/** Closes the brackets that `text` leaves open, which would otherwise enclose the cells after it. */
function completeCell(text: string, definitions: readonly EngineDefinition[]): string {
  if (text.trim() === '') return '0';
  const closingBrackets = listNodes(parseInput(text, { definitions }).tree).flatMap((node) =>
    'brackets' in node && node.brackets?.close === null
      ? (CLOSING_BRACKETS[text[node.brackets.open.start]] ?? ')')
      : [],
  );
  return text.trim() + closingBrackets.reverse().join('');
}

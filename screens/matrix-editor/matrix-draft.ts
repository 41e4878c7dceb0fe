import { MAX_MATRIX_DIMENSION } from '@/engine/builtins/limits';
import type { EngineDefinition } from '@/engine/protocol';
import { createRange } from '@/lib/range';

export const MATRIX_NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface MatrixSize {
  rowCount: number;
  columnCount: number;
}

export interface MatrixDraft extends MatrixSize {
  name: string;
  /** The name of the definition that the draft was opened from or saved to. Null for a new matrix. */
  savedName: string | null;
  /** Always 10 × 10, so that shrinking and regrowing the matrix keeps its cells. An empty cell is 0. */
  cells: readonly (readonly string[])[];
}

export function createCells(getText: (position: CellPosition) => string): string[][] {
  const indexes = createRange(0, MAX_MATRIX_DIMENSION - 1);
  return indexes.map((rowIndex) => indexes.map((columnIndex) => getText({ rowIndex, columnIndex })));
}

/** Returns an empty 2 × 2 matrix with the first name that no definition has. */
export function createEmptyDraft(definitions: readonly EngineDefinition[]): MatrixDraft {
  const freeName = MATRIX_NAMES.find((name) => definitions.every((definition) => definition.name !== name));
  return {
    name: freeName ?? MATRIX_NAMES[0],
    savedName: null,
    rowCount: 2,
    columnCount: 2,
    cells: createCells(() => ''),
  };
}

export function getVisibleRows({ cells, rowCount, columnCount }: MatrixDraft): string[][] {
  return cells.slice(0, rowCount).map((row) => row.slice(0, columnCount));
}

export function isSameCell(first: CellPosition, second: CellPosition | null): boolean {
  return first.rowIndex === second?.rowIndex && first.columnIndex === second.columnIndex;
}

/** Returns the cell after `position` in reading order, or null after the last one. */
export function getNextCell({ rowIndex, columnIndex }: CellPosition, size: MatrixSize): CellPosition | null {
  if (columnIndex + 1 < size.columnCount) return { rowIndex, columnIndex: columnIndex + 1 };
  return rowIndex + 1 < size.rowCount ? { rowIndex: rowIndex + 1, columnIndex: 0 } : null;
}

export function formatCellName({ rowIndex, columnIndex }: CellPosition): string {
  return `Row ${rowIndex + 1}, column ${columnIndex + 1}`;
}

export function formatSize({ rowCount, columnCount }: MatrixSize): string {
  return `${rowCount}×${columnCount}`;
}

import type { Derivation } from '@/engine/derivation/types';
import { replaceItem } from '@/engine/expression/arrays';
import { ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { addProducts, invertCell, isZeroCell, multiplyCells } from './cells';
import { listIndexes, mapCells, type Matrix } from './matrix';
import { type AugmentedMatrix, createEliminationStep, createScalingStep, createSwapStep } from './row-steps';

interface Position {
  readonly rowIndex: number;
  readonly columnIndex: number;
}

interface EchelonForm extends AugmentedMatrix {
  /** The pivot of each non-zero row, with its value before scaling. A value with an unknown is assumed non-zero. */
  readonly pivots: readonly { readonly columnIndex: number; readonly value: Expression }[];
  readonly swapCount: number;
}

type RowReduction = Derivation<EchelonForm>;

/** Prefers 1, then -1, as on paper. A constant comes before any cell with an unknown, which could be zero. */
function scorePivot(cell: Expression): number {
  if (cell.kind !== 'number') return (hasFreeVariables(cell) ? 0 : 1) + 1 / (countNodes(cell) + 1);
  if (cell.value.abs().equals(1)) return cell.value.s > 0n ? 4 : 3;
  return 2;
}

/** Moves the best non-zero cell at or below `position` to it. Returns null when all those cells are zero. */
function selectPivot({ result, steps }: RowReduction, { rowIndex, columnIndex }: Position): RowReduction | null {
  const column = result.matrix.map((row) => row[columnIndex]);
  const sourceIndex = listIndexes(column.length)
    .slice(rowIndex)
    .sort((left, right) => scorePivot(column[right]) - scorePivot(column[left]))
    .find((index) => !isZeroCell(column[index]));
  if (sourceIndex === undefined) return null;
  const pivots = [...result.pivots, { columnIndex, value: column[sourceIndex] }];
  if (sourceIndex === rowIndex) return { result: { ...result, pivots }, steps };
  const matrix = replaceItem(
    replaceItem(result.matrix, rowIndex, result.matrix[sourceIndex]),
    sourceIndex,
    result.matrix[rowIndex],
  );
  const form = { ...result, matrix, pivots, swapCount: result.swapCount + 1 };
  return { result: form, steps: [...steps, createSwapStep(form, rowIndex, sourceIndex)] };
}

/** Writes 0 for each cell at or below `position`, where a zero can have a form such as `sin(x)^2+cos(x)^2-1`. */
function writeZeros({ result, steps }: RowReduction, position: Position): RowReduction {
  const matrix = mapCells(result.matrix, (cell, rowIndex, columnIndex) =>
    rowIndex >= position.rowIndex && columnIndex === position.columnIndex ? ZERO : cell,
  );
  return { result: { ...result, matrix }, steps };
}

function scalePivotRow({ result, steps }: RowReduction, { rowIndex, columnIndex }: Position): RowReduction {
  const row = result.matrix[rowIndex];
  if (equalsNumber(row[columnIndex], 1)) return { result, steps };
  const factor = invertCell(row[columnIndex]);
  const scaledRow = row.map((cell, index) => (index === columnIndex ? ONE : multiplyCells(cell, factor)));
  const form = { ...result, matrix: replaceItem(result.matrix, rowIndex, scaledRow) };
  return { result: form, steps: [...steps, createScalingStep(form, rowIndex, factor)] };
}

/** Makes zeros in the column of `pivot`, in each other row from `firstRowIndex` on. */
function eliminateColumn({ result, steps }: RowReduction, pivot: Position, firstRowIndex: number): RowReduction {
  const matrix = [...result.matrix];
  const rowIndexes = listIndexes(matrix.length)
    .slice(firstRowIndex)
    .filter((index) => index !== pivot.rowIndex && !equalsNumber(matrix[index][pivot.columnIndex], 0));
  if (rowIndexes.length === 0) return { result, steps };
  const pivotRow = matrix[pivot.rowIndex];
  const factor = negateExpression(invertCell(pivotRow[pivot.columnIndex]));
  const additions = rowIndexes.map((rowIndex) => ({
    rowIndex,
    multiplier: multiplyCells(matrix[rowIndex][pivot.columnIndex], factor),
  }));
  for (const { rowIndex, multiplier } of additions) {
    matrix[rowIndex] = matrix[rowIndex].map((cell, index) => {
      if (index === pivot.columnIndex) return ZERO;
      return equalsNumber(pivotRow[index], 0) ? cell : addProducts([cell, pivotRow[index]], [ONE, multiplier]);
    });
  }
  const form = { ...result, matrix };
  return { result: form, steps: [...steps, createEliminationStep(form, pivot, additions)] };
}

function reduceColumns(
  start: AugmentedMatrix,
  applyPivot: (reduction: RowReduction, pivot: Position) => RowReduction,
): RowReduction {
  let reduction: RowReduction = { result: { ...start, pivots: [], swapCount: 0 }, steps: [] };
  for (const columnIndex of listIndexes(start.coefficientColumnCount)) {
    const position = { rowIndex: reduction.result.pivots.length, columnIndex };
    const reductionWithPivot = selectPivot(reduction, position);
    reduction =
      reductionWithPivot === null ? writeZeros(reduction, position) : applyPivot(reductionWithPivot, position);
  }
  return reduction;
}

/** Gaussian elimination without scaling, which keeps the determinant up to its sign. */
export function deriveEchelonForm(matrix: Matrix): Derivation<EchelonForm> {
  return reduceColumns({ matrix, coefficientColumnCount: matrix[0].length }, (reduction, pivot) =>
    eliminateColumn(reduction, pivot, pivot.rowIndex),
  );
}

/**
 * Gauss-Jordan elimination, with pivots only in the first `coefficientColumnCount` columns. Cells are in normal form,
 * but not simplified or tested for zero outside those columns. Throws `UnsolvedError` when a pivot is undecided.
 */
export function deriveReducedEchelonForm(
  matrix: Matrix,
  coefficientColumnCount = matrix[0].length,
): Derivation<EchelonForm> {
  return reduceColumns({ matrix, coefficientColumnCount }, (reduction, pivot) =>
    eliminateColumn(scalePivotRow(reduction, pivot), pivot, 0),
  );
}

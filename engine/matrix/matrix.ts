import { createList, createSymbol, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import type { Expression, ListNode } from '@/engine/expression/types';

export type Vector = readonly Expression[];
/** One or more rows of equal, non-zero length. */
export type Matrix = readonly Vector[];

/** The letter that steps use for the operand. */
export const MATRIX_SYMBOL = createSymbol('A');

export function createMatrixNode(matrix: Matrix): ListNode {
  return createList(matrix.map(createList));
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function createIdentityMatrix(size: number): Matrix {
  const indexes = listIndexes(size);
  return indexes.map((rowIndex) => indexes.map((columnIndex) => (rowIndex === columnIndex ? ONE : ZERO)));
}

export function mapCells(
  matrix: Matrix,
  transform: (cell: Expression, rowIndex: number, columnIndex: number) => Expression,
): Matrix {
  return matrix.map((row, rowIndex) => row.map((cell, columnIndex) => transform(cell, rowIndex, columnIndex)));
}

export function transposeMatrix(matrix: Matrix): Matrix {
  return matrix[0].map((_, columnIndex) => matrix.map((row) => row[columnIndex]));
}

export function getDiagonal(matrix: Matrix): Vector {
  return matrix.map((row, index) => row[index]);
}

export function isTriangular(matrix: Matrix): boolean {
  return [matrix, transposeMatrix(matrix)].some((rows) =>
    rows.every((row, index) => row.slice(0, index).every((cell) => equalsNumber(cell, 0))),
  );
}

/** Cofactor expansion. It never divides, so it needs no zero test and leaves no nested fraction. */
import { removeItem } from '@/engine/expression/arrays';
import { ONE } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { addProducts } from './cells';
import { listIndexes, mapCells, type Matrix } from './matrix';

type MinorFunction = (rowIndexes: readonly number[], columnIndexes: readonly number[]) => Expression;

/** Each minor is computed once, so an n × n determinant takes `n*2^(n-1)` products and not `n!`. */
function createMinorFunction(matrix: Matrix): MinorFunction {
  const minorsByKey = new Map<string, Expression>();
  return function computeMinor(rowIndexes, columnIndexes) {
    if (rowIndexes.length === 0) return ONE;
    const key = `${rowIndexes}:${columnIndexes}`;
    const cachedMinor = minorsByKey.get(key);
    if (cachedMinor !== undefined) return cachedMinor;
    const row = columnIndexes.map((columnIndex) => matrix[rowIndexes[0]][columnIndex]);
    const positions = listIndexes(row.length).filter((position) => !equalsNumber(row[position], 0));
    const minor = addProducts(
      positions.map((position) => applyCofactorSign(row[position], position)),
      positions.map((position) => computeMinor(rowIndexes.slice(1), removeItem(columnIndexes, position))),
    );
    minorsByKey.set(key, minor);
    return minor;
  };
}

/** Multiplies `value` by `(-1)^indexSum`. */
export function applyCofactorSign(value: Expression, indexSum: number): Expression {
  return indexSum % 2 === 0 ? value : negateExpression(value);
}

/** Returns a function that gives the determinant of the square `matrix` without one row and one column. */
export function createFirstMinorFunction(matrix: Matrix): (rowIndex: number, columnIndex: number) => Expression {
  const computeMinor = createMinorFunction(matrix);
  const indexes = listIndexes(matrix.length);
  return (rowIndex, columnIndex) => computeMinor(removeItem(indexes, rowIndex), removeItem(indexes, columnIndex));
}

export function computeCofactorMatrix(matrix: Matrix): Matrix {
  const computeFirstMinor = createFirstMinorFunction(matrix);
  return mapCells(matrix, (_, rowIndex, columnIndex) =>
    applyCofactorSign(computeFirstMinor(rowIndex, columnIndex), rowIndex + columnIndex),
  );
}

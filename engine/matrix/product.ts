import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import { createSum } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { verifyMatrixProduct } from '@/engine/verify/matrix';

import { addProducts, createCellProduct, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { createMatrixNode, mapCells, type Matrix, transposeMatrix, type Vector } from './matrix';

/** A larger product has steps for its first row only. */
const MAX_WORKED_CELL_COUNT = 16;
/** More multiplications of terms take several seconds. */
const MAX_TERM_PRODUCT_COUNT = 60_000;

/** Returns the raw sum of products that `addProducts` works out. */
export function createProductSum(left: Vector, right: Vector): Expression {
  return createSum(...left.map((cell, index) => createCellProduct(cell, right[index])));
}

function countTerms(matrix: Matrix): number {
  return matrix.flat().flatMap(getTerms).length;
}

/** `left` must have as many columns as `right` has rows. */
export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  if ((countTerms(left) * countTerms(right)) / right.length > MAX_TERM_PRODUCT_COUNT) throw new MathError('tooLarge');
  const columns = transposeMatrix(right);
  return left.map((row) => columns.map((column) => addProducts(row, column)));
}

/** Lists one step for each cell of `product`. */
export function listCellSteps(left: Matrix, right: Matrix, product: Matrix): DerivationStep[] {
  const columns = transposeMatrix(right);
  const workedRows = left.length * columns.length > MAX_WORKED_CELL_COUNT ? left.slice(0, 1) : left;
  return workedRows.flatMap((row, rowIndex) =>
    columns.map((column, columnIndex) =>
      createStep(
        'multiplyRowByColumn',
        createWorkedLine(createProductSum(row, column), product[rowIndex][columnIndex]),
        {
          parameters: { row: rowIndex + 1, column: columnIndex + 1 },
        },
      ),
    ),
  );
}

export function deriveMatrixProduct(left: Matrix, right: Matrix): Derivation<Matrix> {
  const result = mapCells(multiplyMatrices(left, right), simplifyCell);
  assertNotRefuted(verifyMatrixProduct(left, right, result));
  return {
    result,
    steps: [createStep('multiplyMatrices', createMatrixNode(result), { substeps: listCellSteps(left, right, result) })],
  };
}

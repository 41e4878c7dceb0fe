import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import { removeItem } from '@/engine/expression/arrays';
import {
  createCall,
  createDifference,
  createEquation,
  createNegation,
  createNumber,
  createPower,
  createSum,
  markChanged,
  NEGATIVE_ONE,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { verifyDeterminant } from '@/engine/verify/matrix';

import { addProducts, createCellProduct, multiplyCells, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { applyCofactorSign, createFirstMinorFunction } from './cofactors';
import { createMatrixNode, getDiagonal, isTriangular, listIndexes, type Matrix, MATRIX_SYMBOL } from './matrix';
import { areInSmallNumberField } from './number-field';
import { deriveEchelonForm } from './row-reduction';

/** Up to this size, textbooks expand a determinant by cofactors. */
const MAX_COFACTOR_SIZE = 3;

function createDeterminantLine(operand: Expression, value: Expression): Expression {
  return createEquation(createCall('det', operand), value);
}

/** `operand` stands for the matrix in the step. */
function deriveTwoByTwoDeterminant([[a, b], [c, d]]: Matrix, operand: Expression): Derivation {
  const result = simplifyCell(addProducts([a, b], [d, negateExpression(c)]));
  const calculation = createDifference(createCellProduct(a, d), createCellProduct(b, c));
  return {
    result,
    steps: [createStep('twoByTwoDeterminant', createDeterminantLine(operand, createWorkedLine(calculation, result)))],
  };
}

function deriveDiagonalProduct(triangularMatrix: Matrix, swapCount: number): Derivation {
  const diagonal = getDiagonal(triangularMatrix);
  const result = simplifyCell(applyCofactorSign(diagonal.reduce(multiplyCells), swapCount));
  const sign = createPower(NEGATIVE_ONE, createNumber(swapCount));
  const calculation = swapCount === 0 ? createCellProduct(...diagonal) : createCellProduct(sign, ...diagonal);
  const line = createDeterminantLine(MATRIX_SYMBOL, createWorkedLine(calculation, result));
  return { result, steps: [createStep(swapCount === 0 ? 'multiplyDiagonal' : 'multiplyDiagonalAfterSwaps', line)] };
}

function deriveByElimination(matrix: Matrix): Derivation {
  const reduction = deriveEchelonForm(matrix);
  const { result, steps } = deriveDiagonalProduct(reduction.result.matrix, reduction.result.swapCount);
  return { result, steps: [...reduction.steps, ...steps] };
}

/** Expands along the row that has the most zeros. */
function deriveByCofactors(matrix: Matrix): Derivation {
  const zeroCounts = matrix.map((row) => row.filter((cell) => equalsNumber(cell, 0)).length);
  const rowIndex = zeroCounts.indexOf(Math.max(...zeroCounts));
  const row = matrix[rowIndex];
  const columnIndexes = listIndexes(row.length).filter((columnIndex) => !equalsNumber(row[columnIndex], 0));
  if (columnIndexes.length === 0)
    return {
      result: ZERO,
      steps: [createStep('zeroRowDeterminant', createDeterminantLine(MATRIX_SYMBOL, markChanged(ZERO)))],
    };

  const submatrices = columnIndexes.map((columnIndex) =>
    removeItem(matrix, rowIndex).map((cells) => removeItem(cells, columnIndex)),
  );
  const computeFirstMinor = createFirstMinorFunction(matrix);
  const minors = submatrices.map((submatrix, index): Derivation =>
    submatrix.length === 2
      ? deriveTwoByTwoDeterminant(submatrix, createMatrixNode(submatrix))
      : { result: computeFirstMinor(rowIndex, columnIndexes[index]), steps: [] },
  );
  const minorValues = minors.map((minor) => minor.result);
  const signedCells = columnIndexes.map((columnIndex) => applyCofactorSign(row[columnIndex], rowIndex + columnIndex));
  const result = simplifyCell(addProducts(signedCells, minorValues));

  function createExpansion(factors: readonly Expression[]): Expression {
    const terms = columnIndexes.map((columnIndex, index) => {
      const product = createCellProduct(row[columnIndex], factors[index]);
      return (rowIndex + columnIndex) % 2 === 0 ? product : createNegation(product);
    });
    return createDeterminantLine(MATRIX_SYMBOL, createSum(...terms));
  }

  const minorCalls = submatrices.map((submatrix) => createCall('det', createMatrixNode(submatrix)));
  return {
    result,
    steps: [
      createStep('expandAlongRow', createExpansion(minorCalls), { parameters: { row: rowIndex + 1 } }),
      createStep('evaluateMinors', createExpansion(minorValues.map(markChanged)), {
        substeps: minors.flatMap((minor) => minor.steps),
      }),
      createStep('addCofactorTerms', createDeterminantLine(MATRIX_SYMBOL, markChanged(result))),
    ],
  };
}

function chooseDerivation(matrix: Matrix): Derivation {
  if (matrix.length === 1) return { result: simplifyCell(matrix[0][0]), steps: [] };
  if (matrix.length === 2) return deriveTwoByTwoDeterminant(matrix, MATRIX_SYMBOL);
  if (isTriangular(matrix)) return deriveDiagonalProduct(matrix, 0);
  return matrix.length > MAX_COFACTOR_SIZE && areInSmallNumberField(matrix.flat())
    ? deriveByElimination(matrix)
    : deriveByCofactors(matrix);
}

/** `matrix` must be square. */
export function deriveDeterminant(matrix: Matrix): Derivation {
  const derivation = chooseDerivation(matrix);
  assertNotRefuted(verifyDeterminant(matrix, derivation.result));
  return derivation;
}

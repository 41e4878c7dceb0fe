import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, markChanged } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { verifyMatrixProduct } from '@/engine/verify/matrix';

import { listPivotAssumptions } from './assumptions';
import { isZeroCell, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { deriveDeterminant } from './determinant';
import { createIdentityMatrix, createMatrixNode, mapCells, type Matrix, MATRIX_SYMBOL } from './matrix';
import { areInSmallNumberField } from './number-field';
import { deriveEchelonForm, deriveReducedEchelonForm } from './row-reduction';

function createRankLine(rank: Expression): Expression {
  return createEquation(createCall('rank', MATRIX_SYMBOL), markChanged(rank));
}

/**
 * Proves that a square matrix is invertible by its determinant, where elimination would divide by long expressions.
 * Returns null for any other matrix.
 */
function proveFullRank(matrix: Matrix): Omit<Derivation, 'result'> | null {
  if (matrix.length !== matrix[0].length || areInSmallNumberField(matrix.flat())) return null;
  const { result: determinant, steps } = deriveDeterminant(matrix);
  if (isZeroCell(determinant)) return null;
  const step = createStep('nonZeroDeterminant', createRankLine(createNumber(matrix.length)));
  return { steps: [...steps, step], notes: listPivotAssumptions([determinant]) };
}

export function deriveRank(matrix: Matrix): Derivation {
  const proof = proveFullRank(matrix);
  if (proof !== null) return { ...proof, result: createNumber(matrix.length) };
  const { result: form, steps } = deriveEchelonForm(matrix);
  const rank = createNumber(form.pivots.length);
  return {
    result: rank,
    steps: [...steps, createStep('countPivots', createRankLine(rank))],
    notes: listPivotAssumptions(form.pivots.map(({ value }) => value)),
  };
}

export function deriveRref(matrix: Matrix): Derivation<Matrix> {
  const proof = proveFullRank(matrix);
  if (proof !== null) {
    const identity = createIdentityMatrix(matrix.length);
    return {
      ...proof,
      result: identity,
      steps: [...proof.steps, createStep('fullRankRref', createMatrixNode(identity))],
    };
  }
  const { result: form, steps } = deriveReducedEchelonForm(matrix);
  const result = mapCells(form.matrix, simplifyCell);
  // The rank factorization: a matrix is its pivot columns times the non-zero rows of its reduced form.
  const pivotColumns = matrix.map((row) => form.pivots.map(({ columnIndex }) => row[columnIndex]));
  assertNotRefuted(verifyMatrixProduct(pivotColumns, result.slice(0, form.pivots.length), matrix));
  return { result, steps, notes: listPivotAssumptions(form.pivots.map(({ value }) => value)) };
}

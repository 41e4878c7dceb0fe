import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, markChanged } from '@/engine/expression/create';
import { verifyMatrixProduct } from '@/engine/verify/matrix';

import { listPivotAssumptions } from './assumptions';
import { simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { mapCells, type Matrix, MATRIX_SYMBOL } from './matrix';
import { deriveEchelonForm, deriveReducedEchelonForm } from './row-reduction';

export function deriveRank(matrix: Matrix): Derivation {
  const { result: form, steps } = deriveEchelonForm(matrix);
  const rank = createNumber(form.pivots.length);
  return {
    result: rank,
    steps: [...steps, createStep('countPivots', createEquation(createCall('rank', MATRIX_SYMBOL), markChanged(rank)))],
    notes: listPivotAssumptions(form.pivots.map(({ value }) => value)),
  };
}

export function deriveRref(matrix: Matrix): Derivation<Matrix> {
  const { result: form, steps } = deriveReducedEchelonForm(matrix);
  const result = mapCells(form.matrix, simplifyCell);
  // The rank factorization: a matrix is its pivot columns times the non-zero rows of its reduced form.
  const pivotColumns = matrix.map((row) => form.pivots.map(({ columnIndex }) => row[columnIndex]));
  assertNotRefuted(verifyMatrixProduct(pivotColumns, result.slice(0, form.pivots.length), matrix));
  return { result, steps, notes: listPivotAssumptions(form.pivots.map(({ value }) => value)) };
}

import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createProduct,
  createQuotient,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { verifyMatrixProduct } from '@/engine/verify/matrix';

import { listPivotAssumptions } from './assumptions';
import { hasSumInDenominator, invertCell, isZeroCell, multiplyCells, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { computeCofactorMatrix } from './cofactors';
import { deriveDeterminant } from './determinant';
import {
  createIdentityMatrix,
  createMatrixNode,
  mapCells,
  type Matrix,
  MATRIX_SYMBOL,
  transposeMatrix,
} from './matrix';
import { areInSmallNumberField } from './number-field';
import { deriveReducedEchelonForm } from './row-reduction';
import { formatAugmentedMatrix, isShownInSteps } from './row-steps';

const AUGMENTED_SYMBOLS = { text: '[A|I]', latex: '[A\\mid I]' };
const REDUCED_SYMBOLS = { text: '[I|inverse(A)]', latex: '[I\\mid A^{-1}]' };

function createInverseLine(value: Expression): Expression {
  return createEquation(createCall('inverse', MATRIX_SYMBOL), value);
}

function deriveByAdjugate(matrix: Matrix): Derivation<Matrix> {
  const { result: determinant, steps: substeps } = deriveDeterminant(matrix);
  if (isZeroCell(determinant)) throw new MathError('singularMatrix');
  const cofactors = mapCells(computeCofactorMatrix(matrix), simplifyCell);
  const adjugate = transposeMatrix(cofactors);
  const reciprocal = invertCell(determinant);
  const quotients = mapCells(adjugate, (cell) => multiplyCells(cell, reciprocal));
  // Simplifying each cell on its own would write a shared denominator in several ways.
  const result = hasSumInDenominator(reciprocal) ? quotients : mapCells(quotients, simplifyCell);

  const formulaLine = createInverseLine(createProduct(createQuotient(ONE, determinant), createMatrixNode(adjugate)));
  const formulaSteps =
    matrix.length === 2
      ? [...substeps, createStep('twoByTwoInverse', formulaLine)]
      : [
          createStep('determinant', createEquation(createCall('det', MATRIX_SYMBOL), markChanged(determinant)), {
            substeps,
          }),
          createStep('cofactorMatrix', createMatrixNode(cofactors)),
          createStep('adjugateInverse', formulaLine),
        ];
  const divisionSteps = equalsNumber(determinant, 1)
    ? []
    : [createStep('divideByDeterminant', createInverseLine(createMatrixNode(result)))];
  return {
    result,
    steps: matrix.length === 1 ? [] : [...formulaSteps, ...divisionSteps],
    notes: listPivotAssumptions([determinant]),
  };
}

function deriveByElimination(matrix: Matrix): Derivation<Matrix> {
  const size = matrix.length;
  const augmentedMatrix = createIdentityMatrix(size).map((identityRow, index) => [...matrix[index], ...identityRow]);
  const reduction = deriveReducedEchelonForm(augmentedMatrix, size);
  if (reduction.result.pivots.length < size) throw new MathError('singularMatrix');
  const result = reduction.result.matrix.map((row) => row.slice(size).map(simplifyCell));
  const firstLine = isShownInSteps(augmentedMatrix)
    ? formatAugmentedMatrix({ matrix: augmentedMatrix, coefficientColumnCount: size })
    : AUGMENTED_SYMBOLS;
  const lastLine = isShownInSteps(result) ? createInverseLine(createMatrixNode(result)) : REDUCED_SYMBOLS;
  return {
    result,
    steps: [createStep('augmentWithIdentity', [firstLine]), ...reduction.steps, createStep('readInverse', [lastLine])],
  };
}

/** `matrix` must be square. Throws `MathError` when it is singular. */
export function deriveInverse(matrix: Matrix): Derivation<Matrix> {
  const derivation =
    matrix.length > 2 && areInSmallNumberField(matrix.flat()) ? deriveByElimination(matrix) : deriveByAdjugate(matrix);
  assertNotRefuted(verifyMatrixProduct(matrix, derivation.result, createIdentityMatrix(matrix.length)));
  return derivation;
}

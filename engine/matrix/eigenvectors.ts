import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import { replaceItem } from '@/engine/expression/arrays';
import {
  createEquation,
  createList,
  createProduct,
  createQuotient,
  createSum,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';
import { isZeroValue } from '@/engine/numeric/sign';
import { verifyMatrixProduct } from '@/engine/verify/matrix';

import { listPivotAssumptions } from './assumptions';
import { addProducts, multiplyCells, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { addToDiagonal, createEigenvalueSymbol, deriveSpectrum, type Eigenvalue } from './eigenvalues';
import {
  createIdentityMatrix,
  createMatrixNode,
  listIndexes,
  mapCells,
  type Matrix,
  transposeMatrix,
  type Vector,
} from './matrix';
import { areInSmallNumberField } from './number-field';
import { multiplyMatrices } from './product';
import { deriveReducedEchelonForm } from './row-reduction';

/** A numeric eigenvector loses digits of its eigenvalue to cancellation. */
const GUARD_DIGIT_COUNT = 25;
const QUADRATIC_COEFFICIENT_COUNT = 3;

/** Returns one solution of `matrix*v = 0` for each column without a pivot, with a 1 in that column. */
function deriveNullSpace(matrix: Matrix): Derivation<Vector[]> {
  const { result: form, steps } = deriveReducedEchelonForm(matrix);
  const pivotRowIndexes = listIndexes(matrix.length).map((index) =>
    form.pivots.findIndex(({ columnIndex }) => columnIndex === index),
  );
  const freeIndexes = listIndexes(matrix.length).filter((index) => pivotRowIndexes[index] === -1);
  const result = freeIndexes.map((freeIndex) =>
    replaceItem(
      pivotRowIndexes.map((rowIndex) => (rowIndex === -1 ? ZERO : negateExpression(form.matrix[rowIndex][freeIndex]))),
      freeIndex,
      ONE,
    ),
  );
  return { result, steps, notes: listPivotAssumptions(form.pivots.map(({ value }) => value)) };
}

function clearCellDenominators(vector: Vector): Vector {
  let multiple = vector;
  for (const index of vector.keys()) {
    const { denominator } = combineFractions(multiple[index]);
    multiple = multiple.map((cell) => multiplyCells(cell, denominator));
  }
  return multiple.map(simplifyCell);
}

function deriveExactEigenspace(matrix: Matrix, eigenvalue: Expression): Derivation<Vector[]> {
  const shiftedMatrix = addToDiagonal(matrix, negateExpression(eigenvalue));
  const { result, steps, notes } = deriveNullSpace(shiftedMatrix);
  return {
    result: result.map(clearCellDenominators),
    steps: [createStep('subtractEigenvalue', createMatrixNode(shiftedMatrix)), ...steps],
    notes,
  };
}

/** Scales so that the last non-zero cell is 1. Returns null when no cell is proven non-zero. */
function scaleNumerically(vector: Vector): Vector | null {
  const divisor = vector.findLast((cell) => isZeroValue(cell) === false);
  if (divisor === undefined) return null;
  const cells = vector.map((cell) => (cell === divisor ? ONE : convertToNumericOnly(createQuotient(cell, divisor))));
  return cells.every((cell) => cell !== null) ? cells : null;
}

/**
 * Finds the eigenvector of a simple root λ of the factor `p`, where elimination would have to decide whether a numeric
 * cell is zero. With `q(x) = p(x)/(x-λ)` and `p(A)*w = 0`, the vector `q(A)*w` satisfies `(A-λI)*q(A)*w = 0`. The
 * partial sums of Horner's scheme for `p(A)` are the coefficients of `q(A)` as a polynomial in λ, so only the last step
 * is numeric.
 */
function findNumericEigenvector(matrix: Matrix, { value, factorCoefficients }: Eigenvalue): Vector | null {
  let hornerSum = mapCells(matrix, () => ZERO);
  const partialSums: Matrix[] = [];
  for (const coefficient of [...factorCoefficients].reverse()) {
    partialSums.push(hornerSum);
    hornerSum = addToDiagonal(multiplyMatrices(hornerSum, matrix), coefficient);
  }
  // By the Cayley-Hamilton theorem, the whole characteristic polynomial gives the zero matrix.
  const nullVectors =
    factorCoefficients.length > matrix.length ? createIdentityMatrix(matrix.length) : deriveNullSpace(hornerSum).result;
  return findFirstResult(nullVectors, (nullVector) => {
    const cells = listIndexes(matrix.length).map((rowIndex) =>
      partialSums
        .map((partialSum) => addProducts(partialSum[rowIndex], nullVector))
        .reduce((sum, coefficient) => createSum(createProduct(sum, value), coefficient)),
    );
    return scaleNumerically(cells);
  });
}

function deriveEigenspace(matrix: Matrix, eigenvalue: Eigenvalue): Derivation<Vector[]> {
  const { value, multiplicity, factorCoefficients } = eigenvalue;
  const hasShortForm = factorCoefficients.length <= QUADRATIC_COEFFICIENT_COUNT || areInSmallNumberField([value]);
  if (hasFreeVariables(value) || (hasShortForm && !containsKind(value, 'approximation')))
    return deriveExactEigenspace(matrix, value);
  const eigenvector = multiplicity === 1 ? findNumericEigenvector(matrix, eigenvalue) : null;
  return { result: eigenvector === null ? [] : [eigenvector], steps: [] };
}

/** Returns one row for each independent eigenvector of the square `matrix`, in the order of the eigenvalues. */
export function deriveEigenvectors(matrix: Matrix, context: ComputeContext): Derivation<Matrix> {
  const spectrum = deriveSpectrum(matrix, { ...context, precision: context.precision + GUARD_DIGIT_COUNT });
  const symbol = createEigenvalueSymbol(matrix);
  const eigenspaces = spectrum.result.map((eigenvalue) => {
    const { result: vectors, steps: substeps, notes = [] } = deriveEigenspace(matrix, eigenvalue);
    if (vectors.length === 0) throw new UnsolvedError('eigenvectorsUnsolved');
    const columns = transposeMatrix(vectors);
    assertNotRefuted(
      verifyMatrixProduct(
        matrix,
        columns,
        mapCells(columns, (cell) => createProduct(eigenvalue.value, cell)),
      ),
    );
    const vectorParts = joinWithCommas(vectors.map(createList).map(markChanged));
    return {
      vectors,
      notes,
      step: createStep('findEigenspace', [createEquation(symbol, eigenvalue.value), 'gives', ...vectorParts], {
        substeps,
      }),
    };
  });
  return {
    result: eigenspaces.flatMap(({ vectors }) => vectors),
    steps: [...spectrum.steps, ...eigenspaces.map(({ step }) => step)],
    notes: eigenspaces.flatMap(({ notes }) => notes),
  };
}

import { removeItem } from '@/engine/expression/arrays';
import { createList, createNumber, createProduct, createSum } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import {
  boundModulus,
  type ComplexBall,
  invertComplex,
  isProvenNonZero,
  multiplyComplex,
  negateComplex,
  subtractComplex,
} from '@/engine/numeric/complex-ball';
import { type BallOptions, evaluateBall } from '@/engine/numeric/evaluate';
import { catchFailure } from '@/engine/numeric/failure';

import { verifyEquivalence } from './equivalence';
import { bindVariables, listSamplePoints } from './sample-points';
import { verifyPoints } from './sampling';
import type { Verification } from './types';

type Rows = readonly (readonly Expression[])[];

const PRECISION = 50;
const DETERMINANT_POINT_COUNT = 2;

function applyToVector(rows: Rows, vector: readonly Expression[]): Expression[] {
  return rows.map((row) => createSum(...row.map((cell, index) => createProduct(cell, vector[index]))));
}

/** Checks `left*right = product` by Freivalds' method, which applies both sides to one vector. */
export function verifyMatrixProduct(left: Rows, right: Rows, product: Rows): Verification {
  const probe = product[0].map((_, index) => createNumber(3 + 7 * index ** 3));
  return verifyEquivalence(
    createList(applyToVector(left, applyToVector(right, probe))),
    createList(applyToVector(product, probe)),
  );
}

/** Gaussian elimination with partial pivoting. Throws `EvaluationFailure` when a pivot before the last may be zero. */
function computeBallDeterminant(rows: readonly (readonly ComplexBall[])[]): ComplexBall {
  if (rows.length === 1) return rows[0][0];
  const magnitudes = rows.map(([cell]) => boundModulus(cell));
  const pivotIndex = magnitudes.indexOf(Math.max(...magnitudes));
  const [pivot, ...pivotRow] = rows[pivotIndex];
  const reciprocal = invertComplex(pivot, PRECISION);
  const remainingRows = removeItem(rows, pivotIndex).map(([firstCell, ...cells]) => {
    const multiplier = multiplyComplex(firstCell, reciprocal, PRECISION);
    return cells.map((cell, index) =>
      subtractComplex(cell, multiplyComplex(multiplier, pivotRow[index], PRECISION), PRECISION),
    );
  });
  return multiplyComplex(
    pivotIndex % 2 === 0 ? pivot : negateComplex(pivot),
    computeBallDeterminant(remainingRows),
    PRECISION,
  );
}

function compareDeterminant(rows: Rows, determinant: Expression, options: BallOptions): Verification {
  const ballRows = rows.map((row) =>
    row.map((cell) => evaluateBall(cell, options)).filter((cell) => typeof cell !== 'string'),
  );
  const claimedValue = evaluateBall(determinant, options);
  if (typeof claimedValue === 'string' || ballRows.some((row) => row.length < rows.length)) return 'inconclusive';
  const expectedValue = catchFailure(() => computeBallDeterminant(ballRows));
  if (typeof expectedValue === 'string') return 'inconclusive';
  return isProvenNonZero(subtractComplex(claimedValue, expectedValue, PRECISION)) ? 'refuted' : 'verified';
}

/** Compares `determinant` with a numeric elimination of the square matrix `rows`. */
export function verifyDeterminant(rows: Rows, determinant: Expression): Verification {
  const cells = createList(rows.flat());
  const variables = getFreeVariables(cells);
  const points = variables.length === 0 ? [[]] : listSamplePoints(cells, variables.length);
  return verifyPoints(points, DETERMINANT_POINT_COUNT, (point) =>
    compareDeterminant(rows, determinant, {
      precision: PRECISION,
      bindings: bindVariables(variables, point),
      realDomainVariables: variables,
    }),
  );
}

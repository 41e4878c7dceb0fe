import { evaluateExact } from '@/engine/algebra/exact-value';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import { createCall, createDifference, createList, createPower, createSum, TWO } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import { negateExpression, takeSquareRoot } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';
import { isRealValue } from '@/engine/numeric/sign';

import { addProducts, createCellProduct, simplifyCell } from './cells';
import { createMatrixNode, listIndexes, transposeMatrix } from './matrix';
import { describeShapes, readMatrix, readVector } from './operands';
import { createProductSum } from './product';

const CROSS_PRODUCT_LENGTH = 3;

export function deriveDotProduct({ name, args }: CallNode): Derivation {
  const [u, v] = args.map((argument) => readVector(argument, name));
  if (u.length !== v.length) throw new MathError('dotProductMismatch', describeShapes(args[0], args[1]));
  const result = simplifyCell(addProducts(u, v));
  return { result, steps: [createStep('dotProduct', createWorkedLine(createProductSum(u, v), result))] };
}

export function deriveCrossProduct({ name, args }: CallNode): Derivation {
  const [u, v] = args.map((argument) => readVector(argument, name));
  if (u.length !== CROSS_PRODUCT_LENGTH || v.length !== CROSS_PRODUCT_LENGTH)
    throw new MathError('crossProductMismatch', describeShapes(args[0], args[1]));
  const indexPairs = listIndexes(CROSS_PRODUCT_LENGTH).map((index) => [
    (index + 1) % CROSS_PRODUCT_LENGTH,
    (index + 2) % CROSS_PRODUCT_LENGTH,
  ]);
  const calculations = indexPairs.map(([j, k]) =>
    createDifference(createCellProduct(u[j], v[k]), createCellProduct(u[k], v[j])),
  );
  const result = createList(
    indexPairs.map(([j, k]) => simplifyCell(addProducts([u[j], u[k]], [v[k], negateExpression(v[j])]))),
  );
  return {
    result,
    steps: [
      createStep('crossProduct', createMatrixNode(transposeMatrix([calculations]))),
      createStep('simplifyEntries', result),
    ],
  };
}

function isNonRealCell(cell: Expression): boolean {
  return containsConstant(cell, 'i') || isRealValue(cell) === false;
}

/** Derives the Euclidean length of a vector, or the Frobenius norm of a matrix. */
export function deriveNorm({ name, args: [operand] }: CallNode): Derivation {
  if (operand.kind !== 'list') throw new MathError('vectorExpected', { name });
  const matrix = readMatrix(operand, name);
  const magnitudes = matrix.flat().map((cell) => (isNonRealCell(cell) ? createCall('abs', cell) : cell));
  const values = magnitudes.map(evaluateExact);
  const squareSum = simplifyCell(addProducts(values, values));
  const result = simplifyCell(takeSquareRoot(squareSum));
  return {
    result,
    steps: [
      createStep(
        'addSquaredEntries',
        createWorkedLine(createSum(...magnitudes.map((cell) => createPower(cell, TWO))), squareSum),
      ),
      createStep('vectorLength', createWorkedLine(createCall('sqrt', squareSum), result)),
    ],
    notes: matrix.length > 1 && matrix[0].length > 1 ? [{ code: 'frobeniusNorm' }] : [],
  };
}

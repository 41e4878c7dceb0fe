/** Sums and products whose operands are scalars, vectors and matrices. */
import { continueDerivation, startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, WordingParameters } from '@/engine/derivation/types';
import { createList, createProduct, createSum } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { multiplyExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { simplifyCell } from './cells';
import { createMatrixNode, mapCells, type Matrix, transposeMatrix } from './matrix';
import { describeShape, describeShapes, isVectorNode, readMatrix } from './operands';
import { deriveMatrixProduct } from './product';

/** Returns `matrix` as a vector when `shapeSource` is one. */
function createNodeWithShape(shapeSource: Expression, matrix: Matrix): Expression {
  return isVectorNode(shapeSource) ? createList(matrix.flat()) : createMatrixNode(matrix);
}

/** Shows the raw `calculations` in the shape of `shapeSource`, then works them out. */
function deriveCellwise(
  shapeSource: Expression,
  calculations: Matrix,
  ruleId: RuleId,
  parameters?: WordingParameters,
): Derivation {
  const result = createNodeWithShape(
    shapeSource,
    mapCells(calculations, (cell) => simplifyCell(normalizeExpression(cell))),
  );
  return {
    result,
    steps: [
      createStep(ruleId, createNodeWithShape(shapeSource, calculations), { parameters }),
      createStep('simplifyEntries', result),
    ],
  };
}

export function deriveSum(terms: readonly Expression[]): Derivation {
  const mismatchedTerm = terms.find((term) => describeShape(term) !== describeShape(terms[0]));
  if (mismatchedTerm !== undefined) throw new MathError('matrixSumMismatch', describeShapes(terms[0], mismatchedTerm));
  const matrices = terms.map((term) => readMatrix(term));
  const sums = mapCells(matrices[0], (_, rowIndex, columnIndex) =>
    createSum(...matrices.map((matrix) => matrix[rowIndex][columnIndex])),
  );
  return deriveCellwise(terms[0], sums, 'addMatrices');
}

/** A vector is a row on the left and a column on the right, except that it is a row after a single column. */
function derivePairProduct(leftNode: Expression, rightNode: Expression): Derivation {
  if (isVectorNode(leftNode) && isVectorNode(rightNode)) throw new MathError('ambiguousVectorProduct');
  const left = readMatrix(leftNode);
  const isColumnVector = isVectorNode(rightNode) && left[0].length > 1;
  const right = isColumnVector ? transposeMatrix(readMatrix(rightNode)) : readMatrix(rightNode);
  if (left[0].length !== right.length)
    throw new MathError('matrixProductMismatch', describeShapes(leftNode, rightNode));
  const { result, steps } = deriveMatrixProduct(left, right);
  return { result: createNodeWithShape(isColumnVector ? rightNode : leftNode, result), steps };
}

function deriveScalarMultiple(factor: Expression, operand: Expression): Derivation {
  const products = mapCells(readMatrix(operand), (cell) => createProduct(factor, cell));
  const derivation = deriveCellwise(operand, products, 'scaleMatrix', { factor });
  // The step of the enclosing difference shows the change of sign.
  return equalsNumber(factor, -1) ? { ...derivation, steps: [] } : derivation;
}

/** Multiplies the matrices and vectors among `factors` from left to right, then applies the scalars. */
export function deriveProduct(factors: readonly Expression[]): Derivation {
  const [firstOperand, ...laterOperands] = factors.filter((factor) => factor.kind === 'list');
  let derivation: Derivation = startDerivation(firstOperand);
  for (const operand of laterOperands)
    derivation = continueDerivation(derivation, (product) => derivePairProduct(product, operand));
  const scalar = multiplyExpressions(...factors.filter((factor) => factor.kind !== 'list'));
  if (equalsNumber(scalar, 1)) return derivation;
  return continueDerivation(derivation, (product) => deriveScalarMultiple(scalar, product));
}

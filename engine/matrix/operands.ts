/** Reads operands as vectors and matrices, and names their sizes in errors. */
import { MAX_MATRIX_DIMENSION } from '@/engine/builtins/limits';
import { MathError } from '@/engine/derivation/errors';
import type { WordingParameters } from '@/engine/derivation/types';
import { containsConstant, getMatrixRows } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { MATRIX_PHRASES } from '@/engine/wording/matrix';

import type { Matrix, Vector } from './matrix';

const NON_SCALAR_KINDS: readonly Expression['kind'][] = ['list', 'set', 'relation', 'logic'];

export function describeShape(operand: Expression): string {
  if (operand.kind !== 'list') return MATRIX_PHRASES.scalar;
  const rows = getMatrixRows(operand);
  return rows === null
    ? MATRIX_PHRASES.describeVector(operand.items.length)
    : MATRIX_PHRASES.describeMatrix(rows.length, rows[0].length);
}

export function describeShapes(left: Expression, right: Expression): WordingParameters {
  return { leftShape: describeShape(left), rightShape: describeShape(right) };
}

export function isVectorNode(operand: Expression): boolean {
  return operand.kind === 'list' && getMatrixRows(operand) === null;
}

/** Reads a vector as one row. `name` is the operation that an error names. */
export function readMatrix(operand: Expression, name = ''): Matrix {
  if (operand.kind !== 'list') throw new MathError('matrixExpected', { name });
  const rows = getMatrixRows(operand) ?? [operand.items];
  const firstLength = rows[0].length;
  const unequalIndex = rows.findIndex((row) => row.length !== firstLength);
  if (unequalIndex !== -1)
    throw new MathError('unequalRowLengths', { firstLength, row: unequalIndex + 1, length: rows[unequalIndex].length });
  if (rows.flat().some((cell) => NON_SCALAR_KINDS.includes(cell.kind) || containsConstant(cell, 'inf')))
    throw new MathError('invalidMatrixCell');
  if (!isVectorNode(operand) && Math.max(rows.length, firstLength) > MAX_MATRIX_DIMENSION)
    throw new MathError('matrixTooLarge', { limit: MAX_MATRIX_DIMENSION });
  return rows;
}

export function readSquareMatrix(operand: Expression, name: string): Matrix {
  const matrix = readMatrix(operand, name);
  if (matrix.length !== matrix[0].length)
    throw new MathError('squareMatrixExpected', { name, shape: describeShape(operand) });
  return matrix;
}

/** Also reads a matrix of one row or one column, which is how the Matrix Editor saves a vector. */
export function readVector(operand: Expression, name: string): Vector {
  if (operand.kind !== 'list') throw new MathError('vectorExpected', { name });
  const matrix = readMatrix(operand, name);
  if (matrix.length > 1 && matrix[0].length > 1) throw new MathError('vectorExpected', { name });
  return matrix.flat();
}

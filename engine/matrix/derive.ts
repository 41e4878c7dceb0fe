import { isNameIn, type MATRIX_FUNCTIONS } from '@/engine/builtins/functions';
import { MAX_MATRIX_DIMENSION } from '@/engine/builtins/limits';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import { createWorkedLine } from '@/engine/derivation/worked-line';
import { createSum } from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression, PowerNode, ProductNode, SumNode } from '@/engine/expression/types';
import { MATRIX_PHRASES } from '@/engine/wording/matrix';

import { deriveProduct, deriveSum } from './arithmetic';
import { simplifyCell } from './cells';
import { deriveDeterminant } from './determinant';
import { deriveEigenvalues } from './eigenvalues';
import { deriveEigenvectors } from './eigenvectors';
import { deriveInverse } from './inverse';
import { createIdentityMatrix, createMatrixNode, getDiagonal, type Matrix, transposeMatrix } from './matrix';
import { readMatrix, readSquareMatrix } from './operands';
import { deriveMatrixPower } from './power';
import { deriveRank, deriveRref } from './rank';
import { deriveCrossProduct, deriveDotProduct, deriveNorm } from './vectors';

type Handler = (call: CallNode, context: ComputeContext) => Derivation;

function convertResultToNode(derivation: Derivation<Matrix>): Derivation {
  return { ...derivation, result: createMatrixNode(derivation.result) };
}

function deriveTrace(matrix: Matrix): Derivation {
  const diagonal = getDiagonal(matrix);
  const result = simplifyCell(addExpressions(...diagonal));
  return { result, steps: [createStep('matrixTrace', createWorkedLine(createSum(...diagonal), result))] };
}

function deriveTranspose(matrix: Matrix): Derivation {
  const result = createMatrixNode(transposeMatrix(matrix));
  return { result, steps: [createStep('transposeMatrix', result)] };
}

function deriveIdentity(sizeOperand: Expression): Derivation {
  const size = getInteger(sizeOperand);
  if (size === null || size < 1 || size > MAX_MATRIX_DIMENSION)
    throw new MathError('invalidIdentitySize', { limit: MAX_MATRIX_DIMENSION });
  return { result: createMatrixNode(createIdentityMatrix(Number(size))), steps: [] };
}

const HANDLERS: Record<keyof typeof MATRIX_FUNCTIONS, Handler> = {
  dot: deriveDotProduct,
  cross: deriveCrossProduct,
  norm: deriveNorm,
  det: ({ name, args }) => deriveDeterminant(readSquareMatrix(args[0], name)),
  inverse: ({ name, args }) => convertResultToNode(deriveInverse(readSquareMatrix(args[0], name))),
  trace: ({ name, args }) => deriveTrace(readSquareMatrix(args[0], name)),
  transpose: ({ name, args }) => deriveTranspose(readMatrix(args[0], name)),
  rank: ({ name, args }) => deriveRank(readMatrix(args[0], name)),
  rref: ({ name, args }) => convertResultToNode(deriveRref(readMatrix(args[0], name))),
  identity: ({ args }) => deriveIdentity(args[0]),
  eigenvalues: ({ name, args }, context) => deriveEigenvalues(readSquareMatrix(args[0], name), context),
  eigenvectors: ({ name, args }, context) =>
    convertResultToNode(deriveEigenvectors(readSquareMatrix(args[0], name), context)),
};

/** Derives a matrix or vector function whose arguments are evaluated and in normal form. */
export function deriveMatrixCall(call: CallNode, context: ComputeContext): Derivation {
  if (!isNameIn(HANDLERS, call.name))
    throw new RangeError(`call.name must be a matrix function, received ${call.name}`);
  return HANDLERS[call.name](call, context);
}

function derivePower({ base, exponent }: PowerNode): Derivation {
  if (exponent.kind === 'list') throw new MathError('matrixExponent');
  // `A^T` is how a transpose is typed without the superscript letter.
  if (exponent.kind === 'symbol' && exponent.name === 'T') return deriveTranspose(readMatrix(base));
  const matrix = readSquareMatrix(base, MATRIX_PHRASES.power);
  const integerExponent = getInteger(exponent);
  if (integerExponent === null) throw new MathError('integerMatrixPowerExpected');
  return convertResultToNode(deriveMatrixPower(matrix, integerExponent));
}

/** Derives an operation with at least one vector or matrix among its evaluated operands. */
export function deriveMatrixArithmetic(node: SumNode | ProductNode | PowerNode): Derivation {
  if (node.kind === 'sum') return deriveSum(node.terms);
  return node.kind === 'product' ? deriveProduct(node.factors) : derivePower(node);
}

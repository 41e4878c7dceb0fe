import { getPolynomialCoefficients, getPolynomialDegree } from '@/engine/algebra/polynomial/coefficients';
import { factorPolynomial } from '@/engine/algebra/polynomial/factor';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { ComputeContext, Derivation, LinePart } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import { replaceItem } from '@/engine/expression/arrays';
import {
  createCall,
  createEquation,
  createList,
  createNumber,
  createProduct,
  createRational,
  createSum,
  createSymbol,
  markChanged,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { containsVariable, findUnusedName } from '@/engine/expression/variables';
import { sortDistinctRoots } from '@/engine/solve/ordering';
import { findPolynomialRoots } from '@/engine/solve/polynomial/roots';
import { verifyDeterminant } from '@/engine/verify/matrix';

import { multiplyCells, simplifyCell } from './cells';
import { assertNotRefuted } from './checks';
import { splitOverNumberField } from './field-factors';
import { createIdentityMatrix, createMatrixNode, getDiagonal, isTriangular, mapCells, type Matrix } from './matrix';
import { multiplyMatrices } from './product';

export interface Eigenvalue {
  readonly value: Expression;
  readonly multiplicity: number;
  /** The ascending coefficients of the factor of the characteristic polynomial that has this root. */
  readonly factorCoefficients: readonly Expression[];
}

/** The point at which the eigenvalues are checked. No textbook matrix has its negative as an eigenvalue. */
const CHECK_SHIFT = createRational(137, 311);

export function addToDiagonal(matrix: Matrix, addend: Expression): Matrix {
  return matrix.map((row, index) => replaceItem(row, index, addExpressions(row[index], addend)));
}

export function createEigenvalueSymbol(matrix: Matrix): SymbolNode {
  return createSymbol(findUnusedName(createMatrixNode(matrix), ['λ', 'μ']));
}

/**
 * Returns the ascending coefficients of `det(λI-A)` by the Faddeev-LeVerrier recurrence, which divides only by
 * integers.
 */
function computeCharacteristicCoefficients(matrix: Matrix): Expression[] {
  const coefficients: Expression[] = [ONE];
  let adjugateTerm = createIdentityMatrix(matrix.length);
  for (let order = 1; order <= matrix.length; order += 1) {
    const product = multiplyMatrices(matrix, adjugateTerm);
    const coefficient = multiplyCells(addExpressions(...getDiagonal(product)), createRational(-1, order));
    coefficients.unshift(simplifyCell(coefficient));
    adjugateTerm = addToDiagonal(product, coefficient);
  }
  return coefficients;
}

function createRootsLine(symbol: SymbolNode, eigenvalues: readonly Eigenvalue[]): LinePart[] {
  return joinWithCommas(eigenvalues.map(({ value }) => createEquation(symbol, markChanged(value))));
}

function deriveFromDiagonal(matrix: Matrix): Derivation<Eigenvalue[]> {
  const result = sortDistinctRoots(
    getDiagonal(matrix)
      .map(simplifyCell)
      .map((value) => ({ value, multiplicity: 1, factorCoefficients: [negateExpression(value), ONE] })),
  );
  return {
    result,
    steps: [createStep('triangularEigenvalues', createRootsLine(createEigenvalueSymbol(matrix), result))],
  };
}

function containsAbsoluteValue(expression: Expression): boolean {
  return containsNode(expression, (node) => isCallTo(node, 'abs'));
}

/** Simplifies one of a pair of roots `p±sqrt(q)`. The pair `p±abs(u)` is the pair `p±u`. */
function simplifyPairedRoot(root: Expression): Expression {
  return rewriteBottomUp(simplifyCell(root), (node) => (isCallTo(node, 'abs') ? node.args[0] : null));
}

function findFactorRoots(factor: Expression, variable: string, context: ComputeContext): Eigenvalue[] {
  const factorCoefficients = getPolynomialCoefficients(factor, variable);
  const roots = factorCoefficients && findPolynomialRoots(factorCoefficients, context);
  if (factorCoefficients === null || roots === null) throw new UnsolvedError('eigenvaluesUnsolved');
  // An identity between functions can make the discriminant a square, as it does for a rotation matrix.
  const isPairOfFunctions =
    getPolynomialDegree(factor, variable) === 2 && containsKind(factor, 'call') && !containsAbsoluteValue(factor);
  return roots.map(({ value, multiplicity }) => ({
    value: isPairOfFunctions ? simplifyPairedRoot(value) : value,
    multiplicity,
    factorCoefficients,
  }));
}

function deriveFromPolynomial(matrix: Matrix, context: ComputeContext): Derivation<Eigenvalue[]> {
  const symbol = createEigenvalueSymbol(matrix);
  const polynomial = buildPolynomial(computeCharacteristicCoefficients(matrix), symbol.name);
  const factors = factorPolynomial(polynomial)
    .factors.filter(({ factor }) => containsVariable(factor, symbol.name))
    .flatMap(({ factor, multiplicity }) =>
      splitOverNumberField(factor, symbol.name).map((part) => ({ factor: part, multiplicity })),
    );
  const result = sortDistinctRoots(
    factors.flatMap(({ factor, multiplicity }) =>
      findFactorRoots(factor, symbol.name, context).map((root) => ({
        ...root,
        multiplicity: multiplicity * root.multiplicity,
      })),
    ),
  );
  const determinant = createCall('det', createMatrixNode(addToDiagonal(mapCells(matrix, negateExpression), symbol)));
  const factoredForm = createProduct(
    ...factors.map(({ factor, multiplicity }) => raiseToPower(factor, createNumber(multiplicity))),
  );
  const isFactored = polynomial.kind === 'sum' && factoredForm.kind !== 'sum';
  return {
    result,
    steps: [
      createStep('characteristicEquation', createEquation(determinant, ZERO)),
      createStep('expandCharacteristicPolynomial', createEquation(polynomial, ZERO)),
      ...(isFactored
        ? [createStep('factorCharacteristicPolynomial', createEquation(markChanged(factoredForm), ZERO))]
        : []),
      createStep('solveCharacteristicEquation', createRootsLine(symbol, result)),
    ],
  };
}

function listWithRepeats(eigenvalues: readonly Eigenvalue[]): Expression[] {
  return eigenvalues.flatMap(({ value, multiplicity }) => Array.from({ length: multiplicity }, () => value));
}

/** Finds the distinct eigenvalues of the square `matrix`, real ones first and ascending. */
export function deriveSpectrum(matrix: Matrix, context: ComputeContext): Derivation<Eigenvalue[]> {
  const derivation = isTriangular(matrix) ? deriveFromDiagonal(matrix) : deriveFromPolynomial(matrix, context);
  // det(A+sI) is the product of λ+s over all eigenvalues λ.
  const shiftedProduct = createProduct(
    ...listWithRepeats(derivation.result).map((value) => createSum(value, CHECK_SHIFT)),
  );
  assertNotRefuted(verifyDeterminant(addToDiagonal(matrix, CHECK_SHIFT), shiftedProduct));
  return derivation;
}

export function deriveEigenvalues(matrix: Matrix, context: ComputeContext): Derivation {
  const { result, steps } = deriveSpectrum(matrix, context);
  return { result: createList(listWithRepeats(result)), steps };
}

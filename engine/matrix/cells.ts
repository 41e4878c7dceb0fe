/** Arithmetic on cells. Results are expanded and cancelled, so that they do not grow with each operation. */
import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { findConjugate } from '@/engine/algebra/values/conjugate';
import { decideZero } from '@/engine/algebra/zero-test';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createNumber, createProduct, ONE, ZERO } from '@/engine/expression/create';
import { containsKind, getFactors, getTerms, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';

import type { Vector } from './matrix';
import { areInSmallNumberField } from './number-field';

/** The search for a shorter form of a larger cell is slow and rarely succeeds. */
const MAX_SIMPLIFIED_NODE_COUNT = 150;

export function hasSumInDenominator(term: Expression): boolean {
  return getFactors(term).some(
    (factor) => factor.kind === 'power' && factor.base.kind === 'sum' && hasNegativeCoefficient(factor.exponent),
  );
}

function isNumericOnly(cell: Expression): boolean {
  return containsKind(cell, 'approximation') && !hasFreeVariables(cell);
}

function reduceCell(cell: Expression): Expression {
  if (isNumericOnly(cell)) return convertToNumericOnly(cell) ?? cell;
  if (!getTerms(cell).some(hasSumInDenominator)) return expandExpression(cell);
  const { numerator, denominator } = combineFractions(cell);
  return addExpressions(divideExpressions(numerator, denominator));
}

/** Returns the form in which a result shows `cell`. */
export function simplifyCell(cell: Expression): Expression {
  if (cell.kind === 'number') return cell;
  return isNumericOnly(cell) || countNodes(cell) > MAX_SIMPLIFIED_NODE_COUNT
    ? reduceCell(cell)
    : simplifyExpression(cell);
}

/** A fraction stays whole, so that it can cancel. */
function listTermProducts(left: Expression, right: Expression): Expression[] {
  if (hasSumInDenominator(left) || hasSumInDenominator(right)) return [multiplyExpressions(left, right)];
  return getTerms(left).flatMap((leftTerm) =>
    getTerms(right).map((rightTerm) => multiplyExpressions(leftTerm, rightTerm)),
  );
}

/** Returns the sum of the products of the cells that have the same index. */
export function addProducts(left: Vector, right: Vector): Expression {
  let rationalSum = ZERO.value;
  const otherTerms: Expression[] = [];
  left.forEach((leftCell, index) => {
    const rightCell = right[index];
    if (leftCell.kind === 'number' && rightCell.kind === 'number')
      rationalSum = rationalSum.add(leftCell.value.mul(rightCell.value));
    else otherTerms.push(...listTermProducts(leftCell, rightCell));
  });
  const rationalTerm = createNumber(rationalSum);
  return otherTerms.length === 0 ? rationalTerm : reduceCell(addExpressions(rationalTerm, ...otherTerms));
}

export function multiplyCells(left: Expression, right: Expression): Expression {
  return addProducts([left], [right]);
}

/**
 * Makes the denominator rational where that keeps the reciprocal short, so that products with it need no cancelling.
 */
export function invertCell(cell: Expression): Expression {
  const divisor = addExpressions(cell);
  const conjugate = divisor.kind === 'sum' && areInSmallNumberField([divisor]) ? findConjugate(divisor) : null;
  if (conjugate === null) return divideExpressions(ONE, cell);
  return multiplyCells(conjugate, invertCell(multiplyCells(divisor, conjugate)));
}

/**
 * Returns the raw product of `cells` for a step. A sum of one term keeps a negative first cell, even -1, in brackets.
 */
export function createCellProduct(...[firstCell, ...otherCells]: Vector): Expression {
  return createProduct(
    hasNegativeCoefficient(firstCell) ? { kind: 'sum', terms: [firstCell] } : firstCell,
    ...otherCells,
  );
}

/** True when `cell` is zero for all values of its unknowns. Throws `UnsolvedError` when that is undecided. */
export function isZeroCell(cell: Expression): boolean {
  const isZero = cell.kind === 'number' ? cell.value.n === 0n : decideZero(cell);
  if (isZero === null) throw new UnsolvedError('undecidable');
  return isZero;
}

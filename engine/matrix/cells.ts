/** Arithmetic on cells. Results are expanded and cancelled, so that they do not grow from one operation to the next. */
import { expandExpression } from '@/engine/algebra/polynomial';
import { combineFractions } from '@/engine/algebra/rational-function';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { decideZero } from '@/engine/algebra/zero-test';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createNumber, ONE, ZERO } from '@/engine/expression/create';
import { containsKind, getFactors, getTerms, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';

import type { Vector } from './matrix';

function hasSumInDenominator(term: Expression): boolean {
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
  return isNumericOnly(cell) ? reduceCell(cell) : simplifyExpression(cell);
}

/** Returns the sum of the products of the cells that have the same index. */
export function addProducts(left: Vector, right: Vector): Expression {
  let rationalSum = ZERO.value;
  const otherTerms: Expression[] = [];
  left.forEach((leftCell, index) => {
    const rightCell = right[index];
    if (leftCell.kind === 'number' && rightCell.kind === 'number')
      rationalSum = rationalSum.add(leftCell.value.mul(rightCell.value));
    else otherTerms.push(multiplyExpressions(leftCell, rightCell));
  });
  const rationalTerm = createNumber(rationalSum);
  return otherTerms.length === 0 ? rationalTerm : reduceCell(addExpressions(rationalTerm, ...otherTerms));
}

export function multiplyCells(left: Expression, right: Expression): Expression {
  return addProducts([left], [right]);
}

/** The reciprocal of a constant has a rational denominator where possible, so products with it need no cancelling. */
export function invertCell(cell: Expression): Expression {
  const reciprocal = divideExpressions(ONE, cell);
  return hasFreeVariables(cell) ? reciprocal : reduceCell(simplifyCell(reciprocal));
}

/** True when `cell` is zero for all values of its unknowns. Throws `UnsolvedError` when that is undecided. */
export function isZeroCell(cell: Expression): boolean {
  const isZero = cell.kind === 'number' ? cell.value.n === 0n : decideZero(cell);
  if (isZero === null) throw new UnsolvedError('undecidable');
  return isZero;
}

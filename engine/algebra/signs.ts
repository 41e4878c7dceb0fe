import { createCall, createNumber, createProduct, NEGATIVE_ONE, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInteger,
  getTerms,
  isCallTo,
  splitPower,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression, raiseToInteger } from '@/engine/expression/operations';
import { splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { isNonNegative } from './non-negative';
import { expandExpression } from './polynomial/expand';

/** True for `p+m+q` with `p, q >= 0` and `m^2 <= 4*p*q`, such as `x^2-x+1`. */
function isDefiniteTrinomial(terms: readonly Expression[]): boolean {
  return terms.some((middleTerm) => {
    const outerTerms = terms.filter((term) => term !== middleTerm);
    if (outerTerms.length !== 2 || !outerTerms.every((term) => isNonNegativeOnDomain(term))) return false;
    const ratio = divideExpressions(raiseToPower(middleTerm, TWO), multiplyExpressions(...outerTerms));
    return !hasFreeVariables(ratio) && isNonNegativeOnDomain(subtractExpressions(createNumber(4), ratio));
  });
}

/** True for `r+m` where the square root `r` has `r^2 >= m^2`, such as `sqrt(x^2+1)+x`. */
function isDominatedByRoot(sum: Expression): boolean {
  const root = getTerms(sum).find((term) =>
    getFactors(term).some((factor) => hasFreeVariables(factor) && areIdentical(splitPower(factor).exponent, ONE_HALF)),
  );
  if (root === undefined || !isNonNegativeOnDomain(root)) return false;
  const margin = expandExpression(
    subtractExpressions(raiseToPower(root, TWO), raiseToPower(subtractExpressions(sum, root), TWO)),
  );
  return getTerms(margin).every((term) => isNonNegativeOnDomain(term));
}

/** Extends `isNonNegative` by the sums that antiderivatives contain, and by `assumptions`, which are non-negative. */
export function isNonNegativeOnDomain(expression: Expression, assumptions: readonly Expression[] = []): boolean {
  if (isNonNegative(expression)) return true;
  if (!hasFreeVariables(expression)) return false;
  const exceedsAssumption = assumptions.some((assumption) => {
    const difference = subtractExpressions(expression, assumption);
    return difference.kind === 'number' && difference.value.gte(0);
  });
  if (exceedsAssumption) return true;
  if (expression.kind === 'power') return isNonNegativeOnDomain(expression.base, assumptions);
  if (expression.kind !== 'sum' && expression.kind !== 'product') return false;
  if (getChildren(expression).every((child) => isNonNegativeOnDomain(child, assumptions))) return true;
  return expression.kind === 'sum' && (isDefiniteTrinomial(expression.terms) || isDominatedByRoot(expression));
}

/** The sign of a constant. With parameters, the sign of the leading term when they are all positive. */
export function isAssumedNegative(expression: Expression): boolean {
  if (!hasFreeVariables(expression)) return computeSign(expression) === -1;
  if (expression.kind === 'sum') return isAssumedNegative(expression.terms[0]);
  if (expression.kind === 'product') return expression.factors.filter(isAssumedNegative).length % 2 === 1;
  return expression.kind === 'power' && !isNonNegativeOnDomain(expression) && isAssumedNegative(expression.base);
}

/** Lists the operands that are non-negative wherever `expression` is real. */
export function listNonNegativeOperands(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap((node) => {
    if (isCallTo(node, 'ln', 'log')) return [node.args[0]];
    if (isCallTo(node, 'asin', 'acos', 'atanh'))
      return [addExpressions(ONE, node.args[0]), subtractExpressions(ONE, node.args[0])];
    const { base, exponent } = splitRationalPower(node);
    return exponent.d % 2n === 0n ? [base] : [];
  });
}

/** Takes each factor of known sign out of `abs` and `sign`, given that each of `assumptions` is non-negative. */
export function simplifySigns(expression: Expression, assumptions: readonly Expression[] = []): Expression {
  function evaluateAtFactor(name: 'abs' | 'sign', factor: Expression): Expression | null {
    if (isNonNegativeOnDomain(factor, assumptions)) return name === 'abs' ? factor : ONE;
    const { base, exponent } = splitPower(factor);
    if (getInteger(exponent) === null || !isNonNegativeOnDomain(negateExpression(base), assumptions)) return null;
    return name === 'abs' ? raiseToPower(negateExpression(base), exponent) : NEGATIVE_ONE;
  }

  return rewriteBottomUp(expression, (node) => {
    const { base, exponent } = splitRationalPower(node);
    if (base !== node && isCallTo(base, 'sign'))
      return exponent.d % 2n === 1n ? raiseToInteger(base, Number(exponent.n % 2n)) : null;
    if (!isCallTo(node, 'abs', 'sign')) return null;
    const factors = isNonNegativeOnDomain(node.args[0], assumptions) ? node.args : getFactors(node.args[0]);
    const values = factors.map((factor) => evaluateAtFactor(node.name, factor));
    const undecided = createProduct(...factors.filter((_, index) => values[index] === null));
    const isReciprocal = undecided.kind === 'power' && equalsNumber(undecided.exponent, -1);
    const undecidedValue = isReciprocal
      ? invertExpression(createCall(node.name, undecided.base))
      : createCall(node.name, undecided);
    return multiplyExpressions(
      ...values.filter((value) => value !== null),
      equalsNumber(undecided, 1) ? ONE : undecidedValue,
    );
  });
}

/** Returns `ln(abs(argument))`, without `abs` where it changes nothing or `argument` is complex. */
export function createRealLogarithm(argument: Expression): Expression {
  const needsAbsoluteValue = !containsConstant(argument, 'i') && !isNonNegativeOnDomain(argument);
  return createCall('ln', needsAbsoluteValue ? createCall('abs', argument) : argument);
}

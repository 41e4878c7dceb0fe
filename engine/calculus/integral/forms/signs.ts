import { isNonNegative } from '@/engine/algebra/non-negative';
import { expandExpression } from '@/engine/algebra/polynomial';
import { createCall, createNumber, NEGATIVE_ONE, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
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
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { partitionFactors, raiseToInteger, splitRationalPower } from './terms';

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
  function findFactorSign(factor: Expression): Expression | null {
    if (isNonNegativeOnDomain(factor, assumptions)) return ONE;
    return isNonNegativeOnDomain(negateExpression(factor), assumptions) ? NEGATIVE_ONE : null;
  }

  return rewriteBottomUp(expression, (node) => {
    if (node.kind === 'power' && isCallTo(node.base, 'sign') && node.exponent.kind === 'number') {
      const { n: numerator, d: denominator } = node.exponent.value;
      return denominator % 2n === 1n ? raiseToInteger(node.base, Number(numerator % 2n)) : null;
    }
    if (!isCallTo(node, 'abs', 'sign')) return null;
    const [argument] = node.args;
    if (isNonNegativeOnDomain(argument, assumptions)) return node.name === 'abs' ? argument : ONE;
    const [decided, undecided] = partitionFactors(argument, (factor) => findFactorSign(factor) !== null);
    return multiplyExpressions(
      ...getFactors(decided).flatMap((factor) => findFactorSign(factor) ?? []),
      node.name === 'abs' ? decided : ONE,
      equalsNumber(undecided, 1) ? ONE : createCall(node.name, undecided),
    );
  });
}

/** Returns `ln(abs(argument))`, without `abs` where it changes nothing or `argument` is complex. */
export function createRealLogarithm(argument: Expression): Expression {
  const needsAbsoluteValue = !containsConstant(argument, 'i') && !isNonNegativeOnDomain(argument);
  return createCall('ln', needsAbsoluteValue ? createCall('abs', argument) : argument);
}

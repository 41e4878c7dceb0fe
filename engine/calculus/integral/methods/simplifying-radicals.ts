import { isRadical } from '@/engine/algebra/expression-kinds';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { estimateDegree, isPolynomialIn, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { listSumFactors } from '@/engine/algebra/product-form';
import { listRadicals } from '@/engine/algebra/radicals';
import { listNonNegativeOperands, simplifySigns } from '@/engine/algebra/signs';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { isRatioCall } from '@/engine/algebra/trigonometry/ratios';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createNumber } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, raiseToPower, takeSquareRoot } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { partitionFactors, splitConstantFactor, splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Takes the perfect powers and the denominator out of a root of a rational function. */
function simplifyRadical(node: Expression, variable: string): Expression | null {
  const { base, exponent } = splitRationalPower(node);
  if (exponent.d === 1n || !isRationalIn(base, variable) || estimateDegree(base, variable) <= 1) return null;
  const { numerator, denominator } = combineFractions(base);
  const factored = divideExpressions(factorToProduct(numerator), factorToProduct(denominator));
  const powers = getFactors(splitConstantFactor(factored, variable).dependent).map(splitRationalPower);
  const outerExponent = createNumber(exponent);
  if (powers.every((power) => power.exponent.equals(1))) {
    // An odd root of `x*(a+b*x^n)` splits into the two factors of a binomial differential.
    const parts = partitionFactors(factored, (factor) => factor.kind === 'symbol' && exponent.d % 2n === 1n);
    return multiplyExpressions(...parts.map((part) => raiseToPower(expandExpression(part), outerExponent)));
  }
  if (exponent.d % 2n === 1n)
    return multiplyExpressions(...getFactors(factored).map((factor) => raiseToPower(factor, outerExponent)));

  const roots = powers.map((power) =>
    raiseToPower(createCall('abs', power.base), createNumber(power.exponent.div(exponent.d).floor())),
  );
  const extracted = multiplyExpressions(...roots);
  const radicand = expandExpression(divideExpressions(factored, raiseToPower(extracted, createNumber(exponent.d))));
  return multiplyExpressions(
    raiseToPower(extracted, createNumber(getNumerator(exponent))),
    raiseToPower(radicand, outerExponent),
  );
}

/** Applies the identities that shorten a radicand, as in an arc length: `sqrt(1+sinh(x)^2)` is `cosh(x)`. */
function simplifyTrigonometricRadicand(node: Expression): Expression | null {
  if (!isRadical(node) || node.base.kind !== 'sum' || !containsNode(node.base, isRatioCall)) return null;
  const radicand = simplifyExpression(node.base);
  return raiseToPower(selectSimplest([node.base, expandExpression(radicand)]), node.exponent);
}

/** Applies `sqrt(p)*sqrt(q) = sqrt(p*q)`, which holds wherever the left side is real. */
function mergeSquareRoots(term: Expression, variable: string): Expression {
  const radicands = getFactors(term)
    .map(splitRationalPower)
    .filter(({ base, exponent }) => exponent.d === 2n && isPolynomialIn(base, variable))
    .map(({ base }) => base);
  if (radicands.length < 2) return term;
  const cofactor = divideExpressions(term, multiplyExpressions(...radicands.map(takeSquareRoot)));
  if (listSumFactors(cofactor).some((sum) => listRadicals(sum, variable).length > 0)) return term;
  return multiplyExpressions(cofactor, takeSquareRoot(expandExpression(multiplyExpressions(...radicands))));
}

export function integrateBySimplifyingRadicals(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const simplified = rewriteBottomUp(
    integrand,
    (node) => simplifyTrigonometricRadicand(node) ?? simplifyRadical(node, variable),
  );
  return (
    continueWithRewrite(
      problem,
      'integralSimplifyRadical',
      simplifySigns(simplified, listNonNegativeOperands(simplified)),
    ) ?? continueWithRewrite(problem, 'integralMergeRadicals', mergeSquareRoots(integrand, variable))
  );
}

import { evaluateExact } from '@/engine/algebra/exact-value';
import { HYPERBOLIC_RATIOS, readRatio } from '@/engine/algebra/trigonometry/sine-cosine';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import {
  createEquation,
  createSum,
  createSymbol,
  INFINITY,
  NEGATIVE_INFINITY,
  ONE_HALF,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { partitionFactors } from '@/engine/expression/split';
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, containsNode, listDistinct } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { measureLongestLiteral } from '@/engine/numeric/refine';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { hasBounds, mapIntegral } from '../interval';
import { verifyDefiniteIntegral } from '../numeric-value';
import { applyDefiniteFormula, continueWithIntegral, isDivergent } from '../steps';
import type { DefiniteProblem } from '../types';

const MAX_RATE_DIGIT_COUNT = 1.5;

/** True for a function such as `e^(-1000*x^2)`, which can equal a constant to all checked digits at every sample. */
function isSteep(node: Expression): boolean {
  const isExponentialType =
    (node.kind === 'power' && hasFreeVariables(node.exponent)) || readRatio(node, HYPERBOLIC_RATIOS) !== null;
  return isExponentialType && measureLongestLiteral(node) > MAX_RATE_DIGIT_COUNT;
}

function areEquivalent(left: Expression, right: Expression): boolean {
  return areIdentical(left, right) || (!containsNode(left, isSteep) && verifyEquivalence(left, right) === 'verified');
}

function reflectExpression(expression: Expression, variable: string, boundSum: Expression): Expression {
  return evaluateExact(replaceVariable(expression, variable, subtractExpressions(boundSum, createSymbol(variable))));
}

/** Replaces the factor `weight` by its value at the midpoint, if it and its reflection add up to a constant. */
function averageWeight(problem: DefiniteProblem, weight: Expression, boundSum: Expression): Derivation | null {
  const { integrand, variable } = problem;
  if (!containsVariable(weight, variable)) return null;
  const terms = [weight, reflectExpression(weight, variable, boundSum)];
  const weightSum = addExpressions(...terms);
  const constant = evaluateExact(replaceVariable(weightSum, variable, divideExpressions(boundSum, TWO)));
  if (constant.kind === 'undefined' || !areEquivalent(weightSum, constant)) return null;
  if (equalsNumber(constant, 0))
    return applyDefiniteFormula(
      problem,
      equalsNumber(boundSum, 0) ? 'definiteOddFunction' : 'definiteOddAboutMidpoint',
      ZERO,
    );
  return continueWithIntegral(
    problem,
    { integrand: multiplyExpressions(ONE_HALF, constant, divideExpressions(integrand, weight)) },
    { ruleId: 'definiteReflection', explanation: [createEquation(createSum(...terms), constant), 'gives'] },
  );
}

/** Uses the reflection `x → a+b-x` on the whole integrand, or on the factors that the reflection changes. */
export function applySymmetry(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable, lowerBound, upperBound, bindParameters } = problem;
  const boundSum = hasBounds(problem, NEGATIVE_INFINITY, INFINITY) ? ZERO : addExpressions(lowerBound, upperBound);
  if (getInfinitySign(boundSum) !== 0) return null;
  const [, changedPart] = partitionFactors(integrand, (factor) =>
    areEquivalent(factor, reflectExpression(factor, variable, boundSum)),
  );
  const derivation = findFirstResult(listDistinct([changedPart, integrand]), (weight) =>
    averageWeight(problem, weight, boundSum),
  );
  if (derivation === null || isDivergent(derivation)) return null;
  // The argument needs the integral to converge, which only a converged quadrature shows here.
  const verification = verifyDefiniteIntegral(mapIntegral(problem, bindParameters), bindParameters(derivation.result));
  return verification === 'verified' ? derivation : null;
}

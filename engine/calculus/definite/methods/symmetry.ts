import { evaluateExact } from '@/engine/algebra/exact-value';
import { partitionFactors } from '@/engine/algebra/patterns/terms';
import { HYPERBOLIC_RATIOS, readRatio } from '@/engine/algebra/patterns/trigonometry';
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
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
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

/**
 * Uses the reflection `x → a+b-x`. When it leaves a factor `g` unchanged, and the other factor `w` and its reflection
 * add up to a constant, `w` can be replaced by its value at the midpoint. An odd integrand is the case where that is 0.
 */
export function applySymmetry(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable, lowerBound, upperBound, bindParameters } = problem;
  const boundSum = hasBounds(problem, NEGATIVE_INFINITY, INFINITY) ? ZERO : addExpressions(lowerBound, upperBound);
  if (getInfinitySign(boundSum) !== 0) return null;
  function reflectExpression(expression: Expression): Expression {
    return evaluateExact(replaceVariable(expression, variable, subtractExpressions(boundSum, createSymbol(variable))));
  }

  const [symmetricPart, weight] = partitionFactors(integrand, (factor) =>
    areEquivalent(factor, reflectExpression(factor)),
  );
  if (!containsVariable(weight, variable)) return null;
  const weightSum = addExpressions(weight, reflectExpression(weight));
  const constant = evaluateExact(replaceVariable(weightSum, variable, divideExpressions(boundSum, TWO)));
  if (constant.kind === 'undefined' || !areEquivalent(weightSum, constant)) return null;

  const identity = createEquation(createSum(weight, reflectExpression(weight)), constant);
  const derivation = equalsNumber(constant, 0)
    ? applyDefiniteFormula(
        problem,
        equalsNumber(boundSum, 0) ? 'definiteOddFunction' : 'definiteOddAboutMidpoint',
        ZERO,
      )
    : continueWithIntegral(
        problem,
        { integrand: multiplyExpressions(ONE_HALF, constant, symmetricPart) },
        { ruleId: 'definiteReflection', explanation: [identity, 'gives'] },
      );
  if (derivation === null || isDivergent(derivation)) return null;
  // The argument needs the integral to converge, which only a converged quadrature shows here.
  return verifyDefiniteIntegral(mapIntegral(problem, bindParameters), bindParameters(derivation.result)) === 'verified'
    ? derivation
    : null;
}

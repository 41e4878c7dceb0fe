import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isExponential } from '@/engine/algebra/compositions';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSum, markChanged, NEGATIVE_ONE, ONE } from '@/engine/expression/create';
import { equalsNumber, getFactors, isCallTo } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { createIntegral, createScaledIntegral } from '../notation';
import { applyFormula } from '../steps';
import type { IntegrationProblem } from '../types';
import { chooseParts } from './parts';

/** True when the second derivative of `factor` is a constant multiple of `factor`. */
function isSelfReproducing(factor: Expression, variable: string): boolean {
  if (isCallTo(factor, 'sin', 'cos', 'sinh', 'cosh')) return estimateDegree(factor.args[0], variable) === 1;
  return isExponential(factor, variable) && estimateDegree(factor.exponent, variable) === 1;
}

/** Integrates a product such as `e^x*sin(x)` by parts twice, and solves for the integral, which reappears. */
export function integrateByCyclicParts(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const factors = getFactors(integrand);
  if (factors.length !== 2 || !factors.every((factor) => isSelfReproducing(factor, variable))) return null;
  const first = chooseParts(problem, factors[1], factors[0]);
  if (first === null) return null;
  const [u, vDerivative] = [first.uDerivative, first.v].map((factor) => splitConstantFactor(factor, variable));
  const second = chooseParts(problem, u.dependent, vDerivative.dependent);
  if (second === null) return null;

  const firstRemainder = multiplyExpressions(NEGATIVE_ONE, first.uDerivative, first.v);
  const secondPart = multiplyExpressions(u.constant, vDerivative.constant, second.integratedPart);
  const secondRemainder = multiplyExpressions(u.constant, vDerivative.constant, second.uDerivative, second.v);
  const divisor = factorOutCommonFactor(subtractExpressions(ONE, divideExpressions(secondRemainder, integrand)));
  if (equalsNumber(divisor, 0) || containsVariable(divisor, variable)) return null;
  const integratedPart = factorOutCommonFactor(subtractExpressions(first.integratedPart, secondPart));
  const solution = applyFormula(problem, 'integralSolveForIntegral', divideExpressions(integratedPart, divisor));

  function createPartsStep(...terms: Expression[]): DerivationStep {
    return createStep('integrationByParts', createEquation(createIntegral(integrand, variable), createSum(...terms)));
  }
  const secondTerms = [negateExpression(secondPart), createScaledIntegral(secondRemainder, variable)];
  return {
    result: solution.result,
    steps: [
      first.step,
      createPartsStep(markChanged(createSum(first.integratedPart, createScaledIntegral(firstRemainder, variable)))),
      second.step,
      createPartsStep(first.integratedPart, ...secondTerms.map(markChanged)),
      ...solution.steps,
    ],
  };
}

import { isExponential } from '@/engine/algebra/compositions';
import { takeLogarithm } from '@/engine/algebra/logarithms';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createPower, createSymbol, E, markChanged, ONE, ZERO } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { substituteVariable } from '@/engine/expression/substitute';
import { containsVariable } from '@/engine/expression/variables';

import { createIntegral } from '../notation';
import { applyFormula, continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Integrates a product such as `2^x*e^(3*x)`, which is a constant multiple of its own derivative. */
export function integrateExponentialProduct(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const factors = getFactors(integrand);
  if (factors.length < 2 || !factors.every((factor) => isExponential(factor, variable))) return null;
  const logarithm = addExpressions(
    ...factors.map(({ base, exponent }) => multiplyEachTerm(exponent, takeLogarithm(base))),
  );
  const rate = differentiateExpression(logarithm, variable);
  if (containsVariable(rate, variable)) return null;
  const [valueAtZero, valueAtOne] = [ZERO, ONE].map((point) => substituteVariable(integrand, variable, point));
  const base = divideExpressions(valueAtOne, valueAtZero);
  if (base.kind === 'number')
    return continueWithRewrite(
      problem,
      'simplifyIntegrand',
      multiplyExpressions(valueAtZero, raiseToPower(base, createSymbol(variable))),
    );
  return prependStep(
    createStep('integralCommonBase', createIntegral(markChanged(createPower(E, logarithm)), variable)),
    applyFormula(problem, 'integralOfScaledExp', divideExpressions(integrand, rate)),
  );
}

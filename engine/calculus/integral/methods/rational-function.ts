import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { hasNestedFraction, writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { deriveDecomposition } from '@/engine/algebra/partial-fractions/decompose';
import { estimateDegree, isPolynomialIn, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { dividePolynomials } from '@/engine/algebra/polynomial/divide';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { splitPower } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitQuotient } from '@/engine/expression/split';

import { createIntegral } from '../notation';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Writes a rational function as one fraction, divides when it is improper, and splits it into partial fractions. */
export function integrateRationalFunction(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  if (integrand.kind === 'sum' || !isRationalIn(integrand, variable)) return null;
  const { numerator, denominator } = splitQuotient(integrand);
  if (!isPolynomialIn(numerator, variable) || !isPolynomialIn(denominator, variable))
    return hasNestedFraction(integrand)
      ? continueWithRewrite(problem, 'integralOneFraction', writeAsSingleFraction(integrand))
      : null;
  if (estimateDegree(numerator, variable) >= estimateDegree(denominator, variable)) {
    const { quotient, remainder } = dividePolynomials(numerator, denominator, variable);
    const mixedForm = addExpressions(quotient, divideExpressions(factorOutCommonFactor(remainder), denominator));
    return continueWithRewrite(problem, 'integralLongDivision', mixedForm);
  }
  const decomposition = deriveDecomposition(integrand, variable);
  if (decomposition === null) return null;
  const { result: fractions, steps: substeps } = decomposition;
  if (fractions.kind === 'sum') {
    const derivation = problem.integrate(fractions);
    const line = createIntegral(markChanged(fractions), variable);
    return derivation && prependStep(createStep('integralPartialFractions', line, { substeps }), derivation);
  }
  const { base } = splitPower(splitQuotient(splitConstantFactor(fractions, variable).dependent).denominator);
  const isReduced = estimateDegree(base, variable) < estimateDegree(splitPower(denominator).base, variable);
  return isReduced ? continueWithRewrite(problem, 'integralFactorDenominator', fractions) : null;
}

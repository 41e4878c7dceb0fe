import { isExponential } from '@/engine/algebra/compositions';
import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { linearizeProducts, readSinusoidPower } from '@/engine/algebra/trigonometry/polynomials';
import { CIRCULAR_RATIOS, listAngles } from '@/engine/algebra/trigonometry/sine-cosine';
import type { Derivation } from '@/engine/derivation/types';
import { getFactors } from '@/engine/expression/inspect';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Integrates powers and products of sines and cosines, also when a polynomial or an exponential multiplies them. */
export function integrateByProductToSum(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const powers = getFactors(integrand)
    .filter((factor) => !isPolynomialIn(isExponential(factor, variable) ? factor.exponent : factor, variable))
    .map(readSinusoidPower);
  if (!powers.every((power) => power !== null) || powers.reduce((degree, { exponent }) => degree + exponent, 0n) < 2n)
    return null;
  const hasOneAngle = listAngles(integrand, variable, CIRCULAR_RATIOS).length === 1;
  return continueWithRewrite(
    problem,
    hasOneAngle ? 'integralPowerReduction' : 'integralProductToSum',
    linearizeProducts(integrand),
  );
}

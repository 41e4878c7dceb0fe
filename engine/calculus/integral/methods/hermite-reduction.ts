import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { reduceFractionModulo } from '@/engine/algebra/polynomial/divide';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';

import { readPartialFraction } from '../partial-fraction';
import { continueWithReduction } from '../steps';
import type { IntegrationProblem } from '../types';

/** Up to this degree of the denominator, a textbook uses partial fractions instead. */
const MAX_PARTIAL_FRACTION_DEGREE = 4;

/** Lowers the power of a square-free denominator `q`: `∫P/q^k = B/q^(k-1) + ∫R/q^(k-1)`. */
export function integrateByHermiteReduction(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const fraction = readPartialFraction(integrand, variable);
  if (fraction === null || fraction.multiplicity === 1) return null;
  const { numerator, factor, multiplicity } = fraction;
  const degree = estimateDegree(factor, variable);
  if (degree === 1 || degree * multiplicity <= MAX_PARTIAL_FRACTION_DEGREE) return null;
  const denominator = multiplyExpressions(createNumber(1 - multiplicity), differentiateExpression(factor, variable));
  const integratedPart = multiplyExpressions(
    factorOutCommonFactor(reduceFractionModulo({ numerator, denominator }, factor, variable)),
    raiseToInteger(factor, 1 - multiplicity),
  );
  return continueWithReduction(problem, {
    ruleId: 'integralHermiteReduction',
    integratedPart,
    remainingIntegrand: writeAsSingleFraction(
      subtractExpressions(integrand, differentiateExpression(integratedPart, variable)),
    ),
  });
}

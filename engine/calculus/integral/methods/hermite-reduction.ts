import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { writeAsSingleFraction } from '@/engine/algebra/single-fraction';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { isPolynomialIn, reduceFractionModulo } from '../forms/polynomials';
import { partitionFactors, raiseToInteger, splitRationalPower } from '../forms/terms';
import { continueWithReduction } from '../steps';
import type { IntegrationProblem } from '../types';

/** The fraction `numerator/factor^multiplicity` of two polynomials. */
export interface PartialFraction {
  numerator: Expression;
  factor: Expression;
  multiplicity: number;
}

export function readPartialFraction(term: Expression, variable: string): PartialFraction | null {
  const [numerator, power] = partitionFactors(term, (factor) => isPolynomialIn(factor, variable));
  const { base, exponent } = splitRationalPower(power);
  const isFraction = exponent.d === 1n && exponent.lt(0) && isPolynomialIn(base, variable);
  return isFraction ? { numerator, factor: base, multiplicity: Number(exponent.n) } : null;
}

/** Lowers the power of an irreducible denominator `q`: `∫P/q^k = B/q^(k-1) + ∫R/q^(k-1)`. */
export function integrateByHermiteReduction(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const fraction = readPartialFraction(integrand, variable);
  if (fraction === null || fraction.multiplicity === 1) return null;
  const { numerator, factor, multiplicity } = fraction;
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

import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { expandExpression } from '@/engine/algebra/polynomial';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createSum, TWO } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { findFirstResult } from '../attempt';
import { listRadicals } from '../forms/radicals';
import { getExponentOf, splitRationalPower } from '../forms/terms';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Returns `sum` with the sign of its first square root changed, or null when it has none. */
function findConjugate(sum: Expression, variable: string): Expression | null {
  const radicals = listRadicals(sum, variable);
  if (sum.kind !== 'sum' || radicals.length === 0 || radicals.some(({ index }) => index !== 2)) return null;
  const rootTerms = sum.terms.filter((term) => getExponentOf(term, radicals[0].radicand).d === 2n);
  return rootTerms.length === 0 ? null : subtractExpressions(sum, multiplyExpressions(TWO, createSum(...rootTerms)));
}

/** Removes a square root from a sum in the denominator: `1/(p+sqrt(q)) = (p-sqrt(q))/(p^2-q)`. */
export function integrateByConjugate(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const rationalized = findFirstResult(getFactors(integrand), (factor) => {
    const { base, exponent } = splitRationalPower(factor);
    const conjugate = exponent.d === 1n && exponent.lt(0) ? findConjugate(base, variable) : null;
    if (conjugate === null) return null;
    const norm = factorOutCommonFactor(expandExpression(multiplyExpressions(base, conjugate)));
    const replacement = raiseToPower(divideExpressions(norm, conjugate), createNumber(exponent));
    return multiplyExpressions(divideExpressions(integrand, factor), replacement);
  });
  return rationalized && continueWithRewrite(problem, 'integralConjugate', rationalized);
}

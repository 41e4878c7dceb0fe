import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { listRadicals } from '@/engine/algebra/radicals';
import { findConjugate } from '@/engine/algebra/values/conjugate';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, normalizeNode, raiseToPower } from '@/engine/expression/normal-form';
import { splitRationalPower } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

function hasOnlySquareRoots(sum: Expression, variable: string): boolean {
  const radicals = listRadicals(sum, variable);
  return radicals.length > 0 && radicals.every(({ index }) => index === 2);
}

/** Removes a square root from a sum in the denominator: `1/(p+sqrt(q)) = (p-sqrt(q))/(p^2-q)`. */
export function integrateByConjugate(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const rationalized = findFirstResult(getFactors(integrand), (factor) => {
    const { base, exponent } = splitRationalPower(factor);
    const isDenominator = base.kind === 'sum' && exponent.d === 1n && exponent.lt(0);
    const conjugate = isDenominator && hasOnlySquareRoots(base, variable) ? findConjugate(base) : null;
    if (conjugate === null) return null;
    const norm = factorOutCommonFactor(expandExpression(multiplyExpressions(base, conjugate)));
    const replacement = raiseToPower(divideExpressions(norm, normalizeNode(conjugate)), createNumber(exponent));
    return multiplyExpressions(divideExpressions(integrand, factor), replacement);
  });
  return rationalized && continueWithRewrite(problem, 'integralConjugate', rationalized);
}

import { evaluateExact } from '@/engine/algebra/exact-value';
import type { DefiniteIntegral } from '@/engine/calculus/definite/types';
import { createDifference } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { findRealZeros } from '@/engine/solve/real-zeros';
import { collectDomainConditions } from '@/engine/verify/domain';

/** Lists the zeros of denominators and of logarithms' arguments between the bounds, inclusive. Null when unknown. */
export function listSingularPoints({
  integrand,
  variable,
  lowerBound,
  upperBound,
}: DefiniteIntegral): Expression[] | null {
  const zeros = collectDomainConditions(integrand)
    .filter(({ operator }) => operator === '≠' || operator === '>' || operator === '<')
    .filter((condition) => containsVariable(condition, variable))
    .map(({ left, right }) =>
      findRealZeros(evaluateExact(createDifference(left, right)), variable, lowerBound, upperBound),
    );
  return zeros.every((points) => points !== null) ? zeros.flat() : null;
}

import { createPower, createProduct, markChanged } from '@/engine/expression/create';
import { getFactors, getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import type { LimitSearch } from './types';

/**
 * Replaces and marks each factor of `expression` for which `findEquivalent` returns a function whose ratio to that
 * factor tends to 1. This keeps the limit, also under an exponent that has a finite limit.
 */
export function replaceEquivalentFactors(
  expression: Expression,
  search: LimitSearch,
  findEquivalent: (factor: Expression) => Expression | null,
): Expression {
  const factors = getFactors(expression).map((factor) => {
    if (!containsVariable(factor, search.approach.variable)) return factor;
    if (factor.kind !== 'power') {
      const equivalent = findEquivalent(factor);
      return equivalent === null ? factor : markChanged(equivalent);
    }
    const exponentLimit = search.findValue(factor.exponent);
    if (exponentLimit === null || getInfinitySign(exponentLimit) !== 0) return factor;
    return createPower(replaceEquivalentFactors(factor.base, search, findEquivalent), factor.exponent);
  });
  return createProduct(...factors);
}

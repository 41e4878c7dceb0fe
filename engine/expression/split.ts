import { createProduct } from './create';
import { getFactors } from './inspect';
import { negateExpression, raiseToPower } from './normal-form';
import type { Expression, PowerNode } from './types';
import { containsVariable } from './variables';

/** Splits a term in normal form into the factors that are free of `variable` and the others. */
export function splitConstantFactor(
  term: Expression,
  variable: string,
): { constant: Expression; dependent: Expression } {
  const factors = getFactors(term);
  return {
    constant: createProduct(...factors.filter((factor) => !containsVariable(factor, variable))),
    dependent: createProduct(...factors.filter((factor) => containsVariable(factor, variable))),
  };
}

function hasNegativeExponent(factor: Expression): factor is PowerNode {
  return factor.kind === 'power' && factor.exponent.kind === 'number' && factor.exponent.value.s < 0n;
}

/** Splits a term in normal form at its fraction bar, without the CAS. The rational coefficient stays in `numerator`. */
export function splitQuotient(term: Expression): { numerator: Expression; denominator: Expression } {
  const factors = getFactors(term);
  const divisors = factors
    .filter(hasNegativeExponent)
    .map(({ base, exponent }) => raiseToPower(base, negateExpression(exponent)));
  return {
    numerator: createProduct(...factors.filter((factor) => !hasNegativeExponent(factor))),
    denominator: createProduct(...divisors),
  };
}

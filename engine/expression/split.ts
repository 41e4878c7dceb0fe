import type Fraction from 'fraction.js';

import { createProduct, createSum, ONE, ZERO } from './create';
import { getFactors, getTerms } from './inspect';
import { addExpressions, negateExpression, raiseToPower } from './normal-form';
import { areIdentical } from './traverse';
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

/** Splits `expression` into the terms that are free of `variable` and the others. */
export function splitConstantTerm(
  expression: Expression,
  variable: string,
): { constant: Expression; dependent: Expression } {
  const terms = getTerms(expression.kind === 'product' ? addExpressions(expression) : expression);
  return {
    constant: createSum(...terms.filter((term) => !containsVariable(term, variable))),
    dependent: createSum(...terms.filter((term) => containsVariable(term, variable))),
  };
}

/** Returns the product of the factors that satisfy `predicate`, and the product of the others. */
export function partitionFactors(
  term: Expression,
  predicate: (factor: Expression) => boolean,
): [matching: Expression, others: Expression] {
  const factors = getFactors(term);
  return [
    createProduct(...factors.filter(predicate)),
    createProduct(...factors.filter((factor) => !predicate(factor))),
  ];
}

/** Reads a factor as a rational power; `e^x` is `(e^x)^1`. */
export function splitRationalPower(factor: Expression): { base: Expression; exponent: Fraction } {
  return factor.kind === 'power' && factor.exponent.kind === 'number'
    ? { base: factor.base, exponent: factor.exponent.value }
    : { base: factor, exponent: ONE.value };
}

/** Returns the rational exponent of `base` among the factors of `term`, which is 0 when it is absent. */
export function getExponentOf(term: Expression, base: Expression): Fraction {
  const powers = getFactors(term).map(splitRationalPower);
  return powers.find((power) => areIdentical(power.base, base))?.exponent ?? ZERO.value;
}

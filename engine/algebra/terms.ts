/** Structural operations on normal form that sums and products share. None of them calls the CAS. */
import type Fraction from 'fraction.js';

import { createNumber, createProduct, createSum, NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { getFactors, getTerms } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

export function raiseToInteger(base: Expression, exponent: number): Expression {
  return exponent === 0 ? ONE : raiseToPower(base, createNumber(exponent));
}

export function invertExpression(expression: Expression): Expression {
  return raiseToPower(expression, NEGATIVE_ONE);
}

export function multiplyEachTerm(sum: Expression, factor: Expression): Expression {
  return addExpressions(...getTerms(sum).map((term) => multiplyExpressions(term, factor)));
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

export function listDistinct(expressions: readonly Expression[]): Expression[] {
  return [...new Map(expressions.map((expression) => [getStructuralKey(expression), expression])).values()];
}

/** Adds and cancels fractions as a textbook does: by factoring, with the lowest common denominator. */
import { replaceGenerators } from '@/engine/cas/generators';
import { mayHaveCommonFactor } from '@/engine/cas/sample-point';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { partitionFactors, splitQuotient } from '@/engine/expression/split';
import { getStructuralKey } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { extractCommonFactor, factorEachSum, factorOutCommonFactor } from '../common-factor';
import { isRationalIn } from '../polynomial/degree-bound';
import { expandExpression, isExpanded } from '../polynomial/expand';
import { factorOverRationals } from '../polynomial/factor';
import { listSumFactors, mapSumFactors, splitIntegerQuotient } from '../product-form';

/** Factors each of `sums` that has a factor in common with another, wherever it occurs in `products`. */
function exposeSharedFactors(products: readonly Expression[], sums: readonly SumNode[]): readonly Expression[] {
  const sumsByKey = new Map(sums.map((sum) => [getStructuralKey(sum), sum]));
  if (sumsByKey.size < 2) return products;
  const { expressions: polynomials, restoreGenerators } = replaceGenerators([...sumsByKey.values()]);
  const factoredSums = new Map<string, Expression>();
  for (const [index, key] of [...sumsByKey.keys()].entries()) {
    const polynomial = polynomials[index];
    if (!polynomials.some((other) => other !== polynomial && mayHaveCommonFactor([polynomial, other]))) continue;
    factoredSums.set(key, factorEachSum(restoreGenerators(factorOverRationals(polynomial))));
  }
  return products.map((product) => mapSumFactors(product, (sum) => factoredSums.get(getStructuralKey(sum)) ?? sum));
}

function listDenominatorSums(product: Expression): SumNode[] {
  return listSumFactors(splitQuotient(product).denominator);
}

/** Factors the denominators of `terms` as far as their lowest common denominator needs. */
export function factorSharedDenominators(terms: readonly Expression[]): readonly Expression[] {
  return exposeSharedFactors(terms, terms.flatMap(listDenominatorSums));
}

function isImproperRadical(factor: Expression): boolean {
  if (factor.kind !== 'power' || factor.base.kind !== 'sum' || factor.exponent.kind !== 'number') return false;
  return factor.exponent.value.gt(1);
}

/** Also writes `(x+1)^(3/2)` as `x*sqrt(x+1)+sqrt(x+1)`, so that like terms are collected. */
function expandNumerator(numerator: Expression): Expression {
  const expansion = expandExpression(numerator);
  if (expansion.kind !== 'sum' || !expansion.terms.flatMap(getFactors).some(isImproperRadical)) return expansion;
  const { expressions, restoreGenerators } = replaceGenerators([expansion]);
  return expandExpression(restoreGenerators(expandExpression(expressions[0])));
}

function addOverCommonDenominator(sum: SumNode): Expression {
  const { commonFactor, cofactor } = extractCommonFactor(
    factorSharedDenominators(sum.terms.map(writeAsSingleFraction)),
  );
  const numerator = factorOutCommonFactor(expandNumerator(cofactor));
  // A squared radical can release a new denominator, as sqrt(1+1/(x+1))^2 does.
  return multiplyExpressions(
    commonFactor,
    mapSumFactors(numerator, (factor) => (isExpanded(factor) ? factor : addOverCommonDenominator(factor))),
  );
}

/**
 * Writes `expression` as a product of powers of expanded polynomials, in lowest terms. Only polynomials that share a
 * factor are factored. Calls, radicals and constants act as further variables.
 */
export function writeAsSingleFraction(expression: Expression): Expression {
  const product = mapSumFactors(expression, addOverCommonDenominator);
  const sums = listSumFactors(product);
  if (sums.length < 2 || listDenominatorSums(product).length === 0) return product;
  return exposeSharedFactors([product], sums)[0];
}

/**
 * Writes `expression` as one fraction in lowest terms. `numerator` is expanded; `denominator` is a product of powers of
 * expanded polynomials. Calls, radicals and constants act as further variables.
 */
export function combineFractions(expression: Expression): { numerator: Expression; denominator: Expression } {
  const { numerator, denominator } = splitIntegerQuotient(writeAsSingleFraction(expression));
  return { numerator: expandExpression(numerator), denominator };
}

export function hasNestedFraction(term: Expression): boolean {
  return getFactors(term).some((factor) => {
    const { base, exponent } = splitPower(factor);
    if (base.kind !== 'sum' || getInteger(exponent) === null) return false;
    return base.terms.some((inner) => hasFreeVariables(splitQuotient(inner).denominator) || hasNestedFraction(inner));
  });
}

/** Writes the rational factors of `term` as one cancelled fraction, and keeps the other factors. */
export function flattenRationalFunction(term: Expression, variable: string): Expression {
  const [rationalPart, rest] = partitionFactors(term, (factor) => isRationalIn(factor, variable));
  return multiplyExpressions(writeAsSingleFraction(rationalPart), rest);
}

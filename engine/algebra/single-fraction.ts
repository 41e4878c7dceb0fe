/** Adds and cancels fractions as a textbook does: by factoring, with the lowest common denominator. */
import { replaceGenerators } from '@/engine/cas/generators';
import { mayHaveCommonFactor } from '@/engine/cas/sample-point';
import { getFactors } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { getStructuralKey } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';

import { extractCommonFactor, factorEachSum, factorOutCommonFactor } from './common-factor';
import { expandExpression, factorOverRationals, isExpanded } from './polynomial';
import { listSumFactors, mapSumFactors } from './product-form';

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

/** The ways to write one rational function of generators: expanded, as one fraction, and factored. */
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createProduct, NEGATIVE_ONE } from '@/engine/expression/create';
import { getFactors, getInteger, hasNegativeCoefficient, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, negateExpression } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { splitQuotient } from '@/engine/expression/split';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { factorEachSum } from '../common-factor';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction } from '../expression-kinds';
import { writeAsSingleFraction } from '../fractions/single-fraction';
import { expandExpression, isExpanded } from '../polynomial/expand';
import { estimateExpansionSize } from '../polynomial/expansion-size';
import { factorToProduct } from '../polynomial/factor';
import { listSumFactors, mapSumFactors } from '../product-form';
import { applyRule } from '../steps/derivation';
import { evaluateKnownValues } from '../values/known-values';

import { measureComplexity, selectSimplest } from './complexity';

/** A sum is expanded up to this size, because its terms may cancel. That is less likely with many generators. */
const MAX_SUM_TERM_COUNT = 150;
const MAX_SPARSE_SUM_TERM_COUNT = 40;
const MAX_DENSE_GENERATOR_COUNT = 2;
/** The expansion of a single product is shorter only when it has very few terms. */
const MAX_PRODUCT_TERM_COUNT = 12;
const MAX_EXPANDED_NODE_COUNT = 400;
/** The library is slow to factor a long polynomial in several generators. */
const MAX_MULTIVARIATE_TERM_COUNT = 6;
const MAX_TRANSCENDENTAL_TERM_COUNT = 3;
const MAX_FRACTION_GROWTH = 3;

function hasFewGenerators(expression: Expression): boolean {
  return (
    estimateExpansionSize(expression).generatorKeys.length <= MAX_DENSE_GENERATOR_COUNT ||
    isRationalFunction(expression)
  );
}

function hasSmallExpansion(expression: Expression): boolean {
  if (countNodes(expression) > MAX_EXPANDED_NODE_COUNT) return false;
  const { termCount } = estimateExpansionSize(expression);
  if (expression.kind !== 'sum') return termCount <= MAX_PRODUCT_TERM_COUNT;
  return termCount <= (hasFewGenerators(expression) ? MAX_SUM_TERM_COUNT : MAX_SPARSE_SUM_TERM_COUNT);
}

/** Expands `expression` when that can shorten it. */
export function expandIfSmall(expression: Expression): Expression {
  return hasSmallExpansion(expression) ? expandExpression(expression) : expression;
}

/** Writes `expression` as one fraction, and in lowest terms unless that takes a large expansion. */
export function combineIfSmall(expression: Expression): Expression {
  const product = factorEachSum(expression);
  return listSumFactors(product).every(hasSmallExpansion) ? writeAsSingleFraction(expression) : product;
}

function factorShortSum(sum: SumNode): Expression {
  const maxTermCount = isRationalFunction(sum) ? MAX_MULTIVARIATE_TERM_COUNT : MAX_TRANSCENDENTAL_TERM_COUNT;
  const isShort =
    (sum.terms.length <= maxTermCount && !isNumericConstant(sum)) ||
    estimateExpansionSize(sum).generatorKeys.length === 1;
  return isShort && isExpanded(sum) ? factorToProduct(sum) : sum;
}

/** Writes `expression` as a product of irreducible factors, unless that takes a large expansion. */
export function factorIfSmall(expression: Expression): Expression {
  return mapSumFactors(combineIfSmall(expression), factorShortSum);
}

/** Merges the factors of a radicand into its radical, as in (x^2-1)/sqrt(1-x^2) = -sqrt(1-x^2). */
function mergeIntoRadicals(product: Expression): Expression {
  if (listSumFactors(product).length === 0) return product;
  const candidates = getFactors(product).flatMap((factor) => {
    if (factor.kind !== 'power' || factor.base.kind !== 'sum' || getInteger(factor.exponent) !== null) return [];
    const radicand = factor.base;
    return [combineIfSmall(radicand), factorIfSmall(radicand)].flatMap((factoredRadicand) => [
      multiplyExpressions(divideExpressions(product, factoredRadicand), radicand),
      divideExpressions(multiplyExpressions(product, factoredRadicand), radicand),
    ]);
  });
  const simplest = selectSimplest([product, ...candidates]);
  return simplest === product ? product : mergeIntoRadicals(simplest);
}

/** Moves a leading minus sign into a bracket where that is shorter, as in -(x-1)/(x+1) = (1-x)/(x+1). */
export function absorbMinusSign(product: Expression): Expression {
  if (!hasNegativeCoefficient(product)) return product;
  const candidates = listSumFactors(product).map((negatedSum) =>
    mapSumFactors(product, (sum) => (sum === negatedSum ? createProduct(NEGATIVE_ONE, negateExpression(sum)) : sum)),
  );
  return selectSimplest([product, ...candidates]);
}

/** Chooses between the expanded and the factored form, for the numerator and the denominator of `fraction` apart. */
export function shortenFraction(fraction: Expression): Expression {
  const { numerator, denominator } = splitQuotient(mergeIntoRadicals(fraction));
  if (listSumFactors(fraction).some((sum) => !isExpanded(sum))) return fraction;
  // A polynomial by itself is simplified when it is expanded, so only a fraction is factored.
  const [factoredNumerator, factoredDenominator] = [numerator, denominator].map((part) =>
    denominator.kind === 'number' ? part : mapSumFactors(part, factorShortSum),
  );
  const { coefficient, rest } = splitCoefficient(numerator);
  const expandedNumerator = divideExpressions(
    expandIfSmall(multiplyExpressions(createNumber(getNumerator(coefficient)), rest)),
    createNumber(coefficient.d),
  );
  const quotient = divideExpressions(
    selectSimplest([numerator, factoredNumerator, expandedNumerator]),
    selectSimplest([
      denominator,
      factoredDenominator,
      ...(listSumFactors(denominator).length > 1 ? [expandIfSmall(denominator)] : []),
    ]),
  );
  const factoredQuotient = mergeIntoRadicals(divideExpressions(factoredNumerator, factoredDenominator));
  return selectSimplest([quotient, factoredQuotient].map(absorbMinusSign));
}

/** Names what `combineIfSmall` does to `expression`. */
export function getCombiningRule(expression: Expression): RuleId {
  if (!hasSymbolicDenominator(expression)) return isExpanded(expression) ? 'takeOutCommonFactor' : 'expandAndCollect';
  return listSumFactors(expression).some(hasSymbolicDenominator) ? 'writeAsSingleFraction' : 'cancelSharedFactors';
}

export function getDenominatorDegree(term: Expression): number {
  return estimateExpansionSize(splitQuotient(term).denominator).totalDegree;
}

/** A fraction in lowest terms is preferred even when it is somewhat longer, as for (x^3-y^3)/(x^2-y^2). */
export function isComparablyShort(fraction: Expression, original: Expression): boolean {
  return measureComplexity(fraction) <= MAX_FRACTION_GROWTH * measureComplexity(original);
}

export function listRationalForms(derivation: Derivation): Derivation[] {
  const { result } = derivation;
  if (listSumFactors(result).length === 0) return [derivation];
  const fraction = applyRule(derivation, getCombiningRule(result), () =>
    evaluateKnownValues(shortenFraction(combineIfSmall(result))),
  );
  const isCancelled = getDenominatorDegree(fraction.result) < getDenominatorDegree(result);
  if (isCancelled && isRationalFunction(result) && isComparablyShort(fraction.result, result)) return [fraction];
  return [
    derivation,
    applyRule(derivation, 'expandAndCollect', () => evaluateKnownValues(expandIfSmall(result))),
    fraction,
  ];
}

import { replaceGenerators } from '@/engine/cas/generators';
import { expandWithCas } from '@/engine/cas/polynomial';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createProduct } from '@/engine/expression/create';
import { getFactors, getTerms, splitPower } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, normalizeNode, raiseToPower } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { expandByConvolution } from './convolution';
import { countPartialProducts, listPartialProducts, MAX_PARTIAL_PRODUCT_COUNT, readPowerOfSum } from './distribute';
import { estimateExpansionSize } from './expansion-size';

const MAX_EXPANDED_TERM_COUNT = 3000;
const MAX_EXPANDED_DIGIT_COUNT = 1_000_000;

export function isExpanded(expression: Expression): boolean {
  return getTerms(expression).every((term) => countPartialProducts(term) === 1);
}

function expandLargeTerm(term: Expression): Expression {
  const { termCount, digitCount } = estimateExpansionSize(term);
  if (termCount > MAX_EXPANDED_TERM_COUNT || termCount * digitCount > MAX_EXPANDED_DIGIT_COUNT)
    throw new UnsolvedError('tooLarge');
  const sumFactors = getFactors(term).filter((factor) => readPowerOfSum(factor) !== null);
  const otherFactors = getFactors(term).filter((factor) => !sumFactors.includes(factor));
  const { expressions, restoreGenerators } = replaceGenerators([createProduct(...sumFactors)]);
  const expansion = expandByConvolution(expressions[0]) ?? expandWithCas(expressions[0]);
  // The library leaves a power unexpanded when it exceeds its own limit on partial products.
  if (expansion === null || !isExpanded(expansion)) throw new UnsolvedError('tooLarge');
  return addExpressions(
    ...getTerms(expansion).map((part) => multiplyExpressions(restoreGenerators(part), ...otherFactors)),
  );
}

function expandTerm(term: Expression): Expression {
  const productCount = countPartialProducts(term);
  if (productCount === 1) return term;
  if (productCount > MAX_PARTIAL_PRODUCT_COUNT) return expandLargeTerm(term);
  return addExpressions(
    ...listPartialProducts(getFactors(term)).map((factors) => multiplyExpressions(...factors.map(normalizeNode))),
  );
}

function expandSumFactors(term: Expression): Expression {
  const factors = getFactors(term).map((factor) => {
    const power = readPowerOfSum(factor);
    if (power === null || isExpanded(power.sum)) return factor;
    return raiseToPower(expandExpression(power.sum), splitPower(factor).exponent);
  });
  return multiplyExpressions(...factors);
}

/**
 * Multiplies out products and positive integer powers of sums. Denominators, radicands, exponents and the arguments of
 * calls stay as they are. Throws `UnsolvedError` when the result would be too large.
 */
export function expandExpression(expression: Expression): Expression {
  if (isExpanded(expression)) return expression;
  const terms = getTerms(expression).map((term) => (isExpanded(term) ? term : expandTerm(expandSumFactors(term))));
  // A product of radicals can leave a new bracket, as in y*sqrt(x+1)*sqrt(x+1).
  return expandExpression(addExpressions(...terms));
}

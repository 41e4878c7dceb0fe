import { deriveDefiniteIntegral } from '@/engine/calculus/definite/derive';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/limit/smoothness';
import { recoverFromMathError } from '@/engine/derivation/errors';
import {
  createApproximation,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  INFINITY,
  ONE,
  ZERO,
} from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { approximateExpression, convertToNumericOnly } from '@/engine/numeric/approximate';
import { addLeadingTerms, approximateSeries } from '@/engine/numeric/series-sum';

import { isFreeOfOscillation, testConvergence } from './convergence';
import { splitIntoParts } from './linearity';
import { readSinusoidalTerm } from './sinusoid';
import type { IndexRange } from './types';

/** The orders of the derivatives in the Euler-Maclaurin formula, with the divisor of each. */
const CORRECTIONS = [
  { order: 0, divisor: 2 },
  { order: 1, divisor: -12 },
  { order: 3, divisor: 720 },
  { order: 5, divisor: -30240 },
];

/** Extrapolates the partial sums. This is cheap, but fails for a term with a logarithm. */
export function extrapolateSum(
  term: Expression,
  { index, lowerBound }: IndexRange,
  digitCount: number,
): Expression | null {
  const firstIndex = getInteger(lowerBound);
  const frequency = readSinusoidalTerm(term, index)?.frequency;
  return firstIndex === null ? null : approximateSeries({ term, index, firstIndex, digitCount }, frequency);
}

/** Replaces the tail by its integral and the Euler-Maclaurin corrections, the last of which bounds the error. */
function integrateTail(term: Expression, { index, lowerBound }: IndexRange, digitCount: number): Expression | null {
  const firstIndex = getInteger(lowerBound);
  const isMonotonic =
    isSmooth(term, index) && isFreeOfOscillation(term, { variable: index, point: INFINITY, direction: -1 });
  const head = isMonotonic && firstIndex !== null ? addLeadingTerms({ term, index, firstIndex, digitCount }) : null;
  if (head === null) return null;
  const tailStart = createNumber(head.nextIndex);
  const integral = recoverFromMathError(
    () =>
      deriveDefiniteIntegral(
        { integrand: term, variable: index, lowerBound: tailStart, upperBound: INFINITY },
        { angleMode: 'RAD', precision: digitCount },
      ).result,
  );
  if (integral?.kind !== 'value') return null;
  const derivatives = [term];
  const corrections = CORRECTIONS.map(({ order, divisor }) => {
    while (derivatives.length <= order)
      derivatives.push(differentiateExpression(derivatives[derivatives.length - 1], index));
    return createQuotient(replaceVariable(derivatives[order], index, tailStart), createNumber(divisor));
  });
  const error = createProduct(createApproximation(ZERO.value, ONE.value), corrections[corrections.length - 1]);
  return approximateExpression(createSum(head.sum, integral.value, ...corrections, error), digitCount)?.real ?? null;
}

function estimateWholeSum(term: Expression, range: IndexRange, digitCount: number): Expression | null {
  return extrapolateSum(term, range, digitCount) ?? integrateTail(term, range, digitCount);
}

/** Returns the value of a series that is known to converge, to at most `digitCount` digits. */
export function estimateSum(term: Expression, range: IndexRange, digitCount: number): Expression | null {
  const wholeSum = estimateWholeSum(term, range, digitCount);
  const parts = wholeSum === null ? splitIntoParts(term, range.index) : [];
  if (parts.length < 2) return wholeSum;
  const sums = parts.map(({ constant, dependent }) => {
    const sum = testConvergence(dependent, range)?.result ? estimateWholeSum(dependent, range, digitCount) : null;
    return sum && multiplyExpressions(constant, sum);
  });
  return sums.every((sum) => sum !== null) ? convertToNumericOnly(addExpressions(...sums)) : null;
}

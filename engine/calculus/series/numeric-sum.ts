import { deriveDefiniteIntegral } from '@/engine/calculus/definite/derive';
import { isSmooth } from '@/engine/calculus/smoothness';
import { recoverFromMathError } from '@/engine/derivation/errors';
import { createNumber, createSum, INFINITY } from '@/engine/expression/create';
import { getInteger } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';
import { approximateSeries, approximateSumLessTailIntegral } from '@/engine/numeric/series-sum';

import { isFreeOfOscillation } from './convergence/sequence';
import { testConvergence } from './convergence/test-convergence';
import { createIndexApproach } from './index-range';
import { splitIntoParts } from './methods/linearity';
import { readSinusoidalTerm } from './sinusoidal-term';
import type { IndexRange } from './types';

/** Extrapolates the partial sums. This is cheap, but fails for a term with a logarithm. */
export function extrapolateSum(
  term: Expression,
  { index, lowerBound }: IndexRange,
  digitCount: number,
): Expression | null {
  const firstIndex = getInteger(lowerBound);
  const frequency = readSinusoidalTerm(term, index)?.frequency;
  return firstIndex === null || getFreeVariables(term).length > 1
    ? null
    : approximateSeries({ term, index, firstIndex, digitCount }, frequency);
}

/** Estimates the tail by its integral, which suits any smooth, monotonic term. */
function integrateTail(term: Expression, { index, lowerBound }: IndexRange, digitCount: number): Expression | null {
  const firstIndex = getInteger(lowerBound);
  const isMonotonic = isSmooth(term, index) && isFreeOfOscillation(term, createIndexApproach(index));
  const head =
    isMonotonic && firstIndex !== null ? approximateSumLessTailIntegral({ term, index, firstIndex, digitCount }) : null;
  if (head === null) return null;
  const tailStart = createNumber(head.tailStart);
  const integral = recoverFromMathError(
    () =>
      deriveDefiniteIntegral(
        { integrand: term, variable: index, lowerBound: tailStart, upperBound: INFINITY },
        { angleMode: 'RAD', precision: digitCount },
      ).result,
  );
  if (integral?.kind !== 'value') return null;
  return convertToNumericOnly(createSum(head.value, integral.value));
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

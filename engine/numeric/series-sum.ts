import Fraction from 'fraction.js';

import type { ApproximationNode, Expression } from '@/engine/expression/types';

import { convertBallToApproximation } from './approximate';
import {
  addBalls,
  type Ball,
  containsZero,
  convertIntegerToBall,
  divideBalls,
  getLowerMagnitude,
  getUpperMagnitude,
  multiplyBalls,
  subtractBalls,
  ZERO_BALL,
} from './ball';
import { isProvenReal } from './complex-ball';
import { evaluateBall } from './evaluate';
import { measureLongestLiteral } from './refine';

const MAX_HEAD_TERM_COUNT = 5000;

function listTerms(
  term: Expression,
  index: string,
  firstIndex: bigint,
  count: number,
  precision: number,
): Ball[] | null {
  const terms: Ball[] = [];
  for (let offset = 0n; offset < count; offset += 1n) {
    const value = evaluateBall(term, { precision, bindings: new Map([[index, new Fraction(firstIndex + offset)]]) });
    if (typeof value === 'string' || !isProvenReal(value)) return null;
    terms.push(value.real);
  }
  return terms;
}

/** Levin's u-transform of the last `order + 1` partial sums of `terms`. */
function accelerateSum(terms: readonly Ball[], order: number, precision: number): Ball | null {
  const headCount = terms.length - order - 1;
  let partialSum = terms.slice(0, headCount).reduce((sum, term) => addBalls(sum, term, precision), ZERO_BALL);
  let [numerator, denominator] = [ZERO_BALL, ZERO_BALL];
  let signedBinomial = 1n;
  for (const [offset, term] of terms.slice(headCount).entries()) {
    if (containsZero(term)) return null;
    partialSum = addBalls(partialSum, term, precision);
    const weight = divideBalls(
      convertIntegerToBall(signedBinomial * BigInt(headCount + offset + 1) ** BigInt(order - 2), precision),
      term,
      precision,
    );
    numerator = addBalls(numerator, multiplyBalls(weight, partialSum, precision), precision);
    denominator = addBalls(denominator, weight, precision);
    signedBinomial = (signedBinomial * BigInt(offset - order)) / BigInt(offset + 1);
  }
  return containsZero(denominator) ? null : divideBalls(numerator, denominator, precision);
}

/**
 * Estimates the sum of a convergent series twice, from disjoint runs of its terms. Returns null unless the estimates
 * agree to `digitCount` digits.
 */
export function approximateSeries(
  term: Expression,
  index: string,
  firstIndex: bigint,
  digitCount: number,
): ApproximationNode | null {
  // The terms may peak near the largest number in `term`, so the extrapolation starts beyond it.
  const headCount = Math.ceil(2 * 10 ** measureLongestLiteral(term));
  if (headCount > MAX_HEAD_TERM_COUNT) return null;
  const order = digitCount + 4;
  const precision = digitCount + Math.ceil(order * (1 + Math.log10(headCount + order)));
  const terms = listTerms(term, index, firstIndex, headCount + 2 * (order + 1), precision);
  if (terms === null) return null;
  const [firstEstimate, secondEstimate] = [terms.slice(0, -order - 1), terms].map((run) =>
    accelerateSum(run, order, precision),
  );
  if (firstEstimate === null || secondEstimate === null) return null;
  const logError = getUpperMagnitude(subtractBalls(firstEstimate, secondEstimate, precision));
  return logError > getLowerMagnitude(secondEstimate) - digitCount
    ? null
    : convertBallToApproximation({ ...secondEstimate, logRadius: logError + 1 });
}

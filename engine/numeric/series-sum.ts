import Fraction from 'fraction.js';

import { createCall, createDifference, createQuotient, ONE, ONE_HALF } from '@/engine/expression/create';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { ApproximationNode, Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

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
import { sumBalls } from './ball-sum';
import { isProvenReal } from './complex-ball';
import { evaluateBall } from './evaluate';
import { measureLongestLiteral } from './refine';
import { compileRealFunction } from './sample';

interface NumericSeries {
  term: Expression;
  index: string;
  firstIndex: bigint;
  digitCount: number;
}

const MAX_HEAD_TERM_COUNT = 5000;
/** The methods other than Levin's gain digits in proportion to the index at which they start. */
const HEAD_TERMS_PER_DIGIT = 12;

/** The terms may peak near the largest constant in `term`, so this many of them are added one by one. */
function countHeadTerms(term: Expression): number {
  const constants = listSubexpressions(term)
    .filter((node) => !hasFreeVariables(node))
    .map((node) => Math.abs(compileRealFunction(node, [])()) || 0);
  return Math.ceil(2 * Math.max(10 ** measureLongestLiteral(term), ...constants));
}

function listTerms({ term, index, firstIndex }: NumericSeries, count: number, precision: number): Ball[] | null {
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
  let partialSum = sumBalls(terms.slice(0, headCount), precision);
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

/** Each pass of S + (second difference of S)/(2 - 2*cos(frequency)) removes the leading oscillation of the partial sums S. */
function filterOscillation(
  terms: readonly Ball[],
  frequency: Expression,
  passCount: number,
  precision: number,
): Ball | null {
  const gain = evaluateBall(createQuotient(ONE_HALF, createDifference(ONE, createCall('cos', frequency))), {
    precision,
  });
  if (typeof gain === 'string') return null;
  let sums = [sumBalls(terms.slice(0, -2 * passCount), precision)];
  for (const term of terms.slice(-2 * passCount)) sums.push(addBalls(sums[sums.length - 1], term, precision));
  while (sums.length > 1) {
    const secondDifferences = listDifferences(listDifferences(sums, precision), precision);
    sums = sums
      .slice(1, -1)
      .map((sum, offset) => addBalls(sum, multiplyBalls(gain.real, secondDifferences[offset], precision), precision));
  }
  return sums[0];
}

function listDifferences(values: readonly Ball[], precision: number): Ball[] {
  return values.slice(1).map((value, offset) => subtractBalls(value, values[offset], precision));
}

/** Lists 1/2, -1/12, 1/24, …, the coefficients of x/ln(1+x) after the constant. */
function listGregoryCoefficients(count: number): Fraction[] {
  const coefficients = [new Fraction(1)];
  for (let order = 1; order <= count; order += 1) {
    const terms = coefficients.map((value, index) => value.div((order - index + 1) * (-1) ** (order - index + 1)));
    coefficients.push(terms.reduce((sum, term) => sum.add(term)));
  }
  return coefficients.slice(1);
}

/**
 * Returns the sum of a series less the integral of its term from `tailStart` on. Gregory's formula gives that from the
 * differences of the terms at `tailStart`, and its last correction bounds the error.
 */
export function approximateSumLessTailIntegral(
  series: NumericSeries,
): { value: ApproximationNode; tailStart: bigint } | null {
  const { digitCount } = series;
  const headCount = Math.max(countHeadTerms(series.term), HEAD_TERMS_PER_DIGIT * digitCount);
  const precision = 2 * digitCount;
  const terms = headCount > MAX_HEAD_TERM_COUNT ? null : listTerms(series, headCount + digitCount, precision);
  if (terms === null) return null;
  let differences = terms.slice(headCount);
  const corrections = listGregoryCoefficients(digitCount).map(({ s, n, d }) => {
    const [numerator, denominator] = [s * n, d].map((integer) => convertIntegerToBall(integer, precision));
    const correction = divideBalls(multiplyBalls(differences[0], numerator, precision), denominator, precision);
    differences = listDifferences(differences, precision);
    return correction;
  });
  const sum = sumBalls([...terms.slice(0, headCount), ...corrections], precision);
  const logRadius = Math.max(sum.logRadius, getUpperMagnitude(corrections[digitCount - 1])) + 1;
  const value = convertBallToApproximation({ ...sum, logRadius });
  return value && { value, tailStart: series.firstIndex + BigInt(headCount) };
}

/**
 * Estimates the sum of a convergent series twice, from different runs of its terms. Returns null unless the estimates
 * agree to `digitCount` digits. `frequency` is that of a sine or cosine among the factors of the term.
 */
export function approximateSeries(series: NumericSeries, frequency?: Expression): ApproximationNode | null {
  const { digitCount } = series;
  // A slow oscillation needs proportionally more terms.
  const oscillationRate =
    frequency === undefined ? Infinity : 2 * Math.abs(Math.sin(compileRealFunction(frequency, [])() / 2));
  const headCount = Math.max(
    countHeadTerms(series.term),
    Math.ceil((HEAD_TERMS_PER_DIGIT * digitCount) / oscillationRate),
  );
  if (headCount > MAX_HEAD_TERM_COUNT) return null;
  const order = digitCount + 4;
  const precision = digitCount + Math.ceil(order * (1 + Math.log10(headCount + order)));
  const terms = listTerms(series, headCount + 2 * (order + 1), precision);
  if (terms === null) return null;
  const [firstEstimate, secondEstimate] = [terms.slice(0, -order - 1), terms].map((run) =>
    frequency === undefined
      ? accelerateSum(run, order, precision)
      : filterOscillation(run, frequency, order, precision),
  );
  if (firstEstimate === null || secondEstimate === null) return null;
  const logError = getUpperMagnitude(subtractBalls(firstEstimate, secondEstimate, precision));
  return logError > getLowerMagnitude(secondEstimate) - digitCount
    ? null
    : convertBallToApproximation({ ...secondEstimate, logRadius: logError + 1 });
}

import type Fraction from 'fraction.js';

import { UnsolvedError } from '@/engine/derivation/errors';
import type { RealInterval } from '@/engine/derivation/types';
import { createNumber, INFINITY, NEGATIVE_INFINITY, ZERO } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { approximateExpression } from '@/engine/numeric/approximate';
import { countLiteralDigits } from '@/engine/verify/sampling';

import { requireSolved } from '../context';
import { compareReals, sortDistinctReals } from '../ordering';
import type { Bounds } from '../types';

export const REAL_LINE: Bounds = { lowerBound: NEGATIVE_INFINITY, upperBound: INFINITY };

const TEST_POINT_DIGIT_COUNT = 35;

/** Lists the open intervals into which the ascending `points` divide `bounds`. */
export function listGaps(points: readonly Expression[], bounds: Bounds): Bounds[] {
  const ends = sortDistinctReals([bounds.lowerBound, ...points, bounds.upperBound]);
  return ends.slice(1).map((upperBound, index) => ({ lowerBound: ends[index], upperBound }));
}

export function isSinglePoint({ lowerBound, upperBound }: Bounds): boolean {
  return areIdentical(lowerBound, upperBound);
}

/** Partitions the closed `bounds` into `points`, its own finite ends and the open intervals between them, ascending. */
export function partitionAtPoints(points: readonly Expression[], bounds: Bounds): RealInterval[] {
  const listPoint = (point: Expression) =>
    getInfinitySign(point) === 0
      ? [{ lowerBound: point, upperBound: point, includesLowerBound: true, includesUpperBound: true }]
      : [];
  const gaps = listGaps(points, bounds);
  return [
    ...listPoint(gaps.at(0)?.lowerBound ?? bounds.lowerBound),
    ...gaps.flatMap((gap) => [
      { ...gap, includesLowerBound: false, includesUpperBound: false },
      ...listPoint(gap.upperBound),
    ]),
  ];
}

/** Joins the neighbours among ascending `parts` of one partition. */
export function joinAdjacentIntervals(parts: readonly RealInterval[]): RealInterval[] {
  const intervals: RealInterval[] = [];
  for (const part of parts) {
    const previous = intervals.at(-1);
    if (
      previous &&
      areIdentical(previous.upperBound, part.lowerBound) &&
      (previous.includesUpperBound || part.includesLowerBound)
    )
      intervals[intervals.length - 1] = {
        ...previous,
        upperBound: part.upperBound,
        includesUpperBound: part.includesUpperBound,
      };
    else intervals.push(part);
  }
  return intervals;
}

export function containsPoint(interval: RealInterval, point: Expression): boolean {
  const lowerComparison = compareReals(point, interval.lowerBound);
  if (lowerComparison < 0 || (lowerComparison === 0 && !interval.includesLowerBound)) return false;
  const upperComparison = compareReals(point, interval.upperBound);
  return upperComparison < 0 || (upperComparison === 0 && interval.includesUpperBound);
}

/** Returns a rational on the inner side of `bound`, or null for an infinite one. `direction` points inward. */
function approximateBound(bound: Expression, direction: -1 | 1): Fraction | null {
  if (bound.kind === 'number') return bound.value;
  if (getInfinitySign(bound) !== 0) return null;
  const { midpoint, radius } = requireSolved(
    approximateExpression(bound, TEST_POINT_DIGIT_COUNT + countLiteralDigits(bound)),
  ).real;
  return midpoint.add(radius.mul(direction));
}

/**
 * Returns the single point, or else the decimal inside the open interval that has the fewest digits and is nearest to
 * 0.
 */
export function chooseTestPoint(bounds: Bounds): Expression {
  if (isSinglePoint(bounds)) return bounds.lowerBound;
  const [lower, upper] = [approximateBound(bounds.lowerBound, 1), approximateBound(bounds.upperBound, -1)];
  if (lower && upper && lower.gte(upper)) throw new UnsolvedError('undecidable');
  // The loop ends once the spacing 1/scale is below the width of the interval.
  for (let scale = 1n; ; scale *= 10n) {
    const points = [ZERO.value, lower?.mul(scale).floor().add(1).div(scale), upper?.mul(scale).ceil().sub(1).div(scale)]
      .filter((point) => point !== undefined)
      .filter((point) => !lower?.gte(point) && !upper?.lte(point))
      .sort((left, right) => left.abs().compare(right.abs()));
    if (points.length > 0) return createNumber(points[0]);
  }
}

export function isRealLine({ lowerBound, upperBound }: Bounds): boolean {
  return getInfinitySign(lowerBound) !== 0 && getInfinitySign(upperBound) !== 0;
}

import type { Expression } from '@/engine/expression/types';
import { measureLongestLiteral } from '@/engine/numeric/refine';

import type { SamplePoint } from './sample-points';
import type { Verification } from './types';

/** What double-precision arithmetic suggests about a point. `unknown` covers overflow and non-real values. */
export type Screening = 'agrees' | 'differs' | 'unknown';

interface PointChecks {
  screenPoint(point: SamplePoint): Screening;
  /** Decides with error bounds. */
  verifyPoint(point: SamplePoint): Verification;
}

/** A difference too small for doubles is almost never zero at two unrelated points. */
const AGREEING_POINT_COUNT = 2;
const UNSCREENED_POINT_COUNT = 8;
const MAX_LITERAL_DIGIT_COUNT = 300;

/** Returns the digits that a check adds to its precision, so that it sees an error in the last digit of any literal. */
export function countLiteralDigits(expression: Expression): number {
  return Math.ceil(Math.min(measureLongestLiteral(expression), MAX_LITERAL_DIGIT_COUNT));
}

/** Verifies points in order, until one is refuted or `maxCount` are verified. */
export function verifyPoints(
  points: readonly SamplePoint[],
  maxCount: number,
  verifyPoint: PointChecks['verifyPoint'],
): Verification {
  let verifiedCount = 0;
  for (const point of points) {
    const verification = verifyPoint(point);
    if (verification === 'refuted') return verification;
    if (verification === 'verified') verifiedCount += 1;
    if (verifiedCount === maxCount) break;
  }
  return verifiedCount > 0 ? 'verified' : 'inconclusive';
}

/**
 * Screens all `points` with doubles, which is fast and finds errors of sign, branch and domain. Error bounds then decide
 * each point that differs and a few that agree, so a rounding error never refutes a result.
 */
export function verifyBySampling(
  points: readonly SamplePoint[],
  { screenPoint, verifyPoint }: PointChecks,
): Verification {
  const pointsByScreening: Record<Screening, SamplePoint[]> = { agrees: [], differs: [], unknown: [] };
  for (const point of points) pointsByScreening[screenPoint(point)].push(point);
  const { agrees, differs, unknown } = pointsByScreening;
  const verification = verifyPoints([...differs, ...agrees], differs.length + AGREEING_POINT_COUNT, verifyPoint);
  return verification === 'inconclusive' ? verifyPoints(unknown, UNSCREENED_POINT_COUNT, verifyPoint) : verification;
}

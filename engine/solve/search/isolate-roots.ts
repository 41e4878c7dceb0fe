/** Bisects an interval and discards each part that provably holds no root. */
import type { DoubleInterval } from '@/engine/cas/interval';

import { isProvenRootFree, type SignProver } from './sign-prover';

const MAX_INTERVAL_COUNT = 3000;
const MIN_RELATIVE_WIDTH = 1e-11;
const MONOTONIC_RELATIVE_WIDTH = 0.02;
const MIN_WIDTH = 1e-300;
/** Rounding hides the sign only close to a multiple root. A wider undecided region is an underflow or an identity. */
const MAX_UNDECIDED_RELATIVE_WIDTH = 0.05;

export interface RootRegion extends DoubleInterval {
  /** True when the function is monotonic and changes its sign, so that the region holds exactly one root. */
  readonly isIsolating: boolean;
}

/** Splits at zero first and then geometrically, so that roots of any magnitude are reached in few steps. */
function chooseSplitPoint({ lo, hi }: DoubleInterval): number {
  if (lo < 0 && hi > 0) return 0;
  const [innerEnd, outerEnd] = lo >= 0 ? [lo, hi] : [hi, lo];
  if (innerEnd === 0)
    return Math.sign(outerEnd) * Math.max(MIN_WIDTH, Math.min(Math.abs(outerEnd) / 2, outerEnd * outerEnd));
  return outerEnd / innerEnd > 4
    ? Math.sign(outerEnd) * Math.sqrt(Math.abs(innerEnd)) * Math.sqrt(Math.abs(outerEnd))
    : (lo + hi) / 2;
}

function classifyInterval(
  prover: SignProver,
  interval: DoubleInterval,
): 'rootFree' | 'isolating' | 'undecided' | 'split' {
  if (isProvenRootFree(prover, interval)) return 'rootFree';
  const { lo, hi } = interval;
  if (prover.enclose(interval)?.isContinuous) {
    const [lowerSign, upperSign] = [prover.proveSignAt(lo), prover.proveSignAt(hi)];
    if (lowerSign * upperSign < 0 && prover.proveSignOn(interval, 1) !== 0) return 'isolating';
    // A monotonic part holds at most one root, so splitting it along the edge of the rounding noise gains nothing.
    if (hi - lo < MONOTONIC_RELATIVE_WIDTH * Math.abs(lo) && prover.proveSignOn(interval, 1) !== 0) return 'undecided';
    if (lowerSign === 0 && upperSign === 0 && prover.proveSignAt(lo + (hi - lo) * Math.SQRT1_2) === 0)
      return 'undecided';
  }
  return hi - lo <= Math.max(MIN_WIDTH, MIN_RELATIVE_WIDTH * Math.abs(lo)) ? 'undecided' : 'split';
}

/** Narrows an isolating interval as far as double precision decides the signs. */
function narrowInterval(prover: SignProver, { lo, hi }: DoubleInterval): DoubleInterval {
  const lowerSign = prover.proveSignAt(lo);
  while (hi - lo > Math.max(MIN_WIDTH, MIN_RELATIVE_WIDTH * Math.abs(lo))) {
    const point = chooseSplitPoint({ lo, hi });
    const sign = prover.proveSignAt(point);
    if (sign === 0) break;
    [lo, hi] = sign === lowerSign ? [point, hi] : [lo, point];
  }
  return { lo, hi };
}

/** Lists regions that together hold all roots in `searchInterval`, or returns null when they cannot be separated. */
export function isolateRoots(prover: SignProver, searchInterval: DoubleInterval): RootRegion[] | null {
  const regions: RootRegion[] = [];
  const pendingIntervals = [searchInterval];
  for (const interval of pendingIntervals) {
    const verdict = classifyInterval(prover, interval);
    const isTooWide = interval.hi - interval.lo > MAX_UNDECIDED_RELATIVE_WIDTH * Math.max(1, Math.abs(interval.lo));
    if (pendingIntervals.length > MAX_INTERVAL_COUNT || (verdict === 'undecided' && isTooWide)) return null;
    if (verdict === 'undecided') regions.push({ ...interval, isIsolating: false });
    if (verdict === 'isolating') regions.push({ ...narrowInterval(prover, interval), isIsolating: true });
    if (verdict === 'split') {
      const point = chooseSplitPoint(interval);
      pendingIntervals.push({ lo: interval.lo, hi: point }, { lo: point, hi: interval.hi });
    }
  }
  return regions;
}

/** Sorts `regions`, and joins undecided ones that are no further apart than they are wide. */
export function joinUndecidedRegions(regions: readonly RootRegion[]): RootRegion[] {
  const joinedRegions: RootRegion[] = [];
  for (const region of [...regions].sort((left, right) => left.lo - right.lo)) {
    const previous = joinedRegions.at(-1);
    const isAdjacent =
      previous?.isIsolating === false &&
      !region.isIsolating &&
      2 * (region.lo - previous.hi) <= region.hi - previous.lo;
    if (isAdjacent) joinedRegions[joinedRegions.length - 1] = { ...previous, hi: region.hi };
    else joinedRegions.push(region);
  }
  return joinedRegions;
}

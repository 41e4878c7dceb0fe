import { createCall, createNumber, ONE_HALF } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { type Ball, getLowerMagnitude } from './ball';
import { sumBalls } from './ball-sum';
import { addMagnitudes } from './magnitude';
import { createTanhSinhRule, type Panel, type PanelBounds, type TanhSinhRule } from './quadrature-rule';
import { computeFloor } from './sign';

/** Two coarser sums can agree by chance, so an error estimate counts only from this step on. */
const MAX_TRUSTED_STEP = 1 / 8;
/** A panel that has not converged at this step is bisected. */
const MIN_STEP = 1 / 64;
/** The digits that cancellation between panels may cost before the result has fewer than were asked for. */
const CANCELLATION_DIGIT_COUNT = 5;
const GUARD_DIGIT_COUNT = 8;
const MIN_EVALUATIONS_PER_PANEL = 50;

export interface QuadratureOptions {
  /** Ascending, from bound to bound, with each singularity and narrow peak. No two neighbours are both infinite. */
  points: readonly Expression[];
  digitCount: number;
  maxEvaluationCount: number;
}

function findBisectionPoint({ lowerBound, upperBound }: PanelBounds): Expression {
  const direction = getInfinitySign(lowerBound) + getInfinitySign(upperBound);
  if (direction === 0) return addExpressions(multiplyExpressions(ONE_HALF, addExpressions(lowerBound, upperBound)));
  const origin = direction > 0 ? lowerBound : upperBound;
  const distance = (computeFloor(createCall('abs', origin)) ?? 0n) + 1n;
  return addExpressions(origin, createNumber(BigInt(direction) * distance));
}

function refinePanel(panel: Panel, rule: TanhSinhRule): (Panel | null)[] {
  if (panel.step > MIN_STEP) return [rule.halveStep(panel)];
  const point = findBisectionPoint(panel);
  return [
    rule.createPanel({ lowerBound: panel.lowerBound, upperBound: point }),
    rule.createPanel({ lowerBound: point, upperBound: panel.upperBound }),
  ];
}

function getTrustedError(panel: Panel): number {
  return panel.step > MAX_TRUSTED_STEP ? Infinity : panel.logError;
}

/**
 * Integrates by adaptive tanh-sinh quadrature. The radius of the result is an estimate of its error. Returns null when
 * the integrand is not real, or the sums do not converge within `maxEvaluationCount` evaluations.
 */
export function computeQuadrature(
  integrand: Expression,
  variable: string,
  { points, digitCount, maxEvaluationCount }: QuadratureOptions,
): Ball | null {
  if (points.length * MIN_EVALUATIONS_PER_PANEL > maxEvaluationCount) return null;
  const termDigitCount = digitCount + CANCELLATION_DIGIT_COUNT;
  const precision = termDigitCount + GUARD_DIGIT_COUNT;
  const rule = createTanhSinhRule(integrand, variable, { digitCount: termDigitCount, precision });
  let panels = points.slice(1).map((upperBound, index) => rule.createPanel({ lowerBound: points[index], upperBound }));

  while (panels.every((panel) => panel !== null)) {
    const values = panels.map((panel) => panel.value);
    const total = sumBalls(values, precision);
    const logError = panels.map(getTrustedError).reduce(addMagnitudes);
    // Refinement cannot bring the error below that of the rounding and of the dropped tails.
    const logNoise = 1 + panels.map((panel) => panel.logTail).reduce(addMagnitudes, total.logRadius);
    if (logError <= Math.max(getLowerMagnitude(total) - digitCount, logNoise))
      return { ...total, logRadius: addMagnitudes(logError, logNoise) };
    if (rule.getEvaluationCount() > maxEvaluationCount) return null;
    const worstPanel = panels.reduce((worst, panel) =>
      getTrustedError(panel) > getTrustedError(worst) ? panel : worst,
    );
    panels = panels.flatMap((panel) => (panel === worstPanel ? refinePanel(panel, rule) : [panel]));
  }
  return null;
}

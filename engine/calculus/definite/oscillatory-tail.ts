import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { CIRCULAR_RATIOS, listAngles } from '@/engine/algebra/trigonometry/sine-cosine';
import type { Integral } from '@/engine/calculus/integral/types';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { isSmooth } from '@/engine/calculus/smoothness';
import { createCall, createNumber, INFINITY, PI } from '@/engine/expression/create';
import { equalsNumber, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { partitionFactors } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import {
  addBalls,
  type Ball,
  getUpperMagnitude,
  multiplyBalls,
  ONE_HALF_BALL,
  subtractBalls,
  ZERO_BALL,
} from '@/engine/numeric/ball';
import { computeQuadrature, type QuadratureOptions } from '@/engine/numeric/quadrature';

/** The half-periods that are summed for each digit. Averaging gains about that many digits from them. */
const TERMS_PER_DIGIT = 1.2;
/** The amplitude varies slowly enough for averaging only after this many half-periods. */
const SKIPPED_HALF_PERIOD_COUNT = 12n;

/** Returns the half-period of `amplitude*sin(k*x+c)` or its cosine form, when the amplitude tends to 0 monotonically. */
export function findHalfPeriod({ integrand, variable }: Integral): Expression | null {
  const [sinusoid, amplitude] = partitionFactors(
    integrand,
    (factor) => listAngles(factor, variable, CIRCULAR_RATIOS).length > 0,
  );
  const phase = isCallTo(sinusoid, 'sin', 'cos') ? readLinear(sinusoid.args[0], variable) : null;
  // A smooth elementary function without a trigonometric part is monotonic from some point on.
  if (phase === null || !isSmooth(amplitude, variable)) return null;
  const limit = findLimit(amplitude, variable, INFINITY, -1);
  return limit !== null && equalsNumber(limit, 0)
    ? evaluateExact(createCall('abs', divideExpressions(PI, phase.slope)))
    : null;
}

export function findTailStart(lastFeature: Expression, halfPeriod: Expression): Expression {
  return addExpressions(lastFeature, multiplyExpressions(createNumber(SKIPPED_HALF_PERIOD_COUNT), halfPeriod));
}

interface TailOptions extends Omit<QuadratureOptions, 'points'> {
  start: Expression;
  halfPeriod: Expression;
}

/** Integrates from `start` to infinity as an alternating series of half-periods, summed by Euler's repeated averaging. */
export function integrateOscillatoryTail(
  { integrand, variable }: Integral,
  { start, halfPeriod, ...options }: TailOptions,
): Ball | null {
  const precision = 2 * options.digitCount;
  let partialSums = [ZERO_BALL];
  for (let index = 0; index < TERMS_PER_DIGIT * options.digitCount; index += 1) {
    const points = [index, index + 1].map((count) =>
      addExpressions(start, multiplyExpressions(createNumber(count), halfPeriod)),
    );
    const term = computeQuadrature(integrand, variable, { ...options, points });
    if (term === null) return null;
    partialSums.push(addBalls(partialSums[index], term, precision));
  }
  while (partialSums.length > 2) {
    const sums = partialSums;
    partialSums = sums
      .slice(1)
      .map((sum, index) => multiplyBalls(addBalls(sums[index], sum, precision), ONE_HALF_BALL, precision));
  }
  // The last two averages lie on either side of the sum.
  const [first, second] = partialSums;
  return { ...second, logRadius: getUpperMagnitude(subtractBalls(second, first, precision)) };
}

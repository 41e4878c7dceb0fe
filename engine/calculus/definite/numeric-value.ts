import { getInfinitySign } from '@/engine/expression/inspect';
import type { ApproximationNode, Expression } from '@/engine/expression/types';
import { convertBallToApproximation } from '@/engine/numeric/approximate';
import { addBalls, type Ball, getLowerMagnitude, subtractBalls, ZERO_BALL } from '@/engine/numeric/ball';
import { isProvenNonReal } from '@/engine/numeric/complex-ball';
import { evaluateBall } from '@/engine/numeric/evaluate';
import { computeQuadrature, type QuadratureOptions } from '@/engine/numeric/quadrature';
import { compareValues } from '@/engine/numeric/sign';
import { countLiteralDigits } from '@/engine/verify/sampling';
import type { Verification } from '@/engine/verify/types';

import { reverseIntegral } from './interval';
import { findHalfPeriod, findTailStart, integrateOscillatoryTail } from './oscillatory-tail';
import { listPanelEnds } from './panel-ends';
import type { DefiniteIntegral } from './types';

const GUARD_DIGIT_COUNT = 4;
const MAX_EVALUATION_COUNT = 20_000;
const MIN_ESTABLISHED_DIGIT_COUNT = 3;
const CHECK_OPTIONS = { digitCount: 6, maxEvaluationCount: 700 };
const CHECK_PRECISION = 40;

function integrateNumerically(integral: DefiniteIntegral, options: Omit<QuadratureOptions, 'points'>): Ball | null {
  const order = compareValues(integral.lowerBound, integral.upperBound);
  if (order === 1) return integrateNumerically(reverseIntegral(integral), options);
  if (order !== -1) return order === 0 ? ZERO_BALL : null;
  const { integrand, variable } = integral;
  const points = listPanelEnds(integral);
  const halfPeriod = getInfinitySign(integral.upperBound) > 0 ? findHalfPeriod(integral) : null;
  if (halfPeriod === null) return computeQuadrature(integrand, variable, { ...options, points });
  const start = findTailStart(points[points.length - 2], halfPeriod);
  const head = computeQuadrature(integrand, variable, { ...options, points: [...points.slice(0, -1), start] });
  const tail = head && integrateOscillatoryTail(integral, { ...options, start, halfPeriod });
  return head && tail && addBalls(head, tail, 2 * options.digitCount);
}

/** Returns the value of an integral without parameters, or null when too few digits converge. */
export function approximateIntegral(integral: DefiniteIntegral, precision: number): ApproximationNode | null {
  const value = integrateNumerically(integral, {
    digitCount: Math.max(precision, CHECK_OPTIONS.digitCount) + GUARD_DIGIT_COUNT,
    maxEvaluationCount: MAX_EVALUATION_COUNT,
  });
  const isEstablished = value !== null && value.logRadius <= getLowerMagnitude(value) - MIN_ESTABLISHED_DIGIT_COUNT;
  return isEstablished ? convertBallToApproximation(value) : null;
}

/** Compares the finite constant `value` with a quadrature of an integral without parameters. */
export function verifyDefiniteIntegral(integral: DefiniteIntegral, value: Expression): Verification {
  const estimate = integrateNumerically(integral, CHECK_OPTIONS);
  if (estimate === null) return 'inconclusive';
  const exactValue = evaluateBall(value, { precision: CHECK_PRECISION + countLiteralDigits(value) });
  if (typeof exactValue === 'string') return exactValue === 'undefined' ? 'refuted' : 'inconclusive';
  const logDifference = getLowerMagnitude(subtractBalls(exactValue.real, estimate, CHECK_PRECISION));
  return isProvenNonReal(exactValue) || logDifference > estimate.logRadius + 1 ? 'refuted' : 'verified';
}

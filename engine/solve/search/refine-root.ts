import type Fraction from 'fraction.js';

import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { convertDecimalToFraction } from '@/engine/cas/big-decimal';
import { createApproximation } from '@/engine/expression/create';
import type { ApproximationNode, Expression } from '@/engine/expression/types';
import {
  type Ball,
  containsZero,
  convertFractionToBall,
  divideBalls,
  getBallSign,
  type Sign,
} from '@/engine/numeric/ball';
import { evaluateBall } from '@/engine/numeric/evaluate';

const ESTABLISHED_DIGIT_COUNT = 40;
const WORKING_PRECISION = 60;
/** Near a root of multiplicity k, a function loses k times the digits by which the point agrees with the root. */
const MULTIPLE_ROOT_PRECISION = 200;
const MAX_ITERATION_COUNT = 200;

export interface RealFunction {
  readonly expression: Expression;
  readonly variable: string;
}

export function differentiateFunction({ expression, variable }: RealFunction): RealFunction {
  return { expression: differentiateExpression(expression, variable), variable };
}

/** Raises the precision until the sign is decided. Returns null outside the real domain. */
function evaluateAt({ expression, variable }: RealFunction, point: Fraction): Ball | null {
  let ball: Ball | null = null;
  for (const precision of [WORKING_PRECISION, MULTIPLE_ROOT_PRECISION]) {
    const value = evaluateBall(expression, {
      precision,
      bindings: new Map([[variable, point]]),
      realDomainVariables: [variable],
    });
    ball = typeof value === 'string' ? null : value.real;
    if (value === 'undefined' || (ball !== null && getBallSign(ball) !== null)) break;
  }
  return ball;
}

/** Returns null outside the real domain and where the sign is undecided. */
export function computeSignAt(realFunction: RealFunction, point: Fraction): Sign | null {
  const value = evaluateAt(realFunction, point);
  return value && getBallSign(value);
}

function roundFraction(value: Fraction): Fraction {
  return convertDecimalToFraction(convertFractionToBall(value, WORKING_PRECISION).midpoint);
}

/**
 * Finds a root between `start`, where the function has a sign, and `end`, where it has the other sign or no value, by
 * Newton's method with bisection as its safeguard. Returns null unless a change of sign proves the root.
 */
export function refineRoot(realFunction: RealFunction, start: Fraction, end: Fraction): ApproximationNode | null {
  const derivative = differentiateFunction(realFunction);
  const startSign = computeSignAt(realFunction, start);
  const getRadius = (center: Fraction) => center.abs().div(10n ** BigInt(ESTABLISHED_DIGIT_COUNT));
  let point = start.add(end).div(2);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const [value, slope] = [realFunction, derivative].map((operand) => evaluateAt(operand, point));
    if (value !== null && containsZero(value)) break;
    [start, end] = value !== null && getBallSign(value) === startSign ? [point, end] : [start, point];
    const newtonPoint =
      value === null || slope === null || containsZero(slope)
        ? start
        : point.sub(convertDecimalToFraction(divideBalls(value, slope, WORKING_PRECISION).midpoint));
    const previousPoint = point;
    point = roundFraction(
      newtonPoint.compare(start) * newtonPoint.compare(end) < 0 ? newtonPoint : start.add(end).div(2),
    );
    if (point.sub(previousPoint).abs().mul(100).lt(getRadius(point))) break;
  }
  const radius = getRadius(point);
  const [lowerSign, upperSign] = [point.sub(radius), point.add(radius)].map(
    (bound) => computeSignAt(realFunction, bound) ?? 0,
  );
  return lowerSign * upperSign < 0 ? createApproximation(point, radius) : null;
}

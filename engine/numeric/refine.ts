import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import type { ComplexBall } from './complex-ball';
import { evaluateBall } from './evaluate';
import { readRationalExponent } from './evaluate-power';
import { compileRealFunction } from './sample';

/** One elementary function takes about a fifth of a second at this many digits. */
const MAX_WORKING_PRECISION = 20_000;
/** Cancellation in a Taylor series of order `k` at a literal costs `k` times the digits of that literal. */
const CANCELLATION_ORDER = 4;
/** The largest result of `measureExponentialScale` for which the working precision is raised. */
export const MAX_RESOLVED_SCALE = 1000;

interface RefinementGoal {
  readonly initialPrecision: number;
  /** The digits of cancellation to allow for, beyond those that the literals in the expression can cause. */
  readonly cancellationDigitCount: number;
  isReached(value: ComplexBall): boolean;
}

/** Returns the digit count of the longest number in `expression`, where `10^-40` counts as the number it equals. */
export const measureLongestLiteral = memoizeByNode((node): number => {
  if (node.kind === 'number') return Math.max(estimateLog10(node.value.n), estimateLog10(node.value.d));
  const longestChild = Math.max(0, ...getChildren(node).map(measureLongestLiteral));
  const exponent = node.kind === 'power' && node.base.kind === 'number' ? readRationalExponent(node.exponent) : null;
  if (node.kind !== 'power' || exponent === null) return longestChild;
  const digitCount =
    Math.min(MAX_WORKING_PRECISION, Number(exponent.n / exponent.d)) * measureLongestLiteral(node.base);
  return Math.max(longestChild, digitCount);
});

function measureOwnScale(node: Expression): number {
  const estimateMagnitude = (constant: Expression) => Math.abs(compileRealFunction(constant, [])());
  if (node.kind === 'power') {
    const baseScale = Math.abs(Math.log10(estimateMagnitude(node.base)));
    // A base that is zero or outside the range of doubles has its scale from its own parts.
    return Number.isFinite(baseScale) ? estimateMagnitude(node.exponent) * baseScale : 0;
  }
  const isExponential = isCallTo(node, 'exp', 'sinh', 'cosh', 'tanh', 'sech', 'csch', 'coth');
  return isExponential ? estimateMagnitude(node.args[0]) * Math.LOG10E : 0;
}

/**
 * Returns the largest number of decimal orders by which a constant power in `expression` differs from 1. A hyperbolic
 * function counts as its power of `e`, since `tanh(500)` differs from 1 by about `e^-1000`.
 */
export const measureExponentialScale = memoizeByNode((node): number => {
  const ownScale = hasFreeVariables(node) ? 0 : measureOwnScale(node);
  return Math.max(Number.isNaN(ownScale) ? 0 : ownScale, ...getChildren(node).map(measureExponentialScale));
});

function countCancellingDigits(expression: Expression): number {
  const scale = measureExponentialScale(expression);
  return CANCELLATION_ORDER * Math.max(measureLongestLiteral(expression), scale > MAX_RESOLVED_SCALE ? 0 : scale);
}

/**
 * Doubles the working precision until the value of the constant `expression` reaches `goal`. Returns the last ball
 * when the precision limit comes first, and null when `expression` has no value that the evaluator can bound.
 */
export function refineValue(expression: Expression, goal: RefinementGoal): ComplexBall | null {
  for (let precision = goal.initialPrecision; ; precision *= 2) {
    const value = evaluateBall(expression, { precision });
    if (value === 'undefined' || value === 'unsupported') return null;
    if (value !== 'imprecise' && goal.isReached(value)) return value;
    // No precision narrows the ball of an approximation node.
    const allowance = containsKind(expression, 'approximation') ? goal.initialPrecision : goal.cancellationDigitCount;
    const limit = 2 * goal.initialPrecision + allowance + countCancellingDigits(expression);
    if (precision >= Math.min(limit, MAX_WORKING_PRECISION / 2)) return value === 'imprecise' ? null : value;
  }
}

import { containsKind } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import type { ComplexBall } from './complex-ball';
import { evaluateBall } from './evaluate';
import { readRationalExponent } from './evaluate-power';

/** One elementary function takes about a fifth of a second at this many digits. */
const MAX_WORKING_PRECISION = 20_000;
/** Cancellation in a Taylor series of order `k` at a literal costs `k` times the digits of that literal. */
const CANCELLATION_ORDER = 4;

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
    const limit = 2 * goal.initialPrecision + allowance + CANCELLATION_ORDER * measureLongestLiteral(expression);
    if (precision >= Math.min(limit, MAX_WORKING_PRECISION / 2)) return value === 'imprecise' ? null : value;
  }
}

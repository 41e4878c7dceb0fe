import { isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import { isSmooth } from '@/engine/calculus/smoothness';
import { isFiniteValue } from '@/engine/calculus/values';
import { TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createRational, NEGATIVE_ONE, ONE, PI, TWO, ZERO } from '@/engine/expression/create';
import { getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import type { LimitSearch } from './types';

export interface Oscillator {
  /** The continuous, unbounded argument in which the node is periodic. */
  phase: Expression;
  period: Expression;
  /** Values of `phase`, modulo `period`, at which to compare the expression. */
  samplePhases: readonly Expression[];
  evaluateAt(phase: Expression): Expression;
}

const SAMPLE_ANGLES = [0, 2, 4, 6, 1, 3].map((quarterCount) =>
  multiplyExpressions(createRational(quarterCount, 4), PI),
);

export function readPeriodicNode(node: Expression): Oscillator | null {
  if (isCircularCall(node)) {
    return {
      phase: node.args[0],
      period: TWO_PI,
      samplePhases: SAMPLE_ANGLES,
      evaluateAt: (phase) => createCall(node.name, phase),
    };
  }
  if (isCallTo(node, 'mod') && !hasFreeVariables(node.args[1])) {
    const [phase, period] = node.args;
    return {
      phase,
      period,
      samplePhases: [ZERO, divideExpressions(period, TWO)],
      evaluateAt: (value) =>
        subtractExpressions(value, multiplyExpressions(period, createCall('floor', divideExpressions(value, period)))),
    };
  }
  if (node.kind !== 'power' || node.base.kind !== 'number' || node.base.value.s > 0n) return null;
  const magnitude = raiseToPower(negateExpression(node.base), node.exponent);
  return {
    phase: node.exponent,
    period: TWO,
    samplePhases: [ZERO, ONE],
    evaluateAt: (phase) => multiplyExpressions(raiseToPower(NEGATIVE_ONE, phase), magnitude),
  };
}

function listPeriodicNodes(expression: Expression): Oscillator[] {
  return listSubexpressions(expression).flatMap((node) => readPeriodicNode(node) ?? []);
}

/** Lists the periodic parts of `expression` that run through infinitely many periods near the limit point. */
export function listOscillators(expression: Expression, search: LimitSearch): Oscillator[] {
  return listPeriodicNodes(expression).filter(
    ({ phase }) => isSmooth(phase, search.approach.variable) && getInfinitySign(search.findValue(phase) ?? ZERO) !== 0,
  );
}

/** True when the argument of each periodic part of `expression` is proven to have a finite limit. */
export function hasOnlyConvergentPhases(expression: Expression, search: LimitSearch): boolean {
  return listPeriodicNodes(expression).every(({ phase }) => {
    const limit = search.findValue(phase);
    return limit !== null && isFiniteValue(limit);
  });
}

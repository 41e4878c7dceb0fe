import { evaluateExact } from '@/engine/algebra/exact-value';
import { isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createProduct,
  createRational,
  createSum,
  createSymbol,
  NEGATIVE_ONE,
  ONE,
  PI,
  TWO,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getInfinitySign, getInteger, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName, hasFreeVariables } from '@/engine/expression/variables';

import { decideEqualValues } from '../continuity';
import { isSmooth } from '../smoothness';
import type { LimitSearch } from '../types';

interface Oscillator {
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

function readPeriodicNode(node: Expression): Oscillator | null {
  if (isCircularCall(node)) {
    return {
      phase: node.args[0],
      period: multiplyExpressions(TWO, PI),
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

/** Lists the periodic parts of `expression` that run through infinitely many periods near the limit point. */
export function listOscillators(expression: Expression, search: LimitSearch): Oscillator[] {
  return listSubexpressions(expression)
    .map(readPeriodicNode)
    .filter((oscillator) => oscillator !== null)
    .filter(
      ({ phase }) =>
        isSmooth(phase, search.approach.variable) && getInfinitySign(search.findValue(phase) ?? ZERO) !== 0,
    );
}

/** Returns `expression` at the points where `reference.phase` is `samplePhase` plus a multiple of its period. */
function restrictToPhase(
  expression: Expression,
  variable: string,
  reference: Oscillator,
  samplePhase: Expression,
): Expression {
  const restricted = rewriteBottomUp(expression, (node) => {
    const oscillator = readPeriodicNode(node);
    if (oscillator === null || !containsVariable(node, variable) || !isSmooth(oscillator.phase, variable)) return null;
    const ratio = divideExpressions(
      differentiateExpression(oscillator.phase, variable),
      differentiateExpression(reference.phase, variable),
    );
    const offset = subtractExpressions(oscillator.phase, multiplyExpressions(ratio, reference.phase));
    const periodCount = divideExpressions(multiplyExpressions(ratio, reference.period), oscillator.period);
    if (getInteger(periodCount) === null || containsVariable(offset, variable)) return null;
    return oscillator.evaluateAt(addExpressions(multiplyExpressions(ratio, samplePhase), offset));
  });
  return evaluateExact(restricted);
}

/** A limit does not exist when two sequences that tend to the limit point give different limits. */
export function compareSequences(expression: Expression, search: LimitSearch): Derivation | null {
  const counter = createSymbol(findUnusedName(expression, ['n', 'k', 'm']));
  for (const oscillator of listOscillators(expression, search)) {
    let firstSample: { value: Expression; step: DerivationStep } | null = null;
    for (const samplePhase of oscillator.samplePhases) {
      const value = search.findValue(restrictToPhase(expression, search.approach.variable, oscillator, samplePhase));
      if (value === null) continue;
      const wholePeriods = createProduct(oscillator.period, counter);
      const sequence = createEquation(
        oscillator.phase,
        equalsNumber(samplePhase, 0) ? wholePeriods : createSum(samplePhase, wholePeriods),
      );
      const step = createStep('limitAlongSequence', [
        expression,
        { text: '→', latex: '\\to ' },
        value,
        'where',
        sequence,
      ]);
      firstSample ??= { value, step };
      if (decideEqualValues(firstSample.value, value) === false)
        return { result: UNDEFINED, steps: [firstSample.step, { ...step, ruleId: 'limitAlongOtherSequence' }] };
    }
  }
  return null;
}

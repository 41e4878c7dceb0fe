import { evaluateExact } from '@/engine/algebra/exact-value';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/smoothness';
import { decideEqualValues } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createProduct, createSum, createSymbol, UNDEFINED } from '@/engine/expression/create';
import { equalsNumber, getInteger } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, findUnusedName } from '@/engine/expression/variables';

import { listOscillators, type Oscillator, readPeriodicNode } from '../oscillators';
import type { LimitSearch } from '../types';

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

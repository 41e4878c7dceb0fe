import { findCommonUnit } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import { TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createQuotient, ONE, ONE_HALF } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { listCircularCalls } from '../trigonometry/angles';

/** Lists the period of each circular function of a linear expression in `variable`. */
export function listCallPeriods(expression: Expression, variable: string): Expression[] {
  return listCircularCalls(expression, variable).flatMap((call) => {
    const linear = readLinear(evaluateExact(call.args[0]), variable);
    return linear === null ? [] : evaluateExact(createQuotient(TWO_PI, createCall('abs', linear.slope)));
  });
}

/** Returns a period of `expression` in `variable`, not always the smallest, or null when none is evident. */
export function findPeriod(expression: Expression, variable: string): Expression | null {
  const periods = listCallPeriods(expression, variable);
  const remainder = replaceOutermost(expression, (node) =>
    isCircularCall(node) && readLinear(evaluateExact(node.args[0]), variable) !== null ? ONE : null,
  );
  const frequency = containsVariable(remainder, variable) ? null : findCommonUnit(periods.map(invertExpression));
  if (frequency === null) return null;
  const hasHalfPeriod = listCircularCalls(expression, variable).every((call) => isCallTo(call, 'tan', 'cot'));
  return divideExpressions(hasHalfPeriod ? ONE_HALF : ONE, frequency);
}

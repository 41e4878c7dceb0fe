import { isSmooth } from '@/engine/calculus/smoothness';
import { listVanishingFactors } from '@/engine/calculus/vanishing-factors';
import { createNumber, ONE, UNDEFINED } from '@/engine/expression/create';
import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { normalizeExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { replaceOutermost } from '@/engine/expression/substitute';
import { areIdentical, listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { computeFloor, computeSign } from '@/engine/numeric/sign';

import { listCriticalExpressions } from './critical-points';
import { sampleInside } from './interval';
import { createScanGrid } from './scan';
import type { DefiniteIntegral, DefiniteProblem } from './types';

const MAX_LEVEL_COUNT = 200;

/** Lists the calls to `abs`, `sign` and `floor` in `variable` that have no such call inside them. */
export function listInnermostPiecewiseCalls(expression: Expression, variable: string): CallNode[] {
  return listSubexpressions(expression)
    .filter((node) => isCallTo(node, 'abs', 'sign', 'floor'))
    .filter((call) => containsVariable(call, variable) && isSmooth(call.args[0], variable));
}

/** Lists the expressions at whose zeros `call` changes its formula, or returns null when there are too many. */
export function listSwitchExpressions(call: CallNode, integral: DefiniteIntegral): Expression[] | null {
  const [argument] = call.args;
  if (call.name !== 'floor') return [...listVanishingFactors(argument), ...listCriticalExpressions(argument)];
  const computeValue = compileRealFunction(argument, [integral.variable]);
  const values = createScanGrid(integral).map((point) => Math.floor(computeValue(point)));
  const lowestLevel = Math.min(...values);
  const levelCount = Math.max(...values) - lowestLevel + 2;
  if (!Number.isFinite(levelCount) || levelCount > MAX_LEVEL_COUNT) return null;
  const levels = Array.from({ length: levelCount }, (_, index) => createNumber(lowestLevel + index));
  return [...levels.map((level) => subtractExpressions(argument, level)), ...listCriticalExpressions(argument)];
}

/** Replaces `calls` by their formulas on the interval, inside which none of them may switch. Null when undecided. */
export function selectBranches(
  expression: Expression,
  calls: readonly CallNode[],
  problem: DefiniteProblem,
): Expression | null {
  const selected = replaceOutermost(expression, (node) => {
    const call = calls.find((candidate) => areIdentical(candidate, node));
    if (call === undefined) return null;
    const sample = sampleInside(call.args[0], problem);
    const level = call.name === 'floor' ? computeFloor(sample) : computeSign(sample);
    if (level === null) return UNDEFINED;
    return multiplyEachTerm(call.name === 'abs' ? call.args[0] : ONE, createNumber(level));
  });
  return containsKind(selected, 'undefined') ? null : normalizeExpression(selected);
}

import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep, RealInterval } from '@/engine/derivation/types';
import type { Expression, LogicNode } from '@/engine/expression/types';

import { groupSteps } from '../steps';
import { listCircularCalls } from '../trigonometry/angles';
import type { SolveContext } from '../types';

import { convertIntervalsToLine } from './convert-intervals';
import { chooseTestPoint, containsPoint, joinAdjacentIntervals, partitionAtPoints, REAL_LINE } from './intervals';
import { solveLinearInequality } from './linear';
import { solvePeriodicRelation } from './periodic';
import { solveBySignChart } from './sign-chart';
import { unwrapIsolatedFunction } from './unwrap';

function combineIntervalLists(
  operator: LogicNode['operator'],
  lists: readonly (readonly RealInterval[])[],
): RealInterval[] {
  const points = lists.flat().flatMap(({ lowerBound, upperBound }) => [lowerBound, upperBound]);
  const parts = partitionAtPoints(points, REAL_LINE).filter((part) => {
    const testPoint = chooseTestPoint(part);
    const memberships = lists.map((intervals) => intervals.some((interval) => containsPoint(interval, testPoint)));
    return operator === 'and' ? !memberships.includes(false) : memberships.includes(true);
  });
  return joinAdjacentIntervals(parts);
}

function listOperands(condition: Expression, operator: LogicNode['operator']): Expression[] {
  return condition.kind === 'logic' && condition.operator === operator
    ? condition.operands.flatMap((operand) => listOperands(operand, operator))
    : [condition];
}

/** In a conjunction, conditions without functions come first and bound the others, as in `sin(x)=1/2, 0<=x<2*pi`. */
function solveCompound(logic: LogicNode, context: SolveContext): Derivation<RealInterval[]> {
  const { operator } = logic;
  const isOscillating = (operand: Expression) => listCircularCalls(operand, context.variable).length > 0;
  const operands = listOperands(logic, operator).sort(
    (left, right) => Number(isOscillating(left)) - Number(isOscillating(right)),
  );
  const steps: DerivationStep[] = [];
  let result = combineIntervalLists(operator, []);
  for (const operand of operands) {
    const isBounded = operator === 'and' && isOscillating(operand);
    if (isBounded && result.length === 0) break;
    const searchBounds = isBounded
      ? { lowerBound: result[0].lowerBound, upperBound: result[result.length - 1].upperBound }
      : context.searchBounds;
    const solution = solveCondition(operand, { ...context, searchBounds });
    steps.push(...groupSteps(operand, solution.steps));
    result = combineIntervalLists(operator, [result, solution.result]);
  }
  const ruleId = operator === 'and' ? 'solveIntersect' : 'solveUnite';
  return { result, steps: [...steps, createStep(ruleId, convertIntervalsToLine(context.variable, result))] };
}

/** Solves a raw relation, or a conjunction or disjunction of them, over the reals. */
export function solveCondition(condition: Expression, context: SolveContext): Derivation<RealInterval[]> {
  if (condition.kind === 'logic') return solveCompound(condition, context);
  if (condition.kind !== 'relation') throw new MathError('conditionExpected');
  const unwrapping = unwrapIsolatedFunction(condition, context);
  if (unwrapping === null)
    return (
      (condition.operator === '=' ? null : solveLinearInequality(condition, context)) ??
      solveBySignChart(condition, context)
    );
  const solution = solveCondition(unwrapping.result, context);
  return { ...solution, steps: [...unwrapping.steps, ...solution.steps] };
}

/** Also solves a periodic relation, whose intervals have the integer of `context` in their bounds. */
export function solveOverRealLine(condition: Expression, context: SolveContext): Derivation<RealInterval[]> {
  return (
    (condition.kind === 'relation' ? solvePeriodicRelation(condition, context) : null) ??
    solveCondition(condition, context)
  );
}

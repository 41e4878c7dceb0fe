import type { Answer, LinePart, RealInterval } from '@/engine/derivation/types';
import { createEquation, createLogic, createRelation, createSymbol } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { isRealLine, isSinglePoint } from './intervals';

export function convertIntervalToCondition(variable: string, interval: RealInterval): Expression {
  const { lowerBound, upperBound, includesLowerBound, includesUpperBound } = interval;
  const symbol = createSymbol(variable);
  if (isSinglePoint(interval)) return createEquation(symbol, lowerBound);
  if (getInfinitySign(upperBound) !== 0) return createRelation(symbol, includesLowerBound ? '>=' : '>', lowerBound);
  const upperCondition = createRelation(symbol, includesUpperBound ? '<=' : '<', upperBound);
  return getInfinitySign(lowerBound) === 0
    ? createRelation(lowerBound, includesLowerBound ? '<=' : '<', upperCondition)
    : upperCondition;
}

export function convertIntervalsToLine(variable: string, intervals: readonly RealInterval[]): LinePart[] {
  if (intervals.length === 0) return [SOLVE_WORDS.noSolution];
  if (isRealLine(intervals[0])) return [SOLVE_WORDS.allValues];
  const conditions = intervals.map((interval) => convertIntervalToCondition(variable, interval));
  return [createLogic('or', conditions)];
}

export function convertIntervalsToAnswer(variable: string, intervals: readonly RealInterval[]): Answer {
  if (intervals.length === 0) return { kind: 'verdict', verdict: 'noSolution' };
  return isRealLine(intervals[0])
    ? { kind: 'verdict', verdict: 'allValues' }
    : { kind: 'intervals', variable, intervals };
}

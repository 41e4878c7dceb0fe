import { createStep } from '@/engine/derivation/create';
import type { Derivation, RealInterval } from '@/engine/derivation/types';
import { ZERO } from '@/engine/expression/create';
import { subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression, RelationNode } from '@/engine/expression/types';

import { arrangeSolutionValue } from '../display';
import { buildFamilyValue } from '../families/family';
import { findPeriod } from '../families/period';
import type { SolveContext } from '../types';

import { convertIntervalsToLine, convertIntervalToCondition } from './convert-intervals';
import { containsPoint, REAL_LINE } from './intervals';
import { solveBySignChart } from './sign-chart';

/** Joins the interval that ends the period with the one that starts it. */
function joinAcrossPeriod(intervals: readonly RealInterval[], period: Expression): readonly RealInterval[] {
  const [first, last] = [intervals[0], intervals[intervals.length - 1]];
  if (!containsPoint(first, ZERO)) return intervals;
  return [
    { ...first, lowerBound: subtractExpressions(last.lowerBound, period), includesLowerBound: last.includesLowerBound },
    ...intervals.slice(1, -1),
  ];
}

/** Solves a periodic relation on one period and repeats the result. Returns null when `relation` is not periodic. */
export function solvePeriodicRelation(
  relation: RelationNode,
  context: SolveContext,
): Derivation<RealInterval[]> | null {
  const { variable, integerName } = context;
  const period = findPeriod(relation, variable);
  if (period === null) return null;
  const chart = solveBySignChart(relation, { ...context, searchBounds: { lowerBound: ZERO, upperBound: period } });
  const onePeriod = { lowerBound: ZERO, upperBound: period, includesLowerBound: true, includesUpperBound: true };
  const steps = [createStep('solveOnePeriod', convertIntervalToCondition(variable, onePeriod)), ...chart.steps];
  if (chart.result.length === 0) return { result: [], steps };
  if (chart.result.length === 1 && containsPoint(chart.result[0], ZERO))
    return { result: [{ ...REAL_LINE, includesLowerBound: false, includesUpperBound: false }], steps };

  const repeatBound = (offset: Expression) =>
    arrangeSolutionValue(buildFamilyValue({ offset, period }, integerName), integerName);
  const result = joinAcrossPeriod(chart.result, period).map((interval) => ({
    ...interval,
    lowerBound: repeatBound(interval.lowerBound),
    upperBound: repeatBound(interval.upperBound),
  }));
  return {
    result,
    steps: [...steps, createStep('solveRepeatPeriod', convertIntervalsToLine(variable, result))],
    notes: [{ code: 'solveAnyInteger', parameters: { name: integerName } }],
  };
}

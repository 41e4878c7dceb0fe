import { evaluateExact } from '@/engine/algebra/exact-value';
import { listConvergenceAssumptions } from '@/engine/calculus/assumptions/series-notes';
import { reduceFactorials } from '@/engine/calculus/factorials';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createNumber, createSymbol, E, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber, getInteger, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { compareModulusToOne, splitGeometricFactor } from '../geometric-factor';
import { listConsecutiveValues } from '../index-range';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';

interface SeriesValue {
  ruleId: RuleId;
  /** The x of the rule's formula. */
  argument: Expression;
  value: Expression;
}

/** The series of r^j/d(j) over j ≥ 0. */
interface PowerSeries {
  getDivisor(j: Expression): Expression;
  sumSeries(ratio: Expression): SeriesValue;
  hasUnitRadius: boolean;
}

const MAX_INDEX_SHIFT = 3;
const MAX_SKIPPED_TERM_COUNT = 20;

/** Returns an x with ±x^2 = `ratio`. The sums that use it are even in x, so either root serves. */
function findSquareRoot(ratio: Expression): Expression {
  const magnitude = hasNegativeCoefficient(ratio) ? negateExpression(ratio) : ratio;
  const { base, exponent } = splitPower(magnitude);
  return equalsNumber(exponent, 2) ? base : takeSquareRoot(magnitude);
}

const SERIES_RULES = {
  sin: 'sineSeries',
  sinh: 'hyperbolicSineSeries',
  cos: 'cosineSeries',
  cosh: 'hyperbolicCosineSeries',
  atan: 'arctangentSeries',
  atanh: 'hyperbolicArctangentSeries',
} as const;

function sumInSquares(name: 'sin' | 'cos' | 'atan', ratio: Expression): SeriesValue {
  const functionName = hasNegativeCoefficient(ratio) ? name : (`${name}h` as const);
  const x = findSquareRoot(ratio);
  return {
    ruleId: SERIES_RULES[functionName],
    argument: x,
    value: divideExpressions(createCall(functionName, x), name === 'cos' ? ONE : x),
  };
}

const POWER_SERIES: readonly PowerSeries[] = [
  {
    getDivisor: (j) => createCall('factorial', j),
    sumSeries: (r) => ({ ruleId: 'exponentialSeries', argument: r, value: raiseToPower(E, r) }),
    hasUnitRadius: false,
  },
  {
    getDivisor: (j) => createCall('factorial', addExpressions(j, j)),
    sumSeries: (r) => sumInSquares('cos', r),
    hasUnitRadius: false,
  },
  {
    getDivisor: (j) => createCall('factorial', addExpressions(j, j, ONE)),
    sumSeries: (r) => sumInSquares('sin', r),
    hasUnitRadius: false,
  },
  { getDivisor: (j) => addExpressions(j, j, ONE), sumSeries: (r) => sumInSquares('atan', r), hasUnitRadius: true },
  {
    getDivisor: (j) => addExpressions(j, ONE),
    sumSeries: (r) => ({
      ruleId: 'logarithmSeries',
      argument: r,
      value: divideExpressions(createCall('ln', subtractExpressions(ONE, r)), negateExpression(r)),
    }),
    hasUnitRadius: true,
  },
];

/** Recognizes the Maclaurin series of an elementary function, with its index shifted or its first terms missing. */
export function sumPowerSeries(term: Expression, range: IndexRange): Derivation | null {
  const { scale, ratio, remainder } = splitGeometricFactor(term, range.index);
  const divisor = divideExpressions(ONE, remainder);
  const isInUnitRadius = hasFreeVariables(ratio) || compareModulusToOne(ratio) === -1 || equalsNumber(ratio, -1);
  const shifts = listConsecutiveValues(createNumber(-MAX_INDEX_SHIFT), 2 * MAX_INDEX_SHIFT + 1);
  for (const series of POWER_SERIES.filter(({ hasUnitRadius }) => isInUnitRadius || !hasUnitRadius)) {
    const shift = shifts.find((candidate) =>
      areIdentical(series.getDivisor(addExpressions(createSymbol(range.index), candidate)), divisor),
    );
    const firstPower = shift === undefined ? null : getInteger(addExpressions(range.lowerBound, shift));
    if (shift === undefined || firstPower === null || firstPower > MAX_SKIPPED_TERM_COUNT) continue;
    if (firstPower < 0n && series.hasUnitRadius) continue;
    // `writeAsFactorialSum` can leave 1/j! with j < 0, which stands for a term that is 0.
    const skippedCount = Math.max(0, Number(firstPower));
    const lowerBound = subtractExpressions(createNumber(skippedCount), shift);

    const { ruleId, argument, value } = series.sumSeries(ratio);
    const skippedTerms = listConsecutiveValues(ZERO, skippedCount).map((j) =>
      divideExpressions(raiseToPower(ratio, j), series.getDivisor(j)),
    );
    const total = divideExpressions(
      multiplyExpressions(scale, subtractExpressions(value, evaluateExact(addExpressions(...skippedTerms)))),
      raiseToPower(ratio, shift),
    );
    const result = evaluateExact(reduceFactorials(total));
    const step = createStep(ruleId, createSumEquation(term, { ...range, lowerBound }, reduceFactorials(total)), {
      parameters: { argument },
    });
    const notes = series.hasUnitRadius ? listConvergenceAssumptions(ratio) : [];
    return result.kind === 'undefined' ? null : { result, steps: [step], notes };
  }
  return null;
}

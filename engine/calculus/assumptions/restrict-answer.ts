import { evaluateExact } from '@/engine/algebra/exact-value';
import { isProvenNonInteger } from '@/engine/calculus/values';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Note, RealInterval, Solution } from '@/engine/derivation/types';
import { createDifference, INFINITY, NEGATIVE_INFINITY } from '@/engine/expression/create';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign, isRealValue } from '@/engine/numeric/sign';
import { findRealZeros } from '@/engine/solve/real-zeros';

import { computeMargin, isSatisfiedInside } from './inequalities';
import { listAssumedConditions, listAssumedInequalities, listAssumedIntegers } from './notes';

type SolutionsAnswer = Extract<Answer, { kind: 'solutions' }>;
type IntervalsAnswer = Extract<Answer, { kind: 'intervals' }>;

/** Returns the part of `interval` in which a condition of the form `variable > constant` holds. */
function clipInterval(interval: RealInterval, { left, operator, right }: RelationNode): RealInterval[] {
  if (left.kind !== 'symbol' || operator !== '>' || hasFreeVariables(right)) return [interval];
  if ((compareValues(interval.upperBound, right) ?? 1) <= 0) return [];
  const isClipped = (compareValues(interval.lowerBound, right) ?? 1) <= 0;
  return [isClipped ? { ...interval, lowerBound: right, includesLowerBound: false } : interval];
}

/** The assumed inequalities are strict, so a `margin` of 0 violates its inequality. */
function isProvenViolated(margin: Expression): boolean {
  return (computeSign(margin) ?? 1) <= 0 || isRealValue(margin) === false;
}

function restrictSolutions(answer: SolutionsAnswer, notes: readonly Note[]): SolutionsAnswer {
  function evaluateAt(expression: Expression, { values }: Solution): Expression {
    return evaluateExact(
      answer.variables.reduce((result, name, index) => replaceVariable(result, name, values[index]), expression),
    );
  }
  const margins = notes.flatMap(listAssumedInequalities).map(computeMargin);
  const solutionsInRange = answer.solutions.filter(
    (solution) => !margins.some((margin) => isProvenViolated(evaluateAt(margin, solution))),
  );
  if (solutionsInRange.length === 0) throw new UnsolvedError('innerFormulaHasCases');

  const bounds = notes.flatMap(listAssumedIntegers);
  const solutions = solutionsInRange.filter(
    (solution) => !bounds.some((bound) => isProvenNonInteger(evaluateAt(bound, solution))),
  );
  if (solutions.length === 0) throw new UnsolvedError('noSolutionWithIntegerBounds');
  return { ...answer, solutions };
}

function restrictIntervals(answer: IntervalsAnswer, inequalities: readonly RelationNode[]): IntervalsAnswer {
  function isExcluded(point: Expression): boolean {
    return inequalities.some((inequality) =>
      isProvenViolated(replaceVariable(computeMargin(inequality), answer.variable, point)),
    );
  }
  const intervals = inequalities
    .reduce(
      (remaining, inequality) => remaining.flatMap((interval) => clipInterval(interval, inequality)),
      answer.intervals,
    )
    .map((interval) => ({
      ...interval,
      includesLowerBound: interval.includesLowerBound && !isExcluded(interval.lowerBound),
      includesUpperBound: interval.includesUpperBound && !isExcluded(interval.upperBound),
    }));
  const isInside = intervals.every((interval) =>
    inequalities.every((inequality) => isSatisfiedInside(inequality, answer.variable, interval)),
  );
  if (!isInside || intervals.length === 0) throw new UnsolvedError('innerFormulaHasCases');
  return { ...answer, intervals };
}

/**
 * Drops each solution at which the formula of an inner integral, sum or product does not hold. Throws `UnsolvedError`
 * for a verdict that the excluded values could contradict.
 */
export function restrictToAssumptions(answer: Answer, notes: readonly Note[]): Answer {
  if (notes.flatMap(listAssumedConditions).length === 0) return answer;
  if (answer.kind === 'solutions') return restrictSolutions(answer, notes);
  const inequalities = notes.flatMap(listAssumedInequalities);
  if (answer.kind === 'intervals') return restrictIntervals(answer, inequalities);
  if (answer.kind === 'verdict' && (answer.verdict === 'noSolution' || inequalities.length > 0))
    throw new UnsolvedError('innerFormulaHasCases');
  return answer;
}

/** Lists `statement` at each value of its unknown that an inner formula excludes, so that it was never tested. */
export function listExcludedCases(statement: Expression, answer: Answer, notes: readonly Note[]): Expression[] {
  if (answer.kind !== 'solutions' && answer.kind !== 'intervals') return [];
  const variable = answer.kind === 'intervals' ? answer.variable : answer.variables[0];
  const exclusions = notes
    .flatMap(listAssumedConditions)
    .filter((condition) => condition.operator === '≠' && getFreeVariables(condition).join() === variable);
  return exclusions.flatMap(({ left, right }) => {
    const values = findRealZeros(evaluateExact(createDifference(left, right)), variable, NEGATIVE_INFINITY, INFINITY);
    if (values === null) throw new UnsolvedError('innerFormulaHasCases');
    return values.map((value) => replaceVariable(statement, variable, value));
  });
}

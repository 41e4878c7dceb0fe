import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Note, RealInterval } from '@/engine/derivation/types';
import { replaceVariable } from '@/engine/expression/substitute';
import type { RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign, isRealValue } from '@/engine/numeric/sign';

import { computeMargin, isSatisfiedInside } from './inequalities';
import { listAssumedConditions } from './notes';

/** Returns the part of `interval` in which a condition of the form `variable > constant` holds. */
function clipInterval(interval: RealInterval, { left, operator, right }: RelationNode): RealInterval[] {
  if (left.kind !== 'symbol' || operator !== '>' || hasFreeVariables(right)) return [interval];
  if ((compareValues(interval.upperBound, right) ?? 1) <= 0) return [];
  const isClipped = (compareValues(interval.lowerBound, right) ?? 1) <= 0;
  return [isClipped ? { ...interval, lowerBound: right, includesLowerBound: false } : interval];
}

/** Drops each solution of an equation at which the formula of an integral in that equation does not hold. */
export function restrictToAssumptions(answer: Answer, notes: readonly Note[]): Answer {
  const inequalities = notes.flatMap(listAssumedConditions).filter(({ operator }) => operator !== '≠');
  if (inequalities.length === 0) return answer;
  if (answer.kind === 'solutions') {
    const solutions = answer.solutions.filter(({ values }) =>
      inequalities.every((inequality) => {
        const margin = answer.variables.reduce(
          (bound, name, index) => replaceVariable(bound, name, values[index]),
          computeMargin(inequality),
        );
        return computeSign(margin) !== -1 && isRealValue(margin) !== false;
      }),
    );
    if (solutions.length > 0) return { ...answer, solutions };
  }
  if (answer.kind === 'intervals') {
    const intervals = inequalities.reduce(
      (remaining, inequality) => remaining.flatMap((interval) => clipInterval(interval, inequality)),
      answer.intervals,
    );
    const isInside = intervals.every((interval) =>
      inequalities.every((inequality) => isSatisfiedInside(inequality, answer.variable, interval)),
    );
    if (isInside && intervals.length > 0) return { ...answer, intervals };
  }
  if (answer.kind === 'value' || answer.kind === 'antiderivative') return answer;
  throw new UnsolvedError('innerFormulaHasCases');
}

/** Keeps an enclosing operation from using the formula of an integral outside the conditions that its note states. */
import { createAssumptionNotes } from '@/engine/calculus/integral/conditions';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Note, RealInterval } from '@/engine/derivation/types';
import { createRational, ZERO } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { addExpressions, negateExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { replaceVariable } from '@/engine/expression/substitute';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { CallNode, Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getBoundVariable, hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeSign, isRealValue } from '@/engine/numeric/sign';
import { findRealZeros } from '@/engine/solve/real-zeros';

import { findInteriorPoint, sortInteriorPoints } from './interval';
import type { Bounds } from './types';

const LIMIT_NEIGHBORHOOD = createRational(1, 10n ** 12n);

export function listConditions({ code, parameters }: Note): RelationNode[] {
  const conditions = parameters?.conditions;
  if (code !== 'integralAssumes' || typeof conditions !== 'object') return [];
  return listSubexpressions(conditions).filter((node) => node.kind === 'relation');
}

/** Lists the inequalities of `note` that contain `variable`. At an excluded point the formula is undefined anyway. */
function listInequalities(note: Note, variable: string): RelationNode[] {
  return listConditions(note).filter(
    (condition) => condition.operator !== '≠' && containsVariable(condition, variable),
  );
}

/** Returns an expression that is positive exactly where `inequality` holds. */
function computeMargin({ left, operator, right }: RelationNode): Expression {
  return operator === '>' ? subtractExpressions(left, right) : subtractExpressions(right, left);
}

function isSatisfiedInside(inequality: RelationNode, variable: string, bounds: Bounds): boolean {
  const margin = computeMargin(inequality);
  if (computeSign(replaceVariable(margin, variable, findInteriorPoint(bounds))) !== 1) return false;
  const zeros = findRealZeros(margin, variable, bounds.lowerBound, bounds.upperBound);
  return zeros !== null && sortInteriorPoints(zeros, bounds).length === 0;
}

/** Returns the values that `call` gives its bound variable. `values` are its evaluated arguments after the variable. */
function findBoundRange(call: CallNode, [first, second = ZERO]: readonly Expression[]): Bounds {
  if (call.name === 'subs') return { lowerBound: first, upperBound: first };
  if (call.name !== 'limit')
    return compareValues(first, second) === 1
      ? { lowerBound: second, upperBound: first }
      : { lowerBound: first, upperBound: second };
  const farPoint = invertExpression(LIMIT_NEIGHBORHOOD);
  if (getInfinitySign(first) > 0) return { lowerBound: farPoint, upperBound: first };
  if (getInfinitySign(first) < 0) return { lowerBound: first, upperBound: negateExpression(farPoint) };
  return {
    lowerBound: equalsNumber(second, 1) ? first : subtractExpressions(first, LIMIT_NEIGHBORHOOD),
    upperBound: equalsNumber(second, -1) ? first : addExpressions(first, LIMIT_NEIGHBORHOOD),
  };
}

/**
 * Returns the `notes` of the operands of `call` without the conditions on the variable that `call` binds. Throws
 * `UnsolvedError` unless those conditions hold for all of its values.
 */
export function dischargeAssumptions(
  notes: readonly Note[],
  call: CallNode,
  evaluateArgument: (argument: Expression) => Expression,
): Note[] {
  const variable = getBoundVariable(call);
  return notes.flatMap((note) => {
    const inequalities = variable === null ? [] : listInequalities(note, variable);
    if (variable === null || inequalities.length === 0) return note;
    const bounds = findBoundRange(call, call.args.slice(2).map(evaluateArgument));
    if (!inequalities.every((inequality) => isSatisfiedInside(inequality, variable, bounds)))
      throw new UnsolvedError('innerIntegralHasCases');
    return createAssumptionNotes(listConditions(note).filter((condition) => !containsVariable(condition, variable)));
  });
}

/** Returns the part of `interval` in which a condition of the form `variable > constant` holds. */
function clipInterval(interval: RealInterval, { left, operator, right }: RelationNode): RealInterval[] {
  if (left.kind !== 'symbol' || operator !== '>' || hasFreeVariables(right)) return [interval];
  if ((compareValues(interval.upperBound, right) ?? 1) <= 0) return [];
  const isClipped = (compareValues(interval.lowerBound, right) ?? 1) <= 0;
  return [isClipped ? { ...interval, lowerBound: right, includesLowerBound: false } : interval];
}

/** Drops each solution of an equation at which the formula of an integral in that equation does not hold. */
export function restrictToAssumptions(answer: Answer, notes: readonly Note[]): Answer {
  const inequalities = notes.flatMap(listConditions).filter(({ operator }) => operator !== '≠');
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
  throw new UnsolvedError('innerIntegralHasCases');
}

import type { Bounds } from '@/engine/calculus/definite/types';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Note } from '@/engine/derivation/types';
import { createRational, ZERO } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { addExpressions, negateExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import type { CallNode, Expression } from '@/engine/expression/types';
import { containsVariable, getBoundVariable } from '@/engine/expression/variables';
import { compareValues } from '@/engine/numeric/sign';

import { isSatisfiedInside } from './inequalities';
import { createAssumptionNotes, listAssumedConditions, listAssumedInequalities } from './notes';

const LIMIT_NEIGHBORHOOD = createRational(1, 10n ** 12n);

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
  if (variable === null) return [...notes];
  return notes.flatMap((note) => {
    const conditions = listAssumedConditions(note);
    if (conditions.length === 0) return note;
    // A condition with ≠ needs no check, because the formula is undefined at the excluded point.
    const inequalities = listAssumedInequalities(note).filter((inequality) => containsVariable(inequality, variable));
    if (inequalities.length > 0) {
      const bounds = findBoundRange(call, call.args.slice(2).map(evaluateArgument));
      if (!inequalities.every((inequality) => isSatisfiedInside(inequality, variable, bounds)))
        throw new UnsolvedError('innerFormulaHasCases');
    }
    return createAssumptionNotes(conditions.filter((condition) => !containsVariable(condition, variable)));
  });
}

import { evaluateExact } from '@/engine/algebra/exact-value';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { decideZero } from '@/engine/algebra/zero-test';
import { createStep } from '@/engine/derivation/create';
import { MathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';
import { compareValues } from '@/engine/numeric/sign';

import { getComparisonOperator, mapSides, SATISFYING_SIGNS } from './relations';

/** Returns the operator that holds between the constants `left` and `right`, for a relation with `operator`. */
function compareSides({ left, operator, right }: RelationNode): RelationOperator {
  const isZero = decideZero(subtractExpressions(left, right));
  if (isZero === true) return '=';
  if (isZero === false && (operator === '=' || operator === '≠')) return '≠';
  const sign = compareValues(left, right);
  if (sign === null) throw new UnsolvedError('undecidable');
  return getComparisonOperator(sign);
}

/** Decides a raw relation without unknowns, or a conjunction or disjunction of them. Equality must be proven. */
export function decideCondition(condition: Expression): Derivation<boolean> {
  if (condition.kind === 'logic') {
    const parts = condition.operands.map(decideCondition);
    const results = parts.map((part) => part.result);
    return {
      result: condition.operator === 'and' ? !results.includes(false) : results.includes(true),
      steps: parts.flatMap((part) => part.steps),
    };
  }
  if (condition.kind !== 'relation') throw new MathError('conditionExpected');
  const evaluated = mapSides(condition, evaluateExact);
  const operator = compareSides(evaluated);
  const result = SATISFYING_SIGNS[operator].every((sign) => SATISFYING_SIGNS[condition.operator].includes(sign));
  return {
    result,
    steps: isRearrangement(condition, evaluated) ? [] : [createStep('solveCompareSides', { ...evaluated, operator })],
  };
}

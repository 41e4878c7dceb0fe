import { evaluateExact } from '@/engine/algebra/exact-value';
import type { Note } from '@/engine/derivation/types';
import { createCall, createDifference, createRelation, ONE } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';

import { createAssumptionNotes } from './notes';

export function listConvergenceAssumptions(ratio: Expression): Note[] {
  return createAssumptionNotes(
    hasFreeVariables(ratio) ? [createRelation(evaluateExact(createCall('abs', ratio)), '<', ONE)] : [],
  );
}

/** The formula for a sum or a product with an unknown bound holds only for a non-empty range with integer bounds. */
export function listRangeAssumptions(statement: Expression): Note[] {
  function hasUnknown(expression: Expression): boolean {
    return getFreeVariables(expression).some((name) => containsVariable(statement, name));
  }
  const ranges = listSubexpressions(statement)
    .filter((node) => isCallTo(node, 'sum', 'product'))
    .map(({ args }) => args.slice(2));
  const conditions = ranges.map(([lowerBound, upperBound]) =>
    createRelation(upperBound, '>', evaluateExact(createDifference(lowerBound, ONE))),
  );
  const integerNotes = listDistinct(ranges.flat().filter(hasUnknown)).map((bound): Note => ({
    code: 'assumesIntegerBound',
    parameters: { bound },
  }));
  return [...createAssumptionNotes(conditions.filter(hasUnknown)), ...integerNotes];
}

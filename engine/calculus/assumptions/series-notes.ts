import { evaluateExact } from '@/engine/algebra/exact-value';
import type { Note } from '@/engine/derivation/types';
import { createCall, createDifference, createRelation, ONE } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';

import { createAssumptionNotes } from './notes';

/** The formula for a sum or product up to an unknown holds only when its range is not empty. */
export function listRangeAssumptions(statement: Expression): Note[] {
  const conditions = listSubexpressions(statement)
    .filter((node) => isCallTo(node, 'sum', 'product'))
    .map(({ args: [, , lowerBound, upperBound] }) =>
      createRelation(upperBound, '>', evaluateExact(createDifference(lowerBound, ONE))),
    );
  return createAssumptionNotes(
    conditions.filter((condition) => getFreeVariables(condition).some((name) => containsVariable(statement, name))),
  );
}

export function listConvergenceAssumptions(ratio: Expression): Note[] {
  return createAssumptionNotes(
    hasFreeVariables(ratio) ? [createRelation(evaluateExact(createCall('abs', ratio)), '<', ONE)] : [],
  );
}

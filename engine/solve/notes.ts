import type { Note } from '@/engine/derivation/types';
import { createList } from '@/engine/expression/create';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';

import { joinAssumptions, listAssumptions } from './assumptions';
import { listVariablePowers } from './context';
import { createAssignmentCondition } from './relations';
import type { CandidateSolution, SolveContext } from './types';

export function listAssumptionNotes(assumptions: readonly RelationNode[]): Note[] {
  return assumptions.length === 0
    ? []
    : [{ code: 'solveAssumption', parameters: { condition: joinAssumptions(assumptions) } }];
}

/** States the assumptions that all `candidates` share once, and the others for their own candidate. */
export function listCandidateAssumptionNotes(candidates: readonly CandidateSolution[]): Note[] {
  const isShared = (assumption: RelationNode) =>
    candidates.every(({ assumptions }) => assumptions.some((other) => areIdentical(other, assumption)));
  const ownNotes = candidates.flatMap(({ assignment, assumptions }): Note[] => {
    const ownAssumptions = assumptions.filter((assumption) => !isShared(assumption));
    const parameters = { solution: createAssignmentCondition(assignment), condition: joinAssumptions(ownAssumptions) };
    return ownAssumptions.length === 0 ? [] : [{ code: 'solveOwnAssumption', parameters }];
  });
  return [...listAssumptionNotes(candidates.flatMap(({ assumptions }) => assumptions).filter(isShared)), ...ownNotes];
}

export function listDomainNotes(statement: Expression, { domain }: SolveContext): Note[] {
  if (domain === 'complex') return [];
  // One equation in one unknown is also solved for the other bases.
  const allowsAnyBase =
    statement.kind === 'relation' && statement.operator === '=' && getFreeVariables(statement).length === 1;
  const powers = allowsAnyBase ? [] : listVariablePowers(statement);
  const baseConditions = powers.flatMap(({ base }) => listAssumptions(normalizeExpression(base), '>'));
  const baseNote: Note = { code: 'solvePositiveBase', parameters: { condition: joinAssumptions(baseConditions) } };
  return [{ code: 'solveOverReals' }, ...(baseConditions.length === 0 ? [] : [baseNote])];
}

export function listIntegerNotes(values: readonly Expression[], integerName: string): Note[] {
  return containsVariable(createList(values), integerName)
    ? [{ code: 'solveAnyInteger', parameters: { name: integerName } }]
    : [];
}

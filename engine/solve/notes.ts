import { listDistinct } from '@/engine/calculus/integral/forms/terms';
import type { Note } from '@/engine/derivation/types';
import { createList, createLogic } from '@/engine/expression/create';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import type { SolveContext } from './types';
import { listAssumptions } from './values';

export function listAssumptionNotes(assumptions: readonly RelationNode[]): Note[] {
  if (assumptions.length === 0) return [];
  return [{ code: 'solveAssumption', parameters: { condition: createLogic('and', listDistinct(assumptions)) } }];
}

export function listDomainNotes(statement: Expression, { domain }: SolveContext): Note[] {
  if (domain === 'complex') return [];
  const baseConditions = listSubexpressions(statement).flatMap((node) =>
    node.kind === 'power' && getChildren(node).every(hasFreeVariables)
      ? listAssumptions(normalizeExpression(node.base), '>')
      : [],
  );
  return [{ code: 'solveOverReals' }, ...listAssumptionNotes(baseConditions)];
}

export function listIntegerNotes(values: readonly Expression[], integerName: string): Note[] {
  return containsVariable(createList(values), integerName)
    ? [{ code: 'solveAnyInteger', parameters: { name: integerName } }]
    : [];
}

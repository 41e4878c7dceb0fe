import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { listDistinct, partitionFactors } from '@/engine/algebra/patterns/terms';
import type { Note } from '@/engine/derivation/types';
import { createList, createLogic, createRelation, ZERO } from '@/engine/expression/create';
import {
  equalsNumber,
  getTerms,
  hasNegativeCoefficient,
  isStructurallyPositive,
  splitCoefficient,
} from '@/engine/expression/inspect';
import { normalizeExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';

import { listVariablePowers } from './context';
import { createAssignmentCondition, REVERSED_OPERATORS } from './relations';
import type { CandidateSolution, SolveContext } from './types';
import { listAssumptions } from './values';

/** Writes `y-2 ≠ 0` as `y ≠ 2`, and `T/(2*pi) >= 0` as `T >= 0`. */
function simplifyAssumption(assumption: RelationNode): RelationNode {
  if (!equalsNumber(assumption.right, 0)) return assumption;
  const { coefficient, rest } = splitCoefficient(factorOutCommonFactor(assumption.left));
  const operator = coefficient.lt(0) ? REVERSED_OPERATORS[assumption.operator] : assumption.operator;
  const [, left] = partitionFactors(rest, isStructurallyPositive);
  const positiveTerm = getTerms(left).find((term) => !hasNegativeCoefficient(term));
  if (getTerms(left).length !== 2 || positiveTerm === undefined) return createRelation(left, operator, ZERO);
  return createRelation(positiveTerm, operator, subtractExpressions(positiveTerm, left));
}

/** Joins `assumptions`, without those that a strict inequality between the same sides implies. */
function joinAssumptions(assumptions: readonly RelationNode[]): Expression {
  const simplified = assumptions.map(simplifyAssumption);
  const isImplied = (assumption: RelationNode) =>
    (assumption.operator === '≠' || assumption.operator === '>=') &&
    simplified.some((other) => areIdentical(other, { ...assumption, operator: '>' }));
  return createLogic('and', listDistinct(simplified.filter((assumption) => !isImplied(assumption))));
}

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

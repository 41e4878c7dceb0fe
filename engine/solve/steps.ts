import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep, LinePart, WordingParameters } from '@/engine/derivation/types';
import { createLogic, createRelation, createSum, createSymbol, markChanged } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { createAssignmentLine } from './relations';

/** Highlights the terms of `side` that `previousSide` does not have. */
function markNewTerms(previousSide: Expression, side: Expression): Expression {
  const isNew = (term: Expression) => !getTerms(previousSide).some((previousTerm) => areIdentical(previousTerm, term));
  if (equalsNumber(side, 0)) return side;
  if (getTerms(side).every(isNew)) return markChanged(side);
  return createSum(...getTerms(side).map((term) => (isNew(term) ? markChanged(term) : term)));
}

/** Continues `derivation` with `relation`. A rewrite that changes nothing adds no step. */
export function appendRewrite(
  derivation: Derivation<RelationNode>,
  ruleId: RuleId,
  relation: RelationNode,
  parameters: WordingParameters = {},
): Derivation<RelationNode> {
  const { result: previous, steps } = derivation;
  if (areIdentical(previous, relation)) return derivation;
  const line = createRelation(
    markNewTerms(previous.left, relation.left),
    relation.operator,
    markNewTerms(previous.right, relation.right),
  );
  return { result: relation, steps: [...steps, createStep(ruleId, line, { parameters })] };
}

export function listValuesAsLine(variable: string, values: readonly Expression[]): LinePart[] {
  if (values.length === 0) return [SOLVE_WORDS.noSolution];
  const equations = listDistinct(values).map((value) => createAssignmentLine(variable, value));
  return [createLogic('or', equations)];
}

/** Nests the `steps` that solve `statement` under one step, unless there is only one. */
export function groupSteps(statement: Expression, steps: readonly DerivationStep[]): readonly DerivationStep[] {
  if (steps.length <= 1) return steps;
  return [createStep('solveStatement', steps[steps.length - 1].line, { parameters: { statement }, substeps: steps })];
}

export function createNonRealStep(variable: string, value: Expression): DerivationStep {
  return createStep('solveRejectNonReal', createRelation(createSymbol(variable), '≠', value));
}

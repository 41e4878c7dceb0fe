import { startDerivation } from '@/engine/algebra/derivation-steps';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep, LinePart, WordingParameters } from '@/engine/derivation/types';
import {
  createEquation,
  createLogic,
  createRelation,
  createSum,
  createSymbol,
  markChanged,
  NEGATIVE_ONE,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getTerms, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { createAssignmentLine, subtractSides } from './relations';
import type { EquationCase, EquationProblem, Reduction } from './types';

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

export function convertToReduction({ result, steps }: Derivation<RelationNode>): Reduction {
  return { steps, cases: [{ equation: result }] };
}

/** Reduces a problem to one equation. Returns null when that is the problem's own equation. */
export function reduceToEquation(
  problem: EquationProblem,
  ruleId: RuleId,
  equation: RelationNode,
  parameters: WordingParameters = {},
): Reduction | null {
  const derivation = appendRewrite(startDerivation(problem.equation), ruleId, equation, parameters);
  return derivation.steps.length === 0 ? null : convertToReduction(derivation);
}

export function reduceToCases(
  ruleId: RuleId,
  equations: readonly RelationNode[],
  parameters: WordingParameters = {},
): Reduction {
  return {
    steps: [createStep(ruleId, createLogic('or', equations), { parameters })],
    cases: equations.map((equation) => ({ equation })),
  };
}

/** Reduces a problem to `target = value` for each of `values`. */
export function reduceToValues(
  ruleId: RuleId,
  target: Expression,
  values: readonly Expression[],
  parameters: WordingParameters = {},
): Reduction {
  const equations = values.map((value) => createEquation(target, markChanged(value)));
  return {
    steps: [createStep(ruleId, createLogic('or', equations), { parameters })],
    cases: values.map((value) => ({ equation: createEquation(target, value) })),
  };
}

/** `ruleId` names the reason why the two sides of `equation` are never equal. */
export function reduceToContradiction(
  ruleId: RuleId,
  equation: RelationNode,
  parameters: WordingParameters = {},
): Reduction {
  return { steps: [createStep(ruleId, { ...equation, operator: '≠' }, { parameters })], cases: [] };
}

export function prependSteps(steps: readonly DerivationStep[], reduction: Reduction): Reduction {
  return { ...reduction, steps: [...steps, ...reduction.steps] };
}

/** Rewrites an equation with zero on the right and a positive leading term on the left. */
export function moveTermsLeft(relation: RelationNode): Derivation<RelationNode> {
  const difference = subtractSides(relation);
  const isNegated = hasNegativeCoefficient(getTerms(difference)[0]);
  const moved = createRelation(isNegated ? negateExpression(difference) : difference, relation.operator, ZERO);
  const start = startDerivation(relation);
  if (!equalsNumber(relation.right, 0)) return appendRewrite(start, 'solveMoveToOneSide', moved);
  return isNegated ? appendRewrite(start, 'solveMultiply', moved, { value: NEGATIVE_ONE }) : start;
}

export function joinCaseEquations(cases: readonly EquationCase[]): Expression {
  const equations = cases.map(({ equation }) => equation);
  return createLogic('or', equations);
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

import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep, WordingParameters } from '@/engine/derivation/types';
import { createEquation, createLogic, markChanged } from '@/engine/expression/create';
import type { Expression, RelationNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { appendRewrite } from './steps';
import type { EquationCase, EquationProblem, Reduction } from './types';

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

export function joinCaseEquations(cases: readonly EquationCase[]): Expression {
  const equations = cases.map(({ equation }) => equation);
  return createLogic('or', equations);
}

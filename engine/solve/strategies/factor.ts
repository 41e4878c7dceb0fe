import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { deriveFactorization } from '@/engine/algebra/factoring/factorization';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { embedSteps } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression, RelationNode } from '@/engine/expression/types';

import { moveTermsLeft } from '../prepare';
import { convertToReduction, prependSteps } from '../reductions';
import type { EquationProblem, Reduction, SolveContext } from '../types';

import { hasExcessiveDegree } from './expand';

/** Shows the factoring patterns that lead to `factored`, each as a line of `relation`. */
function listFactoringSteps(relation: RelationNode, factored: Expression): readonly DerivationStep[] {
  const patternSteps = hasExcessiveDegree(relation) ? [] : deriveFactorization(relation.left).steps;
  return embedSteps(
    patternSteps.length > 0 ? patternSteps : [createStep('solveFactor', markChanged(factored))],
    (left) => ({ ...relation, left }),
  );
}

/** Factors the left side of `relation`. Returns null when that separates no factors that contain the variable. */
export function factorLeftSide(relation: RelationNode, context: SolveContext): Derivation<RelationNode> | null {
  if (relation.left.kind !== 'sum' || containsKind(relation, 'approximation')) return null;
  const factored = (hasExcessiveDegree(relation) ? factorOutCommonFactor : factorToProduct)(relation.left);
  if (splitConstantFactor(factored, context.variable).dependent.kind === 'sum') return null;
  return { result: { ...relation, left: factored }, steps: listFactoringSteps(relation, factored) };
}

export function factorEquation(problem: EquationProblem): Reduction | null {
  const standardForm = moveTermsLeft(problem.equation);
  if (problem.difference.kind !== 'sum')
    return standardForm.steps.length === 0 ? null : convertToReduction(standardForm);
  const factoring = factorLeftSide(standardForm.result, problem);
  return factoring && prependSteps(standardForm.steps, convertToReduction(factoring));
}

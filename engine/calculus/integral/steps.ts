import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { areIdentical, getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

import { createIntegral, createScaledIntegral } from './notation';
import type { Integral, IntegrationProblem } from './types';

/** Finishes an integral with one formula. */
export function applyFormula({ integrand, variable }: Integral, ruleId: RuleId, result: Expression): Derivation {
  const line = createEquation(createIntegral(integrand, variable), markChanged(result));
  return { result, steps: [createStep(ruleId, line)] };
}

/** Continues with `rewritten`, which has the value of the integrand. Returns null when the two are identical. */
export function continueWithRewrite(
  { integrand, variable, integrate }: IntegrationProblem,
  ruleId: RuleId,
  rewritten: Expression,
): Derivation | null {
  const derivation = areIdentical(rewritten, integrand) ? null : integrate(rewritten);
  return derivation && prependStep(createStep(ruleId, createIntegral(markChanged(rewritten), variable)), derivation);
}

interface Reduction {
  ruleId: RuleId;
  integratedPart: Expression;
  remainingIntegrand: Expression;
}

/** A linear substitution into a table form takes one step here, so that its `u` is not confused with that of parts. */
function listRemainingSteps(integral: Integral, { result, steps }: Derivation): readonly DerivationStep[] {
  const { integrand, variable } = integral;
  if (equalsNumber(integrand, 1)) return [];
  const isLinearSubstitution =
    steps.length === 3 &&
    steps[0].ruleId === 'integralSubstitution' &&
    integrand.kind !== 'product' &&
    getChildren(integrand).every((operand) => estimateDegree(operand, variable) <= 1);
  return isLinearSubstitution ? applyFormula(integral, 'integralLinearArgument', result).steps : steps;
}

/** Continues from `∫f = integratedPart + ∫remainingIntegrand`, and nests the steps of the remaining integral. */
export function continueWithReduction(
  problem: IntegrationProblem,
  { ruleId, integratedPart, remainingIntegrand }: Reduction,
): Derivation | null {
  if (equalsNumber(remainingIntegrand, 0)) return applyFormula(problem, ruleId, integratedPart);
  const { constant, dependent } = splitConstantFactor(remainingIntegrand, problem.variable);
  const remaining = problem.integrate(dependent);
  if (remaining === null) return null;
  const remainingPart = addExpressions(multiplyExpressions(constant, remaining.result));
  const remainingIntegral = createScaledIntegral(remainingIntegrand, problem.variable);
  return {
    result: addExpressions(integratedPart, remainingPart),
    steps: [
      createStep(ruleId, markChanged(createSum(integratedPart, remainingIntegral))),
      createStep('integrateRemainingPart', createSum(integratedPart, ...getTerms(remainingPart).map(markChanged)), {
        substeps: listRemainingSteps({ integrand: dependent, variable: problem.variable }, remaining),
      }),
    ],
  };
}

/** For a line that already shows the constant factor in front of the integral. */
export function omitConstantMultipleStep(steps: readonly DerivationStep[]): readonly DerivationStep[] {
  return steps[0].ruleId === 'integralConstantMultiple' ? steps.slice(1) : steps;
}

import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNegation,
  createProduct,
  createSum,
  createSymbol,
  markChanged,
} from '@/engine/expression/create';
import { equalsNumber, getTerms, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, negateExpression } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { areIdentical, getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { formatMathText } from '@/engine/format/latex';
import { formatLatexName } from '@/engine/format/latex-names';
import type { MathText } from '@/engine/protocol';
import type { RuleId } from '@/engine/wording';

import type { Integral, IntegrationProblem } from './types';

export function createIntegral(integrand: Expression, variable: string): Expression {
  return createCall('integrate', integrand, createSymbol(variable));
}

/** Writes the integral of `integrand` with its constant factor in front. */
export function createScaledIntegral(integrand: Expression, variable: string): Expression {
  if (!containsVariable(integrand, variable) && !hasNegativeCoefficient(integrand))
    return createIntegral(integrand, variable);
  if (!containsVariable(integrand, variable))
    return createNegation(createIntegral(negateExpression(integrand), variable));
  const { constant, dependent } = splitConstantFactor(integrand, variable);
  const integral = createIntegral(dependent, variable);
  return equalsNumber(constant, 1) ? integral : createProduct(constant, integral);
}

function formatDifferentialFactor(derivative: Expression): MathText {
  if (equalsNumber(derivative, 1)) return { text: '', latex: '' };
  if (equalsNumber(derivative, -1)) return { text: '-', latex: '-' };
  const { text, latex } = formatMathText(derivative);
  return derivative.kind === 'sum'
    ? { text: `(${text}) `, latex: `\\left(${latex}\\right)` }
    : { text: `${text} `, latex: `${latex}\\,` };
}

/** Writes `du = derivative dx`, where `u` is `name` and `x` is `variable`. */
export function formatDifferential(name: string, derivative: Expression, variable: string): MathText {
  const factor = formatDifferentialFactor(derivative);
  return {
    text: `d${name}=${factor.text}d${variable}`,
    latex: `d${formatLatexName(name)}=${factor.latex}d${formatLatexName(variable)}`,
  };
}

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

export function prependStep<Result>(step: DerivationStep, derivation: Derivation<Result>): Derivation<Result> {
  return { ...derivation, steps: [step, ...derivation.steps] };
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

/** Continues with `result`, as a step when it differs from the last one. A result without steps gets none. */
export function appendResult(derivation: Derivation, ruleId: RuleId, result: Expression): Derivation {
  const needsStep = derivation.steps.length > 0 && !isRearrangement(result, derivation.result);
  return { result, steps: needsStep ? [...derivation.steps, createStep(ruleId, result)] : derivation.steps };
}

import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { leadWithPositiveTerm } from '@/engine/format/layout';

import { createScaledIntegral } from '../notation';
import { omitConstantMultipleStep } from '../steps';
import type { Integral, IntegrationProblem } from '../types';

function integrateSum({ integrand, variable, integrate }: IntegrationProblem): Derivation | null {
  const terms = getTerms(leadWithPositiveTerm(integrand));
  const results: Expression[] = [];
  const substeps: DerivationStep[] = [];
  for (const term of terms) {
    const derivation = integrate(term);
    if (derivation === null) return null;
    results.push(...getTerms(derivation.result));
    substeps.push(
      summarizeSteps(
        { integrand: term, variable },
        { ...derivation, steps: omitConstantMultipleStep(derivation.steps) },
      ),
    );
  }
  return {
    result: addExpressions(...results),
    steps: [
      createStep(
        'integralSumRule',
        createSum(...terms.map((term) => markChanged(createScaledIntegral(term, variable)))),
      ),
      createStep('integrateEachTerm', createSum(...results.map(markChanged)), { substeps }),
    ],
  };
}

function integrateConstantMultiple(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const { constant, dependent } = splitConstantFactor(integrand, variable);
  const derivation = problem.integrate(dependent);
  if (derivation === null) return null;
  const result = multiplyEachTerm(derivation.result, constant);
  return {
    result,
    steps: [
      createStep('integralConstantMultiple', markChanged(createScaledIntegral(integrand, variable))),
      summarizeSteps(problem, { result, steps: derivation.steps }),
    ],
  };
}

/** Returns one step that states the integral and its result: the only one of `steps`, or a parent of them all. */
function summarizeSteps({ integrand, variable }: Integral, { result, steps }: Derivation): DerivationStep {
  const line = createEquation(createScaledIntegral(integrand, variable), markChanged(result));
  return steps.length === 1 ? { ...steps[0], line: [line] } : createStep('integrateTerm', line, { substeps: steps });
}

export function hasConstantFactor({ integrand, variable }: Integral): boolean {
  return containsVariable(integrand, variable) && !equalsNumber(splitConstantFactor(integrand, variable).constant, 1);
}

/** Applies `∫(f+g) = ∫f + ∫g` and `∫c*f = c*∫f`. */
export function integrateByLinearity(problem: IntegrationProblem): Derivation | null {
  if (problem.integrand.kind === 'sum') return integrateSum(problem);
  return hasConstantFactor(problem) ? integrateConstantMultiple(problem) : null;
}

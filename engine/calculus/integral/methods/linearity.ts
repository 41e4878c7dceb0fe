import { multiplyEachTerm } from '@/engine/algebra/patterns/terms';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { omitConstantMultipleStep } from '../change-variable';
import { createScaledIntegral } from '../steps';
import type { Integral, IntegrationProblem } from '../types';

function integrateSum({ integrand, variable, integrate }: IntegrationProblem): Derivation | null {
  const terms = getTerms(integrand);
  const results: Expression[] = [];
  const substeps: DerivationStep[] = [];
  for (const [index, term] of terms.entries()) {
    const derivation = integrate(term);
    if (derivation === null) return null;
    const line = createEquation(createScaledIntegral(term, variable), markChanged(derivation.result));
    const steps = omitConstantMultipleStep(derivation.steps);
    results.push(derivation.result);
    substeps.push(
      steps.length === 1
        ? { ...steps[0], line: [line] }
        : createStep('integrateTerm', line, { parameters: { position: index + 1 }, substeps: steps }),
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

function integrateConstantMultiple({ integrand, variable, integrate }: IntegrationProblem): Derivation | null {
  const { constant, dependent } = splitConstantFactor(integrand, variable);
  const derivation = integrate(dependent);
  if (derivation === null) return null;
  const result = multiplyEachTerm(derivation.result, constant);
  const scaledIntegral = createScaledIntegral(integrand, variable);
  const line = createEquation(scaledIntegral, markChanged(result));
  const steps =
    derivation.steps.length === 1
      ? [{ ...derivation.steps[0], line: [line] }]
      : [...derivation.steps, createStep('integralRestoreConstant', line)];
  return { result, steps: [createStep('integralConstantMultiple', markChanged(scaledIntegral)), ...steps] };
}

export function hasConstantFactor({ integrand, variable }: Integral): boolean {
  return containsVariable(integrand, variable) && !equalsNumber(splitConstantFactor(integrand, variable).constant, 1);
}

/** Applies `∫(f+g) = ∫f + ∫g` and `∫c*f = c*∫f`. */
export function integrateByLinearity(problem: IntegrationProblem): Derivation | null {
  if (problem.integrand.kind === 'sum') return integrateSum(problem);
  return hasConstantFactor(problem) ? integrateConstantMultiple(problem) : null;
}

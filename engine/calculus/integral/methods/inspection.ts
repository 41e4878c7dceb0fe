/** Guesses the shape of an antiderivative from the factors of the integrand, and fits its coefficients. */
import { FUNCTION_FAMILIES, listAngles } from '@/engine/algebra/trigonometry/sine-cosine';
import { decideZero } from '@/engine/algebra/zero-test';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createDerivative } from '@/engine/calculus/derivative/steps';
import { isSmooth } from '@/engine/calculus/smoothness';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, createSymbol, markChanged, ONE } from '@/engine/expression/create';
import { getFactors, getTerms, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { countNodes, listDistinct } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';

import { expandNumerator } from '../expand-numerator';
import { fitLinearCombination } from '../linear-fit';
import { applyFormula } from '../steps';
import type { Integral } from '../types';

const MAX_TRIAL_TERM_COUNT = 150;
const MAX_SHIFTED_FACTOR_COUNT = 4;

/** Lists `term` with the exponent of each subset of its factors raised by 1, since differentiation lowers exponents. */
function listRaisedTerms(term: Expression, variable: string): Expression[] {
  const bases = getFactors(term)
    .map((factor) => splitPower(factor).base)
    .filter((base) => containsVariable(base, variable));
  return bases
    .slice(0, MAX_SHIFTED_FACTOR_COUNT)
    .reduce((terms, base) => [...terms, ...terms.map((raised) => multiplyExpressions(raised, base))], [term]);
}

function listTrialTerms({ integrand, variable }: Integral): Expression[] {
  const sinusoids = FUNCTION_FAMILIES.flatMap((family) =>
    listAngles(integrand, variable, family).flatMap((angle) => [
      createCall(family.sine, angle),
      createCall(family.cosine, angle),
    ]),
  );
  const multipliers = [ONE, ...sinusoids].flatMap((sinusoid) => [
    sinusoid,
    multiplyExpressions(createSymbol(variable), sinusoid),
  ]);
  const trialTerms = getTerms(integrand)
    .flatMap((term) => getTerms(expandNumerator(term, variable)))
    .map((term) => splitConstantFactor(term, variable).dependent)
    .flatMap((term) => [term, ...getFactors(term).map((factor) => divideExpressions(term, factor))])
    .flatMap((term) => listRaisedTerms(term, variable));
  return listDistinct(
    listDistinct(trialTerms).flatMap((trialTerm) =>
      multipliers.map((multiplier) => multiplyExpressions(trialTerm, multiplier)),
    ),
  )
    .filter((trialTerm) => containsVariable(trialTerm, variable))
    .sort((left, right) => countNodes(left) - countNodes(right))
    .slice(0, MAX_TRIAL_TERM_COUNT);
}

/** Finds antiderivatives such as `e^x/(x+1)`, whose derivative has terms that are not integrable one by one. */
export function integrateByInspection(integral: Integral): Derivation | null {
  const { integrand, variable } = integral;
  if (getFreeVariables(integrand).length !== 1 || !isSmooth(integrand, variable)) return null;
  const trialTerms = listTrialTerms(integral);
  const derivatives = trialTerms.map((trialTerm) => differentiateExpression(trialTerm, variable));
  const coefficients = fitLinearCombination(integrand, derivatives, variable);
  if (coefficients === null) return null;
  const result = addExpressions(
    ...trialTerms.map((trialTerm, index) => multiplyExpressions(createNumber(coefficients[index]), trialTerm)),
  );
  // Sampling cannot see a term that is negligible at every sample, so the fit must also hold symbolically.
  if (decideZero(subtractExpressions(differentiateExpression(result, variable), integrand)) !== true) return null;
  const derivative = createDerivative(result, variable);
  return prependStep(
    createStep('integralRecognizeDerivative', createEquation(integrand, markChanged(derivative))),
    applyFormula(integral, 'integralOfDerivative', result),
  );
}

import { isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import type { Derivation } from '@/engine/derivation/types';
import { containsKind } from '@/engine/expression/inspect';
import { splitQuotient } from '@/engine/expression/split';

import { expandNumerator } from '../expand-numerator';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

export function integrateByExpanding(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  // The terms of a rational function that partial fractions cannot split are no easier than the whole.
  if (isRationalIn(integrand, variable) && containsKind(splitQuotient(integrand).denominator, 'sum')) return null;
  return continueWithRewrite(problem, 'expandIntegrand', expandNumerator(integrand, variable));
}

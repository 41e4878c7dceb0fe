import { expandNumerator } from '@/engine/calculus/integral/expand-numerator';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createSum, INFINITY, markChanged, NEGATIVE_INFINITY, ZERO } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';

import { hasBounds } from '../interval';
import { addParts, createDefiniteIntegral, isDivergent, splitInterval } from '../steps';
import type { DefiniteProblem } from '../types';

/** Splits the real line at 0, or else a sum into its terms, so that each part can be a standard integral. */
export function applyDefiniteLinearity(problem: DefiniteProblem): Derivation | null {
  if (hasBounds(problem, NEGATIVE_INFINITY, INFINITY)) return splitInterval(problem, [ZERO], 'definiteSplitRealLine');
  const parts = getTerms(expandNumerator(problem.integrand, problem.variable)).map((integrand) => ({
    ...problem,
    integrand,
  }));
  if (parts.length === 1) return null;
  const derivations: Derivation[] = [];
  for (const part of parts) {
    const derivation = problem.solve(part);
    // Divergent terms can cancel, so they prove nothing about the sum.
    if (derivation === null || isDivergent(derivation)) return null;
    derivations.push(derivation);
  }
  const line = createSum(...parts.map((part) => markChanged(createDefiniteIntegral(part))));
  return prependStep(createStep('integralSumRule', line), addParts(parts, derivations));
}

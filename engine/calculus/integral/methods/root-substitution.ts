import type { Derivation } from '@/engine/derivation/types';

import { findFirstResult } from '../attempt';
import { continueWithSubstitution, findSubstitution } from '../change-variable';
import { flattenRationalFunction } from '../forms/polynomials';
import { createRoot, listRadicals } from '../forms/radicals';
import { isolateByInverse } from '../forms/replace';
import type { IntegrationProblem } from '../types';

/** Substitutes `u` for a root, as in `u = sqrt(x+1)`, where that leaves fewer radicals. */
export function integrateByRootSubstitution(problem: IntegrationProblem): Derivation | null {
  const radicals = listRadicals(problem.integrand, problem.variable);
  return findFirstResult(radicals, (radical) => {
    const substitution = findSubstitution(problem, createRoot(radical), isolateByInverse);
    if (substitution === null) return null;
    const { integrand, symbol } = substitution;
    if (listRadicals(integrand, symbol.name).length >= radicals.length) return null;
    return continueWithSubstitution(problem, {
      ...substitution,
      integrand: flattenRationalFunction(integrand, symbol.name),
      ruleId: 'integralRationalizingSubstitution',
    });
  });
}

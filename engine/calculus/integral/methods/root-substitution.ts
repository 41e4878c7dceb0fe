import { flattenRationalFunction } from '@/engine/algebra/fractions/single-fraction';
import { createRoot, listRadicals } from '@/engine/algebra/radicals';
import { isolateByInverse } from '@/engine/algebra/replace';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';

import { continueWithSubstitution, findSubstitution } from '../change-variable';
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

import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { buildPolynomial } from '@/engine/cas/coefficients';
import type { ComputeContext } from '@/engine/derivation/types';
import { createEquation, createList, ZERO } from '@/engine/expression/create';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { findCandidatesByStrategies } from '../apply-strategies';
import { createRealContext } from '../context';
import { sortDistinctRoots } from '../ordering';
import type { Root } from '../types';

/**
 * Lists the distinct complex roots of the polynomial with ascending `coefficients`, real roots first and ascending.
 * Returns null when they cannot be found.
 */
export function findPolynomialRoots(coefficients: readonly Expression[], context: ComputeContext): Root[] | null {
  const variable = findUnusedName(createList(coefficients), ['x', 'z']);
  const equation = createEquation(expandExpression(buildPolynomial(coefficients, variable)), ZERO);
  const candidates = findCandidatesByStrategies(equation, {
    ...createRealContext(equation, variable, context),
    domain: 'complex',
    allowsCubicFormula: true,
  });
  if (candidates === null || candidates.hasIdentity) return null;
  const roots = sortDistinctRoots(candidates.roots);
  return roots.some(
    ({ value }) => verifyEquivalence(replaceVariable(equation.left, variable, value), ZERO) === 'refuted',
  )
    ? null
    : roots;
}

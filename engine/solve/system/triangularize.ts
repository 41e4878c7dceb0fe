import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { replaceGenerators } from '@/engine/cas/generators';
import { computeGroebnerBasis } from '@/engine/cas/groebner';
import { createEquation, createList, ZERO } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import { getFreeVariables } from '@/engine/expression/variables';

import { subtractSides } from '../relations';

import { createSystemStep } from './system-steps';
import type { SystemProblem, SystemReduction } from './types';

/** Replaces a polynomial system by its lexicographic Gröbner basis, whose last equations have the fewest unknowns. */
export function triangularizeSystem({ equations, unknowns, context }: SystemProblem): SystemReduction | null {
  if (context.domain === 'real' || equations.length < 2 || containsKind(createList(equations), 'approximation'))
    return null;
  const { expressions, restoreGenerators } = replaceGenerators(
    equations.map((equation) => expandExpression(subtractSides(equation))),
  );
  const parameters = getFreeVariables(createList(expressions)).filter((name) => !unknowns.includes(name));
  const basis = computeGroebnerBasis(expressions, [...unknowns, ...parameters])?.map((polynomial) =>
    createEquation(restoreGenerators(polynomial), ZERO),
  );
  if (basis === undefined || areIdentical(createList(basis), createList(equations))) return null;
  return { steps: [createSystemStep('solveTriangularize', basis)], branches: [{ equations: basis, steps: [] }] };
}

import { createStep } from '@/engine/derivation/create';
import { createList } from '@/engine/expression/create';
import { getFreeVariables } from '@/engine/expression/variables';

import { createSimpleRoot } from '../apply-strategies';
import { checkFamilies } from '../families/check-families';
import { findPeriod } from '../families/period';
import { findCandidates } from '../find-candidates';
import { listValuesAsLine } from '../steps';

import type { SystemProblem, SystemReduction } from './types';

/** Solves equations in one unknown with a common period, by checking the families of the first in the others. */
export function intersectFamilies({ equations, context }: SystemProblem): SystemReduction | null {
  const [variable, ...otherVariables] = getFreeVariables(createList(equations));
  if (otherVariables.length > 0 || findPeriod(createList(equations), variable) === null) return null;
  const variableContext = { ...context, variable };
  const candidates = findCandidates(equations[0], variableContext);
  if (candidates === null || candidates.hasIdentity || !candidates.isComplete) return null;
  let families = candidates.roots.map(({ value }) => value);
  const steps = [...candidates.steps];
  for (const equation of equations.slice(1)) {
    families = checkFamilies(families, equation, variableContext).result.map(({ value }) => value);
    steps.push(
      createStep('solveSelectIntervals', listValuesAsLine(variable, families), { parameters: { relation: equation } }),
    );
  }
  return {
    steps,
    branches: families.map((family) => ({
      equations: [],
      steps: [],
      eliminated: { ...createSimpleRoot(family), variable },
    })),
  };
}

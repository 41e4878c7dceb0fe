import { splitConstantTerm } from '@/engine/algebra/patterns/terms';
import { createStep } from '@/engine/derivation/create';
import { addExpressions } from '@/engine/expression/normal-form';
import { containsVariable } from '@/engine/expression/variables';
import { expandSides } from '@/engine/solve/prepare';
import { mapSides } from '@/engine/solve/relations';
import { appendRewrite, prependSteps, reduceToContradiction, startRewriting } from '@/engine/solve/steps';
import type { EquationProblem, Reduction } from '@/engine/solve/types';
import { isIdenticallyZero, listAssumptions } from '@/engine/solve/values';
import { SOLVE_WORDS } from '@/engine/wording/solve';

/** Decides an equation in which the variable cancels. */
export function decideConstantEquation({ equation, difference, variable }: EquationProblem): Reduction | null {
  if (containsVariable(difference, variable)) return null;
  const remainder = mapSides(equation, (side) => splitConstantTerm(side, variable).constant);
  const { steps } = containsVariable(equation, variable)
    ? appendRewrite(expandSides(equation, addExpressions), 'solveCancelVariable', remainder, { variable })
    : startRewriting(equation);
  if (isIdenticallyZero(difference))
    return {
      steps: [...steps, createStep('solveAlwaysTrue', [remainder, SOLVE_WORDS.isAlwaysTrue])],
      cases: [],
      isIdentity: true,
    };
  return {
    ...prependSteps(steps, reduceToContradiction('solveNeverTrue', remainder)),
    assumptions: listAssumptions(difference, '≠'),
  };
}

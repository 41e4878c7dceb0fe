import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import { createEquation, ZERO } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitConstantTerm } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import { containsVariable } from '@/engine/expression/variables';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { listAssumptions } from '../assumptions';
import { isIdenticallyZero, isZeroConstant } from '../decisions';
import { expandSides } from '../prepare';
import { prependSteps, reduceToContradiction, reduceToEquation } from '../reductions';
import { mapSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

/** Decides an equation in which the variable cancels. */
export function decideConstantEquation({ equation, difference, variable }: EquationProblem): Reduction | null {
  if (containsVariable(difference, variable)) return null;
  const remainder = mapSides(equation, (side) => splitConstantTerm(side, variable).constant);
  const { steps } = containsVariable(equation, variable)
    ? appendRewrite(expandSides(equation, addExpressions), 'solveCancelVariable', remainder, { variable })
    : startDerivation(equation);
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

/** Removes the terms whose constant coefficients add up to zero, such as `x*ln(6)-x*ln(2)-x*ln(3)`. */
export function dropVanishingTerms(problem: EquationProblem): Reduction | null {
  const { difference, variable } = problem;
  const terms = getTerms(difference).map((term) => ({ term, ...splitConstantFactor(term, variable) }));
  if (terms.every(({ constant }) => constant.kind === 'number')) return null;
  const remainingTerms = terms.filter(({ term, dependent }) => {
    if (!containsVariable(term, variable)) return true;
    const likeTerms = terms.filter((other) => areIdentical(other.dependent, dependent));
    return !isZeroConstant(addExpressions(...likeTerms.map((other) => other.constant)));
  });
  if (remainingTerms.length === terms.length) return null;
  const remainder = addExpressions(...remainingTerms.map(({ term }) => term));
  return reduceToEquation(problem, 'solveDropVanishingTerms', createEquation(remainder, ZERO));
}

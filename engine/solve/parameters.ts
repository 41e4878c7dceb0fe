/** The conditions under which a root of a literal equation is a solution. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { recoverFromMathError } from '@/engine/derivation/errors';
import { replaceVariable } from '@/engine/expression/substitute';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';

import { listAssumptions } from './assumptions';
import type { OriginalProblem } from './check';
import { solveOverRealLine } from './inequality/solve-condition';
import type { Root, SolveContext } from './types';

/** Adds that no denominator of the original equation is zero at `root`. */
export function addDomainAssumptions(root: Root, { conditions, context }: OriginalProblem): Root {
  if (context.domain === 'real') return root;
  const denominators = conditions
    .filter(({ left, operator }) => operator === '≠' && containsVariable(left, context.variable))
    .map(({ left }) => replaceVariable(left, context.variable, root.value))
    .filter(hasFreeVariables);
  const assumptions = denominators.flatMap((denominator) =>
    listAssumptions(writeAsSingleFraction(evaluateExact(denominator)), '≠'),
  );
  return { ...root, assumptions: [...root.assumptions, ...assumptions] };
}

/** True when `root` assumes an inequality in one parameter that no value satisfies. */
export function hasImpossibleAssumption({ assumptions }: Root, context: SolveContext): boolean {
  return assumptions.some((assumption) => {
    const parameters = getFreeVariables(assumption);
    if (assumption.operator === '≠' || parameters.length !== 1 || parameters[0] === context.integerName) return false;
    return (
      recoverFromMathError(() => solveOverRealLine(assumption, { ...context, variable: parameters[0] }))?.result
        .length === 0
    );
  });
}

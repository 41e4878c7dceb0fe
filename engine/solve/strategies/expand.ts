import { expandExpression } from '@/engine/algebra/polynomial';
import { containsVariable } from '@/engine/expression/variables';
import { expandSides } from '@/engine/solve/prepare';
import { convertToReduction } from '@/engine/solve/steps';
import type { EquationProblem, Reduction } from '@/engine/solve/types';

export function expandBrackets({ equation, variable }: EquationProblem): Reduction | null {
  const expansion = expandSides(equation, (term) => (containsVariable(term, variable) ? expandExpression(term) : term));
  return expansion.steps.length === 0 ? null : convertToReduction(expansion);
}

import { splitRationalPower } from '@/engine/expression/split';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { expandDependentTerms } from '../prepare';
import { convertToReduction } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

const MAX_DEGREE = 128;

/** True when expanding or factoring `expression` would take long and give no polynomial that can be solved. */
export function hasExcessiveDegree(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) => hasFreeVariables(node) && splitRationalPower(node).exponent.abs().gt(MAX_DEGREE),
  );
}

export function expandBrackets({ equation, difference, variable }: EquationProblem): Reduction | null {
  if (hasExcessiveDegree(difference)) return null;
  const expansion = expandDependentTerms(equation, variable);
  return expansion.steps.length === 0 ? null : convertToReduction(expansion);
}

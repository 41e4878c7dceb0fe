import { isHyperbolicCall } from '@/engine/algebra/trigonometric-ratios';
import { writeWithExponentials } from '@/engine/algebra/values/trigonometry';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { mapSides } from '../relations';
import { reduceToEquation } from '../steps';
import type { EquationProblem, Reduction } from '../types';

export function writeHyperbolicAsExponentials(problem: EquationProblem): Reduction | null {
  function applyDefinition(node: Expression): Expression | null {
    return isHyperbolicCall(node) && containsVariable(node, problem.variable)
      ? normalizeExpression(writeWithExponentials(node))
      : null;
  }
  return reduceToEquation(
    problem,
    'solveHyperbolicDefinition',
    mapSides(problem.equation, (side) => rewriteBottomUp(side, applyDefinition)),
  );
}

import { isHyperbolicCall, writeWithExponentials } from '@/engine/algebra/trigonometry/ratios';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { reduceToEquation } from '../reductions';
import { mapSides } from '../relations';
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

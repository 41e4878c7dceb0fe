import { isHyperbolicCall, writeWithExponentials } from '@/engine/algebra/trigonometry/ratios';
import type { Derivation } from '@/engine/derivation/types';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Replaces the hyperbolic functions by their definitions. */
export function integrateByExponentialForm(problem: IntegrationProblem): Derivation | null {
  const rewritten = rewriteBottomUp(problem.integrand, (node) => {
    return isHyperbolicCall(node) && containsVariable(node, problem.variable)
      ? normalizeExpression(writeWithExponentials(node))
      : null;
  });
  return continueWithRewrite(problem, 'integralExponentialForm', rewritten);
}

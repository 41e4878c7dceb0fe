import type { Derivation } from '@/engine/derivation/types';
import { E, TWO } from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { containsVariable } from '@/engine/expression/variables';

import { HYPERBOLIC_RATIOS, replaceRatios } from '../forms/trigonometry';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Replaces the hyperbolic functions by their definitions. */
export function integrateByExponentialForm(problem: IntegrationProblem): Derivation | null {
  const rewritten = replaceRatios(problem.integrand, HYPERBOLIC_RATIOS, (angle) => {
    if (!containsVariable(angle, problem.variable)) return null;
    const [growth, decay] = [raiseToPower(E, angle), raiseToPower(E, negateExpression(angle))];
    return {
      sine: divideExpressions(subtractExpressions(growth, decay), TWO),
      cosine: divideExpressions(addExpressions(growth, decay), TWO),
    };
  });
  return continueWithRewrite(problem, 'integralExponentialForm', rewritten);
}

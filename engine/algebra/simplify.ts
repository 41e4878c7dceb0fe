import type { Expression } from '@/engine/expression/types';

import { evaluateExact } from './exact-value';
import { deriveSimplestForm } from './forms/simplest-form';

/** Returns the shortest textbook form found. It equals `expression` on the real domain of `expression`. */
export function simplifyExpression(expression: Expression): Expression {
  return deriveSimplestForm(evaluateExact(expression)).result;
}

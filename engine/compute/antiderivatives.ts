import { containsKind, isCallTo } from '@/engine/expression/inspect';
import { containsNode, getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

function isIndefiniteIntegral(expression: Expression): boolean {
  return isCallTo(expression, 'integrate') && expression.args.length === 2;
}

/** True when `expression` is linear in its indefinite integrals, so that their constants add up to one `C`. */
export function isSumOfAntiderivatives(expression: Expression): boolean {
  const integralParts = getChildren(expression).filter((child) => containsNode(child, isIndefiniteIntegral));
  if (integralParts.length === 0) return isIndefiniteIntegral(expression) && !containsKind(expression, 'list');
  const isLinear =
    expression.kind === 'sum' ||
    (expression.kind === 'product' && expression.factors.filter(hasFreeVariables).length === 1);
  return isLinear && integralParts.every(isSumOfAntiderivatives);
}

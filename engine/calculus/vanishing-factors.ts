import { isCallTo } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

/** Lists factors whose zeros together are the zeros of `expression`. */
export function listVanishingFactors(expression: Expression): Expression[] {
  if (!hasFreeVariables(expression)) return [];
  if (expression.kind === 'product') return expression.factors.flatMap(listVanishingFactors);
  if (expression.kind === 'power') return listVanishingFactors(expression.base);
  return isCallTo(expression, 'abs') ? listVanishingFactors(expression.args[0]) : [expression];
}

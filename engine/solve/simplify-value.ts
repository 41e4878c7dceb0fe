import { evaluateExact } from '@/engine/algebra/exact-value';
import { isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { containsKind } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { convertToNumericOnly } from '@/engine/numeric/approximate';

/** Returns the form in which a solution shows `value`. */
export function simplifyValue(value: Expression): Expression {
  if (value.kind === 'number') return value;
  if (containsKind(value, 'approximation')) return convertToNumericOnly(value) ?? normalizeExpression(value);
  const evaluated = evaluateExact(value);
  const isSumOfSimpleRadicals =
    isRadicalNumber(evaluated) &&
    !containsNode(evaluated, (node) => node.kind === 'power' && node.base.kind !== 'number');
  return isSumOfSimpleRadicals ? expandExpression(evaluated) : simplifyExpression(evaluated);
}

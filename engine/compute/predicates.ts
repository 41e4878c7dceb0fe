import type { Expression, ListNode, LogicNode, RelationNode, SetNode } from '@/engine/expression/types';

export type Condition = RelationNode | LogicNode;

export function isCollection(expression: Expression): expression is ListNode | SetNode {
  return expression.kind === 'list' || expression.kind === 'set';
}

export function isCondition(expression: Expression): expression is Condition {
  return expression.kind === 'relation' || expression.kind === 'logic';
}

export function isEquation(expression: Expression): expression is RelationNode & { operator: '=' } {
  return expression.kind === 'relation' && expression.operator === '=';
}

/** True for an equation, an inequality or a system. */
export function isStatement(expression: Expression): boolean {
  return isCondition(expression) || (isCollection(expression) && expression.items.some(isCondition));
}

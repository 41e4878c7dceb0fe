/** Finds where an expression uses angles. */
import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import { isCallTo } from '@/engine/expression/inspect';
import { containsNode, getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

export function getAngleConversion(expression: Expression): 'argument' | 'result' | undefined {
  return expression.kind === 'call' ? BUILTIN_FUNCTIONS[expression.name].angleConversion : undefined;
}

export function dependsOnAngleMode(expression: Expression): boolean {
  return containsNode(expression, (node) => getAngleConversion(node) !== undefined);
}

/** True when, apart from its bounds, `variable` occurs only linearly in trigonometric arguments. */
export function isAngleVariable(expression: Expression, variable: string): boolean {
  const isBound = expression.kind === 'relation' && expression.operator !== '=';
  if (isBound || !containsVariable(expression, variable)) return true;
  if (isCallTo(expression, 'solve')) return isAngleVariable(expression.args[0], variable);
  const children = getChildren(expression);
  if (getAngleConversion(expression) !== 'argument')
    return expression.kind !== 'symbol' && children.every((child) => isAngleVariable(child, variable));
  return !containsNode(
    children[0],
    (node) => (node.kind === 'power' || node.kind === 'call') && containsVariable(node, variable),
  );
}

export function hasTrigonometricCalculus(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) => isCallTo(node, 'diff', 'integrate', 'limit', 'taylor') && dependsOnAngleMode(node.args[0]),
  );
}

import { normalizeExpression, normalizeNode } from './normal-form';
import { mapChildren } from './traverse';
import type { Expression } from './types';
import { containsVariable, getBoundVariable } from './variables';

/** Replaces each free occurrence of `variable` without simplifying, so that `x/x` at 0 is `0/0`. */
export function replaceVariable(expression: Expression, variable: string, replacement: Expression): Expression {
  if (!containsVariable(expression, variable)) return expression;
  if (expression.kind === 'symbol') return replacement;
  const firstFreeIndex = getBoundVariable(expression) === variable ? 2 : 0;
  return mapChildren(expression, (child, index) =>
    index < firstFreeIndex ? child : replaceVariable(child, variable, replacement),
  );
}

/** Replaces each free occurrence of `variable` and returns the normal form. */
export function substituteVariable(expression: Expression, variable: string, replacement: Expression): Expression {
  return normalizeExpression(replaceVariable(expression, variable, replacement));
}

/**
 * Applies `rewriteNode` once to each node of a tree in normal form, children first. `rewriteNode` returns normal form,
 * or null to keep the node.
 */
export function rewriteBottomUp(
  expression: Expression,
  rewriteNode: (node: Expression) => Expression | null,
): Expression {
  const mappedNode = mapChildren(expression, (child) => rewriteBottomUp(child, rewriteNode));
  const node = mappedNode === expression ? expression : normalizeNode(mappedNode);
  return rewriteNode(node) ?? node;
}

/** Replaces the outermost nodes for which `findReplacement` returns non-null, without simplifying. */
export function replaceOutermost(
  expression: Expression,
  findReplacement: (node: Expression) => Expression | null,
): Expression {
  return findReplacement(expression) ?? mapChildren(expression, (child) => replaceOutermost(child, findReplacement));
}

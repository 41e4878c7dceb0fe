import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

/** True when every function of `variable` in `expression` is differentiable inside its domain. */
export function isSmooth(expression: Expression, variable: string): boolean {
  return !containsNode(
    expression,
    (node) =>
      node.kind === 'call' &&
      node.name !== 'ln' &&
      node.name !== 'log' &&
      !isNameIn(TRIGONOMETRY_FUNCTIONS, node.name) &&
      containsVariable(node, variable),
  );
}

import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';

import { estimateLog10 } from './rational';
import { containsNode } from './traverse';
import type { Expression } from './types';

export function hasOversizedNumber(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) =>
      node.kind === 'number' &&
      Math.max(estimateLog10(node.value.n), estimateLog10(node.value.d)) >= MAX_EXACT_DIGIT_COUNT,
  );
}

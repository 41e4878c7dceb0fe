import { isNameIn, SET_FUNCTIONS, STATISTICS_FUNCTIONS } from '@/engine/builtins/functions';
import { isCondition } from '@/engine/compute/predicates';
import { findFirstResult } from '@/engine/derivation/attempt';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import type { ResultKind } from '@/engine/protocol';

const KINDS_BY_FUNCTION = {
  solve: 'equation',
  diff: 'derivative',
  integrate: 'integral',
  limit: 'limit',
  identity: 'matrix',
  sum: 'other',
  product: 'other',
  taylor: 'other',
} as const;

function getNodeKind(node: Expression): ResultKind | null {
  switch (node.kind) {
    case 'relation':
      return 'equation';
    case 'list':
    case 'set': {
      if (node.items.some(isCondition)) return 'equation';
      return node.kind === 'list' ? 'matrix' : 'set';
    }
    case 'call':
      if (isNameIn(KINDS_BY_FUNCTION, node.name)) return KINDS_BY_FUNCTION[node.name];
      if (isNameIn(STATISTICS_FUNCTIONS, node.name)) return 'other';
      return isNameIn(SET_FUNCTIONS, node.name) ? 'set' : null;
    default:
      return null;
  }
}

/** Classifies an input by its outermost operation that is not plain arithmetic. */
export function classifyInput(expression: Expression): ResultKind {
  const outermostKind = findFirstResult(listSubexpressions(expression), getNodeKind);
  return outermostKind ?? (hasFreeVariables(expression) ? 'other' : 'arithmetic');
}

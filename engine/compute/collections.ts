import { MathError } from '@/engine/derivation/errors';
import { normalizeSet } from '@/engine/discrete/sets';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, ListNode, SetNode } from '@/engine/expression/types';

export function isCollection(expression: Expression): expression is ListNode | SetNode {
  return expression.kind === 'list' || expression.kind === 'set';
}

export function requireScalar(expression: Expression): Expression {
  if (isCollection(expression)) throw new MathError('scalarExpected');
  return expression;
}

/** Orders the evaluated elements of a set, or checks that the rows of a matrix have equal lengths. */
export function finishCollection(collection: ListNode | SetNode): Expression {
  if (collection.kind === 'set') return normalizeSet(collection);
  const rowLengths = collection.items.map((item) => (item.kind === 'list' ? getChildren(item).length : null));
  if (new Set(rowLengths).size > 1) throw new MathError('unequalRows');
  return collection;
}

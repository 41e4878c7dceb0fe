import { MathError, UndefinedValueError } from '@/engine/derivation/errors';
import { normalizeSet } from '@/engine/discrete/sets';
import { containsKind } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, ListNode, SetNode } from '@/engine/expression/types';

import { isCollection } from './predicates';

export function requireScalar(expression: Expression): Expression {
  if (isCollection(expression)) throw new MathError('scalarExpected');
  return expression;
}

/** Orders the evaluated elements of a set, or checks that the rows of a matrix have equal lengths. */
function normalizeCollection(collection: ListNode | SetNode): Expression {
  if (collection.kind === 'set') return normalizeSet(collection);
  const rowLengths = collection.items.map((item) => (item.kind === 'list' ? getChildren(item).length : null));
  if (new Set(rowLengths).size > 1) throw new MathError('unequalRows');
  return collection;
}

export function requireDefined(value: Expression): Expression {
  if (containsKind(value, 'undefined')) throw new UndefinedValueError();
  return value;
}

/** Applies `evaluateScalar` to a reduced scalar, or to each element of a reduced collection. */
export function evaluateElements(reduced: Expression, evaluateScalar: (scalar: Expression) => Expression): Expression {
  if (!isCollection(reduced)) return requireDefined(evaluateScalar(reduced));
  return normalizeCollection({
    ...reduced,
    items: reduced.items.map((item) => evaluateElements(item, evaluateScalar)),
  });
}

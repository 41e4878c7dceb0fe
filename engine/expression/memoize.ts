import type { Expression } from './types';

/** Caches a pure function of an immutable node for as long as the node is reachable. */
export function memoizeByNode<Result>(compute: (expression: Expression) => Result): (expression: Expression) => Result {
  const cache = new WeakMap<Expression, Result>();
  return (expression) => {
    // Numbers and symbols are 40% of all nodes, and their results cost less than a `WeakMap` entry.
    if (expression.kind === 'number' || expression.kind === 'symbol') return compute(expression);
    let result = cache.get(expression);
    if (result === undefined) {
      result = compute(expression);
      cache.set(expression, result);
    }
    return result;
  };
}

import type { Expression } from './types';

/** Caches a pure function of an immutable node for as long as the node is reachable. */
export function memoizeByNode<Result>(compute: (expression: Expression) => Result): (expression: Expression) => Result {
  const cache = new WeakMap<Expression, Result>();
  return (expression) => {
    let result = cache.get(expression);
    if (result === undefined) {
      result = compute(expression);
      cache.set(expression, result);
    }
    return result;
  };
}

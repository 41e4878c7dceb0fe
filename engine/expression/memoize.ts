import type { Expression } from './types';

let currentGeneration = 0;

/** A long-lived `WeakMap` keeps its dead entries until a major garbage collection, which costs about 100 MB. */
export function clearNodeCaches(): void {
  currentGeneration += 1;
}

/** Caches a pure function of an immutable node, until the node is unreachable or `clearNodeCaches` is called. */
export function memoizeByNode<Result>(compute: (expression: Expression) => Result): (expression: Expression) => Result {
  let cache = new WeakMap<Expression, Result>();
  let cacheGeneration = currentGeneration;
  return (expression) => {
    // Numbers and symbols are 40% of all nodes, and their results cost less than a `WeakMap` entry.
    if (expression.kind === 'number' || expression.kind === 'symbol') return compute(expression);
    if (cacheGeneration !== currentGeneration) {
      cache = new WeakMap();
      cacheGeneration = currentGeneration;
    }
    let result = cache.get(expression);
    if (result === undefined) {
      result = compute(expression);
      cache.set(expression, result);
    }
    return result;
  };
}

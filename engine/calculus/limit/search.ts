import { evaluateFiniteValue } from '@/engine/calculus/values';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { getInfinitySign } from '@/engine/expression/inspect';
import { countNodes, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { METHODS_AT_FINITE_POINT, METHODS_AT_INFINITY } from './method-order';
import type { Approach, LimitSearch } from './types';

/** Iterative deepening finds the derivation with the fewest costly rewrites, such as L'Hôpital's rule. */
const SEARCH_DEPTHS = [1, 2, 3, 4, 6, 8];
/** These two bound the search, because rewrites with no cost can follow each other without end. */
const MAX_VISITED_NODE_COUNT = 12_000;
const MAX_NESTING_DEPTH = 40;

interface SearchState {
  solvedLimits: Map<string, Derivation>;
  /** The greatest depth at which each limit has failed. */
  failedDepths: Map<string, number>;
  activeKeys: Set<string>;
  visitedNodeCount: number;
}

function applyFirstMethod(expression: Expression, search: LimitSearch): Derivation | null {
  const methods = getInfinitySign(search.approach.point) === 0 ? METHODS_AT_FINITE_POINT : METHODS_AT_INFINITY;
  return findFirstResult(methods, (applyMethod) => applyMethod(expression, search));
}

function createSearch(approach: Approach, remainingDepth: number, state: SearchState): LimitSearch {
  function deriveLimit(expression: Expression, cost = 0): Derivation | null {
    const depth = remainingDepth - cost;
    if (depth < 0) return null;
    if (!containsVariable(expression, approach.variable)) {
      const result = evaluateFiniteValue(expression);
      return result && { result, steps: [] };
    }
    const key = [
      approach.variable,
      approach.direction,
      getStructuralKey(approach.point),
      getStructuralKey(expression),
    ].join(' ');
    const solvedLimit = state.solvedLimits.get(key);
    if (solvedLimit !== undefined) return solvedLimit;
    const isExhausted = state.visitedNodeCount >= MAX_VISITED_NODE_COUNT || state.activeKeys.size >= MAX_NESTING_DEPTH;
    if (isExhausted || state.activeKeys.has(key) || depth <= (state.failedDepths.get(key) ?? -1)) return null;

    state.visitedNodeCount += countNodes(expression);
    state.activeKeys.add(key);
    const derivation = applyFirstMethod(expression, createSearch(approach, depth, state));
    state.activeKeys.delete(key);
    if (derivation === null) state.failedDepths.set(key, depth);
    else state.solvedLimits.set(key, derivation);
    return derivation;
  }

  return {
    approach,
    remainingDepth,
    deriveLimit,
    findValue(expression) {
      const result = deriveLimit(expression)?.result;
      return result === undefined || result.kind === 'undefined' ? null : result;
    },
    changeApproach: (newApproach) => createSearch(newApproach, remainingDepth, state),
  };
}

/** Runs `query` with increasing search depth, up to `maxDepth`, and returns its first non-null result. */
export function runLimitSearch<Result>(
  approach: Approach,
  query: (search: LimitSearch) => Result | null,
  maxDepth = Infinity,
): Result | null {
  const state: SearchState = {
    solvedLimits: new Map(),
    failedDepths: new Map(),
    activeKeys: new Set(),
    visitedNodeCount: 0,
  };
  for (const depth of SEARCH_DEPTHS.filter((candidate) => candidate <= maxDepth)) {
    const result = query(createSearch(approach, depth, state));
    if (result !== null) return result;
  }
  return null;
}

import { reduceFactorials } from '@/engine/calculus/factorials';
import { hasOnlyConvergentPhases } from '@/engine/calculus/limit/oscillators';
import { runLimitSearch } from '@/engine/calculus/limit/search';
import type { Approach } from '@/engine/calculus/limit/types';
import type { Derivation } from '@/engine/derivation/types';
import { containsConstant, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { shiftIndex } from '../index-range';

const MAX_PHASE_SEARCH_DEPTH = 3;

export function deriveSequenceLimit(expression: Expression, approach: Approach): Derivation | null {
  const derivation = runLimitSearch(approach, (search) => search.deriveLimit(expression));
  return derivation?.result.kind === 'undefined' ? null : derivation;
}

export function computeTermRatio(magnitude: Expression, index: string): Expression {
  return reduceFactorials(divideExpressions(shiftIndex(magnitude, index, 1), magnitude));
}

/** Only such functions are certain to be eventually monotonic. */
export function isFreeOfOscillation(expression: Expression, approach: Approach): boolean {
  const hasStepFunction = containsNode(expression, (node) =>
    isCallTo(node, 'floor', 'ceil', 'round', 'mod', 'gcd', 'lcm'),
  );
  return (
    !hasStepFunction &&
    !containsConstant(expression, 'i') &&
    runLimitSearch(
      approach,
      (search) => (hasOnlyConvergentPhases(expression, search) ? true : null),
      MAX_PHASE_SEARCH_DEPTH,
    ) === true
  );
}

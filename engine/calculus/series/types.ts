import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';

export interface IndexRange {
  index: string;
  /** An integer or an expression in other unknowns. */
  lowerBound: Expression;
  /** An integer, an expression in other unknowns, or `inf`. */
  upperBound: Expression;
}

export interface IteratedOperation extends IndexRange {
  operation: 'sum' | 'product';
  /** As it was written; it may contain other operations. */
  term: Expression;
}

export interface TermEvaluator {
  context: ComputeContext;
  /** Records the steps and the conditions of nested operations, which `computeValue` discards. */
  evaluateOperand(expression: Expression): Expression;
  computeValue(expression: Expression): Expression;
}

/** Returns the closed form of the sum of `term`, which is in normal form, or null when the method does not apply. */
export type SummationMethod = (term: Expression, range: IndexRange) => Derivation | null;

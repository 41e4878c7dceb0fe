import type { Derivation } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';

export interface Approach {
  variable: string;
  point: Expression;
  /** 1 from the right, -1 from the left, 0 from both sides. `inf` is approached from the left. */
  direction: -1 | 0 | 1;
}

export interface LimitSearch {
  approach: Approach;
  /** The total cost of the rewrites that the search may still apply. */
  remainingDepth: number;
  /**
   * Derives a limit with `cost` less search depth. The result is finite, `inf`, `-inf`, or undefined when the limit is
   * proven not to exist. Null means that no method succeeded.
   */
  deriveLimit(expression: Expression, cost?: number): Derivation | null;
  /** Returns null both when the limit does not exist and when no method succeeded. */
  findValue(expression: Expression): Expression | null;
  changeApproach(approach: Approach): LimitSearch;
}

/** Returns null when the method does not apply to `expression`, which is in normal form, or finds no limit. */
export type LimitMethod = (expression: Expression, search: LimitSearch) => Derivation | null;

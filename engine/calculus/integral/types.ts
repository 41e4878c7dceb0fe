import type { Derivation } from '@/engine/derivation/types';
import type { Expression, SymbolNode } from '@/engine/expression/types';

export interface Integral {
  readonly integrand: Expression;
  readonly variable: string;
}

/** One node of the search. `integrand` is in normal form. */
export interface IntegrationProblem extends Integral {
  /** The number of enclosing problems. */
  readonly depth: number;
  /** Searches for the antiderivative of a subproblem. Returns null on failure, on a cycle and past the limits. */
  integrate(integrand: Expression, variable?: string): Derivation | null;
  /** Returns a symbol that neither this problem nor an enclosing one uses. */
  createUnusedSymbol(preferredNames?: readonly string[]): SymbolNode;
}

/** Returns an antiderivative in normal form with its steps, or null when the method does not lead to one. */
export type IntegrationMethod = (problem: IntegrationProblem) => Derivation | null;

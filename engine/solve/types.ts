import type { ComputeContext, DerivationStep, Note } from '@/engine/derivation/types';
import type { Expression, RelationNode } from '@/engine/expression/types';

export interface Bounds {
  readonly lowerBound: Expression;
  readonly upperBound: Expression;
}

export interface SolveContext extends ComputeContext {
  readonly variable: string;
  readonly domain: 'real' | 'complex';
  /** The name of the integer in a periodic family. */
  readonly integerName: string;
  /** False where a root is only an intermediate value, so that an irreducible cubic is solved numerically. */
  readonly allowsCubicFormula: boolean;
  /** The interval to which a numeric search is restricted. Defaults to the real line. */
  readonly searchBounds?: Bounds;
}

/** An equation with both sides in normal form. */
export interface EquationProblem extends SolveContext {
  readonly equation: RelationNode;
  /** The left side minus the right side. */
  readonly difference: Expression;
}

export interface EquationCase {
  readonly equation: RelationNode;
  readonly multiplicity?: number;
  /** Set when `equation` is in the new unknown `name`, which stands for `target`. */
  readonly substitution?: { readonly name: string; readonly target: Expression };
}

/**
 * Simpler equations that together keep every solution of a problem. They may have further solutions, which the final
 * check rejects. An empty `cases` is a proof that there is no solution, unless `isIdentity` is set.
 */
export interface Reduction {
  readonly steps: readonly DerivationStep[];
  readonly cases: readonly EquationCase[];
  /** The conditions on the parameters under which the reduction holds. */
  readonly assumptions?: readonly RelationNode[];
  readonly isIdentity?: boolean;
}

/** Returns null when the strategy does not apply. */
export type EquationStrategy = (problem: EquationProblem) => Reduction | null;

export interface Root {
  readonly value: Expression;
  readonly multiplicity: number;
  readonly assumptions: readonly RelationNode[];
}

/** A superset of the isolated solutions of an equation. */
export interface Candidates {
  readonly roots: readonly Root[];
  /** True when a case is an identity, so that the equation may hold on whole intervals. */
  readonly hasIdentity: boolean;
  /** False when a numeric search could not prove that there is no further root. */
  readonly isComplete: boolean;
  readonly steps: readonly DerivationStep[];
  readonly notes: readonly Note[];
}

/** The value of each solved unknown. */
export type Assignment = ReadonlyMap<string, Expression>;

export interface CandidateSolution {
  readonly assignment: Assignment;
  readonly assumptions: readonly RelationNode[];
}

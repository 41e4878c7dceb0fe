import type { Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import type { RelationNode } from '@/engine/expression/types';

import type { CandidateSolution, Root, SolveContext } from '../types';

export interface SystemProblem {
  /** Both sides of each equation are in normal form. */
  readonly equations: readonly RelationNode[];
  readonly unknowns: readonly string[];
  readonly context: SolveContext;
}

export interface SystemBranch {
  readonly equations: readonly RelationNode[];
  readonly steps: readonly DerivationStep[];
  /** The unknown that `equations` no longer contain, with its value in the remaining unknowns. */
  readonly eliminated?: Root & { readonly variable: string };
}

/** Simpler systems that together keep every solution of a problem. */
export interface SystemReduction {
  readonly steps: readonly DerivationStep[];
  readonly branches: readonly SystemBranch[];
  /** Set when a numeric search could not prove that there is no further branch. */
  readonly searchNotes?: readonly Note[];
}

/** Returns null when the strategy does not apply. */
export type SystemStrategy = (problem: SystemProblem) => SystemReduction | null;

/** An unknown that an assignment omits is free. */
export interface SystemCandidates extends Derivation<readonly CandidateSolution[]> {
  readonly isComplete: boolean;
}

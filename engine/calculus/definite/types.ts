import type { Integral } from '@/engine/calculus/integral/types';
import type { Derivation } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';

export interface Bounds {
  readonly lowerBound: Expression;
  readonly upperBound: Expression;
}

export type DefiniteIntegral = Integral & Bounds;

/** The result `UNDEFINED` means that the integral diverges. */
export type DefiniteMethod = (problem: DefiniteProblem) => Derivation | null;

/** Values of the parameters that decide every sign and order in a derivation. */
export interface ParameterSample {
  /** Gives each parameter its value. Without parameters it changes nothing. */
  bindParameters(expression: Expression): Expression;
  /** Records that the result holds only while `expression` keeps the sign that it has at this sample. */
  assumeSign(expression: Expression): void;
}

/** An integral in normal form whose lower bound is less than its upper bound. */
export interface DefiniteProblem extends DefiniteIntegral, ParameterSample {
  /** Returns the verified antiderivative of `integrand`, which is searched for once for all pieces of an interval. */
  getAntiderivative(): Derivation | null;
  /** Solves the integral that differs from this one by `changes`. */
  solve(changes: Partial<DefiniteIntegral>): Derivation | null;
}

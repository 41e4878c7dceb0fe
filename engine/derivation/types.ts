import type { Expression } from '@/engine/expression/types';
import type { AngleMode, MathText, ResultAction } from '@/engine/protocol';
import type { MessageCode, RuleId } from '@/engine/wording';

export type WordingParameters = Readonly<Record<string, Expression | string | number>>;

/** A piece of a step's line: math, a connecting word such as `so`, or notation that no tree represents. */
export type LinePart = Expression | string | MathText;

export interface DerivationStep {
  readonly ruleId: RuleId;
  readonly parameters: WordingParameters;
  /** What a teacher would write for this step. */
  readonly line: readonly LinePart[];
  readonly substeps: readonly DerivationStep[];
}

export interface Note {
  readonly code: MessageCode;
  readonly parameters?: WordingParameters;
  readonly action?: ResultAction;
}

/** A result with the steps that produced it. */
export interface Derivation<Result = Expression> {
  readonly result: Result;
  readonly steps: readonly DerivationStep[];
  readonly notes?: readonly Note[];
}

export interface Solution {
  /** One value for each variable. A numeric-only value contains an approximation node. */
  readonly values: readonly Expression[];
  readonly multiplicity: number;
}

/** An unbounded end is `inf` or `-inf`. A single point has equal, closed ends. */
export interface RealInterval {
  readonly lowerBound: Expression;
  readonly upperBound: Expression;
  readonly includesLowerBound: boolean;
  readonly includesUpperBound: boolean;
}

export type Verdict = 'true' | 'false' | 'noSolution' | 'allValues' | 'doesNotExist' | 'diverges';

/** Expressions in an answer are printed as they are, so a strategy returns them in their display form. */
export type Answer =
  | { readonly kind: 'value'; readonly value: Expression }
  | { readonly kind: 'antiderivative'; readonly value: Expression }
  | { readonly kind: 'polar'; readonly modulus: Expression; readonly angle: Expression }
  | { readonly kind: 'verdict'; readonly verdict: Verdict }
  | { readonly kind: 'solutions'; readonly variables: readonly string[]; readonly solutions: readonly Solution[] }
  | { readonly kind: 'intervals'; readonly variable: string; readonly intervals: readonly RealInterval[] };

export interface ComputeContext {
  /** Trees are always in radians. A strategy reads the mode only to word its steps. */
  readonly angleMode: AngleMode;
  /** The significant digits that a numeric-only result must establish where it can. */
  readonly precision: number;
}

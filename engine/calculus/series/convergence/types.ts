import type { Approach } from '@/engine/calculus/limit/types';
import type { Derivation } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';

/** `result` is true when the series converges. */
export type Convergence = Derivation<boolean>;

/** `magnitude` is eventually positive and does not oscillate. Null means that the test is inconclusive. */
export type ConvergenceTest = (magnitude: Expression, approach: Approach) => Convergence | null;

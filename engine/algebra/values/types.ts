import type { Expression } from '@/engine/expression/types';

/**
 * Returns the normal form of a raw or normal scalar with its known values. Rules receive it to avoid an import cycle.
 */
export type Evaluator = (expression: Expression) => Expression;

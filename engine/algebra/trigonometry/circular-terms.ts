import { getTerms } from '@/engine/expression/inspect';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { type CircularCall, isCircularCall } from './ratios';

/** A term `coefficient*f(angle)`. */
export interface CircularTerm {
  readonly coefficient: Expression;
  readonly name: CircularCall['name'];
  readonly angle: Expression;
}

/** Returns null unless each term of `sum` is a constant multiple of one circular function. */
export function readCircularTerms(sum: Expression, variable: string): CircularTerm[] | null {
  const terms = getTerms(sum).flatMap((term) => {
    const { constant, dependent } = splitConstantFactor(term, variable);
    return isCircularCall(dependent) ? { coefficient: constant, name: dependent.name, angle: dependent.args[0] } : [];
  });
  return terms.length === getTerms(sum).length ? terms : null;
}

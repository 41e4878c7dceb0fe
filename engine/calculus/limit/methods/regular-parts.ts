import type { Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

/** Replaces each term with a finite limit, or each factor with a finite non-zero limit, by that limit. */
export function evaluateRegularParts(expression: Expression, search: LimitSearch): Derivation | null {
  if (expression.kind !== 'sum' && expression.kind !== 'product') return null;
  const rewritten = mapChildren(expression, (part) => {
    const value = containsVariable(part, search.approach.variable) ? search.findValue(part) : null;
    const isRegular =
      value !== null && getInfinitySign(value) === 0 && (expression.kind === 'sum' || !equalsNumber(value, 0));
    return isRegular ? markChanged(value) : part;
  });
  return continueWithRewrite(expression, search, { ruleId: 'limitOfRegularParts', rewritten });
}

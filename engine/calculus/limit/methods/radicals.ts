import { isRadical } from '@/engine/algebra/expression-kinds';
import type { Derivation } from '@/engine/derivation/types';
import { createPower, createProduct, markChanged, ONE_HALF, TWO } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { findEventualSign } from '../eventual-sign';
import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';

export function isHalfIntegerPower(factor: Expression, variable: string): boolean {
  return isRadical(factor) && factor.exponent.value.d === 2n && containsVariable(factor, variable);
}

/** sqrt(u)/sqrt(v) = sqrt(u/v), a quotient that L'Hôpital's rule only inverts. */
export function combineSquareRoots(expression: Expression, search: LimitSearch): Derivation | null {
  const factors = getFactors(expression);
  const roots = factors.filter((factor) => isHalfIntegerPower(factor, search.approach.variable));
  if (roots.length < 2 || roots.some((root) => findEventualSign(root, search) !== 1)) return null;
  const combinedRoot = createPower(multiplyExpressions(...roots.map((root) => raiseToPower(root, TWO))), ONE_HALF);
  const rewritten = createProduct(...factors.filter((factor) => !roots.includes(factor)), markChanged(combinedRoot));
  return continueWithRewrite(expression, search, { ruleId: 'limitCombineRoots', rewritten });
}

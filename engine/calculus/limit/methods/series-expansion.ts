import { generateTaylorTerms } from '@/engine/calculus/derivative/taylor-terms';
import type { Derivation } from '@/engine/derivation/types';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

import { replaceEquivalentFactors } from '../equivalent-factors';
import { isSmooth } from '../smoothness';
import { continueWithRewrite } from '../steps';
import type { Approach, LimitSearch } from '../types';

const MAX_DEGREE = 9;
/** Textbooks prefer L'Hôpital's rule when up to three uses of it succeed. */
const COST = 3;

function findLeadingTerm(factor: Expression, { variable, point }: Approach): Expression | null {
  if (factor.kind === 'symbol' || !isSmooth(factor, variable)) return null;
  for (const { term } of generateTaylorTerms({ expression: factor, variable, point, degree: MAX_DEGREE })) {
    if (!equalsNumber(term, 0)) return term;
  }
  return null;
}

/** Replaces each factor with the first non-zero term of its Taylor series. */
export function keepLeadingSeriesTerms(expression: Expression, search: LimitSearch): Derivation | null {
  if (search.remainingDepth < COST || getInfinitySign(search.approach.point) !== 0) return null;
  const rewritten = replaceEquivalentFactors(expression, search, (factor) => findLeadingTerm(factor, search.approach));
  return continueWithRewrite(expression, search, { ruleId: 'limitBySeries', rewritten, cost: COST });
}

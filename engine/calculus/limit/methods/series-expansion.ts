import { isFreeOfJumps } from '@/engine/calculus/continuity';
import { generateTaylorTerms } from '@/engine/calculus/derivative/taylor-terms';
import { isSmooth } from '@/engine/calculus/smoothness';
import type { Derivation } from '@/engine/derivation/types';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { replaceEquivalentFactors } from '../equivalent-factors';
import { continueWithRewrite } from '../steps';
import type { Approach, LimitSearch } from '../types';

const MAX_DEGREE = 9;
/** Textbooks prefer L'Hôpital's rule up to this many uses, while the derivatives stay this small. */
const MAX_LHOPITAL_COUNT = 3;
const MAX_LHOPITAL_NODE_COUNT = 30;

function findLeadingTerm(
  factor: Expression,
  { variable, point }: Approach,
): { term: Expression; isLhopitalPreferred: boolean } | null {
  if (factor.kind === 'symbol' || !isSmooth(factor, variable) || !isFreeOfJumps(factor, variable, point)) return null;
  let order = 0;
  for (const { term, derivative } of generateTaylorTerms({ expression: factor, variable, point, degree: MAX_DEGREE })) {
    if (!equalsNumber(term, 0))
      return {
        term,
        isLhopitalPreferred: order <= MAX_LHOPITAL_COUNT && countNodes(derivative) <= MAX_LHOPITAL_NODE_COUNT,
      };
    order += 1;
  }
  return null;
}

/** Replaces each factor with the first non-zero term of its Taylor series. */
export function keepLeadingSeriesTerms(expression: Expression, search: LimitSearch): Derivation | null {
  if (search.remainingDepth < 2 || getInfinitySign(search.approach.point) !== 0) return null;
  let isLhopitalPreferred = true;
  const rewritten = replaceEquivalentFactors(expression, search, (factor) => {
    const leadingTerm = findLeadingTerm(factor, search.approach);
    isLhopitalPreferred &&= leadingTerm?.isLhopitalPreferred ?? true;
    return leadingTerm?.term ?? null;
  });
  return continueWithRewrite(expression, search, {
    ruleId: 'limitBySeries',
    rewritten,
    cost: isLhopitalPreferred ? MAX_LHOPITAL_COUNT + 1 : 1,
  });
}

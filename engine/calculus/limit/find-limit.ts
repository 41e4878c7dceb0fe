import { extractConstantSigns } from '@/engine/calculus/integer-variable';
import { findLimitWithCas } from '@/engine/cas/series';
import type { Derivation } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { verifyLimit } from '@/engine/verify/limit';

import { runLimitSearch } from './search';
import { continueWithRewrite } from './steps';
import type { Approach } from './types';

/** An infinity has one side only, whatever `approach.direction` says. */
export function orientApproach(approach: Approach): Approach {
  const infinitySign = getInfinitySign(approach.point);
  return infinitySign === 0 ? approach : { ...approach, direction: infinitySign > 0 ? -1 : 1 };
}

/** Tries the textbook methods, then the CAS, whose answer counts only when samples confirm it. */
export function deriveOneSidedLimit(expression: Expression, approach: Approach): Derivation | null {
  // A power of a negative number makes `expression` a sequence.
  const sequence =
    getInfinitySign(approach.point) === 0 ? expression : extractConstantSigns(expression, approach.variable);
  if (!areIdentical(sequence, expression)) {
    return runLimitSearch(approach, (search) =>
      continueWithRewrite(expression, search, { ruleId: 'limitConstantSign', rewritten: markChanged(sequence) }),
    );
  }
  const derivation = runLimitSearch(approach, (search) => search.deriveLimit(expression));
  if (derivation !== null) return derivation;
  const result = findLimitWithCas(expression, approach);
  return result !== null && verifyLimit(expression, approach, result) === 'verified' ? { result, steps: [] } : null;
}

/** Returns a finite value, `inf`, `-inf`, undefined when there is no limit, or null when it is not found. */
export function findLimit(
  expression: Expression,
  variable: string,
  point: Expression,
  direction: -1 | 1,
): Expression | null {
  return deriveOneSidedLimit(expression, orientApproach({ variable, point, direction }))?.result ?? null;
}

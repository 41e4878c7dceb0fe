/** Zero tests and sign tests for the values that occur while solving. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { decideZero } from '@/engine/algebra/zero-test';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createDifference, ZERO } from '@/engine/expression/create';
import { containsKind, getTerms, isStructurallyPositive } from '@/engine/expression/inspect';
import { addExpressions, negateExpression } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import type { Sign } from '@/engine/numeric/ball';
import { MAX_RESOLVED_SCALE, measureExponentialScale } from '@/engine/numeric/refine';
import { computeSign, isZeroValue } from '@/engine/numeric/sign';
import { verifyEquivalence } from '@/engine/verify/equivalence';

/** Up to this exponential scale, a difference that a power causes is within the precision of `verifyEquivalence`. */
const MAX_VERIFIED_SCALE = 8;

/** Numeric agreement proves nothing for an exact value, but it is all that a numeric-only value can show. */
function confirmZero(value: Expression): boolean {
  const isZero = containsKind(value, 'approximation') || decideZero(evaluateExact(value));
  if (isZero === null) throw new UnsolvedError('undecidable');
  return isZero;
}

/** True when `value` is a constant that is proven zero. Throws `UnsolvedError` when it only agrees with zero. */
export function isZeroConstant(value: Expression): boolean {
  if (hasFreeVariables(value)) return false;
  return isZeroValue(value) ?? (verifyEquivalence(value, ZERO) === 'verified' && confirmZero(value));
}

/** True when `value` is zero for all values of its unknowns. Throws `UnsolvedError` when that is undecided. */
export function isIdenticallyZero(value: Expression): boolean {
  const isZero = hasFreeVariables(value) ? decideZero(value) : isZeroValue(value);
  if (isZero !== null) return isZero;
  const verification = verifyEquivalence(value, ZERO);
  if (verification === 'inconclusive') throw new UnsolvedError('undecidable');
  const isSamplingReliable = hasFreeVariables(value) && measureExponentialScale(value) <= MAX_VERIFIED_SCALE;
  return verification === 'verified' && (isSamplingReliable || confirmZero(value));
}

/**
 * Checks numerically that two constants are equal, at a precision that covers the scale of their powers. Returns null
 * when one has no value.
 */
export function checkEquality(left: Expression, right: Expression): boolean | null {
  const verification = verifyEquivalence(left, right);
  if (verification === 'refuted') return false;
  const difference = createDifference(left, right);
  const scale = measureExponentialScale(difference);
  if (scale <= MAX_VERIFIED_SCALE) return verification === 'verified' ? true : null;
  if (verification === 'inconclusive') return decideZero(evaluateExact(difference));
  return isZeroValue(difference) ?? (scale <= MAX_RESOLVED_SCALE || confirmZero(difference));
}

function isAlwaysPositive(value: Expression): boolean {
  const terms = getTerms(addExpressions(value));
  return terms.some(isStructurallyPositive) && terms.every(isNonNegative);
}

/** Exact cancellation can expose a term that is too small for the working precision, as in `abs(1+e^-1000)-1`. */
function decideSignOfCancellingValue(value: Expression): Sign | null {
  const sign = containsKind(value, 'approximation') ? null : computeSign(evaluateExact(value));
  return sign ?? (isZeroConstant(value) ? 0 : null);
}

/** Returns null for a non-real value and for one whose sign depends on an unknown. */
export function decideSign(value: Expression): Sign | null {
  if (!hasFreeVariables(value)) return computeSign(value) ?? decideSignOfCancellingValue(value);
  if (isAlwaysPositive(value)) return 1;
  return isAlwaysPositive(negateExpression(value)) ? -1 : null;
}

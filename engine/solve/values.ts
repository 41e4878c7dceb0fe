/** Decisions about the values that occur while solving. */
import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { expandExpression } from '@/engine/algebra/polynomial';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { decideZero } from '@/engine/algebra/zero-test';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createDifference, createRelation, ZERO } from '@/engine/expression/create';
import { containsKind, getFactors, getTerms, isStructurallyPositive, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  negateExpression,
  normalizeExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { areIdentical, containsNode, countNodes } from '@/engine/expression/traverse';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';
import type { Sign } from '@/engine/numeric/ball';
import { MAX_RESOLVED_SCALE, measureExponentialScale } from '@/engine/numeric/refine';
import { compareValues, computeSign, isZeroValue } from '@/engine/numeric/sign';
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

/** Compares real constants or infinities. Throws `UnsolvedError` for any other operands. */
export function compareReals(left: Expression, right: Expression): Sign {
  if (areIdentical(left, right)) return 0;
  const sign = compareValues(left, right) ?? decideSign(createDifference(left, right));
  if (sign === null) throw new UnsolvedError('unsolved');
  return sign;
}

export function sortDistinctReals(values: readonly Expression[]): Expression[] {
  return listDistinct(values)
    .sort((left, right) => compareReals(left, right) || countNodes(left) - countNodes(right))
    .filter((value, index, sorted) => index === 0 || compareReals(sorted[index - 1], value) !== 0);
}

/** Returns the form in which a solution shows `value`. */
export function simplifyValue(value: Expression): Expression {
  if (value.kind === 'number') return value;
  if (containsKind(value, 'approximation')) return convertToNumericOnly(value) ?? normalizeExpression(value);
  const evaluated = evaluateExact(value);
  const isSumOfSimpleRadicals =
    isRadicalNumber(evaluated) &&
    !containsNode(evaluated, (node) => node.kind === 'power' && node.base.kind !== 'number');
  return isSumOfSimpleRadicals ? expandExpression(evaluated) : simplifyExpression(evaluated);
}

/** Returns `value operator bound` as an assumption, unless `value` has no parameter. */
export function listAssumptions(
  value: Expression,
  operator: RelationOperator,
  bound: Expression = ZERO,
): RelationNode[] {
  if (!hasFreeVariables(value) || decideSign(subtractExpressions(value, bound)) !== null) return [];
  if (operator !== '≠') return [createRelation(value, operator, bound)];
  const factors = getFactors(splitQuotient(factorOutCommonFactor(value)).numerator);
  const bases = factors.map((factor) => splitPower(factor).base).filter(hasFreeVariables);
  return bases.map((base) => createRelation(base, '≠', ZERO));
}

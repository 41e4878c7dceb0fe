import { applySumToProduct } from '@/engine/algebra/trigonometry/polynomials';
import { isPositiveRange } from '@/engine/calculus/limit/range';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createProduct, createSum, INFINITY, markChanged } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import { getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { createBounds, findRange } from '../range';
import { continueWithRewrite, createLimitEquation, summarizeLimit } from '../steps';
import type { LimitSearch } from '../types';
import { listOscillators } from './oscillation';

/** bounded · 0 is 0, bounded + ∞ is ∞, and so is (bounded and above a positive constant) · ∞. */
export function applySqueezeTheorem(expression: Expression, search: LimitSearch): Derivation | null {
  if (expression.kind !== 'sum' && expression.kind !== 'product') return null;
  const joinParts = expression.kind === 'sum' ? createSum : createProduct;
  const parts = getChildren(expression);
  const boundedParts = parts.filter((part) => search.findValue(part) === null && findRange(part) !== null);
  if (boundedParts.length === 0 || boundedParts.length === parts.length) return null;

  const bounded = joinParts(...boundedParts);
  const remainder = joinParts(...parts.filter((part) => !boundedParts.includes(part)));
  const range = findRange(bounded);
  const remainderLimit = search.deriveLimit(remainder);
  if (range === null || remainderLimit === null) return null;
  const { result } = remainderLimit;
  const isForced =
    getInfinitySign(result) === 0
      ? expression.kind === 'product' && equalsNumber(result, 0)
      : expression.kind === 'sum' || isPositiveRange(range);
  if (!isForced) return null;

  return {
    result,
    steps: [
      createStep('limitBoundedPart', createBounds(bounded, range)),
      ...summarizeLimit(remainder, search.approach, remainderLimit),
      createStep('squeezeTheorem', createLimitEquation(expression, search.approach, result)),
    ],
  };
}

/** Multiplies out an oscillating sum, so that each term can be squeezed on its own. */
export function distributeOverOscillatingSum(expression: Expression, search: LimitSearch): Derivation | null {
  const sum =
    expression.kind === 'product'
      ? expression.factors.find((factor) => factor.kind === 'sum' && listOscillators(factor, search).length > 0)
      : undefined;
  if (sum === undefined) return null;
  const cofactor = divideExpressions(expression, sum);
  const rewritten = mapChildren(sum, (term) => markChanged(multiplyExpressions(term, cofactor)));
  const hasTermLimits = getChildren(rewritten).every(
    (term) => getInfinitySign(search.findValue(normalizeExpression(term)) ?? INFINITY) === 0,
  );
  return hasTermLimits ? continueWithRewrite(expression, search, { ruleId: 'limitExpand', rewritten }) : null;
}

/** Writes sin(u)-sin(v) as a product, in which the factor sin((u-v)/2) can squeeze the other. */
export function factorOscillatingDifference(expression: Expression, search: LimitSearch): Derivation | null {
  const product = applySumToProduct(expression);
  if (product === null || listOscillators(expression, search).length === 0) return null;
  const derivation = continueWithRewrite(expression, search, {
    ruleId: 'limitSumToProduct',
    rewritten: markChanged(product),
  });
  return derivation?.result.kind === 'undefined' ? null : derivation;
}

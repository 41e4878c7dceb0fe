import { evaluateExact } from '@/engine/algebra/exact-value';
import { applySumToProduct } from '@/engine/algebra/trigonometry/sum-to-product';
import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { createBounds, findRange, isPositiveRange, type ValueRange } from '@/engine/calculus/value-range';
import { getValueSign } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createRelation,
  createSum,
  INFINITY,
  markChanged,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getFactors, getInfinitySign } from '@/engine/expression/inspect';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  normalizeExpression,
} from '@/engine/expression/normal-form';
import { getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { listOscillators } from '../oscillators';
import { continueWithRewrite, createLimitEquation, summarizeLimit } from '../steps';
import type { LimitSearch } from '../types';

function createEnclosingStep(
  product: Expression,
  vanishingFactor: Expression,
  { minimum, maximum }: ValueRange,
): DerivationStep {
  const bound = evaluateExact(
    createProduct(createNumber(Math.ceil(Math.max(-minimum, maximum))), createCall('abs', vanishingFactor)),
  );
  const chain = createRelation(
    markChanged(negateExpression(bound)),
    '<=',
    createRelation(product, '<=', markChanged(bound)),
  );
  return createStep('limitEnclose', writePowersAsDivisors(chain));
}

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
  const isDetermined =
    getInfinitySign(result) === 0
      ? expression.kind === 'product' && equalsNumber(result, 0)
      : expression.kind === 'sum' || isPositiveRange(range);
  if (!isDetermined) return null;

  return {
    result,
    steps: [
      createStep('limitBoundedPart', createBounds(bounded, range)),
      ...(equalsNumber(result, 0) ? [createEnclosingStep(expression, remainder, range)] : []),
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

/** A sequence with a factor such as (-3)^n tends to 0 when its absolute value does. */
export function squeezeByMagnitude(expression: Expression, search: LimitSearch): Derivation | null {
  const factors = getFactors(expression).map((factor) =>
    factor.kind === 'power' &&
    !containsVariable(factor.base, search.approach.variable) &&
    getValueSign(factor.base) === -1
      ? markChanged(createPower(negateExpression(factor.base), factor.exponent))
      : factor,
  );
  const derivation = continueWithRewrite(expression, search, {
    ruleId: 'limitOfMagnitude',
    rewritten: createProduct(...factors),
  });
  if (derivation === null || !equalsNumber(derivation.result, 0)) return null;
  const conclusion = createStep('squeezeTheorem', createLimitEquation(expression, search.approach, ZERO));
  return { result: ZERO, steps: [...derivation.steps, conclusion] };
}

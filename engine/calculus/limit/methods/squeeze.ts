import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createProduct, createSum } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { createBounds, findRange } from '../range';
import { createLimitEquation, summarizeLimit } from '../steps';
import type { LimitSearch } from '../types';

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
      : expression.kind === 'sum' || range.minimum > 0;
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

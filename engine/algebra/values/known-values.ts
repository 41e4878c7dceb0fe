import { isNameIn, TRIGONOMETRY_FUNCTIONS } from '@/engine/builtins/functions';
import { isCallTo } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { normalizeNode } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { isLogarithm } from '../logarithms';
import type { Rewrite } from '../steps/rewrite';
import { isRatioCall } from '../trigonometry/ratios';

import { rewriteComplexCall } from './complex';
import { rewriteInverseCircular, rewriteInverseHyperbolic, rewriteInverseReciprocal } from './inverse-trigonometry';
import { rewriteLogarithm } from './logarithm';
import { rewriteAbsoluteValue, rewriteExtremum, rewriteRounding, rewriteSign } from './piecewise';
import { rewritePower } from './powers';
import { rewriteProduct } from './products';
import { rewriteComplexOperand } from './rectangular-form';
import { rewriteRatioCall } from './trigonometry';

/** Several trigonometric rules repeat the argument, so without a limit nested calls would grow exponentially. */
const MAX_TRIGONOMETRIC_NODE_COUNT = 80;

/** Returns the rule that applies to `node`, whose children are evaluated, or null when `node` is evaluated too. */
export function findValueRewrite(node: Expression): Rewrite | null {
  if (node.kind === 'product') return rewriteProduct(node, evaluateKnownValues);
  if (node.kind === 'power') return rewritePower(node, evaluateKnownValues);
  if (node.kind !== 'call') return null;
  if (isNameIn(TRIGONOMETRY_FUNCTIONS, node.name) && countNodes(node) > MAX_TRIGONOMETRIC_NODE_COUNT) return null;
  if (isRatioCall(node)) return rewriteRatioCall(node);
  if (isLogarithm(node)) return rewriteLogarithm(node);
  if (isCallTo(node, 'asin', 'acos', 'atan')) return rewriteInverseCircular(node, evaluateKnownValues);
  if (isCallTo(node, 'asec', 'acsc', 'acot')) return rewriteInverseReciprocal(node);
  if (isCallTo(node, 'asinh', 'acosh', 'atanh')) return rewriteInverseHyperbolic(node);
  if (isCallTo(node, 're', 'im', 'conj', 'arg')) return rewriteComplexCall(node) ?? rewriteComplexOperand(node);
  if (isCallTo(node, 'floor', 'ceil', 'round')) return rewriteRounding(node);
  if (isCallTo(node, 'min', 'max')) return rewriteExtremum(node);
  if (isCallTo(node, 'abs')) return rewriteAbsoluteValue(node) ?? rewriteComplexOperand(node);
  return isCallTo(node, 'sign') ? rewriteSign(node) : null;
}

/** Like `evaluateExact`, but without the test for hidden zeros, which is itself built on this function. */
export const evaluateKnownValues = memoizeByNode((expression): Expression => {
  const node = mapChildren(expression, evaluateKnownValues);
  const normalNode = normalizeNode(node);
  if (normalNode.kind === 'number') return normalNode;
  // Normalizing can form new children, as (1+i)*(1+i)*x forms (1+i)^2.
  if (!areIdentical(normalNode, node)) return evaluateKnownValues(normalNode);
  const rewrite = findValueRewrite(node);
  return rewrite === null ? node : evaluateKnownValues(rewrite.expression);
});

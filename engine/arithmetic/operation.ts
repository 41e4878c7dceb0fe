/** Chooses the next operation of a raw tree by the order of operations. */
import { isDivisor, isNumericConstant } from '@/engine/algebra/expression-kinds';
import { gatherOverDenominator } from '@/engine/algebra/forms/display-layout';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import type { Rewrite } from '@/engine/algebra/steps/rewrite';
import type { Evaluator } from '@/engine/algebra/values/types';
import { RADIANS_PER_DEGREE } from '@/engine/expression/angle-units';
import { createProduct } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getFactors, isConstantNamed } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { areIdentical, containsNode, countNodes, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { findLawRewrites } from './laws';
import { isLogarithmOfPower } from './logarithms';

/** Of the operations at one bracket depth, those of higher rank go first. */
const OPERATION_RANKS: Partial<Record<Expression['kind'], number>> = { sum: 0, product: 1, power: 2, call: 3 };
const RANK_COUNT = 4;
const MAX_SHOWN_NODE_COUNT = 400;
const MAX_SHOWN_INTEGER = 10n ** 60n;

/** A node whose operands are all worked out, unless it has `lawRewrites`. */
export interface Operation {
  readonly node: Expression;
  readonly value: Expression;
  readonly priority: number;
  /** The lines of a law that applies before the operands are worked out. */
  readonly lawRewrites?: Rewrite[];
}

export function isTooLongToShow(expression: Expression): boolean {
  return (
    countNodes(expression) > MAX_SHOWN_NODE_COUNT ||
    containsNode(
      expression,
      (node) => node.kind === 'number' && (node.value.n > MAX_SHOWN_INTEGER || node.value.d > MAX_SHOWN_INTEGER),
    )
  );
}

function isAngleInDegrees(node: Expression): boolean {
  return node.kind === 'product' && node.factors.some((factor) => areIdentical(factor, RADIANS_PER_DEGREE));
}

/** True for a product such as i*(1/2). */
function isFractionOfI(node: Expression): boolean {
  const factors = getFactors(node);
  return (
    factors.length === 2 && isConstantNamed(factors[0], 'i') && factors[1].kind === 'number' && factors[1].value.d > 1n
  );
}

/** True when a reader sees `node` as its `value` already, as for `1/3`, `sqrt(2)+1` and an angle in degrees. */
function readsAsValue(node: Expression, value: Expression): boolean {
  if (areIdentical(node, value) || isAngleInDegrees(node) || isFractionOfI(node)) return true;
  if (isTooLongToShow(value)) return false;
  const isRealConstant = isNumericConstant(value) && !containsConstant(value, 'i');
  return isRearrangement(node, value) || (isRealConstant && isRearrangement(node, gatherOverDenominator(value)));
}

function isBracketed(child: Expression, parent: Expression): boolean {
  return child.kind === 'sum' || parent.kind === 'call' || (parent.kind === 'power' && !isDivisor(parent));
}

/** Reads -(4*(x-1)) as (-4)*(x-1), so that the sign is distributed with the number. */
function moveSignIntoMultiplier(node: Expression): Expression {
  const [sign, product, ...otherFactors] = getFactors(node);
  if (!equalsNumber(sign, -1) || product?.kind !== 'product' || otherFactors.length > 0) return node;
  const [multiplier, ...brackets] = product.factors;
  if (multiplier.kind !== 'number' || multiplier.literal !== undefined || !brackets.every(hasFreeVariables))
    return node;
  return createProduct(negateExpression(multiplier), ...brackets);
}

/** Replaces the parts of `expression` that need no step with their values, and lists the operations that are ready. */
export function findOperations(
  expression: Expression,
  evaluate: Evaluator,
): { tree: Expression; operations: Operation[] } {
  const operations: Operation[] = [];

  function visitChildren(node: Expression, depth: number): Expression {
    return mapChildren(node, (child) =>
      // A divisor is part of its quotient, not an operation of its own.
      node.kind === 'product' && isDivisor(child)
        ? visitChildren(child, depth)
        : visitNode(child, depth + Number(isBracketed(child, node))),
    );
  }

  function visitNode(original: Expression, depth: number): Expression {
    const rank = OPERATION_RANKS[original.kind];
    if (rank === undefined) return original;
    const priority = depth * RANK_COUNT + rank;
    const lawRewrites = findLawRewrites(original, evaluate);
    if (lawRewrites !== null) {
      operations.push({ node: original, value: evaluate(original), priority, lawRewrites });
      return original;
    }
    const previousCount = operations.length;
    const node = isLogarithmOfPower(original) ? original : visitChildren(moveSignIntoMultiplier(original), depth);
    if (operations.length > previousCount) return node;
    const value = evaluate(node);
    if (readsAsValue(node, value)) return areIdentical(node, value) ? node : value;
    operations.push({ node, value, priority });
    return node;
  }

  return { tree: visitNode(expression, 0), operations };
}

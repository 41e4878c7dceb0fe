import { simplifyExpression } from '@/engine/algebra/simplify';
import { MathError } from '@/engine/derivation/errors';
import { getInteger, isCallTo, isStructurallyPositive } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, ListNode, SetNode } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

/** Number theory is guaranteed up to this size, and attempted beyond it. */
export const GUARANTEED_DIGIT_COUNT = 30;

/** True for sums, products, powers and factorials of integers, such as `9^(9^9)+1`, which is too large to write out. */
export function isIntegerExpression(node: Expression): boolean {
  if (node.kind === 'number') return node.value.d === 1n;
  const isClosedOperation =
    node.kind === 'sum' ||
    node.kind === 'product' ||
    (node.kind === 'power' && (isStructurallyPositive(node.exponent) || computeSign(node.exponent) === 1)) ||
    isCallTo(node, 'factorial', 'nCr', 'nPr');
  return isClosedOperation && getChildren(node).every(isIntegerExpression);
}

export function isListOrSet(node: Expression): node is ListNode | SetNode {
  return node.kind === 'list' || node.kind === 'set';
}

export function createTooLargeError(name: string): MathError {
  return new MathError('integerTooLarge', { name, limit: GUARANTEED_DIGIT_COUNT });
}

function findInteger(operand: Expression): bigint | null {
  if (operand.kind === 'number') return getInteger(operand);
  if (isIntegerExpression(operand)) throw new MathError('tooLarge');
  return isListOrSet(operand) ? null : getInteger(simplifyExpression(operand));
}

/** `name` is the function that an error names. */
export function readInteger(operand: Expression, name: string): bigint {
  const integer = findInteger(operand);
  if (integer === null) throw new MathError('integerExpected', { name });
  return integer;
}

export function readNaturalNumber(operand: Expression, name: string): bigint {
  const integer = findInteger(operand);
  if (integer === null || integer < 0n) throw new MathError('naturalNumberExpected', { name });
  return integer;
}

/** Replaces each list or set among `operands` by its elements. */
export function flattenCollections(operands: readonly Expression[]): Expression[] {
  return operands.flatMap((operand) => (isListOrSet(operand) ? flattenCollections(operand.items) : operand));
}

export function takeIntegerMagnitude(integer: bigint): bigint {
  return integer < 0n ? -integer : integer;
}

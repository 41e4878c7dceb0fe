import { createPower, createQuotient, createSum, E, TWO } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getInteger, isConstantNamed } from '@/engine/expression/inspect';
import { negateExpression, raiseToPower } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { CallNode, Expression } from '@/engine/expression/types';

import { createComplexNumber, createPolarProduct, isTooLongToSplit, splitComplexParts } from '../complex-parts';
import { isNumericConstant } from '../expression-kinds';
import { createRewrite, type Rewrite } from '../steps/rewrite';

/** Moves `i` out of an exponent or a denominator that has unknowns. `evaluateExact` does this for constants only. */
export function writeInRectangularForm(node: Expression): Expression | null {
  if (node.kind !== 'power' || isNumericConstant(node) || !containsConstant(node, 'i') || isTooLongToSplit(node))
    return null;
  const [baseParts, exponentParts] = [splitComplexParts(node.base), splitComplexParts(node.exponent)];
  if (baseParts === null || exponentParts === null) return null;
  if (isConstantNamed(node.base, 'e'))
    return createPolarProduct(raiseToPower(E, exponentParts.real), exponentParts.imaginary);
  if ((getInteger(node.exponent) ?? 0n) >= 0n) return null;
  const { real, imaginary } = baseParts;
  const squaredModulus = createSum(createPower(real, TWO), createPower(imaginary, TWO));
  const reciprocal = createQuotient(createComplexNumber(real, negateExpression(imaginary)), squaredModulus);
  return equalsNumber(node.exponent, -1) ? reciprocal : createPower(reciprocal, negateExpression(node.exponent));
}

/** Brings the argument of `call` nearer to the form a+bi, from which its value can be read. */
export function rewriteComplexOperand(call: CallNode): Rewrite | null {
  const rewrittenCall = replaceOutermost(call, writeInRectangularForm);
  return rewrittenCall === call ? null : createRewrite('writeInRectangularForm', rewrittenCall);
}

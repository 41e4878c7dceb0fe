import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import { equalsNumber, getFactors, getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { containsNode, getChildren } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode } from '@/engine/expression/types';

const MATHEMATICAL_CONSTANTS = ['pi', 'e', 'i', 'phi'];

/** True for a finite value with no unknown and no physical constant, which exact forms treat as a letter. */
export const isNumericConstant = memoizeByNode((expression): boolean => {
  if (expression.kind === 'constant') return MATHEMATICAL_CONSTANTS.includes(expression.name);
  return (
    expression.kind !== 'symbol' && expression.kind !== 'undefined' && getChildren(expression).every(isNumericConstant)
  );
});

/** True for a normal form that is built from rationals and `i` by arithmetic and roots. */
export const isRadicalNumber = memoizeByNode((expression): boolean => {
  switch (expression.kind) {
    case 'number':
      return true;
    case 'constant':
      return expression.name === 'i';
    case 'sum':
    case 'product':
      return getChildren(expression).every(isRadicalNumber);
    case 'power':
      return expression.exponent.kind === 'number' && isRadicalNumber(expression.base);
    default:
      return false;
  }
});

function isLetter(expression: Expression): boolean {
  return (
    expression.kind === 'symbol' || (expression.kind === 'constant' && isNameIn(PHYSICAL_CONSTANTS, expression.name))
  );
}

/** True for a normal form whose terms are rational multiples of integer powers of letters. */
export function isSumOfMonomials(expression: Expression): boolean {
  return getTerms(expression)
    .flatMap(getFactors)
    .every(
      (factor) =>
        factor.kind === 'number' ||
        (isLetter(splitPower(factor).base) && getInteger(splitPower(factor).exponent) !== null),
    );
}

/** True for a normal form that is built from rationals and letters by arithmetic alone. */
export function isRationalFunction(expression: Expression): boolean {
  if (expression.kind === 'sum' || expression.kind === 'product')
    return getChildren(expression).every(isRationalFunction);
  if (expression.kind === 'power')
    return getInteger(expression.exponent) !== null && isRationalFunction(expression.base);
  return expression.kind === 'number' || isLetter(expression);
}

/** True when `expression` divides by something other than a numeric constant. */
export function hasSymbolicDenominator(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) =>
      node.kind === 'power' &&
      node.exponent.kind === 'number' &&
      node.exponent.value.lt(0) &&
      !isNumericConstant(node.base),
  );
}

export type RadicalNode = PowerNode & { exponent: NumberNode };

export function isRadical(expression: Expression): expression is RadicalNode {
  return expression.kind === 'power' && expression.exponent.kind === 'number' && expression.exponent.value.d !== 1n;
}

export function isNestedRadical(expression: Expression): boolean {
  return isRadical(expression) && expression.base.kind === 'sum';
}

export function isDivisor(factor: Expression): factor is PowerNode {
  return factor.kind === 'power' && equalsNumber(factor.exponent, -1);
}

export function isDecimal(node: Expression): node is NumberNode {
  return node.kind === 'number' && node.literal !== undefined;
}

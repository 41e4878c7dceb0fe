import type Fraction from 'fraction.js';

import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';

import { createProduct, ONE } from './create';
import { containsNode } from './traverse';
import type { CallNode, Expression } from './types';

export function equalsNumber(expression: Expression, value: Fraction | number): boolean {
  return expression.kind === 'number' && expression.value.equals(value);
}

/** Returns the value of an integer literal, or null for any other node. */
export function getInteger(expression: Expression): bigint | null {
  return expression.kind === 'number' && expression.value.d === 1n ? expression.value.s * expression.value.n : null;
}

export function isConstantNamed(expression: Expression, name: ConstantName): boolean {
  return expression.kind === 'constant' && expression.name === name;
}

export function isCallTo<Name extends BuiltinName>(
  expression: Expression,
  ...names: Name[]
): expression is CallNode & { name: Name } {
  return expression.kind === 'call' && names.some((name) => name === expression.name);
}

export function containsConstant(expression: Expression, name: ConstantName): boolean {
  return containsNode(expression, (node) => isConstantNamed(node, name));
}

export function containsKind(expression: Expression, kind: Expression['kind']): boolean {
  return containsNode(expression, (node) => node.kind === kind);
}

export function getTerms(expression: Expression): readonly Expression[] {
  return expression.kind === 'sum' ? expression.terms : [expression];
}

export function getFactors(expression: Expression): readonly Expression[] {
  return expression.kind === 'product' ? expression.factors : [expression];
}

/** Reads any node as a power; `x` is `x^1`. */
export function splitPower(expression: Expression): { base: Expression; exponent: Expression } {
  return expression.kind === 'power' ? expression : { base: expression, exponent: ONE };
}

/** Splits a term in normal form into its rational coefficient and its other factors. */
export function splitCoefficient(term: Expression): { coefficient: Fraction; rest: Expression } {
  const [firstFactor, ...otherFactors] = getFactors(term);
  return firstFactor.kind === 'number'
    ? { coefficient: firstFactor.value, rest: createProduct(...otherFactors) }
    : { coefficient: ONE.value, rest: term };
}

export function hasNegativeCoefficient(term: Expression): boolean {
  return splitCoefficient(term).coefficient.s < 0n;
}

/** Returns 1 for `inf`, -1 for `-inf` and 0 for any other node. */
export function getInfinitySign(expression: Expression): -1 | 0 | 1 {
  const { coefficient, rest } = splitCoefficient(expression);
  if (!isConstantNamed(rest, 'inf')) return 0;
  return coefficient.s < 0n ? -1 : 1;
}

/** True when the tree alone proves that `expression` is a finite positive constant, as it does for `1+sqrt(pi)`. */
export function isStructurallyPositive(expression: Expression): boolean {
  switch (expression.kind) {
    case 'number':
      return expression.value.gt(0);
    case 'constant':
      return expression.name !== 'i' && expression.name !== 'inf';
    case 'sum':
      return expression.terms.every(isStructurallyPositive);
    case 'product':
      return expression.factors.every(isStructurallyPositive);
    case 'power':
      return (
        isStructurallyPositive(expression.base) &&
        (expression.exponent.kind === 'number' || isStructurallyPositive(expression.exponent))
      );
    default:
      return false;
  }
}

/** Returns the rows of a non-empty list of lists, or null for any other node. Rows may differ in length. */
export function getMatrixRows(expression: Expression): (readonly Expression[])[] | null {
  if (expression.kind !== 'list') return null;
  const rows = expression.items.filter((item) => item.kind === 'list');
  return rows.length > 0 && rows.length === expression.items.length ? rows.map((row) => row.items) : null;
}

import { getInteger } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

/** Above this degree, expanding takes longer than the time budget and gives no readable result. */
const MAX_EXPANDED_DEGREE = 100;

/** Returns an upper bound of the degree without expanding, or Infinity when `expression` is not a polynomial. */
export function estimateDegree(expression: Expression, variable: string): number {
  if (!containsVariable(expression, variable)) return 0;
  switch (expression.kind) {
    case 'symbol':
      return 1;
    case 'sum':
      return Math.max(...expression.terms.map((term) => estimateDegree(term, variable)));
    case 'product':
      return expression.factors.reduce((degree, factor) => degree + estimateDegree(factor, variable), 0);
    case 'power': {
      const exponent = Number(getInteger(expression.exponent));
      return exponent > 0 ? exponent * estimateDegree(expression.base, variable) : Infinity;
    }
    default:
      return Infinity;
  }
}

export function isPolynomialIn(expression: Expression, variable: string): boolean {
  return estimateDegree(expression, variable) <= MAX_EXPANDED_DEGREE;
}

export function isRationalIn(expression: Expression, variable: string): boolean {
  if (!containsVariable(expression, variable)) return true;
  if (expression.kind !== 'power')
    return expression.kind !== 'call' && getChildren(expression).every((child) => isRationalIn(child, variable));
  const exponent = Math.abs(Number(getInteger(expression.exponent) ?? Infinity));
  return exponent <= MAX_EXPANDED_DEGREE && isRationalIn(expression.base, variable);
}

import { readCoefficients } from '@/engine/cas/coefficients';
import { createNumber, TWO } from '@/engine/expression/create';
import {
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { estimateDegree } from './degree-bound';
import { expandExpression } from './expand';

/** The coefficients of `a*x^2+b*x+c`. */
export interface Quadratic {
  a: Expression;
  b: Expression;
  c: Expression;
}

function isNonPolynomialNode(node: Expression, variable: string): boolean {
  if (!containsVariable(node, variable)) return false;
  if (node.kind !== 'power') return node.kind === 'call';
  return node.exponent.kind !== 'number' || (node.base.kind === 'sum' && node.exponent.value.lt(0));
}

/**
 * Returns the expanded coefficients by ascending degree, or null when `expression` is not a polynomial in `variable`.
 * The zero polynomial has the one coefficient 0.
 */
export function getPolynomialCoefficients(expression: Expression, variable: string): Expression[] | null {
  if (containsNode(expression, (node) => isNonPolynomialNode(node, variable))) return null;
  return readCoefficients(expandExpression(expression), variable);
}

/** Returns the degree in `variable`, which is 0 for any constant, or null for a non-polynomial. */
export function getPolynomialDegree(expression: Expression, variable: string): number | null {
  const coefficients = getPolynomialCoefficients(expression, variable);
  return coefficients === null ? null : coefficients.length - 1;
}

/** Returns the zero of `polynomial`, or null when it does not have degree 1 in `variable`. */
export function findLinearZero(polynomial: Expression, variable: string): Expression | null {
  const coefficients = getPolynomialCoefficients(polynomial, variable);
  return coefficients?.length === 2 ? divideExpressions(negateExpression(coefficients[0]), coefficients[1]) : null;
}

function readCoefficientsOfDegree(expression: Expression, variable: string, degree: number): Expression[] | null {
  if (estimateDegree(expression, variable) !== degree) return null;
  const coefficients = getPolynomialCoefficients(expression, variable);
  return coefficients?.length === degree + 1 ? coefficients : null;
}

export function readLinear(expression: Expression, variable: string): { slope: Expression; offset: Expression } | null {
  const coefficients = readCoefficientsOfDegree(expression, variable, 1);
  return coefficients && { slope: coefficients[1], offset: coefficients[0] };
}

export function readQuadratic(expression: Expression, variable: string): Quadratic | null {
  const coefficients = readCoefficientsOfDegree(expression, variable, 2);
  return coefficients && { a: coefficients[2], b: coefficients[1], c: coefficients[0] };
}

export function computeDiscriminant({ a, b, c }: Quadratic): Expression {
  return expandExpression(subtractExpressions(raiseToPower(b, TWO), multiplyExpressions(createNumber(4), a, c)));
}

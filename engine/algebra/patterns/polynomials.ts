import { createNumber, ONE, TWO, ZERO } from '@/engine/expression/create';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower, subtractExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { dividePolynomials, expandExpression, getPolynomialCoefficients } from '../polynomial';
import { writeAsSingleFraction } from '../single-fraction';

import { invertExpression, partitionFactors } from './terms';

/** Above this degree, expanding takes longer than the time budget and gives no readable result. */
const MAX_EXPANDED_DEGREE = 100;

/** The coefficients of `a*x^2+b*x+c`. */
export interface Quadratic {
  a: Expression;
  b: Expression;
  c: Expression;
}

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

export function hasNestedFraction(term: Expression): boolean {
  return getFactors(term).some((factor) => {
    const { base, exponent } = splitPower(factor);
    if (base.kind !== 'sum' || getInteger(exponent) === null) return false;
    return base.terms.some((inner) => hasFreeVariables(splitQuotient(inner).denominator) || hasNestedFraction(inner));
  });
}

/** Writes the rational factors of `term` as one cancelled fraction, and keeps the other factors. */
export function flattenRationalFunction(term: Expression, variable: string): Expression {
  const [rationalPart, rest] = partitionFactors(term, (factor) => isRationalIn(factor, variable));
  return multiplyExpressions(writeAsSingleFraction(rationalPart), rest);
}

/** Returns the polynomial of least degree that equals `fraction` at each root of `modulus`. */
export function reduceFractionModulo(
  fraction: { numerator: Expression; denominator: Expression },
  modulus: Expression,
  variable: string,
): Expression {
  // Extended Euclidean algorithm, with the invariant `multiplier*denominator = remainder` modulo `modulus`.
  let previous: Record<'remainder' | 'multiplier', Expression> = { remainder: modulus, multiplier: ZERO };
  let current: typeof previous = { remainder: expandExpression(fraction.denominator), multiplier: ONE };
  while (containsVariable(current.remainder, variable)) {
    const { quotient, remainder } = dividePolynomials(previous.remainder, current.remainder, variable);
    const multiplier = subtractExpressions(previous.multiplier, multiplyExpressions(quotient, current.multiplier));
    [previous, current] = [current, { remainder, multiplier: expandExpression(multiplier) }];
  }
  const product = multiplyExpressions(fraction.numerator, current.multiplier, invertExpression(current.remainder));
  return dividePolynomials(product, modulus, variable).remainder;
}

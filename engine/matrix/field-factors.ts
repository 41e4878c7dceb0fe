/**
 * Factors polynomials whose coefficients hold `i` or square roots, where the library factors only over the rationals.
 */
import { getPolynomialCoefficients, getPolynomialDegree } from '@/engine/algebra/polynomial/coefficients';
import { dividePolynomials } from '@/engine/algebra/polynomial/divide';
import { factorPolynomial } from '@/engine/algebra/polynomial/factor';
import { findConjugate } from '@/engine/algebra/values/conjugate';
import { equalsNumber } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { invertCell, multiplyCells } from './cells';
import { areInSmallNumberField } from './number-field';

/** The quadratic formula needs no factors, and the norm of a higher degree takes too long to factor. */
const SPLIT_DEGREES = { min: 3, max: 6 };
/** The roots of a rational factor of higher degree have no short form. */
const MAX_NORM_FACTOR_DEGREE = 8;

/** Multiplies `polynomial` by all its conjugates, which makes the coefficients rational. */
function computeNorm(polynomial: Expression): Expression {
  const conjugate = polynomial.kind === 'sum' ? findConjugate(polynomial) : null;
  return conjugate === null ? polynomial : computeNorm(multiplyCells(polynomial, conjugate));
}

/** Euclid's algorithm. Each divisor is made monic, so that no radical enters a denominator. */
function computeGcd(dividend: Expression, divisor: Expression, variable: string): Expression {
  if (equalsNumber(divisor, 0)) return dividend;
  const leadingCoefficient = getPolynomialCoefficients(divisor, variable)?.at(-1) ?? divisor;
  const monicDivisor = multiplyCells(divisor, invertCell(leadingCoefficient));
  return computeGcd(monicDivisor, dividePolynomials(dividend, monicDivisor, variable).remainder, variable);
}

/** Splits the expanded `polynomial` by its gcd with each rational factor of its norm, as in Trager's algorithm. */
export function splitOverNumberField(polynomial: Expression, variable: string): Expression[] {
  const coefficients = getPolynomialCoefficients(polynomial, variable) ?? [];
  const degree = coefficients.length - 1;
  const isRational = coefficients.every((coefficient) => coefficient.kind === 'number');
  if (degree < SPLIT_DEGREES.min || degree > SPLIT_DEGREES.max || isRational || !areInSmallNumberField(coefficients))
    return [polynomial];
  const { factors } = factorPolynomial(computeNorm(polynomial));
  if (factors.length === 1) return [polynomial];
  for (const { factor } of factors) {
    if ((getPolynomialDegree(factor, variable) ?? 0) > MAX_NORM_FACTOR_DEGREE) continue;
    const commonFactor = computeGcd(factor, polynomial, variable);
    const parts = [commonFactor, dividePolynomials(polynomial, commonFactor, variable).quotient];
    if (parts.every((part) => containsVariable(part, variable)))
      return parts.flatMap((part) => splitOverNumberField(part, variable));
  }
  return [polynomial];
}

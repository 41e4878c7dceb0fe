import type Fraction from 'fraction.js';

import { ONE, ZERO } from '@/engine/expression/create';
import { containsConstant, getFactors, isCallTo, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import type { Expression, SumNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { getPolynomialCoefficients } from './polynomial/coefficients';
import { isExpanded } from './polynomial/expand';

function isWithinUnitInterval(factor: Expression): boolean {
  const { base, exponent } = splitPower(factor);
  return isCallTo(base, 'sin', 'cos', 'tanh', 'sech', 'sign') && exponent.kind === 'number' && exponent.value.gt(0);
}

function findTermLowerBound(term: Expression): Fraction | null {
  if (term.kind === 'number') return term.value;
  const { coefficient, rest } = splitCoefficient(term);
  if (coefficient.gt(0) && isNonNegative(rest)) return coefficient.mul(isCallTo(rest, 'cosh') ? ONE.value : ZERO.value);
  return getFactors(rest).every(isWithinUnitInterval) ? coefficient.abs().neg() : null;
}

function hasNonNegativeLowerBound({ terms }: SumNode): boolean {
  const lowerBounds = terms.map(findTermLowerBound).filter((bound) => bound !== null);
  return lowerBounds.length === terms.length && lowerBounds.reduce((sum, bound) => sum.add(bound)).gte(0);
}

function isNonNegativeQuadratic(sum: SumNode): boolean {
  const coefficients = isExpanded(sum) ? getPolynomialCoefficients(sum, getFreeVariables(sum)[0]) : null;
  if (coefficients?.length !== 3 || !coefficients.every((coefficient) => coefficient.kind === 'number')) return false;
  const [constant, linear, quadratic] = coefficients.map(({ value }) => value);
  return quadratic.gt(0) && linear.mul(linear).lte(quadratic.mul(constant).mul(4));
}

/** True when it is proven that the normal form `expression` is at least 0 on its whole real domain. */
export function isNonNegative(expression: Expression): boolean {
  if (containsConstant(expression, 'i')) return false;
  if (!hasFreeVariables(expression)) return (computeSign(expression) ?? -1) >= 0;
  switch (expression.kind) {
    case 'sum':
      return hasNonNegativeLowerBound(expression) || isNonNegativeQuadratic(expression);
    case 'product':
      return expression.factors.every(isNonNegative);
    case 'power': {
      const { base, exponent } = expression;
      const isEvenPowerOrRoot = exponent.kind === 'number' && (exponent.value.n * exponent.value.d) % 2n === 0n;
      return isEvenPowerOrRoot || isNonNegative(base);
    }
    default:
      return isCallTo(expression, 'abs', 'cosh', 'sech', 'acos', 'asec', 'acosh', 'factorial');
  }
}

import type { Expression } from '@/engine/expression/types';

import { deriveDecomposition } from './partial-fractions/decompose';
import { expandExpression } from './polynomial';
import { splitIntegerQuotient } from './product-form';
import { writeAsSingleFraction } from './single-fraction';

/**
 * Writes `expression` as one fraction in lowest terms. `numerator` is expanded; `denominator` is a product of powers of
 * expanded polynomials. Calls, radicals and constants act as further variables.
 */
export function combineFractions(expression: Expression): { numerator: Expression; denominator: Expression } {
  const { numerator, denominator } = splitIntegerQuotient(writeAsSingleFraction(expression));
  return { numerator: expandExpression(numerator), denominator };
}

/**
 * Returns the polynomial part plus the partial fractions, whose denominators are irreducible over the rationals. Returns
 * null when `expression` is not a rational function of `variable`.
 */
export function decomposePartialFractions(expression: Expression, variable: string): Expression | null {
  return deriveDecomposition(expression, variable)?.result ?? null;
}

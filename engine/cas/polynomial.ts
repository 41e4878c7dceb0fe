/** The library's operations on polynomials over Q. `replaceGenerators` brings other operands to that form. */
import { factorRationalPolynomial, type RationalFactorization } from '@cortex-js/compute-engine/numerics';

import { createNumber, createRational } from '@/engine/expression/create';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { buildPolynomial, readCoefficients } from './coefficients';
import { evaluateWithCas } from './evaluate';
import { evaluateAtSamplePoint, haveEqualSampleValues, mayHaveCommonFactor } from './sample-point';

function keepIfEqual(result: Expression | null, operand: Expression): Expression | null {
  return result !== null && haveEqualSampleValues(result, operand) ? result : null;
}

export function expandWithCas(polynomial: Expression): Expression | null {
  return keepIfEqual(evaluateWithCas('ExpandAll', polynomial), polynomial);
}

/** Factors the univariate polynomial that remains when the other variables take their sample values. */
function factorAtSamplePoint(coefficients: readonly Expression[]): RationalFactorization | null {
  const values = coefficients.map(evaluateAtSamplePoint);
  const factorization = factorRationalPolynomial(
    values.map((value) => ({ numerator: getNumerator(value), denominator: value.d })),
  );
  return factorization.status === 'complete' ? factorization : null;
}

function convertFactorization({ coefficient, factors }: RationalFactorization, variable: string): Expression {
  return multiplyExpressions(
    createRational(coefficient.numerator, coefficient.denominator),
    ...factors.map(({ coefficients, multiplicity }) =>
      raiseToPower(buildPolynomial(coefficients.map(createNumber), variable), createNumber(multiplicity)),
    ),
  );
}

/**
 * True when the expanded `polynomial` is proven not to factor. A factor either divides each coefficient of the first
 * variable, or contains that variable and so remains a factor at the sample point.
 */
export function isIrreducible(polynomial: Expression): boolean {
  const coefficients = readCoefficients(polynomial, getFreeVariables(polynomial)[0]);
  if (coefficients === null || mayHaveCommonFactor(coefficients)) return false;
  if (coefficients.length === 2) return true;
  const factors = factorAtSamplePoint(coefficients)?.factors ?? [];
  return factors.length === 1 && factors[0].multiplicity === 1;
}

/**
 * Returns the expanded, non-constant `polynomial` as a product, or null when it exceeds the library's limits. Only a
 * reducible polynomial in several variables loads the CAS.
 */
export function factorWithCas(polynomial: Expression): Expression | null {
  const [variable, ...otherVariables] = getFreeVariables(polynomial);
  const coefficients = readCoefficients(polynomial, variable);
  if (coefficients === null) return null;
  if (otherVariables.length > 0)
    return isIrreducible(polynomial) ? polynomial : keepIfEqual(evaluateWithCas('Factor', polynomial), polynomial);
  if (coefficients.length === 2) return polynomial;
  const factorization = factorAtSamplePoint(coefficients);
  return factorization === null ? null : convertFactorization(factorization, variable);
}

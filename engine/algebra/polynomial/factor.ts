/** Factors normal forms over the rationals. Calls, radicals and constants act as further variables. */
import type Fraction from 'fraction.js';

import { MAX_GENERATOR_DEGREE, replaceGenerators } from '@/engine/cas/generators';
import { factorWithCas, isIrreducible } from '@/engine/cas/polynomial';
import { createProduct } from '@/engine/expression/create';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { factorEachSum, factorOutCommonFactor } from '../common-factor';
import { mapSumFactors } from '../product-form';

import { findLinearZero } from './coefficients';
import { expandExpression } from './expand';
import { estimateExpansionSize } from './expansion-size';

export interface Factorization {
  /** The product of the factors without an unknown. */
  readonly constant: Expression;
  readonly factors: readonly { readonly factor: Expression; readonly multiplicity: number }[];
}

/** Factors a polynomial whose coefficients are rational and whose generators are symbols. */
export function factorOverRationals(polynomial: Expression): Expression {
  return mapSumFactors(factorOutCommonFactor(expandExpression(polynomial)), (primitivePart) => {
    const product = factorWithCas(primitivePart) ?? primitivePart;
    return mapSumFactors(product, (factor) => factorOutCommonFactor(expandExpression(factor)));
  });
}

/** Returns `polynomial` as a product of powers of the factors that `factorPolynomial` lists. */
export function factorToProduct(polynomial: Expression): Expression {
  return mapSumFactors(factorOutCommonFactor(polynomial), (sum) => {
    const { expressions, restoreGenerators } = replaceGenerators([expandExpression(sum)]);
    return factorEachSum(restoreGenerators(factorOverRationals(expressions[0])));
  });
}

/**
 * Factors over the rationals. Each factor is expanded, with coprime integer coefficients and a positive first term.
 * A factor above the library's degree limit of 128 may be reducible.
 */
export function factorPolynomial(polynomial: Expression): Factorization {
  const factors = getFactors(factorToProduct(polynomial));
  return {
    constant: createProduct(...factors.filter((factor) => !hasFreeVariables(factor))),
    factors: factors.filter(hasFreeVariables).map((factor) => {
      const { base, exponent } = splitPower(factor);
      const multiplicity = Number(getInteger(exponent) ?? 0n);
      return multiplicity > 0 ? { factor: base, multiplicity } : { factor, multiplicity: 1 };
    }),
  };
}

/** Lists the distinct rational zeros of a non-zero polynomial with rational coefficients. */
export function findRationalZeros(polynomial: Expression, variable: string): Fraction[] {
  return factorPolynomial(polynomial).factors.flatMap(({ factor }) => {
    const zero = findLinearZero(factor, variable);
    return zero?.kind === 'number' ? zero.value : [];
  });
}

export function isProvenIrreducible(polynomial: Expression): boolean {
  if (estimateExpansionSize(polynomial).totalDegree > MAX_GENERATOR_DEGREE) return false;
  return isIrreducible(expandExpression(replaceGenerators([polynomial]).expressions[0]));
}

/** Exact tests on polynomials over Q, by their values at one pseudo-random point with 61-bit integer coordinates. */
import Fraction from 'fraction.js';

import { memoizeByNode } from '@/engine/expression/memoize';
import type { Expression } from '@/engine/expression/types';

const COORDINATE_MODULUS = 2n ** 61n - 1n;
const COORDINATE_SEED = 314_159_265_358_979_323n;
/** The value of a non-constant factor is about as large as a coordinate, and a chance common divisor is far smaller. */
const MIN_COMMON_FACTOR_VALUE = 2n ** 32n;

function computeCoordinate(name: string): bigint {
  return [...name].reduce(
    (hash, character) => (hash + BigInt(character.charCodeAt(0))) ** 37n % COORDINATE_MODULUS,
    COORDINATE_SEED,
  );
}

export const evaluateAtSamplePoint = memoizeByNode((polynomial): Fraction => {
  switch (polynomial.kind) {
    case 'number':
      return polynomial.value;
    case 'symbol':
      return new Fraction(computeCoordinate(polynomial.name));
    case 'sum':
      return polynomial.terms.map(evaluateAtSamplePoint).reduce((sum, term) => sum.add(term));
    case 'product':
      return polynomial.factors.map(evaluateAtSamplePoint).reduce((product, factor) => product.mul(factor));
    case 'power':
      return evaluateAtSamplePoint(polynomial.base).pow(evaluateAtSamplePoint(polynomial.exponent));
    default:
      throw new TypeError(`polynomial must have rational coefficients, received a node of kind ${polynomial.kind}`);
  }
});

/** By the Schwartz-Zippel lemma, different polynomials of degree d pass with a probability of at most d/2^61. */
export function haveEqualSampleValues(left: Expression, right: Expression): boolean {
  return evaluateAtSamplePoint(left).equals(evaluateAtSamplePoint(right));
}

/** False when the values have no large common divisor, which a common factor of the polynomials would produce. */
export function mayHaveCommonFactor(polynomials: readonly Expression[]): boolean {
  return (
    polynomials.map(evaluateAtSamplePoint).reduce((divisor, value) => divisor.gcd(value)).n >= MIN_COMMON_FACTOR_VALUE
  );
}

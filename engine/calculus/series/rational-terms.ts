import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { decomposePartialFractions } from '@/engine/algebra/partial-fractions/decompose';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { factorPolynomial } from '@/engine/algebra/polynomial/factor';
import { equalsNumber } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

/** Lists the irreducible factors of a quotient. Those of the denominator have negative multiplicities. */
export function factorQuotient(quotient: Expression): { factor: Expression; multiplicity: number }[] {
  const fraction = combineFractions(quotient);
  const [numerator, denominator] = [fraction.numerator, fraction.denominator].map((part) => factorPolynomial(part));
  return [
    { factor: divideExpressions(numerator.constant, denominator.constant), multiplicity: 1 },
    ...numerator.factors,
    ...denominator.factors.map(({ factor, multiplicity }) => ({ factor, multiplicity: -multiplicity })),
  ].filter(({ factor }) => !equalsNumber(factor, 1));
}

/** Returns null unless `term` is a rational function of `index`. */
export function findPartialFractions(term: Expression, index: string): Expression | null {
  const { numerator, denominator } = combineFractions(term);
  const isRational = [numerator, denominator].every((part) => getPolynomialCoefficients(part, index) !== null);
  return isRational ? decomposePartialFractions(term, index) : null;
}

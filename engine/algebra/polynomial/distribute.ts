/** The distributive law and the binomial theorem, for products that are small enough to write out term by term. */
import { createNumber, createPower } from '@/engine/expression/create';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import type { Expression, SumNode } from '@/engine/expression/types';

/** Above this many partial products, an expansion is left to the library. */
export const MAX_PARTIAL_PRODUCT_COUNT = 36;

/** The factors of one term of an expansion, before they are multiplied. */
type PartialProduct = readonly Expression[];

/** Reads `factor` as a sum raised to a positive integer, or returns null. */
export function readPowerOfSum(factor: Expression): { sum: SumNode; exponent: number } | null {
  const { base, exponent } = splitPower(factor);
  const integerExponent = getInteger(exponent);
  if (base.kind !== 'sum' || integerExponent === null || integerExponent < 1n) return null;
  return { sum: base, exponent: Number(integerExponent) };
}

export function countPartialProducts(term: Expression): number {
  return getFactors(term).reduce((count, factor) => {
    const power = readPowerOfSum(factor);
    if (power === null) return count;
    const termCount = power.sum.terms.length;
    return count * (termCount === 2 ? power.exponent + 1 : termCount ** power.exponent);
  }, 1);
}

function listPowerFactors(base: Expression, exponent: number): PartialProduct {
  if (exponent === 0) return [];
  return [exponent === 1 ? base : createPower(base, createNumber(exponent))];
}

/** Applies (a+b)^n = Σ C(n,k)*a^(n-k)*b^k. */
function listBinomialTerms([first, second]: readonly Expression[], exponent: number): PartialProduct[] {
  const terms: PartialProduct[] = [];
  let coefficient = 1n;
  for (let index = 0; index <= exponent; index += 1) {
    terms.push([
      ...(coefficient === 1n ? [] : [createNumber(coefficient)]),
      ...listPowerFactors(first, exponent - index),
      ...listPowerFactors(second, index),
    ]);
    coefficient = (coefficient * BigInt(exponent - index)) / BigInt(index + 1);
  }
  return terms;
}

function listFactorTerms(factor: Expression): PartialProduct[] {
  const power = readPowerOfSum(factor);
  if (power === null) return [[factor]];
  const { sum, exponent } = power;
  if (exponent === 1) return sum.terms.map((term) => [term]);
  if (sum.terms.length === 2) return listBinomialTerms(sum.terms, exponent);
  return listPartialProducts(Array.from({ length: exponent }, () => sum));
}

/** Pairs each term of each of `factors` with each term of the others: (a+b)*(c+d) gives a*c, a*d, b*c and b*d. */
export function listPartialProducts(factors: readonly Expression[]): PartialProduct[] {
  return factors
    .map(listFactorTerms)
    .reduce((products, terms) => products.flatMap((product) => terms.map((term) => [...product, ...term])));
}

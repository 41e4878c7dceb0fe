/** Helpers for a product of powers in normal form. */
import { createNumber, createQuotient } from '@/engine/expression/create';
import { equalsNumber, getFactors, getInteger, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import type { Expression, SumNode } from '@/engine/expression/types';

function getSumBase(factor: Expression): SumNode | null {
  const { base, exponent } = splitPower(factor);
  return base.kind === 'sum' && getInteger(exponent) !== null ? base : null;
}

/** Lists the sums that occur in `product` with an integer exponent. */
export function listSumFactors(product: Expression): SumNode[] {
  return getFactors(product).flatMap((factor) => getSumBase(factor) ?? []);
}

/** Applies `transform` to each sum that occurs in `product` with an integer exponent. */
export function mapSumFactors(product: Expression, transform: (sum: SumNode) => Expression): Expression {
  const factors = getFactors(product);
  const mappedFactors = factors.map((factor) => {
    const sum = getSumBase(factor);
    if (sum === null) return factor;
    const mappedSum = transform(sum);
    return mappedSum === sum ? factor : raiseToPower(mappedSum, splitPower(factor).exponent);
  });
  return mappedFactors.every((factor, index) => factor === factors[index])
    ? product
    : multiplyExpressions(...mappedFactors);
}

/** Like `splitQuotient`, but the denominator of the rational coefficient is part of `denominator` too. */
export function splitIntegerQuotient(term: Expression): { numerator: Expression; denominator: Expression } {
  const { numerator, denominator } = splitQuotient(term);
  const scale = createNumber(splitCoefficient(numerator).coefficient.d);
  return { numerator: multiplyExpressions(scale, numerator), denominator: multiplyExpressions(scale, denominator) };
}

/** Returns the raw quotient, or `numerator` alone over the denominator 1. */
export function createFraction(numerator: Expression, denominator: Expression): Expression {
  return equalsNumber(denominator, 1) ? numerator : createQuotient(numerator, denominator);
}

/** Lists the factors of the numerator and of the denominator of a raw product, without multiplying any. */
export function listRawFactors(node: Expression): { multipliers: Expression[]; divisors: Expression[] } {
  if (node.kind === 'power' && equalsNumber(node.exponent, -1)) {
    const { multipliers, divisors } = listRawFactors(node.base);
    return { multipliers: divisors, divisors: multipliers };
  }
  if (node.kind !== 'product') return { multipliers: [node], divisors: [] };
  const parts = node.factors.map(listRawFactors);
  return {
    multipliers: parts.flatMap(({ multipliers }) => multipliers),
    divisors: parts.flatMap(({ divisors }) => divisors),
  };
}

import { createProduct } from '@/engine/expression/create';
import { getFactors, getTerms } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { splitRationalPower } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

const MAX_EXPANDED_EXPONENT = 30;

/** Multiplies out the brackets of the numerator. Denominators, radicands and arguments stay as they are. */
export function expandNumerator(term: Expression, variable: string): Expression {
  const bracket = getFactors(term).find((factor) => {
    const { base, exponent } = splitRationalPower(factor);
    const isSmallPower = exponent.d === 1n && exponent.gt(0) && exponent.lte(MAX_EXPANDED_EXPONENT);
    return base.kind === 'sum' && isSmallPower && containsVariable(base, variable);
  });
  if (bracket === undefined) return term;
  const { base, exponent } = splitRationalPower(bracket);
  const baseTerms = getTerms(base).flatMap((baseTerm) => getTerms(expandNumerator(baseTerm, variable)));
  let product = expandNumerator(createProduct(...getFactors(term).filter((factor) => factor !== bracket)), variable);
  for (let count = 0n; count < exponent.n; count += 1n) {
    const partialProduct = product;
    product = addExpressions(...baseTerms.map((baseTerm) => multiplyEachTerm(partialProduct, baseTerm)));
  }
  return product;
}

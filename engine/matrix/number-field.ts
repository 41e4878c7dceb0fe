import { computePrimeMultiplicities } from '@/engine/cas/integers';
import { ONE_HALF } from '@/engine/expression/create';
import { equalsNumber, getFactors, getInteger, getTerms, isConstantNamed } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

/** Each independent square root doubles the number of terms in a quotient. */
const MAX_GENERATOR_COUNT = 3;
const MAX_RADICAND = 10n ** 8n;

/** Lists the primes, and -1 for `i`, whose square roots `factor` is a product of. Returns null for any other factor. */
function listGenerators(factor: Expression): bigint[] | null {
  if (factor.kind === 'number') return [];
  if (isConstantNamed(factor, 'i')) return [-1n];
  const radicand =
    factor.kind === 'power' && equalsNumber(factor.exponent, ONE_HALF.value) ? getInteger(factor.base) : null;
  return radicand === null || radicand > MAX_RADICAND ? null : [...computePrimeMultiplicities(radicand).keys()];
}

/**
 * True when `cells` are built from rationals, `i` and a few square roots of integers. Their quotients have the same
 * short form, so elimination suits them better than cofactor expansion.
 */
export function areInSmallNumberField(cells: readonly Expression[]): boolean {
  const generators = new Set(cells.flatMap(getTerms).flatMap(getFactors).flatMap(listGenerators));
  return !generators.has(null) && generators.size <= MAX_GENERATOR_COUNT;
}

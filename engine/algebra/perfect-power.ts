import type Fraction from 'fraction.js';

import { createNumber, createPower, ONE } from '@/engine/expression/create';
import { getFactors, splitPower } from '@/engine/expression/inspect';
import { raiseToPower } from '@/engine/expression/normal-form';
import { estimateLog10, findRationalRoot } from '@/engine/expression/rational';
import { factorByTrialDivision, type RationalPower } from '@/engine/expression/rational-powers';
import type { Expression, PowerNode } from '@/engine/expression/types';

const MAX_DIGIT_COUNT = 1000;
const MAX_ROOT_INDEX = 64n;

/** Writes the positive `value` as a power of a base above 1 that is not itself a perfect power: 4/9 is (3/2)^-2. */
export function findPerfectPower(value: Fraction): RationalPower {
  let base = value.lt(1) ? value.inverse() : value;
  let exponent = value.lt(1) ? ONE.value.neg() : ONE.value;
  if (estimateLog10(base.n) > MAX_DIGIT_COUNT) return { base, exponent };
  let index = 2n;
  while (index <= MAX_ROOT_INDEX && 2n ** index <= base.n) {
    const root = findRationalRoot(base, index);
    if (root === null) index += 1n + (index % 2n);
    else [base, exponent] = [root, exponent.mul(index)];
  }
  return { base, exponent };
}

/**
 * Reads a positive product of rationals and their radicals as one power, such as `2*sqrt(2)` as 2^(3/2), or returns
 * null.
 */
export function readAsPerfectPower(value: Expression): RationalPower | null {
  let rootIndex = ONE.value;
  for (const { base, exponent } of getFactors(value).map(splitPower)) {
    if (base.kind !== 'number' || exponent.kind !== 'number' || base.value.lte(0)) return null;
    rootIndex = rootIndex.lcm(exponent.value.d);
  }
  const radicand = raiseToPower(value, createNumber(rootIndex));
  if (radicand.kind !== 'number') return null;
  const { base, exponent } = findPerfectPower(radicand.value);
  return { base, exponent: exponent.div(rootIndex) };
}

/** Splits the positive `value` into integer powers of small primes and of at most two larger cofactors. */
export function listPrimePowers(value: Fraction): PowerNode[] {
  if (estimateLog10(value.n * value.d) > MAX_DIGIT_COUNT) return [createPower(createNumber(value), ONE)];
  const listPowers = (integer: bigint, sign: bigint) =>
    [...factorByTrialDivision(integer)].map(([prime, multiplicity]) =>
      createPower(createNumber(prime), createNumber(sign * multiplicity)),
    );
  return [...listPowers(value.n, 1n), ...listPowers(value.d, -1n)];
}

import { isPrimeInteger } from '@/engine/cas/integers';
import { createStep, createVerdictAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation, DerivationStep } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  createRelation,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import type { CallNode } from '@/engine/expression/types';

import { createTooLargeError, readInteger } from './operands';
import { fitsInStep } from './step-size';

/** A primality test of a larger integer takes seconds. */
export const MAX_TESTED_INTEGER = 10n ** 2000n;
const TRIAL_DIVISION_LIMIT = 1000;
const MAX_LISTED_PRIME_COUNT = 6;
const SMALL_PRIMES = Array.from({ length: TRIAL_DIVISION_LIMIT }, (_, index) => BigInt(index)).filter(isPrimeInteger);

/** Shows the trial division that proves `prime`, when that is short enough to do by hand. */
export function listPrimalitySteps(prime: bigint): DerivationStep[] {
  const divisors = SMALL_PRIMES.filter((divisor) => divisor * divisor <= prime);
  if (divisors.length === 0 || prime > TRIAL_DIVISION_LIMIT ** 2) return [];
  const n = createNumber(prime);
  const remainders = divisors.map((divisor) =>
    createEquation(createCall('mod', n, createNumber(divisor)), createNumber(prime % divisor)),
  );
  const parts =
    remainders.length > MAX_LISTED_PRIME_COUNT ? [...remainders.slice(0, 3), '…', ...remainders.slice(-1)] : remainders;
  return [createStep('noPrimeDivisor', joinWithCommas(parts), { parameters: { n } })];
}

export function derivePrimality({ name, args }: CallNode): Derivation<Answer> {
  const integer = readInteger(args[0], name);
  const n = createNumber(integer);
  if (integer < 2n)
    return createVerdictAnswer(
      'false',
      fitsInStep(integer) ? [createStep('primeLowerBound', createRelation(n, '<=', ONE))] : [],
    );
  const smallDivisor = SMALL_PRIMES.find((prime) => prime < integer && integer % prime === 0n);
  if (smallDivisor !== undefined) {
    const divisor = createNumber(smallDivisor);
    const line = createEquation(n, createProduct(markChanged(divisor), createNumber(integer / smallDivisor)));
    return createVerdictAnswer(
      'false',
      fitsInStep(integer) ? [createStep('hasProperDivisor', line, { parameters: { n, divisor } })] : [],
    );
  }
  if (integer > MAX_TESTED_INTEGER) throw createTooLargeError(name);
  return isPrimeInteger(integer)
    ? createVerdictAnswer('true', listPrimalitySteps(integer))
    : createVerdictAnswer('false');
}

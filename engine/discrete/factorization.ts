import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { computePrimeMultiplicities, findPrimeMultiplicities } from '@/engine/cas/integers';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createEquation,
  createNumber,
  createPower,
  createProduct,
  createSet,
  markChanged,
  NEGATIVE_ONE,
} from '@/engine/expression/create';
import { estimateLog10 } from '@/engine/expression/rational';
import type { CallNode, Expression, NumberNode } from '@/engine/expression/types';

import { createTooLargeError, GUARANTEED_DIGIT_COUNT, readInteger, takeIntegerMagnitude } from './operands';
import { listPrimalitySteps, MAX_TESTED_INTEGER } from './primes';
import { fitsInStep } from './step-size';

/** Leaves time, within the live budget, to say that an integer above the guaranteed size is too large. */
const FACTORING_TIMEOUT_MS = 1500;

interface PrimePower {
  readonly prime: bigint;
  readonly multiplicity: bigint;
}

/** Factors the positive `integer`, primes ascending. `name` is the function that an error names. */
export function listPrimePowers(integer: bigint, name: string): PrimePower[] {
  if (integer === 1n) return [];
  if (integer > MAX_TESTED_INTEGER) throw createTooLargeError(name);
  const multiplicities =
    estimateLog10(integer) <= GUARANTEED_DIGIT_COUNT
      ? computePrimeMultiplicities(integer)
      : findPrimeMultiplicities(integer, FACTORING_TIMEOUT_MS);
  if (multiplicities === null) throw createTooLargeError(name);
  return [...multiplicities]
    .map(([prime, multiplicity]) => ({ prime, multiplicity: BigInt(multiplicity) }))
    .sort((left, right) => Number(left.prime - right.prime));
}

function createPowerNode({ prime, multiplicity }: PrimePower): Expression {
  return multiplicity === 1n ? createNumber(prime) : createPower(createNumber(prime), createNumber(multiplicity));
}

function listDivisionSteps(integer: bigint, [power, ...laterPowers]: readonly PrimePower[]): DerivationStep[] {
  if (integer === 1n || integer === power.prime || !fitsInStep(integer)) return [];
  const cofactor = integer / power.prime ** power.multiplicity;
  const factors = [markChanged(createPowerNode(power)), ...(cofactor === 1n ? [] : [createNumber(cofactor)])];
  const step = createStep(
    power.multiplicity === 1n ? 'divideByPrime' : 'divideByPrimePower',
    createEquation(createNumber(integer), createProduct(...factors)),
    {
      parameters: { prime: createNumber(power.prime) },
    },
  );
  return [step, ...listDivisionSteps(cofactor, laterPowers)];
}

/** Writes an integer as a raw product of prime powers, and a fraction as a quotient of two. */
export function derivePrimeFactors(number: NumberNode): Derivation {
  const { s: sign, n: numerator, d: denominator } = number.value;
  if (numerator * denominator < 2n) return { result: number, steps: [] };
  const [numeratorPowers, denominatorPowers] = [numerator, denominator].map((integer) =>
    listPrimePowers(integer, 'factor'),
  );
  const result = createProduct(
    ...(sign < 0n ? [NEGATIVE_ONE] : []),
    ...numeratorPowers.map(createPowerNode),
    ...(denominator === 1n
      ? []
      : [createPower(createProduct(...denominatorPowers.map(createPowerNode)), NEGATIVE_ONE)]),
  );
  if (result.kind === 'number') return { result, steps: listPrimalitySteps(numerator) };
  const steps = [
    ...listDivisionSteps(numerator, numeratorPowers),
    ...listDivisionSteps(denominator, denominatorPowers),
  ];
  const isShownInFull = steps.length === 0 || (steps.length === 1 && number.value.equals(numerator));
  return {
    result,
    steps: isShownInFull
      ? steps
      : [...steps, createStep('collectPrimeFactors', createEquation(number, markChanged(result)))],
  };
}

function multiplyByEachPower(divisors: readonly bigint[], { prime, multiplicity }: PrimePower): bigint[] {
  const powers = Array.from({ length: Number(multiplicity) + 1 }, (_, exponent) => prime ** BigInt(exponent));
  return powers.flatMap((power) => divisors.map((divisor) => divisor * power));
}

export function deriveDivisors({ name, args }: CallNode): Derivation {
  const integer = takeIntegerMagnitude(readInteger(args[0], name));
  if (integer === 0n) throw new MathError('divisorsOfZero');
  const powers = listPrimePowers(integer, name);
  const divisorCount = powers.reduce((count, { multiplicity }) => count * (Number(multiplicity) + 1), 1);
  // Divisors come in pairs whose product is `integer`, so on average they have half its digits.
  if ((divisorCount * estimateLog10(integer)) / 2 > MAX_EXACT_DIGIT_COUNT) throw new MathError('tooLarge');
  const divisors = powers.reduce(multiplyByEachPower, [1n]).sort((left, right) => Number(left - right));
  const result = createSet(divisors.map(createNumber));
  if (divisorCount <= 2 || !fitsInStep(integer)) return { result, steps: listPrimalitySteps(integer) };
  const factorization = createEquation(createNumber(integer), createProduct(...powers.map(createPowerNode)));
  return { result, steps: [createStep('primeFactorization', factorization), createStep('combinePrimePowers', result)] };
}

import Fraction from 'fraction.js';

import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';

import { estimateLog10, findRationalRoot } from './rational';

/** A rational power of a positive rational. */
export interface RationalPower {
  base: Fraction;
  exponent: Fraction;
}

/** Above this index a rationalized radical, such as the one for `1.05^(1/12)`, is less readable than the power. */
const MAX_RADICAL_INDEX = 6n;
const TRIAL_DIVISION_LIMIT = 10_000n;
const PERFECT_POWER_INDEXES = [2n, 3n, 5n, 7n];

/** Returns pairwise coprime factors with their multiplicities. Only the last factor can be composite. */
export function factorByTrialDivision(value: bigint): Map<bigint, bigint> {
  const multiplicities = new Map<bigint, bigint>();
  let cofactor = value;
  for (
    let divisor = 2n;
    divisor < TRIAL_DIVISION_LIMIT && divisor * divisor <= cofactor;
    divisor += 1n + (divisor % 2n)
  ) {
    while (cofactor % divisor === 0n) {
      // Dividing by repeated squares keeps the division count logarithmic in the multiplicity.
      let multiplicity = 1n;
      while (cofactor % divisor ** (2n * multiplicity) === 0n) multiplicity *= 2n;
      cofactor /= divisor ** multiplicity;
      multiplicities.set(divisor, (multiplicities.get(divisor) ?? 0n) + multiplicity);
    }
  }
  if (cofactor > 1n) {
    const { base, exponent } = extractPerfectPower(
      { base: new Fraction(cofactor), exponent: new Fraction(1) },
      PERFECT_POWER_INDEXES,
    );
    multiplicities.set(base.n, exponent.n);
  }
  return multiplicities;
}

/** Rewrites `8^r` as `2^(3r)` for each of `indexes` at which the base is a perfect power. */
function extractPerfectPower(power: RationalPower, indexes: readonly bigint[]): RationalPower {
  for (const index of indexes) {
    const root = findRationalRoot(power.base, index);
    if (root !== null) return extractPerfectPower({ base: root, exponent: power.exponent.mul(index) }, indexes);
  }
  return power;
}

function lowerRadicalIndex(power: RationalPower): RationalPower {
  const index = power.exponent.d;
  if (index <= MAX_RADICAL_INDEX) return power;
  return extractPerfectPower(power, [index, ...PERFECT_POWER_INDEXES.filter((prime) => index % prime === 0n)]);
}

export function exceedsDigitLimit({ base, exponent }: RationalPower): boolean {
  return (
    Math.max(estimateLog10(base.n), estimateLog10(base.d)) * Number(exponent.n / exponent.d) >= MAX_EXACT_DIGIT_COUNT
  );
}

/** Joins coprime integers with exponents in (0, 1) into one radical for each index that divides no other. */
function groupRadicals(powers: readonly RationalPower[]): RationalPower[] {
  const descendingIndexes = powers.map(({ exponent }) => exponent.d).sort((left, right) => Number(right - left));
  const radicandsByIndex = new Map<bigint, Fraction>();
  for (const { base, exponent } of powers) {
    const index = descendingIndexes.find((candidate) => candidate % exponent.d === 0n) ?? exponent.d;
    radicandsByIndex.set(index, base.pow(exponent.mul(index)).mul(radicandsByIndex.get(index) ?? 1));
  }
  return [...radicandsByIndex].map(([index, base]) => ({ base, exponent: new Fraction(1n, index) }));
}

/**
 * Writes the product of `powers` as a rational coefficient and simplified radicals of integers: `8^(-1/2)` is
 * `1/4 * 2^(1/2)`. A power with more than `MAX_EXACT_DIGIT_COUNT` digits stays a power.
 */
export function multiplyRationalPowers(powers: readonly RationalPower[]): {
  coefficient: Fraction;
  powers: RationalPower[];
} {
  let coefficient = new Fraction(1);
  const unevaluatedPowers: RationalPower[] = [];
  const exponentsByFactor = new Map<bigint, Fraction>();

  function addFactors(value: bigint, exponent: Fraction): void {
    for (const [factor, multiplicity] of factorByTrialDivision(value)) {
      exponentsByFactor.set(factor, exponent.mul(multiplicity).add(exponentsByFactor.get(factor) ?? 0));
    }
  }

  for (const power of powers.filter(({ base }) => !base.equals(1)).map(lowerRadicalIndex)) {
    if (power.exponent.d > MAX_RADICAL_INDEX || exceedsDigitLimit(power)) {
      unevaluatedPowers.push(power);
    } else if (power.exponent.d === 1n) {
      coefficient = coefficient.mul(power.base.pow(power.exponent));
    } else {
      addFactors(power.base.n, power.exponent);
      addFactors(power.base.d, power.exponent.neg());
    }
  }

  const fractionalPowers: RationalPower[] = [];
  for (const [factor, exponent] of exponentsByFactor) {
    const base = new Fraction(factor);
    coefficient = coefficient.mul(base.pow(exponent.floor()));
    if (exponent.d !== 1n) fractionalPowers.push({ base, exponent: exponent.sub(exponent.floor()) });
  }
  return { coefficient, powers: [...groupRadicals(fractionalPowers), ...unevaluatedPowers] };
}

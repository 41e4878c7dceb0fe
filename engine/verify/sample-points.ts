import Fraction from 'fraction.js';

import type { Expression } from '@/engine/expression/types';
import type { Bindings } from '@/engine/numeric/evaluate';
import { measureLongestLiteral } from '@/engine/numeric/refine';

/** One value for each variable, in the order of the variables. */
export type SamplePoint = readonly number[];

/** Between the boundaries that textbook problems have: small integers, their halves and roots, and multiples of π/4. */
const MAGNITUDES = [
  0.6173, 1.3291, 2.3719, 0.2857, 3.6433, 0.8837, 1.8461, 5.3147, 1.1069, 0.0731, 2.8753, 4.4281, 0.4391, 7.1563,
  1.5383, 12.7349, 37.4179,
];
const SMALL_INTEGERS = [3, 4, 7, 2, 10, 5, 1, 6];
const MAX_SCALE_DIGIT_COUNT = 9;
const DENOMINATOR = 10_000;

/** The first rounds give all variables one sign, since many domains need that. Later rounds mix the signs. */
function chooseSign(round: number, magnitudeIndex: number, variableIndex: number): number {
  const isFlipped = round >= 2 && ((variableIndex + 1) >> (magnitudeIndex % 2)) % 2 === 1;
  return (round % 2 === 1) !== isFlipped ? -1 : 1;
}

/** Lists a fixed set of points of both signs, some of them beyond the largest number in `expression`. */
export function listSamplePoints(expression: Expression, variableCount: number): SamplePoint[] {
  const scale = 10 ** Math.min(measureLongestLiteral(expression), MAX_SCALE_DIGIT_COUNT);
  const magnitudes = [...MAGNITUDES, 1.7 * scale + MAGNITUDES[0]];
  const rounds = variableCount > 1 ? [0, 1, 2, 3] : [0, 1];
  return magnitudes.flatMap((_, magnitudeIndex) =>
    rounds.map((round) =>
      Array.from({ length: variableCount }, (_, variableIndex) => {
        const magnitude =
          magnitudes[(magnitudeIndex + round + variableIndex * (magnitudeIndex + 5)) % magnitudes.length];
        // The offset keeps two variables from having equal or opposite values.
        const numerator = Math.round(magnitude * DENOMINATOR) + 137 * variableIndex ** 2;
        return (chooseSign(round, magnitudeIndex, variableIndex) * numerator) / DENOMINATOR;
      }),
    ),
  );
}

/** Lists points for expressions such as `n!` and `(-1)^n`, which are real only at integers. */
export function listIntegerPoints(variableCount: number): SamplePoint[] {
  return SMALL_INTEGERS.map((_, pointIndex) =>
    Array.from(
      { length: variableCount },
      (_, variableIndex) => SMALL_INTEGERS[(pointIndex + variableIndex) % SMALL_INTEGERS.length],
    ),
  );
}

export function bindVariables(variables: readonly string[], point: SamplePoint): Bindings {
  return new Map(
    variables.map((name, index) => [name, new Fraction(Math.round(point[index] * DENOMINATOR), DENOMINATOR)]),
  );
}

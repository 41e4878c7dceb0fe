import { evaluateExact } from '@/engine/algebra/exact-value';
import { createAssumptionNotes } from '@/engine/calculus/assumptions/notes';
import { listConvergenceAssumptions } from '@/engine/calculus/assumptions/series-notes';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { TWO_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createProduct,
  createQuotient,
  createRelation,
  createSymbol,
  ONE,
  PI,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { computeFloor } from '@/engine/numeric/sign';

import { compareModulusToOne, splitGeometricFactor } from '../geometric-factor';
import { countTerms, isInfiniteRange } from '../index-range';
import { readSinusoidalTerm, type SinusoidalTerm } from '../sinusoidal-term';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';

/** The n terms add up to the sinusoid at the middle index times sin(n*a/2)/sin(a/2). */
function sumUndampedSinusoid({ wave, frequency }: SinusoidalTerm, range: IndexRange): Derivation {
  const halfFrequency = divideExpressions(frequency, TWO);
  const middleIndex = divideExpressions(addExpressions(range.lowerBound, range.upperBound), TWO);
  const divisor = createCall('sin', halfFrequency);
  const value = createQuotient(
    createProduct(
      createCall('sin', multiplyExpressions(countTerms(range), halfFrequency)),
      substituteVariable(wave, range.index, middleIndex),
    ),
    divisor,
  );
  return {
    result: evaluateExact(value),
    steps: [createStep('sumOfSinusoids', createSumEquation(wave, range, value))],
    notes: createAssumptionNotes(hasFreeVariables(divisor) ? [createRelation(divisor, '≠', ZERO)] : []),
  };
}

/** The real or imaginary part of the geometric series with the ratio r*e^(i*a). */
function sumDampedSinusoid(
  { wave, frequency, amplitude }: SinusoidalTerm,
  ratio: Expression,
  range: IndexRange,
): Derivation {
  const term = multiplyExpressions(amplitude, wave);
  const [firstTerm, previousTerm] = [range.lowerBound, subtractExpressions(range.lowerBound, ONE)].map((value) =>
    substituteVariable(term, range.index, value),
  );
  const squaredRatio = raiseToPower(ratio, TWO);
  const result = evaluateExact(
    divideExpressions(
      subtractExpressions(firstTerm, multiplyExpressions(squaredRatio, previousTerm)),
      subtractExpressions(
        addExpressions(ONE, squaredRatio),
        multiplyExpressions(TWO, ratio, createCall('cos', frequency)),
      ),
    ),
  );
  return {
    result,
    steps: [createStep('complexGeometricSeries', createSumEquation(term, range, result))],
    notes: listConvergenceAssumptions(ratio),
  };
}

/** The series of sin(a*k)/k and cos(a*k)/k from k = 1, for 0 < a < 2*pi. */
function sumFourierSeries({ wave, frequency, phase, amplitude }: SinusoidalTerm, range: IndexRange): Derivation | null {
  const isStandard =
    equalsNumber(multiplyExpressions(amplitude, createSymbol(range.index)), 1) &&
    equalsNumber(range.lowerBound, 1) &&
    equalsNumber(phase, 0) &&
    !hasFreeVariables(frequency) &&
    computeFloor(divideExpressions(frequency, TWO_PI)) === 0n;
  if (!isStandard) return null;
  const chord = multiplyExpressions(TWO, createCall('sin', divideExpressions(frequency, TWO)));
  const result = evaluateExact(
    wave.name === 'sin'
      ? divideExpressions(subtractExpressions(PI, frequency), TWO)
      : negateExpression(createCall('ln', chord)),
  );
  const line = createSumEquation(multiplyExpressions(amplitude, wave), range, result);
  return { result, steps: [createStep(wave.name === 'sin' ? 'fourierSineSeries' : 'fourierCosineSeries', line)] };
}

/** `term` has no constant factor. */
export function sumSinusoid(term: Expression, range: IndexRange): Derivation | null {
  const sinusoid = readSinusoidalTerm(term, range.index);
  if (sinusoid === null) return null;
  if (!isInfiniteRange(range)) return equalsNumber(sinusoid.amplitude, 1) ? sumUndampedSinusoid(sinusoid, range) : null;
  const { ratio, remainder } = splitGeometricFactor(sinusoid.amplitude, range.index);
  const isDamped = equalsNumber(remainder, 1) && (hasFreeVariables(ratio) || compareModulusToOne(ratio) === -1);
  return isDamped ? sumDampedSinusoid(sinusoid, ratio, range) : sumFourierSeries(sinusoid, range);
}

import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { decideZero } from '@/engine/algebra/zero-test';
import { createAssumptionNotes } from '@/engine/calculus/integral/conditions';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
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
import { containsConstant, equalsNumber, getFactors, isCallTo } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { CallNode, Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { computeFloor } from '@/engine/numeric/sign';

import { compareModulusToOne, splitGeometricFactor } from './geometric-factor';
import { countTerms, createSumEquation, isInfiniteRange, listConvergenceAssumptions } from './range';
import type { IndexRange } from './types';

/** The term `amplitude * sin(frequency*k + phase)`, or the same with a cosine. */
export interface SinusoidalTerm {
  wave: CallNode;
  /** Not a multiple of pi, unless it has an unknown. */
  frequency: Expression;
  phase: Expression;
  amplitude: Expression;
}

export function readSinusoidalTerm(term: Expression, index: string): SinusoidalTerm | null {
  return findFirstResult(getFactors(term), (wave) => {
    if (!isCallTo(wave, 'sin', 'cos')) return null;
    const angle = readLinear(wave.args[0], index);
    if (angle === null || containsConstant(wave, 'i')) return null;
    return decideZero(evaluateExact(createCall('sin', angle.slope))) === false
      ? { wave, frequency: angle.slope, phase: angle.offset, amplitude: divideExpressions(term, wave) }
      : null;
  });
}

/** The n terms add up to the wave at the middle index times sin(n*a/2)/sin(a/2). */
function sumUndampedWave({ wave, frequency }: SinusoidalTerm, range: IndexRange): Derivation {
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
function sumDampedWave(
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
function sumHarmonicWave({ wave, frequency, phase, amplitude }: SinusoidalTerm, range: IndexRange): Derivation | null {
  const isStandard =
    equalsNumber(multiplyExpressions(amplitude, createSymbol(range.index)), 1) &&
    equalsNumber(range.lowerBound, 1) &&
    equalsNumber(phase, 0) &&
    !hasFreeVariables(frequency) &&
    computeFloor(divideExpressions(frequency, multiplyExpressions(TWO, PI))) === 0n;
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
  if (!isInfiniteRange(range)) return equalsNumber(sinusoid.amplitude, 1) ? sumUndampedWave(sinusoid, range) : null;
  const { ratio, remainder } = splitGeometricFactor(sinusoid.amplitude, range.index);
  const isDamped = equalsNumber(remainder, 1) && (hasFreeVariables(ratio) || compareModulusToOne(ratio) === -1);
  return isDamped ? sumDampedWave(sinusoid, ratio, range) : sumHarmonicWave(sinusoid, range);
}

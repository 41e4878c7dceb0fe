import {
  createDifference,
  createNumber,
  createPower,
  createQuotient,
  createRational,
  createSum,
  createSymbol,
  ONE,
} from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { getBallSign } from '@/engine/numeric/ball';
import { boundModulus, type ComplexBall, isProvenNonZero, subtractComplex } from '@/engine/numeric/complex-ball';
import { evaluateBall } from '@/engine/numeric/evaluate';

import { bindVariables, listSamplePoints } from './sample-points';
import { countLiteralDigits } from './sampling';
import type { Verification } from './types';

interface Side {
  variable: string;
  point: Expression;
  direction: number;
}

/** The two samples lie 10^-n and 10^-2n from the limit point, where n is this plus twice the longest literal. */
const DISTANCE_DIGIT_COUNT = 10;
/** Enough for the cancellation in an indeterminate form of order 8. */
const PRECISION_PER_DISTANCE_DIGIT = 18;
const AGREEMENT_DIGIT_COUNT = 4;

function evaluateNearPoint(
  expression: Expression,
  { variable, point, direction }: Side,
  digitCount: number,
  precision: number,
): ComplexBall | null {
  const scale = 10n ** BigInt(digitCount);
  const samplePoint =
    getInfinitySign(point) === 0
      ? createSum(point, createRational(direction, scale))
      : createNumber(BigInt(getInfinitySign(point)) * scale);
  const sample = replaceVariable(expression, variable, samplePoint);
  const parameters = getFreeVariables(sample);
  const bindings = bindVariables(parameters, listSamplePoints(ONE, parameters.length)[0]);
  for (const workingPrecision of [Math.ceil(precision / 3), precision]) {
    const value = evaluateBall(sample, { precision: workingPrecision, bindings });
    if (typeof value !== 'string' && (isProvenNonZero(value) || boundModulus(value) < -digitCount)) return value;
  }
  return null;
}

/** Verifies `limit` when the error shrinks toward 0, and refutes it when the error converges to another value. */
export function verifyLimit(expression: Expression, side: Side, limit: Expression): Verification {
  const infinitySign = getInfinitySign(limit);
  const error = infinitySign === 0 ? createDifference(expression, limit) : createQuotient(ONE, expression);
  const digitCount = DISTANCE_DIGIT_COUNT + 2 * countLiteralDigits(expression);
  const precision = PRECISION_PER_DISTANCE_DIGIT * digitCount;
  const [farError, nearError] = [digitCount, 2 * digitCount].map((count) =>
    evaluateNearPoint(error, side, count, precision),
  );
  if (farError === null || nearError === null) return 'inconclusive';

  const nearMagnitude = boundModulus(nearError);
  if (
    nearMagnitude < -AGREEMENT_DIGIT_COUNT &&
    (!isProvenNonZero(nearError) || nearMagnitude < boundModulus(farError) - 1)
  ) {
    return infinitySign !== 0 && getBallSign(nearError.real) !== infinitySign ? 'inconclusive' : 'verified';
  }
  const hasConverged =
    boundModulus(subtractComplex(nearError, farError, precision)) < nearMagnitude - AGREEMENT_DIGIT_COUNT;
  return hasConverged && isProvenNonZero(nearError) ? 'refuted' : 'inconclusive';
}

/** A Taylor polynomial is the only one of its degree n for which (f(x)-p(x))/(x-a)^n tends to 0 from both sides. */
export function verifyTaylorPolynomial(
  polynomial: Expression,
  { expression, variable, point, degree }: Omit<Side, 'direction'> & { expression: Expression; degree: number },
): Verification {
  const scaledRemainder = createQuotient(
    createDifference(expression, polynomial),
    createPower(createDifference(createSymbol(variable), point), createNumber(degree)),
  );
  const digitCount = DISTANCE_DIGIT_COUNT + 2 * countLiteralDigits(polynomial);
  const remainders = [-1, 1].map((direction) =>
    evaluateNearPoint(scaledRemainder, { variable, point, direction }, digitCount, (degree + 8) * digitCount),
  );
  return remainders.every((remainder) => remainder !== null && boundModulus(remainder) < -digitCount / 2)
    ? 'verified'
    : 'inconclusive';
}

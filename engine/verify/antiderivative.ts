import Fraction from 'fraction.js';

import { createSum } from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { createExactBall, getLowerMagnitude } from '@/engine/numeric/ball';
import {
  boundModulus,
  type ComplexBall,
  isProvenNonReal,
  isProvenReal,
  scaleComplex,
  subtractComplex,
} from '@/engine/numeric/complex-ball';
import { type Bindings, evaluateBall } from '@/engine/numeric/evaluate';
import { compileRealFunction } from '@/engine/numeric/sample';

import { bindVariables, listSamplePoints, type SamplePoint } from './sample-points';
import { countLiteralDigits, type Screening, verifyBySampling } from './sampling';
import type { Verification } from './types';

const SCREENING_STEP = 1e-5;
const SCREENING_TOLERANCE = 1e-5;
/** The difference quotient uses the step `10^-STEP_DIGIT_COUNT`, so its error is near the square of that. */
const STEP_DIGIT_COUNT = 12;

interface Problem {
  readonly antiderivative: Expression;
  readonly integrand: Expression;
  readonly variable: string;
}

function createScreen(
  { antiderivative, integrand }: Problem,
  variables: readonly string[],
): (point: SamplePoint) => Screening {
  const computeAntiderivative = compileRealFunction(antiderivative, variables);
  const computeIntegrand = compileRealFunction(integrand, variables);
  return ([x, ...parameters]) => {
    const expectedSlope = computeIntegrand(x, ...parameters);
    if (!Number.isFinite(expectedSlope)) return 'unknown';
    const rise =
      computeAntiderivative(x + SCREENING_STEP, ...parameters) -
      computeAntiderivative(x - SCREENING_STEP, ...parameters);
    const error = Math.abs(rise / (2 * SCREENING_STEP) - expectedSlope);
    return error <= SCREENING_TOLERANCE * Math.abs(expectedSlope) ? 'agrees' : 'differs';
  };
}

function compareSlopes(
  slope: ComplexBall,
  expectedSlope: ComplexBall,
  digitCount: number,
  precision: number,
): Verification {
  const error = subtractComplex(slope, expectedSlope, precision);
  const logTolerance = boundModulus(expectedSlope) - digitCount;
  if (Math.max(getLowerMagnitude(error.real), getLowerMagnitude(error.imaginary)) > logTolerance) return 'refuted';
  return boundModulus(error) <= Math.max(logTolerance, -digitCount) ? 'verified' : 'inconclusive';
}

/** Compares the integrand with a central difference quotient of step `10^-digitCount`, to `digitCount` digits. */
function compareAtPoint(
  { antiderivative, integrand, variable }: Problem,
  bindings: Bindings,
  digitCount: number,
): Verification {
  const options = { precision: 3 * digitCount, bindings, realDomainVariables: [...bindings.keys()] };
  const expectedSlope = evaluateBall(integrand, options);
  if (typeof expectedSlope === 'string') return 'inconclusive';

  const inverseStep = 10n ** BigInt(digitCount);
  // A formula may assume a range of its parameters, so only its dependence on `variable` has to stay real.
  const realDomainVariables = isProvenReal(expectedSlope) ? [variable] : [];
  const [upperValue, lowerValue] = [1n, -1n].map((direction) => {
    const shiftedValue = new Fraction(direction, inverseStep).add(bindings.get(variable) ?? 0);
    return evaluateBall(antiderivative, {
      ...options,
      bindings: new Map(bindings).set(variable, shiftedValue),
      realDomainVariables,
    });
  });
  if (upperValue === 'undefined' && lowerValue === 'undefined') return 'refuted';
  if (typeof upperValue === 'string' || typeof lowerValue === 'string') return 'inconclusive';
  if (bindings.size === 1 && isProvenReal(expectedSlope) && isProvenNonReal(upperValue)) return 'refuted';

  const rise = subtractComplex(upperValue, lowerValue, options.precision);
  const slope = scaleComplex(rise, createExactBall(inverseStep / 2n), options.precision);
  return compareSlopes(slope, expectedSlope, digitCount, options.precision);
}

/**
 * Checks that `antiderivative` has the derivative `integrand`, and that it is real wherever `integrand` is. Unknowns other
 * than `variable` are taken to be positive, as in a table of integrals.
 */
export function verifyAntiderivative(
  antiderivative: Expression,
  integrand: Expression,
  variable: string,
): Verification {
  const problem = { antiderivative, integrand, variable };
  const bothSides = createSum(antiderivative, integrand);
  const variables = [variable, ...getFreeVariables(bothSides).filter((name) => name !== variable)];
  const points = listSamplePoints(integrand, variables.length).map(([x, ...parameters]) => [
    x,
    ...parameters.map(Math.abs),
  ]);
  const digitCount = STEP_DIGIT_COUNT + countLiteralDigits(bothSides);
  return verifyBySampling(points, {
    screenPoint: createScreen(problem, variables),
    verifyPoint(point) {
      const bindings = bindVariables(variables, point);
      const verification = compareAtPoint(problem, bindings, digitCount);
      // A rapidly varying function needs a much smaller step, so only that one refutes.
      return verification === 'refuted' ? compareAtPoint(problem, bindings, 8 * digitCount) : verification;
    },
  });
}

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
const REFUTATION_DIGIT_COUNT = 80;

interface SlopeClaim {
  readonly curve: Expression;
  /** The claimed derivative of `curve`. */
  readonly slope: Expression;
  readonly variable: string;
  /** True when `curve` must be defined wherever `slope` is, and real wherever `slope` is real. */
  readonly requiresFullDomain: boolean;
  /** True to compare principal values outside the real domain too. */
  readonly usesPrincipalValues?: boolean;
}

function createScreen(
  { curve, slope, requiresFullDomain }: SlopeClaim,
  variables: readonly string[],
): (point: SamplePoint) => Screening {
  const computeCurve = compileRealFunction(curve, variables);
  const computeSlope = compileRealFunction(slope, variables);
  return ([x, ...parameters]) => {
    const claimedSlope = computeSlope(x, ...parameters);
    if (!Number.isFinite(claimedSlope)) return 'unknown';
    const rise = computeCurve(x + SCREENING_STEP, ...parameters) - computeCurve(x - SCREENING_STEP, ...parameters);
    if (!requiresFullDomain && !Number.isFinite(rise)) return 'unknown';
    const error = Math.abs(rise / (2 * SCREENING_STEP) - claimedSlope);
    return error <= SCREENING_TOLERANCE * Math.abs(claimedSlope) ? 'agrees' : 'differs';
  };
}

function compareSlopes(
  quotient: ComplexBall,
  claimedSlope: ComplexBall,
  digitCount: number,
  precision: number,
): Verification {
  const error = subtractComplex(quotient, claimedSlope, precision);
  const logTolerance = boundModulus(claimedSlope) - digitCount;
  if (Math.max(getLowerMagnitude(error.real), getLowerMagnitude(error.imaginary)) > logTolerance) return 'refuted';
  return boundModulus(error) <= Math.max(logTolerance, -digitCount) ? 'verified' : 'inconclusive';
}

/** Compares the slope with a central difference quotient of step `10^-digitCount`, to `digitCount` digits. */
function compareAtPoint(
  { curve, slope, variable, requiresFullDomain, usesPrincipalValues }: SlopeClaim,
  bindings: Bindings,
  digitCount: number,
): Verification {
  const options = {
    precision: 3 * digitCount,
    bindings,
    realDomainVariables: usesPrincipalValues ? [] : [...bindings.keys()],
  };
  const claimedSlope = evaluateBall(slope, options);
  if (typeof claimedSlope === 'string') return 'inconclusive';

  const inverseStep = 10n ** BigInt(digitCount);
  // A formula may assume a range of its parameters, so only its dependence on `variable` has to stay real.
  const realDomainVariables = isProvenReal(claimedSlope) && !usesPrincipalValues ? [variable] : [];
  const [upperValue, lowerValue] = [1n, -1n].map((direction) => {
    const shiftedValue = new Fraction(direction, inverseStep).add(bindings.get(variable) ?? 0);
    return evaluateBall(curve, {
      ...options,
      bindings: new Map(bindings).set(variable, shiftedValue),
      realDomainVariables,
    });
  });
  if (requiresFullDomain && upperValue === 'undefined' && lowerValue === 'undefined') return 'refuted';
  if (typeof upperValue === 'string' || typeof lowerValue === 'string') return 'inconclusive';
  if (requiresFullDomain && bindings.size === 1 && isProvenReal(claimedSlope) && isProvenNonReal(upperValue))
    return 'refuted';

  const rise = subtractComplex(upperValue, lowerValue, options.precision);
  const quotient = scaleComplex(rise, createExactBall(inverseStep / 2n), options.precision);
  return compareSlopes(quotient, claimedSlope, digitCount, options.precision);
}

/** Compares a claimed derivative with difference quotients. Unknowns other than the variable are taken to be positive. */
export function verifySlope(claim: SlopeClaim): Verification {
  const bothSides = createSum(claim.curve, claim.slope);
  const variables = [claim.variable, ...getFreeVariables(bothSides).filter((name) => name !== claim.variable)];
  const points = listSamplePoints(claim.slope, variables.length).map(([x, ...parameters]) => [
    x,
    ...parameters.map(Math.abs),
  ]);
  const digitCount = STEP_DIGIT_COUNT + countLiteralDigits(bothSides);
  return verifyBySampling(points, {
    screenPoint: createScreen(claim, variables),
    verifyPoint(point) {
      const bindings = bindVariables(variables, point);
      const verification = compareAtPoint(claim, bindings, digitCount);
      // A rapidly varying function needs a much smaller step, so only that one refutes.
      return verification === 'refuted'
        ? compareAtPoint(claim, bindings, digitCount + REFUTATION_DIGIT_COUNT)
        : verification;
    },
  });
}

import { createDifference, createNegation } from '@/engine/expression/create';
import { getInfinitySign, getTerms, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { getLowerMagnitude } from '@/engine/numeric/ball';
import { boundModulus, isProvenNonZero, subtractComplex } from '@/engine/numeric/complex-ball';
import { type BallOptions, evaluateBall } from '@/engine/numeric/evaluate';
import { compileRealFunction } from '@/engine/numeric/sample';

import { bindVariables, listIntegerPoints, listSamplePoints, type SamplePoint } from './sample-points';
import { countLiteralDigits, type Screening, verifyBySampling } from './sampling';
import type { Verification } from './types';

const BASE_PRECISION = 40;
/** Overlapping balls count as agreement when they are this many digits narrower than their values, or than 1. */
const MIN_AGREEING_DIGIT_COUNT = 8;
const SCREENING_TOLERANCE = 1e-10;

function compareBalls(left: Expression, right: Expression, options: BallOptions): Verification {
  const leftValue = evaluateBall(left, options);
  if (typeof leftValue === 'string') return 'inconclusive';
  const rightValue = evaluateBall(right, options);
  if (typeof rightValue === 'string') return 'inconclusive';
  const difference = subtractComplex(leftValue, rightValue, options.precision);
  if (isProvenNonZero(difference)) return 'refuted';
  const scale = Math.max(0, getLowerMagnitude(leftValue.real), getLowerMagnitude(leftValue.imaginary));
  return boundModulus(difference) < scale - MIN_AGREEING_DIGIT_COUNT ? 'verified' : 'inconclusive';
}

/** True when `nonFinite` is infinite or undefined, and `other` is a finite value. */
function differsInFiniteness(nonFinite: Expression, other: Expression, options: BallOptions): boolean {
  const isNonFinite = getInfinitySign(nonFinite) !== 0 || evaluateBall(nonFinite, options) === 'undefined';
  return isNonFinite && typeof evaluateBall(other, options) !== 'string';
}

function compareConstants(left: Expression, right: Expression, options: BallOptions): Verification {
  const verification = compareBalls(left, right, options);
  if (verification !== 'inconclusive') return verification;
  const areDifferent =
    getInfinitySign(left) * getInfinitySign(right) < 0 ||
    differsInFiniteness(left, right, options) ||
    differsInFiniteness(right, left, options);
  return areDifferent ? 'refuted' : 'inconclusive';
}

function compareLists(left: Expression, right: Expression): Verification {
  if (left.kind !== 'list' || right.kind !== 'list' || left.items.length !== right.items.length) return 'refuted';
  const verifications = left.items.map((item, index) => verifyEquivalence(item, right.items[index]));
  if (verifications.includes('refuted')) return 'refuted';
  return verifications.includes('inconclusive') ? 'inconclusive' : 'verified';
}

/** The tolerance is relative to the terms, because their rounding errors remain when the terms cancel. */
function createScreen(
  left: Expression,
  right: Expression,
  variables: readonly string[],
): (point: SamplePoint) => Screening {
  const terms = [...getTerms(left), ...getTerms(right).map(createNegation)].map((term) =>
    compileRealFunction(term, variables),
  );
  return (point) => {
    let [difference, scale] = [0, 0];
    for (const computeTerm of terms) {
      const value = computeTerm(...point);
      difference += value;
      scale += Math.abs(value);
    }
    if (!Number.isFinite(scale)) return 'unknown';
    return Math.abs(difference) <= SCREENING_TOLERANCE * scale ? 'agrees' : 'differs';
  };
}

function requiresIntegerUnknowns(node: Expression): boolean {
  if (node.kind === 'power')
    return hasFreeVariables(node.exponent) && !hasFreeVariables(node.base) && hasNegativeCoefficient(node.base);
  return isCallTo(node, 'factorial', 'nCr', 'nPr') && hasFreeVariables(node);
}

/**
 * Checks that two scalars, vectors or matrices, raw or in normal form, have the same value. Expressions in unknowns are
 * compared where both are in their real domain, so `ln(x^2)` agrees with `2*ln(x)`. An approximation node agrees with
 * each value in its range.
 */
export function verifyEquivalence(left: Expression, right: Expression): Verification {
  if (areIdentical(left, right)) return 'verified';
  if (left.kind === 'number' && right.kind === 'number') return 'refuted';
  if (left.kind === 'list' || right.kind === 'list') return compareLists(left, right);
  const difference = createDifference(left, right);
  const precision = BASE_PRECISION + 2 * countLiteralDigits(difference);
  const variables = getFreeVariables(difference);
  if (variables.length === 0) return compareConstants(left, right, { precision });
  const points = containsNode(difference, requiresIntegerUnknowns)
    ? listIntegerPoints(variables.length)
    : listSamplePoints(difference, variables.length);
  return verifyBySampling(points, {
    screenPoint: createScreen(left, right, variables),
    verifyPoint: (point) =>
      compareBalls(left, right, {
        precision,
        bindings: bindVariables(variables, point),
        realDomainVariables: variables,
      }),
  });
}

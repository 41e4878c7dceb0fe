/**
 * All complex roots of a polynomial by the Aberth iteration in ball arithmetic. The library's `PolynomialRoot` takes
 * only rational coefficients of moderate size, fails at degree 60 and gives no error bound.
 */
import { UnsolvedError } from '@/engine/derivation/errors';
import { IMAGINARY_UNIT, ZERO } from '@/engine/expression/create';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { convertBallToApproximation } from '@/engine/numeric/approximate';
import { createExactBall, isExactZero } from '@/engine/numeric/ball';
import {
  addComplex,
  boundModulus,
  COMPLEX_ZERO,
  type ComplexBall,
  conjugateComplex,
  createRealValue,
  invertComplex,
  isProvenNonZero,
  isProvenReal,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
} from '@/engine/numeric/complex-ball';
import { evaluateBall } from '@/engine/numeric/evaluate';
import { EvaluationFailure } from '@/engine/numeric/failure';
import { convertMagnitudeToDecimal } from '@/engine/numeric/magnitude';

import { isZeroConstant } from '../decisions';

const MAX_DEGREE = 64;
const MAX_ITERATION_COUNT = 120;
/** Most iterations run at the first precision. Each later one needs about two, because convergence is cubic. */
const PRECISIONS = [20, 70, 200];
const ESTABLISHED_DIGIT_COUNT = 36;
/** Breaks the symmetry of the starting points about the real axis. */
const STARTING_ANGLE = 0.4;

function dropRadius({ real, imaginary }: ComplexBall): ComplexBall {
  return { real: { ...real, logRadius: -Infinity }, imaginary: { ...imaginary, logRadius: -Infinity } };
}

/** Returns `p(point)/p'(point)` by Horner's rule. */
function computeNewtonCorrection(
  coefficients: readonly ComplexBall[],
  point: ComplexBall,
  precision: number,
): ComplexBall {
  let [value, slope] = [COMPLEX_ZERO, COMPLEX_ZERO];
  for (const coefficient of [...coefficients].reverse()) {
    slope = addComplex(multiplyComplex(slope, point, precision), value, precision);
    value = addComplex(multiplyComplex(value, point, precision), coefficient, precision);
  }
  return multiplyComplex(value, invertComplex(slope, precision), precision);
}

/** The moduli of the roots are near the slopes of the upper convex hull of the logarithms of the coefficients. */
function listStartingPoints(coefficients: readonly ComplexBall[]): ComplexBall[] {
  const logarithms = coefficients.map(boundModulus);
  const degree = coefficients.length - 1;
  const points: ComplexBall[] = [];
  while (points.length < degree) {
    const start = points.length;
    const slopes = logarithms.slice(start + 1).map((logarithm, index) => (logarithm - logarithms[start]) / (index + 1));
    const slope = Math.max(...slopes);
    const rootCount = slopes.lastIndexOf(slope) + 1;
    const modulus = { midpoint: convertMagnitudeToDecimal(-slope), logRadius: -Infinity };
    for (let index = 0; index < rootCount; index += 1) {
      const angle = (2 * Math.PI * index) / rootCount + start + STARTING_ANGLE;
      const direction = { real: createExactBall(Math.cos(angle)), imaginary: createExactBall(Math.sin(angle)) };
      points.push(dropRadius(scaleComplex(direction, modulus, PRECISIONS[0])));
    }
  }
  return points;
}

function iterateAberth(
  coefficients: readonly ComplexBall[],
  startingPoints: readonly ComplexBall[],
  precision: number,
): ComplexBall[] {
  const points = [...startingPoints];
  const pendingIndexes = new Set(points.keys());
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && pendingIndexes.size > 0; iteration += 1) {
    for (const index of pendingIndexes) {
      const point = points[index];
      const correction = computeNewtonCorrection(coefficients, point, precision);
      if (!isProvenNonZero(correction) || boundModulus(correction) < boundModulus(point) + 2 - precision) {
        pendingIndexes.delete(index);
        continue;
      }
      const reciprocalStep = points
        .filter((other) => other !== point)
        .reduce(
          (sum, other) =>
            subtractComplex(sum, invertComplex(subtractComplex(point, other, precision), precision), precision),
          invertComplex(dropRadius(correction), precision),
        );
      points[index] = dropRadius(
        subtractComplex(point, invertComplex(dropRadius(reciprocalStep), precision), precision),
      );
    }
  }
  return points;
}

/**
 * The disk of radius `degree*abs(p/p')` about a point contains a root, so disjoint disks contain one root each.
 * Returns null when the disks are too wide or overlap.
 */
function encloseRoots(
  coefficients: readonly ComplexBall[],
  points: readonly ComplexBall[],
  precision: number,
): ComplexBall[] | null {
  const roots = points.map((point) => {
    const logRadius =
      boundModulus(computeNewtonCorrection(coefficients, point, precision)) + Math.log10(points.length + 1);
    return { real: { ...point.real, logRadius }, imaginary: { ...point.imaginary, logRadius } };
  });
  const isSeparated = (ball: ComplexBall, root: ComplexBall) =>
    roots.every((other) => other === root || isProvenNonZero(subtractComplex(ball, other, precision)));
  const isNarrow = (root: ComplexBall) => root.real.logRadius < boundModulus(root) - ESTABLISHED_DIGIT_COUNT;
  if (!roots.every((root) => isNarrow(root) && isSeparated(root, root))) return null;
  // The conjugate of a root of a real polynomial is a root. When it lies in no other disk, the root is real.
  const isRealPolynomial = coefficients.every(isProvenReal);
  return roots.map((root) =>
    isRealPolynomial && isSeparated(conjugateComplex(root), root) ? createRealValue(root.real) : root,
  );
}

function convertRoot(root: ComplexBall): Expression {
  const [real, imaginary] = [root.real, root.imaginary].map((part) =>
    isExactZero(part) ? ZERO : convertBallToApproximation(part),
  );
  if (real === null || imaginary === null) throw new UnsolvedError('tooLarge');
  return addExpressions(real, multiplyExpressions(imaginary, IMAGINARY_UNIT));
}

/** `coefficients` are constants in ascending order of degree. Returns null for a repeated or zero root. */
export function approximatePolynomialRoots(coefficients: readonly Expression[]): Expression[] | null {
  if (coefficients.length - 1 > MAX_DEGREE || isZeroConstant(coefficients[0])) return null;
  let points: ComplexBall[] | null = null;
  for (const basePrecision of PRECISIONS) {
    // Each complex product can widen a rectangular ball by a factor of sqrt(2).
    const precision = basePrecision + Math.ceil(coefficients.length / 4);
    const balls = coefficients
      .map((coefficient) => evaluateBall(coefficient, { precision }))
      .filter((ball) => typeof ball !== 'string');
    if (balls.length < coefficients.length) return null;
    try {
      points = iterateAberth(balls, points ?? listStartingPoints(balls), precision);
      const roots = encloseRoots(balls, points, precision);
      if (roots !== null) return roots.map(convertRoot);
    } catch (error) {
      // A divisor that contains zero at this precision may exclude it at the next.
      if (!(error instanceof EvaluationFailure)) throw error;
    }
  }
  return null;
}

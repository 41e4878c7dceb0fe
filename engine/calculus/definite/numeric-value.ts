import { convertToAbsAndFloor } from '@/engine/algebra/patterns/piecewise';
import { isPolynomialIn } from '@/engine/algebra/patterns/polynomials';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/limit/smoothness';
import { createNumber, ZERO } from '@/engine/expression/create';
import { getFactors } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import { splitConstantFactor } from '@/engine/expression/split';
import { getChildren, listSubexpressions } from '@/engine/expression/traverse';
import type { ApproximationNode, Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { convertBallToApproximation } from '@/engine/numeric/approximate';
import { type Ball, getLowerMagnitude, subtractBalls, ZERO_BALL } from '@/engine/numeric/ball';
import { isProvenNonReal } from '@/engine/numeric/complex-ball';
import { evaluateBall } from '@/engine/numeric/evaluate';
import { computeQuadrature, type QuadratureOptions } from '@/engine/numeric/quadrature';
import { compareValues } from '@/engine/numeric/sign';
import { countLiteralDigits } from '@/engine/verify/sampling';
import type { Verification } from '@/engine/verify/types';

import { listKnownCriticalPoints } from './critical-points';
import { isBoundedInterval, reverseIntegral, sortInteriorPoints } from './interval';
import { listInnermostPiecewiseCalls, listSwitchExpressions } from './piecewise';
import { convertToDouble, createScanGrid, findSignChanges } from './scan';
import type { DefiniteIntegral } from './types';

const GUARD_DIGIT_COUNT = 4;
const MAX_EVALUATION_COUNT = 20_000;
const MIN_ESTABLISHED_DIGIT_COUNT = 3;
const CHECK_OPTIONS = { digitCount: 6, maxEvaluationCount: 700 };
const CHECK_PRECISION = 40;
/** Scanned points within this relative distance of another point are the same point. */
const POINT_TOLERANCE = 1e-13;
/** A term with more extrema than this oscillates, which the quadrature detects by itself. */
const MAX_EXTREMUM_COUNT = 6;

function differentiateIfSmooth(expression: Expression, variable: string): Expression {
  return isSmooth(expression, variable) ? differentiateExpression(expression, variable) : ZERO;
}

/** Unlike the derivative, this keeps its sign in doubles where `term` itself underflows or overflows. */
function computeLogarithmicDerivative(term: Expression, variable: string): Expression {
  return addExpressions(
    ...getFactors(term).map((factor) => divideExpressions(differentiateIfSmooth(factor, variable), factor)),
  );
}

/**
 * Locates the points where the integrand can have a narrow peak or a jump. A peak is at a zero or an extremum of an
 * inner function, or at an extremum of a product; those vary slowly, so a scan finds them however narrow the peak is.
 */
function locateFeatures(integral: DefiniteIntegral): number[] {
  const { variable } = integral;
  const integrand = convertToAbsAndFloor(integral.integrand, variable);
  const grid = createScanGrid(integral);
  const nodes = listSubexpressions(integrand).filter((node) => !isPolynomialIn(node, variable));
  const innerFunctions = listDistinct(
    nodes.filter((node) => node.kind === 'call' || node.kind === 'power').flatMap(getChildren),
  );
  const switches = listInnermostPiecewiseCalls(integrand, variable).flatMap(
    (call) => listSwitchExpressions(call, integral) ?? [],
  );
  const innerFeatures = [
    ...innerFunctions,
    ...innerFunctions.map((inner) => differentiateIfSmooth(inner, variable)),
    ...switches,
  ]
    .filter((expression) => containsVariable(expression, variable))
    .flatMap((expression) => findSignChanges(expression, variable, grid));
  const productExtrema = nodes
    .filter((node) => splitConstantFactor(node, variable).dependent.kind === 'product')
    .map((product) => findSignChanges(computeLogarithmicDerivative(product, variable), variable, grid))
    .filter((extrema) => extrema.length <= MAX_EXTREMUM_COUNT);
  return [...innerFeatures, ...productExtrema.flat()];
}

function listPanelEnds(integral: DefiniteIntegral): Expression[] {
  const { lowerBound, upperBound } = integral;
  const points = [...listKnownCriticalPoints(integral), ...(isBoundedInterval(integral) ? [] : [ZERO])];
  const positions = [lowerBound, upperBound, ...points].map(convertToDouble);
  for (const feature of locateFeatures(integral)) {
    if (positions.some((position) => Math.abs(position - feature) <= POINT_TOLERANCE * Math.abs(feature))) continue;
    positions.push(feature);
    points.push(createNumber(parseDecimalLiteral(String(feature))));
  }
  return [lowerBound, ...sortInteriorPoints(points, integral), upperBound];
}

function integrateNumerically(integral: DefiniteIntegral, options: Omit<QuadratureOptions, 'points'>): Ball | null {
  const order = compareValues(integral.lowerBound, integral.upperBound);
  if (order === 1) return integrateNumerically(reverseIntegral(integral), options);
  if (order !== -1) return order === 0 ? ZERO_BALL : null;
  return computeQuadrature(integral.integrand, integral.variable, { ...options, points: listPanelEnds(integral) });
}

/** Returns the value of an integral without parameters, or null when too few digits converge. */
export function approximateIntegral(integral: DefiniteIntegral, precision: number): ApproximationNode | null {
  const value = integrateNumerically(integral, {
    digitCount: Math.max(precision, CHECK_OPTIONS.digitCount) + GUARD_DIGIT_COUNT,
    maxEvaluationCount: MAX_EVALUATION_COUNT,
  });
  const isEstablished = value !== null && value.logRadius <= getLowerMagnitude(value) - MIN_ESTABLISHED_DIGIT_COUNT;
  return isEstablished ? convertBallToApproximation(value) : null;
}

/** Compares the finite constant `value` with a quadrature of an integral without parameters. */
export function verifyDefiniteIntegral(integral: DefiniteIntegral, value: Expression): Verification {
  const estimate = integrateNumerically(integral, CHECK_OPTIONS);
  if (estimate === null) return 'inconclusive';
  const exactValue = evaluateBall(value, { precision: CHECK_PRECISION + countLiteralDigits(value) });
  if (typeof exactValue === 'string') return exactValue === 'undefined' ? 'refuted' : 'inconclusive';
  const logDifference = getLowerMagnitude(subtractBalls(exactValue.real, estimate, CHECK_PRECISION));
  return isProvenNonReal(exactValue) || logDifference > estimate.logRadius + 1 ? 'refuted' : 'verified';
}

import { estimateValue } from '@/engine/algebra/estimate';
import { convertToAbsAndFloor } from '@/engine/algebra/piecewise';
import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/smoothness';
import { createNumber, ZERO } from '@/engine/expression/create';
import { getFactors, getInteger } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import { splitConstantFactor } from '@/engine/expression/split';
import { getChildren, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { listKnownCriticalPoints } from './critical-points';
import { isBoundedInterval, sortInteriorPoints } from './interval';
import { listInnermostPiecewiseCalls, listSwitchExpressions } from './piecewise';
import { createScanGrid, findSignChanges } from './scan';
import type { DefiniteIntegral } from './types';

/** Scanned points within this relative distance of another point are the same point. */
const POINT_TOLERANCE = 1e-13;
/** A term with more extrema than this oscillates, which the quadrature detects by itself. */
const MAX_EXTREMUM_COUNT = 6;
const MAX_SMALL_EXPONENT = 20n;

function differentiateIfSmooth(expression: Expression, variable: string): Expression {
  return isSmooth(expression, variable) ? differentiateExpression(expression, variable) : ZERO;
}

/** Unlike the derivative, this keeps its sign in doubles where `term` itself underflows or overflows. */
function computeLogarithmicDerivative(term: Expression, variable: string): Expression {
  return addExpressions(
    ...getFactors(term).map((factor) => divideExpressions(differentiateIfSmooth(factor, variable), factor)),
  );
}

/** True for a function that can turn a slowly varying operand into a narrow peak. A small power cannot. */
function canCreatePeak(node: Expression): boolean {
  if (node.kind !== 'power') return node.kind === 'call';
  const exponent = getInteger(node.exponent) ?? 0n;
  return exponent <= 0n || exponent > MAX_SMALL_EXPONENT;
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
  const innerFunctions = listDistinct(nodes.filter(canCreatePeak).flatMap(getChildren));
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

/** Lists the bounds and each point between them where the quadrature must start a new panel. */
export function listPanelEnds(integral: DefiniteIntegral): Expression[] {
  const { lowerBound, upperBound } = integral;
  const points = [...listKnownCriticalPoints(integral), ...(isBoundedInterval(integral) ? [] : [ZERO])];
  const positions = [lowerBound, upperBound, ...points].map(estimateValue);
  for (const feature of locateFeatures(integral)) {
    if (positions.some((position) => Math.abs(position - feature) <= POINT_TOLERANCE * Math.abs(feature))) continue;
    positions.push(feature);
    points.push(createNumber(parseDecimalLiteral(String(feature))));
  }
  return [lowerBound, ...sortInteriorPoints(points, integral), upperBound];
}

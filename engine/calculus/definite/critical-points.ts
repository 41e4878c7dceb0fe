import { evaluateExact } from '@/engine/algebra/exact-value';
import { findLinearZero } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { isSmooth } from '@/engine/calculus/smoothness';
import { listVanishingFactors } from '@/engine/calculus/vanishing-factors';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createNumber, INFINITY } from '@/engine/expression/create';
import { containsConstant, containsKind, getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { findRealZeros } from '@/engine/solve/real-zeros';
import { collectDomainConditions } from '@/engine/verify/domain';

import { isPositiveAtSample, mapIntegral, sortInteriorPoints } from './interval';
import { createScanGrid, findSignChanges } from './scan';
import type { Bounds, DefiniteIntegral, DefiniteProblem } from './types';

const MIN_EXTREMUM_MAGNITUDE = 1e-7;
/** How far beyond the sample of a symbolic bound the nearest of infinitely many zeros is searched for. */
const SEARCH_MARGINS = [INFINITY, createNumber(10), createNumber(1000)];

/** Lists the expressions at whose zeros `expression` can be undefined, jump or have a corner. */
export function listCriticalExpressions(expression: Expression): Expression[] {
  const boundaries = collectDomainConditions(expression).map(({ left, right }) => subtractExpressions(left, right));
  const signedCalls = listSubexpressions(expression).filter((node) => isCallTo(node, 'abs', 'sign', 'acot'));
  return listDistinct([...boundaries, ...signedCalls.map(({ args }) => args[0])].flatMap(listVanishingFactors));
}

function findZeros(expression: Expression, variable: string, bounds: Bounds): Expression[] | null {
  const zeros = findRealZeros(expression, variable, bounds.lowerBound, bounds.upperBound);
  if (zeros !== null) return sortInteriorPoints(zeros, bounds);
  return isSmooth(expression, variable) && isFreeOfZeros(expression, variable, bounds) ? [] : null;
}

/** True when a scan finds neither a sign change nor an extremum near zero. */
function isFreeOfZeros(expression: Expression, variable: string, bounds: Bounds): boolean {
  const grid = createScanGrid(bounds);
  if (containsConstant(expression, 'i') || findSignChanges(expression, variable, grid).length > 0) return false;
  const computeValue = compileRealFunction(expression, [variable]);
  const extrema = findSignChanges(differentiateExpression(expression, variable), variable, grid);
  return extrema.every((point) => Math.abs(computeValue(point)) > MIN_EXTREMUM_MAGNITUDE);
}

/** Records that no bound may pass the nearest of the ascending `zeros` on either side of it. */
function assumeBoundOrder(zeros: readonly Expression[], problem: DefiniteProblem): void {
  for (const bound of [problem.lowerBound, problem.upperBound].filter(
    (candidate) => getInfinitySign(candidate) === 0,
  )) {
    const distances = zeros.map((zero) => subtractExpressions(bound, zero)).filter(hasFreeVariables);
    const passedCount = distances.filter((distance) => isPositiveAtSample(distance, problem)).length;
    distances.slice(Math.max(passedCount - 1, 0), passedCount + 1).forEach(problem.assumeSign);
  }
}

/** Returns the zeros that matter: those inside the interval, and those that a symbolic bound can reach. */
function findRelevantZeros(expression: Expression, problem: DefiniteProblem): Expression[] | null {
  const { variable, lowerBound, upperBound, bindParameters } = problem;
  if (containsConstant(expression, 'i')) return null;
  const linearZero = estimateDegree(expression, variable) === 1 ? findLinearZero(expression, variable) : null;
  if (linearZero !== null) return [linearZero];
  const bounds = mapIntegral(problem, bindParameters);
  if (getFreeVariables(expression).length > 1) {
    const finiteBounds = [lowerBound, upperBound].filter((bound) => getInfinitySign(bound) === 0);
    for (const bound of finiteBounds) problem.assumeSign(evaluateExact(replaceVariable(expression, variable, bound)));
    return findZeros(bindParameters(expression), variable, bounds)?.length === 0 ? [] : null;
  }
  if (![lowerBound, upperBound].some(hasFreeVariables)) return findZeros(expression, variable, bounds);
  return findFirstResult(SEARCH_MARGINS, (margin) => {
    const zeros = findZeros(expression, variable, {
      lowerBound: subtractExpressions(bounds.lowerBound, margin),
      upperBound: addExpressions(bounds.upperBound, margin),
    });
    return margin === INFINITY || (zeros?.length ?? 0) > 1 ? zeros : null;
  });
}

/**
 * Returns the zeros of all `expressions` strictly inside the interval, ascending. Returns null when they are not all
 * known exactly, or when one moves with a parameter and is not the zero of a linear expression.
 */
export function findInteriorZeros(expressions: readonly Expression[], problem: DefiniteProblem): Expression[] | null {
  const { variable, bindParameters } = problem;
  const zerosBySample = new Map<Expression, Expression>();
  for (const expression of expressions.filter((candidate) => containsVariable(candidate, variable))) {
    const zeros = findRelevantZeros(expression, problem);
    if (zeros === null || zeros.some((zero) => containsKind(zero, 'approximation'))) return null;
    assumeBoundOrder(zeros, problem);
    for (const zero of zeros) zerosBySample.set(bindParameters(zero), zero);
  }
  const samples = sortInteriorPoints([...zerosBySample.keys()], mapIntegral(problem, bindParameters));
  return samples.flatMap((sample) => zerosBySample.get(sample) ?? []);
}

/** Lists the critical points of an integrand without parameters that are known exactly. There may be others. */
export function listKnownCriticalPoints(integral: DefiniteIntegral): Expression[] {
  return listCriticalExpressions(integral.integrand)
    .flatMap((expression) => findZeros(expression, integral.variable, integral) ?? [])
    .filter((zero) => !containsKind(zero, 'approximation'));
}

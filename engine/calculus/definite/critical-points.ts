import { estimateDegree } from '@/engine/algebra/patterns/polynomials';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { findLinearZero } from '@/engine/algebra/polynomial';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { listVanishingFactors } from '@/engine/calculus/integral/conditions';
import { isSmooth } from '@/engine/calculus/limit/smoothness';
import { containsConstant, containsKind, isCallTo } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { findRealZeros } from '@/engine/solve/real-zeros';
import { collectDomainConditions } from '@/engine/verify/domain';

import { mapIntegral, sortInteriorPoints } from './interval';
import { createScanGrid, findSignChanges } from './scan';
import type { Bounds, DefiniteIntegral, DefiniteProblem } from './types';

/** Lists the expressions at whose zeros `expression` can be undefined, jump or have a corner. */
export function listCriticalExpressions(expression: Expression): Expression[] {
  const boundaries = collectDomainConditions(expression).map(({ left, right }) => subtractExpressions(left, right));
  const signedCalls = listSubexpressions(expression).filter((node) => isCallTo(node, 'abs', 'sign', 'acot'));
  return listDistinct([...boundaries, ...signedCalls.map(({ args }) => args[0])].flatMap(listVanishingFactors));
}

function findZeros(expression: Expression, variable: string, bounds: Bounds): Expression[] | null {
  const zeros = findRealZeros(expression, variable, bounds.lowerBound, bounds.upperBound);
  if (zeros !== null) return sortInteriorPoints(zeros, bounds);
  return isSmooth(expression, variable) && staysClearOfZero(expression, variable, bounds) ? [] : null;
}

const MIN_CLEARANCE = 1e-7;

/** True when a scan finds neither a sign change nor an extremum near zero. */
function staysClearOfZero(expression: Expression, variable: string, bounds: Bounds): boolean {
  const grid = createScanGrid(bounds);
  if (containsConstant(expression, 'i') || findSignChanges(expression, variable, grid).length > 0) return false;
  const computeValue = compileRealFunction(expression, [variable]);
  const extrema = findSignChanges(differentiateExpression(expression, variable), variable, grid);
  return extrema.every((point) => Math.abs(computeValue(point)) > MIN_CLEARANCE);
}

/**
 * Returns the zeros of all `expressions` strictly inside the interval, ascending. Returns null when they are not all
 * known exactly, or when one moves with a parameter and is not the zero of a linear expression.
 */
export function findInteriorZeros(expressions: readonly Expression[], problem: DefiniteProblem): Expression[] | null {
  const { variable, bindParameters } = problem;
  const bounds = mapIntegral(problem, bindParameters);
  const zerosBySample = new Map<Expression, Expression>();
  for (const expression of expressions.filter((candidate) => containsVariable(candidate, variable))) {
    const linearZero = estimateDegree(expression, variable) === 1 ? findLinearZero(expression, variable) : null;
    if (linearZero !== null) {
      zerosBySample.set(bindParameters(linearZero), linearZero);
      continue;
    }
    const zeros = findZeros(bindParameters(expression), variable, bounds);
    if (zeros === null || zeros.some((zero) => containsKind(zero, 'approximation'))) return null;
    if (zeros.length > 0 && getFreeVariables(expression).length > 1) return null;
    for (const zero of zeros) zerosBySample.set(zero, zero);
  }
  return sortInteriorPoints([...zerosBySample.keys()], bounds).flatMap((sample) => zerosBySample.get(sample) ?? []);
}

/** Lists the critical points of an integrand without parameters that are known exactly. There may be others. */
export function listKnownCriticalPoints(integral: DefiniteIntegral): Expression[] {
  return listCriticalExpressions(integral.integrand)
    .flatMap((expression) => findZeros(expression, integral.variable, integral) ?? [])
    .filter((zero) => !containsKind(zero, 'approximation'));
}

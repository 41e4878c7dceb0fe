import { createRational, ONE } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { compareValues, computeSign } from '@/engine/numeric/sign';

import type { Bounds, DefiniteIntegral, DefiniteProblem } from './types';

/** Not a simple fraction, so that the point is not a zero or a centre of symmetry of a textbook function. */
const INTERIOR_RATIO = createRational(4391, 10_007);

export function hasBounds(bounds: Bounds, lowerBound: Expression, upperBound: Expression): boolean {
  return areIdentical(bounds.lowerBound, lowerBound) && areIdentical(bounds.upperBound, upperBound);
}

export function isBoundedInterval({ lowerBound, upperBound }: Bounds): boolean {
  return getInfinitySign(lowerBound) === 0 && getInfinitySign(upperBound) === 0;
}

export function findInteriorPoint({ lowerBound, upperBound }: Bounds): Expression {
  if (getInfinitySign(lowerBound) !== 0)
    return getInfinitySign(upperBound) !== 0 ? INTERIOR_RATIO : subtractExpressions(upperBound, INTERIOR_RATIO);
  const length = getInfinitySign(upperBound) !== 0 ? ONE : subtractExpressions(upperBound, lowerBound);
  return addExpressions(lowerBound, multiplyExpressions(INTERIOR_RATIO, length));
}

/** Returns `expression` as a raw constant, at a point inside the interval and at the sample of the parameters. */
export function sampleInside(expression: Expression, problem: DefiniteProblem): Expression {
  const { variable, bindParameters } = problem;
  return replaceVariable(bindParameters(expression), variable, bindParameters(findInteriorPoint(problem)));
}

export function isPositiveAtSample(constant: Expression, problem: DefiniteProblem): boolean {
  return computeSign(problem.bindParameters(constant)) === 1;
}

export function mapIntegral(integral: DefiniteIntegral, transform: (part: Expression) => Expression): DefiniteIntegral {
  return {
    integrand: transform(integral.integrand),
    variable: integral.variable,
    lowerBound: transform(integral.lowerBound),
    upperBound: transform(integral.upperBound),
  };
}

/** Returns an integral of equal value with its bounds exchanged. */
export function reverseIntegral({ integrand, variable, lowerBound, upperBound }: DefiniteIntegral): DefiniteIntegral {
  return { integrand: negateExpression(integrand), variable, lowerBound: upperBound, upperBound: lowerBound };
}

/** Sorts constants, and drops repeats and those that are not strictly between the bounds. */
export function sortInteriorPoints(points: readonly Expression[], { lowerBound, upperBound }: Bounds): Expression[] {
  return listDistinct(points)
    .filter((point) => compareValues(lowerBound, point) === -1 && compareValues(point, upperBound) === -1)
    .sort((left, right) => compareValues(left, right) ?? 0)
    .filter((point, index, sorted) => index === 0 || compareValues(sorted[index - 1], point) === -1);
}

import type Fraction from 'fraction.js';

import { createNumber, createQuotient, ONE, ONE_HALF, PI, UNDEFINED, ZERO } from '@/engine/expression/create';
import { equalsNumber, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import type { RatioName } from './ratios';

/** Returns `rationalPart+coefficient*sqrt(radicand)`. */
function createSurd(rationalPart: number, coefficient: number, radicand: number): Expression {
  return addExpressions(
    createNumber(rationalPart),
    multiplyExpressions(createNumber(coefficient), takeSquareRoot(createNumber(radicand))),
  );
}

function divideBy(numerator: Expression, denominator: number): Expression {
  return divideExpressions(numerator, createNumber(denominator));
}

const SINES_BY_DEGREES = new Map<number, Expression>([
  [0, ZERO],
  [15, divideBy(addExpressions(createSurd(0, 1, 6), createSurd(0, -1, 2)), 4)],
  [18, divideBy(createSurd(-1, 1, 5), 4)],
  [22.5, divideBy(takeSquareRoot(createSurd(2, -1, 2)), 2)],
  [30, ONE_HALF],
  [36, divideBy(takeSquareRoot(createSurd(10, -2, 5)), 4)],
  [45, divideBy(createSurd(0, 1, 2), 2)],
  [54, divideBy(createSurd(1, 1, 5), 4)],
  [60, divideBy(createSurd(0, 1, 3), 2)],
  [67.5, divideBy(takeSquareRoot(createSurd(2, 1, 2)), 2)],
  [72, divideBy(takeSquareRoot(createSurd(10, 2, 5)), 4)],
  [75, divideBy(addExpressions(createSurd(0, 1, 6), createSurd(0, 1, 2)), 4)],
  [90, ONE],
]);

const TANGENTS_BY_DEGREES = new Map<number, Expression>([
  [0, ZERO],
  [15, createSurd(2, -1, 3)],
  [18, divideBy(takeSquareRoot(createSurd(25, -10, 5)), 5)],
  [22.5, createSurd(-1, 1, 2)],
  [30, divideBy(createSurd(0, 1, 3), 3)],
  [36, takeSquareRoot(createSurd(5, -2, 5))],
  [45, ONE],
  [54, divideBy(takeSquareRoot(createSurd(25, 10, 5)), 5)],
  [60, createSurd(0, 1, 3)],
  [67.5, createSurd(1, 1, 2)],
  [72, takeSquareRoot(createSurd(5, 2, 5))],
  [75, createSurd(2, 1, 3)],
  [90, UNDEFINED],
]);

/** Returns the rational `r` for which the normal form `angle` is `r*pi`, or null. */
export function getPiCoefficient(angle: Expression): Fraction | null {
  const { coefficient, rest } = splitCoefficient(angle);
  return isConstantNamed(rest, 'pi') || equalsNumber(angle, 0) ? coefficient : null;
}

export function createPiMultiple(coefficient: Fraction): Expression {
  return multiplyExpressions(createNumber(coefficient), PI);
}

/**
 * Returns the raw value of the circular function `name` at `piCoefficient*pi` in [0, π/2], or null if none is listed.
 */
export function findSpecialValue(name: RatioName, piCoefficient: Fraction): Expression | null {
  const halfDegrees = piCoefficient.mul(360);
  if (halfDegrees.d !== 1n) return null;
  const degrees = halfDegrees.valueOf() / 2;
  const table = name === 'tan' || name === 'cot' ? TANGENTS_BY_DEGREES : SINES_BY_DEGREES;
  const value = table.get(['cos', 'sec', 'cot'].includes(name) ? 90 - degrees : degrees);
  if (value === undefined) return null;
  return name === 'sec' || name === 'csc' ? createQuotient(ONE, value) : value;
}

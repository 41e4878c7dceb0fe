import Fraction from 'fraction.js';

import type { Expression } from '@/engine/expression/types';
import { compileRealFunction } from '@/engine/numeric/sample';

const SAMPLE_COUNT = 160;
const SAMPLE_RADIUS = 4.1;
const MAX_TERM_COUNT = 24;
const DEPENDENCE_TOLERANCE = 1e-7;
const FIT_TOLERANCE = 1e-11;
/** Every coefficient that the fit can return is a multiple of the reciprocal of this. */
const COMMON_DENOMINATOR = 5040;

/** A vector of sample values, with the weights that produce it from the original columns. */
interface Combination {
  values: number[];
  weights: number[];
  initialLength: number;
}

function computeDotProduct(left: Combination, right: Combination): number {
  return left.values.reduce((sum, value, index) => sum + value * right.values[index], 0);
}

function removeProjection(combination: Combination, direction: Combination): Combination {
  const multiple = computeDotProduct(combination, direction) / computeDotProduct(direction, direction);
  return {
    ...combination,
    values: combination.values.map((value, index) => value - multiple * direction.values[index]),
    weights: combination.weights.map((weight, index) => weight - multiple * direction.weights[index]),
  };
}

function measureRelativeLength(combination: Combination): number {
  return Math.sqrt(computeDotProduct(combination, combination)) / combination.initialLength;
}

/** Returns one row for each point where all `functions` are real, scaled to unit length so that no pole dominates. */
function sampleRows(functions: readonly Expression[], variable: string): number[][] {
  const compiledFunctions = functions.map((expression) => compileRealFunction(expression, [variable]));
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const row = compiledFunctions.map((computeValue) =>
      computeValue(SAMPLE_RADIUS * ((2 * index + 0.7) / SAMPLE_COUNT - 1)),
    );
    const length = Math.hypot(...row);
    return row.map((value) => value / length);
  }).filter((row) => row.every(Number.isFinite));
}

/**
 * Guesses rational coefficients that write `target` as a combination of `functions`, preferring the earlier ones.
 * It works in doubles, so the caller must verify the result.
 */
export function fitLinearCombination(
  target: Expression,
  functions: readonly Expression[],
  variable: string,
): Fraction[] | null {
  const rows = sampleRows([...functions, target], variable);
  function readColumn(columnIndex: number): Combination {
    const values = rows.map((row) => row[columnIndex]);
    return {
      values,
      weights: functions.map((_, index) => Number(index === columnIndex)),
      initialLength: Math.hypot(...values),
    };
  }

  // Orthogonal least squares: each round removes the direction that shortens the residual most.
  let columns = functions.map((_, index) => readColumn(index));
  let residual = readColumn(functions.length);
  for (let termCount = 0; termCount < MAX_TERM_COUNT; termCount += 1) {
    columns = columns.filter((column) => measureRelativeLength(column) > DEPENDENCE_TOLERANCE);
    const gains = columns.map((column) => computeDotProduct(column, residual) ** 2 / computeDotProduct(column, column));
    const bestGain = Math.max(...gains);
    const direction = columns.find((_, index) => gains[index] >= bestGain * (1 - DEPENDENCE_TOLERANCE));
    if (direction === undefined) return null;
    residual = removeProjection(residual, direction);
    if (measureRelativeLength(residual) <= FIT_TOLERANCE)
      return residual.weights.map(
        (weight) => new Fraction(BigInt(Math.round(-weight * COMMON_DENOMINATOR)), BigInt(COMMON_DENOMINATOR)),
      );
    columns = columns.map((column) => removeProjection(column, direction));
  }
  return null;
}

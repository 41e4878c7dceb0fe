import Fraction from 'fraction.js';

import type { Expression } from '@/engine/expression/types';
import { compileRealFunction } from '@/engine/numeric/sample';

const SAMPLE_COUNT = 240;
const SAMPLE_RADIUS = 4.1;
const MIN_SPARE_SAMPLE_COUNT = 8;
const DEPENDENCE_TOLERANCE = 1e-7;
const FIT_TOLERANCE = 1e-11;
/** Every coefficient that the fit can return is a multiple of the reciprocal of this. */
const COMMON_DENOMINATOR = 5040;

/** A vector of sample values, with the weights that produce it from the original columns. */
interface Combination {
  values: number[];
  weights: number[];
}

function removeProjections(combination: Combination, orthonormalBasis: readonly Combination[]): Combination {
  // A second pass restores the orthogonality that rounding loses in the first.
  return [...orthonormalBasis, ...orthonormalBasis].reduce(({ values, weights }, unit) => {
    const projection = values.reduce((sum, value, index) => sum + value * unit.values[index], 0);
    return {
      values: values.map((value, index) => value - projection * unit.values[index]),
      weights: weights.map((weight, index) => weight - projection * unit.weights[index]),
    };
  }, combination);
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
    return {
      values: rows.map((row) => row[columnIndex]),
      weights: functions.map((_, index) => Number(index === columnIndex)),
    };
  }

  const basis: Combination[] = [];
  let residual = readColumn(functions.length);
  const targetLength = Math.hypot(...residual.values);
  for (let index = 0; index < functions.length && basis.length + MIN_SPARE_SAMPLE_COUNT < rows.length; index += 1) {
    const column = readColumn(index);
    const { values, weights } = removeProjections(column, basis);
    const length = Math.hypot(...values);
    if (length <= DEPENDENCE_TOLERANCE * Math.hypot(...column.values)) continue;
    basis.push({ values: values.map((value) => value / length), weights: weights.map((weight) => weight / length) });
    residual = removeProjections(residual, basis.slice(-1));
    if (Math.hypot(...residual.values) <= FIT_TOLERANCE * targetLength && residual.weights.every(Number.isFinite))
      return residual.weights.map(
        (weight) => new Fraction(BigInt(Math.round(-weight * COMMON_DENOMINATOR)), BigInt(COMMON_DENOMINATOR)),
      );
  }
  return null;
}

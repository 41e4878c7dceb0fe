import { createRational } from '@/engine/expression/create';
import { substituteVariable } from '@/engine/expression/substitute';

import type { ParameterSample } from './types';

export type ParameterBinder = ParameterSample['bindParameters'];

/** In hundredths. They lie on both sides of 1 and of 2π, and none is an integer. */
const SAMPLE_MAGNITUDES = [237, 143, 61, 727, 29, 419];

const POSITIVE_START_INDEXES = [0, 2, 3, 4];

const NEGATED_START_INDEXES = [0, 2];

/** Gives `parameters` the values of `SAMPLE_MAGNITUDES` from `startIndex` on, negated for `negatedNames`. */
function createBinder(
  parameters: readonly string[],
  startIndex: number,
  negatedNames: readonly string[],
): ParameterBinder {
  const values = parameters.map((name, index) => {
    const magnitude = SAMPLE_MAGNITUDES[(startIndex + index) % SAMPLE_MAGNITUDES.length];
    return createRational(negatedNames.includes(name) ? -magnitude : magnitude, 100);
  });
  return (expression) =>
    parameters.reduce((result, name, index) => substituteVariable(result, name, values[index]), expression);
}

/** Lists samples with all parameters positive first, then with each one negative, then with all negative. */
export function listBinders(parameters: readonly string[]): ParameterBinder[] {
  const negatedSets = [...parameters.map((name) => [name]), ...(parameters.length > 1 ? [parameters] : [])];
  return [
    ...POSITIVE_START_INDEXES.map((startIndex) => createBinder(parameters, startIndex, [])),
    ...negatedSets.flatMap((names) =>
      NEGATED_START_INDEXES.map((startIndex) => createBinder(parameters, startIndex, names)),
    ),
  ];
}

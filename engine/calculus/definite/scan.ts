/** Locates features of a function in doubles. They guide the exact and the high-precision work, and are never shown. */
import { estimateValue } from '@/engine/algebra/estimate';
import type { Expression } from '@/engine/expression/types';
import { compileRealFunction } from '@/engine/numeric/sample';

import type { Bounds } from './types';

const UNIFORM_POINT_COUNT = 1000;
const POINTS_PER_DECADE = 12;
const MIN_DECADE = -9;
const MAX_DECADE = 18;
const BISECTION_COUNT = 120;

/** Lists ascending interior points: evenly spaced ones, and geometrically spaced ones around 0 and each bound. */
export function createScanGrid(bounds: Bounds): number[] {
  const [lowerBound, upperBound] = [bounds.lowerBound, bounds.upperBound].map(estimateValue);
  const offsets = Array.from(
    { length: (MAX_DECADE - MIN_DECADE) * POINTS_PER_DECADE },
    (_, index) => 10 ** (MIN_DECADE + (index + 0.5) / POINTS_PER_DECADE),
  );
  const geometricPoints = [...new Set([0, lowerBound, upperBound])].flatMap((origin) =>
    offsets.flatMap((offset) => [origin - offset, origin + offset]),
  );
  const uniformPoints = Array.from(
    { length: UNIFORM_POINT_COUNT },
    (_, index) => lowerBound + ((upperBound - lowerBound) * (index + Math.SQRT1_2)) / UNIFORM_POINT_COUNT,
  );
  return [...geometricPoints, ...uniformPoints]
    .filter((point) => lowerBound < point && point < upperBound)
    .sort((left, right) => left - right);
}

export function findSignChanges(expression: Expression, variable: string, grid: readonly number[]): number[] {
  const computeValue = compileRealFunction(expression, [variable]);
  const samples = grid
    .map((point) => ({ point, sign: Math.sign(computeValue(point)) }))
    .filter(({ sign }) => sign !== 0);
  return samples.slice(1).flatMap(({ point, sign }, index) => {
    if (samples[index].sign !== -sign) return [];
    let [lowerPoint, upperPoint] = [samples[index].point, point];
    for (let count = 0; count < BISECTION_COUNT; count += 1) {
      const midpoint = lowerPoint < 0 && upperPoint > 0 ? 0 : (lowerPoint + upperPoint) / 2;
      const midpointSign = Math.sign(computeValue(midpoint));
      if (midpointSign === sign) upperPoint = midpoint;
      else if (midpointSign === -sign) lowerPoint = midpoint;
      else return [midpoint];
    }
    return [upperPoint];
  });
}

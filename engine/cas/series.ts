/** The library's unverified limits, series expansions, sums and products. Each is null when the library has none. */
import { createNumber, createSymbol, ZERO } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';

import { evaluateMathJson, evaluateWithCas } from './evaluate';
import { convertOperation, convertToMathJson } from './to-math-json';

export function findLimitWithCas(
  expression: Expression,
  { variable, point, direction }: { variable: string; point: Expression; direction: number },
): Expression | null {
  const side = getInfinitySign(point) === 0 ? [createNumber(direction)] : [];
  return evaluateWithCas('Limit', expression, createSymbol(variable), point, ...side);
}

export function findMaclaurinPolynomialWithCas(
  expression: Expression,
  variable: string,
  degree: number,
): Expression | null {
  const series = convertOperation('Series', [expression, createSymbol(variable), ZERO, createNumber(degree)]);
  return series === null ? null : evaluateMathJson(['Normal', series]);
}

export function findIterationWithCas(
  operator: 'Sum' | 'Product',
  term: Expression,
  { index, lowerBound, upperBound }: { index: string; lowerBound: Expression; upperBound: Expression },
): Expression | null {
  const body = convertToMathJson(term);
  const limits = convertOperation('Limits', [createSymbol(index), lowerBound, upperBound]);
  return body === null || limits === null ? null : evaluateMathJson([operator, body, limits]);
}

import { createNumber, TWO } from '@/engine/expression/create';
import { equalsNumber, splitCoefficient } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { evaluateKnownValues } from '../values/known-values';

import type { CircularTerm } from './circular-terms';
import { createSinusoid } from './polynomials';
import { COFUNCTIONS, isCircularCall } from './ratios';

/** Writes the sum of two sines or two cosines with equal or opposite coefficients as a product, or returns null. */
export function convertPairToProduct(first: CircularTerm, second: CircularTerm): Expression | null {
  if (first.name !== second.name || (first.name !== 'sin' && first.name !== 'cos')) return null;
  const ratio = divideExpressions(second.coefficient, first.coefficient);
  const isSum = equalsNumber(ratio, 1);
  if (!isSum && !equalsNumber(ratio, -1)) return null;
  const halfSum = divideExpressions(addExpressions(first.angle, second.angle), TWO);
  const halfDifference = divideExpressions(subtractExpressions(first.angle, second.angle), TWO);
  return evaluateKnownValues(
    multiplyExpressions(
      createNumber(first.name === 'cos' && !isSum ? -2 : 2),
      first.coefficient,
      createSinusoid(isSum ? first.name : COFUNCTIONS[first.name], halfSum),
      createSinusoid(isSum ? 'cos' : 'sin', halfDifference),
    ),
  );
}

/** Writes the sum or difference of two sines, or of two cosines, as a product. Returns null for any other node. */
export function applySumToProduct(node: Expression): Expression | null {
  if (node.kind !== 'sum' || node.terms.length !== 2) return null;
  const [first, second] = node.terms
    .map(splitCoefficient)
    .map(({ coefficient, rest }) =>
      isCircularCall(rest) ? { coefficient: createNumber(coefficient), name: rest.name, angle: rest.args[0] } : null,
    );
  return first && second && convertPairToProduct(first, second);
}

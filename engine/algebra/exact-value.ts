import { ZERO } from '@/engine/expression/create';
import { isCallTo, isStructurallyPositive } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { mapChildren } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';

import { evaluateKnownValues } from './values/known-values';
import { decideZero } from './zero-test';

const CANCELLATION_TOLERANCE = 1e-7;

/** A floating-point screen that spares most sums the zero test. */
function mayCancel(sum: SumNode): boolean {
  const variables = getFreeVariables(sum);
  const point = variables.map((_, index) => 1 / (Math.SQRT2 + index));
  const values = sum.terms.map((term) => compileRealFunction(term, variables)(...point));
  const total = values.reduce((partialSum, value) => partialSum + value);
  return !(Math.abs(total) > CANCELLATION_TOLERANCE * Math.max(...values.map(Math.abs)));
}

function replaceZeroSums(value: Expression): Expression {
  if (value.kind === 'sum' && mayCancel(value) && decideZero(value) === true) return ZERO;
  return mapChildren(value, replaceZeroSums);
}

function canHavePole(node: Expression): boolean {
  if (node.kind === 'power') return !hasFreeVariables(node.exponent) && !isStructurallyPositive(node.exponent);
  return isCallTo(node, 'ln', 'log', 'log2', 'log10', 'root', 'csc', 'cot', 'csch', 'coth', 'asec', 'acsc', 'arg');
}

/**
 * Returns the normal form of a raw or normal scalar, with the known values of its functions. A constant has rational
 * denominators and the form a+bi where it can. The result is `UNDEFINED` when any part is undefined.
 */
export const evaluateExact = memoizeByNode((expression): Expression => {
  const node = mapChildren(expression, evaluateExact);
  return evaluateKnownValues(canHavePole(node) ? mapChildren(node, replaceZeroSums) : node);
});

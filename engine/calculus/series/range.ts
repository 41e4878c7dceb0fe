import { evaluateExact } from '@/engine/algebra/exact-value';
import { createCall, createEquation, createNumber, createSymbol, markChanged, ONE } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { addExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import type { IndexRange } from './types';

export function isInfiniteRange({ upperBound }: IndexRange): boolean {
  return getInfinitySign(upperBound) !== 0;
}

export function countTerms({ lowerBound, upperBound }: IndexRange): Expression {
  return addExpressions(subtractExpressions(upperBound, lowerBound), ONE);
}

export function listConsecutiveValues(first: Expression, count: number): Expression[] {
  return Array.from({ length: count }, (_, offset) => addExpressions(first, createNumber(offset)));
}

/** Returns `term` with `index` replaced by `index + offset`. */
export function shiftIndex(term: Expression, index: string, offset: number): Expression {
  return evaluateExact(substituteVariable(term, index, addExpressions(createSymbol(index), createNumber(offset))));
}

export function createIteration(
  operation: 'sum' | 'product',
  term: Expression,
  { index, lowerBound, upperBound }: IndexRange,
): Expression {
  return createCall(operation, term, createSymbol(index), lowerBound, upperBound);
}

export function createSumEquation(term: Expression, range: IndexRange, value: Expression): Expression {
  return createEquation(createIteration('sum', term, range), markChanged(value));
}

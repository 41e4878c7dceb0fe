import { evaluateExact } from '@/engine/algebra/exact-value';
import type { Approach } from '@/engine/calculus/limit/types';
import { createList, createNumber, createSymbol, INFINITY, ONE } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { addExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression, SymbolNode } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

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

export function createIndexApproach(index: string): Approach {
  return { variable: index, point: INFINITY, direction: -1 };
}

/** Returns a symbol for the upper bound of a partial sum or a partial product of `term`. */
export function createLastIndex(term: Expression, { index, lowerBound }: IndexRange): SymbolNode {
  return createSymbol(findUnusedName(createList([term, lowerBound, createSymbol(index)]), ['n', 'N', 'm']));
}

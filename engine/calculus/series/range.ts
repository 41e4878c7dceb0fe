import { evaluateExact } from '@/engine/algebra/exact-value';
import { writePowersAsDivisors } from '@/engine/calculus/display';
import { createAssumptionNotes } from '@/engine/calculus/integral/conditions';
import type { Note } from '@/engine/derivation/types';
import {
  createCall,
  createDifference,
  createEquation,
  createNumber,
  createRelation,
  createSymbol,
  markChanged,
  ONE,
} from '@/engine/expression/create';
import { getInfinitySign, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import { containsNode, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';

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
  return createCall(operation, writePowersAsDivisors(term), createSymbol(index), lowerBound, upperBound);
}

export function createSumEquation(term: Expression, range: IndexRange, value: Expression): Expression {
  const written = writePowersAsDivisors(value);
  const hasMarkedPart = containsNode(written, (node) => node.isChanged === true);
  return createEquation(createIteration('sum', term, range), hasMarkedPart ? written : markChanged(written));
}

/** The formula for a sum or product up to an unknown holds only when its range is not empty. */
export function listRangeAssumptions(statement: Expression): Note[] {
  const conditions = listSubexpressions(statement)
    .filter((node) => isCallTo(node, 'sum', 'product'))
    .map(({ args: [, , lowerBound, upperBound] }) =>
      createRelation(upperBound, '>', evaluateExact(createDifference(lowerBound, ONE))),
    );
  return createAssumptionNotes(
    conditions.filter((condition) => getFreeVariables(condition).some((name) => containsVariable(statement, name))),
  );
}

export function listConvergenceAssumptions(ratio: Expression): Note[] {
  return createAssumptionNotes(
    hasFreeVariables(ratio) ? [createRelation(evaluateExact(createCall('abs', ratio)), '<', ONE)] : [],
  );
}

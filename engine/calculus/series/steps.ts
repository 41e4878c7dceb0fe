import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { createCall, createEquation, createSymbol, markChanged } from '@/engine/expression/create';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import type { IndexRange } from './types';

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

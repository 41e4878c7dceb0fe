/** Finite sets whose elements are compared by value, so that `{1/2, 0.5, sin(pi/6)}` has one element. */
import { decideZero } from '@/engine/algebra/zero-test';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createSet } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, getStructuralKey, listDistinct } from '@/engine/expression/traverse';
import type { Expression, SetNode } from '@/engine/expression/types';
import { compareValues } from '@/engine/numeric/sign';
import { compareSolutionValues } from '@/engine/solve/ordering';

import { isListOrSet } from './operands';

function areEqualElements(left: Expression, right: Expression): boolean {
  if (areIdentical(left, right)) return true;
  if (left.kind === 'list' && right.kind === 'list')
    return (
      left.items.length === right.items.length &&
      left.items.every((item, index) => areEqualElements(item, right.items[index]))
    );
  if (left.kind === 'set' && right.kind === 'set')
    return left.items.length === right.items.length && left.items.every(createMembershipTest(right.items));
  if ([left, right].some((element) => isListOrSet(element) || containsConstant(element, 'inf'))) return false;
  const isEqual = decideZero(subtractExpressions(left, right));
  if (isEqual === null) throw new UnsolvedError('undecidable');
  return isEqual;
}

/** Two rationals are equal only when identical, so a lookup by key spares comparing each pair of them. */
export function createMembershipTest(elements: readonly Expression[]): (candidate: Expression) => boolean {
  const keys = new Set(elements.map(getStructuralKey));
  const nonRationals = elements.filter((element) => element.kind !== 'number');
  return (candidate) =>
    keys.has(getStructuralKey(candidate)) ||
    (candidate.kind === 'number' ? nonRationals : elements).some((element) => areEqualElements(element, candidate));
}

/** Keeps the shortest form of each value. */
function removeDuplicates(elements: readonly Expression[]): Expression[] {
  const candidates = listDistinct(elements);
  const distinctElements = new Set<Expression>(candidates.filter((candidate) => candidate.kind === 'number'));
  for (const candidate of [...candidates].sort((left, right) => countNodes(left) - countNodes(right))) {
    if (candidate.kind !== 'number' && ![...distinctElements].some((element) => areEqualElements(element, candidate)))
      distinctElements.add(candidate);
  }
  return candidates.filter((candidate) => distinctElements.has(candidate));
}

/** Lists each value once, real values first and ascending. A set of letters, such as `{a,b,c}`, is alphabetical. */
export function normalizeSet({ items }: SetNode): SetNode {
  const elements = removeDuplicates(items);
  const letters = elements.filter((element) => element.kind === 'symbol' || element.kind === 'constant');
  const isSetOfLetters = letters.length === elements.length && letters.some((letter) => letter.kind === 'symbol');
  return createSet(
    isSetOfLetters
      ? letters.sort((left, right) => (left.name < right.name ? -1 : 1))
      : elements.sort((left, right) => compareValues(left, right) ?? compareSolutionValues(left, right)),
  );
}

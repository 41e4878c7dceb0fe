import { UnsolvedError } from '@/engine/derivation/errors';
import { createDifference } from '@/engine/expression/create';
import { memoizeByNode } from '@/engine/expression/memoize';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, listDistinct } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { type Ball, getBallSign, type Sign, subtractBalls, takeAbsoluteValue } from '@/engine/numeric/ball';
import { isProvenNonReal } from '@/engine/numeric/complex-ball';
import { evaluateBall } from '@/engine/numeric/evaluate';
import { compareValues } from '@/engine/numeric/sign';
import { countLiteralDigits } from '@/engine/verify/sampling';

import { decideSign, isZeroConstant } from './decisions';
import type { Root } from './types';

const SORTING_PRECISION = 60;

const evaluateForSorting = memoizeByNode((value) =>
  evaluateBall(value, { precision: SORTING_PRECISION + 2 * countLiteralDigits(value) }),
);

function compareParts(left: Ball, right: Ball): number {
  return getBallSign(subtractBalls(left, right, SORTING_PRECISION)) ?? 0;
}

/** Orders real values ascending, then conjugate pairs by their real parts, then values with an unknown as they are. */
export function compareSolutionValues(leftValue: Expression, rightValue: Expression): number {
  const [left, right] = [leftValue, rightValue].map(evaluateForSorting);
  if (typeof left === 'string' || typeof right === 'string')
    return Number(typeof left === 'string') - Number(typeof right === 'string');
  return (
    Number(isProvenNonReal(left)) - Number(isProvenNonReal(right)) ||
    compareParts(left.real, right.real) ||
    compareParts(takeAbsoluteValue(left.imaginary), takeAbsoluteValue(right.imaginary)) ||
    compareParts(right.imaginary, left.imaginary) ||
    (areIdentical(leftValue, rightValue) ? 0 : (compareValues(leftValue, rightValue) ?? 0))
  );
}

export function areEqualValues(left: Expression, right: Expression): boolean {
  if (areIdentical(left, right)) return true;
  return compareSolutionValues(left, right) === 0 && isZeroConstant(subtractExpressions(left, right));
}

/** Sorts `roots` and joins equal ones, adding their multiplicities. */
export function sortDistinctRoots<Item extends Pick<Root, 'value' | 'multiplicity'>>(roots: readonly Item[]): Item[] {
  const distinctRoots: Item[] = [];
  for (const root of roots) {
    const index = distinctRoots.findIndex(({ value }) => areEqualValues(value, root.value));
    if (index === -1) distinctRoots.push(root);
    else
      distinctRoots[index] = {
        ...distinctRoots[index],
        multiplicity: distinctRoots[index].multiplicity + root.multiplicity,
      };
  }
  return distinctRoots.sort((left, right) => compareSolutionValues(left.value, right.value));
}

/** Compares real constants or infinities. Throws `UnsolvedError` for any other operands. */
export function compareReals(left: Expression, right: Expression): Sign {
  if (areIdentical(left, right)) return 0;
  const sign = compareValues(left, right) ?? decideSign(createDifference(left, right));
  if (sign === null) throw new UnsolvedError('unsolved');
  return sign;
}

export function sortDistinctReals(values: readonly Expression[]): Expression[] {
  return listDistinct(values)
    .sort((left, right) => compareReals(left, right) || countNodes(left) - countNodes(right))
    .filter((value, index, sorted) => index === 0 || compareReals(sorted[index - 1], value) !== 0);
}

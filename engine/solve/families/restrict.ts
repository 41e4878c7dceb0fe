/** Finds the integers for which the members of a family solve an equation that is not periodic. */
import { UnsolvedError } from '@/engine/derivation/errors';
import { createNumber, createRelation, createSymbol } from '@/engine/expression/create';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';

import { findBoundaryIndexes } from '../breakpoints';
import { isSolutionOf, type OriginalProblem } from '../check';

import { getMember, listIntegers, readFamily } from './family';

const CENTRAL_INDEXES = listIntegers(-8, 8);
/** These indexes check that the tails of a family that is not linear keep their validity. */
const DISTANT_INDEXES = [-40, 40];
const BOUNDARY_MARGIN = 4;
const MAX_LISTED_MEMBER_COUNT = 100;

/** The directions in which infinitely many members of a family are solutions. */
export type FamilyExtent = 'empty' | 'finite' | 'lowerTail' | 'upperTail' | 'bothTails';

export interface RestrictedFamily {
  readonly extent: FamilyExtent;
  /** The condition on the integer; an empty list allows every integer, and null allows only `isolatedValues`. */
  readonly conditions: readonly RelationNode[] | null;
  readonly isolatedValues: readonly Expression[];
}

interface Run {
  first: number;
  last: number;
  readonly isValid: boolean;
}

/** Throws `UnsolvedError` when the validity changes between two sampled indexes that are not adjacent. */
function listRuns(indexes: readonly number[], isValidIndex: (index: number) => boolean): Run[] {
  const runs: Run[] = [];
  for (const index of [...new Set(indexes)].sort((left, right) => left - right)) {
    const isValid = isValidIndex(index);
    const run = runs.at(-1);
    if (run?.isValid === isValid) run.last = index;
    else if (run === undefined || run.last === index - 1) runs.push({ first: index, last: index, isValid });
    else throw new UnsolvedError('solveUnsolved');
  }
  return runs;
}

function listRunIndexes(runs: readonly Run[], isValid: boolean): number[] {
  const selectedRuns = runs.filter((run) => run.isValid === isValid);
  if (selectedRuns.some(({ first, last }) => last - first > MAX_LISTED_MEMBER_COUNT))
    throw new UnsolvedError('solveUnsolved');
  return selectedRuns.flatMap(({ first, last }) => listIntegers(first, last));
}

/** The validity of the members of `value` can change only at its own breakpoints and at `breakpoints`. */
export function restrictFamily(
  value: Expression,
  original: OriginalProblem,
  breakpoints: readonly Expression[],
): RestrictedFamily {
  const { integerName } = original.context;
  const boundaryIndexes = findBoundaryIndexes(value, breakpoints, original.context).flatMap((index) =>
    listIntegers(index - BOUNDARY_MARGIN, index + BOUNDARY_MARGIN),
  );
  const distantIndexes = readFamily(value, integerName) === null ? DISTANT_INDEXES : [];
  const runs = listRuns([...CENTRAL_INDEXES, ...boundaryIndexes, ...distantIndexes], (index) =>
    isSolutionOf(original, getMember(value, integerName, index)),
  );
  const [lowerTail, upperTail] = [runs[0], runs[runs.length - 1]];
  // A short tail means that the validity still alternates.
  if ([lowerTail, upperTail].some(({ first, last }) => last - first < BOUNDARY_MARGIN - 1))
    throw new UnsolvedError('solveUnsolved');

  const innerRuns = runs.slice(1, -1);
  const createCondition = (operator: RelationOperator, index: number) =>
    createRelation(createSymbol(integerName), operator, createNumber(index));
  if (lowerTail.isValid && upperTail.isValid)
    return {
      extent: 'bothTails',
      conditions: listRunIndexes(innerRuns, false).map((index) => createCondition('≠', index)),
      isolatedValues: [],
    };
  const isolatedValues = listRunIndexes(innerRuns, true).map((index) => getMember(value, integerName, index));
  if (upperTail.isValid)
    return { extent: 'upperTail', conditions: [createCondition('>=', upperTail.first)], isolatedValues };
  if (lowerTail.isValid)
    return { extent: 'lowerTail', conditions: [createCondition('<=', lowerTail.last)], isolatedValues };
  return { extent: isolatedValues.length === 0 ? 'empty' : 'finite', conditions: null, isolatedValues };
}

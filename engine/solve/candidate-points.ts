import { compileEnclosure } from '@/engine/cas/interval';
import { getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';

import { isUndefinedValue } from './check';
import { buildFamilyValue, findNearestIndex, getMember, listIntegers, readFamily } from './families/family';
import { REAL_LINE } from './inequality/intervals';
import { compareReals, sortDistinctReals } from './ordering';
import { convertBoundsToDoubles } from './search/search-roots';
import type { Bounds, Candidates, SolveContext } from './types';

const MAX_POINT_COUNT = 400;

/** A family that is not linear is listed only when its members leave the bounds within this many indexes. */
const MAX_NON_LINEAR_INDEX = 40;

function isWithinBounds(value: Expression, { lowerBound, upperBound }: Bounds): boolean {
  if (isUndefinedValue(value) || isRealValue(value) === false) return false;
  return compareReals(lowerBound, value) <= 0 && compareReals(value, upperBound) <= 0;
}

/** True when no member of the family `value` with an index beyond `MAX_NON_LINEAR_INDEX` is within `bounds`. */
function leavesBounds(value: Expression, integerName: string, bounds: Bounds): boolean {
  const enclose = compileEnclosure(value, integerName);
  const { lo, hi } = convertBoundsToDoubles(bounds);
  const tails = [
    { lo: -Infinity, hi: -MAX_NON_LINEAR_INDEX },
    { lo: MAX_NON_LINEAR_INDEX, hi: Infinity },
  ];
  return enclose !== null && tails.map(enclose).every((range) => range === null || range.hi < lo || range.lo > hi);
}

function listMembersWithinBounds(value: Expression, integerName: string, bounds: Bounds): Expression[] | null {
  if (!hasFreeVariables(value)) return isWithinBounds(value, bounds) ? [value] : [];
  if (getFreeVariables(value).some((name) => name !== integerName)) return null;
  const family = readFamily(value, integerName);
  const ends = [bounds.lowerBound, bounds.upperBound];
  if (ends.some((end) => getInfinitySign(end) !== 0)) return null;
  const [firstIndex, lastIndex] =
    family === null ? [-MAX_NON_LINEAR_INDEX, MAX_NON_LINEAR_INDEX] : ends.map((end) => findNearestIndex(family, end));
  if (!(lastIndex - firstIndex <= MAX_POINT_COUNT)) return null;
  const familyValue = family === null ? value : buildFamilyValue(family, integerName);
  const members = listIntegers(firstIndex, lastIndex).map((index) => getMember(familyValue, integerName, index));
  if (family === null && !leavesBounds(value, integerName, bounds)) return null;
  return members.filter((member) => isWithinBounds(member, bounds));
}

/** Lists the candidates within the search bounds, ascending. Returns null when they are not finitely many constants. */
export function listCandidatePoints(
  candidates: Candidates | null,
  { integerName, searchBounds = REAL_LINE }: SolveContext,
): Expression[] | null {
  if (!candidates?.isComplete) return null;
  const lists = candidates.roots.map(({ value }) => listMembersWithinBounds(value, integerName, searchBounds));
  return lists.includes(null) ? null : sortDistinctReals(lists.flatMap((list) => list ?? []));
}

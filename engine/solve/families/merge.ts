import type Fraction from 'fraction.js';

import { estimateValue } from '@/engine/algebra/estimate';
import { createCall, createNumber, ONE, ZERO } from '@/engine/expression/create';
import { containsKind, getInteger, getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';

import { findRationalRatio } from '../rational-ratio';

import { type Family, listIntegers } from './family';

const MAX_RESIDUE_COUNT = 200;

/** The families `anchor + unit*(offset + period*n)`, with a rational `offset` and `period` for each member. */
interface CommensurableGroup {
  readonly anchor: Expression;
  readonly unit: Expression;
  readonly members: { offset: Fraction; period: Fraction }[];
}

function addToGroup(group: CommensurableGroup, family: Family): boolean {
  const period = findRationalRatio(family.period, group.unit);
  const offset = period && findRationalRatio(subtractExpressions(family.offset, group.anchor), group.unit);
  if (period === null || offset === null) return false;
  group.members.push({ offset, period });
  return true;
}

function groupCommensurableFamilies(families: readonly Family[]): CommensurableGroup[] {
  const groups: CommensurableGroup[] = [];
  for (const family of families) {
    if (groups.some((group) => addToGroup(group, family))) continue;
    const offset = findRationalRatio(family.offset, family.period);
    groups.push({
      anchor: offset === null ? family.offset : ZERO,
      unit: family.period,
      members: [{ offset: offset ?? ZERO.value, period: ONE.value }],
    });
  }
  return groups;
}

/** Lists `count` evenly spaced points of the interval [0, 1), one of them congruent to `residue`, ascending. */
function listCoset(residue: Fraction, count: number): Fraction[] {
  const scaled = residue.mul(count);
  return listIntegers(0, count - 1).map((index) => scaled.sub(scaled.floor()).add(index).div(count));
}

/** Covers `residues` by cosets within them, always taking the smallest of those that cover the most new residues. */
function coverByCosets(residues: readonly Fraction[]): Fraction[][] {
  const allKeys = new Set(residues.map((residue) => residue.toFraction()));
  const cosets = listIntegers(1, allKeys.size).flatMap((count) =>
    residues
      .filter((residue) => residue.mul(count).lt(1))
      .map((residue) => listCoset(residue, count))
      .filter((coset) => coset.every((point) => allKeys.has(point.toFraction()))),
  );
  const uncoveredKeys = new Set(allKeys);
  const countNewResidues = (coset: Fraction[]) => coset.filter((point) => uncoveredKeys.has(point.toFraction())).length;
  const cover: Fraction[][] = [];
  while (uncoveredKeys.size > 0) {
    const bestCoset = cosets.reduce((best, coset) => (countNewResidues(coset) > countNewResidues(best) ? coset : best));
    bestCoset.forEach((point) => uncoveredKeys.delete(point.toFraction()));
    cover.push(bestCoset);
  }
  return cover;
}

function mergeMembers(members: CommensurableGroup['members']): CommensurableGroup['members'] {
  const commonPeriod = members.map(({ period }) => period).reduce((multiple, period) => multiple.lcm(period));
  const counts = members.map(({ period }) => commonPeriod.div(period).valueOf());
  if (counts.reduce((sum, count) => sum + count) > MAX_RESIDUE_COUNT) return members;
  const residues = members.flatMap(({ offset }, index) => listCoset(offset.div(commonPeriod), counts[index]));
  return coverByCosets(residues).map((coset) => ({
    offset: coset[0].mul(commonPeriod),
    period: commonPeriod.div(coset.length),
  }));
}

function reduceNumericOffset({ offset, period }: Family): Family {
  return { offset: convertToNumericOnly(createCall('mod', offset, period)) ?? offset, period };
}

/** Writes `asin(1/3)+pi+pi*n` as `asin(1/3)+pi*n`. */
function removeWholePeriods({ offset, period }: Family): Family {
  const terms = getTerms(offset).filter((term) => getInteger(divideExpressions(term, period)) === null);
  return { offset: addExpressions(...terms), period };
}

function estimateFirstNonNegativeMember({ offset, period }: Family): number {
  const [offsetValue, periodValue] = [offset, period].map((value) =>
    hasFreeVariables(value) ? NaN : estimateValue(value),
  );
  return offsetValue - periodValue * Math.floor(offsetValue / periodValue);
}

/** Writes the union of `families` with few families: `2*pi*n` and `pi+2*pi*n` become `pi*n`. */
export function mergeFamilies(families: readonly Family[]): Family[] {
  const merged = groupCommensurableFamilies(families).flatMap(({ anchor, unit, members }) =>
    mergeMembers(members).map((member) => {
      const offset = addExpressions(anchor, multiplyExpressions(createNumber(member.offset), unit));
      const family = { offset, period: multiplyExpressions(createNumber(member.period), unit) };
      return containsKind(offset, 'approximation') ? reduceNumericOffset(family) : removeWholePeriods(family);
    }),
  );
  return merged.sort(
    (left, right) => estimateFirstNonNegativeMember(left) - estimateFirstNonNegativeMember(right) || 0,
  );
}

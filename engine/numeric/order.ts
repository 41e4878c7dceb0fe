import { createCall } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { compareValues, isRealValue } from './sign';

const GROUP = { real: 0, nonReal: 1, unordered: 2 };

const findGroup = memoizeByNode((value): number => {
  if (value.kind === 'list' || value.kind === 'set' || hasFreeVariables(value)) return GROUP.unordered;
  return getInfinitySign(value) === 0 && isRealValue(value) === false ? GROUP.nonReal : GROUP.real;
});

function compareParts(name: 're' | 'im', left: Expression, right: Expression): number {
  return compareValues(createCall(name, left), createCall(name, right)) ?? 0;
}

/**
 * The order in which results are listed: real constants ascending, then the other constants by real and imaginary part.
 * Collections and values with unknowns come last and keep their order.
 */
export function compareForListing(left: Expression, right: Expression): number {
  if (left.kind === 'number' && right.kind === 'number') return left.value.compare(right.value);
  const group = findGroup(left);
  if (group !== findGroup(right) || group === GROUP.unordered) return group - findGroup(right);
  if (group === GROUP.real) return compareValues(left, right) ?? compareParts('re', left, right);
  return compareParts('re', left, right) || compareParts('im', left, right);
}

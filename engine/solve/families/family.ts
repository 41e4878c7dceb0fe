import { estimateValue } from '@/engine/algebra/estimate';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { UnsolvedError } from '@/engine/derivation/errors';
import {
  createCall,
  createDifference,
  createEquation,
  createList,
  createNumber,
  createQuotient,
  createSymbol,
} from '@/engine/expression/create';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceVariable } from '@/engine/expression/substitute';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';

/** The values `offset + period*n` for every integer `n`. */
export interface Family {
  readonly offset: Expression;
  readonly period: Expression;
}

export function buildFamilyValue({ offset, period }: Family, integerName: string): Expression {
  return addExpressions(offset, multiplyExpressions(period, createSymbol(integerName)));
}

/** Returns null unless `value` is linear in `integerName` and has no other unknown. The period is positive. */
export function readFamily(value: Expression, integerName: string): Family | null {
  const linear = getFreeVariables(value).length === 1 ? readLinear(value, integerName) : null;
  return linear && { offset: linear.offset, period: evaluateExact(createCall('abs', linear.slope)) };
}

export function getMember(value: Expression, integerName: string, index: number): Expression {
  return evaluateExact(replaceVariable(value, integerName, createNumber(index)));
}

/** Returns the index of a member of `family` that is less than one period from `point`. */
export function findNearestIndex({ offset, period }: Family, point: Expression): number {
  return Math.round(estimateValue(createQuotient(createDifference(point, offset), period)));
}

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Throws `UnsolvedError` when `integerName` is in use, because a family inside a family needs a second integer. */
export function createFamilyEquation(target: Expression, family: Family, integerName: string): RelationNode {
  if (containsVariable(createList([target, family.offset]), integerName)) throw new UnsolvedError('solveUnsolved');
  return createEquation(target, buildFamilyValue(family, integerName));
}

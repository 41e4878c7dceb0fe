import { evaluateExact } from '@/engine/algebra/exact-value';
import { readLinear } from '@/engine/algebra/patterns/polynomials';
import { findCommonUnit, invertExpression } from '@/engine/algebra/patterns/terms';
import { UnsolvedError } from '@/engine/derivation/errors';
import {
  createCall,
  createDifference,
  createEquation,
  createList,
  createNumber,
  createQuotient,
  createSymbol,
  ONE,
  ONE_HALF,
} from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceOutermost, replaceVariable } from '@/engine/expression/substitute';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { FULL_TURN, isCircularCall, listCircularCalls } from '@/engine/solve/trigonometry/angles';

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
  return Math.round(compileRealFunction(createQuotient(createDifference(point, offset), period), [])());
}

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Lists the period of each circular function of a linear expression in `variable`. */
export function listCallPeriods(expression: Expression, variable: string): Expression[] {
  return listCircularCalls(expression, variable).flatMap((call) => {
    const linear = readLinear(evaluateExact(call.args[0]), variable);
    return linear === null ? [] : evaluateExact(createQuotient(FULL_TURN, createCall('abs', linear.slope)));
  });
}

/** Returns a period of `expression` in `variable`, not always the smallest, or null when it has none that is evident. */
export function findPeriod(expression: Expression, variable: string): Expression | null {
  const periods = listCallPeriods(expression, variable);
  const remainder = replaceOutermost(expression, (node) =>
    isCircularCall(node) && readLinear(evaluateExact(node.args[0]), variable) !== null ? ONE : null,
  );
  const frequency = containsVariable(remainder, variable) ? null : findCommonUnit(periods.map(invertExpression));
  if (frequency === null) return null;
  const hasHalfPeriod = listCircularCalls(expression, variable).every((call) => isCallTo(call, 'tan', 'cot'));
  return divideExpressions(hasHalfPeriod ? ONE_HALF : ONE, frequency);
}

/** Throws `UnsolvedError` when `integerName` is in use, because a family inside a family needs a second integer. */
export function createFamilyEquation(target: Expression, family: Family, integerName: string): RelationNode {
  if (containsVariable(createList([target, family.offset]), integerName)) throw new UnsolvedError('solveUnsolved');
  return createEquation(target, buildFamilyValue(family, integerName));
}

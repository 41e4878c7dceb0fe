import { evaluateExact } from '@/engine/algebra/exact-value';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { createCall, createNumber, createSymbol, UNDEFINED } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getInfinitySign, getTerms, isCallTo } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { replaceVariable } from '@/engine/expression/substitute';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { isZeroValue } from '@/engine/numeric/sign';

import type { Bounds, DefiniteProblem } from './types';

/** One end of the interval. `direction` is the side from which the interval approaches it. */
export interface IntervalEnd {
  point: Expression;
  direction: -1 | 1;
}

export interface EndValue {
  /** Infinite or undefined when the integral diverges. */
  value: Expression;
  /** The limit that gave `value`, or null when substitution did. */
  limit: Expression | null;
}

/** Lists the upper end, then the lower end. */
export function listEnds({ lowerBound, upperBound }: Bounds): IntervalEnd[] {
  return [
    { point: upperBound, direction: -1 },
    { point: lowerBound, direction: 1 },
  ];
}

export function createEndLimit(
  expression: Expression,
  variable: string,
  { point, direction }: IntervalEnd,
): Expression {
  return createCall(
    'limit',
    expression,
    createSymbol(variable),
    point,
    createNumber(getInfinitySign(point) === 0 ? direction : 0),
  );
}

/** Finds the limit term by term, at the sample of the parameters where it depends on their signs. */
function findLimitAtSample(
  antiderivative: Expression,
  { point, direction }: IntervalEnd,
  problem: DefiniteProblem,
): Expression | null {
  const { variable, bindParameters } = problem;
  const limits = getTerms(antiderivative).map((term) => {
    const { constant, dependent } = splitConstantFactor(term, variable);
    const limit = findLimit(bindParameters(dependent), variable, bindParameters(point), direction);
    return limit && multiplyExpressions(getInfinitySign(limit) === 0 ? constant : bindParameters(constant), limit);
  });
  if (!limits.every((limit) => limit !== null)) return null;
  return limits.filter((limit) => !isFiniteValue(limit)).length > 1 ? null : addExpressions(...limits);
}

export function isFiniteValue(value: Expression): boolean {
  return value.kind !== 'undefined' && !containsConstant(value, 'inf');
}

export function evaluateAtEnd(antiderivative: Expression, end: IntervalEnd, problem: DefiniteProblem): EndValue | null {
  const { variable } = problem;
  const substituted = replaceVariable(antiderivative, variable, end.point);
  const isAtJump = containsNode(substituted, (node) => isCallTo(node, 'acot') && isZeroValue(node.args[0]) === true);
  const directValue = containsConstant(substituted, 'inf') || isAtJump ? UNDEFINED : evaluateExact(substituted);
  if (isFiniteValue(evaluateExact(problem.bindParameters(directValue))) && !hasPowerOfZero(directValue))
    return { value: directValue, limit: null };
  const limit = createEndLimit(antiderivative, variable, end);
  const value =
    findLimit(antiderivative, variable, end.point, end.direction) ??
    (hasFreeVariables(limit) ? findLimitAtSample(antiderivative, end, problem) : null);
  return value && { value, limit };
}

/** True for `0^n`, whose value depends on the sign of a parameter. */
function hasPowerOfZero(value: Expression): boolean {
  return containsNode(value, (node) => node.kind === 'power' && equalsNumber(node.base, 0));
}

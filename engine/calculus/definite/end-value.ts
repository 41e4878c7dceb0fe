import { extractCommonFactor } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { findLimit } from '@/engine/calculus/limit/find-limit';
import { createLimit } from '@/engine/calculus/limit/steps';
import { isFiniteValue } from '@/engine/calculus/values';
import { createSum } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInfinitySign,
  getTerms,
  isCallTo,
} from '@/engine/expression/inspect';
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

/** Returns the value at `point`, or null when `expression` is not continuous there. */
function evaluateDirectly(
  expression: Expression,
  point: Expression,
  { variable, bindParameters }: DefiniteProblem,
): Expression | null {
  const substituted = replaceVariable(expression, variable, point);
  const isAtJump = containsNode(substituted, (node) => isCallTo(node, 'acot') && isZeroValue(node.args[0]) === true);
  if (isAtJump || containsConstant(substituted, 'inf')) return null;
  const value = evaluateExact(substituted);
  return isFiniteValue(evaluateExact(bindParameters(value))) && !hasPowerOfZero(value) ? value : null;
}

/** Turns `p*ln(u)+q*ln(u)`, a difference of infinities, into one product with a factored coefficient. */
function factorOutLogarithm(sum: Expression): Expression {
  const { commonFactor } = extractCommonFactor(getTerms(sum));
  return getFactors(commonFactor).some((factor) => isCallTo(factor, 'ln')) ? factorToProduct(sum) : sum;
}

/** Substitutes into the terms that are continuous at the end, and takes the limit of the others. */
export function evaluateAtEnd(antiderivative: Expression, end: IntervalEnd, problem: DefiniteProblem): EndValue | null {
  const { variable } = problem;
  const terms = getTerms(antiderivative);
  const values = terms.map((term) => evaluateDirectly(term, end.point, problem));
  const regularValue = addExpressions(...values.filter((value) => value !== null));
  const limit = createLimit(antiderivative, { variable, ...end });
  if (!values.includes(null)) {
    const isImproper = evaluateExact(replaceVariable(problem.integrand, variable, end.point)).kind === 'undefined';
    return { value: regularValue, limit: isImproper ? limit : null };
  }
  const singularPart = createSum(...terms.filter((_, index) => values[index] === null));
  const singularValue =
    findLimit(factorOutLogarithm(singularPart), variable, end.point, end.direction) ??
    (hasFreeVariables(limit) ? findLimitAtSample(singularPart, end, problem) : null);
  return singularValue && { value: addExpressions(regularValue, singularValue), limit };
}

/** True for `0^n`, whose value depends on the sign of a parameter. */
function hasPowerOfZero(value: Expression): boolean {
  return containsNode(value, (node) => node.kind === 'power' && equalsNumber(node.base, 0));
}

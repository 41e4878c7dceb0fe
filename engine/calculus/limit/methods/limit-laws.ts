import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import type { BuiltinName } from '@/engine/builtins/functions';
import { hasNoJumpAtArguments } from '@/engine/calculus/continuity';
import { evaluateFiniteValue, getValueSign } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { HALF_PI } from '@/engine/expression/angle-units';
import { createNumber, INFINITY, NEGATIVE_INFINITY, NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getFactors, getInfinitySign } from '@/engine/expression/inspect';
import { multiplyExpressions, negateExpression, subtractExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { findEventualSign } from '../eventual-sign';
import { createLimitEquation, summarizeLimit } from '../steps';
import type { LimitSearch } from '../types';

/** Each function's limits at `-inf` and at `inf`; null where the function is not real. */
const END_BEHAVIOR: Partial<Record<BuiltinName, [Expression | null, Expression]>> = {
  ln: [null, INFINITY],
  abs: [INFINITY, INFINITY],
  sign: [NEGATIVE_ONE, ONE],
  floor: [NEGATIVE_INFINITY, INFINITY],
  ceil: [NEGATIVE_INFINITY, INFINITY],
  factorial: [null, INFINITY],
  atan: [negateExpression(HALF_PI), HALF_PI],
  asec: [HALF_PI, HALF_PI],
  acsc: [ZERO, ZERO],
  sinh: [NEGATIVE_INFINITY, INFINITY],
  cosh: [INFINITY, INFINITY],
  tanh: [NEGATIVE_ONE, ONE],
  coth: [NEGATIVE_ONE, ONE],
  sech: [ZERO, ZERO],
  csch: [ZERO, ZERO],
  asinh: [NEGATIVE_INFINITY, INFINITY],
  acosh: [null, INFINITY],
};

function isInfinite(value: Expression): boolean {
  return getInfinitySign(value) !== 0;
}

function addInfiniteValues(values: readonly Expression[]): Expression | null {
  const [firstInfinity, ...otherInfinities] = values.filter(isInfinite);
  const isDeterminate = otherInfinities.every((value) => getInfinitySign(value) === getInfinitySign(firstInfinity));
  return isDeterminate && !values.some((value) => containsConstant(value, 'i')) ? firstInfinity : null;
}

function multiplyInfiniteValues(values: readonly Expression[]): Expression | null {
  const sign = values.reduce((product, value) => product * (getValueSign(value) ?? 0), 1);
  return sign === 0 ? null : multiplyExpressions(createNumber(sign), INFINITY);
}

/** Handles a base that tends to 0 or an infinity, and an exponent that tends to an infinity. */
function raiseExtremeValues(
  power: PowerNode,
  [base, exponent]: readonly Expression[],
  search: LimitSearch,
): Expression | null {
  const baseSign = getValueSign(base);
  const exponentSign = getValueSign(exponent);
  if (baseSign === null || !exponentSign) return null;
  const magnitudeComparison = isInfinite(base)
    ? 1
    : getValueSign(subtractExpressions(multiplyExpressions(createNumber(baseSign), base), ONE));
  if (!magnitudeComparison) return null;
  if (magnitudeComparison !== exponentSign) return ZERO;
  const sign = findEventualSign(power, search);
  return sign === null ? null : multiplyExpressions(createNumber(sign), INFINITY);
}

/** Returns null for an indeterminate form. */
function combineValues(expression: Expression, values: readonly Expression[], search: LimitSearch): Expression | null {
  const hasInfiniteValue = values.some(isInfinite);
  if (expression.kind === 'power' && (hasInfiniteValue || equalsNumber(values[0], 0)))
    return raiseExtremeValues(expression, values, search);
  const combined = mapChildren(expression, (_, index) => values[index]);
  if (combined.kind === 'call') {
    if (hasInfiniteValue) return END_BEHAVIOR[combined.name]?.[getInfinitySign(values[0]) > 0 ? 1 : 0] ?? null;
    if (combined.name === 'ln' && equalsNumber(values[0], 0)) return NEGATIVE_INFINITY;
    if (!hasNoJumpAtArguments(combined)) return null;
  }
  if (!hasInfiniteValue) return evaluateFiniteValue(combined);
  return expression.kind === 'sum' ? addInfiniteValues(values) : multiplyInfiniteValues(values);
}

function selectProductRule(product: Expression, variable: string): RuleId {
  if (getFactors(product).filter((factor) => containsVariable(factor, variable)).length === 1)
    return 'limitOfConstantMultiple';
  const { numerator, denominator } = splitQuotient(product);
  return [numerator, denominator].every((part) => containsVariable(part, variable))
    ? 'limitOfQuotient'
    : 'limitOfProduct';
}

function selectRule(expression: Expression, [firstValue]: readonly Expression[], result: Expression): RuleId {
  if (expression.kind === 'sum') return 'limitOfSum';
  if (expression.kind !== 'power') return 'limitOfFunction';
  if (isInfinite(firstValue) && equalsNumber(result, 0)) return 'limitOverUnbounded';
  if (!equalsNumber(firstValue, 0) || !isInfinite(result)) return 'limitOfPower';
  return getInfinitySign(result) > 0 ? 'limitOverSmallPositive' : 'limitOverSmallNegative';
}

/** Recognizing this form early saves the search for the sign of its denominator. */
function isZeroOverZero(expression: Expression, search: LimitSearch): boolean {
  const { numerator, denominator } = splitQuotient(expression);
  return [denominator, numerator].every((part) => equalsNumber(search.findValue(part) ?? ONE, 0));
}

/** The limit of a sum, product, power or composition is that operation on the limits, unless it is indeterminate. */
export function applyLimitLaws(expression: Expression, search: LimitSearch): Derivation | null {
  if (isZeroOverZero(expression, search)) return null;
  const parts = getChildren(expression);
  const derivations: Derivation[] = [];
  for (const part of parts) {
    const derivation = search.deriveLimit(part);
    if (derivation === null || derivation.result.kind === 'undefined') return null;
    derivations.push(derivation);
  }
  const values = derivations.map((derivation) => derivation.result);
  const result = combineValues(expression, values, search);
  if (result === null) return null;
  const { variable } = search.approach;
  // That a linear function is unbounded at an infinity needs no step.
  const substeps = parts.flatMap((part, index) =>
    part.kind === 'symbol' || (isInfinite(values[index]) && readLinear(part, variable) !== null)
      ? []
      : summarizeLimit(part, search.approach, derivations[index]),
  );
  const ruleId =
    expression.kind === 'product' ? selectProductRule(expression, variable) : selectRule(expression, values, result);
  return {
    result,
    steps: [createStep(ruleId, createLimitEquation(expression, search.approach, result), { substeps })],
  };
}

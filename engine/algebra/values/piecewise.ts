/** `abs`, `sign`, rounding, `min` and `max`. A call stays unevaluated when the sign test that it needs is undecided. */
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  ONE,
  ONE_HALF,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInfinitySign,
  getInteger,
  getTerms,
  hasNegativeCoefficient,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { partitionFactors } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { CallNode, Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { compareValues, computeFloor, computeSign } from '@/engine/numeric/sign';

import { isTooLongToSplit, readPolarForm, splitComplexParts } from '../complex-parts';
import { isNonNegative } from '../non-negative';
import { createRewrite, type Rewrite } from '../steps/rewrite';

function rewriteSymbolicAbsoluteValue(argument: Expression): Rewrite | null {
  if (isNonNegative(argument)) return createRewrite('takeAbsoluteValue', argument);
  const negation = negateExpression(argument);
  if (isNonNegative(negation)) return createRewrite('takeAbsoluteValue', negation);
  if (getTerms(argument).every(hasNegativeCoefficient))
    return createRewrite('useEvenFunction', createCall('abs', negation));
  if (argument.kind === 'power' && equalsNumber(argument.exponent, -1))
    return createRewrite('takeAbsoluteValue', createQuotient(ONE, createCall('abs', argument.base)));
  const [knownPart, otherPart] = partitionFactors(argument, isNonNegative);
  if (equalsNumber(knownPart, 1)) return null;
  return createRewrite('takeAbsoluteValue', createProduct(...getFactors(knownPart), createCall('abs', otherPart)));
}

export function rewriteAbsoluteValue({ args: [argument] }: CallNode): Rewrite | null {
  const parts = splitComplexParts(argument);
  if (parts === null) return null;
  const polarForm = readPolarForm(argument);
  if (polarForm !== null) return createRewrite('takeModulus', createCall('abs', polarForm.scale));
  if (!equalsNumber(parts.imaginary, 0))
    return createRewrite(
      'takeModulus',
      createCall('sqrt', createSum(createPower(parts.real, TWO), createPower(parts.imaginary, TWO))),
    );
  if (hasFreeVariables(argument)) return rewriteSymbolicAbsoluteValue(parts.real);
  const sign = computeSign(argument);
  return sign === null
    ? null
    : createRewrite('takeAbsoluteValue', addExpressions(multiplyExpressions(createNumber(sign), argument)));
}

export function rewriteSign({ args: [argument] }: CallNode): Rewrite | null {
  if (hasFreeVariables(argument)) return null;
  const sign = computeSign(argument);
  if (sign !== null) return createRewrite('takeSign', createNumber(sign));
  return containsConstant(argument, 'i') && !isTooLongToSplit(argument)
    ? createRewrite('takeSign', createQuotient(argument, createCall('abs', argument)))
    : null;
}

function computeCeiling(value: Expression): bigint | null {
  const floor = computeFloor(negateExpression(value));
  return floor === null ? null : -floor;
}

/** Halves go away from zero. */
function computeNearestInteger(value: Expression): bigint | null {
  const nearest = computeFloor(addExpressions(value, ONE_HALF));
  return nearest === null || nearest > 0n ? nearest : computeCeiling(subtractExpressions(value, ONE_HALF));
}

const ROUNDING_MODES = {
  floor: { ruleId: 'roundDown', computeInteger: computeFloor },
  ceil: { ruleId: 'roundUp', computeInteger: computeCeiling },
  round: { ruleId: 'roundToNearest', computeInteger: computeNearestInteger },
} as const;

export function rewriteRounding({
  name,
  args: [argument, digitCount = ZERO],
}: CallNode & { name: keyof typeof ROUNDING_MODES }): Rewrite | null {
  const { ruleId, computeInteger } = ROUNDING_MODES[name];
  if (getInfinitySign(argument) !== 0) return createRewrite(ruleId, argument);
  if (hasFreeVariables(argument) || getInteger(digitCount) === null) return null;
  const scale = raiseToPower(createNumber(10), digitCount);
  const integer = computeInteger(multiplyExpressions(argument, scale));
  return integer === null ? null : createRewrite(ruleId, divideExpressions(createNumber(integer), scale));
}

export function rewriteExtremum(call: CallNode): Rewrite | null {
  let [extremum] = call.args;
  for (const value of call.args) {
    if (areIdentical(value, extremum)) continue;
    const comparison = hasFreeVariables(call) ? null : compareValues(value, extremum);
    if (comparison === null) return null;
    if (comparison === (call.name === 'min' ? -1 : 1)) extremum = value;
  }
  return createRewrite(call.name === 'min' ? 'takeMinimum' : 'takeMaximum', extremum);
}

/** Known values of the inverse circular and inverse hyperbolic functions. `acot(x)` is `atan(1/x)`. */
import { HALF_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createDifference,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  IMAGINARY_UNIT,
  INFINITY,
  ONE,
  ONE_HALF,
  PI,
  TWO,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getInfinitySign,
  getTerms,
  hasNegativeCoefficient,
  isCallTo,
  splitCoefficient,
} from '@/engine/expression/inspect';
import { multiplyExpressions, negateExpression, subtractExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';
import { computeFloor, computeSign } from '@/engine/numeric/sign';

import { splitComplexParts } from '../complex-parts';
import { estimateValue, findNearbyRational } from '../estimate';
import { isNumericConstant, isRadicalNumber } from '../expression-kinds';
import { createRewrite, type Rewrite } from '../steps/rewrite';
import { COFUNCTIONS, FORWARD_FUNCTIONS, RECIPROCAL_FUNCTIONS } from '../trigonometry/ratios';

import type { Evaluator } from './types';

const RECIPROCAL_INVERSES = { asec: 'acos', acsc: 'asin', acot: 'atan' } as const;
const PRINCIPAL_ANGLE_RULES = { asin: 'findArcsine', acos: 'findArccosine', atan: 'findArctangent' } as const;
/** Every angle with a listed value is a multiple of π divided by this. */
const SPECIAL_ANGLE_DIVISOR = 120;
const SPECIAL_ANGLE_TOLERANCE = 1e-6;

type InverseCall = CallNode & { name: keyof typeof PRINCIPAL_ANGLE_RULES };
type InverseHyperbolicCall = CallNode & { name: 'asinh' | 'acosh' | 'atanh' };

/** Estimates the angle in floating point, and then proves that its function value is the argument. */
function findSpecialAngle(call: InverseCall, evaluate: Evaluator): Expression | null {
  if (!isRadicalNumber(call.args[0])) return null;
  const piCoefficient = findNearbyRational(
    estimateValue(call) / Math.PI,
    SPECIAL_ANGLE_DIVISOR,
    SPECIAL_ANGLE_TOLERANCE,
  );
  if (piCoefficient === null) return null;
  const angle = multiplyExpressions(piCoefficient, PI);
  const difference = evaluate(createDifference(createCall(FORWARD_FUNCTIONS[call.name], angle), call.args[0]));
  return isRadicalNumber(difference) && computeSign(difference) === 0 ? angle : null;
}

/** Returns the angle in the range of `name` at which the forward function has the same value as at `angle`. */
function reduceToPrincipalRange(name: InverseCall['name'], angle: Expression, evaluate: Evaluator): Expression | null {
  const halfTurnCount = computeFloor(evaluate(createSum(createQuotient(angle, PI), name === 'acos' ? ZERO : ONE_HALF)));
  if (halfTurnCount === null) return null;
  const remainder = subtractExpressions(angle, multiplyExpressions(createNumber(halfTurnCount), PI));
  if (name === 'atan' || halfTurnCount % 2n === 0n) return remainder;
  return subtractExpressions(name === 'acos' ? PI : ZERO, remainder);
}

function findPrincipalAngle({ name, args: [argument] }: InverseCall, evaluate: Evaluator): Expression | null {
  const isNegated = name === 'acos' && hasNegativeCoefficient(argument);
  const forwardCall = isNegated ? negateExpression(argument) : argument;
  const forwardName = FORWARD_FUNCTIONS[name];
  if (!isCallTo(forwardCall, forwardName, COFUNCTIONS[forwardName])) return null;
  const [innerAngle] = forwardCall.args;
  const angle = forwardCall.name === forwardName ? innerAngle : subtractExpressions(HALF_PI, innerAngle);
  return reduceToPrincipalRange(name, isNegated ? subtractExpressions(PI, angle) : angle, evaluate);
}

function rewriteNegativeArgument({ name, args: [argument] }: CallNode): Rewrite | null {
  if (name === 'acos' || name === 'acosh' || !getTerms(argument).every(hasNegativeCoefficient)) return null;
  return createRewrite('useOddFunction', createNegation(createCall(name, negateExpression(argument))));
}

function isImaginary(value: Expression): boolean {
  const parts = splitComplexParts(value);
  return parts !== null && equalsNumber(parts.real, 0) && !equalsNumber(parts.imaginary, 0);
}

function hasRationalParts(value: Expression): boolean {
  const parts = splitComplexParts(value);
  return parts?.real.kind === 'number' && parts.imaginary.kind === 'number';
}

function hasMagnitudeAboveOne(value: Expression): boolean {
  return (
    !containsConstant(value, 'i') && computeSign(subtractExpressions(multiplyExpressions(value, value), ONE)) === 1
  );
}

/** Applies asin(z) = -i*asinh(i*z) and atan(z) = -i*atanh(i*z) where the result has a short form a+bi. */
function rewriteNonRealAngle({ name, args: [argument] }: InverseCall): Rewrite | null {
  const hasShortForm =
    isImaginary(argument) ||
    (name === 'atan' ? containsConstant(argument, 'i') && hasRationalParts(argument) : hasMagnitudeAboveOne(argument));
  if (!hasShortForm) return null;
  const hyperbolicCall = createCall(name === 'atan' ? 'atanh' : 'asinh', multiplyExpressions(argument, IMAGINARY_UNIT));
  const product = createProduct(IMAGINARY_UNIT, hyperbolicCall);
  return createRewrite('useComplexInverse', name === 'acos' ? createSum(HALF_PI, product) : createNegation(product));
}

export function rewriteInverseCircular(call: InverseCall, evaluate: Evaluator): Rewrite | null {
  const [argument] = call.args;
  const infinitySign = getInfinitySign(argument);
  if (infinitySign !== 0)
    return createRewrite(
      'useKnownValue',
      call.name === 'atan' ? multiplyExpressions(createNumber(infinitySign), HALF_PI) : UNDEFINED,
    );
  if (!isNumericConstant(argument)) return rewriteNegativeArgument(call);
  const angle = findSpecialAngle(call, evaluate) ?? findPrincipalAngle(call, evaluate);
  if (angle !== null) return createRewrite(PRINCIPAL_ANGLE_RULES[call.name], angle);
  return rewriteNegativeArgument(call) ?? rewriteNonRealAngle(call);
}

export function rewriteInverseReciprocal({
  name,
  args: [argument],
}: CallNode & { name: keyof typeof RECIPROCAL_INVERSES }): Rewrite | null {
  if (name === 'acot' && equalsNumber(argument, 0)) return createRewrite('useKnownValue', HALF_PI);
  if (!isNumericConstant(argument) && getInfinitySign(argument) === 0) return null;
  return createRewrite('useReciprocalFunction', createCall(RECIPROCAL_INVERSES[name], invertRatio(argument)));
}

/** Returns the reciprocal, with `1/sec(a)` written as `cos(a)` so that the inverse function can cancel it. */
function invertRatio(value: Expression): Expression {
  const { coefficient, rest } = splitCoefficient(value);
  if (!isCallTo(rest, 'sec', 'csc', 'cot', 'tan')) return createQuotient(ONE, value);
  return multiplyExpressions(
    createNumber(coefficient.inverse()),
    createCall(RECIPROCAL_FUNCTIONS[rest.name], rest.args[0]),
  );
}

/** Returns the raw principal value of `call` as a logarithm. An argument with unknowns is in the real domain. */
export function writeWithLogarithm({ name, args: [argument] }: InverseHyperbolicCall): Expression {
  const square = createPower(argument, TWO);
  if (name === 'asinh') return createCall('ln', createSum(argument, createCall('sqrt', createSum(square, ONE))));
  const isOutsideUnitInterval = isNumericConstant(argument) && hasMagnitudeAboveOne(argument);
  if (name === 'acosh') {
    const root = createCall('sqrt', createDifference(square, ONE));
    const isBelowNegativeOne = isOutsideUnitInterval && computeSign(argument) === -1;
    return createCall('ln', isBelowNegativeOne ? createDifference(argument, root) : createSum(argument, root));
  }
  const [sum, difference] = [createSum(ONE, argument), createDifference(ONE, argument)];
  const logarithm =
    isOutsideUnitInterval || containsConstant(argument, 'i')
      ? createDifference(createCall('ln', sum), createCall('ln', difference))
      : createCall('ln', createQuotient(sum, difference));
  return createQuotient(logarithm, TWO);
}

export function rewriteInverseHyperbolic(call: InverseHyperbolicCall): Rewrite | null {
  const {
    name,
    args: [argument],
  } = call;
  const reflection = rewriteNegativeArgument(call);
  if (reflection !== null) return reflection;
  if (getInfinitySign(argument) !== 0)
    return createRewrite('useKnownValue', name === 'atanh' || hasNegativeCoefficient(argument) ? UNDEFINED : INFINITY);
  const isReal = !containsConstant(argument, 'i');
  if (isReal && isCallTo(argument, FORWARD_FUNCTIONS[name]))
    return createRewrite(
      'cancelInverseFunctions',
      name === 'acosh' ? createCall('abs', argument.args[0]) : argument.args[0],
    );
  const hasShortForm =
    isReal || (name === 'atanh' && hasRationalParts(argument)) || (name !== 'acosh' && isImaginary(argument));
  return isNumericConstant(argument) && hasShortForm
    ? createRewrite('useLogarithmicForm', writeWithLogarithm(call))
    : null;
}

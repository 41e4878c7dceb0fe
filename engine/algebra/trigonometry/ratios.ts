/** The definitions that the circular and the hyperbolic functions share. */
import { isNameIn } from '@/engine/builtins/functions';
import {
  createCall,
  createDifference,
  createNegation,
  createPower,
  createSum,
  E,
  ONE,
  TWO,
} from '@/engine/expression/create';
import { negateExpression } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';

import { createFraction } from '../product-form';

export const CIRCULAR_FAMILY = {
  sine: 'sin',
  cosine: 'cos',
  tangent: 'tan',
  cotangent: 'cot',
  secant: 'sec',
  cosecant: 'csc',
} as const;
export const HYPERBOLIC_FAMILY = {
  sine: 'sinh',
  cosine: 'cosh',
  tangent: 'tanh',
  cotangent: 'coth',
  secant: 'sech',
  cosecant: 'csch',
} as const;

export type RatioFamily = typeof CIRCULAR_FAMILY | typeof HYPERBOLIC_FAMILY;
export type RatioName = RatioFamily[keyof RatioFamily];
export type RatioCall = CallNode & { name: RatioName };
export type CircularCall = CallNode & { name: (typeof CIRCULAR_FAMILY)[keyof RatioFamily] };
export type Triangle = Readonly<Record<'opposite' | 'adjacent' | 'hypotenuse', Expression>>;

const RATIO_SIDES: Record<RatioName, readonly [numerator: keyof Triangle, denominator: keyof Triangle]> = {
  sin: ['opposite', 'hypotenuse'],
  cos: ['adjacent', 'hypotenuse'],
  tan: ['opposite', 'adjacent'],
  cot: ['adjacent', 'opposite'],
  sec: ['hypotenuse', 'adjacent'],
  csc: ['hypotenuse', 'opposite'],
  sinh: ['opposite', 'hypotenuse'],
  cosh: ['adjacent', 'hypotenuse'],
  tanh: ['opposite', 'adjacent'],
  coth: ['adjacent', 'opposite'],
  sech: ['hypotenuse', 'adjacent'],
  csch: ['hypotenuse', 'opposite'],
};

export const COFUNCTIONS = { sin: 'cos', cos: 'sin', tan: 'cot', cot: 'tan', sec: 'csc', csc: 'sec' } as const;
export const RECIPROCAL_FUNCTIONS = { tan: 'cot', cot: 'tan', sec: 'cos', csc: 'sin' } as const;

/** The function that each inverse function inverts. */
export const FORWARD_FUNCTIONS = {
  asin: 'sin',
  acos: 'cos',
  atan: 'tan',
  acot: 'cot',
  asec: 'sec',
  acsc: 'csc',
  asinh: 'sinh',
  acosh: 'cosh',
  atanh: 'tanh',
} as const;

export function isRatioCall(expression: Expression): expression is RatioCall {
  return expression.kind === 'call' && isNameIn(RATIO_SIDES, expression.name);
}

export function getRatioFamily(name: RatioName): RatioFamily {
  return name.endsWith('h') ? HYPERBOLIC_FAMILY : CIRCULAR_FAMILY;
}

export function isCircularCall(expression: Expression): expression is CircularCall {
  return isRatioCall(expression) && getRatioFamily(expression.name) === CIRCULAR_FAMILY;
}

export function isHyperbolicCall(expression: Expression): expression is RatioCall {
  return isRatioCall(expression) && getRatioFamily(expression.name) === HYPERBOLIC_FAMILY;
}

export function isOddRatio(name: RatioName): boolean {
  return RATIO_SIDES[name].includes('opposite');
}

/** Returns the raw quotient of the two sides of `triangle` that define `name`. */
export function createSideRatio(name: RatioName, triangle: Triangle): Expression {
  const [numerator, denominator] = RATIO_SIDES[name].map((side) => triangle[side]);
  return createFraction(numerator, denominator);
}

/** Returns the raw form of `call` in sines and cosines. */
export function writeWithSineAndCosine({ name, args: [angle] }: RatioCall): Expression {
  const { sine, cosine } = getRatioFamily(name);
  return createSideRatio(name, {
    opposite: createCall(sine, angle),
    adjacent: createCall(cosine, angle),
    hypotenuse: ONE,
  });
}

/** Returns the raw form of the hyperbolic `call` in powers of `e`. */
export function writeWithExponentials({ name, args: [argument] }: RatioCall): Expression {
  const [exponential, reciprocal] = [argument, negateExpression(argument)].map((exponent) => createPower(E, exponent));
  return createSideRatio(name, {
    opposite: createDifference(exponential, reciprocal),
    adjacent: createSum(exponential, reciprocal),
    hypotenuse: TWO,
  });
}

/** Returns the raw form of `call` with the opposite angle. */
export function reflectAngle({ name, args: [angle] }: RatioCall): Expression {
  const reflection = createCall(name, negateExpression(angle));
  return isOddRatio(name) ? createNegation(reflection) : reflection;
}

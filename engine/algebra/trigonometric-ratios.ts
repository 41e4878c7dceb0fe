/** The definitions and addition formulas that the circular and the hyperbolic functions share. */
import { isNameIn } from '@/engine/builtins/functions';
import {
  createCall,
  createDifference,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createSum,
  ONE,
  TWO,
} from '@/engine/expression/create';
import type { CallNode, Expression } from '@/engine/expression/types';

import { listPartialProducts } from './distribute';
import { createFraction } from './product-form';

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

function createCosineOfSum(family: RatioFamily, cosineProduct: Expression, sineProduct: Expression): Expression {
  return family === CIRCULAR_FAMILY
    ? createDifference(cosineProduct, sineProduct)
    : createSum(cosineProduct, sineProduct);
}

/** Returns the raw form of `name(first+second)` by the addition formulas for the sine and the cosine. */
export function applyAngleAddition(name: RatioName, first: Expression, second: Expression): Expression {
  const family = getRatioFamily(name);
  const [firstSine, secondSine] = [first, second].map((angle) => createCall(family.sine, angle));
  const [firstCosine, secondCosine] = [first, second].map((angle) => createCall(family.cosine, angle));
  return createSideRatio(name, {
    opposite: createSum(createProduct(firstSine, secondCosine), createProduct(firstCosine, secondSine)),
    adjacent: createCosineOfSum(family, createProduct(firstCosine, secondCosine), createProduct(firstSine, secondSine)),
    hypotenuse: ONE,
  });
}

/** Returns the raw form of `name(2*angle)` by the double-angle formulas for the sine and the cosine. */
export function applyDoubleAngle(name: RatioName, angle: Expression): Expression {
  const family = getRatioFamily(name);
  const [sine, cosine] = [createCall(family.sine, angle), createCall(family.cosine, angle)];
  return createSideRatio(name, {
    opposite: createProduct(TWO, sine, cosine),
    adjacent: createCosineOfSum(family, createPower(cosine, TWO), createPower(sine, TWO)),
    hypotenuse: ONE,
  });
}

/** Returns the raw form of `name(multiple*angle)` from the odd and the even terms of (cos+i*sin)^multiple. */
export function applyMultipleAngle(name: RatioName, angle: Expression, multiple: bigint): Expression {
  const family = getRatioFamily(name);
  const binomial = createSum(createCall(family.cosine, angle), createCall(family.sine, angle));
  const terms = listPartialProducts([createPower(binomial, createNumber(multiple))]).map((factors, index) =>
    family === CIRCULAR_FAMILY && index % 4 >= 2
      ? createNegation(createProduct(...factors))
      : createProduct(...factors),
  );
  return createSideRatio(name, {
    opposite: createSum(...terms.filter((_, index) => index % 2 === 1)),
    adjacent: createSum(...terms.filter((_, index) => index % 2 === 0)),
    hypotenuse: ONE,
  });
}

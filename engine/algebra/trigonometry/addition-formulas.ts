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
import type { Expression } from '@/engine/expression/types';

import { listPartialProducts } from '../polynomial/distribute';

import { CIRCULAR_FAMILY, createSideRatio, getRatioFamily, type RatioFamily, type RatioName } from './ratios';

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

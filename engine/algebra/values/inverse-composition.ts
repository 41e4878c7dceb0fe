/** Circular and hyperbolic functions of their inverses, such as `cos(asin(x))` and `sin(2*atan(3/4))`. */
import {
  createCall,
  createDifference,
  createPower,
  createQuotient,
  createSum,
  ONE,
  ONE_HALF,
  TWO,
} from '@/engine/expression/create';
import { containsConstant, getTerms, isCallTo, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

import { isNumericConstant } from '../expression-kinds';
import { createRewrite, type Rewrite } from '../steps/rewrite';
import { applyAngleAddition, applyDoubleAngle } from '../trigonometry/addition-formulas';
import {
  CIRCULAR_FAMILY,
  createSideRatio,
  getRatioFamily,
  type RatioCall,
  type RatioName,
  type Triangle,
} from '../trigonometry/ratios';
import { getPiCoefficient } from '../trigonometry/special-angles';

const MAX_ANGLE_MULTIPLE = 8n;
const MAX_ANGLE_TERM_COUNT = 4;

function isInverseInFamily(angle: Expression, name: RatioName): angle is CallNode {
  return getRatioFamily(name) === CIRCULAR_FAMILY
    ? isCallTo(angle, 'asin', 'acos', 'atan', 'acsc', 'asec', 'acot')
    : isCallTo(angle, 'asinh', 'acosh', 'atanh');
}

/** Returns the sides whose ratios are the functions of the angle `inverse`. */
function buildTriangle({ name, args: [argument] }: CallNode): Triangle {
  const side = ['acsc', 'asec', 'acot'].includes(name) ? createQuotient(ONE, argument) : argument;
  const square = createPower(side, TWO);
  const rootOfDifference = createCall('sqrt', createDifference(ONE, square));
  const rootOfSum = createCall('sqrt', createSum(ONE, square));
  switch (name) {
    case 'asin':
    case 'acsc':
      return { opposite: side, adjacent: rootOfDifference, hypotenuse: ONE };
    case 'acos':
    case 'asec':
      return { opposite: rootOfDifference, adjacent: side, hypotenuse: ONE };
    case 'asinh':
      return { opposite: side, adjacent: rootOfSum, hypotenuse: ONE };
    case 'acosh':
      return { opposite: createCall('sqrt', createDifference(square, ONE)), adjacent: side, hypotenuse: ONE };
    case 'atanh':
      return { opposite: side, adjacent: ONE, hypotenuse: rootOfDifference };
    default:
      return { opposite: side, adjacent: ONE, hypotenuse: rootOfSum };
  }
}

/** `wholeAngle` must lie in (0, π], where the sine and the cosine of its half are not negative. */
function applyHalfAngle(name: RatioName, wholeAngle: Expression): Expression {
  const cosine = createCall('cos', wholeAngle);
  return createSideRatio(name, {
    opposite: createCall('sqrt', createQuotient(createDifference(ONE, cosine), TWO)),
    adjacent: createCall('sqrt', createQuotient(createSum(ONE, cosine), TWO)),
    hypotenuse: ONE,
  });
}

function isMultipleOfInverse(term: Expression, name: RatioName): boolean {
  const { coefficient, rest } = splitCoefficient(term);
  return isInverseInFamily(rest, name) && coefficient.d === 1n && coefficient.n <= MAX_ANGLE_MULTIPLE;
}

function isMultipleOfFifteenDegrees(term: Expression): boolean {
  return getPiCoefficient(term)?.mul(12).d === 1n;
}

export function rewriteRatioOfInverse({ name, args: [angle] }: RatioCall): Rewrite | null {
  const isCircular = getRatioFamily(name) === CIRCULAR_FAMILY;
  const { coefficient, rest } = splitCoefficient(angle);
  // For a non-real z, sinh(acosh(z)) and sqrt(z^2-1) can differ in sign.
  if (isCallTo(rest, 'acosh') && containsConstant(rest, 'i') && name !== 'cosh') return null;
  if (isInverseInFamily(angle, name))
    return createRewrite(
      isCircular ? 'useRightTriangle' : 'useHyperbolicIdentity',
      createSideRatio(name, buildTriangle(angle)),
    );
  if (isMultipleOfInverse(angle, name)) {
    return coefficient.n % 2n === 0n
      ? createRewrite('useDoubleAngle', applyDoubleAngle(name, divideExpressions(angle, TWO)))
      : createRewrite('useAngleAddition', applyAngleAddition(name, subtractExpressions(angle, rest), rest));
  }
  if (!isCircular || !isNumericConstant(angle)) return null;
  if (coefficient.equals(ONE_HALF.value) && isInverseInFamily(rest, name) && computeSign(rest) === 1)
    return createRewrite('useHalfAngle', applyHalfAngle(name, rest));

  const terms = getTerms(angle);
  if (terms.length < 2 || terms.length > MAX_ANGLE_TERM_COUNT) return null;
  if (!terms.every((term) => isMultipleOfInverse(term, name) || isMultipleOfFifteenDegrees(term))) return null;
  return createRewrite('useAngleAddition', applyAngleAddition(name, terms[0], createSum(...terms.slice(1))));
}

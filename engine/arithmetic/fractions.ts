/** The lines of one operation on rationals. The last line of each list is the one that the work continues from. */
import { getCommonDenominator } from '@/engine/algebra/common-factor';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import { createNumber, createPower, createProduct, createQuotient, createSum, ONE } from '@/engine/expression/create';
import { equalsNumber, hasNegativeCoefficient } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import type { Expression, NumberNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

function isFraction({ value }: NumberNode): boolean {
  return value.d !== 1n;
}

function createNumerator({ value }: NumberNode): NumberNode {
  return createNumber(getNumerator(value));
}

export function getSumRule(terms: readonly Expression[]): RuleId {
  const signs = terms.slice(1).map(hasNegativeCoefficient);
  if (signs.includes(true) && signs.includes(false)) return 'addAndSubtractNumbers';
  return signs[0] ? 'subtractNumbers' : 'addNumbers';
}

export function explainNumberSum(terms: readonly NumberNode[], sum: Expression): Rewrite[] {
  if (!terms.some(isFraction) || terms.filter(({ value }) => !value.equals(0)).length < 2)
    return [createRewrite(getSumRule(terms), sum)];
  const denominator = getCommonDenominator(terms);
  const numerators = terms.map(({ value }) => createNumber(value.mul(denominator.value)));
  const fractions = createSum(...numerators.map((numerator) => createQuotient(numerator, denominator)));
  return [
    createRewrite('useLowestCommonDenominator', fractions, { denominator }),
    createRewrite('combineNumerators', createQuotient(addExpressions(...numerators), denominator)),
  ];
}

export function explainNumberProduct(factors: readonly NumberNode[], product: Expression): Rewrite[] {
  if (factors.length === 2 && equalsNumber(factors[0], -1) && hasNegativeCoefficient(factors[1]))
    return [createRewrite('cancelMinusSigns', product)];
  if (!factors.some(isFraction) || factors.some(({ value }) => value.equals(0) || value.abs().equals(1)))
    return [createRewrite('multiplyNumbers', product)];
  const denominators = factors.filter(isFraction).map(({ value }) => createNumber(value.d));
  return [
    createRewrite(
      'multiplyFractions',
      createQuotient(createProduct(...factors.map(createNumerator)), createProduct(...denominators)),
    ),
  ];
}

export function explainNumberQuotient(dividend: NumberNode, divisor: NumberNode): Rewrite[] {
  if (isFraction(dividend) || isFraction(divisor))
    return [createRewrite('multiplyByReciprocal', createProduct(dividend, createNumber(divisor.value.inverse())))];
  const quotient = createNumber(dividend.value.div(divisor.value));
  const commonDivisor = createNumber(dividend.value.gcd(divisor.value));
  if (!isFraction(quotient) || equalsNumber(commonDivisor, 1)) return [createRewrite('divideNumbers', quotient)];
  return [createRewrite('reduceFraction', quotient, { divisor: commonDivisor })];
}

export function explainNumberPower(base: NumberNode, exponent: NumberNode, power: Expression): Rewrite[] {
  if (exponent.value.gte(0)) return [createRewrite('evaluatePower', power)];
  const positiveExponent = createNumber(exponent.value.neg());
  const reciprocalPower = isFraction(base)
    ? createPower(createNumber(base.value.inverse()), positiveExponent)
    : createQuotient(ONE, createPower(base, positiveExponent));
  return [createRewrite('useNegativeExponent', reciprocalPower)];
}

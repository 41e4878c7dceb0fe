/** Rewrites a tree in radians as the tree that has the same value when it is read in DEG. Its layout is kept. */
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/engine/expression/angle-units';
import { createProduct, markChanged, ONE } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getFactors, isConstantNamed, splitPower } from '@/engine/expression/inspect';
import { multiplyExpressions, normalizeExpression, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, containsNode, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { AngleMode } from '@/engine/protocol';

import { dependsOnAngleMode, getAngleConversion } from './angle-usage';

/** Converts a tree in radians to the angle mode in which it is shown. */
export type AngleConverter = (expression: Expression) => Expression;

/** True for a rational multiple of an integer power of π. */
function isScaleFactor(factor: Expression): boolean {
  if (factor.kind === 'product') return factor.factors.every(isScaleFactor);
  if (factor.kind === 'power')
    return factor.exponent.kind === 'number' && factor.exponent.value.d === 1n && isScaleFactor(factor.base);
  return factor.kind === 'number' || isConstantNamed(factor, 'pi');
}

/** Multiplies each term by `scale`, merging it with the term's own rationals and powers of π only. */
function scaleTerms(expression: Expression, scale: Expression): Expression {
  if (expression.kind === 'sum') return mapChildren(expression, (term) => scaleTerms(term, scale));
  const factors = getFactors(expression);
  const constant = multiplyExpressions(scale, ...factors.filter(isScaleFactor).map(normalizeExpression));
  const otherFactors = factors.filter((factor) => !isScaleFactor(factor));
  const isDistributable =
    otherFactors.length === 1 &&
    ['sum', 'product'].includes(otherFactors[0].kind) &&
    containsConstant(constant, 'pi') &&
    containsConstant(otherFactors[0], 'pi');
  const scaled = isDistributable
    ? scaleTerms(otherFactors[0], constant)
    : createProduct(...(equalsNumber(constant, 1) ? [] : getFactors(constant)), ...otherFactors);
  return expression.isChanged ? markChanged(scaled) : scaled;
}

/** Converts an angle in radians to its number of degrees. */
function convertAngleToDegrees(angle: Expression): Expression {
  const factors = getFactors(angle);
  const isAsWritten = factors.length === 2 && areIdentical(factors[1], RADIANS_PER_DEGREE);
  return isAsWritten ? convertToDegreeMode(factors[0]) : scaleTerms(convertToDegreeMode(angle), DEGREES_PER_RADIAN);
}

function isPowerOfInverseFunction(factor: Expression): boolean {
  const { base, exponent } = splitPower(factor);
  return getAngleConversion(base) === 'result' && exponent.kind === 'number';
}

/** Converts the arguments of an inverse function, whose own factor π/180 the enclosing product supplies. */
function convertInverseFactor(factor: Expression): Expression {
  return factor.kind === 'power'
    ? { ...factor, base: convertInverseFactor(factor.base) }
    : mapChildren(factor, convertToDegreeMode);
}

function convertToDegreeMode(expression: Expression): Expression {
  if (!dependsOnAngleMode(expression)) return expression;
  if (getAngleConversion(expression) === 'argument') return mapChildren(expression, convertAngleToDegrees);
  const hasInverseFunction = containsNode(expression, (node) => getAngleConversion(node) === 'result');
  if (!isPowerOfInverseFunction(expression) && !(expression.kind === 'product' && hasInverseFunction))
    return mapChildren(expression, convertToDegreeMode);

  const factors = getFactors(expression);
  const scale = multiplyExpressions(
    ONE,
    ...factors
      .filter(isPowerOfInverseFunction)
      .map((factor) => raiseToPower(RADIANS_PER_DEGREE, splitPower(factor).exponent)),
  );
  const converted = createProduct(
    ...factors.map((factor) =>
      isPowerOfInverseFunction(factor) ? convertInverseFactor(factor) : convertToDegreeMode(factor),
    ),
  );
  const marked = expression.isChanged ? markChanged(converted) : converted;
  return equalsNumber(scale, 1) && !containsConstant(converted, 'pi') ? marked : scaleTerms(marked, scale);
}

export function selectAngleConverter(angleMode: AngleMode): AngleConverter {
  return angleMode === 'DEG' ? convertToDegreeMode : (expression) => expression;
}

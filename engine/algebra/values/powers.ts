/** Known values of powers that the normal form leaves as they are. */
import type Fraction from 'fraction.js';

import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  INFINITY,
  NEGATIVE_ONE,
  ONE,
  ONE_THIRD,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getInfinitySign,
  getInteger,
  isStructurallyPositive,
  splitCoefficient,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, PowerNode, SumNode } from '@/engine/expression/types';
import { compareValues, computeSign } from '@/engine/numeric/sign';

import { getRationalContent } from '../common-factor';
import { readPolarForm, splitComplexParts } from '../complex-parts';
import { isNestedRadical, isNumericConstant, isRadical, isRadicalNumber } from '../expression-kinds';
import { expandExpression } from '../polynomial/expand';
import { estimateExpansionSize } from '../polynomial/expansion-size';
import { createRewrite, type Rewrite } from '../steps/rewrite';

import { rewriteComplexPower } from './complex';
import { findRationalizingFactor } from './conjugate';
import { denestOddRoot, denestSquareRoot } from './denest';
import { rewriteLogarithmicExponent } from './logarithm';
import type { Evaluator } from './types';

const MAX_NESTED_ROOT_INDEX = 6n;
/** The powers of a sum of this many simple radicals have a small number of terms, whatever the exponent. */
const MAX_RADICAL_TERM_COUNT = 4;
const MAX_POWER_TERM_COUNT = 40;
const MAX_POWER_DIGIT_COUNT = 20_000;

function raiseByRepeatedSquaring(base: Expression, exponent: bigint): Expression {
  if (exponent === 1n) return base;
  const halfPower = raiseByRepeatedSquaring(base, exponent / 2n);
  const square = expandExpression(multiplyExpressions(halfPower, halfPower));
  return exponent % 2n === 0n ? square : expandExpression(multiplyExpressions(square, base));
}

function hasWritableExpansion(sum: SumNode, exponent: bigint): boolean {
  const { termCount, digitCount } = estimateExpansionSize(createPower(sum, createNumber(exponent)));
  if (digitCount > MAX_POWER_DIGIT_COUNT) return false;
  const hasSimpleRadicals =
    isRadicalNumber(sum) &&
    !containsNode(sum, (node) => isNestedRadical(node) || (isRadical(node) && node.exponent.value.d > 3n));
  return termCount <= MAX_POWER_TERM_COUNT || (hasSimpleRadicals && sum.terms.length <= MAX_RADICAL_TERM_COUNT);
}

function rewriteIntegerPower(sum: SumNode, exponent: bigint, evaluate: Evaluator): Rewrite | null {
  if (!isRadicalNumber(sum) && !containsConstant(sum, 'i')) return null;
  if (readPolarForm(sum) !== null) return rewriteComplexPower(createPower(sum, createNumber(exponent)), evaluate);
  if (!hasWritableExpansion(sum, exponent < 0n ? -exponent : exponent)) return null;
  if (exponent > 0n) return createRewrite('multiplyOutPower', raiseByRepeatedSquaring(sum, exponent));
  const rationalization = findRationalizingFactor(sum, evaluate);
  if (rationalization === null) return null;
  const reciprocal = createQuotient(rationalization.multiplier, rationalization.product);
  return createRewrite(
    'useDenominatorConjugate',
    exponent === -1n ? reciprocal : createPower(reciprocal, createNumber(-exponent)),
  );
}

/** Leaves integer coefficients with no perfect power in common: sqrt(1/2+sqrt(2)/4) is sqrt(2+sqrt(2))/2. */
function extractRadicandContent(radicand: SumNode, index: bigint): Rewrite | null {
  const exponent = createRational(1, index);
  const { coefficient } = splitCoefficient(raiseToPower(createNumber(getRationalContent(radicand.terms)), exponent));
  if (coefficient.equals(1)) return null;
  const cofactor = addExpressions(divideExpressions(radicand, createNumber(coefficient.pow(index))));
  return createRewrite('simplifyRadical', createProduct(createNumber(coefficient), createPower(cofactor, exponent)));
}

/** `radicand` is a positive sum of radicals. */
function rewriteNestedRadical(radicand: SumNode, exponent: Fraction, evaluate: Evaluator): Rewrite | null {
  const index = exponent.d;
  if (exponent.n > MAX_NESTED_ROOT_INDEX) return null;
  if (getNumerator(exponent) !== 1n) {
    if (containsNode(radicand, isNestedRadical)) return null;
    const newRadicand = evaluate(createPower(radicand, createNumber(getNumerator(exponent))));
    return newRadicand.kind === 'sum'
      ? createRewrite('writePowerAsRoot', createPower(newRadicand, createRational(1, index)))
      : null;
  }
  const squareRoot = index % 2n === 0n ? denestSquareRoot(radicand, evaluate) : null;
  if (squareRoot !== null) return createRewrite('denestRadical', raiseToPower(squareRoot, createRational(2, index)));
  const oddRoot = index % 2n === 1n ? denestOddRoot(radicand, index) : null;
  return oddRoot === null ? extractRadicandContent(radicand, index) : createRewrite('denestRadical', oddRoot);
}

function rewritePowerOfZero(exponent: Expression): Rewrite | null {
  const sign = computeSign(splitComplexParts(exponent)?.real ?? exponent);
  return sign === null ? null : createRewrite('useKnownValue', sign > 0 ? ZERO : UNDEFINED);
}

function rewriteInfiniteExponent(base: Expression, exponentSign: number, evaluate: Evaluator): Rewrite | null {
  const comparison = compareValues(evaluate(createCall('abs', base)), ONE);
  if (comparison === null) return null;
  if (comparison * exponentSign < 0) return createRewrite('useKnownValue', ZERO);
  return createRewrite('useKnownValue', comparison !== 0 && computeSign(base) === 1 ? INFINITY : UNDEFINED);
}

function rewriteConstantPower(power: PowerNode, evaluate: Evaluator): Rewrite | null {
  const { base, exponent } = power;
  const integerExponent = getInteger(exponent);
  if (integerExponent !== null)
    return base.kind === 'sum' ? rewriteIntegerPower(base, integerExponent, evaluate) : null;
  if (containsConstant(base, 'i')) {
    if (base.kind === 'sum' && !isRadicalNumber(base) && readPolarForm(base) === null) return null;
    const cubeRoot = base.kind === 'sum' && equalsNumber(exponent, ONE_THIRD.value) ? denestOddRoot(base, 3n) : null;
    return cubeRoot === null ? rewriteComplexPower(power, evaluate) : createRewrite('denestRadical', cubeRoot);
  }
  const baseSign = isStructurallyPositive(base) ? 1 : computeSign(base);
  if (baseSign === null) return null;
  if (baseSign === 0) return rewritePowerOfZero(exponent);
  if (baseSign > 0 && base.kind === 'power')
    return createRewrite(
      'multiplyExponents',
      createPower(evaluate(createCall('abs', base.base)), createProduct(base.exponent, exponent)),
    );
  if (exponent.kind !== 'number')
    return baseSign < 0 || containsConstant(exponent, 'i') ? rewriteComplexPower(power, evaluate) : null;
  if (baseSign < 0)
    return createRewrite(
      'separateNegativeRadicand',
      createProduct(raiseToPower(NEGATIVE_ONE, exponent), createPower(negateExpression(base), exponent)),
    );
  if (base.kind === 'product' && base.factors.every((factor) => computeSign(factor) === 1))
    return createRewrite(
      'raiseEachFactor',
      createProduct(...base.factors.map((factor) => createPower(factor, exponent))),
    );
  if (base.kind !== 'sum' || exponent.value.d > MAX_NESTED_ROOT_INDEX) return null;
  if (isRadicalNumber(base)) return rewriteNestedRadical(base, exponent.value, evaluate);
  return getNumerator(exponent.value) === 1n ? extractRadicandContent(base, exponent.value.d) : null;
}

export function rewritePower(power: PowerNode, evaluate: Evaluator): Rewrite | null {
  const { base, exponent } = power;
  if (getInfinitySign(exponent) !== 0 && isNumericConstant(base))
    return rewriteInfiniteExponent(base, getInfinitySign(exponent), evaluate);
  if (getInfinitySign(base) > 0 && isNumericConstant(exponent)) {
    const exponentSign = computeSign(exponent);
    return exponentSign === null
      ? null
      : createRewrite('useKnownValue', raiseToPower(base, createNumber(exponentSign)));
  }
  return (
    rewriteLogarithmicExponent(power, evaluate) ??
    (isNumericConstant(power) ? rewriteConstantPower(power, evaluate) : null)
  );
}

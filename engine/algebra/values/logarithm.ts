import type Fraction from 'fraction.js';

import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  INFINITY,
  UNDEFINED,
  ZERO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInfinitySign,
  getTerms,
  isConstantNamed,
  isStructurallyPositive,
  splitPower,
} from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { estimateLog10 } from '@/engine/expression/rational';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, PowerNode } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

import { createComplexNumber, isTooLongToSplit, splitComplexParts } from '../complex-parts';
import { isNumericConstant } from '../expression-kinds';
import { createLogarithm, getLogarithmBase, isLogarithm, type LogarithmCall } from '../logarithms';
import { readAsPerfectPower } from '../perfect-power';
import { createRewrite, type Rewrite } from '../steps/rewrite';

import type { Evaluator } from './types';

function estimateRationalLog10(value: Fraction): number {
  return estimateLog10(value.n) - estimateLog10(value.d);
}

/** Returns the real exponent that raises `base` to `argument`, when both are powers of one value. */
function findExactExponent(argument: Expression, base: Expression): Expression | null {
  if (containsConstant(argument, 'i') || containsConstant(base, 'i')) return null;
  const [argumentPower, basePower] = [argument, base].map(splitPower);
  if (areIdentical(argumentPower.base, basePower.base))
    return divideExpressions(argumentPower.exponent, basePower.exponent);

  const baseRoot = readAsPerfectPower(base);
  const argumentRoot = baseRoot === null ? null : readAsPerfectPower(argument);
  if (baseRoot === null || argumentRoot === null) return null;
  const multiple = Math.round(estimateRationalLog10(argumentRoot.base) / estimateRationalLog10(baseRoot.base));
  if (!Number.isSafeInteger(multiple)) return null;
  const isExact = equalsNumber(raiseToPower(createNumber(baseRoot.base), createNumber(multiple)), argumentRoot.base);
  return isExact ? createNumber(argumentRoot.exponent.mul(multiple).div(baseRoot.exponent)) : null;
}

function isNegativeOrNonReal(value: Expression): boolean {
  if (!isNumericConstant(value) || isStructurallyPositive(value)) return false;
  const parts = splitComplexParts(value);
  return parts !== null && (!equalsNumber(parts.imaginary, 0) || computeSign(value) === -1);
}

/** Applies log(a^k) = k*log(a) for a positive constant `a` and a real `k`. */
function rewriteLogarithmOfPower(argument: Expression, base: Expression): Rewrite | null {
  if (argument.kind === 'power' && isStructurallyPositive(argument.base) && !containsConstant(argument.exponent, 'i'))
    return createRewrite('useLogarithmOfPower', createProduct(argument.exponent, createLogarithm(argument.base, base)));
  const power = readAsPerfectPower(argument);
  if (power === null) return null;
  // ln(2/3) stays, while ln(1/2) is -ln(2).
  if (power.exponent.equals(1) || (power.exponent.equals(-1) && power.base.d !== 1n)) return null;
  return createRewrite(
    'useLogarithmOfPower',
    multiplyExpressions(createNumber(power.exponent), createLogarithm(createNumber(power.base), base)),
  );
}

/** Separates a real power of the base, as in ln(2*e^3) = ln(2)+ln(e^3). */
function rewriteLogarithmOfProduct(argument: Expression, base: Expression): Rewrite | null {
  if (argument.kind !== 'product' || containsConstant(argument, 'i') || !isStructurallyPositive(base)) return null;
  const power = argument.factors.find(
    (factor) => factor.kind !== 'number' && areIdentical(splitPower(factor).base, base),
  );
  if (power === undefined) return null;
  const cofactor = createProduct(...argument.factors.filter((factor) => factor !== power));
  return createRewrite(
    'useLogarithmOfProduct',
    createSum(createLogarithm(cofactor, base), createLogarithm(power, base)),
  );
}

export function rewriteLogarithm(call: LogarithmCall): Rewrite | null {
  const [argument] = call.args;
  const base = getLogarithmBase(call);
  if (equalsNumber(argument, 0) || equalsNumber(base, 0) || equalsNumber(base, 1) || getInfinitySign(argument) < 0)
    return createRewrite('useKnownValue', UNDEFINED);
  if (equalsNumber(argument, 1)) return createRewrite('useLogarithmOfOne', ZERO);

  const operands = [argument, base];
  const isInfinite = operands.some((operand) => getInfinitySign(operand) !== 0);
  if (isInfinite || operands.some(isNegativeOrNonReal)) {
    if (call.name === 'log')
      return createRewrite('changeLogarithmBase', createQuotient(createCall('ln', argument), createCall('ln', base)));
    if (isInfinite) return createRewrite('useKnownValue', INFINITY);
    if (isTooLongToSplit(argument)) return null;
    return createRewrite(
      'useComplexLogarithm',
      createComplexNumber(createCall('ln', createCall('abs', argument)), createCall('arg', argument)),
    );
  }
  if (call.name === 'log' && isConstantNamed(base, 'e'))
    return createRewrite('changeLogarithmBase', createCall('ln', argument));
  const exponent = findExactExponent(argument, base);
  if (exponent !== null) return createRewrite('useLogarithmDefinition', exponent);
  return rewriteLogarithmOfPower(argument, base) ?? rewriteLogarithmOfProduct(argument, base);
}

/** Applies 1/log(a,b) = log(b,a). */
function invertReciprocalLogarithm(factor: Expression): Expression {
  const { base, exponent } = splitPower(factor);
  return isLogarithm(base) && equalsNumber(exponent, -1)
    ? createLogarithm(getLogarithmBase(base), base.args[0])
    : factor;
}

/** Applies a^(k*log(u,b)) = u^(k*log(a,b)) where the new exponent is rational, as in e^(2*ln(u)) = u^2. */
export function rewriteLogarithmicExponent({ base, exponent }: PowerNode, evaluate: Evaluator): Rewrite | null {
  const terms = getTerms(exponent);
  for (const term of terms) {
    const factors = getFactors(term).some(isLogarithm)
      ? getFactors(term)
      : getFactors(term).map(invertReciprocalLogarithm);
    const logarithm = factors.find(isLogarithm);
    if (logarithm === undefined) continue;
    const otherFactors = factors.filter((factor) => factor !== logarithm);
    const newExponent = evaluate(createProduct(...otherFactors, createLogarithm(base, getLogarithmBase(logarithm))));
    if (newExponent.kind !== 'number') continue;
    const power = equalsNumber(newExponent, 1) ? logarithm.args[0] : createPower(logarithm.args[0], newExponent);
    const otherTerms = terms.filter((otherTerm) => otherTerm !== term);
    return createRewrite(
      'cancelPowerAndLogarithm',
      otherTerms.length === 0 ? power : createProduct(power, createPower(base, createSum(...otherTerms))),
    );
  }
  return null;
}

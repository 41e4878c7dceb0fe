import type Fraction from 'fraction.js';

import { convertDecimalToFraction } from '@/engine/cas/big-decimal';
import { isConstantNamed } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import type { PowerNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import {
  convertFractionToBall,
  createZeroCenteredBall,
  getBallSign,
  isExact,
  takeAbsoluteValue,
  ZERO_BALL,
} from './ball';
import {
  boundModulus,
  COMPLEX_ONE,
  type ComplexBall,
  createImaginaryValue,
  createRealValue,
  isProvenNonZero,
  isProvenReal,
  isProvenZero,
  multiplyComplex,
  negateComplex,
  raiseToIntegerPower,
  scaleComplex,
} from './complex-ball';
import { computeExp, computeLn } from './complex-functions';
import { EvaluationFailure } from './failure';
import { roundLogarithmUp } from './magnitude';
import type { EvaluationPass } from './pass';
import { computeRealSqrt } from './real-functions';

/** Above this exponent, `exp` and `ln` are faster than repeated squaring. */
const MAX_SQUARING_EXPONENT = 10n ** 18n;

/** Returns the value of a constant exponent, raw or in normal form, or null when it is not a rational. */
export const readRationalExponent = memoizeByNode((exponent): Fraction | null => {
  if (hasFreeVariables(exponent)) return null;
  const normalForm = normalizeExpression(exponent);
  return normalForm.kind === 'number' ? normalForm.value : null;
});

/** Raises a ball that contains zero. */
function raisePossibleZero(base: ComplexBall, exponent: Fraction): ComplexBall {
  if (exponent.lte(0)) throw new EvaluationFailure(isProvenZero(base) ? 'undefined' : 'imprecise');
  if (isProvenZero(base)) return base;
  const logRadius = roundLogarithmUp(boundModulus(base) * exponent.valueOf());
  if (!Number.isFinite(logRadius)) throw new EvaluationFailure('imprecise');
  const part = createZeroCenteredBall(logRadius);
  return { real: part, imaginary: isProvenReal(base) && exponent.d % 2n === 1n ? ZERO_BALL : part };
}

function raiseToRationalPower(base: ComplexBall, exponent: Fraction, precision: number): ComplexBall {
  if (!isProvenNonZero(base)) return raisePossibleZero(base, exponent);
  if (exponent.n === 0n) return COMPLEX_ONE;
  const isSquaringFaster = exponent.n <= MAX_SQUARING_EXPONENT;
  if (isSquaringFaster && exponent.d === 1n) return raiseToIntegerPower(base, getNumerator(exponent), precision);
  const isNegativeReal = isProvenReal(base) && base.real.midpoint.isNegative();
  if (isSquaringFaster && exponent.d === 2n && isProvenReal(base)) {
    const modulus = computeRealSqrt(takeAbsoluteValue(base.real), precision);
    const root = isNegativeReal ? createImaginaryValue(modulus) : createRealValue(modulus);
    return raiseToIntegerPower(root, getNumerator(exponent), precision);
  }
  if (isNegativeReal && exponent.d % 2n === 1n) {
    const magnitude = raiseToRationalPower(negateComplex(base), exponent, precision);
    return exponent.n % 2n === 0n ? magnitude : negateComplex(magnitude);
  }
  const logarithm = scaleComplex(computeLn(base, precision), convertFractionToBall(exponent, precision), precision);
  return computeExp(logarithm, precision);
}

function raiseToComputedPower(base: ComplexBall, exponent: ComplexBall, precision: number): ComplexBall {
  const { real } = exponent;
  if (isProvenReal(exponent) && isExact(real) && Math.abs(real.midpoint.exponent) <= precision)
    return raiseToRationalPower(base, convertDecimalToFraction(real.midpoint), precision);
  if (!isProvenZero(base))
    return computeExp(multiplyComplex(exponent, computeLn(base, precision), precision), precision);
  const exponentSign = getBallSign(real);
  if (exponentSign !== 1) throw new EvaluationFailure(exponentSign === null ? 'imprecise' : 'undefined');
  return base;
}

export function evaluatePower({ base, exponent }: PowerNode, pass: EvaluationPass): ComplexBall {
  if (isConstantNamed(base, 'e')) return computeExp(pass.evaluateNode(exponent), pass.precision);
  const rationalExponent = exponent.kind === 'number' ? exponent.value : readRationalExponent(exponent);
  return rationalExponent === null
    ? raiseToComputedPower(pass.evaluateNode(base), pass.evaluateNode(exponent), pass.precision)
    : raiseToRationalPower(pass.evaluateNode(base), rationalExponent, pass.precision);
}

/** Principal values of the primitive functions. `definitions.ts` reduces the other built-ins to these. */
import {
  type Ball,
  divideBalls,
  getBallSign,
  getLowerMagnitude,
  getUpperMagnitude,
  isExactZero,
  multiplyBalls,
  negateBall,
  ONE_HALF_BALL,
  subtractBalls,
  takeAbsoluteValue,
} from './ball';
import {
  addComplex,
  COMPLEX_ONE,
  type ComplexBall,
  computeSquaredModulus,
  createImaginaryValue,
  createRealValue,
  invertComplex,
  isProvenReal,
  isProvenZero,
  multiplyByImaginaryUnit,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
} from './complex-ball';
import { EvaluationFailure } from './failure';
import {
  computePi,
  computeRealAtan,
  computeRealCos,
  computeRealCosh,
  computeRealExp,
  computeRealLn,
  computeRealSin,
  computeRealSinh,
  computeRealSqrt,
  computeRealTanh,
  computeSmallRealAtanh,
} from './real-functions';

export function computeModulus(value: ComplexBall, precision: number): Ball {
  return isProvenReal(value)
    ? takeAbsoluteValue(value.real)
    : computeRealSqrt(computeSquaredModulus(value, precision), precision);
}

/** Returns the angle in (-π, π]. Fails when `value` may lie on either side of the negative real axis. */
export function computeArgument(value: ComplexBall, precision: number): Ball {
  const { real, imaginary } = value;
  const [realSign, imaginarySign] = [getBallSign(real), getBallSign(imaginary)];
  if (realSign === 1 && getLowerMagnitude(real) >= getLowerMagnitude(imaginary))
    return computeRealAtan(divideBalls(imaginary, real, precision), precision);
  if (realSign === -1 && imaginarySign === 0) return computePi(precision);
  if (imaginarySign === null || imaginarySign === 0)
    throw new EvaluationFailure(isProvenZero(value) ? 'undefined' : 'imprecise');
  const rightAngle = multiplyBalls(computePi(precision), ONE_HALF_BALL, precision);
  const complement = computeRealAtan(divideBalls(real, imaginary, precision), precision);
  return subtractBalls(imaginarySign === 1 ? rightAngle : negateBall(rightAngle), complement, precision);
}

export function computeLn(value: ComplexBall, precision: number): ComplexBall {
  return {
    real: computeRealLn(computeModulus(value, precision), precision),
    imaginary: computeArgument(value, precision),
  };
}

export function computeExp(value: ComplexBall, precision: number): ComplexBall {
  const modulus = computeRealExp(value.real, precision);
  if (isProvenReal(value)) return createRealValue(modulus);
  const direction = {
    real: computeRealCos(value.imaginary, precision),
    imaginary: computeRealSin(value.imaginary, precision),
  };
  return scaleComplex(direction, modulus, precision);
}

/** Applies `sin(a+bi) = sin(a)*cosh(b) + i*cos(a)*sinh(b)`. */
export function computeSin(angle: ComplexBall, precision: number): ComplexBall {
  const sine = computeRealSin(angle.real, precision);
  if (isProvenReal(angle)) return createRealValue(sine);
  const cosine = computeRealCos(angle.real, precision);
  return {
    real: multiplyBalls(sine, computeRealCosh(angle.imaginary, precision), precision),
    imaginary: multiplyBalls(cosine, computeRealSinh(angle.imaginary, precision), precision),
  };
}

/** Applies `cos(a+bi) = cos(a)*cosh(b) - i*sin(a)*sinh(b)`. */
export function computeCos(angle: ComplexBall, precision: number): ComplexBall {
  const cosine = computeRealCos(angle.real, precision);
  if (isProvenReal(angle)) return createRealValue(cosine);
  const sine = computeRealSin(angle.real, precision);
  return {
    real: multiplyBalls(cosine, computeRealCosh(angle.imaginary, precision), precision),
    imaginary: multiplyBalls(negateBall(sine), computeRealSinh(angle.imaginary, precision), precision),
  };
}

/** Applies `tan(bi) = i*tanh(b)` where it holds, because `sinh(b)` and `cosh(b)` can overflow. */
export function computeTan(angle: ComplexBall, precision: number): ComplexBall {
  if (isExactZero(angle.real)) return createImaginaryValue(computeRealTanh(angle.imaginary, precision));
  return multiplyComplex(
    computeSin(angle, precision),
    invertComplex(computeCos(angle, precision), precision),
    precision,
  );
}

/** Applies `atan(z) = i/2*(ln(1-iz) - ln(1+iz))`, or `atan(bi) = i*atanh(b)` where that difference would cancel. */
export function computeAtan(value: ComplexBall, precision: number): ComplexBall {
  if (isProvenReal(value)) return createRealValue(computeRealAtan(value.real, precision));
  if (isExactZero(value.real) && getUpperMagnitude(value.imaginary) < Math.log10(0.5))
    return createImaginaryValue(computeSmallRealAtanh(value.imaginary, precision));
  const rotatedValue = multiplyByImaginaryUnit(value);
  const minuend = computeLn(subtractComplex(COMPLEX_ONE, rotatedValue, precision), precision);
  const subtrahend = computeLn(addComplex(COMPLEX_ONE, rotatedValue, precision), precision);
  const difference = subtractComplex(minuend, subtrahend, precision);
  return scaleComplex(multiplyByImaginaryUnit(difference), ONE_HALF_BALL, precision);
}

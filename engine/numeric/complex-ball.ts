/** Complex arithmetic on pairs of real balls. A part that is exactly zero stays so, which proves a result real. */
import {
  addBalls,
  type Ball,
  containsZero,
  divideBalls,
  getUpperMagnitude,
  isExactZero,
  multiplyBalls,
  negateBall,
  ONE_BALL,
  subtractBalls,
  ZERO_BALL,
} from './ball';
import { addMagnitudes } from './magnitude';

export interface ComplexBall {
  readonly real: Ball;
  readonly imaginary: Ball;
}

export function createRealValue(real: Ball): ComplexBall {
  return { real, imaginary: ZERO_BALL };
}

export function createImaginaryValue(imaginary: Ball): ComplexBall {
  return { real: ZERO_BALL, imaginary };
}

export const COMPLEX_ZERO = createRealValue(ZERO_BALL);
export const COMPLEX_ONE = createRealValue(ONE_BALL);

export function isProvenReal(value: ComplexBall): boolean {
  return isExactZero(value.imaginary);
}

export function isProvenNonReal(value: ComplexBall): boolean {
  return !containsZero(value.imaginary);
}

export function isProvenZero(value: ComplexBall): boolean {
  return isExactZero(value.real) && isProvenReal(value);
}

export function isProvenNonZero(value: ComplexBall): boolean {
  return !containsZero(value.real) || isProvenNonReal(value);
}

/** Returns the logarithm of an upper bound on the modulus of `value`. */
export function boundModulus(value: ComplexBall): number {
  return addMagnitudes(getUpperMagnitude(value.real), getUpperMagnitude(value.imaginary));
}

export function negateComplex(value: ComplexBall): ComplexBall {
  return { real: negateBall(value.real), imaginary: negateBall(value.imaginary) };
}

export function conjugateComplex(value: ComplexBall): ComplexBall {
  return { real: value.real, imaginary: negateBall(value.imaginary) };
}

export function multiplyByImaginaryUnit(value: ComplexBall): ComplexBall {
  return { real: negateBall(value.imaginary), imaginary: value.real };
}

export function addComplex(left: ComplexBall, right: ComplexBall, precision: number): ComplexBall {
  return {
    real: addBalls(left.real, right.real, precision),
    imaginary: isProvenReal(right) ? left.imaginary : addBalls(left.imaginary, right.imaginary, precision),
  };
}

export function subtractComplex(minuend: ComplexBall, subtrahend: ComplexBall, precision: number): ComplexBall {
  return addComplex(minuend, negateComplex(subtrahend), precision);
}

export function scaleComplex(value: ComplexBall, factor: Ball, precision: number): ComplexBall {
  return {
    real: multiplyBalls(value.real, factor, precision),
    imaginary: multiplyBalls(value.imaginary, factor, precision),
  };
}

export function multiplyComplex(left: ComplexBall, right: ComplexBall, precision: number): ComplexBall {
  const realMultiple = scaleComplex(left, right.real, precision);
  if (isProvenReal(right)) return realMultiple;
  const imaginaryMultiple = scaleComplex(left, right.imaginary, precision);
  return {
    real: subtractBalls(realMultiple.real, imaginaryMultiple.imaginary, precision),
    imaginary: addBalls(realMultiple.imaginary, imaginaryMultiple.real, precision),
  };
}

export function computeSquaredModulus({ real, imaginary }: ComplexBall, precision: number): Ball {
  return addBalls(multiplyBalls(real, real, precision), multiplyBalls(imaginary, imaginary, precision), precision);
}

export function invertComplex(value: ComplexBall, precision: number): ComplexBall {
  if (isProvenReal(value)) return createRealValue(divideBalls(ONE_BALL, value.real, precision));
  const scale = divideBalls(ONE_BALL, computeSquaredModulus(value, precision), precision);
  return scaleComplex(conjugateComplex(value), scale, precision);
}

/** Raises by repeated squaring. `exponent` must not be zero. */
export function raiseToIntegerPower(base: ComplexBall, exponent: bigint, precision: number): ComplexBall {
  if (exponent < 0n) return invertComplex(raiseToIntegerPower(base, -exponent, precision), precision);
  if (exponent === 1n) return base;
  const halfPower = raiseToIntegerPower(base, exponent / 2n, precision);
  const evenPower = multiplyComplex(halfPower, halfPower, precision);
  return exponent % 2n === 0n ? evenPower : multiplyComplex(evenPower, base, precision);
}

import type { BuiltinName } from '@/engine/builtins/functions';
import { createPower, createProduct, NEGATIVE_ONE, ONE_HALF, PI } from '@/engine/expression/create';
import type { CallNode, Expression } from '@/engine/expression/types';

import { type Ball, convertIntegerToBall, createExactBall, getBallSign, negateBall, subtractBalls } from './ball';
import {
  COMPLEX_ZERO,
  type ComplexBall,
  conjugateComplex,
  createRealValue,
  invertComplex,
  isProvenReal,
  isProvenZero,
  multiplyComplex,
} from './complex-ball';
import {
  computeArgument,
  computeAtan,
  computeCos,
  computeLn,
  computeModulus,
  computeSin,
  computeTan,
} from './complex-functions';
import { computeLogFactorial } from './factorial';
import { EvaluationFailure } from './failure';
import { evaluateReal, type EvaluationPass, findNearestInteger } from './pass';
import { computeRealExp } from './real-functions';

/** Returns `value/abs(value)`, or zero for zero. */
function computeDirection(value: ComplexBall, precision: number): ComplexBall {
  const sign = isProvenReal(value) ? getBallSign(value.real) : null;
  if (sign !== null) return createRealValue(createExactBall(sign));
  return multiplyComplex(value, invertComplex(createRealValue(computeModulus(value, precision)), precision), precision);
}

const UNARY_FUNCTIONS: Partial<Record<BuiltinName, (value: ComplexBall, precision: number) => ComplexBall>> = {
  ln: computeLn,
  sin: computeSin,
  cos: computeCos,
  tan: computeTan,
  atan: computeAtan,
  sign: computeDirection,
  conj: conjugateComplex,
  abs: (value, precision) => createRealValue(computeModulus(value, precision)),
  arg: (value, precision) => createRealValue(computeArgument(value, precision)),
  re: (value) => createRealValue(value.real),
  im: (value) => createRealValue(value.imaginary),
};

/** The maximum moves no further than its operands do, so it needs no decision between overlapping balls. */
function takeMaximum(left: Ball, right: Ball): Ball {
  return {
    midpoint: left.midpoint.gt(right.midpoint) ? left.midpoint : right.midpoint,
    logRadius: Math.max(left.logRadius, right.logRadius),
  };
}

function evaluateNaturalNumber(node: Expression, pass: EvaluationPass): bigint {
  const { integer, offsetSign } = findNearestInteger(node, pass);
  if (offsetSign !== 0 || integer < 0n) throw new EvaluationFailure('undefined');
  return integer;
}

/** Returns `n!` divided by the factorial of each of `divisors`, or zero when one of them is negative. */
function divideFactorials(n: bigint, divisors: readonly bigint[], precision: number): ComplexBall {
  if (divisors.some((divisor) => divisor < 0n)) return COMPLEX_ZERO;
  const logarithm = divisors.reduce(
    (difference, divisor) => subtractBalls(difference, computeLogFactorial(divisor, precision), precision),
    computeLogFactorial(n, precision),
  );
  return createRealValue(computeRealExp(logarithm, precision));
}

/** Evaluates a call that `expandDefinition` does not reduce. */
export function evaluatePrimitiveCall({ name, args }: CallNode, pass: EvaluationPass): ComplexBall {
  const { precision } = pass;
  const applyFunction = UNARY_FUNCTIONS[name];
  if (applyFunction !== undefined) return applyFunction(pass.evaluateNode(args[0]), precision);
  switch (name) {
    case 'acot':
      return isProvenZero(pass.evaluateNode(args[0]))
        ? pass.evaluateNode(createProduct(ONE_HALF, PI))
        : computeAtan(pass.evaluateNode(createPower(args[0], NEGATIVE_ONE)), precision);
    case 'floor': {
      const { integer, offsetSign } = findNearestInteger(args[0], pass);
      return createRealValue(convertIntegerToBall(offsetSign < 0 ? integer - 1n : integer, precision));
    }
    case 'max':
      return createRealValue(args.map((argument) => evaluateReal(argument, pass)).reduce(takeMaximum));
    case 'min':
      return createRealValue(
        negateBall(args.map((argument) => negateBall(evaluateReal(argument, pass))).reduce(takeMaximum)),
      );
    case 'factorial':
      return divideFactorials(evaluateNaturalNumber(args[0], pass), [], precision);
    case 'nCr':
    case 'nPr': {
      const [n, r] = args.map((argument) => evaluateNaturalNumber(argument, pass));
      return divideFactorials(n, name === 'nCr' ? [n - r, r] : [n - r], precision);
    }
    default:
      throw new EvaluationFailure('unsupported');
  }
}

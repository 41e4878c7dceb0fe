/** Identities on polynomials in the circular or hyperbolic sines and cosines. */
import { createCall, createNumber, NEGATIVE_ONE, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import { getFactors, getInteger, getTerms, isCallTo, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import type { CallNode, Expression } from '@/engine/expression/types';

import { hasNegativeLeadingTerm } from '../common-factor';
import { expandIfSmall } from '../forms/rational-forms';
import { expandExpression } from '../polynomial/expand';
import { evaluateKnownValues } from '../values/known-values';

import {
  CIRCULAR_FAMILY,
  getRatioFamily,
  HYPERBOLIC_FAMILY,
  isRatioCall,
  type RatioCall,
  type RatioFamily,
  type RatioName,
  reflectAngle,
} from './ratios';

const MAX_EXPONENT = 40n;
/** Each further factor of a product doubles the number of terms in its sum. */
const MAX_DISTINCT_FACTOR_COUNT = 6;

type Sinusoid = CallNode & { name: 'sin' | 'cos' | 'sinh' | 'cosh' };

/** Reads `factor` as a small positive integer power of a sine or a cosine, or returns null. */
export function readSinusoidPower(factor: Expression): { sinusoid: Sinusoid; exponent: bigint } | null {
  const { base, exponent } = splitPower(factor);
  const integerExponent = getInteger(exponent) ?? 0n;
  if (!isCallTo(base, 'sin', 'cos', 'sinh', 'cosh') || integerExponent < 1n || integerExponent > MAX_EXPONENT)
    return null;
  return { sinusoid: base, exponent: integerExponent };
}

/** Each entry states `name^2 = constant + coefficient*otherName^2`. */
const PYTHAGOREAN_SQUARES = {
  sin: { constant: ONE, coefficient: NEGATIVE_ONE, otherName: 'cos' },
  cos: { constant: ONE, coefficient: NEGATIVE_ONE, otherName: 'sin' },
  sinh: { constant: NEGATIVE_ONE, coefficient: ONE, otherName: 'cosh' },
  cosh: { constant: ONE, coefficient: ONE, otherName: 'sinh' },
  tan: { constant: NEGATIVE_ONE, coefficient: ONE, otherName: 'sec' },
  sec: { constant: ONE, coefficient: ONE, otherName: 'tan' },
  cot: { constant: NEGATIVE_ONE, coefficient: ONE, otherName: 'csc' },
  csc: { constant: ONE, coefficient: ONE, otherName: 'cot' },
  tanh: { constant: ONE, coefficient: NEGATIVE_ONE, otherName: 'sech' },
  sech: { constant: ONE, coefficient: NEGATIVE_ONE, otherName: 'tanh' },
  coth: { constant: ONE, coefficient: ONE, otherName: 'csch' },
  csch: { constant: NEGATIVE_ONE, coefficient: ONE, otherName: 'coth' },
} as const;

/** Returns the terms of the square of `ratio` by its Pythagorean identity, such as 1 and -cos(a)^2 for sin(a). */
export function listPythagoreanTerms(ratio: RatioCall): Expression[] {
  const { constant, coefficient, otherName } = PYTHAGOREAN_SQUARES[ratio.name];
  return [constant, multiplyExpressions(coefficient, raiseToPower(createCall(otherName, ratio.args[0]), TWO))];
}

function eliminateSquare(factor: Expression, role: keyof RatioFamily): Expression {
  const { base: ratio, exponent: exponentNode } = splitPower(factor);
  const exponent = getInteger(exponentNode) ?? 0n;
  if (
    !isRatioCall(ratio) ||
    getRatioFamily(ratio.name)[role] !== ratio.name ||
    exponent < 2n ||
    exponent > MAX_EXPONENT
  )
    return factor;
  const square = addExpressions(...listPythagoreanTerms(ratio));
  return multiplyExpressions(raiseToPower(square, createNumber(exponent / 2n)), exponent % 2n === 0n ? ONE : ratio);
}

/** Removes the squares of one ratio, such as the sine, from the expanded `polynomial`. */
export function eliminateSquares(polynomial: Expression, role: keyof RatioFamily): Expression {
  const terms = getTerms(polynomial).map((term) =>
    multiplyExpressions(...getFactors(term).map((factor) => eliminateSquare(factor, role))),
  );
  return expandExpression(addExpressions(...terms));
}

/** Gives equal and opposite angles one form, so that their terms are collected. */
export function createSinusoid(name: RatioName, angle: Expression): Expression {
  const expandedAngle = expandIfSmall(angle);
  const call = { ...createCall(name, expandedAngle), name };
  return evaluateKnownValues(hasNegativeLeadingTerm(getTerms(expandedAngle)) ? reflectAngle(call) : call);
}

function applyProductToSum(left: Sinusoid, right: Sinusoid): Expression {
  const { sine, cosine } = getRatioFamily(left.name);
  if (left.name === cosine && right.name === sine) return applyProductToSum(right, left);
  const name = left.name === right.name ? cosine : sine;
  const sumTerm = createSinusoid(name, addExpressions(left.args[0], right.args[0]));
  const differenceTerm = createSinusoid(name, subtractExpressions(left.args[0], right.args[0]));
  if (right.name === cosine) return multiplyExpressions(ONE_HALF, addExpressions(sumTerm, differenceTerm));
  return divideExpressions(subtractExpressions(sumTerm, differenceTerm), createNumber(sine === 'sin' ? -2 : 2));
}

function linearizeTerm(term: Expression, family: RatioFamily): Expression {
  const readPower = (factor: Expression) => {
    const power = readSinusoidPower(factor);
    return power !== null && getRatioFamily(power.sinusoid.name) === family ? [power] : [];
  };
  const powers = getFactors(term).flatMap(readPower);
  if (powers.length === 0 || powers.length > MAX_DISTINCT_FACTOR_COUNT) return term;

  function multiplyLinearTerm(linearTerm: Expression, sinusoid: Sinusoid): Expression {
    const other = getFactors(linearTerm).flatMap(readPower).at(0)?.sinusoid;
    return other === undefined
      ? multiplyExpressions(linearTerm, createSinusoid(sinusoid.name, sinusoid.args[0]))
      : multiplyExpressions(divideExpressions(linearTerm, other), applyProductToSum(other, sinusoid));
  }

  const sinusoids = powers.flatMap(({ sinusoid, exponent }) =>
    Array.from({ length: Number(exponent) }, () => sinusoid),
  );
  return sinusoids.reduce<Expression>(
    (sum, sinusoid) =>
      expandExpression(addExpressions(...getTerms(sum).map((linearTerm) => multiplyLinearTerm(linearTerm, sinusoid)))),
    multiplyExpressions(...getFactors(term).filter((factor) => readPower(factor).length === 0)),
  );
}

/** Writes each product of sines and cosines in the expanded `polynomial` as a sum. */
export function linearizeProducts(polynomial: Expression): Expression {
  return [CIRCULAR_FAMILY, HYPERBOLIC_FAMILY].reduce(
    (sum, family) => addExpressions(...getTerms(sum).map((term) => linearizeTerm(term, family))),
    polynomial,
  );
}

/** Identities on the powers of the sine and the cosine of one angle within a product. */
import { createCall, createNumber, TWO } from '@/engine/expression/create';
import { containsKind, getFactors, getInteger, isCallTo, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  normalizeNode,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { getStructuralKey, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { getRatioFamily, type RatioFamily } from './ratios';

interface SinusoidPair {
  family: RatioFamily;
  angle: Expression;
  sineExponent: bigint;
  cosineExponent: bigint;
}

/** Replaces each sin(a)^m*cos(a)^n in `expression` with the result of `writePair`. */
function mapSinusoidPairs(expression: Expression, writePair: (pair: SinusoidPair) => Expression): Expression {
  const mapOperand = (operand: Expression) => mapSinusoidPairs(operand, writePair);
  const pairs = new Map<string, SinusoidPair>();
  const otherFactors: Expression[] = [];
  for (const factor of getFactors(expression)) {
    const { base, exponent } = splitPower(factor);
    const integerExponent = getInteger(exponent);
    if (!isCallTo(base, 'sin', 'cos', 'sinh', 'cosh') || integerExponent === null) {
      otherFactors.push(containsKind(factor, 'call') ? normalizeNode(mapChildren(factor, mapOperand)) : factor);
      continue;
    }
    const family = getRatioFamily(base.name);
    const key = family.sine + getStructuralKey(base.args[0]);
    const pair = pairs.get(key) ?? { family, angle: mapOperand(base.args[0]), sineExponent: 0n, cosineExponent: 0n };
    pair[base.name === family.sine ? 'sineExponent' : 'cosineExponent'] = integerExponent;
    pairs.set(key, pair);
  }
  return multiplyExpressions(...otherFactors, ...[...pairs.values()].map(writePair));
}

function raiseRatio({ family, angle }: SinusoidPair, role: keyof RatioFamily, exponent: bigint): Expression {
  return raiseToPower(createCall(family[role], angle), createNumber(exponent));
}

/** Returns the exponent nearer to 0 when both have the same sign, and otherwise 0. */
function getSharedExponent(left: bigint, right: bigint): bigint {
  if (left * right <= 0n) return 0n;
  return left * left < right * right ? left : right;
}

/** Writes quotients of sines and cosines as tangents, cotangents, secants and cosecants. */
export function restoreRatios(expression: Expression): Expression {
  return mapSinusoidPairs(expression, (pair) => {
    const tangentExponent = getSharedExponent(pair.sineExponent, -pair.cosineExponent);
    const sineExponent = pair.sineExponent - tangentExponent;
    const cosineExponent = pair.cosineExponent + tangentExponent;
    return multiplyExpressions(
      tangentExponent < 0n
        ? raiseRatio(pair, 'cotangent', -tangentExponent)
        : raiseRatio(pair, 'tangent', tangentExponent),
      sineExponent < 0n ? raiseRatio(pair, 'cosecant', -sineExponent) : raiseRatio(pair, 'sine', sineExponent),
      cosineExponent < 0n ? raiseRatio(pair, 'secant', -cosineExponent) : raiseRatio(pair, 'cosine', cosineExponent),
    );
  });
}

/** Applies sin(a)*cos(a) = sin(2*a)/2. */
export function contractDoubleAngles(expression: Expression): Expression {
  return mapSinusoidPairs(expression, (pair) => {
    if (pair.sineExponent !== pair.cosineExponent)
      return multiplyExpressions(
        raiseRatio(pair, 'sine', pair.sineExponent),
        raiseRatio(pair, 'cosine', pair.cosineExponent),
      );
    const doubleAngleSine = createCall(pair.family.sine, addExpressions(pair.angle, pair.angle));
    return raiseToPower(divideExpressions(doubleAngleSine, TWO), createNumber(pair.sineExponent));
  });
}

import type Fraction from 'fraction.js';

import { evaluateExact } from '@/engine/algebra/exact-value';
import { collectByDependentPart } from '@/engine/algebra/like-terms';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { createPiMultiple } from '@/engine/algebra/trigonometry/special-angles';
import { evaluateWithCas } from '@/engine/cas/evaluate';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createEquation,
  createNumber,
  createRational,
  createSymbol,
  markChanged,
  PI,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getInteger, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { splitGeometricFactor } from '../geometric-factor';
import { listConsecutiveValues } from '../index-range';
import { findPartialFractions } from '../rational-terms';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';

const MAX_OFFSET_DENOMINATOR = 12n;
const MAX_OFFSET = 200;

/** Gauss's digamma theorem: returns -(ψ(a)+γ) for a rational `offset` a in (0, 1]. */
function computeHarmonicConstant(offset: Fraction): Expression {
  if (offset.d === 1n) return ZERO;
  const terms = [
    createCall('ln', createNumber(2n * offset.d)),
    multiplyExpressions(createRational(1, 2), PI, createCall('cot', createPiMultiple(offset))),
  ];
  for (let n = 1n; 2n * n < offset.d; n += 1n) {
    const sine = createCall('sin', createPiMultiple(createRational(n, offset.d).value));
    terms.push(
      multiplyExpressions(
        createNumber(-2),
        createCall('cos', createPiMultiple(offset.mul(2n * n))),
        createCall('ln', sine),
      ),
    );
  }
  return addExpressions(...terms);
}

/** Sums (j+offset)^exponent over j ≥ 0. For the exponent -1 the divergent part, the same for all offsets, is left out. */
function sumReciprocalPowers(offset: Fraction, exponent: Expression): Expression | null {
  if (offset.lte(0) || offset.gt(MAX_OFFSET) || offset.d > MAX_OFFSET_DENOMINATOR) return null;
  const skippedCount = offset.ceil().sub(1);
  const reducedOffset = offset.sub(skippedCount);
  const total = equalsNumber(exponent, -1)
    ? computeHarmonicConstant(reducedOffset)
    : evaluateWithCas('HurwitzZeta', negateExpression(exponent), createNumber(reducedOffset));
  const skippedTerms = listConsecutiveValues(createNumber(reducedOffset), skippedCount.valueOf()).map((base) =>
    raiseToPower(base, exponent),
  );
  return total && subtractExpressions(total, addExpressions(...skippedTerms));
}

/** Sums partial fractions with rational poles over `index` ≥ 0. Returns null when the series diverges. */
function sumPartialFractions(fractions: Expression, index: string): Expression | null {
  const sums: Expression[] = [];
  const residues: Expression[] = [];
  for (const { constant, dependent } of collectByDependentPart(fractions, index)) {
    const { base, exponent } = splitPower(dependent);
    const [intercept, slope, ...higherCoefficients] = getPolynomialCoefficients(base, index) ?? [];
    if (
      intercept?.kind !== 'number' ||
      slope?.kind !== 'number' ||
      higherCoefficients.length > 0 ||
      (getInteger(exponent) ?? 0n) >= 0n
    )
      return null;
    const sum = sumReciprocalPowers(intercept.value.div(slope.value), exponent);
    if (sum === null) return null;
    const coefficient = multiplyExpressions(constant, raiseToPower(slope, exponent));
    if (equalsNumber(exponent, -1)) residues.push(coefficient);
    sums.push(multiplyExpressions(coefficient, sum));
  }
  return equalsNumber(addExpressions(...residues), 0) ? addExpressions(...sums) : null;
}

/** Sums a rational function, or one with alternating signs, whose terms it takes in pairs. */
export function sumRationalSeries(term: Expression, range: IndexRange): Derivation | null {
  const { index, lowerBound } = range;
  const { scale, ratio, remainder } = splitGeometricFactor(term, index);
  const fractions = equalsNumber(ratio, 1) || equalsNumber(ratio, -1) ? findPartialFractions(remainder, index) : null;
  if (
    fractions === null ||
    collectByDependentPart(fractions, index).some(
      ({ dependent }) => (getInteger(splitPower(dependent).exponent) ?? 0n) >= 0n,
    )
  )
    return null;

  const groupSize = equalsNumber(ratio, 1) ? 1 : 2;
  const firstIndex = addExpressions(lowerBound, multiplyExpressions(createNumber(groupSize), createSymbol(index)));
  const [firstTerm, secondTerm = ZERO] = listConsecutiveValues(firstIndex, groupSize).map((value) =>
    substituteVariable(fractions, index, value),
  );
  const sum = sumPartialFractions(subtractExpressions(firstTerm, secondTerm), index);
  if (sum === null) return null;
  const result = simplifyExpression(evaluateExact(multiplyExpressions(scale, raiseToPower(ratio, lowerBound), sum)));
  const step = createStep('knownSeries', createSumEquation(term, range, result));
  return {
    result,
    steps: areIdentical(fractions, remainder)
      ? [step]
      : [createStep('sumPartialFractions', createEquation(remainder, markChanged(fractions))), step],
  };
}

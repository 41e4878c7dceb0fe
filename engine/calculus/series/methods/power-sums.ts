/** Sums of k^m*r^k, which include the sums of powers and the geometric series. */
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { createAssumptionNotes } from '@/engine/calculus/assumptions/notes';
import { listConvergenceAssumptions } from '@/engine/calculus/assumptions/series-notes';
import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { prependStep } from '@/engine/calculus/steps';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import {
  createDifference,
  createEquation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRelation,
  createSum,
  createSymbol,
  markChanged,
  ONE,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  normalizeExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName, hasFreeVariables } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording/index';

import { compareModulusToOne, splitGeometricFactor } from '../geometric-factor';
import { countTerms, isInfiniteRange } from '../index-range';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';
import { splitIntoParts, sumEachPart } from './linearity';
import { sumSinusoid } from './sinusoid';

const MAX_DEGREE = 40;

/** The textbook formulas for the sum of k^m from 1 to n, by m. */
const POWER_SUM_FORMULAS: Partial<Record<number, { ruleId: RuleId; evaluateAt(n: Expression): Expression }>> = {
  1: { ruleId: 'sumOfIntegers', evaluateAt: (n) => createQuotient(createProduct(n, addExpressions(n, ONE)), TWO) },
  2: {
    ruleId: 'sumOfSquares',
    evaluateAt: (n) =>
      createQuotient(createProduct(n, addExpressions(n, ONE), addExpressions(n, n, ONE)), createNumber(6)),
  },
  3: {
    ruleId: 'sumOfCubes',
    evaluateAt: (n) => createPower(createQuotient(createProduct(n, addExpressions(n, ONE)), TWO), TWO),
  },
};

/** Returns the polynomial q for which r*q(k+1) - q(k) = k^degree, by comparing coefficients from the top down. */
function solveAntidifference(degree: number, ratio: Expression, index: string): Expression {
  const isPolynomial = equalsNumber(ratio, 1);
  const residuals: Expression[] = Array.from({ length: degree + 1 }, (_, power) => (power === degree ? ONE : ZERO));
  const coefficients: Expression[] = [ZERO];
  for (let power = degree; power >= 0; power -= 1) {
    const unknownPower = isPolynomial ? power + 1 : power;
    const coefficient = divideExpressions(
      residuals[power],
      isPolynomial ? createNumber(unknownPower) : subtractExpressions(ratio, ONE),
    );
    coefficients[unknownPower] = coefficient;
    let binomial = 1n;
    for (let lowerPower = 0; lowerPower < power; lowerPower += 1) {
      residuals[lowerPower] = subtractExpressions(
        residuals[lowerPower],
        multiplyExpressions(coefficient, ratio, createNumber(binomial)),
      );
      binomial = (binomial * BigInt(unknownPower - lowerPower)) / BigInt(lowerPower + 1);
    }
  }
  return buildPolynomial(coefficients, index);
}

/** Returns the unsimplified sum of `term`, which is `scale * ratio^k * k^degree`. */
function applySumFormula(term: Expression, degree: number, range: IndexRange): { ruleId: RuleId; value: Expression } {
  const { index, lowerBound, upperBound } = range;
  const { scale, ratio } = splitGeometricFactor(term, index);
  const formula = equalsNumber(ratio, 1) && equalsNumber(scale, 1) ? POWER_SUM_FORMULAS[degree] : undefined;
  if (formula !== undefined) {
    const startsAtOne = equalsNumber(lowerBound, 0) || equalsNumber(lowerBound, 1);
    const total = formula.evaluateAt(upperBound);
    return {
      ruleId: formula.ruleId,
      value: startsAtOne ? total : createDifference(total, formula.evaluateAt(subtractExpressions(lowerBound, ONE))),
    };
  }
  if (degree === 0) {
    if (equalsNumber(ratio, 1))
      return { ruleId: 'sumOfConstant', value: multiplyExpressions(scale, countTerms(range)) };
    const firstTerm = substituteVariable(term, index, lowerBound);
    if (isInfiniteRange(range))
      return {
        ruleId: 'geometricSeries',
        value: createQuotient(markChanged(firstTerm), createDifference(ONE, markChanged(ratio))),
      };
    return {
      ruleId: 'geometricSum',
      value: createProduct(
        firstTerm,
        createQuotient(createDifference(ONE, createPower(ratio, countTerms(range))), createDifference(ONE, ratio)),
      ),
    };
  }
  const antidifference = multiplyExpressions(
    scale,
    solveAntidifference(degree, ratio, index),
    raiseToPower(ratio, createSymbol(index)),
  );
  const upperValue = isInfiniteRange(range)
    ? ZERO
    : substituteVariable(antidifference, index, addExpressions(upperBound, ONE));
  const value = subtractExpressions(upperValue, substituteVariable(antidifference, index, lowerBound));
  return equalsNumber(ratio, 1)
    ? { ruleId: 'sumOfPowers', value: expandExpression(value) }
    : { ruleId: 'arithmeticGeometricSum', value };
}

/** States the first term and the ratio, or else the general formula that the next step evaluates at the ratio. */
function listPreparingSteps(term: Expression, degree: number, range: IndexRange): DerivationStep[] {
  const { ratio, remainder } = splitGeometricFactor(term, range.index);
  if (equalsNumber(ratio, 1)) return [];
  if (degree === 0) {
    const firstTerm = substituteVariable(term, range.index, range.lowerBound);
    return [createStep('geometricTermAndRatio', ['first term', firstTerm, 'and ratio', ratio])];
  }
  if (!isInfiniteRange(range) || hasFreeVariables(createSum(ratio, range.lowerBound))) return [];
  const x = createSymbol(findUnusedName(term, ['x', 'r']));
  const generalTerm = multiplyExpressions(remainder, raiseToPower(x, createSymbol(range.index)));
  const formula = simplifyExpression(applySumFormula(generalTerm, degree, range).value);
  return [createStep('differentiatedGeometricSeries', createSumEquation(generalTerm, range, formula))];
}

function sumOneTerm(term: Expression, range: IndexRange): Derivation | null {
  const { ratio, remainder } = splitGeometricFactor(term, range.index);
  const { base, exponent } = splitPower(remainder);
  const degree = equalsNumber(remainder, 1) ? 0 : Number((base.kind === 'symbol' ? getInteger(exponent) : null) ?? -1);
  const mayConverge = !isInfiniteRange(range) || hasFreeVariables(ratio) || compareModulusToOne(ratio) === -1;
  if (degree < 0 || degree > MAX_DEGREE || !mayConverge) return null;
  const { ruleId, value } = applySumFormula(term, degree, range);
  const notes = isInfiniteRange(range)
    ? listConvergenceAssumptions(ratio)
    : createAssumptionNotes(hasFreeVariables(ratio) ? [createRelation(ratio, '≠', ONE)] : []);
  return {
    result: normalizeExpression(value),
    steps: [
      ...listPreparingSteps(term, degree, range),
      createStep(ruleId, createSumEquation(term, range, value), { parameters: { ratio } }),
    ],
    notes,
  };
}

export function sumPowersAndGeometricTerms(term: Expression, range: IndexRange): Derivation | null {
  const wholeSum = equalsNumber(splitGeometricFactor(term, range.index).remainder, 1) ? sumOneTerm(term, range) : null;
  if (wholeSum !== null) return wholeSum;
  const parts = splitIntoParts(term, range.index);
  const derivation = sumEachPart(parts, range, (part) => sumOneTerm(part, range) ?? sumSinusoid(part, range));
  if (derivation === null || parts.length <= getTerms(term).length) return derivation;
  const expanded = createSum(...parts.map(({ constant, dependent }) => multiplyExpressions(constant, dependent)));
  const line = writePowersAsDivisors(createEquation(term, markChanged(expanded)));
  return prependStep(createStep('sumExpandTerm', line), derivation);
}

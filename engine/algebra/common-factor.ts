import type Fraction from 'fraction.js';

import { createNumber, createPower, NEGATIVE_ONE, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber, getFactors, getTerms, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { compareTerms } from '@/engine/expression/order';
import { areIdentical, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode } from '@/engine/expression/types';

import { mapSumFactors } from './product-form';

/** Returns the non-negative greatest common divisor of the rational coefficients of `terms`. */
export function getRationalContent(terms: readonly Expression[]): Fraction {
  return terms.reduce((divisor, term) => divisor.gcd(splitCoefficient(term).coefficient), ZERO.value);
}

/** Returns the lowest common denominator of the rational coefficients of `terms`. */
export function getCommonDenominator(terms: readonly Expression[]): NumberNode {
  return createNumber(getRationalContent(terms).d);
}

/** True for exactly one of a sum and its negation: the leading term is chosen without regard to signs. */
export function hasNegativeLeadingTerm(terms: readonly Expression[]): boolean {
  const leadingTerm = terms
    .map(splitCoefficient)
    .reduce((leading, term) => (compareTerms(term.rest, leading.rest) < 0 ? term : leading));
  return leadingTerm.coefficient.s < 0n;
}

/** Returns each base of `terms` at its lowest exponent, where a term without that base has the exponent 0. */
function listLowestPowers(terms: readonly Expression[]): Expression[] {
  const degreesByUnit = new Map<string, { unit: PowerNode; degrees: Fraction[] }>();
  for (const factor of terms.flatMap(getFactors)) {
    if (factor.kind === 'number') continue;
    const { base, exponent } = splitPower(factor);
    const { coefficient, rest } = splitCoefficient(exponent);
    const unit = createPower(base, rest);
    const entry = degreesByUnit.get(getStructuralKey(unit)) ?? { unit, degrees: [] };
    entry.degrees.push(coefficient);
    degreesByUnit.set(getStructuralKey(unit), entry);
  }
  return [...degreesByUnit.values()].flatMap(({ unit, degrees }) => {
    const initialDegree = degrees.length < terms.length ? ZERO.value : degrees[0];
    const lowestDegree = degrees.reduce((lowest, degree) => (degree.lt(lowest) ? degree : lowest), initialDegree);
    if (lowestDegree.equals(0)) return [];
    return raiseToPower(unit.base, multiplyExpressions(createNumber(lowestDegree), unit.exponent));
  });
}

/**
 * Writes the sum of `terms` as `commonFactor*cofactor`. `commonFactor` includes the common denominator, so `cofactor`
 * has no negative exponent, and has coprime integer coefficients of which the leading one is positive.
 */
export function extractCommonFactor(terms: readonly Expression[]): { commonFactor: Expression; cofactor: Expression } {
  const content = getRationalContent(terms);
  if (content.equals(0)) return { commonFactor: ZERO, cofactor: ONE };
  const commonFactor = multiplyExpressions(createNumber(content), ...listLowestPowers(terms));
  const quotients = equalsNumber(commonFactor, 1) ? terms : terms.map((term) => divideExpressions(term, commonFactor));
  return hasNegativeLeadingTerm(quotients)
    ? {
        commonFactor: multiplyExpressions(NEGATIVE_ONE, commonFactor),
        cofactor: addExpressions(...quotients.map(negateExpression)),
      }
    : { commonFactor, cofactor: addExpressions(...quotients) };
}

/** Returns `expression` as the product of its common factor and its cofactor. */
export function factorOutCommonFactor(expression: Expression): Expression {
  if (expression.kind !== 'sum') return expression;
  const { commonFactor, cofactor } = extractCommonFactor(expression.terms);
  return multiplyExpressions(commonFactor, cofactor);
}

/** Writes x/4+1/6 as (3*x+2)/12. */
export function writeOverIntegerDenominator(sum: Expression): Expression {
  const denominator = getCommonDenominator(getTerms(sum));
  return divideExpressions(addExpressions(multiplyExpressions(denominator, sum)), denominator);
}

/** Takes the common factor out of each sum among the factors of `term`, so that proportional sums cancel. */
export function factorEachSum(term: Expression): Expression {
  return mapSumFactors(term, factorOutCommonFactor);
}

/** Returns the greatest expression of which all `multiples` are integer multiples, or null when there is none. */
export function findCommonUnit(multiples: readonly Expression[]): Expression | null {
  const parts = multiples.map((multiple) => splitCoefficient(factorOutCommonFactor(multiple)));
  if (parts.length === 0 || !parts.every(({ rest }) => areIdentical(rest, parts[0].rest))) return null;
  const content = parts.reduce((divisor, { coefficient }) => divisor.gcd(coefficient), ZERO.value);
  return multiplyEachTerm(parts[0].rest, createNumber(content));
}

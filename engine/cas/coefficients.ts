/** Conversions between a polynomial and its coefficients in ascending order of degree. */
import { createNumber, createSymbol } from '@/engine/expression/create';
import { getInteger, getTerms, splitPower } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

const MAX_DEGREE = 10_000n;

/** Returns null when the expanded `polynomial` has a term that is not a monomial in `variable`. */
export function readCoefficients(polynomial: Expression, variable: string): Expression[] | null {
  const termsByDegree: (Expression[] | undefined)[] = [];
  for (const term of getTerms(polynomial)) {
    const { constant, dependent } = splitConstantFactor(term, variable);
    const { base, exponent } = splitPower(dependent);
    if (base.kind !== 'symbol' && base.kind !== 'number') return null;
    const degree = base.kind === 'symbol' ? getInteger(exponent) : 0n;
    if (degree === null || degree < 0n || degree > MAX_DEGREE) return null;
    (termsByDegree[Number(degree)] ??= []).push(constant);
  }
  return Array.from(termsByDegree, (terms = []) => addExpressions(...terms));
}

export function buildPolynomial(coefficients: readonly Expression[], variable: string): Expression {
  return addExpressions(
    ...coefficients.map((coefficient, degree) =>
      multiplyExpressions(coefficient, raiseToPower(createSymbol(variable), createNumber(degree))),
    ),
  );
}

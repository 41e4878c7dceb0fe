import { buildPolynomial } from '@/engine/cas/coefficients';
import { evaluateWithCas } from '@/engine/cas/evaluate';
import { replaceGenerators } from '@/engine/cas/generators';
import { evaluateAtSamplePoint } from '@/engine/cas/sample-point';
import { UnsolvedError } from '@/engine/derivation/errors';
import { createSymbol, ONE, ZERO } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { getPolynomialCoefficients, getPolynomialDegree } from './coefficients';
import { expandExpression } from './expand';

function findQuotient(dividend: Expression, divisor: Expression, variable: string): Expression {
  if (divisor.kind !== 'sum') {
    const quotients = getTerms(dividend).map((term) => divideExpressions(term, divisor));
    return expandExpression(
      addExpressions(...quotients.filter((term) => getPolynomialDegree(term, variable) !== null)),
    );
  }
  const { expressions, restoreGenerators } = replaceGenerators([dividend, divisor]);
  const quotient = evaluateWithCas('PolynomialQuotient', ...expressions, createSymbol(variable));
  if (quotient === null) throw new UnsolvedError('unsolved');
  return expandExpression(restoreGenerators(quotient));
}

function vanishesAtSamplePoint(coefficient: Expression): boolean {
  return evaluateAtSamplePoint(replaceGenerators([coefficient]).expressions[0]).equals(0);
}

/** Both operands must be polynomials in `variable`. The quotient and the remainder are expanded. */
export function dividePolynomials(
  dividend: Expression,
  divisor: Expression,
  variable: string,
): { quotient: Expression; remainder: Expression } {
  const operands = [dividend, divisor].map(expandExpression);
  const [dividendDegree, divisorDegree] = operands.map((operand) => getPolynomialDegree(operand, variable));
  if (dividendDegree === null || divisorDegree === null) throw new UnsolvedError('unsolved');
  if (dividendDegree < divisorDegree) return { quotient: ZERO, remainder: operands[0] };
  const quotient = findQuotient(operands[0], operands[1], variable);
  const difference = subtractExpressions(operands[0], multiplyExpressions(quotient, operands[1]));
  const coefficients = getPolynomialCoefficients(difference, variable);
  // The quotient is right exactly when the difference has a lower degree than the divisor.
  if (coefficients === null || !coefficients.slice(divisorDegree).every(vanishesAtSamplePoint))
    throw new UnsolvedError('unsolved');
  return { quotient, remainder: buildPolynomial(coefficients.slice(0, divisorDegree), variable) };
}

/** Returns the polynomial of least degree that equals `fraction` at each root of `modulus`. */
export function reduceFractionModulo(
  fraction: { numerator: Expression; denominator: Expression },
  modulus: Expression,
  variable: string,
): Expression {
  // Extended Euclidean algorithm, with the invariant `multiplier*denominator = remainder` modulo `modulus`.
  let previous: Record<'remainder' | 'multiplier', Expression> = { remainder: modulus, multiplier: ZERO };
  let current: typeof previous = { remainder: expandExpression(fraction.denominator), multiplier: ONE };
  while (containsVariable(current.remainder, variable)) {
    const { quotient, remainder } = dividePolynomials(previous.remainder, current.remainder, variable);
    const multiplier = subtractExpressions(previous.multiplier, multiplyExpressions(quotient, current.multiplier));
    [previous, current] = [current, { remainder, multiplier: expandExpression(multiplier) }];
  }
  const product = multiplyExpressions(fraction.numerator, current.multiplier, invertExpression(current.remainder));
  return dividePolynomials(product, modulus, variable).remainder;
}

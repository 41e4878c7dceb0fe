import { combineFractions, writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { estimateDegree, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { dividePolynomials } from '@/engine/algebra/polynomial/divide';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { createRoot, listRadicals } from '@/engine/algebra/radicals';
import { decideZero } from '@/engine/algebra/zero-test';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { prependStep } from '@/engine/calculus/steps';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import {
  createEquation,
  createNumber,
  createProduct,
  createSymbol,
  markChanged,
  NEGATIVE_ONE,
  ONE,
  TWO,
} from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { getNumerator } from '@/engine/expression/rational';
import { splitRationalPower } from '@/engine/expression/split';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution } from '../change-variable';
import { createSignStep, restoreSign } from '../sign-symbol';
import type { IntegrationProblem } from '../types';

/** Writes a rational function of `x` in `u = x+offset/x` by reducing modulo `x^2-u*x+offset`, or returns null. */
function expressInReciprocalSum(fraction: Expression, modulus: Expression, variable: string): Expression | null {
  const { numerator, denominator } = combineFractions(fraction);
  const [reducedNumerator, reducedDenominator] = [numerator, denominator].map(
    (polynomial) => dividePolynomials(polynomial, modulus, variable).remainder,
  );
  const { quotient, remainder } = dividePolynomials(reducedNumerator, reducedDenominator, variable);
  return !containsVariable(quotient, variable) && decideZero(remainder) === true
    ? writeAsSingleFraction(quotient)
    : null;
}

/** Integrates `R(x)/sqrt(Q)` for a symmetric quartic `Q` with `u = x±1/x`, where `sqrt(Q) = abs(x)*sqrt(Q/x^2)`. */
export function integrateByReciprocalSum(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const radical = listRadicals(integrand, variable).at(0);
  if (radical?.index !== 2 || estimateDegree(radical.radicand, variable) !== 4) return null;
  const x = createSymbol(variable);
  const rationalPart = divideExpressions(multiplyExpressions(integrand, createRoot(radical)), x);
  if (!isRationalIn(rationalPart, variable)) return null;
  const [symbol, signSymbol] = [problem.createUnusedSymbol(), problem.createUnusedSymbol(['s'])];

  return findFirstResult([ONE, NEGATIVE_ONE], (offset) => {
    const definition = addExpressions(x, divideExpressions(offset, x));
    const modulus = buildPolynomial([offset, negateExpression(symbol), ONE], variable);
    const radicand = expressInReciprocalSum(
      divideExpressions(radical.radicand, raiseToPower(x, TWO)),
      modulus,
      variable,
    );
    const cofactor =
      radicand &&
      expressInReciprocalSum(
        divideExpressions(rationalPart, differentiateExpression(definition, variable)),
        modulus,
        variable,
      );
    if (radicand === null || cofactor === null) return null;
    const expandedRadicand = expandExpression(radicand);
    const restoredRadicand = substituteVariable(expandedRadicand, symbol.name, definition);
    const restoredRoot = divideExpressions(multiplyExpressions(signSymbol, createRoot(radical)), x);
    const derivation = continueWithSubstitution(problem, {
      symbol,
      definition,
      integrand: divideExpressions(multiplyExpressions(signSymbol, cofactor), takeSquareRoot(expandedRadicand)),
      restoreNode(node) {
        const { base, exponent } = splitRationalPower(node);
        const isRoot = exponent.d === 2n && areIdentical(base, restoredRadicand);
        return isRoot ? raiseToPower(restoredRoot, createNumber(getNumerator(exponent))) : null;
      },
    });
    const rootIdentity = createEquation(
      createRoot(radical),
      markChanged(createProduct(signSymbol, x, takeSquareRoot(restoredRadicand))),
    );
    return (
      derivation && restoreSign(prependStep(createSignStep(signSymbol, x, rootIdentity), derivation), signSymbol, x)
    );
  });
}

import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { computeDiscriminant, getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { dividePolynomials } from '@/engine/algebra/polynomial/divide';
import { takeUnsignedRoot } from '@/engine/algebra/radicals';
import { isAssumedNegative } from '@/engine/algebra/signs';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { buildPolynomial } from '@/engine/cas/coefficients';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createRational, NEGATIVE_ONE, ONE, ONE_HALF, PI, TWO, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { computeResiduePolynomial, readPartialFraction } from '../partial-fraction';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

const MAX_BINOMIAL_DEGREE = 12;

/** Each factor is a list of coefficients, ascending and monic. */
type Factorization = Expression[][];

/** Factors `x^n+constant` by pairing its conjugate roots, which lie on a circle. */
function factorBinomial(constant: Expression, degree: number): Factorization {
  const isDifference = isAssumedNegative(constant);
  const radius = takeUnsignedRoot(isDifference ? negateExpression(constant) : constant, degree);
  const factors: Factorization = [];
  for (let multiple = isDifference ? 0 : 1; multiple <= degree; multiple += 2) {
    const cosine = evaluateExact(createCall('cos', multiplyExpressions(createRational(multiple, degree), PI)));
    const negatedRealPart = multiplyExpressions(NEGATIVE_ONE, radius, cosine);
    factors.push(
      multiple % degree === 0
        ? [negatedRealPart, ONE]
        : [raiseToPower(radius, TWO), multiplyExpressions(TWO, negatedRealPart), ONE],
    );
  }
  return factors;
}

/** Returns the two reals with the given sum and product, or null when they are not real. */
export function solveSumAndProduct(sum: Expression, product: Expression): Expression[] | null {
  const discriminant = computeDiscriminant({ a: ONE, b: sum, c: product });
  if (isAssumedNegative(discriminant)) return null;
  const root = takeUnsignedRoot(discriminant);
  return [root, negateExpression(root)].map((offset) => multiplyEachTerm(addExpressions(sum, offset), ONE_HALF));
}

/** Factors a biquadratic or a palindromic quartic into two quadratics. */
function factorQuartic([constant, linear, quadratic, cubic]: readonly Expression[]): Factorization | null {
  if (!equalsNumber(cubic, 0)) {
    const ratio = divideExpressions(linear, cubic);
    if (!areIdentical(raiseToPower(ratio, TWO), constant)) return null;
    const slopes = solveSumAndProduct(cubic, subtractExpressions(quadratic, multiplyExpressions(TWO, ratio)));
    return slopes && slopes.map((slope) => [ratio, slope, ONE]);
  }
  if (!equalsNumber(linear, 0)) return null;
  const offsets = solveSumAndProduct(quadratic, constant);
  if (offsets !== null) return offsets.map((offset) => [offset, ZERO, ONE]);
  const offset = takeSquareRoot(constant);
  const slope = takeUnsignedRoot(subtractExpressions(multiplyExpressions(TWO, offset), quadratic));
  return [slope, negateExpression(slope)].map((signedSlope) => [offset, signedSlope, ONE]);
}

function factorOverReals(coefficients: readonly Expression[]): Factorization | null {
  const degree = coefficients.length - 1;
  const monic = coefficients.map((coefficient) => divideExpressions(coefficient, coefficients[degree]));
  if (monic.slice(1, -1).every((coefficient) => equalsNumber(coefficient, 0)))
    return degree <= MAX_BINOMIAL_DEGREE ? factorBinomial(monic[0], degree) : null;
  return degree === 4 ? factorQuartic(monic) : null;
}

/** Splits a proper fraction whose denominator is irreducible over the rationals into real partial fractions. */
export function integrateByRealFactors(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const fraction = readPartialFraction(integrand, variable);
  if (fraction?.multiplicity !== 1) return null;
  const coefficients = getPolynomialCoefficients(fraction.factor, variable);
  const factors = coefficients !== null && coefficients.length > 3 ? factorOverReals(coefficients) : null;
  if (factors === null) return null;
  // The residue of P/Q at a root is P/Q', so the numerator over a factor q is (P/Q')*q' modulo q.
  const residue = computeResiduePolynomial(fraction, variable);
  const fractions = factors.map((factorCoefficients) => {
    const factor = buildPolynomial(factorCoefficients, variable);
    const product = multiplyExpressions(residue, differentiateExpression(factor, variable));
    return divideExpressions(factorOutCommonFactor(dividePolynomials(product, factor, variable).remainder), factor);
  });
  return continueWithRewrite(problem, 'integralRealPartialFractions', addExpressions(...fractions));
}

/** Integrates `R(x)/sqrt(Q)`, where `R` is rational and `Q` is quadratic, one partial fraction of `R` at a time. */
import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { decomposePartialFractions } from '@/engine/algebra/partial-fractions/decompose';
import { readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree, isPolynomialIn, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { dividePolynomials, reduceFractionModulo } from '@/engine/algebra/polynomial/divide';
import { createRoot, listRadicals } from '@/engine/algebra/radicals';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createRational, createSum, createSymbol, ONE_HALF, ZERO } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { raiseToInteger } from '@/engine/expression/operations';
import type { Expression } from '@/engine/expression/types';

import { type PartialFraction, readPartialFraction } from '../partial-fraction';
import { continueWithReduction, continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';
import { integrateSimplePoleOverRoot } from './simple-pole-over-root';

/** Returns the `R` for which `(coefficient*sqrt(radicand))' = R/sqrt(radicand)`. */
function differentiateOverRoot(coefficient: Expression, radicand: Expression, variable: string): Expression {
  return addExpressions(
    multiplyExpressions(differentiateExpression(coefficient, variable), radicand),
    multiplyExpressions(ONE_HALF, coefficient, differentiateExpression(radicand, variable)),
  );
}

/** Applies `∫P/sqrt(Q) = S*sqrt(Q) + λ*∫1/sqrt(Q)`, matching the coefficients of `S` from the highest down. */
function reducePolynomial(
  problem: IntegrationProblem,
  polynomial: Expression,
  radicand: Expression,
): Derivation | null {
  const { variable } = problem;
  let coefficient: Expression = ZERO;
  let remainder = polynomial;
  for (let degree = estimateDegree(polynomial, variable) - 1; degree >= 0; degree -= 1) {
    const monomial = raiseToInteger(createSymbol(variable), degree);
    const division = dividePolynomials(remainder, differentiateOverRoot(monomial, radicand, variable), variable);
    coefficient = addExpressions(coefficient, multiplyExpressions(division.quotient, monomial));
    remainder = division.remainder;
  }
  return continueWithReduction(problem, {
    ruleId: 'integralRadicalReduction',
    integratedPart: multiplyExpressions(factorOutCommonFactor(coefficient), takeSquareRoot(radicand)),
    remainingIntegrand: divideExpressions(remainder, takeSquareRoot(radicand)),
  });
}

/** Lowers the power of the denominator `q` by subtracting the derivative of `B*sqrt(Q)/q^j`. */
function reduceFraction(
  problem: IntegrationProblem,
  fraction: PartialFraction,
  radicand: Expression,
): Derivation | null {
  const { variable } = problem;
  const { numerator, factor, multiplicity } = fraction;
  const division = dividePolynomials(radicand, factor, variable);
  const dividesRadicand = equalsNumber(division.remainder, 0);
  if (multiplicity === 1 && !dividesRadicand) return integrateSimplePoleOverRoot(problem, fraction, radicand);

  // The order of vanishing of sqrt(Q)/q^j at a root of q is the factor that differentiation brings down.
  const order = dividesRadicand ? createRational(1 - 2 * multiplicity, 2) : createNumber(1 - multiplicity);
  const denominator = multiplyExpressions(
    order,
    differentiateExpression(factor, variable),
    dividesRadicand ? division.quotient : radicand,
  );
  const coefficient = multiplyExpressions(
    factorOutCommonFactor(reduceFractionModulo({ numerator, denominator }, factor, variable)),
    raiseToInteger(factor, dividesRadicand ? -multiplicity : 1 - multiplicity),
  );
  const remainder = subtractExpressions(
    multiplyExpressions(numerator, raiseToInteger(factor, -multiplicity)),
    differentiateOverRoot(coefficient, radicand, variable),
  );
  return continueWithReduction(problem, {
    ruleId: 'integralReduction',
    integratedPart: multiplyExpressions(coefficient, takeSquareRoot(radicand)),
    remainingIntegrand: divideExpressions(writeAsSingleFraction(remainder), takeSquareRoot(radicand)),
  });
}

export function integrateQuadraticRadical(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  const radical = listRadicals(integrand, variable).at(0);
  if (radical?.index !== 2 || readQuadratic(radical.radicand, variable) === null) return null;
  const root = createRoot(radical);
  const rationalPart = multiplyExpressions(integrand, root);
  if (!isRationalIn(rationalPart, variable)) return null;
  if (isPolynomialIn(rationalPart, variable)) return reducePolynomial(problem, rationalPart, radical.radicand);

  const terms = getTerms(decomposePartialFractions(rationalPart, variable) ?? rationalPart);
  const fraction = terms.length === 1 ? readPartialFraction(terms[0], variable) : null;
  if (fraction !== null) return reduceFraction(problem, fraction, radical.radicand);
  const polynomial = createSum(...terms.filter((term) => isPolynomialIn(term, variable)));
  const parts = [polynomial, ...terms.filter((term) => !isPolynomialIn(term, variable))];
  return continueWithRewrite(
    problem,
    'integralPartialFractions',
    addExpressions(...parts.map((part) => divideExpressions(part, root))),
  );
}

import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import {
  computeDiscriminant,
  getPolynomialCoefficients,
  type Quadratic,
} from '@/engine/algebra/polynomial/coefficients';
import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createSymbol, ONE, ONE_HALF, TWO, ZERO } from '@/engine/expression/create';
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
import { splitConstantFactor } from '@/engine/expression/split';
import { substituteVariable } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';

import { continueWithSubstitution } from '../change-variable';
import type { PartialFraction } from '../partial-fraction';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';
import { solveSumAndProduct } from './real-factors';

/** A way to write the radicand as `Q = multiple*q + scale*line^2`, where `q` is the quadratic denominator. */
interface SquareDecomposition {
  multiple: Expression;
  scale: Expression;
  line: Expression;
  /** The linear `N` for which `(line/sqrt(Q))' = N/Q^(3/2)`. */
  derivativeNumerator: Expression;
}

function listCoefficients(polynomial: Expression, variable: string): Quadratic {
  const [c = ZERO, b = ZERO, a = ZERO] = getPolynomialCoefficients(polynomial, variable) ?? [];
  return { a, b, c };
}

/** Returns the determinant of the coefficients of two linear polynomials, which is 0 when they are proportional. */
function computeDeterminant(left: Expression, right: Expression, variable: string): Expression {
  const [first, second] = [listCoefficients(left, variable), listCoefficients(right, variable)];
  return expandExpression(
    subtractExpressions(multiplyExpressions(first.b, second.c), multiplyExpressions(first.c, second.b)),
  );
}

function findRealRoots({ a, b, c }: Quadratic): Expression[] | null {
  return solveSumAndProduct(divideExpressions(negateExpression(b), a), divideExpressions(c, a));
}

/** With `u = (2*Q(r) + Q'(r)*(x-r))/sqrt(Q)`, the integral of `1/((x-r)*sqrt(Q))` is that of `2/(u^2-4*Q(r))`. */
function substituteAtLinearPole(
  problem: IntegrationProblem,
  { numerator, factor }: PartialFraction,
  radicand: Expression,
) {
  const { variable } = problem;
  const { b: slope, c: offset } = listCoefficients(factor, variable);
  const pole = divideExpressions(negateExpression(offset), slope);
  const [value, derivative] = [radicand, differentiateExpression(radicand, variable)].map((polynomial) =>
    expandExpression(substituteVariable(polynomial, variable, pole)),
  );
  const tangent = multiplyExpressions(derivative, subtractExpressions(createSymbol(variable), pole));
  const line = factorOutCommonFactor(expandExpression(addExpressions(multiplyExpressions(TWO, value), tangent)));
  const { constant: scale, dependent } = splitConstantFactor(line, variable);
  const symbol = problem.createUnusedSymbol();
  const denominator = subtractExpressions(
    raiseToPower(multiplyExpressions(scale, symbol), TWO),
    multiplyExpressions(createNumber(4), value),
  );
  return continueWithSubstitution(problem, {
    symbol,
    definition: divideExpressions(dependent, takeSquareRoot(radicand)),
    integrand: divideExpressions(
      multiplyExpressions(TWO, numerator, scale),
      multiplyExpressions(slope, factorOutCommonFactor(denominator)),
    ),
    ruleId: 'integralRationalizingSubstitution',
  });
}

/** Finds the two values of `multiple` for which `radicand - multiple*factor` has the discriminant 0. */
function listSquareDecompositions(
  problem: IntegrationProblem,
  factor: Expression,
  radicand: Expression,
): SquareDecomposition[] {
  const { variable } = problem;
  function subtractMultiple(multiple: Expression): Quadratic {
    return listCoefficients(subtractExpressions(radicand, multiplyExpressions(multiple, factor)), variable);
  }
  const unknown = problem.createUnusedSymbol();
  const multiples = findRealRoots(listCoefficients(computeDiscriminant(subtractMultiple(unknown)), unknown.name)) ?? [];
  return multiples.map((multiple) => {
    const { a, b, c } = subtractMultiple(multiple);
    const isConstant = equalsNumber(a, 0);
    const line = isConstant
      ? ONE
      : addExpressions(createSymbol(variable), simplifyExpression(divideExpressions(b, multiplyExpressions(TWO, a))));
    const derivativeNumerator = subtractExpressions(
      isConstant ? ZERO : radicand,
      multiplyExpressions(ONE_HALF, line, differentiateExpression(radicand, variable)),
    );
    return { multiple, scale: isConstant ? c : a, line, derivativeNumerator: expandExpression(derivativeNumerator) };
  });
}

/** Writes the linear `numerator` as a combination of the two linear polynomials of `basis`, and returns the weights. */
function solveCombination(
  numerator: Expression,
  [first, second]: readonly Expression[],
  variable: string,
): Expression[] {
  const determinant = computeDeterminant(first, second, variable);
  return [computeDeterminant(numerator, second, variable), computeDeterminant(first, numerator, variable)].map(
    (minor) => simplifyExpression(divideExpressions(minor, determinant)),
  );
}

/** With `u = line/sqrt(Q)`, the integral of `N/(q*sqrt(Q))` is that of `multiple/(1-scale*u^2)`. */
function substituteAtQuadraticPole(
  problem: IntegrationProblem,
  { numerator, factor }: PartialFraction,
  radicand: Expression,
) {
  const { variable } = problem;
  const root = takeSquareRoot(radicand);
  const decompositions = listSquareDecompositions(problem, factor, radicand);
  if (decompositions.length === 0) return null;
  const basis = decompositions.map(({ derivativeNumerator }) => derivativeNumerator);
  const weights = solveCombination(numerator, basis, variable);
  const zeroIndex = weights.findIndex((weight) => equalsNumber(weight, 0));
  if (zeroIndex === -1) {
    const terms = weights.map((weight, index) =>
      divideExpressions(multiplyExpressions(weight, basis[index]), multiplyExpressions(factor, root)),
    );
    return continueWithRewrite(problem, 'integralSplitNumerator', addExpressions(...terms));
  }
  const { multiple, scale, line } = decompositions[1 - zeroIndex];
  const symbol = problem.createUnusedSymbol();
  return continueWithSubstitution(problem, {
    symbol,
    definition: divideExpressions(line, root),
    integrand: divideExpressions(
      multiplyExpressions(weights[1 - zeroIndex], multiple),
      subtractExpressions(ONE, multiplyExpressions(scale, raiseToPower(symbol, TWO))),
    ),
    ruleId: 'integralRationalizingSubstitution',
  });
}

function splitAtRealPoles(problem: IntegrationProblem, { numerator, factor }: PartialFraction, radicand: Expression) {
  const { variable } = problem;
  const quadratic = listCoefficients(factor, variable);
  const lines = findRealRoots(quadratic)?.map((pole) => subtractExpressions(createSymbol(variable), pole));
  if (lines === undefined) return null;
  const terms = solveCombination(numerator, lines, variable).map((weight, index) =>
    divideExpressions(weight, multiplyExpressions(quadratic.a, lines[1 - index], takeSquareRoot(radicand))),
  );
  return continueWithRewrite(problem, 'integralRealPartialFractions', addExpressions(...terms));
}

/** Integrates `N/(q*sqrt(Q))` for a linear or quadratic `q` that does not divide the quadratic `Q`. */
export function integrateSimplePoleOverRoot(
  problem: IntegrationProblem,
  fraction: PartialFraction,
  radicand: Expression,
): Derivation | null {
  const degree = estimateDegree(fraction.factor, problem.variable);
  if (degree > 2) return null;
  if (degree === 1) return substituteAtLinearPole(problem, fraction, radicand);
  return substituteAtQuadraticPole(problem, fraction, radicand) ?? splitAtRealPoles(problem, fraction, radicand);
}

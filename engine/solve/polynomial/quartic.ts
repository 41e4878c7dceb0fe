/** Ferrari's method for the depressed quartic `t^4 + p*t^2 + q*t + r`. */
import { isNumericConstant } from '@/engine/algebra/expression-kinds';
import { getPolynomialCoefficients } from '@/engine/algebra/polynomial/coefficients';
import { factorPolynomial } from '@/engine/algebra/polynomial/factor';
import { buildPolynomial } from '@/engine/cas/coefficients';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import {
  createEquation,
  createNumber,
  createSymbol,
  IMAGINARY_UNIT,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  TWO,
  ZERO,
} from '@/engine/expression/create';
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
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';

import { decideSign } from '../decisions';
import { prependSteps, reduceToValues } from '../reductions';
import { createAssignmentLine } from '../relations';
import type { Reduction, SolveContext } from '../types';

import { applyCubicFormula } from './cubic';
import { depressPolynomial } from './depress';
import { applyQuadraticFormula } from './quadratic';

const SIGNS = [NEGATIVE_ONE, ONE];

/** Writes the square root of a negative real as a multiple of `i`. */
function takeComplexSquareRoot(radicand: Expression): Expression {
  return decideSign(radicand) === -1
    ? multiplyExpressions(takeSquareRoot(negateExpression(radicand)), IMAGINARY_UNIT)
    : takeSquareRoot(radicand);
}

/** The resolvent is negative at zero, so with real coefficients it has a positive root. A rational one is preferred. */
function findPositiveResolventRoot(resolvent: Expression, context: SolveContext): Expression | null {
  const factors = factorPolynomial(resolvent).factors.map(
    ({ factor }) => getPolynomialCoefficients(factor, context.variable) ?? [],
  );
  return findFirstResult(
    factors.sort((left, right) => left.length - right.length),
    (coefficients) => {
      if (coefficients.length > 2 && !context.allowsCubicFormula) return null;
      const applyFormula = coefficients.length === 3 ? applyQuadraticFormula : applyCubicFormula;
      const roots =
        coefficients.length === 2
          ? [divideExpressions(negateExpression(coefficients[0]), coefficients[1])]
          : applyFormula(coefficients, context).cases.map(({ equation }) => equation.right);
      return roots.find((root) => computeSign(root) === 1) ?? null;
    },
  );
}

/**
 * With a root `m` of `m^3 + 2*p*m^2 + (p^2-4*r)*m - q^2` and `s = ±sqrt(m)`, the roots are
 * `t = (s ± sqrt(-m-2*p-2*q/s))/2`. `coefficients` are in ascending order of degree.
 */
export function applyQuarticFormula(coefficients: readonly Expression[], context: SolveContext): Reduction | null {
  const symbol = createSymbol(context.variable);
  const { coefficients: depressedCoefficients, name, shift, steps } = depressPolynomial(coefficients, context.variable);
  const [constant, linear, quadratic] = depressedCoefficients;
  if (equalsNumber(linear, 0)) {
    const equation = createEquation(buildPolynomial(depressedCoefficients, name), ZERO);
    return { steps, cases: [{ equation, substitution: { name, target: subtractExpressions(symbol, shift) } }] };
  }
  if (!coefficients.every(isNumericConstant)) return null;

  const resolventName = findUnusedName(symbol, ['m', 'w']);
  const resolventCoefficients = [
    negateExpression(raiseToPower(linear, TWO)),
    subtractExpressions(raiseToPower(quadratic, TWO), multiplyExpressions(createNumber(4), constant)),
    multiplyExpressions(TWO, quadratic),
    ONE,
  ];
  const resolvent = buildPolynomial(resolventCoefficients, resolventName);
  const resolventRoot = findPositiveResolventRoot(resolvent, { ...context, variable: resolventName });
  if (resolventRoot === null) return null;

  const roots = SIGNS.flatMap((outerSign) => {
    const outerRoot = multiplyExpressions(outerSign, takeSquareRoot(resolventRoot));
    const radicand = negateExpression(
      addExpressions(
        resolventRoot,
        multiplyExpressions(TWO, addExpressions(quadratic, divideExpressions(linear, outerRoot))),
      ),
    );
    const innerRoot = takeComplexSquareRoot(radicand);
    return SIGNS.map((innerSign) =>
      addExpressions(
        shift,
        multiplyExpressions(ONE_HALF, outerRoot),
        multiplyExpressions(innerSign, ONE_HALF, innerRoot),
      ),
    );
  });
  const resolventStep = createStep('solveResolventCubic', [
    createEquation(resolvent, ZERO),
    ',',
    createAssignmentLine(resolventName, resolventRoot),
  ]);
  return prependSteps([...steps, resolventStep], reduceToValues('solveFerrari', symbol, roots));
}

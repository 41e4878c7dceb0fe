import { extractCommonFactor } from '@/engine/algebra/common-factor';
import { type Quadratic, readQuadratic } from '@/engine/algebra/polynomial/coefficients';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { takeUnsignedRoot } from '@/engine/algebra/radicals';
import { createRealLogarithm, isAssumedNegative } from '@/engine/algebra/signs';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createSymbol, NEGATIVE_ONE, ONE, TWO } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { splitRationalPower } from '@/engine/expression/split';

import { applyFormula } from '../steps';
import type { IntegrationProblem } from '../types';

function integrateReciprocal(problem: IntegrationProblem, { a, c }: Quadratic): Derivation | null {
  const product = expandExpression(multiplyExpressions(a, c));
  const scaledVariable = multiplyExpressions(a, createSymbol(problem.variable));
  const orientation = isAssumedNegative(a) ? NEGATIVE_ONE : ONE;
  if (!isAssumedNegative(product)) {
    const root = multiplyExpressions(orientation, takeUnsignedRoot(product));
    const angle = createCall('atan', divideExpressions(scaledVariable, root));
    return applyFormula(problem, 'integralArctangentForm', divideExpressions(angle, root));
  }
  const root = multiplyExpressions(orientation, takeUnsignedRoot(negateExpression(product)));
  // A textbook splits a denominator with rational roots into partial fractions.
  if (root.kind === 'number' && a.kind === 'number') return null;
  const quotient = divideExpressions(
    extractCommonFactor(getTerms(subtractExpressions(scaledVariable, root))).cofactor,
    extractCommonFactor(getTerms(addExpressions(scaledVariable, root))).cofactor,
  );
  const result = divideExpressions(createRealLogarithm(quotient), multiplyExpressions(TWO, root));
  return applyFormula(problem, 'integralLogarithmForm', result);
}

function integrateReciprocalRoot(problem: IntegrationProblem, { a, c }: Quadratic): Derivation {
  const isArcsine = isAssumedNegative(a);
  const root = takeUnsignedRoot(isArcsine ? negateExpression(a) : a);
  const scaledVariable = multiplyExpressions(root, createSymbol(problem.variable));
  if (isArcsine) {
    const angle = createCall('asin', divideExpressions(scaledVariable, takeSquareRoot(c)));
    return applyFormula(problem, 'integralArcsineForm', divideExpressions(angle, root));
  }
  const logarithm = createRealLogarithm(addExpressions(scaledVariable, invertExpression(problem.integrand)));
  return applyFormula(problem, 'integralRootLogarithmForm', divideExpressions(logarithm, root));
}

/** Integrates `1/(a*x^2+c)` and `1/sqrt(a*x^2+c)`. */
export function integrateStandardQuadratic(problem: IntegrationProblem): Derivation | null {
  const { base, exponent } = splitRationalPower(problem.integrand);
  if (!exponent.equals(-1) && !exponent.mul(2).equals(-1)) return null;
  const quadratic = readQuadratic(base, problem.variable);
  if (quadratic === null || !equalsNumber(quadratic.b, 0) || equalsNumber(quadratic.c, 0)) return null;
  return exponent.equals(-1) ? integrateReciprocal(problem, quadratic) : integrateReciprocalRoot(problem, quadratic);
}

import {
  CIRCULAR_RATIOS,
  FUNCTION_FAMILIES,
  HYPERBOLIC_RATIOS,
  listAngles,
} from '@/engine/algebra/trigonometry/sine-cosine';
import type { Derivation } from '@/engine/derivation/types';
import { HALF_PI } from '@/engine/expression/angle-units';
import { createCall, ONE, ONE_HALF, TWO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import {
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { splitConstantFactor, splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { expandNumerator } from '../expand-numerator';
import { continueWithRewrite } from '../steps';
import type { IntegrationProblem } from '../types';

/** Writes a multiple of `1±cos(θ)`, `1±sin(θ)` or `cosh(θ)±1` as a square, or returns null. */
function convertToSquare(sum: Expression, variable: string): Expression | null {
  const { constant, dependent } = splitConstantTerm(sum, variable);
  const { constant: amplitude, dependent: sinusoid } = splitConstantFactor(dependent, variable);
  const isSum = areIdentical(amplitude, constant);
  if (!isCallTo(sinusoid, 'sin', 'cos', 'cosh') || !(isSum || areIdentical(amplitude, negateExpression(constant))))
    return null;
  const family = sinusoid.name === 'cosh' ? HYPERBOLIC_RATIOS : CIRCULAR_RATIOS;
  const cosineAngle = sinusoid.name === 'sin' ? subtractExpressions(sinusoid.args[0], HALF_PI) : sinusoid.args[0];
  const halfSinusoid = createCall(isSum ? family.cosine : family.sine, multiplyEachTerm(cosineAngle, ONE_HALF));
  return multiplyExpressions(TWO, constant, isSum ? ONE : family.sign, raiseToPower(halfSinusoid, TWO));
}

/** Applies a half-angle identity to each radicand or denominator that it turns into a square. */
function applyHalfAngleSquares(expression: Expression, variable: string): Expression {
  return rewriteBottomUp(expression, (node) => {
    if (node.kind !== 'power' || node.base.kind !== 'sum') return null;
    const square = convertToSquare(node.base, variable);
    return square && raiseToPower(square, node.exponent);
  });
}

/** Integrates forms such as `sqrt(1+cos(x))` and `x/(1-sin(x))`, where the half angle is the only angle left. */
export function integrateByHalfAngleSquare(problem: IntegrationProblem): Derivation | null {
  const { integrand, variable } = problem;
  if (!areIdentical(expandNumerator(integrand, variable), integrand)) return null;
  const rewritten = applyHalfAngleSquares(integrand, variable);
  const angles = FUNCTION_FAMILIES.flatMap((family) => listAngles(rewritten, variable, family));
  return angles.length === 1 ? continueWithRewrite(problem, 'integralHalfAngleSquare', rewritten) : null;
}

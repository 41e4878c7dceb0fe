import { createCall, E, ONE, TWO } from '@/engine/expression/create';
import { getTerms, isCallTo, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { isNonNegativeOnDomain } from './signs';
import { invertExpression } from './terms';
import { CIRCULAR_RATIOS, expandMultipleAngles, listAngles, type SineCosine } from './trigonometry';

export function takeLogarithm(argument: Expression): Expression {
  return isConstantNamed(argument, 'e') ? ONE : createCall('ln', argument);
}

/** Returns the sine and cosine of an inverse trigonometric call, or null for any other node. */
function solveReferenceTriangle(angle: Expression): SineCosine | null {
  if (!isCallTo(angle, 'asin', 'acos', 'atan', 'asec', 'acsc')) return null;
  const ratio = angle.name === 'asec' || angle.name === 'acsc' ? invertExpression(angle.args[0]) : angle.args[0];
  const square = raiseToPower(ratio, TWO);
  if (angle.name === 'atan') {
    const cosine = invertExpression(takeSquareRoot(addExpressions(square, ONE)));
    return { sine: multiplyExpressions(ratio, cosine), cosine };
  }
  const otherSide = takeSquareRoot(subtractExpressions(ONE, square));
  const isSine = angle.name === 'asin' || angle.name === 'acsc';
  return isSine ? { sine: ratio, cosine: otherSide } : { sine: otherSide, cosine: ratio };
}

/** Applies `ln(b^k) = k*ln(b)` for a non-negative `b`, and `e^(k*ln(b)) = b^k` for a constant `k`. */
function cancelLogarithm(node: Expression, variable: string): Expression | null {
  if (!containsVariable(node, variable)) return null;
  if (isCallTo(node, 'ln') && node.args[0].kind === 'power') {
    const { base, exponent } = node.args[0];
    const isValid = isNonNegativeOnDomain(base) || (exponent.kind === 'number' && exponent.value.n % 2n === 1n);
    return isValid ? multiplyExpressions(exponent, takeLogarithm(base)) : null;
  }
  if (node.kind !== 'power' || !isConstantNamed(node.base, 'e')) return null;
  const powers = getTerms(node.exponent).map((term) => {
    const { constant, dependent } = splitConstantFactor(term, variable);
    return isCallTo(dependent, 'ln') ? raiseToPower(dependent.args[0], constant) : raiseToPower(E, term);
  });
  return multiplyExpressions(...powers);
}

/** Simplifies each function of its own inverse, as in `ln(e^x)` and `cos(2*asin(x))`. */
export function simplifyCompositions(expression: Expression, variable: string): Expression {
  return listAngles(expression, variable, CIRCULAR_RATIOS).reduce(
    (simplified, multiple) => {
      const angle = splitCoefficient(multiple).rest;
      const triangle = solveReferenceTriangle(angle);
      if (triangle === null) return simplified;
      return expandMultipleAngles(simplified, { ...triangle, angle, family: CIRCULAR_RATIOS }, variable);
    },
    rewriteBottomUp(expression, (node) => cancelLogarithm(node, variable)),
  );
}

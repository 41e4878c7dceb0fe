import type Fraction from 'fraction.js';

import { deriveWorking } from '@/engine/arithmetic/working';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { ONE } from '@/engine/expression/create';
import { containsConstant, getInteger, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { applyRule, continueDerivation, startDerivation } from './derivation-steps';
import { evaluateExact } from './exact-value';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction } from './expression-kinds';
import { expandAngles } from './forms/angle-expansion';
import { expandLogarithms } from './forms/logarithmic-forms';
import { expandExpression } from './polynomial';

function evaluateExpanded(expression: Expression): Expression {
  return evaluateExact(expandExpression(evaluateExact(expression)));
}

function isNonPolynomialOperation(node: Expression): boolean {
  return (
    !isNumericConstant(node) && (node.kind === 'call' || (node.kind === 'power' && getInteger(node.exponent) === null))
  );
}

/** Multiplies out brackets one at a time. Functions and roots go first, so that sqrt((x+1)^4) keeps its bracket. */
export function deriveExpansion(raw: Expression): Derivation {
  const prepared = containsNode(raw, isNonPolynomialOperation)
    ? deriveWorking(raw, evaluateExact)
    : startDerivation(raw);
  return continueDerivation(prepared, (expression) => deriveWorking(expression, evaluateExpanded));
}

/** In DEG, sin(2*x) arrives as sin(pi*x/90). */
function countWholeAngles(angleTerm: Expression, { angleMode }: ComputeContext): Fraction {
  if (!hasFreeVariables(angleTerm)) return ONE.value;
  const isInDegrees = angleMode === 'DEG' && containsConstant(angleTerm, 'pi');
  return splitCoefficient(isInDegrees ? multiplyExpressions(angleTerm, DEGREES_PER_RADIAN) : angleTerm).coefficient;
}

/** Expands logarithms of products and functions of sums of angles too. */
export function deriveExpandedForm(raw: Expression, context: ComputeContext): Derivation {
  const value = evaluateExact(raw);
  if (isRationalFunction(value) && ![raw, value].some(hasSymbolicDenominator)) return deriveExpansion(raw);
  const withSingleLogarithms = expandLogarithms(deriveWorking(raw, evaluateExact), (argument) => argument);
  const withSingleAngles = expandAngles(withSingleLogarithms, (angleTerm) => countWholeAngles(angleTerm, context));
  if (!hasSymbolicDenominator(withSingleAngles.result)) return continueDerivation(withSingleAngles, deriveExpansion);
  // A denominator that the tangent formula brought in stays under one numerator.
  return hasSymbolicDenominator(value)
    ? applyRule(withSingleAngles, 'expandAndCollect', evaluateExpanded)
    : withSingleAngles;
}

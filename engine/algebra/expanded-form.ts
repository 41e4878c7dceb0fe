import type Fraction from 'fraction.js';

import { deriveStepByStep } from '@/engine/arithmetic/derive';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { ComputeContext, Derivation } from '@/engine/derivation/types';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { createNumber, ONE } from '@/engine/expression/create';
import { containsConstant, getInteger, splitCoefficient } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { evaluateExact } from './exact-value';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction } from './expression-kinds';
import { expandAngles } from './forms/angle-expansion';
import { applyIdentity } from './forms/identity';
import { expandLogarithms } from './forms/logarithmic-forms';
import { expandExpression } from './polynomial/expand';
import { applyRule, continueDerivation, startDerivation } from './steps/derivation';
import { applyMultipleAngle } from './trigonometry/addition-formulas';
import { isRatioCall } from './trigonometry/ratios';

const MAX_ANGLE_MULTIPLE = 200n;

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
    ? deriveStepByStep(raw, evaluateExact)
    : startDerivation(raw);
  return continueDerivation(prepared, (expression) => deriveStepByStep(expression, evaluateExpanded));
}

/** In DEG, sin(2*x) arrives as sin(pi*x/90). */
function countWholeAngles(angleTerm: Expression, { angleMode }: ComputeContext): Fraction {
  if (!hasFreeVariables(angleTerm)) return ONE.value;
  const isInDegrees = angleMode === 'DEG' && containsConstant(angleTerm, 'pi');
  return splitCoefficient(isInDegrees ? multiplyExpressions(angleTerm, DEGREES_PER_RADIAN) : angleTerm).coefficient;
}

/** Throws `UnsolvedError` when a sum or a multiple of angles is too large to expand. */
function expandAllAngles(derivation: Derivation, context: ComputeContext): Derivation {
  function getMultiple(angle: Expression): bigint {
    const multiple = countWholeAngles(angle, context);
    return multiple.d === 1n ? multiple.n : 1n;
  }

  const withSmallAnglesExpanded = expandAngles(derivation, (angleTerm) => countWholeAngles(angleTerm, context));
  return applyIdentity(withSmallAnglesExpanded, 'useMultipleAngle', (node) => {
    if (!isRatioCall(node)) return null;
    const [angle] = node.args;
    const multiple = getMultiple(angle);
    if (angle.kind === 'sum' || multiple > MAX_ANGLE_MULTIPLE) throw new UnsolvedError('tooLarge');
    return multiple === 1n
      ? null
      : applyMultipleAngle(node.name, divideExpressions(angle, createNumber(multiple)), multiple);
  });
}

/** Expands logarithms of products and functions of sums of angles too. */
export function deriveExpandedForm(raw: Expression, context: ComputeContext): Derivation {
  const value = evaluateExact(raw);
  if (isRationalFunction(value) && ![raw, value].some(hasSymbolicDenominator)) return deriveExpansion(raw);
  const withSingleLogarithms = expandLogarithms(deriveStepByStep(raw, evaluateExact), (argument) => argument);
  const withSingleAngles = expandAllAngles(withSingleLogarithms, context);
  if (!hasSymbolicDenominator(withSingleAngles.result)) return continueDerivation(withSingleAngles, deriveExpansion);
  // A denominator that the tangent formula brought in stays under one numerator.
  return hasSymbolicDenominator(value)
    ? applyRule(withSingleAngles, 'expandAndCollect', evaluateExpanded)
    : withSingleAngles;
}

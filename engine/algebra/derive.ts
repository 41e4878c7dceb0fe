/** The entry points for a bare scalar and for the algebra commands. Each result is verified, and in display form. */
import type Fraction from 'fraction.js';

import { deriveWorking } from '@/engine/arithmetic/working';
import { createStep } from '@/engine/derivation/create';
import { MathError, recoverFromMathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { createCall, createEquation, createSum, markChanged, ONE, ZERO } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { applyRule, continueDerivation, startDerivation } from './derivation-steps';
import { evaluateExact } from './exact-value';
import { estimateExpansionSize } from './expansion-size';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction, isSumOfMonomials } from './expression-kinds';
import { deriveFactorization } from './factoring/factorization';
import { finishDerivation } from './finish';
import { expandAngles } from './forms/angle-expansion';
import { measureComplexity } from './forms/complexity';
import { arrangeForDisplay } from './forms/constant-layout';
import { expandLogarithms } from './forms/logarithmic-forms';
import { simplifyRadicands } from './forms/radical-forms';
import { combineIfSmall, expandIfSmall, isComparablyShort } from './forms/rational-forms';
import { deriveSimplestForm } from './forms/simplest-form';
import { deriveSingleFraction } from './fraction-steps';
import { deriveDecomposition } from './partial-fractions/decompose';
import { expandExpression, isExpanded, isProvenIrreducible } from './polynomial';
import { listSumFactors } from './product-form';
import { simplifyExpression } from './simplify';
import { createPolarProduct } from './values/complex';

/** A bare polynomial is expanded up to this many terms. */
const MAX_DEFAULT_TERM_COUNT = 12;
/** `simplify` expands a polynomial unless that adds more than this to its complexity. */
const EXPANSION_PREFERENCE = 2;
const MAX_FRACTION_NODE_COUNT = 200;

function evaluateExpanded(expression: Expression): Expression {
  return evaluateExact(expandExpression(evaluateExact(expression)));
}

function isSmallPolynomial(raw: Expression): boolean {
  const value = evaluateExact(raw);
  const letters = replaceOutermost(value, (node) => (isNumericConstant(node) && node.kind !== 'number' ? ONE : null));
  if (isNumericConstant(value) || hasSymbolicDenominator(raw) || !isRationalFunction(letters)) return false;
  return estimateExpansionSize(value).termCount <= MAX_DEFAULT_TERM_COUNT && !hasFractionalMultiple(value);
}

/** True for a form such as (x+1)/2, which a textbook leaves as one fraction. */
function hasFractionalMultiple(value: Expression): boolean {
  return value.kind === 'product' && splitCoefficient(value).coefficient.d !== 1n;
}

/** A sum with one simple fraction, such as x+1/x, stays a sum. */
function needsSingleFraction(value: Expression): boolean {
  if (!isRationalFunction(value) || !hasSymbolicDenominator(value) || countNodes(value) > MAX_FRACTION_NODE_COUNT)
    return false;
  if (isSumOfMonomials(value) && getTerms(value).filter(hasSymbolicDenominator).length === 1) return false;
  const fraction = recoverFromMathError(() => combineIfSmall(value));
  return fraction !== null && isComparablyShort(fraction, value) && listSumFactors(fraction).every(isSumOfMonomials);
}

function deriveSimplification(value: Expression): Derivation {
  if (needsSingleFraction(value)) return deriveSingleFraction(value);
  // A simplified radical can be longer than the one it came from, so it is not left to the search.
  const simplest = deriveSimplestForm(value);
  const derivation = isNumericConstant(value) ? simplest : simplifyRadicands(simplest);
  return { ...derivation, result: arrangeForDisplay(derivation.result) };
}

export function deriveSimplified(raw: Expression): Derivation {
  const derivation = continueDerivation(deriveWorking(raw, evaluateExact), deriveSimplification);
  if (hasSymbolicDenominator(raw) || !isRationalFunction(evaluateExact(raw)) || isNumericConstant(raw))
    return finishDerivation(raw, derivation);
  const expansion = expandIfSmall(evaluateExact(raw));
  const prefersExpansion =
    isExpanded(expansion) &&
    measureComplexity(expansion) <=
      measureComplexity(derivation.result) + (hasFractionalMultiple(derivation.result) ? 0 : EXPANSION_PREFERENCE);
  return finishDerivation(raw, prefersExpansion ? deriveWorking(raw, evaluateExpanded) : derivation);
}

/** What a bare scalar shows: a small polynomial is expanded, and anything else is simplified. */
export function deriveValue(raw: Expression): Derivation {
  return isSmallPolynomial(raw) ? finishDerivation(raw, deriveWorking(raw, evaluateExpanded)) : deriveSimplified(raw);
}

/** An angle that contains π is in degrees, where sin(2*x) is sin(pi*x/90). */
function countWholeAngles(angleTerm: Expression, { angleMode }: ComputeContext): Fraction {
  if (!hasFreeVariables(angleTerm)) return ONE.value;
  const angle =
    angleMode === 'DEG' && containsConstant(angleTerm, 'pi')
      ? multiplyExpressions(angleTerm, DEGREES_PER_RADIAN)
      : angleTerm;
  return splitCoefficient(angle).coefficient;
}

export function deriveExpanded(raw: Expression, context: ComputeContext): Derivation {
  const value = evaluateExact(raw);
  if (isRationalFunction(value) && !hasSymbolicDenominator(raw))
    return finishDerivation(raw, deriveWorking(raw, evaluateExpanded));
  const withoutLogarithms = expandLogarithms(deriveWorking(raw, evaluateExact), (argument) => argument);
  const withoutAngles = expandAngles(withoutLogarithms, (angleTerm) => countWholeAngles(angleTerm, context));
  const expanded = hasSymbolicDenominator(withoutAngles.result)
    ? applyRule(withoutAngles, 'expandAndCollect', evaluateExpanded)
    : continueDerivation(withoutAngles, (result) => deriveWorking(result, evaluateExpanded));
  return finishDerivation(raw, expanded);
}

export function deriveFactored(raw: Expression): Derivation {
  const value = evaluateExact(raw);
  const collected = applyRule(startDerivation(raw), 'simplify', () => value);
  const fraction = isRationalFunction(value) ? continueDerivation(collected, deriveSingleFraction) : collected;
  const factored = continueDerivation(fraction, deriveFactorization);
  if (!listSumFactors(factored.result).every(isProvenIrreducible)) throw new UnsolvedError('factoringIncomplete');
  return finishDerivation(raw, {
    ...factored,
    notes: factored.result.kind === 'sum' ? [{ code: 'irreduciblePolynomial' }] : [],
  });
}

export function derivePartialFractions(raw: Expression, variable: string): Derivation {
  const decomposition = deriveDecomposition(evaluateExact(raw), variable);
  if (decomposition === null) throw new MathError('notRationalFunction', { variable });
  return finishDerivation(raw, { result: createSum(...decomposition.terms), steps: decomposition.steps });
}

/** The angle of the answer is in radians, in (-π, π]. */
export function derivePolar(value: Expression): Derivation<Answer> {
  if (hasFreeVariables(value)) throw new MathError('polarNeedsNumber');
  const number = evaluateExact(simplifyExpression(value));
  if (equalsNumber(number, 0)) return { result: { kind: 'polar', modulus: ZERO, angle: ZERO }, steps: [] };
  const [modulusCall, angleCall] = [createCall('abs', number), createCall('arg', number)];
  const [modulus, angle] = [modulusCall, angleCall].map(deriveSimplified);
  const modulusStep = createStep('findPolarModulus', createEquation(modulusCall, modulus.result), {
    substeps: modulus.steps,
  });
  const polarProduct = createPolarProduct(modulus.result, markChanged(angle.result));
  return {
    result: { kind: 'polar', modulus: modulus.result, angle: angle.result },
    steps: [modulusStep, createStep('findPolarAngle', createEquation(number, polarProduct))],
  };
}

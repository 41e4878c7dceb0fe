/** Chooses the form of a result whose input names none: expanded, one fraction, or the shortest. */
import { deriveStepByStep } from '@/engine/arithmetic/derive';
import { recoverFromMathError } from '@/engine/derivation/errors';
import type { Derivation } from '@/engine/derivation/types';
import { ONE } from '@/engine/expression/create';
import { getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import { countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { factorEachSum, writeOverIntegerDenominator } from './common-factor';
import { evaluateExact } from './exact-value';
import { deriveExpansion } from './expanded-form';
import { hasSymbolicDenominator, isNumericConstant, isRationalFunction, isSumOfMonomials } from './expression-kinds';
import { measureComplexity, selectSimplestDerivation } from './forms/complexity';
import { combineLogarithms } from './forms/logarithmic-forms';
import { simplifyRadicands } from './forms/radical-forms';
import { combineIfSmall, expandIfSmall, isComparablyShort } from './forms/rational-forms';
import { deriveSimplestForm } from './forms/simplest-form';
import { deriveSingleFraction } from './fractions/steps';
import { isExpanded } from './polynomial/expand';
import { estimateExpansionSize } from './polynomial/expansion-size';
import { listSumFactors } from './product-form';
import { simplifyExpression } from './simplify';
import { applyRule, continueDerivation } from './steps/derivation';

/** A bare polynomial is expanded up to this many terms. */
const MAX_DEFAULT_TERM_COUNT = 12;
/** `simplify` expands a polynomial unless that adds more than this to its complexity. */
const EXPANSION_PREFERENCE = 2;
const MAX_FRACTION_NODE_COUNT = 200;

/** The coefficients may be any numeric constants. */
function isNonConstantPolynomial(raw: Expression): boolean {
  const value = evaluateExact(raw);
  if (isNumericConstant(raw) || hasSymbolicDenominator(raw) || hasSymbolicDenominator(value)) return false;
  return isRationalFunction(
    replaceOutermost(value, (node) => (isNumericConstant(node) && node.kind !== 'number' ? ONE : null)),
  );
}

/** True for a form such as (x+1)/2, which a textbook leaves as one fraction. */
function isFractionalMultiple(value: Expression): boolean {
  return (
    value.kind === 'product' &&
    [value, factorEachSum(value)].every((form) => splitCoefficient(form).coefficient.d !== 1n)
  );
}

/** A sum of fractions such as (x+2)/3-(x-4)/4 ends as one fraction. */
function derivePolynomialForm(raw: Expression): Derivation {
  const expansion = deriveExpansion(raw);
  const hasFraction = getTerms(raw)
    .map(evaluateExact)
    .some((term) => isFractionalMultiple(term) && !isExpanded(term));
  return hasFraction ? applyRule(expansion, 'writeAsSingleFraction', writeOverIntegerDenominator) : expansion;
}

/** A sum with one simple fraction, such as x+1/x, stays a sum. */
function needsSingleFraction(value: Expression): boolean {
  if (!isRationalFunction(value) || countNodes(value) > MAX_FRACTION_NODE_COUNT) return false;
  if (!hasSymbolicDenominator(value) && !isFractionalMultiple(value)) return false;
  if (isSumOfMonomials(value) && getTerms(value).filter(hasSymbolicDenominator).length <= 1) return false;
  const fraction = recoverFromMathError(() => combineIfSmall(value));
  return fraction !== null && isComparablyShort(fraction, value) && listSumFactors(fraction).every(isSumOfMonomials);
}

function deriveShortestForm(raw: Expression): Derivation {
  const evaluation = deriveStepByStep(raw, evaluateExact);
  if (needsSingleFraction(evaluation.result)) return continueDerivation(evaluation, deriveSingleFraction);
  // A simplified radical can be longer than the one it came from, so it is not left to the search.
  return simplifyRadicands(continueDerivation(evaluation, deriveSimplestForm));
}

export function deriveDefaultForm(raw: Expression): Derivation {
  const value = evaluateExact(raw);
  const isExpansionShown =
    isNonConstantPolynomial(raw) &&
    !isFractionalMultiple(value) &&
    estimateExpansionSize(value).termCount <= MAX_DEFAULT_TERM_COUNT;
  return isExpansionShown ? derivePolynomialForm(raw) : deriveShortestForm(raw);
}

function isExpansionSimplest(polynomial: Expression): boolean {
  const expansion = expandIfSmall(polynomial);
  if (isFractionalMultiple(polynomial) || !isExpanded(expansion)) return false;
  return measureComplexity(expansion) <= measureComplexity(simplifyExpression(polynomial)) + EXPANSION_PREFERENCE;
}

/** Unlike the default form, this keeps a long power of a sum as it is, and combines all logarithms. */
export function deriveSimplifiedForm(raw: Expression): Derivation {
  if (isNonConstantPolynomial(raw) && isExpansionSimplest(evaluateExact(raw))) return derivePolynomialForm(raw);
  const shortest = deriveShortestForm(raw);
  return selectSimplestDerivation([shortest, combineLogarithms(shortest, () => true)]);
}

import { buildPolynomial } from '@/engine/cas/coefficients';
import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, createProduct, createQuotient, createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, getFactors, getTerms } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitQuotient } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { writeAsSingleFraction } from '../fractions/single-fraction';
import { getPolynomialDegree } from '../polynomial/coefficients';
import { dividePolynomials } from '../polynomial/divide';
import { expandExpression } from '../polynomial/expand';
import { factorPolynomial, factorToProduct } from '../polynomial/factor';
import { evaluateKnownValues } from '../values/known-values';

import { findTemplateCoefficients } from './coefficients';
import { buildTemplate, createTemplateSum } from './template';

const MAX_DENOMINATOR_DEGREE = 40;

interface Decomposition extends Derivation {
  /** The terms of `result` in a textbook's order: the polynomial part, then the ascending powers of each factor. */
  readonly terms: readonly Expression[];
}

function decomposeProperFraction(
  numerator: Expression,
  unfactoredDenominator: Expression,
  variable: string,
): Derivation<Expression[]> {
  const { constant, dependent: denominator } = splitConstantFactor(factorToProduct(unfactoredDenominator), variable);
  const scaledNumerator = expandExpression(divideExpressions(numerator, constant));
  const fraction = createQuotient(scaledNumerator, denominator);
  const factoringSteps = areIdentical(denominator, unfactoredDenominator)
    ? []
    : [createStep('factorDenominator', createQuotient(scaledNumerator, markChanged(denominator)))];

  const { factors } = factorPolynomial(denominator);
  const template = buildTemplate(fraction, factors, variable);
  if (factors.length === 1 && (getPolynomialDegree(numerator, variable) ?? 0) < template[0].unknowns.length)
    return { result: [divideExpressions(writeAsSingleFraction(scaledNumerator), denominator)], steps: factoringSteps };

  const clearedTerms = template.map((term) => {
    const cofactor = divideExpressions(denominator, term.denominator);
    return equalsNumber(cofactor, 1) ? term.numerator : createProduct(term.numerator, ...getFactors(cofactor));
  });
  const coefficients = findTemplateCoefficients({ numerator: scaledNumerator, denominator, template, variable });
  const remainingValues = [...coefficients.result];
  const fractions = template.map((term) => {
    const termNumerator = buildPolynomial(remainingValues.splice(0, term.unknowns.length), variable);
    return divideExpressions(writeAsSingleFraction(termNumerator), term.denominator);
  });
  return {
    result: fractions,
    steps: [
      ...factoringSteps,
      createStep('writePartialFractionForm', createEquation(fraction, createTemplateSum(template))),
      createStep('clearPartialFractions', createEquation(scaledNumerator, createSum(...clearedTerms))),
      ...coefficients.steps,
    ],
  };
}

/** Like `decomposePartialFractions`, with the steps. */
export function deriveDecomposition(expression: Expression, variable: string): Decomposition | null {
  const fraction = splitQuotient(writeAsSingleFraction(expression));
  const numerator = expandExpression(fraction.numerator);
  const { denominator } = fraction;
  const denominatorDegree = getPolynomialDegree(denominator, variable);
  if (denominatorDegree === null || getPolynomialDegree(numerator, variable) === null) return null;
  if (denominatorDegree > MAX_DENOMINATOR_DEGREE) throw new UnsolvedError('tooLarge');

  const steps: DerivationStep[] = [];
  if (
    denominatorDegree > 0 &&
    denominatorDegree !== getPolynomialDegree(splitQuotient(expression).denominator, variable)
  )
    steps.push(
      createStep(
        expression.kind === 'sum' ? 'writeAsSingleFraction' : 'cancelSharedFactors',
        createQuotient(numerator, denominator),
      ),
    );
  const division = dividePolynomials(numerator, denominator, variable);
  const [quotient, remainder] = [division.quotient, division.remainder].map(evaluateKnownValues);
  if (equalsNumber(remainder, 0)) return { result: quotient, terms: getTerms(quotient), steps };
  if (!equalsNumber(quotient, 0))
    steps.push(createStep('useLongDivision', createSum(...getTerms(quotient), createQuotient(remainder, denominator))));

  const properPart = decomposeProperFraction(remainder, denominator, variable);
  const terms = [...getTerms(quotient), ...properPart.result].filter((term) => !equalsNumber(term, 0));
  steps.push(...properPart.steps);
  if (properPart.result.length > 1) steps.push(createStep('writePartialFractions', createSum(...terms)));
  return { result: addExpressions(...terms), terms, steps };
}

/**
 * Returns the polynomial part plus the partial fractions, whose denominators are irreducible over the rationals.
 * Returns null when `expression` is not a rational function of `variable`.
 */
export function decomposePartialFractions(expression: Expression, variable: string): Expression | null {
  return deriveDecomposition(expression, variable)?.result ?? null;
}

/** The steps of adding, multiplying and cancelling algebraic fractions. */
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createSum, markChanged } from '@/engine/expression/create';
import { equalsNumber, splitCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import type { Expression, SumNode } from '@/engine/expression/types';

import { extractCommonFactor, writeOverIntegerDenominator } from '../common-factor';
import { hasSymbolicDenominator } from '../expression-kinds';
import { getDenominatorDegree, shortenFraction } from '../forms/rational-forms';
import { expandExpression } from '../polynomial/expand';
import { factorToProduct } from '../polynomial/factor';
import { createFraction, listSumFactors, mapSumFactors, splitIntegerQuotient } from '../product-form';
import { applyRule, continueDerivation, deriveChildren, startDerivation } from '../steps/derivation';

import { factorSharedDenominators, writeAsSingleFraction } from './single-fraction';

function addFractions(sum: SumNode): Derivation {
  const terms = factorSharedDenominators(
    sum.terms.map((term) => {
      const { numerator, denominator } = splitQuotient(term);
      return divideExpressions(numerator, writeAsSingleFraction(denominator));
    }),
  );
  const { denominator } = splitIntegerQuotient(extractCommonFactor(terms).commonFactor);
  const numerators = terms.map((term) => multiplyExpressions(term, denominator));
  const numerator = expandExpression(addExpressions(...numerators));
  const result = divideExpressions(numerator, denominator);
  const steps = [
    createStep('factorDenominators', createSum(...terms)),
    createStep(
      'useLowestCommonDenominator',
      createSum(...numerators.map((part) => createFraction(part, denominator))),
      { parameters: { denominator } },
    ),
    createStep('combineNumerators', createFraction(markChanged(createSum(...numerators)), denominator)),
    createStep('expandAndCollect', createFraction(markChanged(numerator), denominator)),
    createStep(equalsNumber(result, 0) ? 'simplify' : 'cancelSharedFactors', result),
  ];
  return { result, steps };
}

/** Removes the fractional coefficients from the brackets of a fraction such as (x/4-1/8)/y. */
function clearCoefficientFractions(term: Expression): Expression {
  return hasSymbolicDenominator(term) ? mapSumFactors(term, writeOverIntegerDenominator) : term;
}

function cancelFactors(term: Expression): Derivation {
  const { numerator, denominator } = splitIntegerQuotient(term);
  if (equalsNumber(denominator, 1) || listSumFactors(term).length === 0) return startDerivation(term);
  const fraction = writeAsSingleFraction(term);
  const reducedDenominator = splitIntegerQuotient(fraction).denominator;
  const isCancelled =
    getDenominatorDegree(fraction) < getDenominatorDegree(term) ||
    splitCoefficient(reducedDenominator).coefficient.n <
      splitCoefficient(writeAsSingleFraction(denominator)).coefficient.n;
  if (!isCancelled) return startDerivation(term);
  const [factoredNumerator, factoredDenominator] = [numerator, denominator].map(factorToProduct);
  const result = shortenFraction(fraction);
  return {
    result,
    steps: [
      createStep('factorTopAndBottom', createFraction(factoredNumerator, factoredDenominator)),
      createStep('cancelSharedFactors', result),
    ],
  };
}

/** Writes a rational function in normal form as one fraction in lowest terms, innermost fractions first. */
export function deriveSingleFraction(expression: Expression): Derivation {
  const withSimpleParts = hasSymbolicDenominator(expression)
    ? deriveChildren(expression, deriveSingleFraction)
    : applyRule(startDerivation(expression), 'expandAndCollect', (polynomial) =>
        mapSumFactors(polynomial, expandExpression),
      );
  const combined = continueDerivation(withSimpleParts, (result) =>
    result.kind === 'sum' && hasSymbolicDenominator(result) ? addFractions(result) : startDerivation(result),
  );
  return continueDerivation(applyRule(combined, 'clearInnerFractions', clearCoefficientFractions), cancelFactors);
}

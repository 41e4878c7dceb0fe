import { factorPolynomial } from '@/engine/algebra/polynomial';
import { combineFractions } from '@/engine/algebra/rational-function';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createQuotient, markChanged } from '@/engine/expression/create';
import { containsKind, getFactors, getTerms } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite, createLimit } from '../steps';
import type { LimitSearch } from '../types';

function factorCompletely(polynomial: Expression): Expression {
  const { constant, factors } = factorPolynomial(polynomial);
  const factored = multiplyExpressions(
    constant,
    ...factors.map(({ factor, multiplicity }) => raiseToPower(factor, createNumber(multiplicity))),
  );
  return areIdentical(factored, polynomial) ? polynomial : markChanged(factored);
}

/** Writes the expression as one fraction in lowest terms, which removes the factor that makes it 0/0. */
export function cancelCommonFactors(expression: Expression, search: LimitSearch): Derivation | null {
  const { variable } = search.approach;
  const { numerator, denominator } = splitQuotient(expression);
  const innerTerms = [numerator, denominator].flatMap(getFactors).flatMap(getTerms);
  const hasInnerFraction = innerTerms.some((term) => containsVariable(splitQuotient(term).denominator, variable));
  if (!hasInnerFraction && !(containsVariable(denominator, variable) && containsKind(expression, 'sum'))) return null;

  const reduced = combineFractions(expression);
  const rewritten = markChanged(divideExpressions(reduced.numerator, reduced.denominator));
  if (hasInnerFraction) return continueWithRewrite(expression, search, { ruleId: 'limitCombineFractions', rewritten });
  const cancelledFactor = combineFractions(divideExpressions(denominator, reduced.denominator)).numerator;
  if (!containsVariable(cancelledFactor, variable)) return null;
  const remainder = continueWithRewrite(expression, search, { ruleId: 'limitCancelFactor', rewritten });
  if (remainder === null) return null;
  const factoringStep = createStep(
    'limitFactor',
    createLimit(createQuotient(factorCompletely(numerator), factorCompletely(denominator)), search.approach),
  );
  return { ...remainder, steps: [factoringStep, ...remainder.steps] };
}

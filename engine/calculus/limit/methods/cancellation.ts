import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { factorToProduct } from '@/engine/algebra/polynomial/factor';
import { prependStep } from '@/engine/calculus/steps';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createQuotient, markChanged } from '@/engine/expression/create';
import { containsKind, equalsNumber, getFactors, getTerms, splitPower } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithRewrite, createLimit } from '../steps';
import type { LimitSearch } from '../types';

const MAX_FACTORED_NODE_COUNT = 50;

function hasFractionAsTerm(expression: Expression, variable: string): boolean {
  const terms = getFactors(expression).flatMap(getTerms);
  return terms.some((term) => containsVariable(splitQuotient(term).denominator, variable));
}

/** Writes a sum of fractions, in the numerator or the denominator too, as one fraction. */
export function combineInnerFractions(expression: Expression, search: LimitSearch): Derivation | null {
  const { numerator, denominator } = splitQuotient(expression);
  const [newNumerator, newDenominator] = [numerator, denominator].map((part) =>
    hasFractionAsTerm(part, search.approach.variable) ? markChanged(writeAsSingleFraction(part)) : part,
  );
  const rewritten = equalsNumber(denominator, 1) ? newNumerator : createQuotient(newNumerator, newDenominator);
  return continueWithRewrite(expression, search, { ruleId: 'limitCombineFractions', rewritten });
}

/** Cancels the polynomial factor that makes the expression 0/0. */
export function cancelCommonFactors(expression: Expression, search: LimitSearch): Derivation | null {
  const { numerator, denominator } = splitQuotient(expression);
  if (
    !containsVariable(denominator, search.approach.variable) ||
    !containsKind(expression, 'sum') ||
    countNodes(expression) > MAX_FACTORED_NODE_COUNT
  )
    return null;
  const parts = [numerator, denominator];
  const factoredParts = parts.map((part) => factorToProduct(part));
  const [numeratorBases, denominatorBases] = factoredParts.map((part) =>
    getFactors(part).map((factor) => splitPower(factor).base),
  );
  if (!numeratorBases.some((base) => denominatorBases.some((other) => areIdentical(base, other)))) return null;

  const rewritten = markChanged(divideExpressions(factoredParts[0], factoredParts[1]));
  const remainder = continueWithRewrite(expression, search, { ruleId: 'limitCancelFactor', rewritten });
  if (remainder === null) return null;
  const [shownNumerator, shownDenominator] = factoredParts.map((part, index) =>
    areIdentical(part, parts[index]) ? part : markChanged(part),
  );
  const factoringStep = createStep(
    'limitFactor',
    createLimit(createQuotient(shownNumerator, shownDenominator), search.approach),
  );
  return prependStep(factoringStep, remainder);
}

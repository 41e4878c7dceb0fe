import { continueWithRewrite, createLimitEquation } from '@/engine/calculus/limit/steps';
import { evaluateFiniteValue } from '@/engine/calculus/values';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createQuotient, createSum, ONE, ZERO } from '@/engine/expression/create';
import { equalsNumber, getInfinitySign, getTerms, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { replaceEquivalentFactors } from '../equivalent-factors';
import type { LimitSearch } from '../types';

/** At a finite point textbooks prefer L'Hôpital's rule, so this method must cost more than one use of it. */
const FINITE_POINT_COST = 2;

/** Returns the limit of `sum/term`, or null when another term outgrows `term` or a ratio is unknown. */
function addTermRatios(terms: readonly Expression[], term: Expression, search: LimitSearch): Expression | null {
  const ratios: Expression[] = [];
  for (const otherTerm of terms) {
    const ratio = search.findValue(divideExpressions(otherTerm, term));
    if (ratio === null || getInfinitySign(ratio) !== 0) return null;
    ratios.push(ratio);
  }
  return evaluateFiniteValue(createSum(...ratios));
}

/** Returns one term whose ratio to `sum` tends to 1. Returns null when the largest terms cancel. */
export function findDominantTerm(sum: Expression, search: LimitSearch): Expression | null {
  if (sum.kind !== 'sum') return null;
  for (const term of sum.terms) {
    const multiple = addTermRatios(sum.terms, term, search);
    if (multiple !== null) return equalsNumber(multiple, 0) ? null : multiplyExpressions(multiple, term);
  }
  return null;
}

/** ln(u)/ln(v) tends to 1 when u/v does and the logarithm is unbounded. */
function findDominantLogarithm(factor: Expression, search: LimitSearch): Expression | null {
  if (!isCallTo(factor, 'ln') || getInfinitySign(search.findValue(factor) ?? ONE) === 0) return null;
  const dominantTerm = findDominantTerm(factor.args[0], search);
  return dominantTerm && createCall('ln', dominantTerm);
}

/** Shows the terms of `sum` that are as large as `dominantTerm`, such as sqrt(x^2+1) beside x. */
function listComparableTermSteps(sum: Expression, dominantTerm: Expression, search: LimitSearch): DerivationStep[] {
  const { dependent } = splitConstantFactor(dominantTerm, search.approach.variable);
  return getTerms(sum).flatMap((term) => {
    const ratio = divideExpressions(term, dependent);
    const value = (containsVariable(ratio, search.approach.variable) ? search.findValue(ratio) : null) ?? ZERO;
    return equalsNumber(value, 0)
      ? []
      : createStep('limitComparableTerm', createLimitEquation(createQuotient(term, dependent), search.approach, value));
  });
}

/** Replaces each factor that is a sum with its dominant term. */
export function keepDominantTerms(expression: Expression, search: LimitSearch): Derivation | null {
  const substeps: DerivationStep[] = [];
  const rewritten = replaceEquivalentFactors(expression, search, (factor) => {
    const dominantTerm = findDominantTerm(factor, search);
    if (dominantTerm !== null) substeps.push(...listComparableTermSteps(factor, dominantTerm, search));
    return dominantTerm ?? findDominantLogarithm(factor, search);
  });
  return continueWithRewrite(expression, search, {
    ruleId: 'limitDominantTerms',
    rewritten,
    substeps,
    cost: getInfinitySign(search.approach.point) === 0 ? FINITE_POINT_COST : 0,
  });
}

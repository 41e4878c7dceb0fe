import { ZERO } from '@/engine/expression/create';
import { containsKind, equalsNumber, getInfinitySign } from '@/engine/expression/inspect';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { isZeroValue } from '@/engine/numeric/sign';
import { verifyEquivalence } from '@/engine/verify/equivalence';

import { isSumOfMonomials } from './expression-kinds';
import { deriveSimplestForm } from './forms/simplest-form';
import { evaluateKnownValues } from './values/known-values';

/** Decides whether `expression` is zero wherever it is defined. Returns null when neither answer is proven. */
export function decideZero(expression: Expression): boolean | null {
  const value = evaluateKnownValues(expression);
  if (value.kind === 'undefined') return null;
  if (isSumOfMonomials(value) || getInfinitySign(value) !== 0) return equalsNumber(value, 0);
  if (hasFreeVariables(value)) {
    if (verifyEquivalence(value, ZERO) === 'refuted') return false;
  } else {
    const isZero = isZeroValue(value);
    if (isZero !== null) return isZero;
  }
  if (containsKind(value, 'approximation')) return null;
  return equalsNumber(deriveSimplestForm(value).result, 0) ? true : null;
}

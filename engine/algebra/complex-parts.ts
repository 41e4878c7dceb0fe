import { createProduct, createSum, IMAGINARY_UNIT, ZERO } from '@/engine/expression/create';
import { containsConstant, getFactors, getTerms, isConstantNamed } from '@/engine/expression/inspect';
import { addExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { expandExpression } from './polynomial';
import { estimateExpansionSize } from './expansion-size';

const MAX_TERM_COUNT = 200;

export interface ComplexParts {
  readonly real: Expression;
  readonly imaginary: Expression;
}

function isImaginaryUnit(factor: Expression): boolean {
  return isConstantNamed(factor, 'i');
}

/**
 * Reads `value`, a result of `evaluateExact` in real unknowns, as `real+imaginary*i`. Returns null when `i` remains
 * inside a call or a power.
 */
export function splitComplexParts(value: Expression): ComplexParts | null {
  if (!containsConstant(value, 'i')) return { real: value, imaginary: ZERO };
  if (estimateExpansionSize(value).termCount > MAX_TERM_COUNT) return null;
  const realTerms: Expression[] = [];
  const imaginaryTerms: Expression[] = [];
  for (const factors of getTerms(expandExpression(value)).map(getFactors)) {
    const coefficient = createProduct(...factors.filter((factor) => !isImaginaryUnit(factor)));
    if (containsConstant(coefficient, 'i')) return null;
    (factors.some(isImaginaryUnit) ? imaginaryTerms : realTerms).push(coefficient);
  }
  return { real: addExpressions(...realTerms), imaginary: addExpressions(...imaginaryTerms) };
}

/** Returns the raw tree `real+imaginary*i`. */
export function createComplexNumber(real: Expression, imaginary: Expression): Expression {
  return createSum(real, createProduct(imaginary, IMAGINARY_UNIT));
}

import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import { createApproximation, createNumber, createPower, createProduct } from '@/engine/expression/create';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';

import type { Scope } from './types';

/** In a stored numeric-only result, a decimal is known to one unit of its last digit. Elsewhere it is exact. */
export function convertNumberLiteral(literal: string, scope: Scope): Expression {
  if (/^\d+$/.test(literal)) return createNumber(BigInt(literal));
  const [mantissa, exponent = '0'] = literal.split('e');
  if (Math.abs(Number(exponent)) >= MAX_EXACT_DIGIT_COUNT) {
    return createProduct(
      convertNumberLiteral(mantissa, scope),
      createPower(createNumber(10), createNumber(BigInt(exponent))),
    );
  }
  const value = parseDecimalLiteral(literal);
  if (!scope.definitionStack.at(-1)?.isApproximate) return { ...createNumber(value), literal };
  const fractionDigitCount = mantissa.split('.')[1]?.length ?? 0;
  return createApproximation(value, parseDecimalLiteral(`1e${Number(exponent) - fractionDigitCount}`));
}

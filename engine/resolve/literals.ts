import { MAX_EXACT_DIGIT_COUNT } from '@/engine/builtins/limits';
import {
  createApproximation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
} from '@/engine/expression/create';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import type { Expression } from '@/engine/expression/types';
import { formatRationalAsDecimal } from '@/engine/format/decimal';

import type { Scope } from './types';

/** In a stored numeric-only result, a decimal is known to one unit of its last digit. Elsewhere it is exact. */
export function convertNumberLiteral(literal: string, scope: Scope): Expression {
  if (/^\d+$/.test(literal)) return createNumber(BigInt(literal));
  scope.resolver.hasDecimalInput = true;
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

/** The steps show a literal percentage as a decimal: 15% is 0.15. */
export function convertPercentage(operand: Expression): Expression {
  const isLiteral = operand.kind === 'number' && (operand.value.d === 1n || operand.literal !== undefined);
  if (!isLiteral) return createQuotient(operand, createNumber(100));
  const value = operand.value.div(100);
  return {
    ...createNumber(value),
    literal: formatRationalAsDecimal(value, (operand.literal ?? operand.value.n.toString()).length),
  };
}

import { createNumber } from '@/engine/expression/create';
import { splitCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { getRationalContent } from '../common-factor';
import { isRadicalNumber } from '../expression-kinds';

/** Writes a sum of fractions over one denominator where a textbook does, as in (sqrt(6)-sqrt(2))/4 and (e^2-1)/2. */
export function gatherOverDenominator(constant: Expression): Expression {
  if (constant.kind !== 'sum') return constant;
  const denominators = constant.terms.map((term) => splitCoefficient(term).coefficient.d);
  const commonDenominator = getRationalContent(constant.terms).d;
  const isShared = isRadicalNumber(constant)
    ? denominators.includes(commonDenominator)
    : denominators.every((denominator) => denominator === commonDenominator);
  if (!isShared || denominators.includes(1n)) return constant;
  const divisor = createNumber(commonDenominator);
  return divideExpressions(addExpressions(multiplyExpressions(divisor, constant)), divisor);
}

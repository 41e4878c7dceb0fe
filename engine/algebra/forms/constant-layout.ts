import { createNumber, createSum } from '@/engine/expression/create';
import { containsConstant, getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { leadWithPositiveTerm } from '@/engine/format/layout';

import { getRationalContent } from '../common-factor';
import { isNumericConstant, isRadicalNumber, isSumOfMonomials } from '../expression-kinds';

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

/** Lays out a simplified normal form for display: each part of a+bi is one fraction, and -sin(x)+1 is 1-sin(x). */
export function arrangeForDisplay(result: Expression): Expression {
  if (!isNumericConstant(result)) return isSumOfMonomials(result) ? result : leadWithPositiveTerm(result);
  const terms = getTerms(result);
  const realTerms = terms.filter((term) => !containsConstant(term, 'i'));
  if (realTerms.length < 2 || realTerms.length === terms.length) return result;
  return createSum(
    gatherOverDenominator(createSum(...realTerms)),
    ...terms.filter((term) => !realTerms.includes(term)),
  );
}

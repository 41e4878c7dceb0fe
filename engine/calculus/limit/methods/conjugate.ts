import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createEquation, createPower, createProduct, markChanged, NEGATIVE_ONE, TWO } from '@/engine/expression/create';
import { equalsNumber, getFactors, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import { divideExpressions, raiseToPower, subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';

import { continueWithRewrite } from '../steps';
import type { LimitSearch } from '../types';
import { isHalfIntegerPower } from './radicals';

/** a + b = (a^2 - b^2)/(a - b), where `a` has a square root and the two terms cancel at the limit point. */
export function multiplyByConjugate(expression: Expression, search: LimitSearch): Derivation | null {
  if (search.remainingDepth === 0) return null;
  const factors = getFactors(expression);
  for (const factor of factors) {
    const { base, exponent } = splitPower(factor);
    if (base.kind !== 'sum' || !(equalsNumber(exponent, 1) || equalsNumber(exponent, -1))) continue;
    const radicalTerm = base.terms.find((term) =>
      getFactors(term).some((termFactor) => isHalfIntegerPower(termFactor, search.approach.variable)),
    );
    if (radicalTerm === undefined) continue;
    const otherTerms = subtractExpressions(base, radicalTerm);
    const ratio = search.findValue(divideExpressions(radicalTerm, otherTerms));
    if (ratio === null || !equalsNumber(ratio, -1)) continue;

    const [minuend, subtrahend] = hasNegativeCoefficient(radicalTerm)
      ? [otherTerms, radicalTerm]
      : [radicalTerm, otherTerms];
    const conjugate = subtractExpressions(minuend, subtrahend);
    const squareDifference = expandExpression(
      subtractExpressions(raiseToPower(minuend, TWO), raiseToPower(subtrahend, TWO)),
    );
    const [numerator, denominator] = equalsNumber(exponent, 1)
      ? [squareDifference, conjugate]
      : [conjugate, squareDifference];
    return continueWithRewrite(expression, search, {
      ruleId: 'limitByConjugate',
      rewritten: createProduct(
        ...factors.filter((other) => other !== factor),
        markChanged(numerator),
        createPower(markChanged(denominator), NEGATIVE_ONE),
      ),
      cost: 1,
      substeps: [
        createStep(
          'limitConjugateProduct',
          createEquation(createProduct(base, conjugate), markChanged(squareDifference)),
        ),
      ],
    });
  }
  return null;
}

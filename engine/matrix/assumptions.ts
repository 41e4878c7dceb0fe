import { combineFractions } from '@/engine/algebra/fractions/single-fraction';
import { isNonNegative } from '@/engine/algebra/non-negative';
import { factorPolynomial } from '@/engine/algebra/polynomial/factor';
import type { Note } from '@/engine/derivation/types';
import { createRational } from '@/engine/expression/create';
import { isStructurallyPositive, splitPower } from '@/engine/expression/inspect';
import { subtractExpressions } from '@/engine/expression/normal-form';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

const POSITIVE_MARGIN = createRational(1, 1000);

/** True for a factor such as `e^t` or `x^2+1`. */
function isNeverZero(factor: Expression): boolean {
  return isStructurallyPositive(splitPower(factor).base) || isNonNegative(subtractExpressions(factor, POSITIVE_MARGIN));
}

/** Names each factor of `pivotValues` that is zero for some values of its unknowns. */
export function listPivotAssumptions(pivotValues: readonly Expression[]): Note[] {
  return pivotValues
    .filter(hasFreeVariables)
    .flatMap((value) => factorPolynomial(combineFractions(value).numerator).factors)
    .filter(({ factor }) => !isNeverZero(factor))
    .map(({ factor }) => ({ code: 'assumesNonZeroPivot', parameters: { pivot: factor } }));
}

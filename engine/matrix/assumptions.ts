import { factorPolynomial } from '@/engine/algebra/polynomial';
import { combineFractions } from '@/engine/algebra/rational-function';
import type { Note } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

/** Names each factor with an unknown that a row reduction divided by. */
export function listPivotAssumptions(pivotValues: readonly Expression[]): Note[] {
  return pivotValues
    .filter(hasFreeVariables)
    .flatMap((value) => factorPolynomial(combineFractions(value).numerator).factors)
    .map(({ factor }) => ({ code: 'assumesNonZeroPivot', parameters: { pivot: factor } }));
}

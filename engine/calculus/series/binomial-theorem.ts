import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createSymbol, ONE } from '@/engine/expression/create';
import { equalsNumber, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { splitGeometricFactor } from './geometric-factor';
import { createSumEquation } from './range';
import type { IndexRange } from './types';

/** The sum of nCr(n,k)*a^(n-k)*b^k for k from 0 to n is (a+b)^n. */
export function applyBinomialTheorem(term: Expression, range: IndexRange): Derivation | null {
  const { index, lowerBound, upperBound } = range;
  const { scale, ratio, remainder } = splitGeometricFactor(term, index);
  const startsAtOne = equalsNumber(lowerBound, 1);
  if (
    !areIdentical(remainder, createCall('nCr', upperBound, createSymbol(index))) ||
    !(startsAtOne || equalsNumber(lowerBound, 0))
  )
    return null;
  const { base, exponent } = splitPower(scale);
  const total = areIdentical(exponent, upperBound)
    ? raiseToPower(addExpressions(base, multiplyExpressions(base, ratio)), upperBound)
    : multiplyExpressions(scale, raiseToPower(addExpressions(ONE, ratio), upperBound));
  const result = startsAtOne ? subtractExpressions(total, scale) : total;
  return { result, steps: [createStep('binomialSum', createSumEquation(term, range, result))] };
}

import { differentiateExpression } from '@/engine/calculus/derivative/differentiate';
import { createStep } from '@/engine/derivation/create';
import type { Derivation } from '@/engine/derivation/types';
import { createCall, createSymbol, ONE } from '@/engine/expression/create';
import { equalsNumber, getInteger, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { substituteVariable } from '@/engine/expression/substitute';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { findUnusedName } from '@/engine/expression/variables';

import { splitGeometricFactor } from '../geometric-factor';
import { createSumEquation } from '../steps';
import type { IndexRange } from '../types';

const MAX_WEIGHT_DEGREE = 4n;

/** Returns the sum of k^degree*nCr(n,k)*r^k, which is r*d/dr applied `degree` times to (1+r)^n. */
function differentiateBinomialPower(ratio: Expression, n: Expression, degree: bigint): Expression {
  const r = createSymbol(findUnusedName(n, ['r', 's']));
  let total = raiseToPower(addExpressions(ONE, r), n);
  for (let order = 0n; order < degree; order += 1n)
    total = multiplyExpressions(r, differentiateExpression(total, r.name));
  return substituteVariable(total, r.name, ratio);
}

/** The sum of nCr(n,k)*a^(n-k)*b^k for k from 0 to n is (a+b)^n. The term may also have a power of k as a factor. */
export function applyBinomialTheorem(term: Expression, range: IndexRange): Derivation | null {
  const { index, lowerBound, upperBound } = range;
  const { scale, ratio, remainder } = splitGeometricFactor(term, index);
  const weight = splitPower(divideExpressions(remainder, createCall('nCr', upperBound, createSymbol(index))));
  const startsAtOne = equalsNumber(lowerBound, 1);
  if (!startsAtOne && !equalsNumber(lowerBound, 0)) return null;
  if (!equalsNumber(weight.base, 1)) {
    const degree = (weight.base.kind === 'symbol' ? getInteger(weight.exponent) : null) ?? 0n;
    if (degree < 1n || degree > MAX_WEIGHT_DEGREE || equalsNumber(ratio, -1)) return null;
    const result = multiplyExpressions(scale, differentiateBinomialPower(ratio, upperBound, degree));
    return { result, steps: [createStep('differentiatedBinomialSum', createSumEquation(term, range, result))] };
  }
  const { base, exponent } = splitPower(scale);
  const total = areIdentical(exponent, upperBound)
    ? raiseToPower(addExpressions(base, multiplyExpressions(base, ratio)), upperBound)
    : multiplyExpressions(scale, raiseToPower(addExpressions(ONE, ratio), upperBound));
  const result = startsAtOne ? subtractExpressions(total, scale) : total;
  return { result, steps: [createStep('binomialSum', createSumEquation(term, range, result))] };
}

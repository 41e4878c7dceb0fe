import { readLinear } from '@/engine/algebra/polynomial/coefficients';
import { isPolynomialIn } from '@/engine/algebra/polynomial/degree-bound';
import { dividePolynomials } from '@/engine/algebra/polynomial/divide';
import { createCall, ONE } from '@/engine/expression/create';
import { equalsNumber, getFactors, isCallTo, splitPower } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { splitGeometricFactor } from './geometric-factor';

/**
 * Writes a polynomial times m! or over m! as a sum of neighboring factorials: k*k! is (k+1)!-k!, and k/(k+1)! is
 * 1/k!-1/(k+1)!. Returns null for any other term.
 */
export function writeAsFactorialSum(term: Expression, index: string): Expression | null {
  const { remainder } = splitGeometricFactor(term, index);
  const factor = getFactors(remainder).find((candidate) => isCallTo(splitPower(candidate).base, 'factorial'));
  if (factor === undefined) return null;
  const { base, exponent } = splitPower(factor);
  const isDivisor = equalsNumber(exponent, -1);
  let [argument] = getChildren(base);
  let polynomial = divideExpressions(remainder, factor);
  if (!(isDivisor || equalsNumber(exponent, 1)) || readLinear(argument, index) === null) return null;
  if (!containsVariable(polynomial, index) || !isPolynomialIn(polynomial, index)) return null;

  const terms: Expression[] = [];
  while (!equalsNumber(polynomial, 0)) {
    const division = dividePolynomials(polynomial, isDivisor ? argument : addExpressions(argument, ONE), index);
    if (division === null) return null;
    terms.push(multiplyExpressions(division.remainder, raiseToPower(createCall('factorial', argument), exponent)));
    polynomial = division.quotient;
    argument = addExpressions(argument, exponent);
  }
  return multiplyEachTerm(addExpressions(...terms), divideExpressions(term, remainder));
}

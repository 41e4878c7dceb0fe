import type Fraction from 'fraction.js';

import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { createNumber, createSymbol } from '@/engine/expression/create';
import { divideExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { getExponentOf, splitConstantFactor, splitRationalPower } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

/** Reads `coefficient*x^exponent`, with a rational exponent other than 0. */
export function readPowerTerm(
  term: Expression,
  variable: string,
): { coefficient: Expression; exponent: Fraction } | null {
  const { constant, dependent } = splitConstantFactor(factorOutCommonFactor(term), variable);
  const { base, exponent } = splitRationalPower(dependent);
  return base.kind === 'symbol' ? { coefficient: constant, exponent } : null;
}

/** Splits `term` into the exponent of `x` and the other factors. */
export function splitVariablePower(term: Expression, variable: string): { exponent: Fraction; cofactor: Expression } {
  const symbol = createSymbol(variable);
  const exponent = getExponentOf(term, symbol);
  return { exponent, cofactor: divideExpressions(term, raiseToPower(symbol, createNumber(exponent))) };
}

/** Returns `k` for `k*x`, and null for any other expression. */
export function readRate(expression: Expression, variable: string): Expression | null {
  const term = readPowerTerm(expression, variable);
  return term?.exponent.equals(1) ? term.coefficient : null;
}

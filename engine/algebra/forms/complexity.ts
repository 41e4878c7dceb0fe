import type Fraction from 'fraction.js';

import type { Derivation } from '@/engine/derivation/types';
import { createNumber } from '@/engine/expression/create';
import { equalsNumber, hasNegativeCoefficient, isCallTo } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { estimateLog10 } from '@/engine/expression/rational';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

const FUNCTION_NAME_COST = 3;
/** With this surcharge `sec(x)` ties with `1/cos(x)`, so that neither replaces the other. */
const RECIPROCAL_COST = 1;
const SYMBOLIC_EXPONENT_COST = 1;
const BRACKET_COST = 1.5;
const MINUS_SIGN_COST = 0.25;
const FRACTION_BAR_COST = 0.5;
const DIGITS_PER_UNIT_COST = 3;

function measureRational({ s: sign, n: numerator, d: denominator }: Fraction): number {
  // The numerator 1 is not written in a coefficient, as in x/2.
  const integerCount = denominator === 1n || numerator === 1n ? 1 : 2;
  const lengthCost = Math.floor(estimateLog10(numerator * denominator + 1n) / DIGITS_PER_UNIT_COST);
  return integerCount + lengthCost + (denominator === 1n ? 0 : FRACTION_BAR_COST) + (sign < 0n ? MINUS_SIGN_COST : 0);
}

function measureOperand(operand: Expression): number {
  return measureComplexity(operand) + (operand.kind === 'sum' ? BRACKET_COST : 0);
}

function addCosts(operands: readonly Expression[], measure: (operand: Expression) => number): number {
  return operands.reduce((total, operand) => total + measure(operand), 0);
}

/** Approximates the number of symbols that a reader sees in the written form of a normal form. */
export const measureComplexity = memoizeByNode((expression): number => {
  switch (expression.kind) {
    case 'undefined':
      return Infinity;
    case 'number':
      return measureRational(expression.value);
    case 'sum':
      return addCosts(expression.terms, measureComplexity) + expression.terms.length - 1;
    case 'product':
      return addCosts(expression.factors, (factor) =>
        equalsNumber(factor, -1) ? MINUS_SIGN_COST : measureOperand(factor),
      );
    case 'power': {
      const { base, exponent } = expression;
      if (exponent.kind !== 'number')
        return measureOperand(base) + measureComplexity(exponent) + SYMBOLIC_EXPONENT_COST;
      const exponentCost = equalsNumber(exponent, -1) ? 0 : measureComplexity(createNumber(exponent.value.abs()));
      return measureOperand(base) + exponentCost + (hasNegativeCoefficient(exponent) ? RECIPROCAL_COST : 0);
    }
    case 'call': {
      const reciprocalCost = isCallTo(expression, 'sec', 'csc', 'sech', 'csch') ? RECIPROCAL_COST : 0;
      return (
        (expression.name === 'abs' ? BRACKET_COST : FUNCTION_NAME_COST) +
        reciprocalCost +
        addCosts(expression.args, measureComplexity)
      );
    }
    default:
      return 1 + addCosts(getChildren(expression), measureComplexity);
  }
});

/** Returns the first of the least complex `candidates`. */
export function selectSimplest(candidates: readonly Expression[]): Expression {
  return candidates.reduce((best, candidate) =>
    measureComplexity(candidate) < measureComplexity(best) ? candidate : best,
  );
}

export function selectSimplestDerivation(candidates: readonly Derivation[]): Derivation {
  const results = candidates.map(({ result }) => result);
  return candidates[results.indexOf(selectSimplest(results))];
}

import type Fraction from 'fraction.js';

import { factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { takeLogarithm } from '@/engine/calculus/integral/forms/compositions';
import { getExponentOf, splitConstantTerm, splitRationalPower } from '@/engine/calculus/integral/forms/terms';
import { isExponential } from '@/engine/calculus/integral/methods/exponential-product';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createSymbol, INFINITY, NEGATIVE_ONE, ONE, PI, ZERO } from '@/engine/expression/create';
import { divideExpressions, multiplyExpressions, raiseToPower, takeSquareRoot } from '@/engine/expression/normal-form';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { hasBounds, isPositiveAtSample } from '../interval';
import { applyDefiniteFormula } from '../steps';
import type { DefiniteProblem } from '../types';

const MAX_GAMMA_ARGUMENT = 500;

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

/** Returns Γ at a positive integer or half-integer, and null elsewhere. */
function evaluateGamma(argument: Fraction): Expression | null {
  if (argument.lte(0) || argument.d > 2n || argument.gt(MAX_GAMMA_ARGUMENT)) return null;
  let value = argument.d === 2n ? takeSquareRoot(PI) : ONE;
  for (let factor = argument.sub(1); factor.gt(0); factor = factor.sub(1))
    value = multiplyExpressions(createNumber(factor), value);
  return value;
}

/** Applies `∫x^s*e^(-a*x^k) = Γ(p)/(abs(k)*a^p)` on `[0, inf)`, where `p = (s+1)/k`. */
export function applyGammaIntegral(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable } = problem;
  const { exponent, cofactor } = splitVariablePower(integrand, variable);
  const { constant, dependent } = splitConstantFactor(cofactor, variable);
  if (!hasBounds(problem, ZERO, INFINITY) || !isExponential(dependent, variable)) return null;
  const exponentParts = splitConstantTerm(dependent.exponent, variable);
  const decay = readPowerTerm(exponentParts.dependent, variable);
  if (decay === null) return null;
  const rate = multiplyExpressions(NEGATIVE_ONE, decay.coefficient, takeLogarithm(dependent.base));
  const argument = exponent.add(1).div(decay.exponent);
  const gamma = evaluateGamma(argument);
  if (gamma === null || !isPositiveAtSample(rate, problem)) return null;
  const value = divideExpressions(
    multiplyExpressions(constant, raiseToPower(dependent.base, exponentParts.constant), gamma),
    multiplyExpressions(createNumber(decay.exponent.abs()), raiseToPower(rate, createNumber(argument))),
  );
  return applyDefiniteFormula(
    problem,
    exponent.equals(0) && decay.exponent.equals(2) ? 'gaussianIntegral' : 'gammaIntegral',
    value,
  );
}

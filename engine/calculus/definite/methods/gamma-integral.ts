import type Fraction from 'fraction.js';

import { isExponential } from '@/engine/algebra/compositions';
import { takeLogarithm } from '@/engine/algebra/logarithms';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, INFINITY, NEGATIVE_ONE, ONE, PI, ZERO } from '@/engine/expression/create';
import { divideExpressions, multiplyExpressions, raiseToPower, takeSquareRoot } from '@/engine/expression/normal-form';
import { splitConstantFactor, splitConstantTerm } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { hasBounds, isPositiveAtSample } from '../interval';
import { readPowerTerm, splitVariablePower } from '../power-terms';
import { applyDefiniteFormula } from '../steps';
import type { DefiniteProblem } from '../types';

const MAX_GAMMA_ARGUMENT = 5000;
/** Up to this integer argument, a textbook integrates by parts instead. */
const MAX_ELEMENTARY_ARGUMENT = 6;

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
  const gamma = argument.d === 1n && argument.lte(MAX_ELEMENTARY_ARGUMENT) ? null : evaluateGamma(argument);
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

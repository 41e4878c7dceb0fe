/** Two values of the Beta function, for exponents at which the antiderivative is too long to be of use. */
import { CIRCULAR_RATIOS } from '@/engine/algebra/trigonometry/sine-cosine';
import { readMonomial } from '@/engine/calculus/integral/trigonometric-monomial';
import type { Derivation } from '@/engine/derivation/types';
import { HALF_PI } from '@/engine/expression/angle-units';
import {
  createCall,
  createNumber,
  createRational,
  createSymbol,
  INFINITY,
  ONE,
  PI,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber, getInteger } from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { splitConstantFactor } from '@/engine/expression/split';
import { multiplyIntegerRange } from '@/engine/numeric/factorial';

import { hasBounds } from '../interval';
import { readPowerTerm, splitVariablePower } from '../power-terms';
import { applyDefiniteFormula } from '../steps';
import type { DefiniteProblem } from '../types';

const MIN_WALLIS_DEGREE = 12;
const MAX_WALLIS_DEGREE = 5000;
const MIN_EULER_DEGREE = 5;

/** Returns `1*3*5*…*(exponent-1)` for an even `exponent`. */
function multiplyOddIntegers(exponent: number): bigint {
  const half = BigInt(exponent / 2);
  return multiplyIntegerRange(half + 1n, 2n * half) / 2n ** half;
}

/** Integrates `sin(x)^m*cos(x)^n` for even `m` and `n` between multiples of `π/2`. */
function applyWallisFormula(problem: DefiniteProblem): Derivation | null {
  const { integrand, variable, lowerBound, upperBound } = problem;
  const { constant, dependent } = splitConstantFactor(integrand, variable);
  const monomial = readMonomial(dependent, createSymbol(variable), CIRCULAR_RATIOS);
  if (monomial === null) return null;
  const { m, n } = monomial;
  const hasEvenExponents = [m, n].every((exponent) => exponent >= 0 && exponent % 2 === 0);
  if (!hasEvenExponents || m + n < MIN_WALLIS_DEGREE || m + n > MAX_WALLIS_DEGREE) return null;
  if ([lowerBound, upperBound].some((bound) => getInteger(divideExpressions(bound, HALF_PI)) === null)) return null;
  const halfDegree = BigInt((m + n) / 2);
  const mean = createRational(
    multiplyOddIntegers(m) * multiplyOddIntegers(n),
    2n ** halfDegree * multiplyIntegerRange(1n, halfDegree),
  );
  return applyDefiniteFormula(
    problem,
    'wallisIntegral',
    multiplyExpressions(constant, mean, subtractExpressions(upperBound, lowerBound)),
  );
}

/** Applies `∫x^(p-1)/(x^k+1) = π/(k*sin(p*π/k))` on `[0, inf)`, for `0 < p < k`. */
function applyEulerIntegral(problem: DefiniteProblem): Derivation | null {
  const { constant, dependent } = splitConstantFactor(problem.integrand, problem.variable);
  const { exponent, cofactor } = splitVariablePower(dependent, problem.variable);
  const power = hasBounds(problem, ZERO, INFINITY)
    ? readPowerTerm(subtractExpressions(invertExpression(cofactor), ONE), problem.variable)
    : null;
  if (power === null || !equalsNumber(power.coefficient, 1)) return null;
  const ratio = exponent.add(1).div(power.exponent);
  if (ratio.lte(0) || ratio.gte(1) || ratio.d < MIN_EULER_DEGREE) return null;
  const denominator = multiplyExpressions(
    createNumber(power.exponent.abs()),
    createCall('sin', multiplyExpressions(createNumber(ratio), PI)),
  );
  return applyDefiniteFormula(
    problem,
    'eulerIntegral',
    divideExpressions(multiplyExpressions(constant, PI), denominator),
  );
}

export function applyBetaIntegral(problem: DefiniteProblem): Derivation | null {
  return applyWallisFormula(problem) ?? applyEulerIntegral(problem);
}

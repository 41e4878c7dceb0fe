import type Fraction from 'fraction.js';

import { evaluateExact } from '@/engine/algebra/exact-value';
import { createLogarithm } from '@/engine/algebra/logarithms';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import {
  createCall,
  createEquation,
  createNumber,
  createProduct,
  E,
  ONE,
  ONE_HALF,
  ZERO,
} from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import {
  divideExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { invertExpression } from '@/engine/expression/operations';
import { findRationalRoot } from '@/engine/expression/rational';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { computeSign } from '@/engine/numeric/sign';
import type { RuleId } from '@/engine/wording';

import { listAssumptions } from '../assumptions';
import { decideSign } from '../decisions';
import { listComplexRoots } from '../polynomial/binomial';
import { findRationalRatio } from '../rational-ratio';
import { convertToReduction, prependSteps, reduceToContradiction, reduceToValues } from '../reductions';
import { simplifyValue } from '../simplify-value';
import type { Reduction, SolveContext } from '../types';

import { equateExponents } from './exponential';
import { chooseRaisingRule } from './radical';

const MAX_ROOT_COUNT = 120n;

/** A textbook factors `x^3-8` and `x^4-16`, and keeps the roots of unity for the other binomials. */
function isFactoredInstead(base: Expression, degree: bigint, value: Expression): boolean {
  if (base.kind !== 'symbol' || value.kind !== 'number') return false;
  const hasPattern = degree === 3n || (value.value.gt(0) && (degree === 4n || degree === 6n));
  return hasPattern && findRationalRoot(value.value.abs(), degree) !== null;
}

function invertComplexPower(base: Expression, degree: bigint, value: Expression): Reduction | null {
  if (degree > MAX_ROOT_COUNT || isFactoredInstead(base, degree, value)) return null;
  const roots = listComplexRoots(value, Number(degree));
  return reduceToValues(degree === 2n ? 'solveSquareRoots' : 'solveRootsOfUnity', base, roots);
}

function chooseInversionRule(inverseExponent: NumberNode): RuleId {
  if (areIdentical(inverseExponent, ONE_HALF)) return 'solveSquareRoots';
  if (inverseExponent.value.d % 2n === 0n) return 'solveRaiseWithBothSigns';
  return inverseExponent.value.n === 1n ? 'solveTakeRoot' : chooseRaisingRule(inverseExponent);
}

/** Solves `base^(p/q) = value` over the reals: the power is non-negative unless p and q are odd, and even when p is. */
function invertRationalPower(power: PowerNode, exponent: Fraction, value: Expression): Reduction {
  const isEven = exponent.n % 2n === 0n;
  const isNeverNegative = isEven || exponent.d % 2n === 0n;
  if (isNeverNegative && decideSign(value) === -1)
    return reduceToContradiction(
      isEven ? 'solveEvenPowerNonNegative' : 'solveEvenRootNonNegative',
      createEquation(power, value),
    );
  const inverseExponent = createNumber(exponent.inverse());
  const root = simplifyValue(raiseToPower(value, inverseExponent));
  const roots = isEven ? listDistinct([simplifyValue(negateExpression(root)), root]) : [root];
  return {
    ...reduceToValues(chooseInversionRule(inverseExponent), power.base, roots, { exponent: inverseExponent }),
    assumptions: isNeverNegative ? listAssumptions(value, '>=') : [],
  };
}

/**
 * Solves `base^exponent = value` for a base that an irrational or unknown exponent restricts to non-negative values.
 */
function invertRealPower(power: PowerNode, value: Expression): Reduction {
  if (decideSign(value) === -1) return reduceToContradiction('solveExponentialPositive', createEquation(power, value));
  const exponent = invertExpression(power.exponent);
  const root = equalsNumber(value, 0) ? ZERO : simplifyValue(raiseToPower(value, exponent));
  return {
    ...reduceToValues('solveRaiseSides', power.base, [root], { exponent }),
    assumptions: [...listAssumptions(value, '>'), ...listAssumptions(power.exponent, '≠')],
  };
}

function invertExponential(power: PowerNode, value: Expression): Reduction | null {
  const { base, exponent } = power;
  if (computeSign(base) === -1 && !equalsNumber(base, -1))
    return reduceToValues('solveCompareMagnitudes', raiseToPower(negateExpression(base), exponent), [
      evaluateExact(createCall('abs', value)),
    ]);
  if (!hasFreeVariables(base) && decideSign(base) !== 1) return null;
  const equation = createEquation(power, value);
  if ((decideSign(value) ?? 1) <= 0) return reduceToContradiction('solveExponentialPositive', equation);
  const byCommonBase = equateExponents(equation);
  if (byCommonBase !== null) return byCommonBase;
  const takeLogarithm = (operand: Expression) =>
    simplifyValue(createLogarithm(operand, equalsNumber(base, 10) ? base : E));
  const [valueLogarithm, baseLogarithm] = [value, base].map(takeLogarithm);
  const ratio = findRationalRatio(valueLogarithm, baseLogarithm);
  const quotient = ratio === null ? divideExpressions(valueLogarithm, baseLogarithm) : createNumber(ratio);
  const reduction = equalsNumber(baseLogarithm, 1)
    ? reduceToValues('solveTakeLogarithm', exponent, [quotient])
    : prependSteps(
        [createStep('solveTakeLogarithms', createEquation(createProduct(exponent, baseLogarithm), valueLogarithm))],
        reduceToValues('solveDivide', exponent, [quotient], { value: baseLogarithm }),
      );
  return {
    ...reduction,
    assumptions: [...listAssumptions(value, '>'), ...listAssumptions(subtractExpressions(base, ONE), '≠')],
  };
}

/** Solves `power = value` for the base or the exponent, whichever contains the variable. */
export function invertPower(power: PowerNode, value: Expression, { variable, domain }: SolveContext): Reduction | null {
  const { base, exponent } = power;
  if (containsVariable(exponent, variable))
    return containsVariable(base, variable) && !equalsNumber(value, 0) ? null : invertExponential(power, value);
  if (exponent.kind !== 'number') return invertRealPower(power, value);
  if (exponent.value.lt(0)) return null;
  if (domain === 'real') return invertRationalPower(power, exponent.value, value);
  return equalsNumber(value, 0)
    ? convertToReduction(startDerivation(createEquation(power, ZERO)))
    : invertComplexPower(base, exponent.value.n, value);
}

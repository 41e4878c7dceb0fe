import { estimateDegree } from '@/engine/algebra/polynomial/degree-bound';
import { isolateFromConstant } from '@/engine/algebra/replace';
import { findFirstResult } from '@/engine/derivation/attempt';
import type { Derivation } from '@/engine/derivation/types';
import { getFactors, getInteger, splitPower } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { continueWithSubstitution, findSubstitution } from '../change-variable';
import type { Integral, IntegrationProblem } from '../types';
import { integrateByExpanding } from './expanding';

/** True when multiplying out `expression` leaves only constant multiples of powers of `variable`. */
export function isPowerSum(expression: Expression, variable: string): boolean {
  if (!containsVariable(expression, variable)) return true;
  if (expression.kind !== 'power')
    return expression.kind !== 'call' && getChildren(expression).every((child) => isPowerSum(child, variable));
  if (expression.base.kind === 'symbol') return !containsVariable(expression.exponent, variable);
  return (getInteger(expression.exponent) ?? 0n) > 0n && isPowerSum(expression.base, variable);
}

/** Finds `a*x+b` in `P(x)*(a*x+b)^n`, where `n` makes multiplying out or partial fractions impossible or long. */
function findDominantLinearBase({ integrand, variable }: Integral): Expression | null {
  return findFirstResult(getFactors(integrand), (factor) => {
    const { base, exponent } = splitPower(factor);
    if (base.kind === 'symbol' || estimateDegree(base, variable) !== 1 || containsVariable(exponent, variable))
      return null;
    const cofactorDegree = estimateDegree(divideExpressions(integrand, factor), variable);
    return Math.abs(Number(getInteger(exponent) ?? Infinity)) > Math.max(cofactorDegree, 3) ? base : null;
  });
}

/** Reduces the integrand to a sum of powers, after the substitution `u = a*x+b` where that is shorter. */
export function integratePowerSum(problem: IntegrationProblem): Derivation | null {
  const linearBase = findDominantLinearBase(problem);
  const substitution = linearBase && findSubstitution(problem, linearBase, isolateFromConstant);
  if (substitution !== null) return continueWithSubstitution(problem, substitution);
  return isPowerSum(problem.integrand, problem.variable) ? integrateByExpanding(problem) : null;
}

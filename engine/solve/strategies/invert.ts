import { getTerms } from '@/engine/expression/inspect';
import { splitConstantFactor } from '@/engine/expression/split';
import type { Expression } from '@/engine/expression/types';

import { isolateDependentPart } from '../isolate';
import { prependSteps } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

import { invertCall } from './invert-call';
import { invertPower } from './invert-power';

function invertTarget(target: Expression, value: Expression, problem: EquationProblem): Reduction | null {
  if (target.kind === 'call') return invertCall(target, value, problem);
  return target.kind === 'power' ? invertPower(target, value, problem) : null;
}

/** Isolates the one power or function that contains the variable, and applies its inverse. */
export function invertIsolatedFunction(problem: EquationProblem): Reduction | null {
  const { difference, variable } = problem;
  if (getTerms(difference).some((term) => splitConstantFactor(term, variable).dependent.kind === 'symbol')) return null;
  const isolation = isolateDependentPart(problem.equation, problem);
  const inversion = isolation && invertTarget(isolation.target, isolation.value, problem);
  if (isolation === null || inversion === null) return null;
  return {
    ...prependSteps(isolation.steps, inversion),
    assumptions: [...isolation.assumptions, ...(inversion.assumptions ?? [])],
  };
}

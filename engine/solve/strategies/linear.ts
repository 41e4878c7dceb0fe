import { isolateLinearVariable } from '@/engine/solve/isolate';
import { convertToReduction } from '@/engine/solve/steps';
import type { EquationProblem, Reduction } from '@/engine/solve/types';

export function solveLinearEquation(problem: EquationProblem): Reduction | null {
  const isolation = isolateLinearVariable(problem.equation, problem);
  return isolation && { ...convertToReduction(isolation), assumptions: isolation.assumptions };
}

import { isolateLinearVariable } from '../isolate';
import { convertToReduction } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

export function solveLinearEquation(problem: EquationProblem): Reduction | null {
  const isolation = isolateLinearVariable(problem.equation, problem);
  return isolation && { ...convertToReduction(isolation), assumptions: isolation.assumptions };
}

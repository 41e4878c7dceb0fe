import { convertToSineCosine } from '@/engine/algebra/patterns/trigonometry';
import { mapSides } from '@/engine/solve/relations';
import { reduceToEquation } from '@/engine/solve/steps';
import type { EquationProblem, Reduction } from '@/engine/solve/types';

export function writeInSineAndCosine(problem: EquationProblem): Reduction | null {
  return reduceToEquation(
    problem,
    'solveSineAndCosine',
    mapSides(problem.equation, (side) => convertToSineCosine(side, problem.variable)),
  );
}

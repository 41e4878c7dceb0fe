import { convertToSineCosine } from '@/engine/algebra/patterns/trigonometry';

import { mapSides } from '../relations';
import { reduceToEquation } from '../steps';
import type { EquationProblem, Reduction } from '../types';

export function writeInSineAndCosine(problem: EquationProblem): Reduction | null {
  return reduceToEquation(
    problem,
    'solveSineAndCosine',
    mapSides(problem.equation, (side) => convertToSineCosine(side, problem.variable)),
  );
}

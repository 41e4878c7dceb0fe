import { convertToSineCosine } from '@/engine/algebra/trigonometry/sine-cosine';

import { reduceToEquation } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

export function writeInSineAndCosine(problem: EquationProblem): Reduction | null {
  return reduceToEquation(
    problem,
    'solveSineAndCosine',
    mapSides(problem.equation, (side) => convertToSineCosine(side, problem.variable)),
  );
}

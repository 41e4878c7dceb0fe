import { createEquation, THREE } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { reduceToEquation } from '../reductions';
import type { EquationProblem, Reduction } from '../types';

import { isRadicalIn } from './radical';

/** Applies `a+b+c = 0 ⇒ a^3+b^3+c^3 = 3*a*b*c`, which leaves the cube roots of three terms in a single product. */
export function cubeThreeTerms(problem: EquationProblem): Reduction | null {
  const hasRadical = (term: Expression) => containsNode(term, (node) => isRadicalIn(node, problem.variable));
  const terms = getTerms(problem.difference);
  if (terms.length !== 3 || terms.filter(hasRadical).length < 2) return null;
  const sumOfCubes = addExpressions(...terms.map((term) => raiseToPower(term, THREE)));
  return hasRadical(sumOfCubes)
    ? null
    : reduceToEquation(problem, 'solveSumOfCubes', createEquation(sumOfCubes, multiplyExpressions(THREE, ...terms)));
}

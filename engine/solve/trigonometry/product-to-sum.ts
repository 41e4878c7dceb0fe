import { readCircularTerms } from '@/engine/algebra/trigonometry/circular-terms';
import { linearizeProducts } from '@/engine/algebra/trigonometry/polynomials';
import { TWO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { raiseToPower } from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { areIdentical, listDistinct } from '@/engine/expression/traverse';

import { reduceToEquation } from '../reductions';
import { mapSides, subtractSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

/** Converts products and powers of sines and cosines to sums, where that leaves one function or two equal ones. */
export function linearizeSides(problem: EquationProblem): Reduction | null {
  const { variable } = problem;
  const converted = mapSides(problem.equation, linearizeProducts);
  const { constant, dependent } = splitConstantTerm(subtractSides(converted), variable);
  const terms = equalsNumber(dependent, 0) ? [] : readCircularTerms(dependent, variable);
  if (terms === null || terms.length > 2) return null;
  const squaredCoefficients = listDistinct(terms.map(({ coefficient }) => raiseToPower(coefficient, TWO)));
  const isSolvable =
    terms.length < 2 ||
    (equalsNumber(constant, 0) && squaredCoefficients.length === 1) ||
    areIdentical(terms[0].angle, terms[1].angle);
  return isSolvable ? reduceToEquation(problem, 'solveProductToSum', converted) : null;
}

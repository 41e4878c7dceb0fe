import { collectByDependentPart } from '@/engine/algebra/like-terms';
import { replaceSubexpression } from '@/engine/algebra/replace';
import { createCall, createNumber } from '@/engine/expression/create';
import { getTerms } from '@/engine/expression/inspect';
import { multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm } from '@/engine/expression/operations';
import { getExponentOf } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';

import { listAssumptions } from '../assumptions';
import { reduceToEquation } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';
import { findSharedAngle, listCircularCalls } from './angles';

/** Divides an equation whose terms all have the same degree in `sin` and `cos` by that power of `cos`. */
export function divideByCosine(problem: EquationProblem): Reduction | null {
  const { difference, variable } = problem;
  const angle = findSharedAngle(difference, variable);
  if (angle === null) return null;
  const [sine, cosine] = [createCall('sin', angle), createCall('cos', angle)];
  const terms = getTerms(difference);
  const degree = getExponentOf(terms[0], sine).add(getExponentOf(terms[0], cosine));
  const sinePower = raiseToPower(sine, createNumber(degree));
  // With a term in the sine alone, no zero of the cosine is a solution, so the division loses none.
  const sineTerm = collectByDependentPart(difference, variable).find(({ dependent }) =>
    areIdentical(dependent, sinePower),
  );
  if (sineTerm === undefined || degree.d > 1n) return null;

  const value = raiseToPower(cosine, createNumber(degree));
  const replacement = { target: sine, value: multiplyExpressions(createCall('tan', angle), cosine) };
  const divided = mapSides(problem.equation, (side) =>
    multiplyEachTerm(replaceSubexpression(side, replacement, variable), invertExpression(value)),
  );
  const reduction =
    listCircularCalls(divided, variable).length === 1
      ? reduceToEquation(problem, 'solveDivideByCosine', divided, { value })
      : null;
  return reduction && { ...reduction, assumptions: listAssumptions(sineTerm.constant, '≠') };
}

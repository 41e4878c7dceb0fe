import { evaluateExact } from '@/engine/algebra/exact-value';
import { readCircularTerms } from '@/engine/algebra/trigonometry/circular-terms';
import { createCall, createEquation, TWO } from '@/engine/expression/create';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';

import { listAssumptions } from '../assumptions';
import { reduceToEquation } from '../reductions';
import { simplifyValue } from '../simplify-value';
import type { EquationProblem, Reduction } from '../types';

/**
 * Applies `a*sin(x)+b*cos(x) = R*sin(x+atan(b/a))`, where `R` has the magnitude `sqrt(a^2+b^2)` and the sign of `a`.
 */
export function applyAuxiliaryAngle(problem: EquationProblem): Reduction | null {
  const { constant, dependent } = splitConstantTerm(problem.difference, problem.variable);
  const terms = readCircularTerms(dependent, problem.variable) ?? [];
  const [sineTerm, cosineTerm] = ['sin', 'cos'].map((name) => terms.find((term) => term.name === name));
  if (terms.length !== 2 || !sineTerm || !cosineTerm || !areIdentical(sineTerm.angle, cosineTerm.angle)) return null;

  const magnitude = simplifyValue(
    takeSquareRoot(addExpressions(...terms.map(({ coefficient }) => raiseToPower(coefficient, TWO)))),
  );
  const amplitude = multiplyExpressions(evaluateExact(createCall('sign', sineTerm.coefficient)), magnitude);
  const phase = evaluateExact(
    createCall('atan', simplifyValue(divideExpressions(cosineTerm.coefficient, sineTerm.coefficient))),
  );
  const left = multiplyExpressions(amplitude, createCall('sin', addExpressions(sineTerm.angle, phase)));
  const reduction = reduceToEquation(problem, 'solveAuxiliaryAngle', createEquation(left, negateExpression(constant)));
  return reduction && { ...reduction, assumptions: listAssumptions(sineTerm.coefficient, '≠') };
}

import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { type CircularTerm, readCircularTerms } from '@/engine/algebra/trigonometry/circular-terms';
import { COFUNCTIONS, isOddRatio } from '@/engine/algebra/trigonometry/ratios';
import { HALF_PI, TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createEquation, PI, ZERO } from '@/engine/expression/create';
import { equalsNumber } from '@/engine/expression/inspect';
import { divideExpressions, subtractExpressions } from '@/engine/expression/normal-form';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';

import type { Family } from '../families/family';
import { prependSteps, reduceToCases } from '../reductions';
import { subtractSides } from '../relations';
import { appendRewrite } from '../steps';
import type { EquationProblem, Reduction } from '../types';

import { createAngleEquation } from './angles';

function listEqualAngleFamilies(name: CircularTerm['name'], angle: Expression): { ruleId: RuleId; families: Family[] } {
  if (name === 'tan' || name === 'cot')
    return { ruleId: 'solveEqualTangents', families: [{ offset: angle, period: PI }] };
  const mirroredAngle = subtractExpressions(isOddRatio(name) ? PI : ZERO, angle);
  return {
    ruleId: isOddRatio(name) ? 'solveEqualSines' : 'solveEqualCosines',
    families: [angle, mirroredAngle].map((offset) => ({ offset, period: TWO_PI })),
  };
}

/** Solves `f(A) = ±f(B)` and `f(A) = ±cof(B)` by comparing the angles. */
export function equateAngles(problem: EquationProblem): Reduction | null {
  const { equation, difference, variable } = problem;
  const terms = readCircularTerms(difference, variable);
  if (terms?.length !== 2 || areIdentical(terms[0].angle, terms[1].angle)) return null;
  const isOnLeft = containsNode(equation.left, (node) => areIdentical(node, createCall(terms[0].name, terms[0].angle)));
  const [first, second] = isOnLeft ? terms : [terms[1], terms[0]];
  const ratio = divideExpressions(second.coefficient, first.coefficient);
  if (!equalsNumber(ratio, 1) && !equalsNumber(ratio, -1)) return null;
  if (second.name !== first.name && second.name !== COFUNCTIONS[first.name]) return null;

  const convertedAngle = second.name === first.name ? second.angle : subtractExpressions(HALF_PI, second.angle);
  const angle = equalsNumber(ratio, -1)
    ? convertedAngle
    : subtractExpressions(isOddRatio(first.name) ? ZERO : PI, convertedAngle);
  const rewritten = createEquation(createCall(first.name, first.angle), createCall(first.name, angle));
  const { steps } = appendRewrite(startDerivation(equation), 'solveSameFunction', rewritten);
  const { ruleId, families } = listEqualAngleFamilies(first.name, angle);
  const equations = families.map((family) => createAngleEquation(first.angle, family, problem));
  // Where the variable cancels, the equation is a condition on the integer, which the addition formulas avoid.
  if (!equations.every((angles) => containsVariable(expandExpression(subtractSides(angles)), variable))) return null;
  return prependSteps(steps, reduceToCases(ruleId, equations));
}

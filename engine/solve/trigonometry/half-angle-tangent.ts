import { evaluateExact } from '@/engine/algebra/exact-value';
import { CIRCULAR_RATIOS, replaceRatios, type SineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import { TWO_PI } from '@/engine/expression/angle-units';
import { createCall, createSymbol, NEGATIVE_ONE, ONE, ONE_HALF, PI, TWO, ZERO } from '@/engine/expression/create';
import { getFactors, getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  raiseToPower,
  subtractExpressions,
} from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { splitRationalPower } from '@/engine/expression/split';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { isZeroConstant } from '../decisions';
import { reduceToCases } from '../reductions';
import { mapSides } from '../relations';
import { chooseSubstitutionName, reduceBySubstitution } from '../strategies/substitution';
import type { EquationProblem, Reduction } from '../types';

import { createAngleEquation, findSharedAngle } from './angles';

/** The substitution doubles the degree. Above this limit a numeric search of one period is faster. */
const MAX_DEGREE = 6;

function exceedsDegreeLimit(term: Expression): boolean {
  const exponents = getFactors(term)
    .filter(hasFreeVariables)
    .map((factor) => splitRationalPower(factor).exponent);
  return exponents.reduce((sum, exponent) => sum.add(exponent), ZERO.value).gt(MAX_DEGREE);
}

/** Substitutes `u = tan(x/2)`, which makes an equation in `sin(x)` and `cos(x)` rational. */
export function substituteHalfAngleTangent(problem: EquationProblem): Reduction | null {
  const { equation, difference, variable } = problem;
  const angle = findSharedAngle(equation, variable);
  if (angle === null || getTerms(difference).some(exceedsDegreeLimit)) return null;
  const replaceAngle = (expression: Expression, values: SineCosine) =>
    replaceRatios(expression, CIRCULAR_RATIOS, (other) => (areIdentical(other, angle) ? values : null));

  const tangent = createSymbol(chooseSubstitutionName(problem));
  const square = raiseToPower(tangent, TWO);
  const [sine, cosine] = [multiplyExpressions(TWO, tangent), subtractExpressions(ONE, square)].map((numerator) =>
    divideExpressions(numerator, addExpressions(ONE, square)),
  );
  const substituted = mapSides(equation, (side) => replaceAngle(side, { sine, cosine }));
  if (containsVariable(substituted, variable)) return null;
  const reduction = reduceBySubstitution(
    tangent.name,
    createCall('tan', multiplyEachTerm(angle, ONE_HALF)),
    substituted,
  );

  const valueAtHalfTurn = evaluateExact(replaceAngle(difference, { sine: ZERO, cosine: NEGATIVE_ONE }));
  if (!isZeroConstant(valueAtHalfTurn)) return reduction;
  const halfTurn = reduceToCases('solveHalfTurn', [
    createAngleEquation(angle, { offset: PI, period: TWO_PI }, problem),
  ]);
  return { steps: [...reduction.steps, ...halfTurn.steps], cases: [...reduction.cases, ...halfTurn.cases] };
}

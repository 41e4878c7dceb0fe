import { findCommonUnit } from '@/engine/algebra/common-factor';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import {
  CIRCULAR_RATIOS,
  createSineCosine,
  expandMultipleAngles,
  listAngles,
} from '@/engine/algebra/trigonometry/sine-cosine';
import { getInteger } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { splitConstantTerm } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { countNodes, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { reduceToEquation } from '../reductions';
import { mapSides } from '../relations';
import type { EquationProblem, Reduction } from '../types';

const MAX_NODE_COUNT = 140;

function chooseExpansionRule(angles: readonly Expression[], unit: Expression): RuleId {
  const multiples = angles.map((angle) => getInteger(divideExpressions(angle, unit)));
  if (multiples.includes(null)) return 'solveAngleAddition';
  return multiples.every((multiple) => multiple === 1n || multiple === 2n) ? 'solveDoubleAngle' : 'solveMultipleAngle';
}

/** Writes functions of different angles in the sine and cosine of their greatest common divisor. */
export function unifyAngles(problem: EquationProblem): Reduction | null {
  const { variable } = problem;
  const expandArgument = (node: Expression) => (isCircularCall(node) ? mapChildren(node, expandExpression) : null);
  const equation = mapSides(problem.equation, (side) => rewriteBottomUp(side, expandArgument));
  const angles = listAngles(equation, variable, CIRCULAR_RATIOS);
  const unit =
    angles.length > 1 ? findCommonUnit(angles.map((angle) => splitConstantTerm(angle, variable).dependent)) : null;
  if (unit === null) return null;
  const base = { angle: unit, family: CIRCULAR_RATIOS, ...createSineCosine(unit, CIRCULAR_RATIOS) };
  const expanded = mapSides(equation, (side) => expandMultipleAngles(side, base, variable));
  return countNodes(expanded) > MAX_NODE_COUNT || listAngles(expanded, variable, CIRCULAR_RATIOS).length > 1
    ? null
    : reduceToEquation(problem, chooseExpansionRule(angles, unit), expanded);
}

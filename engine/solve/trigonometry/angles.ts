import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { type CircularCall, isCircularCall } from '@/engine/algebra/trigonometry/ratios';
import { DEGREES_PER_RADIAN } from '@/engine/expression/angle-units';
import { isCallTo } from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

import { createFamilyEquation, type Family } from '../families/family';
import { mapSides } from '../relations';
import type { SolveContext } from '../types';

export function listCircularCalls(expression: Expression, variable: string): CircularCall[] {
  return listSubexpressions(expression)
    .filter(isCircularCall)
    .filter((call) => containsVariable(call, variable));
}

/** Converts an angle in radians to the unit in which the user reads it. */
export function convertToAngleUnit(angle: Expression, { angleMode }: SolveContext): Expression {
  return angleMode === 'DEG' ? expandExpression(multiplyExpressions(angle, DEGREES_PER_RADIAN)) : angle;
}

/** Returns `angle = offset + period*n` in the user's angle unit. */
export function createAngleEquation(angle: Expression, family: Family, context: SolveContext): RelationNode {
  return mapSides(createFamilyEquation(angle, family, context.integerName), (side) =>
    convertToAngleUnit(side, context),
  );
}

/** Returns the angle of which all circular functions in `expression` are the sine or the cosine, or null. */
export function findSharedAngle(expression: Expression, variable: string): Expression | null {
  const calls = listCircularCalls(expression, variable);
  const angles = listDistinct(calls.map((call) => call.args[0]));
  return angles.length === 1 && calls.every((call) => isCallTo(call, 'sin', 'cos')) ? angles[0] : null;
}

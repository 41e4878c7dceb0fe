import {
  createDifference,
  createEquation,
  createLogic,
  createRelation,
  createSymbol,
} from '@/engine/expression/create';
import { subtractExpressions } from '@/engine/expression/normal-form';
import { multiplyEachTerm } from '@/engine/expression/operations';
import { replaceOutermost } from '@/engine/expression/substitute';
import type { Expression, RelationNode, RelationOperator } from '@/engine/expression/types';
import type { Sign } from '@/engine/numeric/ball';
import { compareValues } from '@/engine/numeric/sign';

import { checkEquality, decideSign } from './decisions';
import type { Assignment } from './types';

export const REVERSED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '=',
  '≠': '≠',
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
};

/** The signs of `left-right` at which each relation holds. */
export const SATISFYING_SIGNS: Record<RelationOperator, readonly Sign[]> = {
  '=': [0],
  '≠': [-1, 1],
  '<': [-1],
  '<=': [-1, 0],
  '>': [1],
  '>=': [0, 1],
};

/** Returns the operator that holds between two values whose difference has `sign`. */
export function getComparisonOperator(sign: Sign): RelationOperator {
  if (sign === 0) return '=';
  return sign < 0 ? '<' : '>';
}

export function mapSides(relation: RelationNode, transform: (side: Expression) => Expression): RelationNode {
  return createRelation(transform(relation.left), relation.operator, transform(relation.right));
}

export function multiplySides(relation: RelationNode, factor: Expression): RelationNode {
  return mapSides(relation, (side) => multiplyEachTerm(side, factor));
}

export function swapSides({ left, operator, right }: RelationNode): RelationNode {
  return createRelation(right, REVERSED_OPERATORS[operator], left);
}

/** Both sides must be in normal form. */
export function subtractSides({ left, right }: RelationNode): Expression {
  return subtractExpressions(left, right);
}

export function createAssignmentLine(variable: string, value: Expression): RelationNode {
  return createEquation(createSymbol(variable), value);
}

/** Replaces all assigned unknowns at once, without simplifying. */
export function applyAssignment(expression: Expression, assignment: Assignment): Expression {
  return replaceOutermost(expression, (node) => (node.kind === 'symbol' ? (assignment.get(node.name) ?? null) : null));
}

/** Decides a relation between constants. Returns null when a side is undefined, or non-real in an inequality. */
export function decideRelation({ left, operator, right }: RelationNode): boolean | null {
  if (operator === '=' || operator === '≠') {
    const areEqual = checkEquality(left, right);
    return areEqual === null ? null : areEqual === (operator === '=');
  }
  const sign = compareValues(left, right) ?? decideSign(createDifference(left, right));
  return sign === null ? null : SATISFYING_SIGNS[operator].includes(sign);
}

export function applyToRelation(relation: RelationNode, assignment: Assignment): RelationNode {
  return mapSides(relation, (side) => applyAssignment(side, assignment));
}

export function createAssignmentCondition(assignment: Assignment): Expression {
  return createLogic(
    'and',
    [...assignment].map(([name, value]) => createAssignmentLine(name, value)),
  );
}

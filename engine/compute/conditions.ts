import { MathError } from '@/engine/derivation/errors';
import { createEquation, ZERO } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { containsNode, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';

import { type Condition, isCollection, isCondition, isEquation } from './predicates';
import type { OperandEvaluator } from './types';

/** An equation between vectors or matrices is one equation for each cell. */
function splitIntoCells(equation: RelationNode): RelationNode[] {
  const { left, right } = equation;
  if (left.kind !== 'list' && right.kind !== 'list') return [equation];
  if (left.kind !== 'list' || right.kind !== 'list' || left.items.length !== right.items.length)
    throw new MathError('unequalSides');
  return left.items.flatMap((item, index) => splitIntoCells(createEquation(item, right.items[index])));
}

function reduceSides(condition: Expression, evaluator: OperandEvaluator): Expression {
  if (!isCondition(condition)) throw new MathError('conditionExpected');
  return mapChildren(condition, (child) =>
    condition.kind === 'logic' ? reduceSides(child, evaluator) : evaluator.reduceScalar(child),
  );
}

function isMatrixTimesUnknown(node: Expression): boolean {
  return (
    node.kind === 'product' && containsKind(node, 'list') && node.factors.some((factor) => factor.kind === 'symbol')
  );
}

/** True for `A*X=B`, whose only unknown is a capital letter that is meant as a matrix. */
function hasMatrixUnknown(statement: Expression, reducedEquation: RelationNode): boolean {
  const hasCapitalUnknown = /^[A-Z]$/.test(getFreeVariables(reducedEquation).join());
  return reducedEquation.left.kind === 'list' && hasCapitalUnknown && containsNode(statement, isMatrixTimesUnknown);
}

/** Lists the conditions that must all hold. An expression `f` stands for `f=0`. */
export function listConditions(statement: Expression, evaluator: OperandEvaluator): Condition[] {
  const isChainOfEquations =
    statement.kind === 'logic' && statement.operator === 'and' && statement.operands.every(isEquation);
  if (isCollection(statement) || isChainOfEquations)
    return getChildren(statement).flatMap((item) => listConditions(item, evaluator));
  if (isCondition(statement) && !isEquation(statement)) return [reduceSides(statement, evaluator)].filter(isCondition);
  const { left, right } = isEquation(statement) ? statement : createEquation(statement, ZERO);
  const equation = createEquation(evaluator.reduceOperand(left), evaluator.reduceOperand(right));
  if (hasMatrixUnknown(statement, equation)) throw new MathError('matrixUnknown');
  return splitIntoCells(equation);
}

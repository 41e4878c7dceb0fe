import { createVerdictAnswer } from '@/engine/derivation/create';
import { MathError, SeveralUnknownsError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { createCall, createEquation, createList, createLogic, ZERO } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { containsNode, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression, LogicNode, RelationNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import {
  deriveEquationSolutions,
  deriveInequalitySolutions,
  deriveSystemSolutions,
  deriveTruthValue,
} from '@/engine/solve/derive';

import { isCollection, requireScalar } from './collections';
import type { OperandEvaluator } from './types';

type Condition = RelationNode | LogicNode;

function isCondition(expression: Expression): expression is Condition {
  return expression.kind === 'relation' || expression.kind === 'logic';
}

function isEquation(expression: Expression): expression is RelationNode & { operator: '=' } {
  return expression.kind === 'relation' && expression.operator === '=';
}

/** True for an equation, an inequality or a system. */
export function isStatement(expression: Expression): boolean {
  return isCondition(expression) || (isCollection(expression) && expression.items.some(isCondition));
}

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

/** Lists the conditions that must all hold. An expression `f` stands for `f=0`. */
function listConditions(statement: Expression, evaluator: OperandEvaluator): Condition[] {
  const isChainOfEquations =
    statement.kind === 'logic' && statement.operator === 'and' && statement.operands.every(isEquation);
  if (isCollection(statement) || isChainOfEquations)
    return getChildren(statement).flatMap((item) => listConditions(item, evaluator));
  if (isCondition(statement) && !isEquation(statement)) return [reduceSides(statement, evaluator)].filter(isCondition);
  const { left, right } = isEquation(statement) ? statement : createEquation(statement, ZERO);
  const equation = createEquation(evaluator.reduceOperand(left), evaluator.reduceOperand(right));
  const hasCapitalUnknown = /^[A-Z]$/.test(getFreeVariables(equation).join());
  const scalesMatrix = containsNode(
    statement,
    (node) =>
      node.kind === 'product' && containsKind(node, 'list') && node.factors.some((factor) => factor.kind === 'symbol'),
  );
  if (equation.left.kind === 'list' && hasCapitalUnknown && scalesMatrix) throw new MathError('matrixUnknown');
  return splitIntoCells(equation);
}

function areEqualSets({ left, right }: RelationNode, evaluator: OperandEvaluator): boolean {
  const symmetricDifference = createCall(
    'union',
    createCall('difference', left, right),
    createCall('difference', right, left),
  );
  return getChildren(evaluator.computeValue(symmetricDifference)).length === 0;
}

/** Solves `statement` for `namedVariables` or, when there are none, for its unknowns. */
export function computeStatement(
  statement: Expression,
  namedVariables: readonly string[],
  evaluator: OperandEvaluator,
): Derivation<Answer> {
  const { context } = evaluator;
  const conditions = listConditions(statement, evaluator);
  const equations = conditions.filter(isEquation);
  const variables =
    namedVariables.length > 0 ? namedVariables : getFreeVariables(createList([statement, ...conditions]));
  if (
    conditions.length === 1 &&
    variables.length === 0 &&
    equations[0]?.left.kind === 'set' &&
    equations[0].right.kind === 'set'
  )
    return createVerdictAnswer(areEqualSets(equations[0], evaluator) ? 'true' : 'false');
  equations.flatMap(getChildren).forEach(requireScalar);

  const conjunction = createLogic('and', conditions);
  if (conditions.length === 0 || !isCondition(conjunction)) throw new MathError('conditionExpected');
  if (variables.length === 0) return deriveTruthValue(conjunction);
  const isSystem = equations.length === conditions.length && (equations.length > 1 || namedVariables.length > 1);
  if (isSystem) return deriveSystemSolutions(equations, variables, context);
  if (variables.length > 1) throw new SeveralUnknownsError(variables);
  return isEquation(conjunction)
    ? deriveEquationSolutions(conjunction, variables[0], context)
    : deriveInequalitySolutions(conjunction, variables[0], context);
}

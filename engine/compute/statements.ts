import { createVerdictAnswer } from '@/engine/derivation/create';
import { MathError, SeveralUnknownsError } from '@/engine/derivation/errors';
import type { Answer, Derivation } from '@/engine/derivation/types';
import { createCall, createList, createLogic } from '@/engine/expression/create';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import {
  deriveEquationSolutions,
  deriveInequalitySolutions,
  deriveSystemSolutions,
  deriveTruthValue,
} from '@/engine/solve/derive';

import { requireScalar } from './collections';
import { listConditions } from './conditions';
import { isCondition, isEquation } from './predicates';
import type { OperandEvaluator } from './types';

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
  const isSetEquation =
    conditions.length === 1 && equations[0]?.left.kind === 'set' && equations[0].right.kind === 'set';
  if (isSetEquation && variables.length === 0)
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

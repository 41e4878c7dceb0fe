import { evaluateExact } from '@/engine/algebra/exact-value';
import { createVerdictAnswer } from '@/engine/derivation/create';
import { MathError, UndefinedValueError } from '@/engine/derivation/errors';
import type { Answer, ComputeContext, Derivation } from '@/engine/derivation/types';
import { createList } from '@/engine/expression/create';
import { containsConstant } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, LogicNode, RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';

import { chooseDomain, createRealContext } from './context';
import { arrangeAnswerForDisplay, arrangeStepsForDisplay } from './display';
import { solveEquation } from './equation';
import { convertSolutionSet } from './identity';
import { convertIntervalsToAnswer } from './inequality/convert-intervals';
import { solveOverRealLine } from './inequality/solve-condition';
import { listDomainNotes } from './notes';
import { solveSystem } from './system/solve-system';
import { decideCondition } from './truth-value';
import type { SolveContext } from './types';

function listRelations(statement: Expression): RelationNode[] {
  return statement.kind === 'relation' ? [statement] : getChildren(statement).flatMap(listRelations);
}

/** Throws when a side of a relation is undefined, or when an inequality orders non-real values. */
function validateSides(statement: Expression): void {
  for (const relation of listRelations(statement)) {
    const sides = getChildren(relation).map(evaluateExact);
    if (sides.some((side) => side.kind === 'undefined')) throw new UndefinedValueError();
    if (hasFreeVariables(relation) && containsConstant(createList(sides), 'inf'))
      throw new MathError('solveInfiniteOperand');
    const isOrdering = relation.operator !== '=' && relation.operator !== '≠';
    if (isOrdering && sides.some((side) => containsConstant(side, 'i') || isRealValue(side) === false))
      throw new MathError('solveComplexOrder');
  }
}

function finishSolution(
  statement: Expression,
  { result, steps, notes = [] }: Derivation<Answer>,
  context: SolveContext,
): Derivation<Answer> {
  return {
    result: arrangeAnswerForDisplay(result, context.integerName),
    steps: arrangeStepsForDisplay(steps, context.integerName),
    notes: [...notes, ...listDomainNotes(statement, context)],
  };
}

export function deriveEquationSolutions(
  raw: RelationNode,
  variable: string,
  computeContext: ComputeContext,
): Derivation<Answer> {
  validateSides(raw);
  const domain = chooseDomain(raw, [variable]);
  const context = {
    ...createRealContext(raw, variable, computeContext),
    domain,
    allowsCubicFormula: domain === 'complex',
  };
  return finishSolution(raw, solveEquation(raw, context), context);
}

export function deriveSystemSolutions(
  raw: readonly RelationNode[],
  variables: readonly string[],
  computeContext: ComputeContext,
): Derivation<Answer> {
  const statement = createList(raw);
  validateSides(statement);
  const context = {
    ...createRealContext(statement, variables[0], computeContext),
    domain: chooseDomain(statement, variables),
  };
  return finishSolution(statement, solveSystem(raw, variables, context), context);
}

export function deriveInequalitySolutions(
  raw: RelationNode | LogicNode,
  variable: string,
  computeContext: ComputeContext,
): Derivation<Answer> {
  validateSides(raw);
  const context = createRealContext(raw, variable, computeContext);
  const solution = solveOverRealLine(raw, context);
  const hasEquation = listRelations(raw).some(({ operator }) => operator === '=');
  return finishSolution(
    raw,
    hasEquation
      ? convertSolutionSet(solution, context)
      : { ...solution, result: convertIntervalsToAnswer(variable, solution.result) },
    context,
  );
}

export function deriveTruthValue(raw: RelationNode | LogicNode): Derivation<Answer> {
  validateSides(raw);
  const { result, steps } = decideCondition(raw);
  return createVerdictAnswer(result ? 'true' : 'false', steps);
}

/** Answers for equations that hold on whole intervals. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { createVerdictAnswer } from '@/engine/derivation/create';
import type { Answer, Derivation, DerivationStep, Note, RealInterval } from '@/engine/derivation/types';
import { createLogic, createRelation, createSymbol } from '@/engine/expression/create';
import { containsNode, listDistinct } from '@/engine/expression/traverse';
import type { RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables } from '@/engine/expression/variables';
import { collectDomainConditions } from '@/engine/verify/domain';

import { findCandidatesByStrategies } from './apply-strategies';
import { isMeromorphic } from './context';
import { isIdenticallyZero } from './decisions';
import { arrangeSolutionValue } from './display';
import { convertIntervalsToAnswer } from './inequality/convert-intervals';
import { isRealLine, isSinglePoint, joinAdjacentIntervals } from './inequality/intervals';
import { solveOverRealLine } from './inequality/solve-condition';
import { listIntegerNotes } from './notes';
import { sortDistinctRoots } from './ordering';
import { mapSides, subtractSides } from './relations';
import type { SolveContext } from './types';

function createAllValuesAnswer(
  steps: readonly DerivationStep[],
  exclusions: readonly RelationNode[],
  { integerName }: SolveContext,
): Derivation<Answer> {
  const condition = arrangeSolutionValue(createLogic('and', listDistinct(exclusions)), integerName);
  const notes: Note[] = exclusions.length === 0 ? [] : [{ code: 'solveExcludedPoints', parameters: { condition } }];
  return {
    ...createVerdictAnswer('allValues', steps),
    notes: [...notes, ...listIntegerNotes(exclusions, integerName)],
  };
}

/** Rewrites `x^2-1 ≠ 0` as `x ≠ -1` and `x ≠ 1`. Any other condition stays as it is. */
function listExcludedPoints(condition: RelationNode, context: SolveContext): RelationNode[] {
  const isSolvable = condition.operator === '≠' && containsVariable(condition, context.variable);
  const candidates = isSolvable
    ? findCandidatesByStrategies({ ...condition, operator: '=' }, { ...context, allowsCubicFormula: false })
    : null;
  if (candidates === null || candidates.hasIdentity) return [condition];
  return sortDistinctRoots(candidates.roots).map(({ value }) =>
    createRelation(createSymbol(context.variable), '≠', value),
  );
}

/** Presents isolated points as solutions, and the real line without some points as an identity with exclusions. */
export function convertSolutionSet(
  { result: intervals, steps, notes }: Derivation<RealInterval[]>,
  context: SolveContext,
): Derivation<Answer> {
  const { variable } = context;
  if (intervals.length > 0 && intervals.every(isSinglePoint)) {
    const solutions = intervals.map(({ lowerBound }) => ({ values: [lowerBound], multiplicity: 1 }));
    return { result: { kind: 'solutions', variables: [variable], solutions }, steps, notes };
  }
  const closure = joinAdjacentIntervals(intervals.map((interval) => ({ ...interval, includesUpperBound: true })));
  if (!closure.some(isRealLine)) return { result: convertIntervalsToAnswer(variable, intervals), steps, notes };
  return createAllValuesAnswer(
    steps,
    intervals.slice(1).map(({ lowerBound }) => createRelation(createSymbol(variable), '≠', lowerBound)),
    context,
  );
}

/** Solves the raw `equation`, one of whose cases `steps` reduced to an identity. */
export function solveIdentity(
  equation: RelationNode,
  steps: readonly DerivationStep[],
  context: SolveContext,
): Derivation<Answer> {
  const hasOneFormula = !containsNode(
    equation,
    (node) => containsVariable(node, context.variable) && !isMeromorphic(node),
  );
  const hasParameters = getFreeVariables(equation).some((name) => name !== context.variable);
  if ((hasOneFormula || hasParameters) && isIdenticallyZero(subtractSides(mapSides(equation, evaluateExact))))
    return createAllValuesAnswer(
      steps,
      collectDomainConditions(equation).flatMap((condition) => listExcludedPoints(condition, context)),
      context,
    );
  return convertSolutionSet(solveOverRealLine(equation, context), context);
}

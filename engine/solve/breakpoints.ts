/** The points at which an expression can leave its domain, jump or change its formula. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { UnsolvedError } from '@/engine/derivation/errors';
import { listPairs } from '@/engine/expression/arrays';
import { createDifference, createEquation, ZERO } from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { compileRealFunction } from '@/engine/numeric/sample';
import { collectDomainConditions } from '@/engine/verify/domain';

import { listCandidatePoints } from './candidate-points';
import { createRealContext, requireSolved } from './context';
import { findCandidates } from './find-candidates';
import { subtractSides } from './relations';
import type { Candidates, SolveContext } from './types';

function listSwitchingFunctions(node: Expression): Expression[] {
  if (isCallTo(node, 'abs', 'sign', 'acot', 'cbrt', 'root')) return [node.args[0]];
  if (node.kind === 'power') return getInteger(normalizeExpression(node.exponent)) === null ? [node.base] : [];
  if (!isCallTo(node, 'min', 'max')) return [];
  return listPairs(node.args).map((pair) => createDifference(...pair));
}

function solveBoundaryEquations(raw: Expression, context: SolveContext): (Candidates | null)[] {
  const boundaryFunctions = [
    ...collectDomainConditions(raw).map(subtractSides),
    ...listSubexpressions(raw).flatMap(listSwitchingFunctions),
  ].map(evaluateExact);
  return listDistinct(boundaryFunctions)
    .filter((boundaryFunction) => containsVariable(boundaryFunction, context.variable))
    .map((boundaryFunction) => findCandidates(createEquation(boundaryFunction, ZERO), context));
}

/** Lists a superset of the breakpoints within the search bounds. Throws `UnsolvedError` when there is no finite one. */
export function findBreakpoints(raw: Expression, context: SolveContext): Expression[] {
  return solveBoundaryEquations(raw, context).flatMap((candidates) =>
    requireSolved(listCandidatePoints(candidates, context)),
  );
}

function requireAllValues(candidates: Candidates | null): Expression[] {
  if (!candidates?.isComplete) throw new UnsolvedError('solveUnsolved');
  return candidates.roots.map(({ value }) => value);
}

/** Lists the breakpoints on the whole real line, as constants and as periodic families. */
export function findAllBreakpoints(raw: Expression, context: SolveContext): Expression[] {
  return solveBoundaryEquations(raw, context).flatMap(requireAllValues);
}

/** Lists the nearest indexes at which `familyValue` has a breakpoint of its own or equals one of `breakpoints`. */
export function findBoundaryIndexes(
  familyValue: Expression,
  breakpoints: readonly Expression[],
  context: SolveContext,
): number[] {
  const indexContext = { ...createRealContext(familyValue, context.integerName, context), searchBounds: undefined };
  const values = [
    ...solveBoundaryEquations(familyValue, indexContext),
    ...breakpoints.map((point) => findCandidates(createEquation(familyValue, point), indexContext)),
  ].flatMap(requireAllValues);
  // A value that is itself a family marks the range of an inverse function, whose ends are its members -1 and 0.
  const indexes = values
    .map((value) => compileRealFunction(value, [indexContext.integerName]))
    .flatMap((estimateMember) => [estimateMember(-1), estimateMember(0)])
    .filter((estimate) => !Number.isNaN(estimate))
    .map(Math.round);
  if (!indexes.every(Number.isSafeInteger)) throw new UnsolvedError('solveUnsolved');
  return indexes;
}

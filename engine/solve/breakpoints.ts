/** The points at which an expression can leave its domain, jump or change its formula. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { listDistinct } from '@/engine/algebra/patterns/terms';
import { createDifference, createEquation, ZERO } from '@/engine/expression/create';
import { getInteger, isCallTo } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import { requireSolved } from '@/engine/solve/context';
import { findCandidates } from '@/engine/solve/find-candidates';
import { listCandidatePoints } from '@/engine/solve/real-zeros';
import { subtractSides } from '@/engine/solve/relations';
import type { Candidates, SolveContext } from '@/engine/solve/types';
import { collectDomainConditions } from '@/engine/verify/domain';

function listSwitchingFunctions(node: Expression): Expression[] {
  if (isCallTo(node, 'abs', 'sign', 'acot', 'cbrt', 'root')) return [node.args[0]];
  if (node.kind === 'power') return getInteger(normalizeExpression(node.exponent)) === null ? [node.base] : [];
  if (!isCallTo(node, 'min', 'max')) return [];
  return node.args.flatMap((first, index) =>
    node.args.slice(index + 1).map((second) => createDifference(first, second)),
  );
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

/** Lists the breakpoints that are not members of a periodic family. */
export function findIsolatedBreakpoints(raw: Expression, context: SolveContext): Expression[] {
  const roots = solveBoundaryEquations(raw, context).flatMap((candidates) => requireSolved(candidates).roots);
  return roots.map(({ value }) => value).filter((value) => !hasFreeVariables(value));
}

import { evaluateExact } from '@/engine/algebra/exact-value';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createEquation, markChanged } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import type { RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { listAssumptions } from '../assumptions';
import { requireSolved } from '../context';
import { isIdenticallyZero } from '../decisions';
import { listAssumptionNotes } from '../notes';
import { reduceToContradiction } from '../reductions';
import {
  applyAssignment,
  applyToRelation,
  createAssignmentCondition,
  createAssignmentLine,
  mapSides,
  subtractSides,
} from '../relations';
import { simplifyValue } from '../simplify-value';
import type { CandidateSolution } from '../types';

import { eliminateByAddition } from './eliminate';
import { intersectFamilies } from './intersect-families';
import { clearSystemDenominators, splitByFactors } from './split';
import {
  substituteAnyUnknown,
  substituteConstantCoefficient,
  substituteKnownValue,
  substituteQuotient,
  substituteSolvedEquation,
  substituteUnitCoefficient,
  substituteUnivariateRoots,
} from './substitute';
import { listContainedUnknowns, listSolutionsAsLine } from './system-steps';
import { triangularizeSystem } from './triangularize';
import type { SystemBranch, SystemCandidates, SystemProblem, SystemStrategy } from './types';

/** In the order in which a student would try them. */
const SYSTEM_STRATEGIES: readonly SystemStrategy[] = [
  substituteKnownValue,
  substituteSolvedEquation,
  eliminateByAddition,
  substituteUnitCoefficient,
  substituteConstantCoefficient,
  substituteUnivariateRoots,
  intersectFamilies,
  clearSystemDenominators,
  splitByFactors,
  substituteQuotient,
  triangularizeSystem,
  substituteAnyUnknown,
];
const MAX_DEPTH = 40;

/** Adds the value of the unknown that `branch` eliminated to each solution of the remaining unknowns. */
function substituteBack(
  { eliminated }: SystemBranch,
  solutions: readonly CandidateSolution[],
): Derivation<readonly CandidateSolution[]> {
  if (eliminated === undefined) return { result: solutions, steps: [] };
  const { variable, value } = eliminated;
  const result: CandidateSolution[] = [];
  const substeps: DerivationStep[] = [];
  for (const { assignment, assumptions } of solutions) {
    const ownAssumptions = eliminated.assumptions.map((assumption) =>
      mapSides(applyToRelation(assumption, assignment), evaluateExact),
    );
    // Where a divisor is zero, the solutions belong to another branch.
    if (ownAssumptions.some((assumption) => assumption.operator === '≠' && isIdenticallyZero(assumption.left)))
      continue;
    const substituted = applyAssignment(value, assignment);
    const simplified = substituted === value ? value : simplifyValue(substituted);
    result.push({
      assignment: new Map([[variable, simplified], ...assignment]),
      assumptions: [...ownAssumptions.filter(hasFreeVariables), ...assumptions],
    });
    const line = createAssignmentLine(
      variable,
      isRearrangement(substituted, simplified) ? simplified : createEquation(substituted, markChanged(simplified)),
    );
    if (substituted !== value)
      substeps.push(
        createStep('solveSubstitute', line, { parameters: { substitution: createAssignmentCondition(assignment) } }),
      );
  }
  const parameters = { equation: createAssignmentLine(variable, value) };
  return {
    result,
    steps:
      substeps.length === 0
        ? []
        : [createStep('solveSubstituteInto', listSolutionsAsLine(result), { parameters, substeps })],
  };
}

function solveBranch(branch: SystemBranch, problem: SystemProblem, depth: number): SystemCandidates {
  const remaining = findSystemCandidates({ ...problem, equations: branch.equations }, depth + 1);
  const { result, steps } = substituteBack(branch, remaining.result);
  return { ...remaining, result, steps: [...branch.steps, ...remaining.steps, ...steps] };
}

function groupBranchSteps(
  { eliminated, equations }: SystemBranch,
  { result, steps }: SystemCandidates,
): DerivationStep[] {
  const condition =
    eliminated === undefined ? equations[0] : createAssignmentLine(eliminated.variable, eliminated.value);
  return steps.length === 0
    ? []
    : [createStep('solveCase', listSolutionsAsLine(result), { parameters: { condition }, substeps: steps })];
}

/** Applies the strategies until every branch is solved. Throws `UnsolvedError` when none applies. */
export function findSystemCandidates(problem: SystemProblem, depth = 0): SystemCandidates {
  const getRemainder = (equation: RelationNode) => expandExpression(subtractSides(equation));
  const equations = problem.equations.filter(
    (equation) => listContainedUnknowns(getRemainder(equation), problem.unknowns).length > 0,
  );
  const contradiction = problem.equations.find(
    (equation) =>
      containsKind(equation, 'undefined') ||
      (!equations.includes(equation) && !isIdenticallyZero(getRemainder(equation))),
  );
  if (contradiction !== undefined) {
    const notes = listAssumptionNotes(listAssumptions(getRemainder(contradiction), '≠'));
    return { result: [], steps: reduceToContradiction('solveNeverTrue', contradiction).steps, notes, isComplete: true };
  }
  if (equations.length === 0)
    return { result: [{ assignment: new Map(), assumptions: [] }], steps: [], isComplete: true };

  const reduction = requireSolved(
    depth > MAX_DEPTH ? null : findFirstResult(SYSTEM_STRATEGIES, (strategy) => strategy({ ...problem, equations })),
  );
  const parts = reduction.branches.map((branch) => solveBranch(branch, problem, depth));
  const branchSteps =
    parts.length === 1
      ? parts[0].steps
      : parts.flatMap((part, index) => groupBranchSteps(reduction.branches[index], part));
  return {
    result: parts.flatMap((part) => part.result),
    steps: [...reduction.steps, ...branchSteps],
    notes: [...(reduction.searchNotes ?? []), ...parts.flatMap((part) => part.notes ?? [])],
    isComplete: reduction.searchNotes === undefined && parts.every((part) => part.isComplete),
  };
}

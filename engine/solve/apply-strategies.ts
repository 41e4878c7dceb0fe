/** Applies the strategies to an equation until each case has the form `x = value`. */
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import { MathError } from '@/engine/derivation/errors';
import { createEquation } from '@/engine/expression/create';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { listAssumptionNotes } from './notes';
import { joinCaseEquations } from './reductions';
import { createAssignmentLine, subtractSides } from './relations';
import { createNonRealStep, groupSteps, listValuesAsLine } from './steps';
import { EQUATION_STRATEGIES } from './strategies/priority';
import type { Candidates, EquationCase, EquationProblem, Reduction, Root, SolveContext } from './types';

const MAX_DEPTH = 24;

type CaseSolver = (equation: RelationNode, context: SolveContext) => Candidates | null;

export function createSimpleRoot(value: Expression): Root {
  return { value, multiplicity: 1, assumptions: [] };
}

export function createProblem(equation: RelationNode, context: SolveContext): EquationProblem {
  return { ...context, equation, difference: subtractSides(equation) };
}

function inheritFromParent(candidates: Candidates, { multiplicity = 1, assumptions = [] }: Partial<Root>): Candidates {
  const roots = candidates.roots.map((root) => ({
    value: root.value,
    multiplicity: root.multiplicity * multiplicity,
    assumptions: [...assumptions, ...root.assumptions],
  }));
  return { ...candidates, roots };
}

/** Joins the candidates of all `cases`. Returns null when one of them is unsolved. */
function solveEachCase<Case extends EquationCase>(
  cases: readonly Case[],
  variable: string,
  solve: (equationCase: Case) => Candidates | null,
): Candidates | null {
  const parts: Candidates[] = [];
  for (const equationCase of cases) {
    const part = solve(equationCase);
    if (part === null) return null;
    parts.push(inheritFromParent(part, equationCase));
  }
  if (parts.length === 1) return parts[0];
  const roots = parts.flatMap((part) => part.roots);
  const hasIdentity = parts.some((part) => part.hasIdentity);
  const substeps = parts.flatMap((part, index) => groupSteps(cases[index].equation, part.steps));
  const values = roots.map((root) => root.value);
  const line = hasIdentity ? [SOLVE_WORDS.identityCase] : listValuesAsLine(variable, values);
  return {
    roots,
    hasIdentity,
    isComplete: parts.every((part) => part.isComplete),
    steps: substeps.length === 0 ? [] : [createStep('solveEachEquation', line, { substeps })],
    notes: parts.flatMap((part) => part.notes),
  };
}

function solveCase(
  { equation, substitution }: EquationCase,
  context: SolveContext,
  solve: CaseSolver,
): Candidates | null {
  if (substitution === undefined) return solve(equation, context);
  const inner = solve(equation, { ...context, variable: substitution.name, allowsCubicFormula: false });
  if (inner === null || inner.roots.length === 0) return inner;
  const cases = inner.roots.map((root) => ({ ...root, equation: createEquation(substitution.target, root.value) }));
  const outer = solveEachCase(cases, context.variable, (outerCase) => solve(outerCase.equation, context));
  if (outer === null) return null;
  const parameters = { substitution: createAssignmentLine(substitution.name, substitution.target) };
  const step = createStep('solveSubstituteBack', joinCaseEquations(cases), { parameters });
  return {
    ...outer,
    hasIdentity: inner.hasIdentity || outer.hasIdentity,
    steps: [...inner.steps, step, ...outer.steps],
  };
}

export function solveReduction(reduction: Reduction, context: SolveContext, solve: CaseSolver): Candidates | null {
  const candidates = solveEachCase(reduction.cases, context.variable, (equationCase) =>
    solveCase(equationCase, context, solve),
  );
  if (candidates === null) return null;
  const notes = reduction.cases.length === 0 ? listAssumptionNotes(reduction.assumptions ?? []) : candidates.notes;
  return {
    ...inheritFromParent(candidates, reduction),
    hasIdentity: candidates.hasIdentity || reduction.isIdentity === true,
    steps: [...reduction.steps, ...candidates.steps],
    notes,
  };
}

function readSolvedEquation({ left, right }: RelationNode, { variable, domain }: SolveContext): Candidates | null {
  if (left.kind !== 'symbol' || left.name !== variable || containsVariable(right, variable)) return null;
  const isRejected = domain === 'real' && isRealValue(right) === false;
  return {
    roots: isRejected ? [] : [createSimpleRoot(right)],
    steps: isRejected ? [createNonRealStep(variable, right)] : [],
    hasIdentity: false,
    isComplete: true,
    notes: [],
  };
}

/** An undecided zero test is rethrown, because a numeric search could not decide it either. */
function findReduction(problem: EquationProblem): Reduction | null {
  try {
    return findFirstResult(EQUATION_STRATEGIES, (strategy) => strategy(problem));
  } catch (error) {
    if (error instanceof MathError && error.code !== 'undecidable') return null;
    throw error;
  }
}

/** Returns null when the strategies do not solve `equation`, whose sides are in normal form. */
export function findCandidatesByStrategies(
  equation: RelationNode,
  context: SolveContext,
  ancestors: readonly RelationNode[] = [],
): Candidates | null {
  const solved = readSolvedEquation(equation, context);
  if (solved !== null) return solved;
  if (ancestors.length > MAX_DEPTH || ancestors.some((ancestor) => areIdentical(ancestor, equation))) return null;
  const problem = createProblem(equation, context);
  const reduction = findReduction(problem);
  return (
    reduction &&
    solveReduction(reduction, context, (reduced, reducedContext) =>
      findCandidatesByStrategies(reduced, reducedContext, [...ancestors, equation]),
    )
  );
}

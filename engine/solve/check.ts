/** Checks candidate solutions in the equations as they were typed. */
import { findFirstResult } from '@/engine/derivation/attempt';
import { createStep } from '@/engine/derivation/create';
import { recoverFromMathError, UnsolvedError } from '@/engine/derivation/errors';
import type { Derivation, DerivationStep, Note } from '@/engine/derivation/types';
import { createList, createLogic } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { countNodes, getChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import { convertToNumericOnly } from '@/engine/numeric/approximate';
import { evaluateBall } from '@/engine/numeric/evaluate';
import { isRealValue } from '@/engine/numeric/sign';
import { collectDomainConditions } from '@/engine/verify/domain';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { listCandidateAssumptionNotes } from './notes';
import { applyAssignment, applyToRelation, createAssignmentCondition, decideRelation, mapSides } from './relations';
import { listBreakpointSamples, listFixedSamples } from './samples';
import type { Assignment, CandidateSolution, Root, SolveContext } from './types';

/** A substituted equation above this size is too long to read as a step. */
const MAX_SHOWN_NODE_COUNT = 70;
/** A rational identity that holds at one generic point holds at all. Real equations need points of every sign. */
const SAMPLE_COUNTS = { complex: 2, real: 24 };

export interface OriginalProblem {
  readonly equations: readonly RelationNode[];
  /** Inner conditions come first, because an outer one has a value only where they hold. */
  readonly conditions: readonly RelationNode[];
  readonly context: SolveContext;
}

type Rejection =
  | { readonly reason: 'nonReal' }
  | { readonly reason: 'domain' | 'unequal' | 'undefined'; readonly relation: RelationNode };

export function createOriginalProblem(equations: readonly RelationNode[], context: SolveContext): OriginalProblem {
  return { equations, conditions: collectDomainConditions(createList(equations)).reverse(), context };
}

export function findViolatedCondition(
  { conditions }: OriginalProblem,
  assignment: Assignment,
): RelationNode | undefined {
  return conditions.find((condition) => decideRelation(applyToRelation(condition, assignment)) === false);
}

export function isUndefinedValue(value: Expression): boolean {
  return evaluateBall(value, { precision: 20 }) === 'undefined';
}

/** Returns null when the constants of `assignment` are a solution. Throws `UnsolvedError` when that is undecided. */
function findRejection(original: OriginalProblem, assignment: Assignment): Rejection | null {
  const isExcluded = (value: Expression) =>
    isUndefinedValue(value) || (original.context.domain === 'real' && isRealValue(value) === false);
  if ([...assignment.values()].some(isExcluded)) return { reason: 'nonReal' };
  const violatedCondition = findViolatedCondition(original, assignment);
  if (violatedCondition !== undefined) return { reason: 'domain', relation: violatedCondition };
  return findFirstResult(original.equations, (relation): Rejection | null => {
    const substituted = applyToRelation(relation, assignment);
    const holds = decideRelation(substituted);
    if (holds !== null) return holds ? null : { reason: 'unequal', relation };
    if (getChildren(substituted).some(isUndefinedValue)) return { reason: 'undefined', relation };
    throw new UnsolvedError('solveUnverified');
  });
}

/** Throws `UnsolvedError` when it is undecided whether the constant `value` solves `original`. */
export function isSolutionOf(original: OriginalProblem, value: Expression): boolean {
  return findRejection(original, new Map([[original.context.variable, value]])) === null;
}

/** Checks a candidate with parameters at sample values that satisfy its assumptions. */
function listSampleRejections(
  original: OriginalProblem,
  { assignment, assumptions }: CandidateSolution,
): (Rejection | null)[] {
  const substituted = createList([
    ...original.equations.map((equation) => applyToRelation(equation, assignment)),
    ...assignment.values(),
  ]);
  const parameters = getFreeVariables(substituted);
  if (parameters.length === 0) return [findRejection(original, assignment)];
  const { context } = original;
  const parameterConditions = original.conditions.filter((condition) =>
    getFreeVariables(condition).every((name) => parameters.includes(name)),
  );
  const sampleConditions = [...parameterConditions, ...assumptions];
  function checkSample(sample: Assignment): (Rejection | null)[] {
    const values = [...assignment].map(([name, value]) => [name, applyAssignment(value, sample)] as const);
    const sampleAssignment = new Map([...sample, ...values]);
    if (!sampleConditions.every((condition) => decideRelation(applyToRelation(condition, sampleAssignment)))) return [];
    return recoverFromMathError(() => [findRejection(original, sampleAssignment)]) ?? [];
  }

  const fixedSamples = listFixedSamples(substituted, context);
  const rejections: (Rejection | null)[] = [];
  for (const sample of fixedSamples) {
    rejections.push(...checkSample(sample));
    if (rejections.length === SAMPLE_COUNTS[context.domain]) break;
  }
  if (context.domain === 'complex') return rejections;
  const varyParameters = (sample: Assignment) => listBreakpointSamples(substituted, sample, context);
  const variedSamples = varyParameters(fixedSamples[0]);
  rejections.push(...variedSamples.flatMap(checkSample));
  // The candidate may need two parameters beyond their breakpoints at once.
  if (!rejections.includes(null)) rejections.push(...variedSamples.flatMap(varyParameters).flatMap(checkSample));
  return rejections;
}

function createRejectionStep(rejection: Rejection, assignment: Assignment): DerivationStep {
  const parameters = { solution: createAssignmentCondition(assignment) };
  if (rejection.reason === 'nonReal') return createStep('solveRejectNonReal', parameters.solution);
  if (rejection.reason === 'domain')
    return createStep('solveRejectOutsideDomain', [rejection.relation, SOLVE_WORDS.isFalseFor, parameters.solution], {
      parameters,
    });
  const substituted = applyToRelation(rejection.relation, assignment);
  if (rejection.reason === 'undefined')
    return createStep('solveRejectOutsideDomain', [substituted, SOLVE_WORDS.isUndefined], { parameters });
  const shown =
    countNodes(substituted) > MAX_SHOWN_NODE_COUNT
      ? mapSides(substituted, (side) => convertToNumericOnly(side) ?? side)
      : substituted;
  return createStep('solveRejectExtraneous', { ...shown, operator: '≠' }, { parameters });
}

export function listCheckSteps({ equations }: OriginalProblem, assignment: Assignment): DerivationStep[] {
  const line = createLogic(
    'and',
    equations.map((equation) => applyToRelation(equation, assignment)),
  );
  const parameters = { solution: createAssignmentCondition(assignment) };
  return countNodes(line) > MAX_SHOWN_NODE_COUNT || containsKind(line, 'approximation')
    ? []
    : [createStep('solveCheckValue', line, { parameters })];
}

/** Keeps the `candidates` that solve the original problem. The steps name each rejected one. */
export function checkCandidates<Candidate extends CandidateSolution>(
  original: OriginalProblem,
  candidates: readonly Candidate[],
): Derivation<Candidate[]> {
  const result: Candidate[] = [];
  const steps: DerivationStep[] = [];
  const notes: Note[] = [];
  for (const candidate of candidates) {
    const outcomes = listSampleRejections(original, candidate);
    const rejection = outcomes.find((outcome) => outcome !== null);
    // No rewrite of a rational equation adds a root inside its domain, so such a root reveals a fault.
    if (rejection?.reason === 'unequal' && original.context.domain === 'complex')
      throw new UnsolvedError('solveUnverified');
    if (rejection !== undefined && !outcomes.includes(null)) {
      steps.push(createRejectionStep(rejection, candidate.assignment));
      continue;
    }
    result.push(candidate);
    if (rejection !== undefined)
      notes.push({
        code: 'solveConditional',
        parameters: { solution: createAssignmentCondition(candidate.assignment) },
      });
  }
  return { result, steps, notes: [...listCandidateAssumptionNotes(result), ...notes] };
}

export function convertRootToCandidate(root: Root, variable: string): Root & CandidateSolution {
  return { ...root, assignment: new Map([[variable, root.value]]) };
}

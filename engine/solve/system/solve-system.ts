import { getCommonDenominator } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { startDerivation } from '@/engine/algebra/steps/derivation';
import { createStep } from '@/engine/derivation/create';
import type { Answer, Derivation, Note } from '@/engine/derivation/types';
import { createSymbol } from '@/engine/expression/create';
import { equalsNumber, getTerms } from '@/engine/expression/inspect';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { isRealValue } from '@/engine/numeric/sign';
import type { RuleId } from '@/engine/wording';

import { checkCandidates, createOriginalProblem, type OriginalProblem } from '../check';
import { createSolutionsAnswer } from '../equation';
import { listAssumptionNotes, listIntegerNotes } from '../notes';
import { areEqualValues, compareSolutionValues } from '../ordering';
import { normalizeSides } from '../prepare';
import { applyAssignment, applyToRelation, mapSides, multiplySides } from '../relations';
import { appendRewrite } from '../steps';
import type { CandidateSolution, SolveContext } from '../types';

import { solveByRowReduction } from './linear-system';
import { findSystemCandidates } from './system-candidates';
import { listSolutionsAsLine } from './system-steps';

/** The line of a step with one of these rules has the value of every unknown. */
const CLOSING_RULES: readonly RuleId[] = ['solveReadSolution', 'solveReadDependentSolution', 'solveSubstituteInto'];

/** Orders real solutions first, and then by the value of each unknown in turn. */
function comparePoints(left: readonly Expression[], right: readonly Expression[]): number {
  const isComplex = (point: readonly Expression[]) => point.some((value) => isRealValue(value) === false);
  const comparisons = left.map((value, index) => compareSolutionValues(value, right[index]));
  return (
    Number(isComplex(left)) - Number(isComplex(right)) || (comparisons.find((comparison) => comparison !== 0) ?? 0)
  );
}

/** Omits each solution that repeats another, or that a solution with more free unknowns includes. */
function listDistinctPoints(solutions: readonly CandidateSolution[], unknowns: readonly string[]): Expression[][] {
  const points: Expression[][] = [];
  for (const { assignment } of [...solutions].sort((left, right) => left.assignment.size - right.assignment.size)) {
    const point = unknowns.map((name) => assignment.get(name) ?? createSymbol(name));
    const includesPoint = (other: Expression[]) =>
      other.every((value, index) =>
        areEqualValues(
          hasFreeVariables(value) ? evaluateExact(applyAssignment(value, assignment)) : value,
          point[index],
        ),
      );
    if (!points.some(includesPoint)) points.push(point);
  }
  return points;
}

/** Simplifies each equation and gives it integer coefficients. */
function normalizeSystem(raw: readonly RelationNode[]): Derivation<RelationNode[]> {
  const derivations = raw.map((equation) => {
    const normalized = mapSides(equation, evaluateExact);
    const value = getCommonDenominator(getChildren(normalized).flatMap(getTerms));
    if (equalsNumber(value, 1) || normalized.left.kind === 'symbol' || normalized.left.kind === 'call')
      return normalizeSides(equation);
    return appendRewrite(startDerivation(equation), 'solveScaleEquation', multiplySides(normalized, value), {
      equation,
      value,
    });
  });
  return { result: derivations.map(({ result }) => result), steps: derivations.flatMap(({ steps }) => steps) };
}

/** Names the unknowns that `solutions` leave free, and the domain conditions that restrict them. */
function listDependentSolutionNotes(
  solutions: readonly CandidateSolution[],
  unknowns: readonly string[],
  original: OriginalProblem,
): Note[] {
  const assignments = solutions.map(({ assignment }) => assignment).filter(({ size }) => size < unknowns.length);
  if (assignments.length === 0) return [];
  const freeUnknowns = unknowns.filter((name) => assignments.some((assignment) => !assignment.has(name)));
  const conditions = assignments.flatMap((assignment) =>
    original.conditions.map((condition) => mapSides(applyToRelation(condition, assignment), evaluateExact)),
  );
  return [
    { code: 'solveFreeUnknowns', parameters: { names: freeUnknowns.join(', ') } },
    ...listAssumptionNotes(conditions.filter(hasFreeVariables)),
  ];
}

export function solveSystem(
  raw: readonly RelationNode[],
  unknowns: readonly string[],
  context: SolveContext,
): Derivation<Answer> {
  const normalized = normalizeSystem(raw);
  const problem = { equations: normalized.result, unknowns, context };
  const candidates = solveByRowReduction(problem) ?? findSystemCandidates(problem);
  const original = createOriginalProblem(raw, context);
  const checked = checkCandidates(original, candidates.result);

  const points = listDistinctPoints(checked.result, unknowns).sort(comparePoints);
  const solutions = points.map((values) => ({ values, multiplicity: 1 }));

  const lastRuleId = [...candidates.steps, ...checked.steps].at(-1)?.ruleId;
  const needsClosingStep =
    points.length > 0 && unknowns.length > 1 && lastRuleId !== undefined && !CLOSING_RULES.includes(lastRuleId);
  const closingSteps = needsClosingStep ? [createStep('solveCollectValues', listSolutionsAsLine(checked.result))] : [];
  return {
    result: createSolutionsAnswer(unknowns, solutions, candidates),
    steps: [...normalized.steps, ...candidates.steps, ...checked.steps, ...closingSteps],
    notes: [
      ...listIntegerNotes(points.flat(), context.integerName),
      ...listDependentSolutionNotes(checked.result, unknowns, original),
      ...(checked.notes ?? []),
      ...(candidates.notes ?? []),
    ],
  };
}

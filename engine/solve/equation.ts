import { createStep } from '@/engine/derivation/create';
import { UnsolvedError } from '@/engine/derivation/errors';
import type { Answer, Derivation, DerivationStep, Solution } from '@/engine/derivation/types';
import { listDistinct } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';

import { createSimpleRoot } from './apply-strategies';
import {
  checkCandidates,
  convertRootToCandidate,
  createOriginalProblem,
  listCheckSteps,
  type OriginalProblem,
} from './check';
import { requireSolved } from './context';
import { checkFamilies, isMemberOfFamily } from './families/check-families';
import { findCandidates } from './find-candidates';
import { convertSolutionSet, solveIdentity } from './identity';
import { solveCondition } from './inequality/solve-condition';
import { unwrapIsolatedFunction } from './inequality/unwrap';
import { listIntegerNotes } from './notes';
import { sortDistinctRoots } from './ordering';
import { addDomainAssumptions, hasImpossibleAssumption } from './parameters';
import { normalizeSides } from './prepare';
import { createNonRealStep, listValuesAsLine } from './steps';
import type { Candidates, Root, SolveContext } from './types';
import { findNonPositiveBaseRoots } from './variable-base';

/** Ends the steps with the solutions, unless the last step already shows exactly those. */
function listClosingSteps(
  original: OriginalProblem,
  candidates: Candidates,
  values: readonly Expression[],
): DerivationStep[] {
  const { variable } = original.context;
  const line = listValuesAsLine(variable, values);
  const isChecked = original.conditions.some((condition) => containsVariable(condition, variable));
  const substeps = isChecked
    ? values
        .filter((value) => !hasFreeVariables(value))
        .flatMap((value) => listCheckSteps(original, new Map([[variable, value]])))
    : [];
  if (substeps.length > 0) return [createStep('solveCheck', line, { substeps })];
  const candidateValues = listDistinct(candidates.roots.map(({ value }) => value));
  const isUnchanged =
    candidateValues.length === values.length && listDistinct([...candidateValues, ...values]).length === values.length;
  return isUnchanged || values.length === 0 ? [] : [createStep('solveCollectSolutions', line)];
}

function selectSolutions(equation: RelationNode, candidates: Candidates, context: SolveContext): Derivation<Answer> {
  const { variable, integerName, domain } = context;
  const original = createOriginalProblem([equation], context);
  const isConstantFamily = ({ value }: Root) =>
    containsVariable(value, integerName) && getFreeVariables(equation).length === 1;
  const families = checkFamilies(
    candidates.roots.filter(isConstantFamily).map(({ value }) => value),
    equation,
    context,
  );
  const otherRoots = sortDistinctRoots(candidates.roots.filter((root) => !isConstantFamily(root)));
  const possibleRoots = otherRoots.filter((root) => !hasImpossibleAssumption(root, context));
  const checked = checkCandidates(
    original,
    possibleRoots.map((root) => convertRootToCandidate(addDomainAssumptions(root, original), variable)),
  );
  const baseRoots = findNonPositiveBaseRoots(equation, context);
  const roots = sortDistinctRoots([
    ...checked.result,
    ...baseRoots.result.map(createSimpleRoot),
    ...families.result.map(({ value }) => createSimpleRoot(value)),
  ]).filter(({ value }) => !families.result.some((family) => isMemberOfFamily(value, family, integerName)));

  const impossibleRootSteps = otherRoots
    .filter((root) => !possibleRoots.includes(root))
    .map(({ value }) => createNonRealStep(variable, value));
  const steps = [
    ...candidates.steps,
    ...impossibleRootSteps,
    ...checked.steps,
    ...families.steps,
    ...baseRoots.steps,
    ...listClosingSteps(
      original,
      candidates,
      roots.map(({ value }) => value),
    ),
  ];
  const integerNotes = listIntegerNotes(
    checked.result.map(({ value }) => value),
    integerName,
  );
  const baseNotes = baseRoots.notes ?? [];
  const notes = [
    ...(families.notes ?? []),
    ...integerNotes,
    ...(checked.notes ?? []),
    ...candidates.notes,
    ...baseNotes,
  ];
  const isComplete = candidates.isComplete && baseNotes.length === 0;
  const solutions = roots.map(({ value, multiplicity }) => ({
    values: [value],
    multiplicity: domain === 'complex' ? multiplicity : 1,
  }));
  return { result: createSolutionsAnswer([variable], solutions, { isComplete }), steps, notes };
}

/** An empty list is "No solution" only when the candidates were complete. */
export function createSolutionsAnswer(
  variables: readonly string[],
  solutions: readonly Solution[],
  { isComplete }: { isComplete: boolean },
): Answer {
  if (solutions.length > 0) return { kind: 'solutions', variables, solutions };
  if (!isComplete) throw new UnsolvedError('solveNoRootFound');
  return { kind: 'verdict', verdict: 'noSolution' };
}

/** Keeps the last of several consecutive steps that multiply out brackets. */
function mergeExpansionSteps(steps: readonly DerivationStep[]): DerivationStep[] {
  return steps.filter(({ ruleId }, index) => ruleId !== 'solveExpand' || steps.at(index + 1)?.ruleId !== ruleId);
}

export function solveEquation(raw: RelationNode, context: SolveContext): Derivation<Answer> {
  if (unwrapIsolatedFunction(raw, context) !== null) return convertSolutionSet(solveCondition(raw, context), context);
  const normalized = normalizeSides(raw);
  const candidates = requireSolved(findCandidates(normalized.result, context));
  const steps = mergeExpansionSteps([...normalized.steps, ...candidates.steps]);
  return candidates.hasIdentity
    ? solveIdentity(raw, steps, context)
    : selectSolutions(raw, { ...candidates, steps }, context);
}

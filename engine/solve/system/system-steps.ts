import { createStep } from '@/engine/derivation/create';
import type { DerivationStep, LinePart, WordingParameters } from '@/engine/derivation/types';
import { joinWithCommas } from '@/engine/derivation/worked-line';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';
import { SOLVE_WORDS } from '@/engine/wording/solve';

import { createAssignmentLine } from '../relations';
import type { CandidateSolution } from '../types';

export function createSystemStep(
  ruleId: RuleId,
  equations: readonly Expression[],
  parameters: WordingParameters = {},
): DerivationStep {
  return createStep(ruleId, joinWithCommas(equations), { parameters });
}

export function listContainedUnknowns(expression: Expression, unknowns: readonly string[]): string[] {
  return unknowns.filter((name) => containsVariable(expression, name));
}

export function listSolutionsAsLine(solutions: readonly CandidateSolution[]): LinePart[] {
  if (solutions.length === 0) return [SOLVE_WORDS.noSolution];
  return solutions.flatMap(({ assignment }, index) => [
    ...(index === 0 ? [] : [SOLVE_WORDS.or]),
    ...joinWithCommas(
      [...assignment]
        .sort(([left], [right]) => left.localeCompare(right))
        .map(([name, value]) => createAssignmentLine(name, value)),
    ),
  ]);
}

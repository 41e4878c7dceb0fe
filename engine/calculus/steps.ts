import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording/index';

export function prependStep<Result>(step: DerivationStep, derivation: Derivation<Result>): Derivation<Result> {
  return { ...derivation, steps: [step, ...derivation.steps] };
}

/** Continues with `result`, as a step when it differs from the last one. A result without steps gets none. */
export function appendResult(derivation: Derivation, ruleId: RuleId, result: Expression): Derivation {
  const needsStep = derivation.steps.length > 0 && !isRearrangement(result, derivation.result);
  return { result, steps: needsStep ? [...derivation.steps, createStep(ruleId, result)] : derivation.steps };
}

function getLastSide(line: Expression): Expression {
  return line.kind === 'relation' ? getLastSide(line.right) : line;
}

/** Returns the step that shows `result`, or none when the last of `steps` already ends in it, in any order. */
export function listSimplifySteps(steps: readonly DerivationStep[], result: Expression): DerivationStep[] {
  const lastPart = steps.at(-1)?.line.at(-1);
  const isShown =
    typeof lastPart !== 'object' || !('kind' in lastPart) || isRearrangement(getLastSide(lastPart), result);
  return isShown ? [] : [createStep('simplify', result)];
}

import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import type { Answer, Derivation, DerivationStep, LinePart, Verdict, WordingParameters } from './types';

interface StepOptions {
  parameters?: WordingParameters;
  substeps?: readonly DerivationStep[];
}

export function createStep(
  ruleId: RuleId,
  line: Expression | readonly LinePart[],
  { parameters = {}, substeps = [] }: StepOptions = {},
): DerivationStep {
  return { ruleId, parameters, line: 'kind' in line ? [line] : line, substeps };
}

export function createValueAnswer(derivation: Derivation): Derivation<Answer> {
  return { ...derivation, result: { kind: 'value', value: derivation.result } };
}

export function createVerdictAnswer(verdict: Verdict, steps: readonly DerivationStep[] = []): Derivation<Answer> {
  return { result: { kind: 'verdict', verdict }, steps };
}

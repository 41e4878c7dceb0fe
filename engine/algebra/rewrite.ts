import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

/** One application of a rule. `expression` is raw, as a teacher would write it before working it out. */
export interface Rewrite {
  readonly ruleId: RuleId;
  readonly expression: Expression;
}

export function createRewrite(ruleId: RuleId, expression: Expression): Rewrite {
  return { ruleId, expression };
}

export function startDerivation(expression: Expression): Derivation {
  return { result: expression, steps: [] };
}

/** Applies `transform` to the result of `derivation`, and adds a step when that changes it. */
export function applyRule(
  derivation: Derivation,
  ruleId: RuleId,
  transform: (expression: Expression) => Expression,
): Derivation {
  const result = transform(derivation.result);
  if (areIdentical(result, derivation.result)) return derivation;
  return { result, steps: [...derivation.steps, createStep(ruleId, result)] };
}

/** Shows each of `steps`, whose lines are forms of one part, within the whole expression that `embedLine` builds. */
export function embedSteps(
  steps: readonly DerivationStep[],
  embedLine: (line: Expression) => Expression,
): DerivationStep[] {
  return steps.map((step) => {
    const line = getLineExpression(step);
    if (line === null) return step;
    const hasHighlight = containsNode(line, (node) => node.isChanged === true);
    return { ...step, line: [embedLine(hasHighlight ? line : markChanged(line))] };
  });
}

/** Returns the line of `step` when it is a single scalar, and null when it is an equation or has several parts. */
export function getLineExpression({ line }: DerivationStep): Expression | null {
  const [part] = line;
  if (line.length !== 1 || typeof part === 'string' || !('kind' in part)) return null;
  return part.kind === 'relation' || part.kind === 'list' ? null : part;
}

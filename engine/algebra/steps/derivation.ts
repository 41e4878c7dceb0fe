/** Builds and joins derivations whose lines are successive forms of one expression. */
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { hasNegativeCoefficient } from '@/engine/expression/inspect';
import { areIdentical, containsNode, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { evaluateKnownValues } from '../values/known-values';

export function startDerivation<Result>(result: Result): Derivation<Result> {
  return { result, steps: [] };
}

export function continueDerivation<Result>(
  derivation: Derivation<Result>,
  deriveNext: (result: Result) => Derivation<Result>,
): Derivation<Result> {
  const next = deriveNext(derivation.result);
  return { result: next.result, steps: [...derivation.steps, ...next.steps] };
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

export function getLineExpression({ line }: DerivationStep): Expression | null {
  const [part] = line;
  return line.length === 1 && typeof part === 'object' && 'kind' in part ? part : null;
}

/** The printer keeps a highlighted power out of the fraction around it, so a divisor has its base highlighted. */
function markPart(part: Expression): Expression {
  return part.kind === 'power' && hasNegativeCoefficient(part.exponent)
    ? { ...part, base: markChanged(part.base) }
    : markChanged(part);
}

/** Shows each of `steps`, whose lines are forms of one part, within the whole that `embedLine` builds around it. */
export function embedSteps(
  steps: readonly DerivationStep[],
  embedLine: (line: Expression) => Expression,
): DerivationStep[] {
  return steps.map((step) => {
    const line = getLineExpression(step);
    if (line === null) return step;
    const hasHighlight = containsNode(line, (node) => node.isChanged === true);
    return { ...step, line: [embedLine(hasHighlight ? line : markPart(line))] };
  });
}

/** Applies `deriveChild` to each child of the normal form `expression`, from left to right. */
export function deriveChildren(expression: Expression, deriveChild: (child: Expression) => Derivation): Derivation {
  const derivations = getChildren(expression).map((child) => deriveChild(child));
  const steps = derivations.flatMap((derivation, changedIndex) =>
    embedSteps(derivation.steps, (line) =>
      mapChildren(expression, (child, index) => {
        if (index === changedIndex) return line;
        return index < changedIndex ? derivations[index].result : child;
      }),
    ),
  );
  if (steps.length === 0) return startDerivation(expression);
  const result = evaluateKnownValues(mapChildren(expression, (_, index) => derivations[index].result));
  return { result, steps: [...steps, createStep('simplify', result)] };
}

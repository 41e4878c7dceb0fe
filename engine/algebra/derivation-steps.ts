/** Builds and joins derivations whose lines are successive forms of one expression. */
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { markChanged } from '@/engine/expression/create';
import { getFactors, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import { memoizeByNode } from '@/engine/expression/memoize';
import { areIdentical, containsNode, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { formatText } from '@/engine/format/text';
import type { RuleId } from '@/engine/wording';

import { isDivisor } from './expression-kinds';
import { listRawFactors } from './product-form';
import { evaluateKnownValues } from './values/known-values';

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

function getLineExpression({ line }: DerivationStep): Expression | null {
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

const listWrittenSymbols = memoizeByNode((expression) =>
  (formatText(expression).match(/[\d.]+|[\p{L}_]+|[-/^]/gu) ?? []).sort().join(' '),
);

/** True when two forms of one value differ only in their order and brackets. */
export function isRearrangement(left: Expression, right: Expression): boolean {
  return left === right || listWrittenSymbols(left) === listWrittenSymbols(right);
}

/** Drops each step whose line only rearranges the line before it. The first line follows `start`. */
export function removeRepeatedLines(start: Expression, steps: readonly DerivationStep[]): DerivationStep[] {
  const lines = [start, ...steps.map(getLineExpression)];
  return steps.filter(({ ruleId }, index) => {
    // The printer writes 2^-3 as 1/2^3, but the user sees the input as it was typed.
    if (index === 0 && ruleId === 'useNegativeExponent') return true;
    // -(x^2-5*x+6) has the same symbols as -x^2+5*x-6.
    if (ruleId === 'takeOutMinusSign') return true;
    const [previousLine, line] = lines.slice(index, index + 2);
    return previousLine === null || line === null || !isRearrangement(previousLine, line);
  });
}

function dividesByFraction(node: Expression): boolean {
  return isDivisor(node) && getFactors(node.base).some((factor) => hasNegativeCoefficient(splitPower(factor).exponent));
}

function hasCancellingFactors(node: Expression): boolean {
  const { multipliers, divisors } = listRawFactors(node);
  return multipliers.some(
    (multiplier) =>
      multiplier.kind !== 'number' &&
      divisors.some((divisor) => areIdentical(splitPower(multiplier).base, splitPower(divisor).base)),
  );
}

/** The rule that removes each pattern. */
const PATTERN_RULES: readonly { ruleId: RuleId; isPattern: (node: Expression) => boolean }[] = [
  { ruleId: 'multiplyByReciprocal', isPattern: dividesByFraction },
  { ruleId: 'cancelSharedFactors', isPattern: hasCancellingFactors },
];

/** Names each `simplify` step after the pattern that it removes from the line before it. The first line follows `start`. */
export function nameSimplifySteps(start: Expression, steps: readonly DerivationStep[]): DerivationStep[] {
  const lines = [start, ...steps.map(getLineExpression)];
  return steps.map((step, index) => {
    const [previousLine, line] = lines.slice(index, index + 2);
    if (step.ruleId !== 'simplify' || previousLine === null || line === null) return step;
    const rule = PATTERN_RULES.find(
      ({ isPattern }) => containsNode(previousLine, isPattern) && !containsNode(line, isPattern),
    );
    return { ...step, ruleId: rule?.ruleId ?? step.ruleId };
  });
}

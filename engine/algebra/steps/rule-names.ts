import type { DerivationStep } from '@/engine/derivation/types';
import { getFactors, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import { isDivisor } from '../expression-kinds';
import { listRawFactors } from '../product-form';

import { getLineExpression } from './derivation';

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

/**
 * Names each `simplify` step after the pattern that it removes from the line before it. The first line follows `start`.
 */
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

import { writePowersAsDivisors } from '@/engine/calculus/powers-as-divisors';
import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, createSymbol, markChanged } from '@/engine/expression/create';
import { getFactors, getInfinitySign, hasNegativeCoefficient, splitPower } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';
import { formatText } from '@/engine/format/text';
import type { RuleId } from '@/engine/wording/index';

import type { Approach, LimitSearch } from './types';

/** A rewrite that makes the expression larger costs more, so that the search tries it later. */
const NODE_GROWTH_PER_COST = 16;

export function createLimit(expression: Expression, { variable, point, direction }: Approach): Expression {
  return createCall(
    'limit',
    writePowersAsDivisors(expression),
    createSymbol(variable),
    point,
    createNumber(getInfinitySign(point) === 0 ? direction : 0),
  );
}

export function createLimitEquation(expression: Expression, approach: Approach, value: Expression): Expression {
  return createEquation(createLimit(expression, approach), markChanged(value));
}

/** Returns the derivation of a subexpression's limit as one step, with substeps when it has several. */
export function summarizeLimit(
  expression: Expression,
  approach: Approach,
  { result, steps }: Derivation,
): readonly DerivationStep[] {
  if (steps.length <= 1) return steps;
  return [createStep('limitOfPart', createLimitEquation(expression, approach, result), { substeps: steps })];
}

/** Returns the substeps for a step that states the limit of `expression`, without one that only repeats that line. */
export function listLimitSubsteps(
  expression: Expression,
  approach: Approach,
  { result, steps }: Derivation,
): readonly DerivationStep[] {
  const [line] = steps.length === 1 ? steps[0].line : [];
  const isRepeated =
    typeof line === 'object' &&
    'kind' in line &&
    formatText(line) === formatText(createLimitEquation(expression, approach, result));
  return isRepeated ? steps[0].substeps : steps;
}

/** True when the unsimplified `quotient` shows the same function of `variable` above and below its fraction bar. */
function hasCommonFactor(quotient: Expression, variable: string): boolean {
  const powers = getFactors(quotient)
    .flatMap((factor) => getFactors(normalizeExpression(factor)))
    .map(splitPower)
    .filter(({ base }) => containsVariable(base, variable));
  const divisors = powers.filter(({ exponent }) => hasNegativeCoefficient(exponent));
  return powers.some(
    (power) => !divisors.includes(power) && divisors.some(({ base }) => areIdentical(base, power.base)),
  );
}

interface Rewrite {
  ruleId: RuleId;
  /** An expression with the same limit, as the step shows it. It may be unsimplified and have marked parts. */
  rewritten: Expression;
  cost?: number;
  substeps?: readonly DerivationStep[];
}

/** Derives the limit of `expression` as the limit of a rewritten expression. */
export function continueWithRewrite(
  expression: Expression,
  search: LimitSearch,
  { ruleId, rewritten, cost = 0, substeps }: Rewrite,
): Derivation | null {
  const normalForm = normalizeExpression(rewritten);
  const growthCost = Math.max(0, Math.floor((countNodes(normalForm) - countNodes(expression)) / NODE_GROWTH_PER_COST));
  const remainder = areIdentical(normalForm, expression) ? null : search.deriveLimit(normalForm, cost + growthCost);
  if (remainder === null) return null;
  const line =
    remainder.steps.length === 0
      ? createLimitEquation(rewritten, search.approach, remainder.result)
      : createLimit(rewritten, search.approach);
  const cancellingSteps =
    remainder.steps.length > 0 && hasCommonFactor(rewritten, search.approach.variable)
      ? [createStep('limitCancelFactor', createLimit(markChanged(normalForm), search.approach))]
      : [];
  return {
    result: remainder.result,
    steps: [createStep(ruleId, line, { substeps }), ...cancellingSteps, ...remainder.steps],
  };
}

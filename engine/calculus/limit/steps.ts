import { createStep } from '@/engine/derivation/create';
import type { Derivation, DerivationStep } from '@/engine/derivation/types';
import { createCall, createEquation, createNumber, createSymbol, markChanged } from '@/engine/expression/create';
import { getInfinitySign } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import type { Approach, LimitSearch } from './types';

/** A rewrite that makes the expression larger costs more, so that the search tries it later. */
const NODE_GROWTH_PER_COST = 16;

export function createLimit(expression: Expression, { variable, point, direction }: Approach): Expression {
  return createCall(
    'limit',
    expression,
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
  return { result: remainder.result, steps: [createStep(ruleId, line, { substeps }), ...remainder.steps] };
}

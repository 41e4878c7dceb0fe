/** Brings a relation as typed to normal form, with the steps that a student would write for that. */
import { evaluateExact } from '@/engine/algebra/exact-value';
import { expandExpression } from '@/engine/algebra/polynomial';
import type { Derivation, WordingParameters } from '@/engine/derivation/types';
import { createSum } from '@/engine/expression/create';
import { getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { addExpressions, normalizeExpression } from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import { formatText } from '@/engine/format/text';
import type { RuleId } from '@/engine/wording';

import { mapSides } from './relations';
import { appendRewrite, startRewriting } from './steps';

function listOperands(expression: Expression): string {
  const operands =
    formatText(expression)
      .replace(/\b1\//g, '')
      .match(/[\w.]+/g) ?? [];
  return operands.sort().join();
}

/** Two equal expressions that have the same operands differ at most in order and brackets, which needs no step. */
export function haveSameOperands(left: Expression, right: Expression): boolean {
  return listOperands(left) === listOperands(right);
}

function appendVisibleRewrite(
  derivation: Derivation<RelationNode>,
  ruleId: RuleId,
  relation: RelationNode,
): Derivation<RelationNode> {
  if (haveSameOperands(derivation.result, relation)) return { ...derivation, result: relation };
  return appendRewrite(derivation, ruleId, relation);
}

function listFlattenedTerms(side: Expression): Expression[] {
  return side.kind === 'sum' ? side.terms.flatMap(listFlattenedTerms) : [side];
}

function expandEachTerm(side: Expression, expandTerm: (term: Expression) => Expression): Expression {
  return createSum(...listFlattenedTerms(side).flatMap((term) => getTerms(expandTerm(term))));
}

/** Multiplies out each term with `expandTerm`, and then combines like terms. */
export function expandSides(relation: RelationNode, expandTerm = expandExpression): Derivation<RelationNode> {
  const expanded = mapSides(relation, (side) => expandEachTerm(side, expandTerm));
  const derivation = appendRewrite(startRewriting(relation), 'solveExpand', expanded);
  return appendVisibleRewrite(derivation, 'solveCombineLikeTerms', mapSides(expanded, normalizeExpression));
}

function isMultipleOfSum(term: Expression): boolean {
  return hasFreeVariables(term) && splitCoefficient(normalizeExpression(term)).rest.kind === 'sum';
}

export function normalizeSides(raw: RelationNode): Derivation<RelationNode> {
  const isDistributed = [raw.left, raw.right].some(
    (side) => side.kind === 'sum' && listFlattenedTerms(side).some(isMultipleOfSum),
  );
  if (isDistributed) return expandSides(raw, (term) => addExpressions(evaluateExact(term)));
  const hasDecimal = containsNode(
    raw,
    (node) => node.kind === 'number' && node.literal !== undefined && node.value.d > 1n,
  );
  return appendVisibleRewrite(
    startRewriting(raw),
    hasDecimal ? 'solveDecimalsToFractions' : 'solveSimplifySides',
    mapSides(raw, evaluateExact),
  );
}

/** Shows the unsimplified `rewritten` as the result of `ruleId`, and then normalizes it. */
export function rewriteAndNormalize(
  relation: RelationNode,
  ruleId: RuleId,
  rewritten: RelationNode,
  parameters: WordingParameters = {},
): Derivation<RelationNode> {
  const { steps } = appendRewrite(startRewriting(relation), ruleId, rewritten, parameters);
  const normalized = normalizeSides(rewritten);
  return { result: normalized.result, steps: [...steps, ...normalized.steps] };
}

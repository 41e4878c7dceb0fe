/** Brings a relation as typed to normal form, with the steps that a student would write for that. */
import { getCommonDenominator, getRationalContent } from '@/engine/algebra/common-factor';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isDecimal } from '@/engine/algebra/expression-kinds';
import { isLogarithm } from '@/engine/algebra/logarithms';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { continueDerivation, startDerivation } from '@/engine/algebra/steps/derivation';
import { isRearrangement } from '@/engine/algebra/steps/repeated-lines';
import type { Derivation, WordingParameters } from '@/engine/derivation/types';
import { createRelation, createSum, NEGATIVE_ONE, ZERO } from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getTerms,
  hasNegativeCoefficient,
  splitCoefficient,
} from '@/engine/expression/inspect';
import {
  addExpressions,
  multiplyExpressions,
  negateExpression,
  normalizeExpression,
  normalizeNode,
} from '@/engine/expression/normal-form';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode, getChildren, mapChildren } from '@/engine/expression/traverse';
import type { Expression, RelationNode } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';

import { mapSides, subtractSides } from './relations';
import { appendRewrite } from './steps';

/** Folds what prints the same either way: a typed `1/3`, and the factor `180/pi` of an inverse function in DEG. */
function foldHiddenFactors(expression: Expression): Expression {
  return replaceOutermost(expression, (node) => {
    if (node.kind !== 'product') return null;
    const value = normalizeExpression(node);
    return containsConstant(node, 'pi') || (value.kind === 'number' && isRearrangement(node, value)) ? value : null;
  });
}

function appendVisibleRewrite(
  derivation: Derivation<RelationNode>,
  ruleId: RuleId,
  relation: RelationNode,
): Derivation<RelationNode> {
  if (isRearrangement(foldHiddenFactors(derivation.result), relation)) return { ...derivation, result: relation };
  return appendRewrite(derivation, ruleId, relation);
}

function listFlattenedTerms(side: Expression): Expression[] {
  return side.kind === 'sum' ? side.terms.flatMap(listFlattenedTerms) : [side];
}

function expandEachTerm(side: Expression, expandTerm: (term: Expression) => Expression): Expression {
  return createSum(...listFlattenedTerms(side).flatMap((term) => getTerms(expandTerm(term))));
}

/** Multiplies out each term with `expandTerm`, and then combines like terms. */
export function expandSides(
  relation: RelationNode,
  expandTerm: (term: Expression) => Expression,
): Derivation<RelationNode> {
  const expanded = mapSides(relation, (side) => expandEachTerm(side, expandTerm));
  const derivation = appendRewrite(startDerivation(relation), 'solveExpand', expanded);
  return appendVisibleRewrite(derivation, 'solveCombineLikeTerms', mapSides(expanded, normalizeExpression));
}

/** Multiplies out the terms that contain `variable`, and then combines like terms. */
export function expandDependentTerms(relation: RelationNode, variable: string): Derivation<RelationNode> {
  return expandSides(relation, (term) => (containsVariable(term, variable) ? expandExpression(term) : term));
}

function isMultipleOfSum(term: Expression): boolean {
  return hasFreeVariables(term) && splitCoefficient(normalizeExpression(term)).rest.kind === 'sum';
}

/** A constant term such as `ln(4)` stays a logarithm, so that its argument can be compared with another. */
function evaluateSide(side: Expression): Expression {
  const value = evaluateExact(side);
  const isConstantLogarithm = side.kind === 'call' && !hasFreeVariables(side) && containsNode(value, isLogarithm);
  const logarithm = isConstantLogarithm ? normalizeNode(mapChildren(side, evaluateExact)) : value;
  return isLogarithm(logarithm) && !containsConstant(value, 'i') ? logarithm : value;
}

/** Multiplies `(x+2)/4-(x-1)/3 = 2` by 12 while its brackets are intact. */
function clearFractionsOfBrackets(raw: RelationNode): Derivation<RelationNode> {
  const terms = getChildren(raw).flatMap(listFlattenedTerms).map(evaluateExact);
  if (getRationalContent(terms.filter(isMultipleOfSum)).d === 1n) return startDerivation(raw);
  const value = getCommonDenominator(terms);
  const cleared = mapSides(raw, (side) =>
    createSum(...listFlattenedTerms(side).map((term) => multiplyExpressions(value, evaluateExact(term)))),
  );
  return appendRewrite(startDerivation(raw), 'solveClearFractions', cleared, { value });
}

export function normalizeSides(raw: RelationNode): Derivation<RelationNode> {
  const hasBracketToDistribute = getChildren(raw).some(
    (side) => side.kind === 'sum' && listFlattenedTerms(side).some(isMultipleOfSum),
  );
  if (hasBracketToDistribute)
    return continueDerivation(clearFractionsOfBrackets(raw), (cleared) =>
      expandSides(cleared, (term) => addExpressions(evaluateExact(term))),
    );
  const hasDecimal = containsNode(raw, (node) => isDecimal(node) && node.value.d > 1n);
  const evaluated = mapSides(raw, (side) => normalizeExpression(evaluateSide(side)));
  return continueDerivation(
    appendVisibleRewrite(
      startDerivation(raw),
      hasDecimal ? 'solveDecimalsToFractions' : 'solveSimplifySides',
      evaluated,
    ),
    clearFractionsOfBrackets,
  );
}

/** Shows the unsimplified `rewritten` as the result of `ruleId`, and then normalizes it. */
export function rewriteAndNormalize(
  relation: RelationNode,
  ruleId: RuleId,
  rewritten: RelationNode,
  parameters: WordingParameters = {},
): Derivation<RelationNode> {
  return continueDerivation(appendRewrite(startDerivation(relation), ruleId, rewritten, parameters), normalizeSides);
}

/** Rewrites an equation with zero on the right and a positive leading term on the left. */
export function moveTermsLeft(relation: RelationNode): Derivation<RelationNode> {
  const difference = subtractSides(relation);
  const isNegated = hasNegativeCoefficient(getTerms(difference)[0]);
  const moved = createRelation(isNegated ? negateExpression(difference) : difference, relation.operator, ZERO);
  const start = startDerivation(relation);
  if (!equalsNumber(relation.right, 0)) return appendRewrite(start, 'solveMoveToOneSide', moved);
  return isNegated ? appendRewrite(start, 'solveMultiply', moved, { value: NEGATIVE_ONE }) : start;
}

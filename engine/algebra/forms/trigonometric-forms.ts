import type { Derivation } from '@/engine/derivation/types';
import { createCall, createList, ONE, TWO } from '@/engine/expression/create';
import { getFactors, getTerms, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode, countNodes, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';
import type { RuleId } from '@/engine/wording';

import { factorOutCommonFactor } from '../common-factor';
import { hasSymbolicDenominator } from '../expression-kinds';
import { isExpanded } from '../polynomial/expand';
import { estimateExpansionSize } from '../polynomial/expansion-size';
import { createFraction, listSumFactors, mapSumFactors } from '../product-form';
import { applyRule } from '../steps/derivation';
import { eliminateSquares, linearizeProducts, readSinusoidPower } from '../trigonometry/polynomials';
import { contractDoubleAngles, restoreRatios } from '../trigonometry/products';
import { getRatioFamily, isRatioCall, type RatioCall, writeWithSineAndCosine } from '../trigonometry/ratios';
import { applySumToProduct } from '../trigonometry/sum-to-product';
import { evaluateKnownValues } from '../values/known-values';

import { createCommonAngleCounter, expandAngles, hasRelatedAngles, reducePhase } from './angle-expansion';
import { selectSimplest, selectSimplestDerivation } from './complexity';
import { applyIdentity } from './identity';
import { absorbMinusSign, combineIfSmall, expandIfSmall, getCombiningRule } from './rational-forms';

const SINUSOID_ROLES = ['cosine', 'sine'] as const;
const TANGENT_ROLES = ['secant', 'tangent', 'cosecant', 'cotangent'] as const;

const MAX_DEGREE = 24;
const MAX_NODE_COUNT = 250;
/** Identities seldom shorten a long expression that has unknowns outside its trigonometric functions. */
const MAX_MIXED_NODE_COUNT = 60;
const MAX_MIXED_ANGLE_EXPANSION_NODE_COUNT = 25;
const MAX_CONTRACTED_TERM_COUNT = 2;

function hasSquare(polynomial: Expression): boolean {
  return getTerms(polynomial)
    .flatMap(getFactors)
    .some((factor) => (readSinusoidPower(factor)?.exponent ?? 0n) >= 2n);
}

function hasProduct(polynomial: Expression): boolean {
  return (
    hasSquare(polynomial) || getTerms(polynomial).some((term) => getFactors(term).filter(readSinusoidPower).length >= 2)
  );
}

/** Continues `derivation` with a line that shows the new numerator and denominator, and a line that cancels them. */
function replaceFraction(
  derivation: Derivation,
  ruleId: RuleId,
  [numerator, denominator]: readonly Expression[],
): Derivation {
  const replaced = applyRule(derivation, ruleId, () => createFraction(numerator, denominator));
  return applyRule(replaced, 'cancelSharedFactors', evaluateKnownValues);
}

/** Gives the numerator and the denominator, whole or factor by factor, the simplest form that `listForms` offers. */
function shortenParts(
  derivation: Derivation,
  ruleId: RuleId,
  listForms: (polynomial: Expression) => Expression[],
): Derivation {
  function shortenSum(sum: Expression): Expression {
    if (sum.kind !== 'sum' || !isExpanded(sum)) return sum;
    return selectSimplest([sum, ...listForms(sum).map(factorOutCommonFactor)]);
  }
  function shortenPart(part: Expression): Expression {
    const expansion = expandIfSmall(part);
    const shortenedExpansion = expansion === part ? expansion : shortenSum(expansion);
    return selectSimplest([
      mapSumFactors(part, shortenSum),
      shortenedExpansion === expansion ? part : shortenedExpansion,
    ]);
  }
  const { numerator, denominator } = splitQuotient(derivation.result);
  const [newNumerator, newDenominator] = [numerator, denominator].map(shortenPart);
  if (newNumerator === numerator && newDenominator === denominator) return derivation;
  return replaceFraction(derivation, ruleId, [newNumerator, newDenominator]);
}

/** Eliminating the squares of one function exposes common factors, as in cos(x)^2/(1+sin(x)). */
function applyPythagoreanIdentity(fraction: Derivation): Derivation {
  if (listSumFactors(fraction.result).length === 0) return fraction;
  const { numerator, denominator } = splitQuotient(fraction.result);
  const parts = [numerator, denominator].map(expandIfSmall);
  const canCancel = containsNode(denominator, isRatioCall) && parts.every(isExpanded) && parts.some(hasSquare);
  const cancelledFractions = (canCancel ? SINUSOID_ROLES : []).map((role) => {
    const eliminated = replaceFraction(
      fraction,
      'usePythagoreanIdentity',
      parts.map((part) => eliminateSquares(part, role)),
    );
    return applyRule(eliminated, 'cancelSharedFactors', combineIfSmall);
  });
  return selectSimplestDerivation(
    [fraction, ...cancelledFractions].map((candidate) =>
      shortenParts(candidate, 'usePythagoreanIdentity', (sum) =>
        hasSquare(sum) ? SINUSOID_ROLES.map((role) => eliminateSquares(sum, role)) : [],
      ),
    ),
  );
}

function listContractions(sum: Expression): Expression[] {
  return hasProduct(sum)
    ? [linearizeProducts(sum)].filter((form) => getTerms(form).length <= MAX_CONTRACTED_TERM_COUNT)
    : [];
}

/** Applies 1+tan(a)^2 = sec(a)^2 and 1+cot(a)^2 = csc(a)^2 in both directions. */
function listTangentForms(sum: Expression): Expression[] {
  const names = listSubexpressions(sum)
    .filter(isRatioCall)
    .map(({ name }) => name);
  const roles = TANGENT_ROLES.filter((role) => names.some((name) => getRatioFamily(name)[role] === name));
  return roles.map((role) => eliminateSquares(sum, role));
}

function listSinusoidForms(derivation: Derivation, maxNodeCount: number): Derivation[] {
  const fraction = applyRule(derivation, getCombiningRule(derivation.result), combineIfSmall);
  if (countNodes(fraction.result) > maxNodeCount) return [];
  const reduced = applyPythagoreanIdentity(fraction);
  const contracted = shortenParts(reduced, 'contractCompoundAngles', listContractions);
  const doubled = applyRule(contracted, 'useDoubleAngle', (expression) =>
    evaluateKnownValues(contractDoubleAngles(expression)),
  );
  const separated = applyRule(reduced, 'expandAndCollect', expandIfSmall);
  return [...new Set([derivation, reduced, separated, contracted, doubled])].map((candidate) => {
    const restored = applyRule(candidate, 'useQuotientIdentities', restoreRatios);
    return applyRule(restored, 'simplify', absorbMinusSign);
  });
}

function writeWithCommonAngles(derivation: Derivation): Derivation {
  const calls = listSubexpressions(derivation.result).filter(isRatioCall);
  if (hasRelatedAngles(calls)) return expandAngles(derivation, createCommonAngleCounter(derivation.result));
  // Half angles cancel in a quotient such as (1-cos(2*x))/sin(2*x).
  if (calls.length > 2 || !isQuotientOfLinearForms(derivation.result)) return derivation;
  return expandAngles(derivation, createCommonAngleCounter(createList(calls.map(halveAngle))));
}

function halveAngle({ name, args: [angle] }: RatioCall): Expression {
  return createCall(name, divideExpressions(angle, TWO));
}

function isQuotientOfLinearForms(expression: Expression): boolean {
  const { numerator, denominator } = splitQuotient(expression);
  return (
    listSumFactors(expression).length > 0 &&
    [numerator, denominator].every((part) => containsNode(part, isRatioCall) && !hasProduct(expandIfSmall(part)))
  );
}

export function listTrigonometricForms(derivation: Derivation): Derivation[] {
  const nodes = listSubexpressions(derivation.result);
  const calls = nodes.filter(isRatioCall);
  if (calls.length < 2 && !nodes.some((node) => node.kind === 'power' && isRatioCall(node.base)))
    return [applyIdentity(derivation, 'useAngleShift', reducePhase)];
  const nodeCount = countNodes(derivation.result);
  const isMixed = hasFreeVariables(replaceOutermost(derivation.result, (node) => (isRatioCall(node) ? ONE : null)));
  const maxNodeCount = isMixed ? MAX_MIXED_NODE_COUNT : MAX_NODE_COUNT;
  if (nodeCount > maxNodeCount) return [];
  if (estimateExpansionSize(derivation.result).totalDegree > MAX_DEGREE) return [];

  const withSinusoids = applyIdentity(derivation, 'writeWithSineAndCosine', (node) =>
    isRatioCall(node) && !isCallTo(node, 'sin', 'cos', 'sinh', 'cosh') ? writeWithSineAndCosine(node) : null,
  );
  const starts = new Set([withSinusoids]);
  if (hasSymbolicDenominator(derivation.result))
    starts.add(applyIdentity(withSinusoids, 'writeSumAsProduct', applySumToProduct));
  if (!isMixed || nodeCount <= MAX_MIXED_ANGLE_EXPANSION_NODE_COUNT) starts.add(writeWithCommonAngles(withSinusoids));
  const tangentForm = shortenParts(derivation, 'useTangentIdentity', listTangentForms);
  const sinusoidForms = [...starts].flatMap((start) => listSinusoidForms(start, maxNodeCount));
  return [selectSimplestDerivation([tangentForm, ...sinusoidForms])];
}

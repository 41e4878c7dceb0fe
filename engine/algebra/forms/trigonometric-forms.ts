import type { Derivation } from '@/engine/derivation/types';
import { createCall, createList, TWO } from '@/engine/expression/create';
import { getFactors, getTerms, isCallTo } from '@/engine/expression/inspect';
import { divideExpressions } from '@/engine/expression/normal-form';
import { splitQuotient } from '@/engine/expression/split';
import { containsNode, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { factorOutCommonFactor } from '../common-factor';
import { applyRule } from '../derivation-steps';
import { estimateExpansionSize } from '../expansion-size';
import { isExpanded } from '../polynomial';
import { listSumFactors, mapSumFactors } from '../product-form';
import { isRatioCall, type RatioCall, writeWithSineAndCosine } from '../trigonometric-ratios';
import { evaluateKnownValues } from '../values/known-values';

import { createCommonAngleCounter, expandAngles } from './angle-expansion';
import { selectSimplest } from './complexity';
import { applyIdentity } from './identity';
import { absorbMinusSign, combineIfSmall, expandIfSmall, getCombiningRule } from './rational-forms';
import { eliminateSquares, linearizeProducts, readSinusoidPower } from './trigonometric-polynomial';
import { contractDoubleAngles, restoreRatios } from './trigonometric-products';

const ROLES = ['cosine', 'sine'] as const;

const MAX_DEGREE = 24;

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

/** Gives the numerator and the denominator, whole or factor by factor, the simplest form that `listForms` offers. */
function shortenParts(fraction: Expression, listForms: (polynomial: Expression) => Expression[]): Expression {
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
  const { numerator, denominator } = splitQuotient(fraction);
  return evaluateKnownValues(divideExpressions(shortenPart(numerator), shortenPart(denominator)));
}

/** Eliminating the squares of one function exposes common factors, as in cos(x)^2/(1+sin(x)). */
function applyPythagoreanIdentity(fraction: Expression): Expression {
  if (listSumFactors(fraction).length === 0) return fraction;
  const quotient = splitQuotient(fraction);
  const parts = [quotient.numerator, quotient.denominator].map(expandIfSmall);
  const canCancel = containsNode(quotient.denominator, isRatioCall) && parts.every(isExpanded) && parts.some(hasSquare);
  const cancelledFractions = (canCancel ? ROLES : []).map((role) =>
    combineIfSmall(divideExpressions(eliminateSquares(parts[0], role), eliminateSquares(parts[1], role))),
  );
  return selectSimplest(
    [fraction, ...cancelledFractions].map((candidate) =>
      shortenParts(candidate, (sum) => (hasSquare(sum) ? ROLES.map((role) => eliminateSquares(sum, role)) : [])),
    ),
  );
}

function listSinusoidForms(derivation: Derivation): Derivation[] {
  const fraction = applyRule(derivation, getCombiningRule(derivation.result), combineIfSmall);
  const reduced = applyRule(fraction, 'usePythagoreanIdentity', applyPythagoreanIdentity);
  const contracted = applyRule(reduced, 'contractCompoundAngles', (expression) =>
    shortenParts(expression, (sum) => (hasProduct(sum) ? [linearizeProducts(sum)] : [])),
  );
  const doubled = applyRule(contracted, 'useDoubleAngle', (expression) =>
    evaluateKnownValues(contractDoubleAngles(expression)),
  );
  const separated = applyRule(reduced, 'expandAndCollect', expandIfSmall);
  return [...new Set([derivation, reduced, separated, contracted, doubled])].map((candidate) => {
    const restored = applyRule(candidate, 'useQuotientIdentities', restoreRatios);
    return applyRule(restored, 'simplify', absorbMinusSign);
  });
}

export function listTrigonometricForms(derivation: Derivation): Derivation[] {
  const nodes = listSubexpressions(derivation.result);
  const calls = nodes.filter(isRatioCall);
  if (calls.length < 2 && !nodes.some((node) => node.kind === 'power' && isRatioCall(node.base))) return [];
  if (estimateExpansionSize(derivation.result).totalDegree > MAX_DEGREE) return [];

  const withSinusoids = applyIdentity(derivation, 'writeWithSineAndCosine', (node) =>
    isRatioCall(node) && !isCallTo(node, 'sin', 'cos', 'sinh', 'cosh') ? writeWithSineAndCosine(node) : null,
  );
  const countCommonAngles = createCommonAngleCounter(derivation.result);
  let withSingleAngles = expandAngles(withSinusoids, countCommonAngles);
  // Half angles cancel in a quotient such as (1-cos(2*x))/sin(2*x).
  if (withSingleAngles === withSinusoids && isQuotientOfLinearForms(derivation.result))
    withSingleAngles = expandAngles(withSinusoids, createCommonAngleCounter(createList(calls.map(halveAngle))));
  return [...new Set([withSinusoids, withSingleAngles])].flatMap(listSinusoidForms);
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

import { extractCommonFactor, factorOutCommonFactor } from '@/engine/algebra/common-factor';
import { isExponential } from '@/engine/algebra/compositions';
import { evaluateExact } from '@/engine/algebra/exact-value';
import { isSumOfMonomials } from '@/engine/algebra/expression-kinds';
import { selectSimplest } from '@/engine/algebra/forms/complexity';
import { writeAsSingleFraction } from '@/engine/algebra/fractions/single-fraction';
import { isPolynomialIn, isRationalIn } from '@/engine/algebra/polynomial/degree-bound';
import { expandExpression } from '@/engine/algebra/polynomial/expand';
import { simplifyExpression } from '@/engine/algebra/simplify';
import { restoreRatios } from '@/engine/algebra/trigonometry/products';
import { convertToSineCosine } from '@/engine/algebra/trigonometry/sine-cosine';
import { createCall, createNumber, createSum } from '@/engine/expression/create';
import { containsKind, equalsNumber, getFactors, getTerms, isCallTo, splitPower } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
} from '@/engine/expression/normal-form';
import { invertExpression, multiplyEachTerm, raiseToInteger } from '@/engine/expression/operations';
import { getExponentOf, splitConstantFactor, splitConstantTerm, splitRationalPower } from '@/engine/expression/split';
import { rewriteBottomUp } from '@/engine/expression/substitute';
import { areIdentical, countNodes, listDistinct, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, hasFreeVariables } from '@/engine/expression/variables';

import { mergeOppositeLogarithms, shortenLogarithm } from './simplify-logarithms';

/** Above this size, multiplying out costs more time than a shorter form is worth. */
const MAX_SIMPLIFIED_NODE_COUNT = 1500;
const MAX_COMBINED_EXPONENT = 12;

/** Multiplies out each bracket with a term that is not rational, so that like terms of different brackets combine. */
function listFlatTerms(expression: Expression, variable: string): Expression[] {
  return getTerms(expression).flatMap((term) => {
    const { dependent } = splitConstantFactor(term, variable);
    const bracket = getFactors(dependent).find(
      (factor) => factor.kind === 'sum' && (factor === dependent || !isRationalIn(factor, variable)),
    );
    if (bracket === undefined) return [term];
    return listFlatTerms(multiplyEachTerm(bracket, divideExpressions(term, bracket)), variable);
  });
}

/** Shortens a radicand or a denominator that a formula or substituting back has left unsimplified. */
function shortenBase(node: Expression, variable: string): Expression | null {
  if (node.kind !== 'power' || node.base.kind !== 'sum' || estimateLargestExponent(node.base) > MAX_COMBINED_EXPONENT)
    return null;
  if (hasFreeVariables(node) && !containsVariable(node, variable)) return simplifyExpression(node);
  return raiseToPower(selectSimplest([expandExpression(node.base), node.base]), node.exponent);
}

function shortenArgument(node: Expression): Expression | null {
  if (!isCallTo(node, 'atan', 'asin', 'abs', 'ln')) return null;
  const [argument] = node.args;
  if (!containsKind(argument, 'sum') || estimateLargestExponent(argument) > MAX_COMBINED_EXPONENT) return null;
  const otherForms =
    isCallTo(node, 'atan', 'asin') && isSumOfMonomials(expandExpression(argument))
      ? []
      : [argument, expandExpression(argument)];
  const forms = [writeAsSingleFraction(argument), ...otherForms];
  return selectSimplest(forms.map((form) => evaluateExact(createCall(node.name, form))));
}

function estimateLargestExponent(expression: Expression): number {
  const powers = listSubexpressions(expression).map(splitRationalPower);
  return Math.max(...powers.map(({ base, exponent }) => (base.kind === 'sum' ? exponent.abs().valueOf() : 0)));
}

/** Returns what is left of `term` without its rational factors and the integer parts of its exponents. */
function getIrrationalPart(term: Expression, variable: string): Expression {
  const factors = getFactors(splitConstantFactor(term, variable).dependent).map((factor) => {
    const { base, exponent } = splitRationalPower(factor);
    return isRationalIn(base, variable) ? raiseToPower(base, createNumber(exponent.sub(exponent.floor()))) : factor;
  });
  return multiplyExpressions(...factors);
}

function combineRationalTerms(terms: readonly Expression[], variable: string): Expression {
  const polynomial = createSum(...terms.filter((term) => isPolynomialIn(term, variable)));
  const fractions = terms
    .filter((term) => !isPolynomialIn(term, variable))
    .map((term) => selectSimplest([writeAsSingleFraction(term), term]));
  const fractionSum = addExpressions(...fractions);
  return addExpressions(
    selectSimplest([polynomial, splitConstantTerm(expandExpression(polynomial), variable).dependent]),
    selectSimplest([fractionSum, writeAsSingleFraction(fractionSum)]),
  );
}

/** Adds terms that differ by a rational factor, as one product where that is shorter. */
function combineLikeTerms(terms: readonly Expression[], irrationalPart: Expression, variable: string): Expression {
  const sum = addExpressions(...terms);
  if (estimateLargestExponent(sum) > MAX_COMBINED_EXPONENT) return sum;
  if (terms.length === 1 && !containsKind(sum, 'sum')) return sum;
  if (equalsNumber(irrationalPart, 1)) {
    return combineRationalTerms(terms, variable);
  }
  const coefficient = writeAsSingleFraction(multiplyEachTerm(sum, invertExpression(irrationalPart)));
  const { commonFactor, cofactor } = extractCommonFactor(terms);
  const factored = multiplyExpressions(commonFactor, factorOutCommonFactor(expandExpression(cofactor)));
  return selectSimplest([factored, multiplyExpressions(coefficient, irrationalPart), sum]);
}

/** Applies `1+tan(u)^2 = 1/cos(u)^2`, which undoes what a tangent substitution leaves. */
function applySecantIdentity(node: Expression): Expression | null {
  if (node.kind !== 'sum' || node.terms.length !== 2 || !equalsNumber(node.terms[1], 1)) return null;
  const { base, exponent } = splitPower(node.terms[0]);
  return isCallTo(base, 'tan') && equalsNumber(exponent, 2)
    ? raiseToInteger(createCall('cos', base.args[0]), -2)
    : null;
}

function shortenRatios(term: Expression, variable: string): Expression {
  return selectSimplest([restoreRatios(convertToSineCosine(term, variable)), term]);
}

/** Returns a short form that differs from `antiderivative` by a constant on each interval of its domain. */
export function simplifyAntiderivative(antiderivative: Expression, variable: string): Expression {
  if (countNodes(antiderivative) > MAX_SIMPLIFIED_NODE_COUNT) return antiderivative;
  const shortened = rewriteBottomUp(
    rewriteBottomUp(antiderivative, (node) => shortenBase(node, variable)),
    (node) => applySecantIdentity(node) ?? shortenArgument(node),
  );
  const flatSum = addExpressions(
    ...listFlatTerms(shortened, variable).map((term) => shortenLogarithm(shortenRatios(term, variable), variable)),
  );
  const terms = mergeOppositeLogarithms(getTerms(splitConstantTerm(flatSum, variable).dependent), variable);
  const irrationalParts = terms.map((term) => getIrrationalPart(term, variable));
  const groups = listDistinct(irrationalParts).map((part) =>
    combineLikeTerms(
      terms.filter((_, index) => areIdentical(irrationalParts[index], part)),
      part,
      variable,
    ),
  );
  const collected = addExpressions(...groups);
  const factored = factorOutCommonFactor(collected);
  const hasCommonExponential = getFactors(factored).some(
    (factor) => isExponential(factor, variable) && groups.every((group) => getExponentOf(group, factor).equals(1)),
  );
  if (!hasCommonExponential) return collected;
  const { commonFactor, cofactor } = extractCommonFactor(getTerms(collected));
  return selectSimplest([
    factored,
    multiplyExpressions(negateExpression(commonFactor), negateExpression(cofactor)),
    collected,
  ]);
}

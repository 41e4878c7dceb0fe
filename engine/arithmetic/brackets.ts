/** The lines of multiplying out brackets and of collecting like terms. */
import { isNumericConstant } from '@/engine/algebra/expression-kinds';
import {
  countPartialProducts,
  listPartialProducts,
  MAX_PARTIAL_PRODUCT_COUNT,
  readPowerOfSum,
} from '@/engine/algebra/polynomial/distribute';
import { isExpanded } from '@/engine/algebra/polynomial/expand';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import type { Evaluator } from '@/engine/algebra/values/types';
import { removeItem, replaceItem } from '@/engine/expression/arrays';
import {
  createDifference,
  createPower,
  createProduct,
  createSum,
  IMAGINARY_UNIT,
  TWO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getTerms,
  hasNegativeCoefficient,
  isConstantNamed,
  splitPower,
} from '@/engine/expression/inspect';
import { addExpressions, negateExpression, normalizeExpression } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import type { RuleId } from '@/engine/wording';

import type { Operation } from './operation';

/** Returns a^2-b^2 when `factors` are a+b and a-b. */
export function findDifferenceOfSquares(factors: readonly Expression[]): Expression | null {
  if (factors.length !== 2 || !factors.every((factor) => getTerms(factor).length === 2)) return null;
  const [leftTerms, rightTerms] = factors.map(getTerms);
  const sharedTerm = leftTerms.find((term) => rightTerms.some((other) => areIdentical(term, other)));
  const oppositeTerm = leftTerms.find((term) =>
    rightTerms.some((other) => areIdentical(negateExpression(term), other)),
  );
  if (sharedTerm === undefined || oppositeTerm === undefined) return null;
  const magnitude = hasNegativeCoefficient(oppositeTerm) ? negateExpression(oppositeTerm) : oppositeTerm;
  return createDifference(createPower(sharedTerm, TWO), createPower(magnitude, TWO));
}

function getDistributionRule(factors: readonly Expression[]): RuleId {
  const powers = factors.map(readPowerOfSum).filter((power) => power !== null);
  const [{ sum, exponent }] = powers;
  if (powers.length > 1 || (exponent > 1 && sum.terms.length > 2)) return 'multiplyEachTerm';
  if (exponent === 1) return 'useDistributiveLaw';
  return exponent === 2 ? 'squareBinomial' : 'useBinomialTheorem';
}

/** Multiplies `factors`, but leaves i*i as i^2 for the next line. */
export function multiplyKeepingSquareOfI(factors: readonly Expression[], evaluate: Evaluator): Expression {
  const product = evaluate(createProduct(...factors));
  const degrees = factors
    .map(splitPower)
    .filter(({ base }) => getFactors(base).some((factor) => isConstantNamed(factor, 'i')))
    .map(({ exponent }) => exponent);
  if (!equalsNumber(addExpressions(...degrees), 2)) return product;
  const coefficient = negateExpression(product);
  return createProduct(...(equalsNumber(coefficient, 1) ? [] : [coefficient]), createPower(IMAGINARY_UNIT, TWO));
}

function explainSingleProduct(factors: readonly Expression[], evaluate: Evaluator): Rewrite[] {
  const differenceOfSquares = findDifferenceOfSquares(factors);
  if (differenceOfSquares !== null) return [createRewrite('multiplySumAndDifference', differenceOfSquares)];
  const partialProducts = listPartialProducts(factors);
  const terms = createSum(...partialProducts.map((product) => evaluate(createProduct(...product))));
  if (factors.length === 2 && equalsNumber(factors[0], -1)) return [createRewrite('distributeMinusSign', terms)];
  return [
    createRewrite(
      getDistributionRule(factors),
      createSum(...partialProducts.map((product) => createProduct(...product))),
    ),
    createRewrite(
      'multiplyTerms',
      createSum(...partialProducts.map((product) => multiplyKeepingSquareOfI(product, evaluate))),
    ),
    createRewrite('useSquareOfI', terms),
  ];
}

/** Explains a product or a power whose value has its brackets multiplied out. Returns null for any other operation. */
export function explainBrackets({ node, value }: Operation, evaluate: Evaluator): Rewrite[] | null {
  const factors = getFactors(node);
  if (isExpanded(node) || !isExpanded(value) || factors.some((factor) => equalsNumber(factor, 0))) return null;
  if (isExpanded(normalizeExpression(node))) return null;
  const sumIndexes = factors.flatMap((factor, index) => (factor.kind === 'sum' ? index : []));
  if (factors.length > 2 && sumIndexes.length > 1) {
    // Two brackets are multiplied at a time.
    const [firstIndex, secondIndex] = sumIndexes;
    return explainSingleProduct([factors[firstIndex], factors[secondIndex]], evaluate).map((rewrite) => ({
      ...rewrite,
      expression: createProduct(...removeItem(replaceItem(factors, firstIndex, rewrite.expression), secondIndex)),
    }));
  }
  if (countPartialProducts(node) <= MAX_PARTIAL_PRODUCT_COUNT) return explainSingleProduct(factors, evaluate);
  return [createRewrite(node.kind === 'power' ? 'multiplyOutPower' : 'multiplyOutBrackets', value)];
}

export function explainLikeTerms(sum: SumNode, value: Expression): Rewrite[] {
  const terms = sum.terms.flatMap(getTerms);
  const distributedTerms = terms.flatMap((term) => getTerms(addExpressions(term)));
  if (distributedTerms.length > terms.length)
    return [createRewrite('useDistributiveLaw', createSum(...distributedTerms))];
  if (terms.some((term) => equalsNumber(term, 0)) && terms.length === getTerms(value).length + 1)
    return [createRewrite('dropZeroTerm', value)];
  return [
    createRewrite(isNumericConstant(sum) && containsConstant(sum, 'i') ? 'groupComplexParts' : 'addLikeTerms', value),
  ];
}

/** Writes solutions as textbooks do. The results are not in normal form. */
import { isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { gatherOverDenominator } from '@/engine/algebra/forms/display-layout';
import type { Answer, DerivationStep } from '@/engine/derivation/types';
import { createPower, createProduct, createRational, markChanged, NEGATIVE_ONE } from '@/engine/expression/create';
import {
  containsConstant,
  getFactors,
  hasNegativeCoefficient,
  isStructurallyPositive,
} from '@/engine/expression/inspect';
import { splitRationalPower } from '@/engine/expression/split';
import { replaceOutermost } from '@/engine/expression/substitute';
import { containsNode, mapChildren } from '@/engine/expression/traverse';
import type { Expression, ProductNode, SumNode } from '@/engine/expression/types';
import { containsVariable } from '@/engine/expression/variables';

function getRadicalIndex(factor: Expression): bigint {
  return splitRationalPower(factor).exponent.d;
}

/** Writes `sqrt(A)/sqrt(pi)` as `sqrt(A/pi)`, which holds when at most one radicand can be negative. */
function joinRadicals(product: ProductNode): Expression {
  const radicals = product.factors.filter((factor) => getRadicalIndex(factor) > 1n);
  const powers = radicals.map(splitRationalPower);
  const signedPowers = powers.filter(({ base }) => !isStructurallyPositive(base));
  if (powers.length < 2 || signedPowers.length > 1 || signedPowers.some(({ exponent }) => exponent.lt(0)))
    return product;
  const rootExponent = createRational(1, powers[0].exponent.d);
  if (!powers.every(({ exponent }) => exponent.abs().equals(rootExponent.value))) return product;
  const radicand = createProduct(
    ...powers.map(({ base, exponent }) => (exponent.gt(0) ? base : createPower(base, NEGATIVE_ONE))),
  );
  const factors = product.factors.filter((factor) => !radicals.slice(1).includes(factor));
  return {
    ...product,
    factors: factors.map((factor) => (factor === radicals[0] ? createPower(radicand, rootExponent) : factor)),
  };
}

function sortTerms(sum: SumNode, getRank: (term: Expression) => number): Expression {
  return { ...sum, terms: [...sum.terms].sort((left, right) => getRank(left) - getRank(right)) };
}

/** Gives `pi-asin(a)+2*pi*n`, `(-1+sqrt(5))/2` and `-b+sqrt(b^2-4*a*c)`. */
export function arrangeSolutionValue(value: Expression, integerName: string): Expression {
  if (value.isChanged) return markChanged(arrangeSolutionValue({ ...value, isChanged: undefined }, integerName));
  const isGathered =
    isRadicalNumber(value) && !containsConstant(value, 'i') && !containsNode(value, (node) => node.isChanged === true);
  const node = mapChildren(isGathered ? gatherOverDenominator(value) : value, (child) =>
    arrangeSolutionValue(child, integerName),
  );
  if (node.kind === 'product') return joinRadicals(node);
  if (node.kind !== 'sum' || containsConstant(node, 'i')) return node;
  if (containsVariable(node, integerName))
    return sortTerms(node, (term) => (containsVariable(term, integerName) ? 2 : Number(hasNegativeCoefficient(term))));
  return sortTerms(node, (term) => Number(getFactors(term).some((factor) => getRadicalIndex(factor) === 2n)));
}

/** Arranges the right side of each relation in `line` that states a value or a family. */
function arrangeLine(line: Expression, integerName: string): Expression {
  return replaceOutermost(line, (node) => {
    const isSolvedForm =
      node.kind === 'relation' &&
      (node.left.kind === 'symbol' || isRadicalNumber(node.right) || containsVariable(node.right, integerName));
    return isSolvedForm ? { ...node, right: arrangeSolutionValue(node.right, integerName) } : null;
  });
}

export function arrangeStepsForDisplay(steps: readonly DerivationStep[], integerName: string): DerivationStep[] {
  const arrangeForDisplay = (expression: Expression) => arrangeLine(expression, integerName);
  return steps.map(({ ruleId, parameters, line, substeps }) => ({
    ruleId,
    parameters: Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [
        name,
        typeof value === 'object' ? arrangeForDisplay(value) : value,
      ]),
    ),
    line: line.map((part) => (typeof part === 'object' && 'kind' in part ? arrangeForDisplay(part) : part)),
    substeps: arrangeStepsForDisplay(substeps, integerName),
  }));
}

export function arrangeAnswerForDisplay(answer: Answer, integerName: string): Answer {
  const arrangeForDisplay = (value: Expression) => arrangeSolutionValue(value, integerName);
  if (answer.kind === 'solutions')
    return {
      ...answer,
      solutions: answer.solutions.map((solution) => ({ ...solution, values: solution.values.map(arrangeForDisplay) })),
    };
  if (answer.kind !== 'intervals') return answer;
  const intervals = answer.intervals.map((interval) => ({
    ...interval,
    lowerBound: arrangeForDisplay(interval.lowerBound),
    upperBound: arrangeForDisplay(interval.upperBound),
  }));
  return { ...answer, intervals };
}

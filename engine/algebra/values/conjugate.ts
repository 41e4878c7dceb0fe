/** Multipliers that remove radicals and `i` from a sum. */
import { listPairs } from '@/engine/expression/arrays';
import { createDifference, createPower, createProduct, createSum, TWO } from '@/engine/expression/create';
import { containsConstant, equalsNumber, getFactors, isConstantNamed } from '@/engine/expression/inspect';
import { negateExpression } from '@/engine/expression/normal-form';
import { factorByTrialDivision } from '@/engine/expression/rational-powers';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';

import { isRadical, isRadicalNumber } from '../expression-kinds';

import type { Evaluator } from './types';

const MAX_CONJUGATION_COUNT = 4;
const MAX_DENOMINATOR_NODE_COUNT = 60;

/** Returns a test for the factors that change sign when one radical of `sum` does, or null when it has no radical. */
function findRadicalTest(sum: SumNode): ((factor: Expression) => boolean) | null {
  const factors = sum.terms.flatMap(getFactors);
  if (factors.some((factor) => isConstantNamed(factor, 'i'))) return (factor) => isConstantNamed(factor, 'i');
  const [radical] = factors
    .filter(isRadical)
    .filter(({ exponent }) => exponent.value.d % 2n === 0n)
    .sort(
      (left, right) => countNodes(right) - countNodes(left) || Number(right.exponent.value.d - left.exponent.value.d),
    );
  if (radical === undefined) return null;
  if (radical.base.kind !== 'number' || radical.base.value.n === 1n) return (factor) => areIdentical(factor, radical);
  const [prime] = factorByTrialDivision(radical.base.value.n).keys();
  return (factor) =>
    isRadical(factor) &&
    areIdentical(factor.exponent, radical.exponent) &&
    factor.base.kind === 'number' &&
    factor.base.value.n % prime === 0n;
}

/** Negates the terms of `sum` that hold `i`, or else one of its even roots. Returns null when it has neither. */
export function findConjugate(sum: SumNode): Expression | null {
  const changesSign = findRadicalTest(sum);
  if (changesSign === null) return null;
  const terms = sum.terms.map((term) => (getFactors(term).some(changesSign) ? negateExpression(term) : term));
  // A textbook keeps the sign of the first term: the conjugate of sqrt(3)-1 is sqrt(3)+1.
  return createSum(...(terms[0] === sum.terms[0] ? terms : terms.map(negateExpression)));
}

/** Applies (a+b+c)*(a^2+b^2+c^2-a*b-a*c-b*c) = a^3+b^3+c^3-3*a*b*c. */
function findCubicCofactor({ terms }: SumNode, evaluate: Evaluator): Expression | null {
  if (terms.length > 3) return null;
  const crossProducts = listPairs(terms).map((pair) => createProduct(...pair));
  return evaluate(
    createDifference(createSum(...terms.map((term) => createPower(term, TWO))), createSum(...crossProducts)),
  );
}

/** Returns the multiplier whose `product` with `denominator` is real and no sum of radicals, or null. */
export function findRationalizingFactor(
  denominator: SumNode,
  evaluate: Evaluator,
): { multiplier: Expression; product: Expression } | null {
  const multipliers: Expression[] = [];
  let product: Expression = denominator;
  while (product.kind === 'sum' && (isRadicalNumber(product) || containsConstant(product, 'i'))) {
    if (multipliers.length === MAX_CONJUGATION_COUNT || countNodes(product) > MAX_DENOMINATOR_NODE_COUNT) return null;
    const multiplier: Expression | null = findConjugate(product) ?? findCubicCofactor(product, evaluate);
    if (multiplier === null) return null;
    multipliers.push(multiplier);
    product = evaluate(createProduct(product, multiplier));
  }
  // A zero product may come from a zero multiplier, so it does not prove that the denominator is zero.
  return multipliers.length === 0 || equalsNumber(product, 0)
    ? null
    : { multiplier: createProduct(...multipliers), product };
}

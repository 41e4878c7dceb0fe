/** Roots of sums that are sums of simpler roots, such as sqrt(3+2*sqrt(2)) = 1+sqrt(2). */
import {
  createDifference,
  createNumber,
  createPower,
  createQuotient,
  createRational,
  createSum,
  createSymbol,
  ONE,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { containsConstant, getTerms } from '@/engine/expression/inspect';
import {
  addExpressions,
  divideExpressions,
  multiplyExpressions,
  negateExpression,
  raiseToPower,
  subtractExpressions,
  takeSquareRoot,
} from '@/engine/expression/normal-form';
import { containsNode } from '@/engine/expression/traverse';
import type { Expression, SumNode } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

import { isNestedRadical } from '../expression-kinds';
import { expandExpression } from '../polynomial/expand';
import { findRationalZeros } from '../polynomial/factor';

import { findConjugate } from './conjugate';
import type { Evaluator } from './types';

const MAX_RADICAND_TERM_COUNT = 4;

/** Applies sqrt(u+v) = sqrt((u+d)/2) ± sqrt((u-d)/2), with d = sqrt(u^2-v^2), to a positive sum of radicals. */
export function denestSquareRoot(radicand: SumNode, evaluate: Evaluator): Expression | null {
  if (radicand.terms.length > MAX_RADICAND_TERM_COUNT || containsNode(radicand, isNestedRadical)) return null;
  const conjugate = findConjugate(radicand);
  if (conjugate === null) return null;
  const firstPart = evaluate(createQuotient(createSum(radicand, conjugate), TWO));
  const secondPart = subtractExpressions(radicand, firstPart);
  const norm = evaluate(createDifference(createPower(firstPart, TWO), createPower(secondPart, TWO)));

  // Each radicand below has fewer terms than `radicand`, so the recursion through `evaluate` ends.
  function takeSimplerRoot(value: Expression): Expression | null {
    if (getTerms(value).length >= radicand.terms.length) return null;
    const root = evaluate(takeSquareRoot(value));
    return containsNode(root, isNestedRadical) ? null : root;
  }

  const isFirstLarger = computeSign(norm) === 1;
  const [largerPart, smallerPart] = isFirstLarger ? [firstPart, secondPart] : [secondPart, firstPart];
  const normRoot = takeSimplerRoot(isFirstLarger ? norm : negateExpression(norm));
  if (normRoot === null) return null;
  const largerRoot = takeSimplerRoot(evaluate(createQuotient(createSum(largerPart, normRoot), TWO)));
  const smallerRoot = takeSimplerRoot(evaluate(createQuotient(createDifference(largerPart, normRoot), TWO)));
  if (largerRoot === null || smallerRoot === null) return null;
  const sign = computeSign(smallerPart);
  return sign === null ? null : addExpressions(largerRoot, multiplyExpressions(createNumber(sign), smallerRoot));
}

/** Returns term `index` of the sequence t(k+1) = trace*t(k)-norm*t(k-1) that starts with `initialTerms`. */
function computeLucasTerm(
  initialTerms: readonly Expression[],
  { trace, norm }: Record<'trace' | 'norm', Expression>,
  index: bigint,
): Expression {
  let [term, nextTerm] = initialTerms;
  for (let count = 0n; count < index; count += 1n) {
    const difference = subtractExpressions(multiplyExpressions(trace, nextTerm), multiplyExpressions(norm, term));
    [term, nextTerm] = [nextTerm, expandExpression(difference)];
  }
  return term;
}

/**
 * Finds the odd root of a+v, for rational `a` and `v^2`, as s/2+v/U. The root and its conjugate have the product
 * root(a^2-v^2) and the sum `s`, and their Lucas sequences reach V = 2*a and U at `index`.
 */
export function denestOddRoot(radicand: SumNode, index: bigint): Expression | null {
  const rationalPart = radicand.terms.find((term) => term.kind === 'number');
  const isComplex = containsConstant(radicand, 'i');
  if (radicand.terms.length !== 2 || rationalPart === undefined || (isComplex && index !== 3n)) return null;
  const radicalPart = subtractExpressions(radicand, rationalPart);
  const radicandNorm = subtractExpressions(raiseToPower(rationalPart, TWO), raiseToPower(radicalPart, TWO));
  const norm = raiseToPower(radicandNorm, createRational(1, index));
  if (norm.kind !== 'number') return null;

  const unknown = createSymbol('s');
  const powerSum = computeLucasTerm([TWO, unknown], { trace: unknown, norm }, index);
  const zeros = findRationalZeros(subtractExpressions(powerSum, multiplyExpressions(TWO, rationalPart)), unknown.name);
  // Of the three complex cube roots, only the principal one has an angle below 60°, where s exceeds sqrt(norm).
  const zero = zeros.find((candidate) => !isComplex || (candidate.gt(0) && candidate.mul(candidate).gt(norm.value)));
  if (zero === undefined) return null;
  const trace = createNumber(zero);
  const divisor = computeLucasTerm([ZERO, ONE], { trace, norm }, index);
  return addExpressions(divideExpressions(trace, TWO), divideExpressions(radicalPart, divisor));
}

/** Roots of sums that are sums of simpler roots, such as sqrt(3+2*sqrt(2)) = 1+sqrt(2). */
import { buildPolynomial } from '@/engine/cas/coefficients';
import {
  createDifference,
  createNumber,
  createPower,
  createQuotient,
  createRational,
  createSum,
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

import { findRationalZeros } from '../polynomial';

import { findConjugate, isRadical } from './conjugate';
import type { Evaluator } from './types';

const MAX_RADICAND_TERM_COUNT = 4;

export function isNestedRadical(expression: Expression): boolean {
  return isRadical(expression) && expression.base.kind === 'sum';
}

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

/**
 * Finds the principal cube root of a+v, for a rational `a` and `v^2`, in the form s/2+v/(s^2-n). Here n^3 = a^2-v^2,
 * and `s` is a rational root of s^3-3*n*s-2*a.
 */
export function denestCubeRoot(radicand: SumNode): Expression | null {
  const rationalPart = radicand.terms.find((term) => term.kind === 'number');
  if (radicand.terms.length !== 2 || rationalPart === undefined) return null;
  const radicalPart = subtractExpressions(radicand, rationalPart);
  const norm = subtractExpressions(raiseToPower(rationalPart, TWO), raiseToPower(radicalPart, TWO));
  const rootNorm = raiseToPower(norm, createRational(1, 3));
  if (rootNorm.kind !== 'number') return null;

  const cubic = buildPolynomial(
    [createNumber(rationalPart.value.mul(-2)), createNumber(rootNorm.value.mul(-3)), ZERO, ONE],
    's',
  );
  // Of the three complex cube roots, only the principal one has an angle below 60°, where s exceeds sqrt(n).
  const trace = findRationalZeros(cubic, 's').find(
    (zero) => !containsConstant(radicand, 'i') || (zero.gt(0) && zero.mul(zero).gt(rootNorm.value)),
  );
  if (trace === undefined) return null;
  return addExpressions(
    createNumber(trace.div(2)),
    divideExpressions(radicalPart, createNumber(trace.mul(trace).sub(rootNorm.value))),
  );
}

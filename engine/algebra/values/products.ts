/** Known values of products that the normal form leaves as they are. */
import { createCall, createNumber, createPower, createProduct, INFINITY } from '@/engine/expression/create';
import { containsConstant, getInfinitySign, isConstantNamed } from '@/engine/expression/inspect';
import { addExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { areIdentical } from '@/engine/expression/traverse';
import type { Expression, ProductNode } from '@/engine/expression/types';
import { computeSign } from '@/engine/numeric/sign';

import { createPolarProduct, type PolarForm, readPolarForm } from '../complex-parts';
import { isNestedRadical, isNumericConstant, isRadical, isRadicalNumber } from '../expression-kinds';
import { readPowerOfSum } from '../polynomial/distribute';
import { expandExpression } from '../polynomial/expand';
import { estimateExpansionSize } from '../polynomial/expansion-size';
import { createRewrite, type Rewrite } from '../steps/rewrite';
import { getPiCoefficient } from '../trigonometry/special-angles';

import type { Evaluator } from './types';

const MAX_TERM_COUNT = 400;

function replaceFactors(product: ProductNode, factors: readonly Expression[], replacement: Expression): Expression {
  return createProduct(replacement, ...product.factors.filter((factor) => !factors.includes(factor)));
}

/** Multiplies one factor at a time, so that like terms are collected before their count grows. */
function multiplyOut(factors: readonly Expression[]): Expression {
  return factors.reduce((product, factor) => expandExpression(multiplyExpressions(product, factor)));
}

function rewriteInfiniteProduct(product: ProductNode): Rewrite | null {
  const finiteFactors = product.factors.filter((factor) => !isConstantNamed(factor, 'inf'));
  if (finiteFactors.length === product.factors.length || !finiteFactors.every(isNumericConstant)) return null;
  if (getInfinitySign(product) !== 0) return null;
  const sign = computeSign(createProduct(...finiteFactors));
  return sign === null ? null : createRewrite('useKnownValue', multiplyExpressions(createNumber(sign), INFINITY));
}

function rewriteProductOfSums(product: ProductNode): Rewrite | null {
  // A power of a sum that is still here is transcendental or too large to multiply out.
  const candidates = product.factors.filter((factor) => factor.kind === 'sum' || readPowerOfSum(factor) === null);
  const isComplexNumber =
    isNumericConstant(product) && candidates.some((factor) => factor.kind === 'sum' && containsConstant(factor, 'i'));
  const factors = isComplexNumber ? candidates : candidates.filter(isRadicalNumber);
  const sumCount = factors.filter((factor) => factor.kind === 'sum').length;
  // A single bracket stays beside other factors, as in (1+sqrt(5))*x/2.
  if (sumCount < (factors.length === product.factors.length ? 1 : 2)) return null;
  if (estimateExpansionSize(createProduct(...factors)).termCount > MAX_TERM_COUNT) return null;
  return createRewrite('multiplyOutBrackets', replaceFactors(product, factors, multiplyOut(factors)));
}

/** Applies root(a)*root(b) = root(a*b) where a radicand is a sum, so that each term has one nested radical. */
function rewriteProductOfRadicals(product: ProductNode): Rewrite | null {
  const radicals = product.factors
    .filter(isRadical)
    .filter((radical) => isRadicalNumber(radical) && !containsConstant(radical, 'i'));
  const exponent = radicals.find(isNestedRadical)?.exponent;
  if (exponent === undefined) return null;
  const likeRadicals = radicals.filter((radical) => areIdentical(radical.exponent, exponent));
  if (likeRadicals.length < 2) return null;
  const radical = createPower(multiplyOut(likeRadicals.map(({ base }) => base)), exponent);
  return createRewrite('multiplyRadicands', replaceFactors(product, likeRadicals, radical));
}

function findPolarForm(factor: Expression, evaluate: Evaluator): PolarForm | null {
  if (!isRadicalNumber(factor)) return readPolarForm(factor);
  const angle = evaluate(createCall('arg', factor));
  return getPiCoefficient(angle) === null ? null : { scale: evaluate(createCall('abs', factor)), angle };
}

/** Multiplies the moduli and adds the angles of complex constants, of which one has no form in radicals. */
export function rewritePolarProduct(product: ProductNode, evaluate: Evaluator): Rewrite | null {
  const factors = product.factors.filter(
    (factor) => factor.kind === 'sum' && isNumericConstant(factor) && containsConstant(factor, 'i'),
  );
  if (factors.length < 2 || factors.every(isRadicalNumber)) return null;
  const forms = factors.map((factor) => findPolarForm(factor, evaluate)).filter((form) => form !== null);
  if (forms.length < factors.length) return null;
  const scale = evaluate(createProduct(...forms.map((form) => form.scale)));
  const angle = addExpressions(...forms.map((form) => form.angle));
  return createRewrite('multiplyPolarForms', replaceFactors(product, factors, createPolarProduct(scale, angle)));
}

export function rewriteProduct(product: ProductNode, evaluate: Evaluator): Rewrite | null {
  return (
    rewriteInfiniteProduct(product) ??
    rewritePolarProduct(product, evaluate) ??
    rewriteProductOfSums(product) ??
    rewriteProductOfRadicals(product)
  );
}

/** The laws of radicals and absolute values in real unknowns. Each holds wherever the original is real. */
import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  ONE,
  TWO,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInteger,
  isCallTo,
  splitPower,
} from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { findRationalRoot } from '@/engine/expression/rational';
import { areIdentical, containsNode, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, NumberNode } from '@/engine/expression/types';

import { factorOutCommonFactor } from '../common-factor';
import { isDivisor, isNumericConstant, isRadical, type RadicalNode } from '../expression-kinds';
import { isLogarithm } from '../logarithms';
import { mapSumFactors } from '../product-form';
import { findConjugate } from '../values/conjugate';
import { evaluateKnownValues } from '../values/known-values';

import { applyIdentity } from './identity';
import { combineIfSmall, expandIfSmall, factorIfSmall, shortenFraction } from './rational-forms';

function isSymbolicRadical(node: Expression): node is RadicalNode {
  return isRadical(node) && !isNumericConstant(node) && !containsConstant(node, 'i');
}

/** Takes perfect powers out of a radical: sqrt(x^2*y) is abs(x)*sqrt(y), and cbrt(x^4*y) is x*cbrt(x*y). */
function extractPerfectPowers(node: Expression): Expression | null {
  if (!isSymbolicRadical(node)) return null;
  const index = node.exponent.value.d;
  const outerFactors: Expression[] = [];
  const innerFactors: Expression[] = [];
  for (const factor of getFactors(factorIfSmall(node.base))) {
    const { base, exponent } = splitPower(factor);
    const outerExponent = (getInteger(exponent) ?? 0n) / index;
    const root =
      factor.kind === 'number' ? findCoefficientRoot(factor, index) : raiseToPower(base, createNumber(outerExponent));
    if (!equalsNumber(root, 1))
      outerFactors.push(index % 2n === 0n ? evaluateKnownValues(createCall('abs', root)) : root);
    innerFactors.push(factor, raiseToPower(root, createNumber(-index)));
  }
  if (outerFactors.length === 0) return null;
  return multiplyExpressions(
    raiseToPower(multiplyExpressions(...outerFactors), createNumber(node.exponent.value.mul(index))),
    raiseToPower(shortenFraction(multiplyExpressions(...innerFactors)), node.exponent),
  );
}

/** Returns the rational root of `coefficient`, or else 1. The sign goes with an odd root. */
function findCoefficientRoot({ value }: NumberNode, index: bigint): Expression {
  const magnitude = findRationalRoot(value.abs(), index) ?? ONE.value;
  return createNumber(index % 2n === 0n ? magnitude : magnitude.mul(value.s));
}

/** Applies abs(u) = u where an even root or a logarithm of `u` restricts the domain to u ≥ 0. */
function removeRedundantAbsoluteValues(derivation: Derivation): Derivation {
  const nonNegativeValues = listSubexpressions(derivation.result).flatMap((node) => {
    if (isSymbolicRadical(node) && node.exponent.value.d % 2n === 0n) return node.base;
    return isLogarithm(node) && !containsConstant(node, 'i') ? node.args[0] : [];
  });
  return applyIdentity(derivation, 'useDomainSign', (node) =>
    isCallTo(node, 'abs') && nonNegativeValues.some((value) => areIdentical(value, node.args[0])) ? node.args[0] : null,
  );
}

export function simplifyRadicands(derivation: Derivation): Derivation {
  return removeRedundantAbsoluteValues(applyIdentity(derivation, 'simplifyRadical', extractPerfectPowers));
}

/** Applies root(a)*root(b) = root(a*b). */
function mergeRadicals(node: Expression): Expression | null {
  const factors = getFactors(node);
  const radicals = factors.filter(isSymbolicRadical);
  if (radicals.length < 2) return null;
  const index = radicals[0].exponent.value.d;
  const likeRadicals = radicals.filter(({ exponent }) => exponent.value.d === index);
  const powers = likeRadicals.map(({ base, exponent }) => raiseToPower(base, createNumber(exponent.value.mul(index))));
  const radicand = shortenFraction(combineIfSmall(multiplyExpressions(...powers)));
  const otherFactors = factors.filter((factor) => likeRadicals.every((radical) => radical !== factor));
  return createProduct(...otherFactors, createPower(radicand, createRational(1, index)));
}

/** Applies abs(a)*abs(b) = abs(a*b). */
function mergeAbsoluteValues(node: Expression): Expression | null {
  const innerFactors: Expression[] = [];
  const otherFactors: Expression[] = [];
  for (const factor of getFactors(node)) {
    const { base, exponent } = splitPower(factor);
    if (isCallTo(base, 'abs') && getInteger(exponent) !== null) innerFactors.push(raiseToPower(base.args[0], exponent));
    else otherFactors.push(factor);
  }
  if (innerFactors.length < 2) return null;
  return createProduct(
    ...otherFactors,
    createCall('abs', shortenFraction(combineIfSmall(multiplyExpressions(...innerFactors)))),
  );
}

/** Gives abs(2-2*x) and abs(x-1) the same argument. */
function normalizeAbsoluteValue(node: Expression): Expression | null {
  return isCallTo(node, 'abs') ? evaluateKnownValues(createCall('abs', factorOutCommonFactor(node.args[0]))) : null;
}

function rationalizeDenominator(node: Expression): Expression | null {
  if (!isDivisor(node) || node.base.kind !== 'sum' || node.base.terms.length > 2) return null;
  const conjugate = findConjugate(node.base);
  if (conjugate === null) return null;
  const product = expandIfSmall(evaluateKnownValues(createProduct(node.base, conjugate)));
  // A product with an unknown could vanish where the denominator does not, which would narrow the domain.
  return product.kind === 'number' && !equalsNumber(product, 0) ? createQuotient(conjugate, product) : null;
}

/** Applies cos(a)+1 = 2*cos(a/2)^2 and cos(a)-1 = -2*sin(a/2)^2 under a radical. */
function writeRadicandWithHalfAngle(node: Expression): Expression | null {
  if (!isSymbolicRadical(node) || !containsNode(node, (part) => isCallTo(part, 'cos'))) return null;
  const radicand = mapSumFactors(factorOutCommonFactor(node.base), (sum) => {
    const [cosine, constant] = sum.terms;
    if (
      sum.terms.length > 2 ||
      !isCallTo(cosine, 'cos') ||
      constant.kind !== 'number' ||
      !constant.value.abs().equals(1)
    )
      return sum;
    const sinusoid = createCall(equalsNumber(constant, 1) ? 'cos' : 'sin', divideExpressions(cosine.args[0], TWO));
    return multiplyExpressions(TWO, constant, raiseToPower(sinusoid, TWO));
  });
  return createPower(radicand, node.exponent);
}

export function listRadicalForms(derivation: Derivation): Derivation[] {
  if (!containsNode(derivation.result, (node) => isSymbolicRadical(node) || isCallTo(node, 'abs'))) return [];
  const extracted = simplifyRadicands(derivation);
  return [
    extracted,
    simplifyRadicands(applyIdentity(derivation, 'multiplyRadicands', mergeRadicals)),
    applyIdentity(extracted, 'mergeAbsoluteValues', mergeAbsoluteValues),
    applyIdentity(extracted, 'mergeAbsoluteValues', normalizeAbsoluteValue),
    applyIdentity(derivation, 'useHalfAngle', writeRadicandWithHalfAngle),
    applyIdentity(derivation, 'useDenominatorConjugate', rationalizeDenominator),
  ];
}

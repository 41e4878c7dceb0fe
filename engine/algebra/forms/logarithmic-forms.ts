/** The logarithm laws. Each holds wherever the original logarithms are real. */
import type Fraction from 'fraction.js';

import type { Derivation } from '@/engine/derivation/types';
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '@/engine/expression/create';
import { containsConstant, getFactors, isCallTo, splitCoefficient, splitPower } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions } from '@/engine/expression/normal-form';
import { getStructuralKey, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';

import { getRationalContent } from '../common-factor';
import { createLogarithm, getLogarithmBase, isLogarithm } from '../logarithms';
import { isNonNegative } from '../non-negative';
import { listPrimePowers } from '../perfect-power';
import { writeWithLogarithm } from '../values/inverse-trigonometry';
import { evaluateKnownValues } from '../values/known-values';

import { measureComplexity, selectSimplest } from './complexity';
import { applyIdentity } from './identity';
import { combineIfSmall, factorIfSmall, shortenFraction } from './rational-forms';

const MAX_EXPONENT = 100n;

function keepsSign(exponent: Expression): boolean {
  return exponent.kind !== 'number' || exponent.value.n % 2n === 1n;
}

function isEvenRoot(exponent: Expression): boolean {
  return exponent.kind === 'number' && exponent.value.d % 2n === 0n;
}

/** Returns the raw product of the irreducible and the prime factors of `argument`. */
function factorCompletely(argument: Expression): Expression {
  const factors = getFactors(factorIfSmall(argument)).flatMap((factor) => {
    const { base, exponent } = splitPower(factor);
    if (base.kind !== 'number' || base.value.lte(0)) return factor;
    return listPrimePowers(base.value).map((power) =>
      createPower(power.base, multiplyExpressions(power.exponent, exponent)),
    );
  });
  return createProduct(...factors);
}

/** Writes the logarithm of the positive `product` as a sum. A factor of unknown sign goes inside `abs`. */
function expandLogarithmOfProduct(product: Expression, logarithmBase: Expression): Expression {
  const powers = getFactors(product).map(splitPower);
  const signedPowers = powers.filter(({ base, exponent }) => !isEvenRoot(exponent) && !isNonNegative(base));
  // When only one factor can be negative, the domain of the logarithm makes it positive.
  const signDecidingPowers = signedPowers.filter(({ exponent }) => keepsSign(exponent));
  return addExpressions(
    ...powers.map((power) => {
      const isPositive =
        !signedPowers.includes(power) || (signDecidingPowers.length === 1 && signDecidingPowers[0] === power);
      const logarithm = createLogarithm(isPositive ? power.base : createCall('abs', power.base), logarithmBase);
      return multiplyExpressions(power.exponent, evaluateKnownValues(logarithm));
    }),
  );
}

/** `writeAsProduct` decides how far each argument is factored first. */
export function expandLogarithms(
  derivation: Derivation,
  writeAsProduct: (argument: Expression) => Expression,
): Derivation {
  const expanded = applyIdentity(derivation, 'expandLogarithms', (node) => {
    if (!isLogarithm(node) || containsConstant(node, 'i')) return null;
    const expansion = expandLogarithmOfProduct(writeAsProduct(node.args[0]), getLogarithmBase(node));
    return isLogarithm(expansion) ? null : expansion;
  });
  return expanded === derivation ? derivation : expandLogarithms(expanded, (argument) => argument);
}

interface LogarithmTerm {
  readonly term: Expression;
  readonly coefficient: Fraction;
  readonly argument: Expression;
}

/** Groups the terms `coefficient*cofactor*log(argument,base)` that share their cofactor and base. */
function groupLogarithmTerms(terms: readonly Expression[]) {
  const groups = new Map<string, { cofactor: Expression; base: Expression; members: LogarithmTerm[] }>();
  for (const term of terms) {
    const logarithm = getFactors(term).find(isLogarithm);
    if (logarithm === undefined || containsConstant(logarithm, 'i')) continue;
    const { coefficient, rest: cofactor } = splitCoefficient(divideExpressions(term, logarithm));
    const base = getLogarithmBase(logarithm);
    const key = getStructuralKey(createPower(cofactor, base));
    const group = groups.get(key) ?? { cofactor, base, members: [] };
    group.members.push({ term, coefficient, argument: logarithm.args[0] });
    groups.set(key, group);
  }
  return [...groups.values()].filter(({ members }) => members.length > 1);
}

/** Decides from the raw `powers` and their simplified `product` whether their logarithms become one. */
type CombinationTest = (powers: readonly Expression[], product: Expression) => boolean;

export function combineLogarithms(derivation: Derivation, shouldCombine: CombinationTest): Derivation {
  const products = new Map<string, Expression>();
  const combined = applyIdentity(derivation, 'condenseLogarithms', (node) => {
    if (node.kind !== 'sum') return null;
    let { terms } = node;
    for (const { cofactor, base, members } of groupLogarithmTerms(node.terms)) {
      const memberTerms = members.map(({ term }) => term);
      const content = getRationalContent(memberTerms).mul(
        members.some(({ coefficient }) => coefficient.gt(0)) ? 1 : -1,
      );
      if (members.some(({ coefficient }) => coefficient.div(content).n > MAX_EXPONENT)) continue;
      const powers = members.map(({ coefficient, argument }) =>
        coefficient.equals(content) ? argument : createPower(argument, createNumber(coefficient.div(content))),
      );
      const product = evaluateKnownValues(createProduct(...powers));
      const simplifiedProduct = selectSimplest([
        product,
        evaluateKnownValues(shortenFraction(combineIfSmall(product))),
      ]);
      if (!shouldCombine(powers, simplifiedProduct)) continue;
      products.set(getStructuralKey(product), simplifiedProduct);
      const logarithm = multiplyExpressions(
        createNumber(content),
        cofactor,
        createLogarithm(product.kind === 'number' ? product : createProduct(...powers), base),
      );
      terms = [logarithm, ...terms.filter((term) => !memberTerms.includes(term))];
    }
    return terms === node.terms ? null : createSum(...terms);
  });
  return applyIdentity(combined, 'simplify', (node) => {
    if (!isLogarithm(node)) return null;
    const product = products.get(getStructuralKey(node.args[0]));
    return product === undefined ? null : createLogarithm(product, getLogarithmBase(node));
  });
}

/** An antiderivative such as 2*ln(x)-3*ln(x+1) stays a sum; logarithms combine when their arguments then simplify. */
function doesProductSimplify(powers: readonly Expression[], product: Expression): boolean {
  return (
    measureComplexity(product) < measureComplexity(createProduct(...powers.map((power) => splitPower(power).base)))
  );
}

export function listLogarithmicForms(derivation: Derivation): Derivation[] {
  const nodes = listSubexpressions(derivation.result);
  const logarithms = nodes.filter(isLogarithm);
  const hasInverseHyperbolic = nodes.some((node) => isCallTo(node, 'asinh', 'acosh', 'atanh'));
  if (logarithms.length < (hasInverseHyperbolic ? 1 : 2)) return [];

  const withLogarithms = applyIdentity(derivation, 'useLogarithmicForm', (node) =>
    isCallTo(node, 'asinh', 'acosh', 'atanh') && !containsConstant(node, 'i') ? writeWithLogarithm(node) : null,
  );
  const withOneBase = applyIdentity(withLogarithms, 'changeLogarithmBase', (node) =>
    isCallTo(node, 'log') ? createQuotient(createCall('ln', node.args[0]), createCall('ln', node.args[1])) : null,
  );
  return [
    combineLogarithms(derivation, doesProductSimplify),
    ...[...new Set([withLogarithms, withOneBase])].map((candidate) => expandLogarithms(candidate, factorCompletely)),
  ];
}

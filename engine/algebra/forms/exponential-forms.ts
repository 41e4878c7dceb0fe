/** The laws of exponents, for powers whose exponent is not rational. */
import { replaceGenerators } from '@/engine/cas/generators';
import type { Derivation } from '@/engine/derivation/types';
import { createNumber, createPower, createProduct } from '@/engine/expression/create';
import { containsConstant, getFactors, getTerms, splitCoefficient } from '@/engine/expression/inspect';
import { addExpressions, divideExpressions, multiplyExpressions, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, countNodes, listSubexpressions } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode } from '@/engine/expression/types';

import { getRationalContent } from '../common-factor';
import { createLogarithm, getLogarithmBase, isLogarithm } from '../logarithms';
import { isNonNegative } from '../non-negative';
import { listPrimePowers } from '../perfect-power';
import { applyRule } from '../steps/derivation';
import { isHyperbolicCall, writeWithExponentials } from '../trigonometry/ratios';
import { evaluateKnownValues } from '../values/known-values';

import { applyIdentity } from './identity';
import { combineIfSmall } from './rational-forms';

const MAX_HYPERBOLIC_NODE_COUNT = 40;

function hasNonRationalExponent(node: Expression): node is PowerNode {
  return node.kind === 'power' && node.exponent.kind !== 'number';
}

function hasPositiveRationalBase(node: Expression): node is PowerNode & { base: NumberNode } {
  return hasNonRationalExponent(node) && node.base.kind === 'number' && node.base.value.gt(0);
}

/** Applies (a*b)^x = a^x*b^x to the prime factors of a rational base and to the non-negative factors of another. */
function splitBase(node: Expression): Expression | null {
  if (!hasNonRationalExponent(node)) return null;
  const factors = getFactors(node.base);
  const powers = factors
    .filter(isNonNegative)
    .flatMap((factor) =>
      factor.kind === 'number' && factor.value.gt(0)
        ? listPrimePowers(factor.value).map(({ base, exponent }) =>
            createPower(base, addExpressions(multiplyExpressions(exponent, node.exponent))),
          )
        : createPower(factor, node.exponent),
    );
  const otherFactors = factors.filter((factor) => !isNonNegative(factor));
  const product = createProduct(
    ...powers,
    ...(otherFactors.length > 0 ? [createPower(createProduct(...otherFactors), node.exponent)] : []),
  );
  return areIdentical(product, node) ? null : product;
}

/** Applies a^(m*x)*b^(n*x) = (a^m*b^n)^x. */
function mergeBases(node: Expression): Expression | null {
  const factors = getFactors(node);
  const [firstPower, ...otherPowers] = factors.filter(hasPositiveRationalBase);
  if (otherPowers.length === 0) return null;
  const { rest } = splitCoefficient(firstPower.exponent);
  const powers = [
    firstPower,
    ...otherPowers.filter(({ exponent }) => areIdentical(splitCoefficient(exponent).rest, rest)),
  ];
  const sharedExponent = multiplyExpressions(
    createNumber(getRationalContent(powers.map(({ exponent }) => exponent))),
    rest,
  );
  const mergedBase = multiplyExpressions(
    ...powers.map(({ base, exponent }) => raiseToPower(base, divideExpressions(exponent, sharedExponent))),
  );
  const otherFactors = factors.filter((factor) => powers.every((power) => power !== factor));
  return multiplyExpressions(...otherFactors, raiseToPower(mergedBase, sharedExponent));
}

/** Applies a^n*a^x = a^(x+n) to a rational coefficient. */
function absorbCoefficient(node: Expression): Expression | null {
  const { coefficient, rest } = splitCoefficient(node);
  const power = getFactors(rest).find(hasPositiveRationalBase);
  if (power === undefined || coefficient.abs().equals(1)) return null;
  const exponent = evaluateKnownValues(createLogarithm(createNumber(coefficient.abs()), power.base));
  return exponent.kind === 'number'
    ? multiplyExpressions(createNumber(coefficient.s), rest, createPower(power.base, exponent))
    : null;
}

/** Applies b^(k*log(u,b)) = u^k. */
function cancelLogarithmInExponent(node: Expression): Expression | null {
  if (!hasNonRationalExponent(node) || containsConstant(node, 'i')) return null;
  const powers = getTerms(node.exponent).map((term) => {
    const logarithm = getFactors(term)
      .filter(isLogarithm)
      .find((factor) => areIdentical(getLogarithmBase(factor), node.base));
    return logarithm === undefined
      ? raiseToPower(node.base, term)
      : raiseToPower(logarithm.args[0], divideExpressions(term, logarithm));
  });
  const product = multiplyExpressions(...powers);
  return areIdentical(product, node) ? null : product;
}

/** Collects terms such as 2^(x+1)-2^x, whose exponents differ by an integer. */
function collectShiftedPowers(expression: Expression): Expression {
  const { expressions, restoreGenerators } = replaceGenerators([expression]);
  return evaluateKnownValues(restoreGenerators(combineIfSmall(expressions[0])));
}

export function listExponentialForms(derivation: Derivation): Derivation[] {
  const nodes = listSubexpressions(derivation.result);
  const exponentials = nodes.filter(hasNonRationalExponent);
  const candidates: Derivation[] = [];
  const hyperbolicCount = nodes.filter(isHyperbolicCall).length;
  if (
    hyperbolicCount > 0 &&
    hyperbolicCount + exponentials.length > 1 &&
    countNodes(derivation.result) <= MAX_HYPERBOLIC_NODE_COUNT
  )
    candidates.push(
      applyIdentity(derivation, 'useHyperbolicDefinition', (node) =>
        isHyperbolicCall(node) ? writeWithExponentials(node) : null,
      ),
    );
  if (exponentials.length === 0) return candidates;

  const withoutLogarithms = applyIdentity(derivation, 'cancelPowerAndLogarithm', cancelLogarithmInExponent);
  candidates.push(withoutLogarithms);
  if (exponentials.length > 1) {
    const withSplitBases = applyIdentity(withoutLogarithms, 'splitPowerBases', splitBase);
    const hasShiftedPower = exponentials.some(({ exponent }) => exponent.kind === 'sum');
    const collected = hasShiftedPower
      ? applyRule(withSplitBases, 'takeOutCommonFactor', collectShiftedPowers)
      : withSplitBases;
    candidates.push(applyIdentity(collected, 'mergePowerBases', mergeBases));
  }
  return [...candidates, applyIdentity(candidates[candidates.length - 1], 'addExponents', absorbCoefficient)];
}

/** The laws that a teacher applies to a raw constant before working out its operands. */
import { isDecimal } from '@/engine/algebra/expression-kinds';
import { listRawFactors, splitIntegerQuotient } from '@/engine/algebra/product-form';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import type { Evaluator } from '@/engine/algebra/values/types';
import { findFirstResult } from '@/engine/derivation/attempt';
import {
  createCall,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInteger,
  getTerms,
  isCallTo,
  splitPower,
} from '@/engine/expression/inspect';
import { multiplyExpressions } from '@/engine/expression/normal-form';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { hasFreeVariables } from '@/engine/expression/variables';

import { contractAngles } from './angles';
import { explainPercentageChange } from './decimals';
import { condenseLogarithmSum } from './logarithms';

function isInteger(node: Expression): boolean {
  return getInteger(node) !== null;
}

function readIntegerFraction(term: Expression): { numerator: Expression; denominator: Expression } | null {
  const { multipliers, divisors } = listRawFactors(term);
  const magnitudes = multipliers.filter((factor) => !equalsNumber(factor, -1));
  if (magnitudes.length !== 1 || magnitudes[0].kind !== 'number' || divisors.length > 1) return null;
  const value = multiplyExpressions(...multipliers);
  if (divisors.length === 0) return splitIntegerQuotient(value);
  return [value, ...divisors].every(isInteger) ? { numerator: value, denominator: divisors[0] } : null;
}

/** Adds 2/8+3/8 without reducing 2/8 first. */
function addLikeFractions(node: Expression): Rewrite[] | null {
  const fractions = getTerms(node).map(readIntegerFraction);
  if (fractions.length < 2 || !fractions.every((fraction) => fraction !== null)) return null;
  const [{ denominator }] = fractions;
  if ((getInteger(denominator) ?? 0n) < 2n || containsNode(node, isDecimal)) return null;
  if (!fractions.every((fraction) => areIdentical(fraction.denominator, denominator))) return null;
  const numerator = createSum(...fractions.map((fraction) => fraction.numerator));
  return [createRewrite('combineNumerators', createQuotient(numerator, denominator))];
}

/** Writes 2^10*2^5/2^12 as 2^(10+5-12). */
function mergeEqualBases(node: Expression): Rewrite[] | null {
  const { multipliers, divisors } = listRawFactors(node);
  const factors = [...multipliers, ...divisors];
  const { base } = splitPower(factors[0]);
  if (factors.filter((factor) => factor.kind === 'power').length < 2 || (getInteger(base) ?? 0n) < 2n) return null;
  if (!factors.every((factor) => areIdentical(splitPower(factor).base, base))) return null;
  const exponent = createSum(
    ...multipliers.map((factor) => splitPower(factor).exponent),
    ...divisors.map((factor) => createNegation(splitPower(factor).exponent)),
  );
  return [createRewrite(divisors.length === 0 ? 'addExponents' : 'subtractExponents', createPower(base, exponent))];
}

/** Combines irrational square roots whose product is rational, such as sqrt(2)*sqrt(8). */
function mergeSquareRoots(node: Expression, evaluate: Evaluator): Rewrite[] | null {
  const roots = getFactors(node);
  if (roots.length < 2 || !roots.every((root) => isCallTo(root, 'sqrt'))) return null;
  const radicands = roots.map(({ args }) => args[0]);
  if (!radicands.every((radicand) => (getInteger(radicand) ?? 0n) > 0n)) return null;
  if (evaluate(node).kind !== 'number' || evaluate(roots[0]).kind === 'number') return null;
  return [createRewrite('multiplyRadicands', createCall('sqrt', createProduct(...radicands)))];
}

/** Takes the modulus of each factor of a product, a quotient or a power of complex numbers. */
function distributeModulus(node: Expression): Rewrite[] | null {
  if (!isCallTo(node, 'abs')) return null;
  function takeModuli(operand: Expression): Expression {
    if (operand.kind === 'product') return createProduct(...operand.factors.map(takeModuli));
    const isIntegerPower = operand.kind === 'power' && isInteger(operand.exponent);
    return isIntegerPower ? createPower(takeModuli(operand.base), operand.exponent) : createCall('abs', operand);
  }
  const moduli = takeModuli(node.args[0]);
  const hasComplexSum = containsNode(node, (part) => part.kind === 'sum' && containsConstant(part, 'i'));
  return hasComplexSum && moduli.kind !== 'call' ? [createRewrite('takeModulusOfEachFactor', moduli)] : null;
}

const LAWS = [
  explainPercentageChange,
  addLikeFractions,
  mergeEqualBases,
  mergeSquareRoots,
  distributeModulus,
  condenseLogarithmSum,
  contractAngles,
];

export function findLawRewrites(node: Expression, evaluate: Evaluator): Rewrite[] | null {
  return hasFreeVariables(node) ? null : findFirstResult(LAWS, (applyLaw) => applyLaw(node, evaluate));
}

/** Chooses the lines that a teacher writes for one operation. The work continues from the last of them. */
import { createPolarProduct, readPolarForm } from '@/engine/algebra/complex-parts';
import { isDecimal, isDivisor, isNumericConstant, isRadical, isRadicalNumber } from '@/engine/algebra/expression-kinds';
import { splitIntegerQuotient } from '@/engine/algebra/product-form';
import { createRewrite, type Rewrite } from '@/engine/algebra/steps/rewrite';
import { getPiCoefficient } from '@/engine/algebra/trigonometry/special-angles';
import { findValueRewrite } from '@/engine/algebra/values/known-values';
import { rewritePolarProduct } from '@/engine/algebra/values/products';
import type { Evaluator } from '@/engine/algebra/values/types';
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  E,
  ONE,
} from '@/engine/expression/create';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInteger,
  isCallTo,
  isConstantNamed,
  splitPower,
} from '@/engine/expression/inspect';
import { divideExpressions, multiplyExpressions, normalizeNode, raiseToPower } from '@/engine/expression/normal-form';
import { areIdentical, containsNode, getStructuralKey } from '@/engine/expression/traverse';
import type { Expression, NumberNode, PowerNode, ProductNode } from '@/engine/expression/types';

import { explainDerivedAngle } from './angles';
import { explainBrackets, explainLikeTerms, multiplyKeepingSquareOfI } from './brackets';
import { explainDecimalOperation } from './decimals';
import { explainNumberPower, explainNumberProduct, explainNumberQuotient, explainNumberSum } from './fractions';
import { explainLogarithm } from './logarithms';
import type { Operation } from './operation';
import { explainDenesting, explainFractionalPower, explainRadicalProduct, explainRationalization } from './radicals';

const MAX_BINOMIAL_COMPLEX_EXPONENT = 3n;

function isNumber(node: Expression): node is NumberNode {
  return node.kind === 'number';
}

function explainQuotient(dividend: Expression, divisor: Expression, evaluate: Evaluator): Rewrite[] | null {
  if (isNumber(dividend) && isNumber(divisor)) return explainNumberQuotient(dividend, divisor);
  const { numerator, denominator } = splitIntegerQuotient(divisor);
  if (!equalsNumber(denominator, 1)) {
    const reciprocal = equalsNumber(numerator, 1) ? denominator : createQuotient(denominator, numerator);
    return [
      createRewrite(
        'multiplyByReciprocal',
        equalsNumber(dividend, 1) ? reciprocal : createProduct(dividend, reciprocal),
      ),
    ];
  }
  const value = evaluate(createQuotient(dividend, divisor));
  if (hasEqualBases([dividend, divisor])) {
    const hasExponent = [dividend, divisor]
      .flatMap(getFactors)
      .some((factor) => factor.kind === 'power' && !isRadicalNumber(factor));
    return [createRewrite(hasExponent ? 'subtractExponents' : 'cancelSharedFactors', value)];
  }
  if (isNumber(divisor))
    return [createRewrite(dividend.kind === 'sum' ? 'divideEachTerm' : 'divideCoefficients', value)];
  return explainRationalization(dividend, divisor, evaluate);
}

function hasEqualBases(terms: readonly Expression[]): boolean {
  const keys = terms
    .flatMap(getFactors)
    .filter((factor) => !isNumber(factor))
    .map((factor) => getStructuralKey(splitPower(factor).base));
  return new Set(keys).size < keys.length;
}

function explainProduct(node: ProductNode, operation: Operation, evaluate: Evaluator): Rewrite[] | null {
  const { factors } = node;
  const { value } = operation;
  if (factors.length === 2 && isDivisor(factors[1])) return explainQuotient(factors[0], factors[1].base, evaluate);
  if (factors.every(isNumber)) return explainNumberProduct(factors, value);
  const polarProduct = rewritePolarProduct(node, evaluate);
  if (polarProduct !== null) return [polarProduct];
  const brackets = explainBrackets(operation, evaluate);
  if (brackets !== null) return brackets;
  const withSquareOfI = multiplyKeepingSquareOfI(factors, evaluate);
  if (!areIdentical(withSquareOfI, value))
    return [createRewrite('multiplyNumbers', withSquareOfI), createRewrite('useSquareOfI', value)];
  return (
    explainRadicalProduct(factors.flatMap(getFactors)) ?? [
      createRewrite(hasEqualBases(factors) ? 'addExponents' : 'multiplyNumbers', value),
    ]
  );
}

function explainComplexPower(node: PowerNode, evaluate: Evaluator): Rewrite[] | null {
  if (
    !isRadicalNumber(node) ||
    !containsConstant(node, 'i') ||
    (getInteger(node.exponent) ?? 0n) <= MAX_BINOMIAL_COMPLEX_EXPONENT
  )
    return null;
  const [modulus, angle] = [createCall('abs', node.base), createCall('arg', node.base)].map(evaluate);
  if (getPiCoefficient(angle) === null) return null;
  return [
    createRewrite('writeInPolarForm', createPower(createPolarProduct(modulus, angle), node.exponent)),
    createRewrite(
      'useDeMoivre',
      createPolarProduct(evaluate(createPower(modulus, node.exponent)), multiplyExpressions(angle, node.exponent)),
    ),
    createRewrite('useSpecialAngle', evaluate(node)),
  ];
}

function explainPower(node: PowerNode, operation: Operation, evaluate: Evaluator): Rewrite[] | null {
  const { base, exponent } = node;
  const { value } = operation;
  if (equalsNumber(exponent, -1)) return explainQuotient(ONE, base, evaluate);
  if (equalsNumber(exponent, 0)) return [createRewrite('useZeroExponent', value)];
  if (equalsNumber(exponent, 1)) return [createRewrite('evaluatePower', value)];
  if (!isNumber(exponent)) return null;
  const isIntegerPower = exponent.value.d === 1n;
  if (isNumber(base))
    return isIntegerPower ? explainNumberPower(base, exponent, value) : explainFractionalPower(base, exponent, value);
  if (isConstantNamed(base, 'i') && isIntegerPower) return [createRewrite('usePowersOfI', value)];
  if (readPolarForm(base) !== null && isNumericConstant(base)) return null;
  if (base.kind === 'sum')
    return explainComplexPower(node, evaluate) ?? explainBrackets({ ...operation, node }, evaluate);
  const power = raiseToPower(base, exponent);
  if (areIdentical(power, node)) return null;
  if (isRadical(base) && areIdentical(power, base.base)) return [createRewrite('cancelRootAndPower', power)];
  if (!isIntegerPower) return [createRewrite('simplifyRadical', power)];
  return [createRewrite(base.kind === 'product' ? 'raiseEachFactor' : 'multiplyExponents', power)];
}

function explainArithmetic(node: Expression, operation: Operation, evaluate: Evaluator): Rewrite[] | null {
  switch (node.kind) {
    case 'sum':
      return node.terms.every(isNumber)
        ? explainNumberSum(node.terms, operation.value)
        : explainLikeTerms(node, operation.value);
    case 'product':
      return explainProduct(node, operation, evaluate);
    case 'power':
      return explainPower(node, operation, evaluate);
    default:
      return explainLogarithm(node, operation.value) ?? explainDerivedAngle(node, operation.value, evaluate);
  }
}

function convertRootToPower(node: Expression): Expression {
  if (isCallTo(node, 'exp')) return createPower(E, node.args[0]);
  if (!isCallTo(node, 'sqrt', 'cbrt', 'root')) return node;
  const index = node.args[1] ?? createNumber(node.name === 'sqrt' ? 2 : 3);
  return createPower(node.args[0], divideExpressions(ONE, index));
}

export function explainOperation(operation: Operation, evaluate: Evaluator): Rewrite[] {
  const { value, lawRewrites } = operation;
  if (lawRewrites !== undefined) return lawRewrites;
  const node = convertRootToPower(operation.node);
  if (value.kind === 'undefined')
    return [createRewrite(getFactors(node).some(isDivisor) ? 'divideByZero' : 'findNoValue', value)];
  if (containsNode(node, isDecimal)) return explainDecimalOperation(operation);
  const lines = explainArithmetic(node, operation, evaluate);
  if (lines !== null) return lines;
  const normalNode = normalizeNode(node);
  const rewrite = node.kind === 'call' || areIdentical(normalNode, node) ? findValueRewrite(normalNode) : null;
  if (rewrite?.ruleId === 'denestRadical' && node.kind === 'power') return explainDenesting(node, rewrite.expression);
  return [rewrite ?? createRewrite('simplify', value)];
}

/**
 * Constructors for the normal form that strategies match on. Given operands in normal form, each returns normal form:
 * flat, ordered sums and products, with rationals folded, like terms and equal bases collected, and numeric radicals
 * simplified. Roots and `exp` are powers, and `log` always has its base. Nothing is expanded, factored or evaluated
 * through a function; that is the CAS's job.
 *
 * Like the CAS, these constructors can widen the domain (`x/x` is 1), so collect domain conditions first.
 */
import type Fraction from 'fraction.js';

import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  createRational,
  createSum,
  E,
  IMAGINARY_UNIT,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  PI,
  TWO,
  UNDEFINED,
  ZERO,
} from './create';
import { addWithInfinity, multiplyWithInfinity, raiseWithInfinity } from './infinity';
import {
  containsConstant,
  equalsNumber,
  getFactors,
  getInfinitySign,
  getTerms,
  isCallTo,
  isConstantNamed,
  isStructurallyPositive,
  splitCoefficient,
  splitPower,
} from './inspect';
import { memoizeByNode } from './memoize';
import { compareFactors, compareTerms } from './order';
import { getNumerator } from './rational';
import { multiplyRationalPowers, type RationalPower } from './rational-powers';
import { getChildren, getStructuralKey, mapChildren } from './traverse';
import type { CallNode, Expression, NumberNode, PowerNode, ProductNode } from './types';
import { hasFreeVariables } from './variables';

const TEN = createNumber(10);
const POWERS_OF_I = [ONE, IMAGINARY_UNIT, NEGATIVE_ONE, createProduct(NEGATIVE_ONE, IMAGINARY_UNIT)];

function attachCoefficient(coefficient: Fraction, rest: Expression): Expression {
  if (coefficient.n === 0n || equalsNumber(rest, 1)) return createNumber(coefficient);
  return coefficient.equals(1) ? rest : createProduct(createNumber(coefficient), ...getFactors(rest));
}

/** A rational multiple of a sum is distributed, so that `x-(x+1)` collects to -1. */
function flattenTerm(term: Expression): readonly Expression[] {
  if (term.kind !== 'product') return getTerms(term);
  const { coefficient, rest } = splitCoefficient(term);
  return rest.kind === 'sum'
    ? rest.terms.flatMap((innerTerm) => flattenTerm(multiplyExpressions(createNumber(coefficient), innerTerm)))
    : [term];
}

export function addExpressions(...operands: Expression[]): Expression {
  const terms = operands.flatMap(flattenTerm);
  if (terms.some((term) => term.kind === 'undefined')) return UNDEFINED;
  const likeTerms = new Map<string, { coefficient: Fraction; rest: Expression }>();
  for (const { coefficient, rest } of terms.map(splitCoefficient)) {
    if (isConstantNamed(rest, 'inf')) return addWithInfinity(terms);
    const key = getStructuralKey(rest);
    likeTerms.set(key, { coefficient: likeTerms.get(key)?.coefficient.add(coefficient) ?? coefficient, rest });
  }
  const nonZeroTerms = [...likeTerms.values()].filter(({ coefficient }) => coefficient.n !== 0n);
  return createSum(
    ...nonZeroTerms.map(({ coefficient, rest }) => attachCoefficient(coefficient, rest)).sort(compareTerms),
  );
}

/** Writes `2*(x+1)` as `2*x+2`, and returns any other expression as it is. */
export function distributeCoefficient(expression: Expression): Expression {
  return expression.kind === 'product' && splitCoefficient(expression).rest.kind === 'sum'
    ? addExpressions(expression)
    : expression;
}

function readRationalPower(factor: Expression): RationalPower | null {
  if (factor.kind !== 'power' || factor.base.kind !== 'number' || factor.exponent.kind !== 'number') return null;
  return factor.base.value.gt(0) ? { base: factor.base.value, exponent: factor.exponent.value } : null;
}

/** Applies `a^m*a^n = a^(m+n)`. Returns null when all bases differ. */
function collectEqualBases(factors: readonly Expression[]): Expression[] | null {
  const groups = new Map<string, { base: Expression; exponents: Expression[] }>();
  for (const { base, exponent } of factors.map(splitPower)) {
    const key = getStructuralKey(base);
    groups.set(key, { base, exponents: [...(groups.get(key)?.exponents ?? []), exponent] });
  }
  if (groups.size === factors.length) return null;
  return [...groups.values()].map(({ base, exponents }) =>
    raiseToPower(base, exponents.length === 1 ? exponents[0] : addExpressions(...exponents)),
  );
}

export function multiplyExpressions(...operands: Expression[]): Expression {
  const allFactors = operands.flatMap(getFactors);
  if (allFactors.some((factor) => factor.kind === 'undefined')) return UNDEFINED;
  if (allFactors.some((factor) => isConstantNamed(factor, 'inf'))) return multiplyWithInfinity(allFactors);

  const coefficient = allFactors.reduce(
    (product, factor) => (factor.kind === 'number' ? product.mul(factor.value) : product),
    ONE.value,
  );
  const factors = allFactors.filter((factor) => factor.kind !== 'number');
  const collectedFactors = factors.length > 1 ? collectEqualBases(factors) : null;
  if (collectedFactors !== null) return multiplyExpressions(createNumber(coefficient), ...collectedFactors);

  const rationalPowers = factors.map(readRationalPower).filter((power) => power !== null);
  if (rationalPowers.length === 0)
    return attachCoefficient(coefficient, createProduct(...factors.sort(compareFactors)));
  const radicalPart = multiplyRationalPowers(rationalPowers);
  const remainingFactors = [
    ...radicalPart.powers.map(({ base, exponent }) => createPower(createNumber(base), createNumber(exponent))),
    ...factors.filter((factor) => readRationalPower(factor) === null),
  ];
  return attachCoefficient(
    coefficient.mul(radicalPart.coefficient),
    createProduct(...remainingFactors.sort(compareFactors)),
  );
}

function raiseNumberToRational(base: NumberNode, exponent: NumberNode): Expression {
  if (base.value.n === 0n) return exponent.value.s > 0n ? ZERO : UNDEFINED;
  const magnitude = createPower(createNumber(base.value.abs()), exponent);
  if (base.value.s > 0n) return multiplyExpressions(magnitude);
  const { n: numerator, d: denominator } = exponent.value;
  if (denominator % 2n === 1n) return multiplyExpressions(numerator % 2n === 0n ? ONE : NEGATIVE_ONE, magnitude);
  if (denominator === 2n)
    return multiplyExpressions(magnitude, raiseToPower(IMAGINARY_UNIT, createNumber(getNumerator(exponent.value))));
  const angle = multiplyExpressions(exponent, PI);
  return multiplyExpressions(
    magnitude,
    addExpressions(createCall('cos', angle), multiplyExpressions(createCall('sin', angle), IMAGINARY_UNIT)),
  );
}

/** An expression in real unknowns stands for its values on its real domain. A constant needs a numeric test. */
function isRealFunction(expression: Expression): boolean {
  return hasFreeVariables(expression) && !containsConstant(expression, 'i');
}

function isKnownNonNegative(factor: Expression): boolean {
  if (isStructurallyPositive(factor) || isCallTo(factor, 'abs')) return true;
  if (factor.kind !== 'power' || !isRealFunction(factor)) return false;
  return (
    isStructurallyPositive(factor.base) || (factor.exponent.kind === 'number' && factor.exponent.value.n % 2n === 0n)
  );
}

/** Applies `(a^m)^n = a^(m*n)` where it holds, with `abs(a)` when `m` is even and `n` is not an integer. */
function raisePower(power: PowerNode, exponent: Expression): Expression {
  const isIntegerExponent = exponent.kind === 'number' && exponent.value.d === 1n;
  const exponentProduct = multiplyExpressions(power.exponent, exponent);
  if (isIntegerExponent || (isStructurallyPositive(power.base) && isKnownNonNegative(power)))
    return raiseToPower(power.base, exponentProduct);
  if (!isRealFunction(power.base) || power.exponent.kind !== 'number') return createPower(power, exponent);
  const isEvenPower = power.exponent.value.n % 2n === 0n;
  return raiseToPower(isEvenPower ? createCall('abs', power.base) : power.base, exponentProduct);
}

/** Applies `(a*b)^n = a^n*b^n` to every factor for an integer `n`, and otherwise to the non-negative factors. */
function raiseProduct(product: ProductNode, exponent: NumberNode): Expression {
  if (exponent.value.d === 1n)
    return multiplyExpressions(...product.factors.map((factor) => raiseToPower(factor, exponent)));
  const extractedFactors = product.factors.filter(isKnownNonNegative);
  if (extractedFactors.length === 0) return createPower(product, exponent);
  const radicand = createProduct(...product.factors.filter((factor) => !isKnownNonNegative(factor)));
  return multiplyExpressions(...[...extractedFactors, radicand].map((factor) => raiseToPower(factor, exponent)));
}

export function raiseToPower(base: Expression, exponent: Expression): Expression {
  if (base.kind === 'undefined' || exponent.kind === 'undefined') return UNDEFINED;
  if (getInfinitySign(base) !== 0 || getInfinitySign(exponent) !== 0) return raiseWithInfinity(base, exponent);
  if (equalsNumber(exponent, 0)) return equalsNumber(base, 0) ? UNDEFINED : ONE;
  if (equalsNumber(exponent, 1) || equalsNumber(base, 1)) return base;
  if (base.kind === 'power') return raisePower(base, exponent);
  if (exponent.kind !== 'number')
    return equalsNumber(base, 0) && isStructurallyPositive(exponent)
      ? ZERO
      : createPower(base, distributeCoefficient(exponent));
  if (base.kind === 'number') return raiseNumberToRational(base, exponent);
  if (base.kind === 'product') return raiseProduct(base, exponent);
  if (isConstantNamed(base, 'i') && exponent.value.d === 1n)
    return POWERS_OF_I[Number(BigInt.asUintN(2, getNumerator(exponent.value)))];
  if (isCallTo(base, 'abs') && exponent.value.n % 2n === 0n && isRealFunction(base))
    return raiseToPower(base.args[0], exponent);
  return createPower(base, exponent);
}

/** Negates each term, so that `-(x-1)` is `-x+1`. */
export function negateExpression(operand: Expression): Expression {
  const negation = multiplyExpressions(NEGATIVE_ONE, operand);
  return operand.kind === 'sum' ? addExpressions(negation) : negation;
}

export function subtractExpressions(minuend: Expression, subtrahend: Expression): Expression {
  return addExpressions(minuend, multiplyExpressions(NEGATIVE_ONE, subtrahend));
}

export function divideExpressions(numerator: Expression, denominator: Expression): Expression {
  return multiplyExpressions(numerator, raiseToPower(denominator, NEGATIVE_ONE));
}

export function takeSquareRoot(radicand: Expression): Expression {
  return raiseToPower(radicand, ONE_HALF);
}

function normalizeCall(call: CallNode): Expression {
  const [argument, secondArgument] = call.args;
  switch (call.name) {
    case 'sqrt':
      return takeSquareRoot(argument);
    case 'cbrt':
      return raiseToPower(argument, createRational(1, 3));
    case 'root':
      return raiseToPower(argument, divideExpressions(ONE, secondArgument));
    case 'exp':
      return raiseToPower(E, argument);
    case 'log2':
      return createCall('log', argument, TWO);
    case 'log10':
      return createCall('log', argument, TEN);
    case 'log':
      return call.args.length === 1 ? createCall('log', argument, TEN) : call;
    default:
      return call;
  }
}

/** Brings one node to normal form. Its children must be scalars in normal form. */
export function normalizeNode(expression: Expression): Expression {
  if (getChildren(expression).some((child) => child.kind === 'undefined')) return UNDEFINED;
  switch (expression.kind) {
    case 'number':
      return expression.literal === undefined ? expression : createNumber(expression.value);
    case 'sum':
      return addExpressions(...expression.terms);
    case 'product':
      return multiplyExpressions(...expression.factors);
    case 'power':
      return raiseToPower(expression.base, expression.exponent);
    case 'call':
      return normalizeCall(expression);
    default:
      return expression;
  }
}

/** Brings a scalar tree to normal form and removes its `isChanged` marks. */
export const normalizeExpression = memoizeByNode((expression): Expression =>
  normalizeNode(
    mapChildren(expression.isChanged ? { ...expression, isChanged: undefined } : expression, normalizeExpression),
  ),
);

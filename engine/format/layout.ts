/** Chooses the written form of a tree (signs, fractions, radicals, brackets) once for both text and LaTeX. */
import {
  createCall,
  createNumber,
  createPower,
  createProduct,
  NEGATIVE_ONE,
  ONE_HALF,
} from '@/engine/expression/create';
import { containsConstant, containsKind, equalsNumber, getFactors, isConstantNamed } from '@/engine/expression/inspect';
import { areIdentical, containsNode } from '@/engine/expression/traverse';
import type { Expression, LogicNode, PowerNode } from '@/engine/expression/types';

/** Above this index a root is written as a power. */
const MAX_ROOT_INDEX = 12n;

/** Returns `term` without its leading minus sign, or null when it has none. */
export function removeLeadingMinus(term: Expression): Expression | null {
  if (term.kind === 'number')
    return term.value.s < 0n ? { ...term, value: term.value.neg(), literal: term.literal?.slice(1) } : null;
  if (term.kind === 'approximation') return term.midpoint.s < 0n ? { ...term, midpoint: term.midpoint.neg() } : null;
  if (term.kind !== 'product') return null;
  const [firstFactor, ...otherFactors] = term.factors;
  const magnitude = removeLeadingMinus(firstFactor);
  if (magnitude === null) return null;
  const product = equalsNumber(magnitude, 1)
    ? createProduct(...otherFactors)
    : createProduct(magnitude, ...otherFactors);
  return term.isChanged ? { ...product, isChanged: true } : product;
}

/** Returns the divisor that `factor` stands for, or null when it belongs in a numerator. */
function getDivisor(factor: Expression): Expression | null {
  if (factor.kind !== 'power' || factor.exponent.kind !== 'number' || factor.exponent.value.s > 0n) return null;
  // A highlighted power or exponent is the subject of a step, as in the power rule, so it stays a power.
  if (factor.isChanged || factor.exponent.isChanged) return null;
  return areIdentical(factor.exponent, NEGATIVE_ONE)
    ? factor.base
    : createPower(factor.base, createNumber(factor.exponent.value.neg()));
}

function isSquareRoot(factor: Expression): factor is PowerNode {
  return factor.kind === 'power' && areIdentical(factor.exponent, ONE_HALF) && !factor.isChanged;
}

/** Writes `sqrt(2)*sqrt(x)` as `sqrt(2*x)`. */
function mergeSquareRoots(factors: Expression[]): Expression[] {
  const roots = factors.filter(isSquareRoot);
  if (roots.length !== 2) return factors;
  const [first, second] = roots;
  const isLetter = second.base.kind === 'symbol' || isConstantNamed(second.base, 'pi');
  if (first.base.kind !== 'number' || first.base.value.s < 0n || !isLetter) return factors;
  const mergedRoot = createPower(createProduct(first.base, second.base), ONE_HALF);
  return factors.filter((factor) => factor !== first).map((factor) => (factor === second ? mergedRoot : factor));
}

/** Splits a term with no leading minus sign at its fraction bar. Returns null when it is not a fraction. */
export function splitFraction(term: Expression): { numerator: Expression; denominator: Expression } | null {
  const factors = getFactors(term);
  // In unevaluated arithmetic such as 2/3 · 3/4, each rational stays a fraction of its own.
  const isUnevaluated = factors.slice(1).some((factor) => {
    const operand = getDivisor(factor) ?? factor;
    return (
      operand.kind === 'number' ||
      operand.kind === 'list' ||
      (operand.kind === 'product' && operand.factors[0].kind === 'number') ||
      containsOperator(operand)
    );
  });
  const numeratorFactors: Expression[] = [];
  const denominatorFactors: Expression[] = [];
  for (const factor of factors) {
    const divisor = getDivisor(factor);
    if (divisor !== null) {
      denominatorFactors.push(divisor);
    } else if (
      factor.kind === 'number' &&
      factor.value.d !== 1n &&
      factor.literal === undefined &&
      !factor.isChanged &&
      !isUnevaluated
    ) {
      if (factor.value.n !== 1n) numeratorFactors.push(createNumber(factor.value.n));
      denominatorFactors.push(createNumber(factor.value.d));
    } else {
      numeratorFactors.push(factor);
    }
  }
  if (denominatorFactors.length === 0) return null;
  return { numerator: createProduct(...numeratorFactors), denominator: createProduct(...denominatorFactors) };
}

/** Writes `(sin(x)+cos(x))*e^x` as `e^x*(sin(x)+cos(x))`. */
function leadWithExponential(factors: Expression[]): Expression[] {
  const [bracket, power] = factors.slice(-2);
  const isExponentialLast = power?.kind === 'power' && containsKind(power.exponent, 'symbol');
  return isExponentialLast &&
    bracket.kind === 'sum' &&
    containsKind(bracket, 'call') &&
    !bracket.isChanged &&
    !power.isChanged
    ? [...factors.slice(0, -2), power, bracket]
    : factors;
}

/** Returns the b of a constant product b*i, or null for any other `term`. */
export function removeImaginaryUnit(term: Expression): Expression | null {
  const realFactors = getFactors(term).filter((factor) => !isConstantNamed(factor, 'i'));
  const coefficient = createProduct(...realFactors);
  const isRealConstant = !containsKind(coefficient, 'symbol') && !containsConstant(coefficient, 'i');
  return isRealConstant && realFactors.length === getFactors(term).length - 1 ? coefficient : null;
}

export function arrangeFactors(factors: readonly Expression[]): Expression[] {
  return leadWithExponential(mergeSquareRoots([...factors]));
}

const OPERATOR_NAMES = ['diff', 'integrate', 'limit', 'sum', 'product'];

function containsOperator(expression: Expression): boolean {
  return containsNode(expression, (node) => node.kind === 'call' && OPERATOR_NAMES.includes(node.name));
}

/** Returns the `sqrt`, `cbrt` or `root` call that `power` is written as, or null when it is written as a power. */
export function convertPowerToRoot({ base, exponent }: PowerNode): Expression | null {
  if (exponent.kind !== 'number' || exponent.literal !== undefined || exponent.isChanged) return null;
  const { s: sign, n: numerator, d: index } = exponent.value;
  if (sign < 0n || numerator !== 1n || index === 1n || index > MAX_ROOT_INDEX) return null;
  if (index > 2n && isConstantNamed(base, 'e')) return null;
  if (index > 3n) return createCall('root', base, createNumber(index));
  return createCall(index === 2n ? 'sqrt' : 'cbrt', base);
}

/** Writes `-x^2+1` as `1-x^2`, as textbooks do inside a bracket, a radical or a denominator. Keeps `-b+sqrt(d)`. */
export function leadWithPositiveTerm(expression: Expression): Expression {
  if (expression.kind !== 'sum' || expression.terms.length !== 2) return expression;
  const [firstTerm, secondTerm] = expression.terms;
  const hasLeadingMinusOnly = removeLeadingMinus(firstTerm) !== null && removeLeadingMinus(secondTerm) === null;
  if (getFactors(secondTerm).some(isSquareRoot)) return expression;
  return hasLeadingMinusOnly && containsNode(firstTerm, (node) => node.kind === 'symbol')
    ? { ...expression, terms: [secondTerm, firstTerm] }
    : expression;
}

/** Returns `a<x and x<b` as nested relations, which print as `a<x<b`, or null when `logic` is not a chain. */
export function convertToChain(logic: LogicNode): Expression | null {
  const relations = logic.operands.filter((operand) => operand.kind === 'relation');
  if (logic.operator !== 'and' || relations.length !== logic.operands.length) return null;
  if (!relations.slice(1).every((relation, index) => areIdentical(relations[index].right, relation.left))) return null;
  return relations.reduceRight((chain, relation) => ({ ...relation, right: chain }));
}

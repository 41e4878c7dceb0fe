/**
 * Proves algebraic numbers zero with the bound of Burnikel, Funke, Mehlhorn, Schirra and Schmitt. Write a value as
 * `α/β` with algebraic integers whose conjugates are at most `u` and `l` in modulus, in a field of degree at most `D`.
 * The norm of a non-zero `α` is a non-zero integer, so the value is either zero or at least `1/(u^(D-1)*l)` in modulus.
 */
import Fraction from 'fraction.js';

import { createProduct, IMAGINARY_UNIT, PI } from '@/engine/expression/create';
import { isCallTo, isConstantNamed, splitCoefficient } from '@/engine/expression/inspect';
import { normalizeExpression } from '@/engine/expression/normal-form';
import { estimateLog10 } from '@/engine/expression/rational';
import { areIdentical, getStructuralKey } from '@/engine/expression/traverse';
import type { CallNode, Expression, PowerNode } from '@/engine/expression/types';

import { expandDefinition } from './definitions';
import { addMagnitudes } from './magnitude';

/** The logarithms of `u` and `l`. Both are non-negative. */
interface Height {
  readonly numerator: number;
  readonly denominator: number;
}

/** The generators of a number field that contains every subexpression and its complex conjugate. */
interface NumberField {
  readonly degreesByRadical: Map<string, number>;
  /** The field contains the roots of unity of this order. */
  cyclotomicOrder: Fraction;
  readonly isRealNode: (node: Expression) => boolean;
}

const UNIT_HEIGHT: Height = { numerator: 0, denominator: 0 };

function addHeights(left: Height, right: Height): Height {
  return {
    numerator: addMagnitudes(left.numerator + right.denominator, right.numerator + left.denominator),
    denominator: left.denominator + right.denominator,
  };
}

function multiplyHeights(left: Height, right: Height): Height {
  return { numerator: left.numerator + right.numerator, denominator: left.denominator + right.denominator };
}

/** Returns the height of `re(z) = (z+conj(z))/2` and of `im(z)`, given that of `z`. */
function getPartHeight(height: Height): Height {
  return multiplyHeights(addHeights(height, height), { numerator: 0, denominator: Math.log10(2) });
}

/** Returns the height of `e^(i*π*r)` when `multiple` is `r*unit` for a rational `r`. */
function measureRootOfUnity(multiple: Expression, unit: Expression, field: NumberField): Height | null {
  const { coefficient, rest } = splitCoefficient(normalizeExpression(multiple));
  if (!areIdentical(rest, unit)) return null;
  field.cyclotomicOrder = field.cyclotomicOrder.lcm(2n * coefficient.d);
  return UNIT_HEIGHT;
}

/** Uses `root(α/β, k) = root(α*β^(k-1), k)/β`. */
function measurePower(power: PowerNode, field: NumberField): Height | null {
  if (isConstantNamed(power.base, 'e'))
    return measureRootOfUnity(power.exponent, createProduct(PI, IMAGINARY_UNIT), field);
  const base = measureHeight(power.base, field);
  const exponent = normalizeExpression(power.exponent);
  if (base === null || exponent.kind !== 'number') return null;
  const [multiplicity, index] = [Number(exponent.value.n), Number(exponent.value.d)];
  // A root of a non-real radicand needs its conjugate as a second generator. A root of a negative one is a real root
  // times a root of unity.
  const isRealRadicand = field.isRealNode(power.base);
  field.degreesByRadical.set(`${index}:${getStructuralKey(power.base)}`, isRealRadicand ? index : index ** 2);
  if (isRealRadicand && !field.isRealNode(power))
    field.cyclotomicOrder = field.cyclotomicOrder.lcm(2n * exponent.value.d);
  const numerator = (multiplicity * (base.numerator + (index - 1) * base.denominator)) / index;
  const denominator = multiplicity * base.denominator;
  return exponent.value.s > 0n ? { numerator, denominator } : { numerator: denominator, denominator: numerator };
}

function measureCall(call: CallNode, field: NumberField): Height | null {
  if (!['sin', 'cos', 'tan', 'abs', 'conj', 're', 'im'].includes(call.name)) return null;
  const [argument] = call.args;
  const isTrigonometric: boolean = isCallTo(call, 'sin', 'cos', 'tan');
  const height = isTrigonometric ? measureRootOfUnity(argument, PI, field) : measureHeight(argument, field);
  if (height === null || call.name === 'conj') return height;
  if (call.name === 'abs') return field.isRealNode(argument) ? height : measureModulus(call, height, field);
  // The sine and cosine are parts of a root of unity. Their denominators cancel in the tangent.
  return getPartHeight(height);
}

/** Uses `abs(α/β) = sqrt(α*conj(α)*β*conj(β)) / (β*conj(β))`. */
function measureModulus(call: CallNode, { numerator, denominator }: Height, field: NumberField): Height {
  field.degreesByRadical.set(getStructuralKey(call), 2);
  return { numerator: numerator + denominator, denominator: 2 * denominator };
}

function combineHeights(
  operands: readonly Expression[],
  combine: (left: Height, right: Height) => Height,
  field: NumberField,
): Height | null {
  const heights = operands.map((operand) => measureHeight(operand, field));
  return heights.every((height) => height !== null) ? heights.reduce(combine) : null;
}

function measureHeight(node: Expression, field: NumberField): Height | null {
  const definition = expandDefinition(node);
  if (definition !== null) return measureHeight(definition, field);
  switch (node.kind) {
    case 'number':
      return { numerator: Math.max(0, estimateLog10(node.value.n)), denominator: estimateLog10(node.value.d) };
    case 'constant':
      return node.name === 'i' ? UNIT_HEIGHT : null;
    case 'sum':
      return combineHeights(node.terms, addHeights, field);
    case 'product':
      return combineHeights(node.factors, multiplyHeights, field);
    case 'power':
      return measurePower(node, field);
    case 'call':
      return measureCall(node, field);
    default:
      return null;
  }
}

/**
 * Returns the logarithm of a bound below which the real or imaginary part of `expression` is zero, or null when
 * `expression` is not built from rationals, radicals and roots of unity. `isRealNode` must be true only for
 * subexpressions that are proven real.
 */
export function computeSeparationBound(
  expression: Expression,
  isRealNode: (node: Expression) => boolean,
): number | null {
  const field: NumberField = { degreesByRadical: new Map(), cyclotomicOrder: new Fraction(4), isRealNode };
  const height = measureHeight(expression, field);
  if (height === null) return null;
  const { numerator, denominator } = isRealNode(expression) ? height : getPartHeight(height);
  // The cyclotomic field of an even order has at most half that degree.
  const degree = [...field.degreesByRadical.values()].reduce(
    (product, factor) => product * factor,
    field.cyclotomicOrder.valueOf() / 2,
  );
  // One more digit covers the rounding of the logarithms.
  return -((degree - 1) * numerator + denominator) - 1;
}

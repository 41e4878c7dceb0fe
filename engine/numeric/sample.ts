/** Double-precision evaluation for scanning and screening. It has no error bound, so it never yields a shown digit. */
import type Fraction from 'fraction.js';

import type { BuiltinName } from '@/engine/builtins/functions';
import { isConstantNamed } from '@/engine/expression/inspect';
import type { CallNode, Expression, PowerNode } from '@/engine/expression/types';
import { formatRationalAsDecimal } from '@/engine/format/decimal';

import { expandDefinition } from './definitions';
import { readRationalExponent } from './evaluate-power';

type CompiledNode = (values: readonly number[]) => number;

const DOUBLE_DIGIT_COUNT = 17;
const CONSTANT_VALUES: Readonly<Record<string, number>> = { pi: Math.PI, e: Math.E, inf: Infinity, i: NaN };

const UNARY_FUNCTIONS: Partial<Record<BuiltinName, (x: number) => number>> = {
  sqrt: Math.sqrt,
  abs: Math.abs,
  ln: (x) => (x > 0 ? Math.log(x) : NaN),
  floor: Math.floor,
  sign: Math.sign,
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  asin: Math.asin,
  acos: Math.acos,
  atan: Math.atan,
  acot: (x) => (x === 0 ? Math.PI / 2 : Math.atan(1 / x)),
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  coth: (x) => raiseDouble(Math.tanh(x), -1),
  asinh: Math.asinh,
  acosh: Math.acosh,
  atanh: (x) => (Math.abs(x) < 1 ? Math.atanh(x) : NaN),
  re: (x) => x,
  im: (x) => 0 * x,
  conj: (x) => x,
  arg: (x) => (x === 0 ? NaN : Math.atan2(0, x)),
  factorial: (n) => countArrangements(n, n),
};

const VARIADIC_FUNCTIONS: Partial<Record<BuiltinName, (...args: number[]) => number>> = {
  min: Math.min,
  max: Math.max,
  nPr: countArrangements,
  nCr: (n, r) => countArrangements(n, r) / countArrangements(r, r),
};

function countArrangements(n: number, r: number): number {
  if (![n, r].every((value) => Number.isInteger(value) && value >= 0)) return NaN;
  if (r > n) return 0;
  let product = 1;
  for (let index = 0; index < r && product < Infinity; index += 1) product *= n - index;
  return product;
}

/** Unlike `**`, returns NaN for a NaN base and for zero to a power that is not positive. */
function raiseDouble(base: number, exponent: number): number {
  if (Number.isNaN(base) || (base === 0 && exponent <= 0)) return NaN;
  return exponent === -1 ? 1 / base : base ** exponent;
}

/** Also converts a fraction whose numerator or denominator alone overflows a double. */
export function convertFractionToDouble(value: Fraction): number {
  const isInRange = Number.isFinite(Number(value.n)) && Number.isFinite(Number(value.d));
  return isInRange ? value.valueOf() : Number(formatRationalAsDecimal(value, DOUBLE_DIGIT_COUNT));
}

function compilePower({ base, exponent }: PowerNode, variables: readonly string[]): CompiledNode {
  const computeBase = compileNode(base, variables);
  const rationalExponent = readRationalExponent(exponent);
  if (rationalExponent === null) {
    const computeExponent = compileNode(exponent, variables);
    if (isConstantNamed(base, 'e')) return (values) => Math.exp(computeExponent(values));
    return (values) => raiseDouble(computeBase(values), computeExponent(values));
  }
  const exponentValue = convertFractionToDouble(rationalExponent);
  if (rationalExponent.d % 2n === 0n) return (values) => raiseDouble(computeBase(values), exponentValue);
  const negativeBaseSign = rationalExponent.n % 2n === 0n ? 1 : -1;
  return (values) => {
    const baseValue = computeBase(values);
    return (baseValue < 0 ? negativeBaseSign : 1) * raiseDouble(Math.abs(baseValue), exponentValue);
  };
}

function compileDefinition(node: Expression, variables: readonly string[]): CompiledNode {
  const definition = expandDefinition(node);
  return definition === null ? () => NaN : compileNode(definition, variables);
}

function compileCall(call: CallNode, variables: readonly string[]): CompiledNode {
  const applyUnaryFunction = UNARY_FUNCTIONS[call.name];
  if (applyUnaryFunction !== undefined) {
    const computeArgument = compileNode(call.args[0], variables);
    return (values) => applyUnaryFunction(computeArgument(values));
  }
  const applyVariadicFunction = VARIADIC_FUNCTIONS[call.name];
  if (applyVariadicFunction === undefined) return compileDefinition(call, variables);
  const args = call.args.map((argument) => compileNode(argument, variables));
  return (values) => applyVariadicFunction(...args.map((computeArgument) => computeArgument(values)));
}

function compileNode(node: Expression, variables: readonly string[]): CompiledNode {
  switch (node.kind) {
    case 'number':
    case 'approximation': {
      const value = convertFractionToDouble(node.kind === 'number' ? node.value : node.midpoint);
      return () => value;
    }
    case 'symbol': {
      const index = variables.indexOf(node.name);
      return index === -1 ? () => NaN : (values) => values[index];
    }
    case 'constant':
      return node.name in CONSTANT_VALUES ? () => CONSTANT_VALUES[node.name] : compileDefinition(node, variables);
    case 'sum':
      return node.terms
        .map((term) => compileNode(term, variables))
        .reduce((computeSum, computeTerm) => (values) => computeSum(values) + computeTerm(values));
    case 'product':
      return node.factors
        .map((factor) => compileNode(factor, variables))
        .reduce((computeProduct, computeFactor) => (values) => computeProduct(values) * computeFactor(values));
    case 'power':
      return compilePower(node, variables);
    case 'call':
      return compileCall(node, variables);
    default:
      return () => NaN;
  }
}

/** Returns `expression` as a function of `variables`. It is NaN outside the real domain and infinite on overflow. */
export function compileRealFunction(
  expression: Expression,
  variables: readonly string[],
): (...values: number[]) => number {
  const computeValue = compileNode(expression, variables);
  return (...values) => computeValue(values);
}

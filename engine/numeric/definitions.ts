/** Defines built-ins by the evaluators' primitives. Each identity holds for all complex values, on branch cuts too. */
import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { type BuiltinName, isNameIn } from '@/engine/builtins/functions';
import {
  createCall,
  createDifference,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  E,
  IMAGINARY_UNIT,
  NEGATIVE_ONE,
  ONE,
  ONE_HALF,
  PI,
  TWO,
  ZERO,
} from '@/engine/expression/create';
import { memoizeByNode } from '@/engine/expression/memoize';
import { parseDecimalLiteral } from '@/engine/expression/rational';
import type { ConstantNode, Expression } from '@/engine/expression/types';

const TEN = createNumber(10);

function createReciprocal(operand: Expression): Expression {
  return createPower(operand, NEGATIVE_ONE);
}

/** Returns `-i*name(i*x)`, the hyperbolic counterpart of an odd circular function. */
function createHyperbolicCounterpart(name: BuiltinName, x: Expression): Expression {
  return createProduct(NEGATIVE_ONE, IMAGINARY_UNIT, createCall(name, createProduct(IMAGINARY_UNIT, x)));
}

/** Returns `2*name(sqrt(versine/2))`, the angle whose cosine differs from 1 by `versine`. */
function createInverseVersine(name: 'asin' | 'asinh', versine: Expression): Expression {
  return createProduct(TWO, createCall(name, createPower(createProduct(ONE_HALF, versine), ONE_HALF)));
}

const FUNCTION_DEFINITIONS: Partial<Record<BuiltinName, (...args: Expression[]) => Expression>> = {
  sqrt: (x) => createPower(x, ONE_HALF),
  cbrt: (x) => createPower(x, createRational(1, 3)),
  root: (x, index) => createPower(x, createReciprocal(index)),
  exp: (x) => createPower(E, x),
  log: (x, base = TEN) => createQuotient(createCall('ln', x), createCall('ln', base)),
  log2: (x) => createCall('log', x, TWO),
  log10: (x) => createCall('log', x),
  ceil: (x) => createNegation(createCall('floor', createNegation(x))),
  round(x, digitCount = ZERO) {
    const scale = createPower(TEN, digitCount);
    const scaledMagnitude = createCall('floor', createSum(createProduct(createCall('abs', x), scale), ONE_HALF));
    return createProduct(createCall('sign', x), scaledMagnitude, createReciprocal(scale));
  },
  mod: (x, modulus) => createDifference(x, createProduct(modulus, createCall('floor', createQuotient(x, modulus)))),
  sec: (x) => createReciprocal(createCall('cos', x)),
  csc: (x) => createReciprocal(createCall('sin', x)),
  cot: (x) => createQuotient(createCall('cos', x), createCall('sin', x)),
  asin(x) {
    const cosine = createPower(createDifference(ONE, createPower(x, TWO)), ONE_HALF);
    return createProduct(TWO, createCall('atan', createQuotient(x, createSum(ONE, cosine))));
  },
  acos: (x) => createInverseVersine('asin', createDifference(ONE, x)),
  asec: (x) => createCall('acos', createReciprocal(x)),
  acsc: (x) => createCall('asin', createReciprocal(x)),
  sinh: (x) => createHyperbolicCounterpart('sin', x),
  cosh: (x) => createCall('cos', createProduct(IMAGINARY_UNIT, x)),
  tanh: (x) => createHyperbolicCounterpart('tan', x),
  sech: (x) => createReciprocal(createCall('cosh', x)),
  csch: (x) => createReciprocal(createCall('sinh', x)),
  coth: (x) => createProduct(IMAGINARY_UNIT, createCall('cot', createProduct(IMAGINARY_UNIT, x))),
  asinh: (x) => createHyperbolicCounterpart('asin', x),
  acosh: (x) => createInverseVersine('asinh', createDifference(x, ONE)),
  atanh: (x) => createHyperbolicCounterpart('atan', x),
};

function defineConstant({ name }: ConstantNode): Expression | null {
  if (name === 'phi') return createProduct(ONE_HALF, createSum(ONE, createPower(createNumber(5), ONE_HALF)));
  if (!isNameIn(PHYSICAL_CONSTANTS, name)) return null;
  const { value, isDividedByTwoPi } = PHYSICAL_CONSTANTS[name];
  const literal = createNumber(parseDecimalLiteral(value));
  return isDividedByTwoPi ? createQuotient(literal, createProduct(TWO, PI)) : literal;
}

/** Returns the definition of a built-in function or constant, or null when `node` is a primitive. */
export const expandDefinition = memoizeByNode((node): Expression | null => {
  if (node.kind === 'constant') return defineConstant(node);
  return node.kind === 'call' ? (FUNCTION_DEFINITIONS[node.name]?.(...node.args) ?? null) : null;
});

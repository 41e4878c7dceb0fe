/** Constructors that keep their operands as given. `normal-form.ts` has the ones that simplify. */
import Fraction from 'fraction.js';

import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';

import type {
  ApproximationNode,
  CallNode,
  ConstantNode,
  Expression,
  ListNode,
  LogicNode,
  NumberNode,
  PowerNode,
  RelationNode,
  RelationOperator,
  SetNode,
  SymbolNode,
  UndefinedNode,
} from './types';

/** `value` must be an integer when it is a JavaScript number. */
export function createNumber(value: Fraction | bigint | number): NumberNode {
  return { kind: 'number', value: typeof value === 'object' ? value : new Fraction(BigInt(value)) };
}

export function createRational(numerator: bigint | number, denominator: bigint | number): NumberNode {
  return createNumber(new Fraction(BigInt(numerator), BigInt(denominator)));
}

export function createApproximation(midpoint: Fraction, radius: Fraction): ApproximationNode {
  return { kind: 'approximation', midpoint, radius };
}

export function createSymbol(name: string): SymbolNode {
  return { kind: 'symbol', name };
}

export function createConstant(name: ConstantName): ConstantNode {
  return { kind: 'constant', name };
}

export const ZERO = createNumber(0);
export const ONE = createNumber(1);
export const TWO = createNumber(2);
export const THREE = createNumber(3);
export const NEGATIVE_ONE = createNumber(-1);
export const ONE_HALF = createRational(1, 2);
export const ONE_THIRD = createRational(1, 3);
export const PI = createConstant('pi');
export const E = createConstant('e');
export const IMAGINARY_UNIT = createConstant('i');
export const INFINITY = createConstant('inf');
export const NEGATIVE_INFINITY = createNegation(INFINITY);
export const UNDEFINED: UndefinedNode = { kind: 'undefined' };

export function createSum(...terms: Expression[]): Expression {
  return terms.length > 1 ? { kind: 'sum', terms } : (terms[0] ?? ZERO);
}

export function createProduct(...factors: Expression[]): Expression {
  return factors.length > 1 ? { kind: 'product', factors } : (factors[0] ?? ONE);
}

export function createPower(base: Expression, exponent: Expression): PowerNode {
  return { kind: 'power', base, exponent };
}

export function createNegation(operand: Expression): Expression {
  return createProduct(NEGATIVE_ONE, operand);
}

export function createDifference(minuend: Expression, subtrahend: Expression): Expression {
  return createSum(minuend, createNegation(subtrahend));
}

export function createQuotient(numerator: Expression, denominator: Expression): Expression {
  return createProduct(numerator, createPower(denominator, NEGATIVE_ONE));
}

export function createCall(name: BuiltinName, ...args: Expression[]): CallNode {
  return { kind: 'call', name, args };
}

export function createList(items: readonly Expression[]): ListNode {
  return { kind: 'list', items };
}

export function createSet(items: readonly Expression[]): SetNode {
  return { kind: 'set', items };
}

export function createRelation(left: Expression, operator: RelationOperator, right: Expression): RelationNode {
  return { kind: 'relation', operator, left, right };
}

/** Nest calls to display a chain: `createEquation(a, createEquation(b, c))` prints as `a=b=c`. */
export function createEquation(left: Expression, right: Expression): RelationNode {
  return createRelation(left, '=', right);
}

export function createLogic(operator: LogicNode['operator'], operands: readonly Expression[]): Expression {
  return operands.length === 1 ? operands[0] : { kind: 'logic', operator, operands };
}

/** Marks the part of a step's line that the step changed. `normalizeExpression` removes the marks. */
export function markChanged(expression: Expression): Expression {
  return { ...expression, isChanged: true };
}

import type Fraction from 'fraction.js';

import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';

interface Node<Kind extends string> {
  readonly kind: Kind;
  /** Display only: a step highlights this node. */
  readonly isChanged?: true;
}

export interface NumberNode extends Node<'number'> {
  readonly value: Fraction;
  /** Display only: the decimal literal that the user typed for `value`. */
  readonly literal?: string;
}

/** A real number known only to lie within `radius` of `midpoint`. A result that contains one is numeric-only. */
export interface ApproximationNode extends Node<'approximation'> {
  readonly midpoint: Fraction;
  readonly radius: Fraction;
}

/** A real unknown. A Greek letter's `name` is its character, such as `θ`. */
export interface SymbolNode extends Node<'symbol'> {
  readonly name: string;
}

export interface ConstantNode extends Node<'constant'> {
  readonly name: ConstantName;
}

export type UndefinedNode = Node<'undefined'>;

export interface SumNode extends Node<'sum'> {
  readonly terms: readonly Expression[];
}

export interface ProductNode extends Node<'product'> {
  readonly factors: readonly Expression[];
}

/** A negative real `base` with a rational `exponent` of odd denominator is real; other powers are principal values. */
export interface PowerNode extends Node<'power'> {
  readonly base: Expression;
  readonly exponent: Expression;
}

/** Angles are in radians. */
export interface CallNode extends Node<'call'> {
  readonly name: BuiltinName;
  readonly args: readonly Expression[];
}

/** A vector, a system of equations or, as a list of rows, a matrix. */
export interface ListNode extends Node<'list'> {
  readonly items: readonly Expression[];
}

export interface SetNode extends Node<'set'> {
  readonly items: readonly Expression[];
}

export type RelationOperator = '=' | '≠' | '<' | '<=' | '>' | '>=';

export interface RelationNode extends Node<'relation'> {
  readonly operator: RelationOperator;
  readonly left: Expression;
  readonly right: Expression;
}

/** The chain `a<x<b` is the conjunction of `a<x` and `x<b`. */
export interface LogicNode extends Node<'logic'> {
  readonly operator: 'and' | 'or';
  readonly operands: readonly Expression[];
}

/** An immutable tree. A difference is a sum with a factor -1, and a quotient is a product with an exponent -1. */
export type Expression =
  | NumberNode
  | ApproximationNode
  | SymbolNode
  | ConstantNode
  | UndefinedNode
  | SumNode
  | ProductNode
  | PowerNode
  | CallNode
  | ListNode
  | SetNode
  | RelationNode
  | LogicNode;

/** The syntax tree: the input as it was written, with source spans. It also represents unfinished and invalid input. */
import type { ConstantName } from '@/engine/builtins/constants';
import type { BuiltinName } from '@/engine/builtins/functions';
import type { RelationOperator } from '@/engine/expression/types';
import type { EngineDefinition, SourceSpan } from '@/engine/protocol';

interface Node<Kind extends string> {
  readonly kind: Kind;
  readonly span: SourceSpan;
}

export interface Brackets {
  readonly open: SourceSpan;
  /** Null for a bracket that is left open at the end of the input. */
  readonly close: SourceSpan | null;
}

export interface NumberSyntax extends Node<'number'> {
  /** Matches `\d+(\.\d+)?(e-?\d+)?`: `.5` is `0.5`, `5.` is `5`, `2E+3` is `2e3` and `1,234.5` is `1234.5`. */
  readonly literal: string;
}

/** A fraction character with its whole part: `½` is 1/2 and `2½` is 5/2. */
interface VulgarFractionSyntax extends Node<'vulgarFraction'> {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

/**
 * `name` is canonical: `Pi` is `pi`, `ans` is `Ans` and `theta` is `θ`. An `unknown` is one letter with an optional
 * subscript. An `undefined` name is a word, or `Ans` when there is no such definition.
 */
export type ValueReference =
  | { readonly role: 'constant'; readonly name: ConstantName }
  | { readonly role: 'definition' | 'parameter' | 'unknown' | 'undefined'; readonly name: string };

export type FunctionReference =
  | { readonly role: 'builtin'; readonly name: BuiltinName }
  | { readonly role: 'definition' | 'undefined'; readonly name: string };

export type NameSyntax = Node<'name'> & ValueReference;

/** A missing operand, with an empty span. A tree that contains one has an error. */
export interface PlaceholderSyntax extends Node<'placeholder'> {
  /** Says what to enter, such as "Enter the lower bound". */
  readonly hint: string;
}

/** Text that has no reading. A tree that contains one has an error. */
export type InvalidSyntax = Node<'invalid'>;

/** Round brackets, or square or curly ones around a single operand of arithmetic, as in `2[3+4]`. */
export interface GroupSyntax extends Node<'group'> {
  readonly content: SyntaxNode;
  readonly brackets: Brackets;
}

export interface CollectionSyntax extends Node<'list' | 'set'> {
  readonly items: readonly SyntaxNode[];
  /** Null for a system that is written without brackets. */
  readonly brackets: Brackets | null;
}

/** Binds tighter than a product and looser than a power: `-2x` is `(-2)*x`, and `-2^2` is `-(2^2)`. */
interface SignSyntax extends Node<'sign'> {
  readonly operator: '+' | '-';
  readonly operand: SyntaxNode;
}

/** `=` is a trailing equals sign, which leaves the value of its operand unchanged. */
export type PostfixOperator = 'factorial' | 'transpose' | '%' | '°' | 'rad' | '=';

export interface PostfixSyntax extends Node<'postfix'> {
  readonly operator: PostfixOperator;
  readonly operatorSpan: SourceSpan;
  readonly operand: SyntaxNode;
}

export interface PowerSyntax extends Node<'power'> {
  readonly base: SyntaxNode;
  readonly exponent: SyntaxNode;
  /** `x^2`, `x²` or `sin^2(x)`. */
  readonly notation: 'caret' | 'superscript' | 'function';
}

interface PolarSyntax extends Node<'polar'> {
  readonly modulus: SyntaxNode;
  readonly operatorSpan: SourceSpan;
  readonly angle: SyntaxNode;
}

export interface ChainLink<Operator extends string> {
  readonly operator: Operator;
  /** Empty for implicit multiplication. */
  readonly operatorSpan: SourceSpan;
  readonly operand: SyntaxNode;
}

/** Operators of equal precedence, read from left to right. `links` has at least one entry. */
export interface Chain<Kind extends string, Operator extends string> extends Node<Kind> {
  readonly first: SyntaxNode;
  readonly links: readonly ChainLink<Operator>[];
}

export type SumSyntax = Chain<'sum', '+' | '-'>;
export type ProductSyntax = Chain<'product', '*' | '/' | 'mod'>;
type SetOperationSyntax = Chain<'setOperation', 'union' | 'intersection' | 'difference' | 'member'>;
/** With several links, such as `1<x<=2`, each operator relates its two neighbours. */
type RelationSyntax = Chain<'relation', RelationOperator>;
/** All links of one node have the same operator. */
type LogicSyntax = Chain<'logic', 'and' | 'or'>;
export type ChainSyntax = SumSyntax | ProductSyntax | SetOperationSyntax | RelationSyntax | LogicSyntax;
export type ChainOperator = ChainSyntax['links'][number]['operator'];

/** Also `sin x`, `√2`, `|x|`, `5C2`, `log_2(8)` and `∫x dx`. `args` is always in the order of the built-in table. */
export interface CallSyntax extends Node<'call'> {
  readonly callee: FunctionReference;
  readonly nameSpan: SourceSpan;
  readonly args: readonly SyntaxNode[];
  readonly brackets: Brackets | null;
  /** The order of the derivative in `f''(x)`. It is 0 for every built-in. */
  readonly primeCount: number;
  /** The side of a one-sided limit. */
  readonly direction: { readonly sign: '+' | '-'; readonly span: SourceSpan } | null;
}

/** `d/dx(f)` and `d²/dx² f`. */
export interface DerivativeSyntax extends Node<'derivative'> {
  readonly variable: NameSyntax | PlaceholderSyntax;
  readonly order: number;
  readonly operand: SyntaxNode;
}

/** The `dx` of `∫dx/x`: a factor with the value 1. `variable` is also the second argument of its integral. */
export interface DifferentialSyntax extends Node<'differential'> {
  readonly variable: NameSyntax | PlaceholderSyntax;
}

/** `f(x):=x^2+1` or `r:=3/4`. It occurs only at the root. */
export interface AssignmentSyntax extends Node<'assignment'> {
  readonly name: string;
  /** Empty for a variable. */
  readonly params: readonly string[];
  /** The text before `:=`. */
  readonly target: SyntaxNode;
  readonly operatorSpan: SourceSpan;
  readonly body: SyntaxNode;
}

export type SyntaxNode =
  | NumberSyntax
  | VulgarFractionSyntax
  | NameSyntax
  | PlaceholderSyntax
  | InvalidSyntax
  | GroupSyntax
  | CollectionSyntax
  | SignSyntax
  | PostfixSyntax
  | PowerSyntax
  | PolarSyntax
  | ChainSyntax
  | CallSyntax
  | DerivativeSyntax
  | DifferentialSyntax
  | AssignmentSyntax;

export interface ParseError {
  readonly category: 'incomplete' | 'syntax';
  /** In the user's words. */
  readonly message: string;
  readonly span: SourceSpan;
}

export type DefinitionSignature = Pick<EngineDefinition, 'type' | 'name' | 'params'>;

export interface ParseOptions {
  readonly definitions?: readonly DefinitionSignature[];
  /** Set for the body of a definition only, and empty unless that is a function. They hide definitions and constants. */
  readonly params?: readonly string[];
  /** Defaults to `MAX_INPUT_LENGTH`. */
  readonly maxLength?: number;
}

export interface ParseResult {
  /** Covers the whole text. */
  readonly tree: SyntaxNode;
  /** The first `syntax` error or, when there is none, the first `incomplete` one. */
  readonly error: ParseError | null;
}

import type { Expression } from '@/engine/expression/types';
import type { AngleMode, EngineDefinition } from '@/engine/protocol';
import type { SyntaxNode } from '@/engine/syntax/types';

/** The state that one request shares between its input and every definition that it uses. */
export interface Resolver {
  readonly angleMode: AngleMode;
  readonly definitions: readonly EngineDefinition[];
  /** A key is a variable's name, followed by the names that were hidden in it. */
  readonly variableValues: Map<string, Expression>;
  callCount: number;
  hasDecimalInput: boolean;
  convertSyntax(node: SyntaxNode, scope: Scope): Expression;
  computeValue(expression: Expression): Expression;
}

export interface Scope {
  readonly resolver: Resolver;
  /** The definitions that are being expanded, outermost first. Empty in the input itself. */
  readonly definitionStack: readonly EngineDefinition[];
  /** The symbol name of each bound variable, by its written name. */
  readonly boundNames: ReadonlyMap<string, string>;
  /** Symbol names that a bound variable must not take, because it would capture them. */
  readonly reservedNames: readonly string[];
  /** The bound variables of the input that also hide a definition inside the definitions that it uses. */
  readonly hiddenNames: readonly string[];
  /** True in an exponent, where an angle with a unit is in radians in both modes: `e^(i*90°)`. */
  readonly isInExponent?: boolean;
}

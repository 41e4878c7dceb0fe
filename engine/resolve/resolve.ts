import { SINGLE_LETTER_CONSTANTS } from '@/engine/builtins/unknowns';
import { isCollection, isCondition } from '@/engine/compute/predicates';
import { ZERO } from '@/engine/expression/create';
import { isCallTo } from '@/engine/expression/inspect';
import { replaceOutermost } from '@/engine/expression/substitute';
import { getChildren } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { getFreeVariables } from '@/engine/expression/variables';
import type { EngineDefinition } from '@/engine/protocol';
import { listValueNames } from '@/engine/syntax/inspect';
import type { SyntaxNode } from '@/engine/syntax/types';

import { convertSyntax } from './convert-syntax';
import { convertDefinitionBody } from './definitions';
import { bindName } from './scope';
import type { Resolver, Scope } from './types';

export type ResolveOptions = Pick<Resolver, 'angleMode' | 'definitions' | 'computeValue'>;

export interface ResolvedInput {
  expression: Expression;
  /** The value of each defined variable or constant that the input names. */
  variableValues: ReadonlyMap<string, Expression>;
  /** True when the input, or a definition that it uses, has a decimal or a percentage. */
  hasDecimalInput: boolean;
}

function createRootScope(options: ResolveOptions): Scope {
  const resolver = {
    ...options,
    convertSyntax,
    variableValues: new Map<string, Expression>(),
    callCount: 0,
    hasDecimalInput: false,
  };
  return { resolver, definitionStack: [], boundNames: new Map(), reservedNames: [], hiddenNames: [] };
}

/** Counts the equations and inequalities for which the input names no variable. */
function countEquations(expression: Expression): number {
  if (isCallTo(expression, 'solve')) {
    const [equations, variables] = expression.args.map(getChildren);
    return variables.length === 0 ? equations.length : 0;
  }
  const items = isCollection(expression) ? expression.items : [expression];
  return items.filter(isCondition).length;
}

function listRemainingUnknowns(expression: Expression): readonly string[] {
  return getFreeVariables(replaceOutermost(expression, (node) => (isCallTo(node, 'solve') ? ZERO : null)));
}

export function resolveInput(tree: SyntaxNode, options: ResolveOptions): ResolvedInput {
  const writtenNames = new Set(listValueNames(tree));
  let scope = createRootScope(options);
  let expression = convertSyntax(tree, scope);
  // A letter has one meaning: in d/dx(x^2)+x, the x that the derivative leaves unknown hides its definition throughout.
  const definedUnknowns = listRemainingUnknowns(expression).filter((name) => scope.resolver.variableValues.has(name));
  for (const name of definedUnknowns) {
    scope = bindName(scope, name);
    expression = convertSyntax(tree, scope);
  }
  // `c` and `g` are unknowns while there are fewer other unknowns than equations.
  for (const name of SINGLE_LETTER_CONSTANTS.filter((letter) => writtenNames.has(letter))) {
    if (getFreeVariables(expression).length >= countEquations(expression)) break;
    scope = bindName(scope, name);
    expression = convertSyntax(tree, scope);
  }
  return {
    expression,
    hasDecimalInput: scope.resolver.hasDecimalInput,
    variableValues: new Map([...scope.resolver.variableValues].filter(([name]) => writtenNames.has(name))),
  };
}

/** Converts the body of `definition` as if it were saved, in place of any definition of the same name. */
export function resolveNewDefinition(definition: EngineDefinition, options: ResolveOptions): ResolvedInput {
  const definitions = [definition, ...options.definitions.filter(({ name }) => name !== definition.name)];
  const scope = createRootScope({ ...options, definitions });
  const expression = convertDefinitionBody(definition, scope);
  return { expression, hasDecimalInput: scope.resolver.hasDecimalInput, variableValues: new Map() };
}

import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import { MathError } from '@/engine/derivation/errors';
import { createCall, createNumber, createSymbol, UNDEFINED } from '@/engine/expression/create';
import { containsKind } from '@/engine/expression/inspect';
import { hasOversizedNumber } from '@/engine/expression/size';
import { areIdentical, countNodes } from '@/engine/expression/traverse';
import type { Expression } from '@/engine/expression/types';
import { containsVariable, getFreeVariables, hasFreeVariables } from '@/engine/expression/variables';
import type { EngineDefinition } from '@/engine/protocol';
import { parseInput } from '@/engine/syntax/parse';

import { substituteParameters } from './parameters';
import type { Scope } from './types';

/** Definitions that each use the previous one twice expand exponentially; these limits stop that early. */
const MAX_EXPANDED_NODE_COUNT = 20_000;
const MAX_CALL_COUNT = 2000;

function findDefinition(name: string, scope: Scope): EngineDefinition {
  const definition = scope.resolver.definitions.find((candidate) => candidate.name === name);
  if (definition === undefined) throw new MathError('undefinedName', { name });
  if (scope.definitionStack.includes(definition)) throw new MathError('circularDefinition');
  return definition;
}

function checkExpandedSize(expression: Expression): Expression {
  if (countNodes(expression) > MAX_EXPANDED_NODE_COUNT || hasOversizedNumber(expression))
    throw new MathError('tooLarge');
  return expression;
}

/** Converts the body of `definition`, with each parameter as a symbol of the same name. */
export function convertDefinitionBody(
  definition: EngineDefinition,
  scope: Scope,
  reservedNames: readonly string[] = [],
): Expression {
  const { resolver } = scope;
  const isStoredValue = definition.angleMode !== undefined;
  const { tree, error } = parseInput(definition.body, {
    definitions: isStoredValue ? [] : resolver.definitions,
    params: definition.params,
    maxLength: isStoredValue ? Infinity : MAX_DEFINITION_BODY_LENGTH,
  });
  if (error !== null) throw new MathError('invalidDefinition', { name: definition.name, reason: error.message });
  const hiddenNames = definition.type === 'constant' ? [] : scope.hiddenNames;
  return resolver.convertSyntax(tree, {
    resolver,
    definitionStack: [...scope.definitionStack, definition],
    boundNames: new Map([...definition.params, ...hiddenNames].map((name) => [name, name])),
    hiddenNames,
    reservedNames: [...reservedNames, ...definition.params],
  });
}

/** A body with unknowns stays unsimplified, so that its domain conditions survive. */
export function resolveVariable(name: string, scope: Scope): Expression {
  const { variableValues, computeValue } = scope.resolver;
  const key = [name, ...scope.hiddenNames].join();
  const knownValue = variableValues.get(key);
  if (knownValue !== undefined) return knownValue;
  const body = checkExpandedSize(convertDefinitionBody(findDefinition(name, scope), scope));
  const value = hasFreeVariables(body) || containsKind(body, 'relation') ? body : checkExpandedSize(computeValue(body));
  variableValues.set(key, value);
  return value;
}

export function applyDefinedFunction(
  name: string,
  args: readonly Expression[],
  primeCount: number,
  scope: Scope,
): Expression {
  const definition = findDefinition(name, scope);
  const { params } = definition;
  if (args.length !== params.length)
    throw new MathError('argumentCount', { signature: `${name}(${params.join(', ')})` });
  scope.resolver.callCount += 1;
  if (scope.resolver.callCount > MAX_CALL_COUNT) throw new MathError('tooLarge');
  const body = convertDefinitionBody(definition, scope, args.flatMap(getFreeVariables));

  if (primeCount > 0) {
    if (params.length !== 1) throw new MathError('primeNeedsOneParameter', { name });
    const parameter = createSymbol(params[0]);
    const derivative = createCall('diff', body, parameter, createNumber(primeCount));
    return areIdentical(args[0], parameter) ? derivative : createCall('subs', derivative, parameter, args[0]);
  }
  const unusedArguments = args.filter((_, index) => !containsVariable(body, params[index]));
  if (unusedArguments.some((argument) => scope.resolver.computeValue(argument).kind === 'undefined')) return UNDEFINED;
  const values = new Map(params.map((param, index) => [param, args[index]]));
  return checkExpandedSize(substituteParameters(body, values, scope.resolver));
}

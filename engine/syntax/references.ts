import { BUILTIN_FUNCTIONS } from '@/engine/builtins/functions';
import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { EngineDefinition } from '@/engine/protocol';

import { parseInput } from './parse';
import { getChildNodes, listNodes } from './traverse';
import type { DefinitionSignature, SyntaxNode } from './types';

type DefinitionBody = Pick<EngineDefinition, 'body' | 'params'>;

/** The unknowns that a definition may leave free. */
const FREE_UNKNOWN_NAMES = new Set(['x', 'y', 'z', 't']);

function listBoundNames(node: SyntaxNode): string[] {
  if (node.kind === 'derivative') return node.variable.kind === 'name' ? [node.variable.name] : [];
  if (node.kind !== 'call' || node.callee.role !== 'builtin' || node.args.length < 2) return [];
  const secondParameterName = BUILTIN_FUNCTIONS[node.callee.name].parameterNames[1];
  if (secondParameterName !== 'variable' && secondParameterName !== 'index') return [];
  return listNodes(node.args[1]).flatMap((variable) => (variable.kind === 'name' ? [variable.name] : []));
}

function listFreeNames(node: SyntaxNode): string[] {
  if (node.kind === 'name') return node.role === 'constant' || node.role === 'parameter' ? [] : [node.name];
  const calleeNames = node.kind === 'call' && node.callee.role !== 'builtin' ? [node.callee.name] : [];
  const boundNames = listBoundNames(node);
  // A variable is bound in the first two children only: the bounds of a sum are outside its scope.
  const childNames = getChildNodes(node).flatMap((child, index) =>
    listFreeNames(child).filter((name) => index > 1 || !boundNames.includes(name)),
  );
  return [...calleeNames, ...childNames];
}

/** Lists, once each, the definitions that `body` uses and the names in it that a later definition could take. */
export function collectReferencedNames(
  { body, params }: DefinitionBody,
  definitions: readonly DefinitionSignature[],
): string[] {
  const { tree } = parseInput(body, { definitions, params, maxLength: MAX_DEFINITION_BODY_LENGTH });
  return [...new Set(listFreeNames(tree))];
}

/** Returns the first name in the body that is neither defined nor a free unknown. */
export function findUndefinedName(
  definition: DefinitionBody,
  definitions: readonly DefinitionSignature[],
): string | null {
  const isUndefined = (name: string) =>
    !FREE_UNKNOWN_NAMES.has(name) && !definitions.some((other) => other.name === name);
  return collectReferencedNames(definition, definitions).find(isUndefined) ?? null;
}

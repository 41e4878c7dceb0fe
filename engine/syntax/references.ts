import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import { FREE_UNKNOWN_NAMES } from '@/engine/builtins/unknowns';
import type { EngineDefinition, SourceSpan } from '@/engine/protocol';

import { findVariableArgument, listValueNames } from './inspect';
import { parseInput } from './parse';
import { tokenizeInput } from './tokenize';
import { getChildNodes } from './traverse';
import type { DefinitionSignature, ParseOptions, SyntaxNode } from './types';

/** Without `params`, `body` is read as an input and not as a definition. */
export type DefinitionBody = Pick<EngineDefinition, 'body'> & Pick<ParseOptions, 'params'>;

interface Reference {
  name: string;
  span: SourceSpan;
}

function listBoundNames(node: SyntaxNode): string[] {
  const variable = node.kind === 'derivative' ? node.variable : findVariableArgument(node);
  return variable === undefined ? [] : listValueNames(variable);
}

function listReferences(node: SyntaxNode): Reference[] {
  if (node.kind === 'name') return node.role === 'constant' || node.role === 'parameter' ? [] : [node];
  const callees =
    node.kind === 'call' && node.callee.role !== 'builtin' ? [{ ...node.callee, span: node.nameSpan }] : [];
  const boundNames = listBoundNames(node);
  // A variable is bound in the first two children only: the bounds of a sum are outside its scope.
  const childReferences = getChildNodes(node).flatMap((child, index) =>
    listReferences(child).filter(({ name }) => index > 1 || !boundNames.includes(name)),
  );
  return [...callees, ...childReferences];
}

function parseReferences({ body, params }: DefinitionBody, definitions: readonly DefinitionSignature[]): Reference[] {
  return listReferences(parseInput(body, { definitions, params, maxLength: MAX_DEFINITION_BODY_LENGTH }).tree);
}

/** Lists, once each, the definitions that the body uses and the names in it that a later definition could take. */
export function collectReferencedNames(
  definition: DefinitionBody,
  definitions: readonly DefinitionSignature[],
): string[] {
  return [...new Set(parseReferences(definition, definitions).map(({ name }) => name))];
}

/**
 * Returns the first name in the body that is neither defined nor a free unknown. A run of letters that has no known
 * name in it, such as `tax`, is returned whole.
 */
export function findUndefinedName(
  definition: DefinitionBody,
  definitions: readonly DefinitionSignature[],
): string | null {
  const reference = parseReferences(definition, definitions).find(
    ({ name }) => !FREE_UNKNOWN_NAMES.has(name) && !definitions.some((other) => other.name === name),
  );
  if (reference === undefined) return null;
  const { body, params } = definition;
  const runStart = body.slice(0, reference.span.start).search(/[a-z]*$/i);
  const letterRun = /^\w+/.exec(body.slice(runStart))?.[0] ?? reference.name;
  const isOneName = tokenizeInput(letterRun, { definitions, params }).every(
    (token) =>
      token.type === 'name' &&
      /^[a-z](?![a-z])/i.test(token.reference.name) &&
      ['unknown', 'constant'].includes(token.reference.role),
  );
  return isOneName ? letterRun : reference.name;
}

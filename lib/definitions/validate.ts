import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { EngineDefinition } from '@/engine/protocol';
import { validateDefinitionName, validateParameterNames } from '@/engine/syntax/name-rules';
import { parseInput } from '@/engine/syntax/parse';
import { collectReferencedNames } from '@/engine/syntax/references';
import type { Definition } from '@/lib/storage/definitions-format';

import { findCycle } from './dependencies';

/** A definition to save. With an `id`, it replaces the definition that has that id. */
export type DefinitionCandidate = EngineDefinition & Partial<Pick<Definition, 'id' | 'description'>>;

export interface DefinitionError {
  field: 'name' | 'params' | 'body';
  title: string;
  message: string;
  /** True when the field is only unfinished, so that more typing can resolve the error. */
  isIncomplete?: boolean;
}

/** Returns the errors that block saving `candidate` among `definitions`: at most one a field, in the form's order. */
export function validateDefinition(
  candidate: DefinitionCandidate,
  definitions: readonly Definition[],
): DefinitionError[] {
  const otherDefinitions = definitions.filter(({ id }) => id !== candidate.id);
  return [
    validateName(candidate, otherDefinitions),
    validateParameters(candidate),
    validateSyntax(candidate, otherDefinitions) ?? validateDependencies(candidate, otherDefinitions),
  ].filter((error) => error !== null);
}

function validateName({ name }: EngineDefinition, otherDefinitions: readonly Definition[]): DefinitionError | null {
  if (name === '')
    return { field: 'name', title: 'Enter a name', message: 'For example rate, v_0 or f.', isIncomplete: true };
  const message = validateDefinitionName(name);
  if (message !== null) return { field: 'name', title: "This name can't be used", message };
  const duplicate = otherDefinitions.find((definition) => definition.name === name);
  if (duplicate === undefined) return null;
  return {
    field: 'name',
    title: 'This name is taken',
    message: `You already have a ${duplicate.type} called ${name}.`,
  };
}

function validateParameters({ type, name, params }: EngineDefinition): DefinitionError | null {
  if (type !== 'function') return null;
  if (params.length === 0)
    return {
      field: 'params',
      title: 'Enter a parameter',
      message: 'A function needs at least one, such as x.',
      isIncomplete: true,
    };
  const message = params.includes(name) ? `${name} is the name of the function.` : validateParameterNames(params);
  return message === null ? null : { field: 'params', title: 'Check the parameters', message };
}

function validateSyntax(candidate: EngineDefinition, otherDefinitions: readonly Definition[]): DefinitionError | null {
  const { type, name, body, params } = candidate;
  const bodyNoun = type === 'function' ? 'formula' : 'value';
  if (body.trim() === '')
    return {
      field: 'body',
      title: `Enter a ${bodyNoun}`,
      message: 'Type it as you would on the calculator.',
      isIncomplete: true,
    };

  const title = `Check the ${bodyNoun}`;
  const { tree, error } = parseInput(body, {
    definitions: otherDefinitions,
    params,
    maxLength: MAX_DEFINITION_BODY_LENGTH,
  });
  const [leadingName] = body.split(/[\s(=]/);
  if (tree.kind === 'assignment' || (tree.kind === 'relation' && leadingName === name))
    return { field: 'body', title, message: 'Enter only the part after the equals sign.' };
  return error && { field: 'body', title, message: error.message, isIncomplete: error.category === 'incomplete' };
}

function validateDependencies(
  candidate: EngineDefinition,
  otherDefinitions: readonly Definition[],
): DefinitionError | null {
  if (collectReferencedNames(candidate, otherDefinitions).includes('Ans'))
    return {
      field: 'body',
      title: "Ans can't be saved",
      message: 'It changes with every result. Use its value instead.',
    };
  // An invalid or duplicate name would make the parser read other names as references to `candidate`.
  if (validateName(candidate, otherDefinitions) !== null) return null;
  const cycle = findCycle(candidate, otherDefinitions);
  return cycle && { field: 'body', title: 'Circular definition', message: describeCycle(cycle) };
}

function describeCycle(cycle: readonly string[]): string {
  if (cycle.length === 2) return `${cycle[0]} can't use itself.`;
  const clauses = cycle.slice(1).map((name, index) => `${cycle[index]} uses ${name}`);
  return `${clauses.slice(0, -1).join(', ')}, and ${clauses.at(-1)}. Change one of them.`;
}

import type { EngineDefinition } from '@/engine/protocol';
import type { Definition } from '@/lib/storage/definitions-format';

import { type DefinitionCandidate, validateDefinition } from './validate';

/** Returns the candidate that saves `definition` over the one with the same name, whose description it keeps. */
export function createOverwritingCandidate(
  definition: EngineDefinition,
  definitions: readonly Definition[],
): DefinitionCandidate {
  const savedDefinition = definitions.find(({ name }) => name === definition.name);
  return { ...definition, id: savedDefinition?.id, description: savedDefinition?.description };
}

/** Returns what saving `definition` would overwrite. An invalid definition cannot be saved, and overwrites nothing. */
export function findOverwrittenDefinition(
  definition: EngineDefinition,
  definitions: readonly Definition[],
): Definition | null {
  const candidate = createOverwritingCandidate(definition, definitions);
  if (validateDefinition(candidate, definitions).length > 0) return null;
  return definitions.find(({ id }) => id === candidate.id) ?? null;
}

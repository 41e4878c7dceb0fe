import { createStore } from 'zustand/vanilla';

import { type DefinitionCandidate, type DefinitionError, validateDefinition } from '@/lib/definitions/validate';
import type { StoredRecord } from '@/lib/storage/database';
import { type Definition, DEFINITIONS_FORMAT } from '@/lib/storage/definitions-format';
import { isWithinSizeLimit } from '@/lib/storage/record-format';

const STORAGE_FULL_ERROR: DefinitionError = {
  field: 'body',
  title: 'No room for this definition',
  message: 'Delete a long definition or a matrix you no longer need.',
};

export interface DefinitionsState {
  /** Sorted by `updatedAt`, latest first. */
  definitions: readonly Definition[];
  /** Adds `candidate`, or replaces the definition with its `id`. Returns the error that blocked it, or null. */
  saveDefinition(candidate: DefinitionCandidate): DefinitionError | null;
  deleteDefinition(id: string): void;
}

interface DefinitionsStoreOptions {
  record: StoredRecord<readonly Definition[]>;
  createId(): string;
}

export function createDefinitionsStore({ record, createId }: DefinitionsStoreOptions) {
  return createStore<DefinitionsState>()((set, get) => {
    function saveDefinitions(definitions: readonly Definition[]) {
      record.saveData(definitions);
      set({ definitions });
    }

    return {
      definitions: record.initialData,
      saveDefinition(candidate) {
        const [error] = validateDefinition(candidate, get().definitions);
        if (error !== undefined) return error;
        const { id = createId(), description = null } = candidate;
        const definitions = [
          { ...candidate, id, description, updatedAt: new Date().toISOString() },
          ...get().definitions.filter((definition) => definition.id !== id),
        ];
        if (!isWithinSizeLimit(DEFINITIONS_FORMAT, definitions)) return STORAGE_FULL_ERROR;
        saveDefinitions(definitions);
        return null;
      },
      deleteDefinition: (id) => saveDefinitions(get().definitions.filter((definition) => definition.id !== id)),
    };
  });
}

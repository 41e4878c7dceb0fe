import { z } from 'zod';

import { DEFINITION_NAME_PATTERN } from '@/engine/syntax/name-rules';
import { MAX_NAME_LENGTH } from '@/engine/syntax/vocabulary';

import { angleModeSchema, createListSchema, type RecordFormat, removeDuplicates } from './record-format';

export const DEFINITION_TYPES = ['variable', 'constant', 'function'] as const;
export type DefinitionType = (typeof DEFINITION_TYPES)[number];

export const engineDefinitionSchema = z.object({
  type: z.enum(DEFINITION_TYPES),
  name: z.string().regex(DEFINITION_NAME_PATTERN),
  params: z.array(z.string()).readonly(),
  body: z.string(),
  angleMode: angleModeSchema.optional(),
  isApproximate: z.boolean().optional(),
});

const definitionSchema = engineDefinitionSchema.extend({
  id: z.string(),
  description: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});

export type Definition = z.infer<typeof definitionSchema>;

/** Returns the first of `name_old`, `name_old2`, … that is not in `usedNames`. */
function findBackupName(name: string, usedNames: ReadonlySet<string>): string {
  for (let attemptCount = 1; ; attemptCount++) {
    const suffix = attemptCount === 1 ? '_old' : `_old${attemptCount}`;
    const backupName = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(backupName)) return backupName;
  }
}

/** The first definition of each name keeps it. The others are renamed, because the user never agreed to replace them. */
function renameDuplicates(definitions: readonly Definition[]): Definition[] {
  const usedNames = new Set(definitions.map(({ name }) => name));
  const firstDefinitions = new Set(removeDuplicates(definitions, ({ name }) => name));
  return definitions.map((definition) => {
    if (firstDefinitions.has(definition)) return definition;
    const name = findBackupName(definition.name, usedNames);
    usedNames.add(name);
    return { ...definition, name };
  });
}

export const DEFINITIONS_FORMAT: RecordFormat<readonly Definition[]> = {
  key: 'definitions',
  schema: createListSchema(definitionSchema),
  defaultData: [],
  maxByteCount: 400_000,
  mergeData(olderDefinitions, newerDefinitions) {
    const latestFirst = [...newerDefinitions, ...olderDefinitions].sort(
      (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    );
    return renameDuplicates(removeDuplicates(latestFirst, ({ id }) => id));
  },
};

import { z } from 'zod';

import { DEFINITION_NAME_PATTERN } from '@/engine/syntax/name-rules';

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

export const DEFINITIONS_FORMAT: RecordFormat<readonly Definition[]> = {
  key: 'definitions',
  schema: createListSchema(definitionSchema),
  defaultData: [],
  maxByteCount: 400_000,
  mergeData(primaryDefinitions, recoveryDefinitions) {
    const latestFirst = [...recoveryDefinitions, ...primaryDefinitions].sort(
      (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    );
    const latestVersions = removeDuplicates(latestFirst, (definition) => definition.id);
    return removeDuplicates(latestVersions, (definition) => definition.name);
  },
};

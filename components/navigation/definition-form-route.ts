import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { StoredValue } from '@/engine/protocol';
import { DEFINITION_TYPES, type DefinitionType } from '@/lib/storage/definitions-format';
import { angleModeSchema } from '@/lib/storage/record-format';

/** Edits the definition with `id`, adds one of `type`, or stores `value` as a new variable. */
type DefinitionFormRequest = { id: string } | { type: DefinitionType } | { value: StoredValue };

const paramsSchema = z
  .object({
    id: z.string(),
    type: z.enum(DEFINITION_TYPES),
    body: z.string(),
    angleMode: angleModeSchema,
    isApproximate: z.stringbool(),
  })
  .partial()
  .catch({});

export function openDefinitionForm(request: DefinitionFormRequest): void {
  router.navigate({ pathname: '/definition-form', params: 'value' in request ? encodeValue(request.value) : request });
}

export function useDefinitionFormParams() {
  return paramsSchema.parse(useLocalSearchParams());
}

function encodeValue({ text, angleMode, isApproximate = false }: StoredValue) {
  return { body: text, angleMode, isApproximate: String(isApproximate) };
}

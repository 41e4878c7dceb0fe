import { z } from 'zod';

import { RESULT_KINDS } from '@/engine/protocol';

import { engineDefinitionSchema } from './definitions-format';
import {
  angleModeSchema,
  createListSchema,
  type RecordFormat,
  removeDuplicates,
  storedValueSchema,
} from './record-format';

// The optional fields are omitted in the common case, so that 5,000 entries fit in one value.
const historyEntrySchema = z.object({
  id: z.string(),
  input: z.string(),
  /** Empty for a numeric-only result. */
  exactResult: z.string(),
  approxResult: z.string().nullable(),
  kind: z.enum(RESULT_KINDS),
  pinned: z.boolean(),
  createdAt: z.iso.datetime(),
  angleMode: angleModeSchema,
  /** The exact result, or else the numeric one, for display. Omitted when it equals `exactResult`. */
  latex: z.string().optional(),
  /** Omitted when the value is `exactResult` read in `angleMode`. Null when there is no value to reuse. */
  storedValue: storedValueSchema.nullable().optional(),
  /** The definitions that `input` used, as they were then. Null when they were too long to store. */
  definitions: z.array(engineDefinitionSchema).nullable().optional(),
  /** Set when `approxResult` equals the exact value. */
  isApproxExact: z.literal(true).optional(),
  prefersDecimal: z.literal(true).optional(),
  /** Set when the result is words, such as `No solution`. */
  isVerbal: z.literal(true).optional(),
  /** Set when the result was too long to store whole. */
  isAbbreviated: z.literal(true).optional(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const HISTORY_FORMAT: RecordFormat<readonly HistoryEntry[]> = {
  key: 'history',
  schema: createListSchema(historyEntrySchema),
  defaultData: [],
  maxByteCount: 1_750_000,
  mergeData: (olderEntries, newerEntries) =>
    removeDuplicates([...newerEntries, ...olderEntries], (entry) => entry.id).sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    ),
};

import { z } from 'zod';

import type { StoredValue } from '@/engine/protocol';

const FORMAT_VERSION = 1;

/** Describes the data that is stored under one storage key. */
export interface RecordFormat<Data> {
  key: string;
  schema: z.ZodType<Data>;
  defaultData: Data;
  /** The largest serialized size, in UTF-8 bytes. */
  maxByteCount: number;
  /** Combines the values of the primary key and the recovery key. */
  mergeData(olderData: Data, newerData: Data): Data;
}

export interface ParsedRecord<Data> {
  data: Data;
  /** The time of the write in milliseconds since the Unix epoch, or 0 when the value has none. */
  savedAt: number;
}

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  savedAt: z.number().catch(0),
  data: z.unknown(),
});

export const angleModeSchema = z.enum(['DEG', 'RAD']);

export const storedValueSchema: z.ZodType<StoredValue> = z.object({
  text: z.string().min(1),
  angleMode: angleModeSchema,
  isApproximate: z.boolean().optional(),
});

/** Accepts any array, and keeps the items that match `itemSchema`. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema.nullable().catch(null)).transform((items) => items.filter((item) => item !== null));
}

/** Keeps the first item for each key. */
export function removeDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
  }
  return [...itemsByKey.values()];
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, savedAt: Date.now(), data });
}

/** Throws when `json` is malformed, has another format version, or does not match the schema of `format`. */
export function parseRecord<Data>(format: RecordFormat<Data>, json: string): ParsedRecord<Data> {
  const { data, savedAt } = envelopeSchema.parse(JSON.parse(json));
  return { data: format.schema.parse(data), savedAt };
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isWithinSizeLimit<Data>(format: RecordFormat<Data>, data: Data): boolean {
  return countUtf8Bytes(serializeRecord(data)) <= format.maxByteCount;
}

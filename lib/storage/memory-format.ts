import { z } from 'zod';

import type { StoredValue } from '@/engine/protocol';

import { type RecordFormat, storedValueSchema } from './record-format';

export const MEMORY_SLOTS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type MemorySlot = (typeof MEMORY_SLOTS)[number];

export const ZERO_VALUE: StoredValue = { text: '0', angleMode: 'RAD' };

const memorySchema = z.object({
  main: storedValueSchema.catch(ZERO_VALUE),
  slots: z.record(z.enum(MEMORY_SLOTS), storedValueSchema.nullable().catch(null)),
});

export type Memory = z.infer<typeof memorySchema>;

/** An older value whose register has a newer one moves to the first empty slot, if there is one. */
function mergeMemories(olderMemory: Memory, newerMemory: Memory): Memory {
  const main = newerMemory.main.text === ZERO_VALUE.text ? olderMemory.main : newerMemory.main;
  const slots = { ...newerMemory.slots };
  for (const slot of MEMORY_SLOTS) slots[slot] ??= olderMemory.slots[slot];
  for (const value of listNonZeroValues(olderMemory)) {
    const isKept = listNonZeroValues({ main, slots }).some(
      ({ text, angleMode }) => text === value.text && angleMode === value.angleMode,
    );
    const emptySlot = MEMORY_SLOTS.find((slot) => slots[slot] === null);
    if (!isKept && emptySlot !== undefined) slots[emptySlot] = value;
  }
  return { main, slots };
}

function listNonZeroValues({ main, slots }: Memory): StoredValue[] {
  return [main, ...Object.values(slots)]
    .filter((value) => value !== null)
    .filter(({ text }) => text !== ZERO_VALUE.text);
}

export const MEMORY_FORMAT: RecordFormat<Memory> = {
  key: 'memory',
  schema: memorySchema,
  defaultData: memorySchema.parse({ slots: {} }),
  maxByteCount: 220_000,
  mergeData: mergeMemories,
};

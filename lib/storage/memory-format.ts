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

export const MEMORY_FORMAT: RecordFormat<Memory> = {
  key: 'memory',
  schema: memorySchema,
  defaultData: memorySchema.parse({ slots: {} }),
  maxByteCount: 220_000,
  mergeData(olderMemory, newerMemory) {
    const filledSlots = Object.entries(newerMemory.slots).filter(([, value]) => value !== null);
    return {
      main: newerMemory.main.text === ZERO_VALUE.text ? olderMemory.main : newerMemory.main,
      slots: { ...olderMemory.slots, ...Object.fromEntries(filledSlots) },
    };
  },
};

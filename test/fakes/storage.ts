import type { KeyValueStorage } from '@/lib/services';
import { countUtf8Bytes } from '@/lib/storage/record-format';

/** The size of Android's cursor window: a larger value is written, and cannot be read back. */
const MAX_READABLE_BYTE_COUNT = 2_000_000;
/** The size of AsyncStorage's database on Android. */
const MAX_TOTAL_BYTE_COUNT = 6_000_000;

interface FakeStorageOptions {
  entries?: Record<string, string>;
  rejectReads?: boolean;
  rejectWrites?: boolean;
}

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  rejectReads: boolean;
  rejectWrites: boolean;
}

/** An in-memory AsyncStorage with Android's size limits. `rejectReads` and `rejectWrites` can be changed later. */
export function createFakeStorage(options: FakeStorageOptions = {}): FakeStorage {
  const { entries = {}, rejectReads = false, rejectWrites = false } = options;
  const values = new Map(Object.entries(entries));
  const storage: FakeStorage = {
    values,
    rejectReads,
    rejectWrites,
    async getItem(key) {
      if (storage.rejectReads) throw new Error(`getItem rejected for key ${key}`);
      const value = values.get(key) ?? null;
      if (value !== null && countUtf8Bytes(value) > MAX_READABLE_BYTE_COUNT)
        throw new Error(`value of key ${key} exceeds ${MAX_READABLE_BYTE_COUNT} bytes`);
      return value;
    },
    async setItem(key, value) {
      if (storage.rejectWrites) throw new Error(`setItem rejected for key ${key}`);
      if (countUtf8Bytes([...new Map(values).set(key, value).values()].join('')) > MAX_TOTAL_BYTE_COUNT)
        throw new Error(`writing key ${key} exceeds the total of ${MAX_TOTAL_BYTE_COUNT} bytes`);
      values.set(key, value);
    },
    async multiRemove(keys) {
      if (storage.rejectWrites) throw new Error(`multiRemove rejected for keys ${keys.join(', ')}`);
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}

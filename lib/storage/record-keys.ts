/** A record has a primary key, and a recovery key that takes the writes while the primary value is unreadable. */
import type { KeyValueStorage } from '@/lib/services';

import { countUtf8Bytes, type ParsedRecord, parseRecord, type RecordFormat } from './record-format';

/** Stores a serialized record without overwriting a value that could not be read. Rejects when it cannot. */
export type RecordWriter = (json: string) => Promise<void>;

interface LoadedRecord<Data> {
  data: Data;
  /** True when `data` is the default because the stored value could not be read. */
  isUnreadable: boolean;
  writeRecord: RecordWriter;
}

type ReadOutcome<Data> =
  { key: string; status: 'valid'; record: ParsedRecord<Data> } | { key: string; status: 'missing' | 'unreadable' };

export function getStorageKeys(key: string): [primaryKey: string, recoveryKey: string] {
  return [key, `${key}.recovery`];
}

/** Reads and merges the values of both keys of `format`. Never rejects. */
export async function loadRecord<Data>(
  storage: KeyValueStorage,
  format: RecordFormat<Data>,
): Promise<LoadedRecord<Data>> {
  const outcomes = await readKeys(storage, format);
  const validOutcomes = outcomes.filter((outcome) => outcome.status === 'valid');
  let writableKey = outcomes.find(({ status }) => status !== 'unreadable')?.key;
  const mergedKeys = validOutcomes.map(({ key }) => key).filter((key) => key !== writableKey);

  async function writeRecord(json: string): Promise<void> {
    if (countUtf8Bytes(json) > format.maxByteCount)
      throw new RangeError(`record ${format.key} exceeds its maxByteCount of ${format.maxByteCount}`);
    // When both reads failed, the record holds none of the stored data, so only an empty key is safe to write.
    writableKey ??= (await readKeys(storage, format)).find(({ status }) => status === 'missing')?.key;
    if (writableKey === undefined) throw new Error(`both keys of record ${format.key} may hold unread data`);
    await storage.setItem(writableKey, json);
    if (mergedKeys.length > 0) await storage.multiRemove(mergedKeys);
  }

  if (validOutcomes.length === 0) {
    const isUnreadable = outcomes.some(({ status }) => status === 'unreadable');
    return { data: format.defaultData, isUnreadable, writeRecord };
  }
  // The recovery value is the older one when it was unreadable, or not yet removed, at the last primary write.
  const oldestFirst = validOutcomes.map(({ record }) => record).sort((left, right) => left.savedAt - right.savedAt);
  return { data: oldestFirst.map(({ data }) => data).reduce(format.mergeData), isUnreadable: false, writeRecord };
}

function readKeys<Data>(storage: KeyValueStorage, format: RecordFormat<Data>): Promise<ReadOutcome<Data>[]> {
  async function readKey(key: string): Promise<ReadOutcome<Data>> {
    try {
      const json = await storage.getItem(key);
      return json === null ? { key, status: 'missing' } : { key, status: 'valid', record: parseRecord(format, json) };
    } catch {
      return { key, status: 'unreadable' };
    }
  }
  return Promise.all(getStorageKeys(format.key).map(readKey));
}

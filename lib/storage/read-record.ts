import type { KeyValueStorage } from '@/lib/services';

import { parseRecord, type RecordFormat } from './record-format';

/** Where the next state of a record may be written without destroying a value that could not be read. */
export interface WriteTarget {
  /** Null when both keys of the record hold unreadable values. */
  key: string | null;
  /** Keys whose data was merged into the record. They are removed once `key` is written. */
  mergedKeys: string[];
}

interface LoadedRecord<Data> {
  data: Data;
  target: WriteTarget;
  /** True when `data` is the default because the stored value could not be read. */
  isUnreadable: boolean;
}

type ReadOutcome<Data> = { status: 'valid'; data: Data } | { status: 'missing' | 'unreadable' };

export function getStorageKeys(key: string): [primaryKey: string, recoveryKey: string] {
  return [key, `${key}.recovery`];
}

/** Reads the primary and the recovery key of `format`. Never rejects. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  format: RecordFormat<Data>,
): Promise<LoadedRecord<Data>> {
  const keys = getStorageKeys(format.key);
  const outcomes = await Promise.all(keys.map((key) => readValue(storage, key, format)));
  const validData = outcomes.flatMap((outcome) => (outcome.status === 'valid' ? [outcome.data] : []));
  const writableKey = keys.find((_, index) => outcomes[index].status !== 'unreadable') ?? null;
  return {
    data: validData.length > 0 ? validData.reduce(format.mergeData) : format.defaultData,
    target: {
      key: writableKey,
      mergedKeys: keys.filter((key, index) => key !== writableKey && outcomes[index].status === 'valid'),
    },
    isUnreadable: validData.length === 0 && outcomes.some((outcome) => outcome.status === 'unreadable'),
  };
}

async function readValue<Data>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Data>,
): Promise<ReadOutcome<Data>> {
  try {
    const json = await storage.getItem(key);
    return json === null ? { status: 'missing' } : { status: 'valid', data: parseRecord(format, json) };
  } catch {
    return { status: 'unreadable' };
  }
}

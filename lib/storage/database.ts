import type { KeyValueStorage } from '@/lib/services';

import { DEFINITIONS_FORMAT } from './definitions-format';
import { DRAFT_FORMAT } from './draft-format';
import { HISTORY_FORMAT } from './history-format';
import { MEMORY_FORMAT } from './memory-format';
import { type RecordFormat, serializeRecord } from './record-format';
import { getStorageKeys, loadRecord } from './record-keys';
import { SETTINGS_FORMAT } from './settings-format';
import { createWriteQueue } from './write-queue';

export interface StoredRecord<Data> {
  initialData: Data;
  /** Writes in the background. A failure goes to `reportWriteError`. */
  saveData(data: Data): void;
}

interface DatabaseOptions {
  storage: KeyValueStorage;
  reportReadError(): void;
  /** `isRepeated` is true when the previous write of `key` failed too. */
  reportWriteError(failure: { key: string; isRepeated: boolean }): void;
}

/** Reads every record. Writing is only possible through the result, so no write precedes the first read. */
export async function openDatabase({ storage, reportReadError, reportWriteError }: DatabaseOptions) {
  const writeQueue = createWriteQueue();
  const storageKeys: string[] = [];

  async function openRecord<Data>(format: RecordFormat<Data>): Promise<StoredRecord<Data>> {
    storageKeys.push(...getStorageKeys(format.key));
    const { data: initialData, isUnreadable, writeRecord } = await loadRecord(storage, format);
    if (isUnreadable) reportReadError();
    let hasLastWriteFailed = false;
    return {
      initialData,
      async saveData(data) {
        const isWritten = await writeQueue.enqueueWrite(writeRecord, serializeRecord(data));
        if (!isWritten) reportWriteError({ key: format.key, isRepeated: hasLastWriteFailed });
        hasLastWriteFailed = !isWritten;
      },
    };
  }

  const [history, definitions, memory, settings, draft] = await Promise.all([
    openRecord(HISTORY_FORMAT),
    openRecord(DEFINITIONS_FORMAT),
    openRecord(MEMORY_FORMAT),
    openRecord(SETTINGS_FORMAT),
    openRecord(DRAFT_FORMAT),
  ]);
  return {
    records: { history, definitions, memory, settings, draft },
    /** Removes every key. Afterwards `records` write nothing, and the database must be opened again. */
    deleteDatabase: () => writeQueue.closeAfterTask(() => storage.multiRemove(storageKeys)),
  };
}

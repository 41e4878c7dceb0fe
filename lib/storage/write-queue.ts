import { createTaskQueue } from '@/lib/task-queue';

import type { RecordWriter } from './record-keys';

/** Runs writes one at a time, so that the last state of each record wins. */
export function createWriteQueue() {
  const enqueueTask = createTaskQueue();
  const pendingValues = new Map<RecordWriter, string>();
  let isClosed = false;

  /** Returns the writers that failed. Their values stay pending. */
  async function flushPendingValues(): Promise<RecordWriter[]> {
    const failedWriters = [];
    for (const [writeRecord, json] of [...pendingValues]) {
      try {
        await writeRecord(json);
        if (pendingValues.get(writeRecord) === json) pendingValues.delete(writeRecord);
      } catch {
        failedWriters.push(writeRecord);
      }
    }
    return failedWriters;
  }

  return {
    /** Resolves to false when the write fails. The next write of any record then retries it. */
    enqueueWrite(writeRecord: RecordWriter, json: string): Promise<boolean> {
      // Reinserting orders the records by their last change: a commit stores its history entry, then clears the draft.
      pendingValues.delete(writeRecord);
      pendingValues.set(writeRecord, json);
      return enqueueTask(async () => isClosed || !(await flushPendingValues()).includes(writeRecord));
    },

    /** Runs `finalTask` after the queued writes, and discards every later write. Stays open when it rejects. */
    closeAfterTask(finalTask: () => Promise<void>): Promise<void> {
      return enqueueTask(async () => {
        await finalTask();
        isClosed = true;
      });
    },
  };
}

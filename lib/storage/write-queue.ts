import type { KeyValueStorage } from '@/lib/services';
import { createTaskQueue } from '@/lib/task-queue';

import type { WriteTarget } from './read-record';

/** Runs the writes to `storage` one at a time, so that the last state of each target wins. */
export function createWriteQueue(storage: KeyValueStorage) {
  const enqueueTask = createTaskQueue();
  const pendingValues = new Map<WriteTarget, string>();
  let isClosed = false;

  async function writeValue(target: WriteTarget, json: string): Promise<boolean> {
    if (target.key === null) return false;
    try {
      await storage.setItem(target.key, json);
      if (target.mergedKeys.length > 0) await storage.multiRemove(target.mergedKeys);
      return true;
    } catch {
      return false;
    }
  }

  /** Returns the targets whose write failed. Their values stay pending. */
  async function flushPendingValues(): Promise<WriteTarget[]> {
    const failedTargets = [];
    for (const [target, json] of [...pendingValues]) {
      const isWritten = await writeValue(target, json);
      if (!isWritten) failedTargets.push(target);
      else if (pendingValues.get(target) === json) pendingValues.delete(target);
    }
    return failedTargets;
  }

  return {
    /** Resolves to false when the write fails. The next write to any target then retries it. */
    enqueueWrite(target: WriteTarget, json: string): Promise<boolean> {
      pendingValues.set(target, json);
      return enqueueTask(async () => isClosed || !(await flushPendingValues()).includes(target));
    },

    /** Removes `keys` and discards every later write. Rejects, and stays open, when the removal fails. */
    removeKeysAndClose(keys: readonly string[]): Promise<void> {
      return enqueueTask(async () => {
        await storage.multiRemove(keys);
        isClosed = true;
      });
    },
  };
}

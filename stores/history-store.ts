import { createStore } from 'zustand/vanilla';

import { type Calculation, createHistoryEntry } from '@/lib/history/entry';
import { evictEntries } from '@/lib/history/eviction';
import type { StoredRecord } from '@/lib/storage/database';
import type { HistoryEntry } from '@/lib/storage/history-format';

import type { ToastState } from './toast-store';

export interface HistoryState {
  /** Sorted by `createdAt`, latest first. */
  entries: readonly HistoryEntry[];
  /** Returns false, and shows a toast, when pinned entries leave no room. */
  addEntry(calculation: Calculation): boolean;
  togglePin(id: string): void;
  deleteEntry(id: string): void;
  clearUnpinnedEntries(): void;
  /** Removes the oldest unpinned entries until at most `maxEntryCount` entries remain. */
  trimEntries(maxEntryCount: number): void;
}

interface HistoryStoreOptions {
  record: StoredRecord<readonly HistoryEntry[]>;
  createId(): string;
  getHistoryLimit(): number;
  showToast: ToastState['showToast'];
}

export function createHistoryStore({ record, createId, getHistoryLimit, showToast }: HistoryStoreOptions) {
  return createStore<HistoryState>()((set, get) => {
    function saveEntries(changedEntries: readonly HistoryEntry[]) {
      // A merge of two stored values can pass the size limit, which would make the write of a pin or a deletion fail.
      const entries = evictEntries(changedEntries, Infinity);
      record.saveData(entries);
      set({ entries });
    }

    return {
      entries: record.initialData,
      addEntry(calculation) {
        const entry = createHistoryEntry(calculation, { id: createId(), createdAt: new Date().toISOString() });
        // Unreadable settings reset the limit to its default, which must not evict the entries above it.
        const maxEntryCount = Math.max(getHistoryLimit(), get().entries.length);
        const entries = evictEntries([entry, ...get().entries], maxEntryCount);
        if (entries[0] !== entry) {
          showToast({
            tone: 'warning',
            title: 'History is full of pinned calculations',
            message: 'Unpin some to keep new results.',
          });
          return false;
        }
        saveEntries(entries);
        return true;
      },
      togglePin: (id) =>
        saveEntries(get().entries.map((entry) => (entry.id === id ? { ...entry, pinned: !entry.pinned } : entry))),
      deleteEntry: (id) => saveEntries(get().entries.filter((entry) => entry.id !== id)),
      clearUnpinnedEntries: () => saveEntries(get().entries.filter((entry) => entry.pinned)),
      trimEntries: (maxEntryCount) => saveEntries(evictEntries(get().entries, maxEntryCount)),
    };
  });
}

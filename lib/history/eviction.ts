import { HISTORY_FORMAT, type HistoryEntry } from '@/lib/storage/history-format';
import { countUtf8Bytes, serializeRecord } from '@/lib/storage/record-format';

const byteCountCache = new WeakMap<HistoryEntry, number>();

/** Counts the entry's separator, and counts it as unpinned, so that unpinning cannot pass the size limit. */
function countEntryBytes(entry: HistoryEntry): number {
  const byteCount = byteCountCache.get(entry) ?? countUtf8Bytes(`${JSON.stringify({ ...entry, pinned: false })},`);
  byteCountCache.set(entry, byteCount);
  return byteCount;
}

/**
 * Removes unpinned entries from the end of `entries` until the rest is within `maxEntryCount` and the size limit of
 * the history record, or only pinned entries remain.
 */
export function evictEntries(entries: readonly HistoryEntry[], maxEntryCount: number): HistoryEntry[] {
  let byteCount = entries.reduce((total, entry) => total + countEntryBytes(entry), serializeRecord([]).length);
  const evictedEntries = new Set<HistoryEntry>();
  for (const entry of entries.filter(({ pinned }) => !pinned).reverse()) {
    if (entries.length - evictedEntries.size <= maxEntryCount && byteCount <= HISTORY_FORMAT.maxByteCount) break;
    evictedEntries.add(entry);
    byteCount -= countEntryBytes(entry);
  }
  return entries.filter((entry) => !evictedEntries.has(entry));
}

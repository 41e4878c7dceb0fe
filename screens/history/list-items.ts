import { formatCount } from '@/lib/formatting/pluralize';
import type { HistoryEntry } from '@/lib/storage/history-format';

import { filterEntries } from './search';

type HeaderItem = { type: 'label'; key: string; label: string } | { type: 'day'; key: string; timestamp: string };

interface EntryItem {
  type: 'entry';
  key: string;
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
  isInDayGroup: boolean;
}

export type ListItem = HeaderItem | EntryItem;

/** Returns the pinned entries and then the others by day or, when there is a `searchTerm`, its matches. */
export function buildListItems(entries: readonly HistoryEntry[], searchTerm: string): ListItem[] {
  if (searchTerm !== '') {
    const matches = filterEntries(entries, searchTerm);
    return buildSection({ type: 'label', key: 'matches', label: formatMatchCount(matches.length) }, matches);
  }
  const pinnedEntries = entries.filter((entry) => entry.pinned);
  const daySections = groupEntriesByDay(entries.filter((entry) => !entry.pinned)).map((dayEntries) => {
    const [{ id, createdAt }] = dayEntries;
    return buildSection({ type: 'day', key: `day-${id}`, timestamp: createdAt }, dayEntries);
  });
  return buildSection({ type: 'label', key: 'pinned', label: 'Pinned' }, pinnedEntries).concat(...daySections);
}

export function formatMatchCount(matchCount: number): string {
  return formatCount(matchCount, 'match', 'matches');
}

function buildSection(header: HeaderItem, entries: readonly HistoryEntry[]): ListItem[] {
  if (entries.length === 0) return [];
  const entryItems = entries.map<EntryItem>((entry, index) => ({
    type: 'entry',
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
    isInDayGroup: header.type === 'day',
  }));
  return [header, ...entryItems];
}

/** Groups consecutive entries of the same local day. ISO timestamps compare as strings, so few are parsed. */
function groupEntriesByDay(entries: readonly HistoryEntry[]): HistoryEntry[][] {
  const groups: HistoryEntry[][] = [];
  let [dayStart, dayEnd] = ['', ''];
  for (const entry of entries) {
    if (entry.createdAt < dayStart || entry.createdAt > dayEnd) {
      const date = new Date(entry.createdAt);
      dayStart = new Date(date.setHours(0, 0, 0, 0)).toISOString();
      dayEnd = new Date(date.setHours(23, 59, 59, 999)).toISOString();
      groups.push([]);
    }
    groups[groups.length - 1].push(entry);
  }
  return groups;
}

import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyView } from '@/components/feedback/EmptyView';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { useDebouncedValue } from '@/components/hooks/use-debounced-value';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { HistoryEntry } from '@/lib/storage/history-format';
import { useCalculatorStore, useHistoryStore } from '@/stores/hooks';

import { ClearHistoryConfirmation } from './ClearHistoryConfirmation';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { buildListItems, formatMatchCount } from './list-items';
import { normalizeSearchText } from './search';

/** `useDeferredValue` is no alternative: FlashList mutates its layouts in render, and throws after an interrupted one. */
const SEARCH_DELAY_MS = 80;

export function HistoryScreen() {
  const entries = useHistoryStore((state) => state.entries);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const clearButton = <Button variant="text" label="Clear all" onPress={() => setIsConfirmingClear(true)} />;
  return (
    <ScreenFrame title="History" action={entries.some((entry) => !entry.pinned) && clearButton}>
      {entries.length > 0 ? <SearchableEntries entries={entries} /> : <EmptyHistory />}
      {isConfirmingClear && <ClearHistoryConfirmation onClose={() => setIsConfirmingClear(false)} />}
    </ScreenFrame>
  );
}

function EmptyHistory() {
  return (
    <ScreenScrollView>
      <EmptyView
        icon="time-outline"
        title="No calculations yet."
        hint="Press = on the calculator and the result is kept here."
        action={
          <Button isRound icon="school-outline" label="Browse examples" onPress={() => router.navigate('/examples')} />
        }
      />
    </ScreenScrollView>
  );
}

function SearchableEntries({ entries }: { entries: readonly HistoryEntry[] }) {
  const styles = useThemedStyles(buildStyles);
  const insertText = useCalculatorStore((state) => state.insertText);
  const [query, setQuery] = useState('');
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null);
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const searchTerm = normalizeSearchText(debouncedQuery);
  const items = useMemo(() => buildListItems(entries, searchTerm), [entries, searchTerm]);
  useAnnouncement(searchTerm === '' ? null : formatMatchCount(items.filter(({ type }) => type === 'entry').length));

  const insertEntry = useCallback(
    (entry: HistoryEntry) => {
      insertText(entry.input);
      router.dismissTo('/');
    },
    [insertText],
  );

  return (
    <>
      <View style={styles.searchBar}>
        <SearchField value={query} placeholder="Search history" onChangeText={setQuery} />
      </View>
      {items.length > 0 ? (
        <EntryList items={items} searchTerm={searchTerm} onPress={insertEntry} onLongPress={setSelectedEntry} />
      ) : (
        <ScreenScrollView>
          <EmptyView
            icon="search-outline"
            title={`No matches for “${debouncedQuery.trim()}”`}
            hint="Search looks at both inputs and results."
            action={<Button isRound variant="tinted" label="Clear search" onPress={() => setQuery('')} />}
          />
        </ScreenScrollView>
      )}
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    searchBar: { paddingHorizontal: spacing.large, paddingTop: spacing.medium, paddingBottom: spacing.small },
  });
}

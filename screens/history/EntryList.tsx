import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';

import { SectionLabel } from '@/components/list/SectionLabel';
import { useScreenContentPadding } from '@/components/screen/ScreenScrollView';
import { formatDay } from '@/lib/formatting/dates';
import type { HistoryEntry } from '@/lib/storage/history-format';

import { EntryRow } from './EntryRow';
import type { ListItem } from './list-items';

/** Each rendered row is typeset again when its highlight changes, so few are kept outside the viewport. */
const DRAW_DISTANCE = 150;

/** The screen transition waits for the first render, so that render typesets only the top rows. */
const INITIAL_ITEM_COUNT = 4;

interface EntryListProps {
  items: readonly ListItem[];
  searchTerm: string;
  onPress: (entry: HistoryEntry) => void;
  onLongPress: (entry: HistoryEntry) => void;
}

export const EntryList = memo(function EntryList({ items, ...rowProps }: EntryListProps) {
  const padding = useScreenContentPadding();
  const [hasPainted, setHasPainted] = useState(false);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [rowProps.searchTerm]);

  function renderItem({ item }: ListRenderItemInfo<ListItem>) {
    if (item.type !== 'entry')
      return <SectionLabel label={item.type === 'day' ? formatDay(item.timestamp) : item.label} />;
    const { entry, isFirst, isLast, isInDayGroup } = item;
    return <EntryRow entry={entry} isFirst={isFirst} isLast={isLast} isInDayGroup={isInDayGroup} {...rowProps} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={hasPainted ? items : items.slice(0, INITIAL_ITEM_COUNT)}
      onLoad={() => setHasPainted(true)}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
    />
  );
});

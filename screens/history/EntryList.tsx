import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, memo, useEffect, useMemo, useRef, useState } from 'react';

import { SectionLabel } from '@/components/list/SectionLabel';
import { useScreenContentPadding } from '@/components/screen/ScreenScrollView';
import { formatDay } from '@/lib/formatting/dates';
import type { HistoryEntry } from '@/lib/storage/history-format';

import { EntryRow } from './EntryRow';
import type { ListItem } from './list-items';

/** Each rendered row is typeset again when its highlight changes, so few are kept outside the viewport. */
const DRAW_DISTANCE = 150;

/**
 * The screen transition waits for the first render, so it has only the top items. They are the list's header, which
 * needs none of the passes in which the list measures its items.
 */
const HEADER_ITEM_COUNT = 4;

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
  const virtualizedItems = useMemo(() => (hasPainted ? items.slice(HEADER_ITEM_COUNT) : []), [hasPainted, items]);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [rowProps.searchTerm]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type !== 'entry')
      return <SectionLabel label={item.type === 'day' ? formatDay(item.timestamp) : item.label} />;
    const { entry, isFirst, isLast, isInDayGroup } = item;
    return <EntryRow entry={entry} isFirst={isFirst} isLast={isLast} isInDayGroup={isInDayGroup} {...rowProps} />;
  }

  return (
    <FlashList
      ref={listRef}
      ListHeaderComponent={
        <>
          {items.slice(0, HEADER_ITEM_COUNT).map((item, index) => (
            <Fragment key={index}>{renderItem({ item })}</Fragment>
          ))}
        </>
      }
      data={virtualizedItems}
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

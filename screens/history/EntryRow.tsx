import { useFlashListContext } from '@shopify/flash-list';
import { memo, useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Divider } from '@/components/list/Divider';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { formatTime, formatTimeOrDay } from '@/lib/formatting/dates';
import type { HistoryEntry } from '@/lib/storage/history-format';

import { formatEntrySpeech } from './entry-display';
import { EntrySummary } from './EntrySummary';

interface EntryRowProps {
  entry: HistoryEntry;
  searchTerm: string;
  isFirst: boolean;
  isLast: boolean;
  isInDayGroup: boolean;
  onPress: (entry: HistoryEntry) => void;
  onLongPress: (entry: HistoryEntry) => void;
}

/** A virtualized list has no view around a section, so each row draws its own part of the section's panel. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { isFirst, isLast, isInDayGroup, onPress, onLongPress } = props;
  const { entry, searchTerm } = useDeferredSearch(props);
  const styles = useThemedStyles(buildStyles);
  const speech = useMemo(() => formatEntrySpeech(entry), [entry]);
  const timeLabel = isInDayGroup ? formatTime(entry.createdAt) : formatTimeOrDay(entry.createdAt);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      <Touchable
        testID="history-entry"
        accessibilityLabel={`${speech}. ${entry.pinned ? 'Pinned, ' : ''}${timeLabel}`}
        accessibilityHint="Inserts the calculation into the calculator"
        longPressLabel="Pin, copy or delete"
        onPress={() => onPress(entry)}
        onLongPress={() => onLongPress(entry)}
      >
        <EntrySummary entry={entry} timeLabel={timeLabel} searchTerm={searchTerm} />
      </Touchable>
    </View>
  );
});

/** A new search term typesets every row, so it renders in the background. A row that scrolls into view does not. */
function useDeferredSearch(props: EntryRowProps): Pick<EntryRowProps, 'entry' | 'searchTerm'> {
  const deferredProps = useDeferredValue(props);
  const list = useFlashListContext();
  // The list does not take part in the background render, which can change the row's height.
  useLayoutEffect(() => list?.layout(), [list, deferredProps.searchTerm]);
  return deferredProps.searchTerm === props.searchTerm ? props : deferredProps;
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: color.outlineDefault,
      backgroundColor: color.backgroundContainer,
    },
    firstRow: {
      marginTop: spacing.small,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
    },
    lastRow: {
      marginBottom: spacing.small,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.panel,
      borderBottomRightRadius: radius.panel,
    },
  });
}

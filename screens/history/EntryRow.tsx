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

interface EntryButtonProps {
  entry: HistoryEntry;
  searchTerm: string;
  isInDayGroup: boolean;
  onPress: (entry: HistoryEntry) => void;
  onLongPress: (entry: HistoryEntry) => void;
}

interface EntryRowProps extends EntryButtonProps {
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list has no view around a section, so each row draws its own part of the section's panel. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { isFirst, isLast, onPress, onLongPress } = props;
  const { entry, searchTerm, isInDayGroup } = useDeferredSearch(props);
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      <EntryButton
        entry={entry}
        searchTerm={searchTerm}
        isInDayGroup={isInDayGroup}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    </View>
  );
});

/** Memoized, so that the urgent render after a new search term, which still has the previous props, skips it. */
const EntryButton = memo(function EntryButton(props: EntryButtonProps) {
  const { entry, searchTerm, isInDayGroup, onPress, onLongPress } = props;
  const speech = useMemo(() => formatEntrySpeech(entry), [entry]);
  const timeLabel = isInDayGroup ? formatTime(entry.createdAt) : formatTimeOrDay(entry.createdAt);
  return (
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
  );
});

/** A new search term typesets every row, so it renders in the background. A row that scrolls into view does not. */
function useDeferredSearch(props: EntryRowProps): EntryButtonProps {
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

import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { useThemedStyles } from '@/components/theme/use-theme';
import { Touchable } from '@/components/Touchable';
import type { Theme } from '@/constants/theme';
import { formatTime, formatTimeOrDay } from '@/lib/dates';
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
  const { entry, searchTerm, isFirst, isLast, isInDayGroup, onPress, onLongPress } = props;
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

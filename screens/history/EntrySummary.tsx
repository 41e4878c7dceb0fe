import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_ROW_MATH_WIDTH, RowMath } from '@/components/math/RowMath';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { convertAngleMode } from '@/lib/insertion/angle-mode';
import type { HistoryEntry } from '@/lib/storage/history-format';
import { useSettingsStore } from '@/stores/hooks';

import { formatEntryInputLatex, formatEntryResult } from './entry-display';
import { highlightMatches } from './highlight';
import { KindIcon } from './KindIcon';

interface EntrySummaryProps {
  entry: HistoryEntry;
  timeLabel: string;
  searchTerm?: string;
}

/** The input, result and time of a history entry. */
export function EntrySummary({ entry, timeLabel, searchTerm = '' }: EntrySummaryProps) {
  const styles = useThemedStyles(buildStyles);
  const settings = useSettingsStore((state) => state.settings);
  const { primaryLatex, secondaryLatex, caption } = useMemo(
    () => formatEntryResult(entry, settings),
    [entry, settings],
  );
  const inputLatex = useMemo(() => formatEntryInputLatex(entry), [entry]);
  const { input, angleMode } = entry;
  const differsInCurrentMode = convertAngleMode({ text: input, angleMode }, settings.angleMode) !== input;
  return (
    <View style={styles.summary}>
      <KindIcon kind={entry.kind} />
      <View style={styles.mathColumn}>
        <View style={styles.inputLine}>
          <View style={styles.input}>
            <RowMath latex={highlightMatches(inputLatex, searchTerm)} size={17} color="foregroundSecondary" />
          </View>
          {entry.pinned && <Icon name="bookmark" size={14} color="tintForeground" />}
          <AppText variant="labelSmall" color="foregroundTertiary">
            {differsInCurrentMode ? `${angleMode} · ${timeLabel}` : timeLabel}
          </AppText>
        </View>
        <View style={styles.resultLine}>
          <RowMath latex={highlightMatches(primaryLatex, searchTerm)} size={20} />
          {secondaryLatex !== undefined && (
            <RowMath latex={highlightMatches(secondaryLatex, searchTerm)} size={17} color="foregroundTertiary" />
          )}
          {caption !== undefined && <Caption text={caption} searchTerm={searchTerm} />}
        </View>
      </View>
    </View>
  );
}

function Caption({ text, searchTerm }: { text: string; searchTerm: string }) {
  const styles = useThemedStyles(buildStyles);
  const matchStart = text.includes(searchTerm) ? text.indexOf(searchTerm) : text.length;
  const match = text.slice(matchStart, matchStart + searchTerm.length);
  return (
    <AppText variant="bodySmall" color="foregroundTertiary" numberOfLines={2} style={styles.caption}>
      {text.slice(0, matchStart)}
      {match !== '' && (
        <AppText variant="labelMedium" color="tintForeground" style={styles.match}>
          {match}
        </AppText>
      )}
      {text.slice(matchStart + match.length)}
    </AppText>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    summary: {
      minHeight: 76,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      padding: spacing.medium,
    },
    mathColumn: { flex: 1, gap: spacing.extraSmall },
    inputLine: {
      minHeight: 22,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      gap: spacing.tiny,
    },
    input: { flex: 1, minWidth: MIN_ROW_MATH_WIDTH, marginRight: spacing.small },
    resultLine: {
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.small,
      rowGap: spacing.tiny,
    },
    caption: { maxWidth: '100%' },
    match: { backgroundColor: color.tintContainer },
  });
}

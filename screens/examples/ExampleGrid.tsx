import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SectionLabel } from '@/components/list/SectionLabel';
import { useScreenContentPadding } from '@/components/screen/ScreenScrollView';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { formatTopic } from './catalogue';
import { ExampleCard } from './ExampleCard';
import { buildGridRows, type GridRow } from './grid-rows';

const MIN_COLUMN_WIDTH = 175;

/** The cards of `topics`. With several topics, each starts with its first rows only. */
export function ExampleGrid({ topics }: { topics: readonly string[] }) {
  const { size } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const padding = useScreenContentPadding();
  const { width, fontScale } = useWindowDimensions();
  const [expandedTopics, setExpandedTopics] = useState(topics.length === 1 ? topics : []);
  const columnCount = Math.max(1, Math.floor(Math.min(width, size.maxContentWidth) / (MIN_COLUMN_WIDTH * fontScale)));

  function renderRow({ item: row }: ListRenderItemInfo<GridRow>) {
    if (row.type === 'header') {
      const expandButton = (
        <Button
          variant="text"
          label={`Show all ${row.exampleCount}`}
          accessibilityLabel={`Show all ${row.exampleCount} examples of ${row.topic}`}
          onPress={() => setExpandedTopics([...expandedTopics, row.topic])}
        />
      );
      return (
        <View style={styles.header}>
          <SectionLabel label={formatTopic(row.topic)} trailing={row.hasHiddenExamples && expandButton} />
        </View>
      );
    }
    return (
      <View style={styles.cardRow}>
        {row.cells.map((example, index) => (
          <View key={index} style={styles.cell}>
            {example && <ExampleCard example={example} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={topics.flatMap((topic) =>
        buildGridRows(topic, { columnCount, isExpanded: expandedTopics.includes(topic) }),
      )}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
    />
  );
}

function buildStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    header: { minHeight: size.touchTarget + spacing.tiny, justifyContent: 'center', marginVertical: -spacing.tiny },
    cardRow: { flexDirection: 'row', gap: spacing.small, paddingVertical: spacing.tiny },
    cell: { flex: 1, flexDirection: 'row' },
  });
}

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useScreenContentPadding } from '@/components/ScreenScrollView';
import { SectionLabel } from '@/components/SectionLabel';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { type Example, EXAMPLES, formatTopic, TOPICS } from './catalogue';
import { ExampleCard } from './ExampleCard';

const MIN_COLUMN_WIDTH = 175;

/** A topic's label, or a row of cards in which the cells past the topic's last example are undefined. */
type GridRow = string | (Example | undefined)[];

export function ExamplesScreen() {
  const { haptics } = useServices();
  const { size } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const padding = useScreenContentPadding();
  const { width, fontScale } = useWindowDimensions();
  const [selectedTopic, setSelectedTopic] = useState<string | null>(null);
  const columnCount = Math.max(1, Math.floor(Math.min(width, size.maxContentWidth) / (MIN_COLUMN_WIDTH * fontScale)));
  const rows = useMemo(
    () => (selectedTopic === null ? TOPICS : [selectedTopic]).flatMap((topic) => buildGridRows(topic, columnCount)),
    [selectedTopic, columnCount],
  );

  function selectTopic(topic: string | null) {
    haptics.playEffect('selection');
    setSelectedTopic(topic);
  }

  function renderRow({ item: row }: ListRenderItemInfo<GridRow>) {
    if (typeof row === 'string') return <SectionLabel label={row} />;
    return (
      <View style={styles.cardRow}>
        {row.map((example, index) => (
          <View key={index} style={styles.cell}>
            {example && <ExampleCard example={example} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScreenFrame title="Examples">
      <View style={styles.topicBar}>
        <ChipRow>
          {[null, ...TOPICS].map((topic) => (
            <Chip
              key={topic}
              label={topic === null ? 'All' : formatTopic(topic)}
              isSelected={topic === selectedTopic}
              onPress={() => selectTopic(topic)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        key={selectedTopic}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => typeof row}
        ItemSeparatorComponent={RowGap}
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
      />
    </ScreenFrame>
  );
}

function RowGap() {
  return <View style={{ height: useTheme().spacing.small }} />;
}

function buildGridRows(topic: string, columnCount: number): GridRow[] {
  const examples = EXAMPLES.filter((example) => example.topic === topic);
  const cardRows = Array.from({ length: Math.ceil(examples.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (__, columnIndex) => examples.at(rowIndex * columnCount + columnIndex)),
  );
  return [formatTopic(topic), ...cardRows];
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    topicBar: { paddingHorizontal: spacing.large, paddingTop: spacing.small, paddingBottom: spacing.tiny },
    cardRow: { flexDirection: 'row', gap: spacing.small },
    cell: { flex: 1, flexDirection: 'row' },
  });
}

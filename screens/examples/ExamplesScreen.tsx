import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { formatTopic, TOPICS } from './catalogue';
import { ExampleGrid } from './ExampleGrid';

export function ExamplesScreen() {
  const { haptics } = useServices();
  const styles = useThemedStyles(buildStyles);
  const [selectedTopic, setSelectedTopic] = useState<string | null>(null);

  function selectTopic(topic: string | null) {
    haptics.playEffect('selection');
    setSelectedTopic(topic);
  }

  return (
    <ScreenFrame title="Examples">
      <View style={styles.topicBar}>
        <ChipRow>
          <Chip label="All" isSelected={selectedTopic === null} onPress={() => selectTopic(null)} />
          {TOPICS.map((topic) => (
            <Chip
              key={topic}
              label={formatTopic(topic)}
              isSelected={topic === selectedTopic}
              onPress={() => selectTopic(topic)}
            />
          ))}
        </ChipRow>
      </View>
      <ExampleGrid key={selectedTopic} topics={selectedTopic === null ? TOPICS : [selectedTopic]} />
    </ScreenFrame>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    topicBar: { paddingHorizontal: spacing.large, paddingTop: spacing.small, paddingBottom: spacing.tiny },
  });
}

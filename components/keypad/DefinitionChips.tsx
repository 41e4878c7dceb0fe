import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '@/components/controls/Chip';
import { useTheme } from '@/components/theme/use-theme';
import { applyOpacity } from '@/constants/theme';
import { listUnknownNames } from '@/editor/inspect';
import { createDefinitionCommand } from '@/lib/insertion/commands';
import { useDefinitionsStore } from '@/stores/hooks';

import { useKeyMetrics } from './key-metrics';
import type { KeypadTarget } from './keypad-target';
import { NameChip } from './NameChip';

const LETTERS_WITH_KEYS = ['x', 'y'];
/** Each chip is typeset at launch. Older definitions are inserted from the Definitions screen. */
const MAX_DEFINITION_CHIP_COUNT = 30;
const FADE_WIDTH = 20;

/** The unknowns of the input that have no key, then the definitions, latest first. Takes three key columns. */
export function DefinitionChips({ target }: { target: KeypadTarget }) {
  const { color } = useTheme();
  const { gap } = useKeyMetrics();
  const definitions = useDefinitionsStore((state) => state.definitions);
  const letters = useStore(
    target,
    useShallow(({ editor }) =>
      listUnknownNames(editor.text, definitions).filter((name) => !LETTERS_WITH_KEYS.includes(name)),
    ),
  );
  const items = [...letters.map((name) => ({ name, params: [] })), ...definitions.slice(0, MAX_DEFINITION_CHIP_COUNT)];

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.content, { gap, paddingLeft: gap / 2 }]}
      >
        {items.map((item) => (
          <NameChip
            key={item.name}
            name={item.name}
            params={item.params}
            onPress={() => target.getState().runCommand(createDefinitionCommand(item))}
          />
        ))}
        {items.length === 0 && (
          <Chip isDashed icon="add" label="Define your own" onPress={() => router.navigate('/definitions')} />
        )}
      </ScrollView>
      <LinearGradient
        colors={[applyOpacity(color.backgroundScreen, 0), color.backgroundScreen]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 3 },
  content: { alignItems: 'center', paddingRight: FADE_WIDTH },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: FADE_WIDTH, pointerEvents: 'none' },
});

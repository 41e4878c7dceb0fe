import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { MathView } from '@/components/math/MathView';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Panel } from '@/components/primitives/Panel';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { formatSpeech } from '@/engine/syntax/speech';
import { useCalculatorStore } from '@/stores/hooks';

import type { Example } from './catalogue';

const MATH_SIZE = 18;
const MIN_MATH_SIZE = 12;

export function ExampleCard({ example: { title, input } }: { example: Example }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const loadInput = useCalculatorStore((state) => state.loadInput);

  function loadExample() {
    loadInput(input);
    router.dismissTo('/');
  }

  return (
    <Touchable
      accessibilityLabel={`${title}: ${formatSpeech(input)}`}
      accessibilityHint="Loads the example into the calculator"
      onPress={loadExample}
      style={styles.touchTarget}
    >
      <Panel style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="labelMedium" color="tintForeground" style={styles.title}>
            {title}
          </AppText>
          <Icon name="arrow-forward" size={15} color="tintForeground" />
        </View>
        <MathView
          latex={formatInputLatex(input)}
          size={MATH_SIZE * fontScale}
          minSize={MIN_MATH_SIZE}
          color={color.foregroundPrimary}
          overflow="shrink"
          align="center"
          style={styles.math}
        />
      </Panel>
    </Touchable>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    touchTarget: { flex: 1 },
    card: { flexGrow: 1, minHeight: 104, gap: spacing.extraSmall, padding: spacing.medium },
    titleRow: { flexDirection: 'row', gap: spacing.tiny },
    title: { flex: 1 },
    math: { flexGrow: 1, justifyContent: 'center' },
  });
}

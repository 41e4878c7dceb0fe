import { StyleSheet, View } from 'react-native';

import { DisplayCard } from '@/components/display/DisplayCard';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { clampValue } from '@/lib/range';

import { DisplayControls } from './DisplayControls';
import { InputArea } from './InputArea';
import { OutputArea } from './output/OutputArea';
import { useDisplayMode } from './use-display-mode';

const OUTPUT_HEIGHT = { min: 70, max: 124 };
/** The height of the controls and of an input with one stacked fraction. */
const RESERVED_HEIGHT = 136;

interface DisplayProps {
  isKeyboardMode: boolean;
  hasLiveSteps: boolean;
  isSaved: boolean;
  onSubmit: () => void;
}

/** The display card. It takes the height that the keypad leaves, so no state of it moves a key. */
export function Display({ isKeyboardMode, hasLiveSteps, isSaved, onSubmit }: DisplayProps) {
  const styles = useThemedStyles(buildStyles);
  const [cardSize, measureCard] = useLayoutSize({ width: 366, height: 280 });
  const [displayMode, setDisplayMode] = useDisplayMode();
  const outputSize = {
    width: cardSize.width - 2 * styles.content.paddingHorizontal,
    height: clampValue(cardSize.height - RESERVED_HEIGHT, OUTPUT_HEIGHT.min, OUTPUT_HEIGHT.max),
  };
  return (
    <DisplayCard onLayout={measureCard} style={styles.card}>
      <DisplayControls displayMode={displayMode} onChangeDisplayMode={setDisplayMode} />
      <View style={styles.content}>
        <InputArea isKeyboardMode={isKeyboardMode} onSubmit={onSubmit} />
        <View style={styles.divider} />
        <OutputArea size={outputSize} displayMode={displayMode} hasLiveSteps={hasLiveSteps} isSaved={isSaved} />
      </View>
    </DisplayCard>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    card: { flex: 1 },
    content: { flex: 1, paddingHorizontal: spacing.large },
    divider: { height: 1, backgroundColor: color.displayOutline },
  });
}

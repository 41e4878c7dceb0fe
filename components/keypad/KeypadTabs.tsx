import { StyleSheet } from 'react-native';

import { type SelectionProps, SelectionRow } from '@/components/controls/SelectionRow';
import { useThemedStyles } from '@/components/theme/use-theme';
import { KEYPAD_TABS, type KeypadTab } from '@/constants/keypad/tabs';
import type { Theme } from '@/constants/theme';

import { useKeyMetrics } from './key-metrics';

/** Larger labels of the six tabs run together. */
const MAX_TAB_FONT_SCALE = 1.1;

export function KeypadTabs(selectionProps: Pick<SelectionProps<KeypadTab>, 'value' | 'onChange'>) {
  const styles = useThemedStyles(buildStyles);
  const { gap } = useKeyMetrics();
  return (
    <SelectionRow
      {...selectionProps}
      accessibilityLabel="Keypad tabs"
      options={KEYPAD_TABS}
      optionRole="tab"
      textVariant="labelMedium"
      maxFontScale={MAX_TAB_FONT_SCALE}
      textColor="foregroundTertiary"
      selectedTextColor="tintForeground"
      style={{ marginHorizontal: gap / 2 }}
      optionStyle={styles.tab}
      indicatorStyle={styles.indicator}
    />
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    tab: { flexGrow: 1, paddingHorizontal: 1.5 },
    indicator: {
      top: 7,
      bottom: 7,
      borderRadius: radius.round,
      borderWidth: 1.5,
      borderColor: color.tintForeground,
      backgroundColor: color.tintContainer,
    },
  });
}

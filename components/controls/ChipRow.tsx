import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
// On Android, a sheet's pan gesture takes the touches of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

/** A row of chips that scrolls sideways through the screen margins. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useThemedStyles(buildStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.large },
    content: { gap: spacing.extraSmall, paddingHorizontal: spacing.large },
  });
}

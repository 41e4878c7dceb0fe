import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ControlText } from '@/components/primitives/AppText';
import { Entrance } from '@/components/primitives/Entrance';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { DEBOUNCE_MS } from '@/stores/calculator/live-evaluator';

const INDICATOR_DELAY_MS = 200;

/** Appears once the engine has run for 200 ms, so that a quick result causes no flicker. */
export function WorkingIndicator({ isLive }: { isLive: boolean }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), (isLive ? DEBOUNCE_MS : 0) + INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLive]);

  if (!isVisible) return null;
  return (
    <Entrance style={styles.row}>
      <ActivityIndicator aria-hidden color={color.displaySecondary} />
      <ControlText variant="resultDecimal" color="displaySecondary">
        Working…
      </ControlText>
    </Entrance>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  });
}

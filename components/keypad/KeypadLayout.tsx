import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '../use-window-class';
import { useKeyMetrics } from './key-metrics';

interface KeypadLayoutProps {
  keypad: ReactNode;
  /** True while the system keyboard covers the bottom inset and `keypad` is its accessory. */
  isKeyboardMode: boolean;
  /** False when the parent already keeps clear of the left and right insets. */
  hasSideInsets?: boolean;
  children: ReactNode;
}

/** Puts `keypad` under `children` in portrait and beside them in landscape. `children` take the remaining space. */
export function KeypadLayout({ keypad, isKeyboardMode, hasSideInsets = true, children }: KeypadLayoutProps) {
  const insets = useSafeAreaInsets();
  const { gap, margin } = useKeyMetrics();
  const { isLandscape, isTablet } = useWindowClass();
  const spacing = {
    paddingTop: margin - gap / 2,
    paddingLeft: Math.max(margin, hasSideInsets ? insets.left : 0),
    paddingRight: Math.max(margin, hasSideInsets ? insets.right : 0),
    paddingBottom: gap / 2 + (isKeyboardMode ? 0 : Math.max(insets.bottom, gap / 2)),
    columnGap: margin,
  };
  return (
    <View style={[styles.fill, isLandscape && styles.row, spacing]}>
      <View style={[styles.content, { gap }, isLandscape && { paddingBottom: gap / 2 }]}>{children}</View>
      <View
        style={[
          styles.keypad,
          isLandscape && styles.sideKeypad,
          isTablet && !isLandscape && !isKeyboardMode && styles.tabletKeypad,
        ]}
      >
        {keypad}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  content: { flex: 1, minHeight: 150 },
  keypad: { flexShrink: 1, justifyContent: 'flex-end' },
  sideKeypad: { width: '48%', maxWidth: 520 },
  tabletKeypad: { height: '46%' },
});

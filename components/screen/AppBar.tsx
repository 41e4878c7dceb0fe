import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { useWindowClass } from '@/components/hooks/use-window-class';
import { useThemedStyles } from '@/components/theme/use-theme';
import { applyOpacity, type Theme } from '@/constants/theme';

interface AppBarProps {
  /** The window edges that the bar touches. */
  edges?: readonly Edge[];
  children: ReactNode;
}

export function AppBar({ edges = ['top', 'left', 'right'], children }: AppBarProps) {
  const styles = useThemedStyles(buildStyles);
  const { isCompact } = useWindowClass();
  return (
    <SafeAreaView edges={edges} style={styles.bar}>
      <View style={[styles.row, isCompact && styles.compactRow]}>{children}</View>
    </SafeAreaView>
  );
}

function buildStyles({ color, size, spacing }: Theme) {
  return StyleSheet.create({
    bar: {
      backgroundColor: color.backgroundBar,
      borderBottomWidth: 2,
      borderBottomColor: applyOpacity(color.tintSolid, 0.38),
    },
    row: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.small + 1 },
    compactRow: { height: size.touchTarget },
  });
}

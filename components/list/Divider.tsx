import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface DividerProps {
  /** Starts the line after a list row's icon tile. */
  isInset?: boolean;
}

export function Divider({ isInset }: DividerProps) {
  const styles = useThemedStyles(buildStyles);
  return <View style={[styles.line, isInset && styles.inset]} />;
}

function buildStyles({ color, size, spacing }: Theme) {
  return StyleSheet.create({
    line: { height: 1, backgroundColor: color.outlineDefault },
    inset: { marginLeft: size.iconTile + 2 * spacing.medium },
  });
}

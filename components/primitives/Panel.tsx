import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(buildStyles);
  return <View {...viewProps} style={[styles.panel, style]} />;
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    panel: {
      overflow: 'hidden',
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: color.outlineDefault,
      backgroundColor: color.backgroundContainer,
    },
  });
}

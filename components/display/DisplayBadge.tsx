import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

/** An outlined, pill-shaped row on the display card. */
export function DisplayBadge({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(buildStyles);
  return <View {...viewProps} style={[styles.badge, style]} />;
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: spacing.small + 2,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayControl,
    },
  });
}

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: 'tint' | 'warning';
}

export function Badge({ label, tone = 'tint' }: BadgeProps) {
  const styles = useThemedStyles(buildStyles);
  const isWarning = tone === 'warning';
  return (
    <View style={[styles.badge, styles[tone]]}>
      {isWarning && <Icon name="warning" size={13} color="statusWarning" />}
      <AppText variant="labelMedium" color={isWarning ? 'statusWarning' : 'tintForeground'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    badge: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: spacing.small,
      paddingVertical: 3,
      borderRadius: radius.tile,
    },
    label: { flexShrink: 1 },
    tint: { backgroundColor: color.tintContainer },
    warning: { backgroundColor: color.statusWarningContainer },
  });
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { applyOpacity, type TextVariant, type Theme } from '@/constants/theme';

interface EmptyViewProps {
  icon: IconName | ReactElement;
  title: string;
  titleVariant?: TextVariant;
  hint: string;
  action?: ReactNode;
}

export function EmptyView({ icon, title, titleVariant = 'titleLarge', hint, action }: EmptyViewProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.outerCircle]}>
        <View style={[styles.circle, styles.innerCircle]}>
          {typeof icon === 'string' ? <Icon name={icon} size={32} color="tintForeground" /> : icon}
        </View>
      </View>
      <AppText role="heading" variant={titleVariant} style={styles.text}>
        {title}
      </AppText>
      <AppText variant="bodyMedium" color="foregroundTertiary" style={styles.text}>
        {hint}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.small,
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.extraLarge,
    },
    circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    outerCircle: { width: 86, marginBottom: spacing.small, backgroundColor: applyOpacity(color.tintSolid, 0.09) },
    innerCircle: { width: 64, borderWidth: 1, borderColor: color.tintOutline, backgroundColor: color.tintContainer },
    text: { maxWidth: 284, textAlign: 'center' },
    action: { alignItems: 'center', gap: spacing.small, marginTop: spacing.medium },
  });
}

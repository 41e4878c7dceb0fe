import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/use-announcement';
import { AppText } from '@/components/primitives/AppText';
import { Entrance } from '@/components/primitives/Entrance';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { applyOpacity, type Theme } from '@/constants/theme';

interface ErrorBannerProps {
  title: string;
  message?: string;
}

export function ErrorBanner({ title, message }: ErrorBannerProps) {
  const styles = useThemedStyles(buildStyles);
  useAnnouncement(title);
  return (
    <Entrance shouldShake accessible role="alert" style={styles.banner}>
      <Icon name="alert-circle" color="statusDanger" />
      <View style={styles.textColumn}>
        <AppText variant="titleSmall" color="statusDanger">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodySmall" color="foregroundSecondary">
            {message}
          </AppText>
        )}
      </View>
    </Entrance>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      gap: spacing.small,
      padding: spacing.medium,
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: applyOpacity(color.statusDanger, 0.36),
      backgroundColor: color.statusDangerContainer,
    },
    textColumn: { flex: 1, gap: 2 },
  });
}

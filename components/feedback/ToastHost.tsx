import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { AppText } from '@/components/primitives/AppText';
import { Entrance } from '@/components/primitives/Entrance';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { applyOpacity, type Theme } from '@/constants/theme';
import { useToastStore } from '@/stores/hooks';

const TONES = {
  warning: { icon: 'warning', color: 'statusWarning', durationMs: 5000 },
  success: { icon: 'checkmark-circle', color: 'statusSuccess', durationMs: 1500 },
} as const;

/** Shows the toast store's toast over the app bar until it times out or is closed. */
export function ToastHost() {
  const styles = useThemedStyles(buildStyles);
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  useAnnouncement(toast && `${toast.title}. ${toast.message ?? ''}`);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismissToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  const { icon, color } = TONES[toast.tone];
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.overlay}>
      <Entrance role="alert" style={[styles.toast, styles[toast.tone]]}>
        <Icon name={icon} color={color} />
        <View style={styles.textColumn}>
          <AppText variant="labelLarge">{toast.title}</AppText>
          {toast.message !== undefined && <AppText variant="bodySmall">{toast.message}</AppText>}
        </View>
        {toast.tone === 'warning' && (
          <IconButton icon="close" accessibilityLabel="Close message" variant="plain" onPress={dismissToast} />
        )}
      </Entrance>
    </SafeAreaView>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    overlay: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      alignItems: 'center',
      paddingTop: spacing.tiny,
      paddingHorizontal: spacing.medium,
      pointerEvents: 'box-none',
    },
    toast: {
      minHeight: size.touchTarget,
      maxWidth: size.maxModalWidth,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.medium,
      borderWidth: 1,
      boxShadow: `0 6px 16px ${color.shadow}`,
    },
    warning: {
      width: '100%',
      borderRadius: radius.panel,
      borderColor: applyOpacity(color.statusWarning, 0.4),
      backgroundColor: color.statusWarningContainer,
    },
    success: {
      paddingRight: spacing.large,
      borderRadius: radius.modal,
      borderColor: color.outlineEmphasis,
      backgroundColor: color.backgroundContainer,
      pointerEvents: 'none',
    },
    textColumn: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.small + 2, paddingVertical: spacing.small },
  });
}

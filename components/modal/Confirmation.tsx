import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { BottomModal } from './BottomModal';

interface ConfirmationProps {
  title: string;
  /** Describes the data that the action deletes. */
  message: string;
  confirmLabel: string;
  icon?: IconName;
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn under `message`. */
  children?: ReactNode;
}

/** A card at the bottom edge that requests confirmation of a destructive action. It is open while mounted. */
export function Confirmation(props: ConfirmationProps) {
  const { title, message, confirmLabel, icon = 'trash-outline', onConfirm, onCancel, children } = props;
  const { spacing } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    haptics.playEffect('warning');
  }, [haptics]);

  return (
    <BottomModal
      detached
      sideMargin={spacing.large}
      bottomInset={insets.bottom + spacing.medium}
      handleComponent={null}
      backgroundColor="backgroundContainer"
      onClose={onCancel}
    >
      <BottomSheetScrollView>
        <View role="alertdialog" style={styles.content}>
          <View style={styles.iconCircle}>
            <Icon name={icon} size={24} color="statusDanger" />
          </View>
          <AppText role="heading" variant="titleLarge" style={styles.text}>
            {title}
          </AppText>
          <AppText variant="bodyMedium" color="foregroundSecondary" style={styles.text}>
            {message}
          </AppText>
          {children}
          <View style={styles.buttonRow}>
            <Button isStretched variant="outlined" label="Cancel" onPress={onCancel} />
            <Button isStretched variant="destructive" label={confirmLabel} onPress={onConfirm} />
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomModal>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    content: { alignItems: 'center', gap: spacing.small, padding: spacing.large },
    iconCircle: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: spacing.tiny,
      borderRadius: radius.round,
      backgroundColor: color.statusDangerContainer,
    },
    text: { textAlign: 'center' },
    buttonRow: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.small, marginTop: spacing.small },
  });
}

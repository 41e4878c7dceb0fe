import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface DisplayButtonProps {
  label?: string;
  accessibilityLabel?: string;
  /** The white pill, of which a display card has at most one. */
  isPrimary?: boolean;
  onPress: () => void;
  /** Drawn after `label`. */
  children?: ReactNode;
}

/** A pill-shaped button on the display card. */
export function DisplayButton({ label, accessibilityLabel = label, isPrimary, onPress, children }: DisplayButtonProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.surface, isPrimary ? styles.primary : styles.secondary]}>
        {label !== undefined && (
          <ControlText
            variant={isPrimary ? 'labelLarge' : 'labelMedium'}
            color={isPrimary ? 'onDisplayPrimary' : 'displayPrimary'}
          >
            {label}
          </ControlText>
        )}
        {children}
      </View>
    </Touchable>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    touchTarget: { minWidth: size.touchTarget, height: size.touchTarget, justifyContent: 'center' },
    surface: { flexDirection: 'row', alignItems: 'center', gap: 2, borderRadius: radius.round },
    primary: {
      minHeight: 36,
      paddingHorizontal: 14,
      backgroundColor: color.displayPrimary,
      boxShadow: `0 2px 8px ${color.shadow}`,
    },
    secondary: {
      minHeight: 34,
      paddingHorizontal: spacing.medium,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayControl,
    },
  });
}

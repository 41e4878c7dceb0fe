import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { MAX_FLEXIBLE_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';

import { Touchable } from './Touchable';

interface ChipProps {
  label?: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Marks a chip that creates an item. */
  isDashed?: boolean;
  onPress: () => void;
  /** Drawn after `label`. */
  children?: ReactNode;
}

export function Chip({ label, accessibilityLabel = label, icon, isSelected, isDashed, onPress, children }: ChipProps) {
  const styles = useThemedStyles(buildStyles);
  const labelColor = isSelected ? 'onSolid' : 'foregroundSecondary';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.surface, isDashed && styles.dashed, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={labelColor} />}
        {label !== undefined && (
          <ControlText maxFontSizeMultiplier={MAX_FLEXIBLE_CONTROL_FONT_SCALE} variant="labelMedium" color={labelColor}>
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
    touchTarget: { minWidth: size.touchTarget, minHeight: size.touchTarget, justifyContent: 'center' },
    surface: {
      height: 35,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.tiny,
      paddingHorizontal: spacing.medium,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: color.outlineEmphasis,
      backgroundColor: color.backgroundContainer,
    },
    dashed: { borderStyle: 'dashed', borderColor: color.outlineInput, backgroundColor: 'transparent' },
    selected: { borderColor: color.tintSolid, backgroundColor: color.tintSolid },
  });
}

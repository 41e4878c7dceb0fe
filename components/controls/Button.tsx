import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { ColorName, Theme } from '@/constants/theme';

import { Touchable } from './Touchable';

const LABEL_COLORS = {
  solid: 'onSolid',
  tinted: 'tintForeground',
  outlined: 'foregroundPrimary',
  destructive: 'onSolid',
  text: 'tintForeground',
} satisfies Record<string, ColorName>;

/** Keeps a one-word label whole when three buttons share a row. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  isRound?: boolean;
  /** Takes an equal share of the parent row. */
  isStretched?: boolean;
  onPress: () => void;
}

export function Button({ label, variant = 'solid', icon, isRound, isStretched, ...touchableProps }: ButtonProps) {
  const styles = useThemedStyles(buildStyles);
  const labelColor = touchableProps.disabled ? 'foregroundTertiary' : LABEL_COLORS[variant];
  const hasSurface = variant !== 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isRound && styles.round,
        isStretched && styles.stretched,
        touchableProps.disabled && hasSurface && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant={hasSurface ? 'titleSmall' : 'labelLarge'}
        color={labelColor}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.extraSmall,
      paddingHorizontal: spacing.large,
      borderRadius: radius.panel,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    solid: { backgroundColor: color.tintSolid },
    tinted: { backgroundColor: color.tintContainer, borderWidth: 1, borderColor: color.tintOutline },
    outlined: { borderWidth: 1, borderColor: color.outlineEmphasis },
    destructive: { backgroundColor: color.destructiveSolid },
    text: { minHeight: size.touchTarget, paddingHorizontal: spacing.tiny },
    round: { borderRadius: radius.round, paddingHorizontal: spacing.extraLarge },
    stretched: { flex: 1, paddingHorizontal: spacing.small },
    disabled: {
      opacity: 1,
      backgroundColor: color.backgroundControl,
      borderWidth: 1,
      borderColor: color.outlineDefault,
    },
  });
}

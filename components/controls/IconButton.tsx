import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { ColorName, Theme } from '@/constants/theme';

import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'foregroundSecondary',
  tinted: 'foregroundPrimary',
  plain: 'foregroundTertiary',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName | ReactElement;
  accessibilityLabel: string;
  variant?: keyof typeof ICON_COLORS;
  onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, variant = 'outlined', onPress }: IconButtonProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.surface, styles[variant]]}>
        {typeof icon === 'string' ? <Icon name={icon} color={ICON_COLORS[variant]} /> : icon}
      </View>
    </Touchable>
  );
}

function buildStyles({ color, radius, size }: Theme) {
  return StyleSheet.create({
    touchTarget: { width: size.touchTarget, height: size.touchTarget, padding: 3 },
    surface: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile, borderWidth: 1 },
    outlined: { borderColor: color.outlineDefault },
    tinted: { borderColor: color.tintOutline, backgroundColor: color.tintContainer },
    plain: { borderWidth: 0 },
  });
}

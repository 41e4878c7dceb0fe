import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface IconTileProps {
  icon: IconName | ReactElement;
  isDestructive?: boolean;
}

export function IconTile({ icon, isDestructive }: IconTileProps) {
  const styles = useThemedStyles(buildStyles);
  const iconColor = isDestructive ? 'statusDanger' : 'tintForeground';
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      {typeof icon === 'string' ? <Icon name={icon} size={19} color={iconColor} /> : icon}
    </View>
  );
}

function buildStyles({ color, radius, size }: Theme) {
  return StyleSheet.create({
    tile: {
      minWidth: size.iconTile,
      minHeight: size.iconTile,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      backgroundColor: color.tintContainer,
    },
    destructive: { backgroundColor: color.statusDangerContainer },
  });
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useThemedStyles } from './theme/use-theme';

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

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { useTheme } from '@/components/theme/use-theme';
import type { ColorName } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the spoken label. */
export function Icon({ name, size = 20, color = 'foregroundPrimary' }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme.color[color]} />;
}

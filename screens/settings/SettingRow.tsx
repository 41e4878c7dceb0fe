import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/components/hooks/use-window-class';
import { ListRow } from '@/components/list/ListRow';
import type { IconName } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface SettingRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A list row whose control moves under the title when the text is large or the window is narrow. */
export function SettingRow({ children, ...rowProps }: SettingRowProps) {
  const styles = useThemedStyles(buildStyles);
  const { isNarrow } = useWindowClass();
  if (!isNarrow) return <ListRow {...rowProps} trailing={children} />;
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.stackedControl}>{children}</View>
    </View>
  );
}

function buildStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    stackedControl: {
      flexDirection: 'row',
      paddingLeft: size.iconTile + 2 * spacing.medium,
      paddingBottom: spacing.medium,
    },
  });
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { AppBar } from './AppBar';

interface TitleBarProps {
  title: string;
  action?: ReactNode;
  edges?: readonly Edge[];
  onBack: () => void;
}

/** The app bar of a pushed screen: Back, the centered title, and an optional action. */
export function TitleBar({ title, action, edges, onBack }: TitleBarProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <AppBar edges={edges}>
      <View style={styles.start}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" variant="tinted" onPress={onBack} />
      </View>
      <View style={styles.dot} />
      <ControlText role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </ControlText>
      <View style={styles.end}>{action}</View>
    </AppBar>
  );
}

function buildStyles({ color, radius, scheme, size, spacing }: Theme) {
  return StyleSheet.create({
    start: { flex: 1, minWidth: size.touchTarget },
    end: { flex: 1, minWidth: size.touchTarget, alignItems: 'flex-end' },
    dot: {
      width: 10,
      height: 10,
      marginRight: spacing.small,
      borderRadius: radius.round,
      backgroundColor: scheme === 'dark' ? color.tintForeground : color.tintSolid,
    },
    title: { flexShrink: 1 },
  });
}

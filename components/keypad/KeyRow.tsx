import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyMetrics } from './key-metrics';

interface KeyRowProps {
  isTall?: boolean;
  children: ReactNode;
}

/** A row of keys. It has its natural height unless the keypad is given a height to fill. */
export function KeyRow({ isTall = false, children }: KeyRowProps) {
  const { shortPitch, tallPitch } = useKeyMetrics();
  return (
    <View style={[styles.row, isTall ? { height: tallPitch, flexGrow: 2 } : { height: shortPitch, flexGrow: 1 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row' },
});

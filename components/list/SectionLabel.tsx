import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="foregroundTertiary" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 26, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2, paddingTop: 4 },
  label: { flex: 1 },
});

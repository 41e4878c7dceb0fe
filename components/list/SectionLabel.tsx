import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="foregroundTertiary" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { minHeight: 26, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2, paddingTop: spacing.tiny },
    label: { flex: 1 },
  });
}

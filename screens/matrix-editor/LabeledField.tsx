import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/list/SectionLabel';

interface LabeledFieldProps {
  label: string;
  /** The field's share of its row. */
  flex: number;
  children: ReactNode;
}

export function LabeledField({ label, flex, children }: LabeledFieldProps) {
  return (
    <View style={{ flex, justifyContent: 'flex-end' }}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

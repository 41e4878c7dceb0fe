import type { ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/theme/use-theme';

/** Returns the padding that keeps scrolling content inside the screen margins and clear of the home bar. */
export function useScreenContentPadding() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.large, paddingTop: spacing.medium, paddingBottom: spacing.large + insets.bottom };
}

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>) {
  const { spacing } = useTheme();
  const padding = useScreenContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[padding, { flexGrow: 1, gap: spacing.small }, contentContainerStyle]}
    />
  );
}

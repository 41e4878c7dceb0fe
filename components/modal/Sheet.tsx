import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { AppText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { BottomModal } from './BottomModal';

const TALL_SNAP_POINTS = ['88%'];

interface SheetProps {
  title: string;
  subtitle?: ReactNode;
  /** A control that stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Fixes the height, for content whose length changes while the sheet is open. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. It is open while mounted. */
export function Sheet({ title, subtitle, toolbar, isTall = false, onClose, children }: SheetProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <BottomModal
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      backgroundColor="backgroundSheet"
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onClose={onClose}
    >
      <BottomSheetScrollView
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <View style={styles.titleColumn}>
              <AppText role="heading" variant="titleLarge">
                {title}
              </AppText>
              {typeof subtitle === 'string' ? (
                <AppText variant="bodySmall" color="foregroundTertiary">
                  {subtitle}
                </AppText>
              ) : (
                subtitle
              )}
            </View>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </View>
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        </View>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomModal>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    handle: { paddingTop: spacing.small, paddingBottom: spacing.extraSmall },
    handleIndicator: { width: 40, backgroundColor: color.outlineInput },
    header: {
      marginHorizontal: spacing.large,
      paddingBottom: spacing.small,
      backgroundColor: color.backgroundSheet,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, marginRight: -3 },
    titleColumn: { flex: 1 },
    // `gap` has no effect on a sticky header, whose style React Native moves to a wrapper.
    toolbar: { marginTop: spacing.small },
    content: { gap: spacing.small, paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  });
}

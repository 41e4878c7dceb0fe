import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/components/hooks/use-window-class';
import { useThemedStyles } from '@/components/theme/use-theme';
import { MAX_FLEXIBLE_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';

import { type SelectionProps, SelectionRow } from './SelectionRow';

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  /** `tabs` fills the width, `inline` sits in a list row, and `display` sits on the display card. */
  variant?: 'tabs' | 'inline' | 'display';
}

export function SegmentedControl<Value extends string>({
  variant = 'inline',
  ...selectionProps
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(buildStyles)[variant];
  const { isNarrow } = useWindowClass();
  const isTabs = variant === 'tabs';
  const isOnDisplay = variant === 'display';
  return (
    <SelectionRow
      {...selectionProps}
      optionRole={isTabs ? 'tab' : 'radio'}
      textVariant={isTabs ? 'labelLarge' : 'labelMedium'}
      maxFontScale={variant === 'inline' ? MAX_FLEXIBLE_CONTROL_FONT_SCALE : undefined}
      textColor={isOnDisplay ? 'displaySecondary' : 'foregroundSecondary'}
      selectedTextColor={isOnDisplay ? 'onDisplayPrimary' : 'onSolid'}
      style={styles.row}
      optionStyle={[styles.option, isNarrow && variant !== 'inline' && styles.narrowOption]}
      indicatorStyle={styles.indicator}
      background={<View style={styles.track} />}
    />
  );
}

const INDICATOR_INSET = 3;

function buildStyles({ color, radius, size, spacing }: Theme) {
  /** The track is `trackInset` shorter at each end than the 44-point touch target. */
  function buildVariant(trackInset: number, trackColor: string, outlineColor: string, indicatorColor: string) {
    const indicatorInset = trackInset + INDICATOR_INSET;
    return StyleSheet.create({
      row: { flexShrink: 1, paddingHorizontal: INDICATOR_INSET },
      track: {
        position: 'absolute',
        left: 0,
        right: 0,
        top: trackInset,
        bottom: trackInset,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: outlineColor,
        backgroundColor: trackColor,
      },
      indicator: {
        top: indicatorInset,
        bottom: indicatorInset,
        borderRadius: radius.round,
        backgroundColor: indicatorColor,
      },
      option: { minWidth: size.touchTarget, paddingHorizontal: spacing.small + 2 },
      narrowOption: { paddingHorizontal: spacing.small - 1 },
    });
  }

  const tabs = buildVariant(0, color.backgroundContainer, color.outlineDefault, color.tintSolid);
  return {
    tabs: { ...tabs, row: [tabs.row, { flexShrink: 0 }], option: [tabs.option, { flex: 1 }] },
    inline: buildVariant(5, color.backgroundField, color.outlineDefault, color.tintSolid),
    display: buildVariant(5, color.displayControl, color.displayOutline, color.displayPrimary),
  };
}

import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { DisplayButton } from '@/components/display/DisplayButton';
import { useWindowClass } from '@/components/hooks/use-window-class';
import { useThemedStyles } from '@/components/theme/use-theme';
import { ANGLE_MODE_OPTIONS, DISPLAY_MODE_OPTIONS } from '@/constants/mode-options';
import type { Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';
import { useCalculatorStore, useSettingsStore } from '@/stores/hooks';

import type { DisplayMode } from './use-display-mode';

interface DisplayControlsProps {
  displayMode: DisplayMode;
  onChangeDisplayMode: (displayMode: DisplayMode) => void;
}

export function DisplayControls({ displayMode, onChangeDisplayMode }: DisplayControlsProps) {
  const styles = useThemedStyles(buildStyles);
  const { isCompact, isNarrow } = useWindowClass();
  const { haptics } = useServices();
  const angleMode = useSettingsStore((state) => state.settings.angleMode);
  const patchSettings = useSettingsStore((state) => state.patchSettings);
  const hasInput = useCalculatorStore((state) => state.editor.text !== '');
  const runCommand = useCalculatorStore((state) => state.runCommand);

  function clearInput() {
    haptics.playEffect('keyPress');
    runCommand({ type: 'clear' });
  }

  return (
    <View style={[styles.row, isCompact && styles.compactRow, isNarrow && styles.narrowRow]}>
      <SegmentedControl
        variant="display"
        accessibilityLabel="Angle mode"
        options={ANGLE_MODE_OPTIONS}
        value={angleMode}
        onChange={(value) => patchSettings({ angleMode: value })}
      />
      <SegmentedControl
        variant="display"
        accessibilityLabel="Show first"
        options={DISPLAY_MODE_OPTIONS}
        value={displayMode}
        onChange={onChangeDisplayMode}
      />
      <View style={styles.rowEnd}>{hasInput && <DisplayButton label="Clear" onPress={clearInput} />}</View>
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.small,
      paddingTop: spacing.extraSmall,
      paddingHorizontal: spacing.medium,
    },
    compactRow: { paddingTop: 3, paddingHorizontal: spacing.small },
    narrowRow: { gap: spacing.tiny, paddingHorizontal: spacing.small },
    rowEnd: { marginLeft: 'auto' },
  });
}

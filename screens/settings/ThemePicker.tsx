import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { MAX_FLEXIBLE_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';
import type { Settings } from '@/lib/storage/settings-format';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

interface ThemePickerProps {
  value: Settings['theme'];
  onChange: (value: Settings['theme']) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const { haptics } = useServices();
  const styles = useThemedStyles(buildStyles);

  function selectTheme(theme: Settings['theme']) {
    haptics.playEffect('selection');
    onChange(theme);
  }

  return (
    <View role="radiogroup" accessibilityLabel="Theme" style={styles.picker}>
      {THEME_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSolid' : 'foregroundSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => selectTheme(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={option.icon} size={19} color={color} />
            <ControlText maxFontSizeMultiplier={MAX_FLEXIBLE_CONTROL_FONT_SCALE} variant="labelMedium" color={color}>
              {option.label}
            </ControlText>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    picker: { flexDirection: 'row', gap: spacing.small, padding: spacing.medium },
    option: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.tiny,
      paddingVertical: spacing.small,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: color.outlineEmphasis,
    },
    selectedOption: { borderColor: color.tintSolid, backgroundColor: color.tintSolid },
  });
}

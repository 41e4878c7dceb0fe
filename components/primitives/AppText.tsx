import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/components/theme/use-theme';
import { type ColorName, MAX_CONTROL_FONT_SCALE, type TextVariant } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'bodyLarge', color = 'foregroundPrimary', style, ...textProps }: AppTextProps) {
  const theme = useTheme();
  return <Text {...textProps} style={[styles.text, theme.typography[variant], { color: theme.color[color] }, style]} />;
}

/** One line of text inside a control that cannot grow with the system's text size. */
export function ControlText(props: AppTextProps) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...props} />;
}

const styles = StyleSheet.create({
  // Android's font padding adds 0.15 em above Space Grotesk and nothing below it, so centered text would sit low.
  text: { includeFontPadding: false },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { DISPLAY_GRADIENT } from '@/constants/colors';
import type { Theme } from '@/constants/theme';

import { useThemedStyles } from './theme/use-theme';

/** The gradient card. Its bottom right corner is too light for bare text, so it holds a white pill or nothing. */
export function DisplayCard({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(buildStyles);
  return <LinearGradient {...DISPLAY_GRADIENT} {...viewProps} style={[styles.card, style]} />;
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radius.modal,
      // Separates the gradient's dark corner from the dark screen.
      boxShadow: `0 0 0 1px ${color.outlineDefault}`,
    },
  });
}

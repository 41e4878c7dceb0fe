import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Size, useLayoutSize } from '@/components/hooks/use-layout-size';
import { useThemedStyles } from '@/components/theme/use-theme';
import { DISPLAY_GRADIENT } from '@/constants/colors';
import type { Theme } from '@/constants/theme';

/** The gradient card. Its bottom right corner is too light for bare text, so it holds a white pill or nothing. */
export function DisplayCard({ style, children, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(buildStyles);
  const [size, measureCard] = useLayoutSize({ width: 4, height: 3 });
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <LinearGradient
        {...DISPLAY_GRADIENT}
        {...computeGradientLine(size)}
        onLayout={measureCard}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/**
 * Returns the line of CSS's `to bottom right`: it is perpendicular to the other diagonal, so at any aspect ratio the
 * top right and bottom left corners have the middle color, and the lightest color stays in its corner.
 */
function computeGradientLine({ width, height }: Size) {
  const offsetX = height ** 2 / (width ** 2 + height ** 2);
  const offsetY = 1 - offsetX;
  return { start: { x: 0.5 - offsetX, y: 0.5 - offsetY }, end: { x: 0.5 + offsetX, y: 0.5 + offsetY } };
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

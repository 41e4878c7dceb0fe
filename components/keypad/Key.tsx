import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useLongPress } from '@/components/controls/use-long-press';
import { usePressRepeat } from '@/components/controls/use-press-repeat';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { KeyFace } from '@/constants/keypad/keys';
import { applyOpacity, type Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { useKeyMetrics } from './key-metrics';
import { KeyGlyph } from './KeyGlyph';

interface KeyProps {
  face: KeyFace;
  isRepeatable?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  longPressLabel?: string;
  /** Drawn under the glyph of `face`. */
  children?: ReactNode;
}

export function Key({ face, isRepeatable = false, onPress, onLongPress, longPressLabel, children }: KeyProps) {
  const { motion } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const { gap } = useKeyMetrics();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const repeatProps = usePressRepeat(activateKey);
  const longPressProps = useLongPress(onLongPress, longPressLabel);

  function activateKey() {
    haptics.playEffect('keyPress');
    onPress();
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel={face.label}
      onPress={activateKey}
      {...(isRepeatable ? repeatProps : longPressProps)}
      style={{ flex: face.columnSpan ?? 1 }}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.surface,
            styles[face.variant],
            {
              margin: gap / 2,
              opacity: pressed ? 0.7 : 1,
              transform: [{ scale: pressed && !isMotionReduced ? 0.96 : 1 }],
              transitionProperty: ['opacity', 'transform'],
              transitionDuration: pressed ? motion.pressInMs : motion.pressOutMs,
            },
          ]}
        >
          <KeyGlyph {...face} />
          {children}
        </Animated.View>
      )}
    </Pressable>
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    surface: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: color.outlineDefault,
    },
    numeric: { backgroundColor: color.backgroundNumericKey, boxShadow: `0 1px 1px -1px ${color.shadow}` },
    arithmetic: { backgroundColor: color.tintContainer, borderColor: color.tintOutline },
    symbol: { backgroundColor: color.symbolContainer, borderColor: applyOpacity(color.symbolForeground, 0.2) },
    template: { backgroundColor: color.backgroundTemplateKey },
    editing: { backgroundColor: color.backgroundControl },
    link: { borderColor: color.tintOutline },
    commit: {
      backgroundColor: color.tintSolid,
      borderColor: color.tintSolid,
      boxShadow: `0 4px 12px ${applyOpacity(color.tintSolid, 0.35)}`,
    },
    empty: { borderStyle: 'dashed', borderColor: color.outlineInput },
  });
}

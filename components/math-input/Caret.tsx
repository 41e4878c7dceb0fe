import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

const CARET_WIDTH = 2;

interface CaretProps {
  x: number;
  y: number;
  height: number;
}

/** Starts visible, and blinks unless motion is reduced. Give it a new `key` to restart the blink. */
export function Caret({ x, y, height }: CaretProps) {
  const { caretBlinkMs } = useTheme().motion;
  const styles = useThemedStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    if (isMotionReduced) return;
    const interval = setInterval(() => setIsVisible((wasVisible) => !wasVisible), caretBlinkMs);
    return () => clearInterval(interval);
  }, [caretBlinkMs, isMotionReduced]);

  return (
    <View
      testID="caret"
      style={[styles.caret, { left: x - CARET_WIDTH / 2, top: y, height, opacity: isVisible ? 1 : 0 }]}
    />
  );
}

function buildStyles(theme: Theme) {
  return StyleSheet.create({
    caret: {
      position: 'absolute',
      width: CARET_WIDTH,
      borderRadius: theme.radius.round,
      backgroundColor: theme.color.displayCaret,
    },
  });
}

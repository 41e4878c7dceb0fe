import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeypadLayout } from '@/components/keypad/KeypadLayout';
import { useThemedStyles } from '@/components/theme/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import type { Theme } from '@/constants/theme';

import { CalculatorBar } from './CalculatorBar';

interface CalculatorLayoutProps {
  isKeyboardMode: boolean;
  display: ReactNode;
  steps: ReactNode;
  keypad: ReactNode;
}

export function CalculatorLayout({ isKeyboardMode, display, steps, keypad }: CalculatorLayoutProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useWindowClass();
  // On a phone in landscape the keypad needs the whole height, so the bar spans only the display.
  const hasShortBar = isLandscape && !isTablet;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, hasShortBar && { paddingTop: insets.top }]}>
      {!hasShortBar && <CalculatorBar />}
      <KeypadLayout isKeyboardMode={isKeyboardMode} keypad={keypad}>
        {hasShortBar && !isKeyboardMode && (
          <View style={styles.shortBar}>
            <CalculatorBar edges={[]} />
          </View>
        )}
        {display}
        {steps}
      </KeypadLayout>
    </KeyboardAvoidingView>
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: color.backgroundScreen },
    shortBar: { overflow: 'hidden', borderRadius: radius.panel },
  });
}

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/components/hooks/use-window-class';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

import { useKeyMetrics } from './key-metrics';
import { KeyboardAccessory } from './KeyboardAccessory';
import { Keypad, type KeypadProps } from './Keypad';
import type { InputMode } from './use-input-mode';

interface KeypadLayoutProps extends Omit<KeypadProps, 'onShowKeyboard'> {
  /** Renders the app bar. `edges` is given when the bar does not span the window. */
  renderBar: (edges?: readonly Edge[]) => ReactNode;
  inputMode: InputMode;
  children: ReactNode;
}

/**
 * A screen with the keypad under `children` in portrait and beside them in landscape. In keyboard mode the system
 * keyboard covers the bottom inset, and its accessory replaces the keypad.
 */
export function KeypadLayout({ renderBar, inputMode, children, ...keypadProps }: KeypadLayoutProps) {
  const { isKeyboardMode, showKeyboard, showKeypad } = inputMode;
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { gap, margin } = useKeyMetrics();
  const { isLandscape, isTablet } = useWindowClass();
  // On a phone in landscape the keypad needs the whole height, so the bar spans only `children`.
  const hasShortBar = isLandscape && !isTablet;
  const spacing = {
    paddingTop: Math.max(margin - gap / 2, hasShortBar ? insets.top : 0),
    paddingLeft: Math.max(margin, insets.left),
    paddingRight: Math.max(margin, insets.right),
    paddingBottom: gap / 2 + (isKeyboardMode ? 0 : Math.max(insets.bottom, gap / 2)),
    columnGap: margin,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {!hasShortBar && renderBar()}
      <View style={[styles.body, isLandscape && styles.landscapeBody, spacing]}>
        <View style={[styles.content, { gap }, isLandscape && { paddingBottom: gap / 2 }]}>
          {hasShortBar && !isKeyboardMode && <View style={styles.shortBar}>{renderBar([])}</View>}
          {children}
        </View>
        <View
          style={[
            styles.keypad,
            isLandscape && styles.sideKeypad,
            isTablet && !isLandscape && !isKeyboardMode && styles.tabletKeypad,
          ]}
        >
          {isKeyboardMode ? (
            <KeyboardAccessory target={keypadProps.target} onShowKeypad={showKeypad} />
          ) : (
            <Keypad {...keypadProps} onShowKeyboard={showKeyboard} />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

function buildStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: color.backgroundScreen },
    shortBar: { overflow: 'hidden', borderRadius: radius.panel },
    body: { flex: 1 },
    landscapeBody: { flexDirection: 'row' },
    content: { flex: 1, minHeight: 150 },
    keypad: { flexShrink: 1, justifyContent: 'flex-end' },
    sideKeypad: { width: '48%', maxWidth: 520 },
    tabletKeypad: { height: '46%' },
  });
}

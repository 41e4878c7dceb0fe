import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/navigation/navigate-back';
import { useThemedStyles } from '@/components/theme/use-theme';
import { applyOpacity, type Theme } from '@/constants/theme';

import { TitleBar } from './TitleBar';

const FOOTER_PADDING = 10;

interface ScreenFrameProps {
  title: string;
  /** The control at the end of the app bar. */
  action?: ReactNode;
  /** The buttons of the action bar at the bottom edge. */
  footer?: ReactNode;
  /** Draws the two tint circles behind the content. */
  hasBackdrop?: boolean;
  children: ReactNode;
}

/** The app bar, safe areas and keyboard avoidance of a screen without the keypad. It does not scroll. */
export function ScreenFrame({ title, action, footer, hasBackdrop = true, children }: ScreenFrameProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar, so it also covers the part of the footer that clears the home bar.
  const keyboardOffset = footer ? Math.min(0, FOOTER_PADDING - insets.bottom) : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      <TitleBar title={title} action={action} onBack={navigateBack} />
      <SafeAreaView edges={['left', 'right']} style={styles.body}>
        {hasBackdrop && <View style={[styles.circle, styles.largeCircle]} />}
        {hasBackdrop && <View style={[styles.circle, styles.smallCircle]} />}
        <View style={[styles.column, styles.content]}>{children}</View>
      </SafeAreaView>
      {footer && (
        <SafeAreaView edges={{ left: 'additive', right: 'additive', bottom: 'maximum' }} style={styles.footer}>
          <View style={[styles.column, styles.footerRow]}>{footer}</View>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: color.backgroundScreen },
    body: { flex: 1, overflow: 'hidden' },
    circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, pointerEvents: 'none' },
    largeCircle: { width: 240, top: -132, right: -88, backgroundColor: applyOpacity(color.tintSolid, 0.09) },
    smallCircle: { width: 190, top: 68, left: -70, backgroundColor: applyOpacity(color.tintSolid, 0.06) },
    column: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
    content: { flex: 1 },
    footer: {
      paddingVertical: FOOTER_PADDING,
      backgroundColor: color.backgroundBar,
      borderTopWidth: 1,
      borderTopColor: color.outlineDefault,
    },
    footerRow: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large },
  });
}

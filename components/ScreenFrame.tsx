import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { applyOpacity, type Theme } from '@/constants/theme';

import { AppBar } from './AppBar';
import { ControlText } from './AppText';
import { IconButton } from './IconButton';
import { useThemedStyles } from './theme/use-theme';

interface ScreenFrameProps {
  title: string;
  /** The control at the end of the app bar. */
  action?: ReactNode;
  /** The buttons of the action bar at the bottom edge. */
  footer?: ReactNode;
  /** Draws the two tint circles behind the content. */
  hasBackdrop?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The app bar, safe areas and keyboard avoidance of every screen but the Calculator. It does not scroll. */
export function ScreenFrame({
  title,
  action,
  footer,
  hasBackdrop = true,
  onBack = navigateBack,
  children,
}: ScreenFrameProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <AppBar>
        <View style={styles.barStart}>
          <IconButton icon="chevron-back" accessibilityLabel="Back" variant="tinted" onPress={onBack} />
        </View>
        <View style={styles.titleDot} />
        <ControlText role="heading" variant="titleLarge" style={styles.title}>
          {title}
        </ControlText>
        <View style={styles.barEnd}>{action}</View>
      </AppBar>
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

/** A screen that was opened by a link has no screen under it, so Back leads to the Calculator. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function buildStyles({ color, radius, scheme, size, spacing }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: color.backgroundScreen },
    barStart: { flex: 1, minWidth: size.touchTarget },
    barEnd: { flex: 1, minWidth: size.touchTarget, alignItems: 'flex-end' },
    titleDot: {
      width: 10,
      height: 10,
      marginRight: spacing.small,
      borderRadius: radius.round,
      backgroundColor: scheme === 'dark' ? color.tintForeground : color.tintSolid,
    },
    title: { flexShrink: 1 },
    body: { flex: 1, overflow: 'hidden' },
    circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, pointerEvents: 'none' },
    largeCircle: { width: 240, top: -132, right: -88, backgroundColor: applyOpacity(color.tintSolid, 0.09) },
    smallCircle: { width: 190, top: 68, left: -70, backgroundColor: applyOpacity(color.tintSolid, 0.06) },
    column: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
    content: { flex: 1 },
    footer: {
      paddingVertical: 10,
      backgroundColor: color.backgroundBar,
      borderTopWidth: 1,
      borderTopColor: color.outlineDefault,
    },
    footerRow: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large },
  });
}

import { type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { useScrollEnd } from '@/components/hooks/use-scroll-end';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

/** Layout rounds widths to whole pixels. */
const WIDTH_TOLERANCE = 2;

interface ScrollingLineProps {
  style?: StyleProp<ViewStyle>;
  /** The action of a button around the line. The content handles it, as a pressed ancestor blocks native scrolling. */
  onPress?: () => void;
  children: ReactNode;
}

/** A line that scrolls sideways. An ellipsis marks hidden content, so that a clipped number never looks complete. */
export function ScrollingLine({ style, onPress, children }: ScrollingLineProps) {
  const styles = useThemedStyles(buildStyles);
  const [{ width }, measureLine] = useLayoutSize({ width: Infinity, height: 0 });
  const [contentWidth, setContentWidth] = useState(0);
  const { isAtEnd, handleScroll } = useScrollEnd(WIDTH_TOLERANCE);
  return (
    <View onLayout={measureLine} style={[styles.line, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        onScroll={handleScroll}
        style={styles.viewport}
        contentContainerStyle={styles.content}
      >
        {onPress === undefined ? (
          children
        ) : (
          <Touchable accessible={false} role="none" tabIndex={-1} onPress={onPress} style={styles.content}>
            {children}
          </Touchable>
        )}
      </ScrollView>
      {contentWidth > width + WIDTH_TOLERANCE && (
        <ControlText aria-hidden variant="resultDecimal" color="displayPrimary" style={isAtEnd && styles.hidden}>
          …
        </ControlText>
      )}
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    viewport: { flex: 1 },
    content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.extraSmall },
    hidden: { opacity: 0 },
  });
}

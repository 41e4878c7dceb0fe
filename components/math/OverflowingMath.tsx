import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollEnd } from '@/components/hooks/use-scroll-end';
import { typesetLatex } from '@/lib/typesetting/typeset';

import { MathDrawing, OVERHANG_EM } from './MathDrawing';

interface OverflowingMathProps {
  size: number;
  color: string;
  isScrollable: boolean;
  /** The drawing, which is wider than the parent. */
  children: ReactNode;
}

/** Fills its parent, and ends with an ellipsis while content is clipped: a truncated number has a different value. */
export function OverflowingMath({ size, color, isScrollable, children }: OverflowingMathProps) {
  const overhang = OVERHANG_EM * size;
  const { isAtEnd, handleScroll } = useScrollEnd(overhang);
  const viewportStyle = [styles.viewport, { margin: -overhang, marginRight: overhang / 2 }];

  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          onScroll={handleScroll}
          style={viewportStyle}
          contentContainerStyle={{ padding: overhang }}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[viewportStyle, styles.clip, { padding: overhang }]}>{children}</View>
      )}
      <View testID="overflow-dots" style={[styles.dots, isAtEnd && styles.hidden]}>
        <MathDrawing math={typesetLatex('\\cdots')} size={size} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  viewport: { flex: 1 },
  clip: { overflow: 'hidden' },
  dots: { justifyContent: 'center' },
  hidden: { opacity: 0 },
});

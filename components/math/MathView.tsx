import { memo, useMemo } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { fitLatex } from '@/lib/typesetting/fit';
import { HIGHLIGHT_CLASS } from '@/lib/typesetting/types';

import { MathDrawing, type MathDrawingProps } from './MathDrawing';
import { OverflowingMath } from './OverflowingMath';

const DEFAULT_MIN_SIZE = 18;
const MAX_FONT_SCALE = 1.6;
/** Layout rounds the measured width to whole pixels. */
const WIDTH_TOLERANCE = 1;
const ALIGNMENTS = { left: 'flex-start', center: 'center' } as const;

interface MathViewProps extends Pick<MathDrawingProps, 'size' | 'color'> {
  latex: string;
  bold?: boolean;
  /** The math as spoken. Without it the view is hidden from screen readers. */
  accessibilityLabel?: string;
  /**
   * `visible` keeps the natural size. The others fill the parent's width and shrink to `minSize`; then `shrink` clips,
   * `scroll` scrolls sideways, and `wrap` breaks lines at operators and scrolls what cannot be broken. Only `wrap`,
   * which can grow in height, follows the system's text size.
   */
  overflow?: 'visible' | 'shrink' | 'scroll' | 'wrap';
  minSize?: number;
  /** Shrinks taller math, down to `minSize`. */
  maxHeight?: number;
  align?: keyof typeof ALIGNMENTS;
  /** The color of `\changed{…}` and of its box. */
  highlightColor?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const MathView = memo(function MathView({
  latex,
  size,
  color,
  bold = false,
  accessibilityLabel,
  overflow = 'visible',
  minSize = DEFAULT_MIN_SIZE,
  maxHeight = Infinity,
  align = 'left',
  highlightColor,
  style,
  testID,
}: MathViewProps) {
  const [{ width: maxWidth }, handleLayout] = useLayoutSize({ width: Infinity, height: 0 });
  const { fontScale } = useWindowDimensions();
  const wrap = overflow === 'wrap';
  const scale = wrap ? Math.min(fontScale, MAX_FONT_SCALE) : 1;
  const fitted = useMemo(
    () => fitLatex(latex, { size: size * scale, minSize: minSize * scale, bold, wrap, maxWidth, maxHeight }),
    [latex, size, minSize, scale, bold, wrap, maxWidth, maxHeight],
  );
  const classColors = useMemo(() => ({ [HIGHLIGHT_CLASS]: highlightColor }), [highlightColor]);
  const drawing = <MathDrawing {...fitted} color={color} classColors={classColors} />;
  const accessibilityProps = accessibilityLabel === undefined ? {} : { accessible: true, accessibilityLabel };

  if (overflow === 'visible') {
    return (
      <View {...accessibilityProps} testID={testID} style={style}>
        {drawing}
      </View>
    );
  }

  const isMeasured = maxWidth !== Infinity;
  const isOverflowing = fitted.math.width * fitted.size > maxWidth + WIDTH_TOLERANCE;
  return (
    <View {...accessibilityProps} testID={testID} style={[styles.fill, style]}>
      {/* The content is positioned absolutely, so that it cannot widen the box that it must fit. */}
      <View onLayout={handleLayout} style={[styles.fill, { height: fitted.math.height * fitted.size }]}>
        {isOverflowing ? (
          <OverflowingMath key={latex} size={fitted.size} color={color} isScrollable={overflow !== 'shrink'}>
            {drawing}
          </OverflowingMath>
        ) : (
          <View style={[StyleSheet.absoluteFill, { alignItems: ALIGNMENTS[align] }]}>{isMeasured && drawing}</View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { alignSelf: 'stretch' },
});

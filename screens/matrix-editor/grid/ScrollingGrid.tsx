import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle, useScrollOffset } from 'react-native-reanimated';

import type { Size } from '@/components/hooks/use-layout-size';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { createRange } from '@/lib/range';

import type { CellPosition, MatrixSize } from '../matrix-draft';
import { CELL_GAP } from './grid-metrics';

const HEADER_SIZE = 26;

interface ScrollingGridProps {
  size: MatrixSize;
  pitch: Size;
  viewport: Size;
  /** Scrolled to the center whenever it changes. */
  focusedCell: CellPosition | null;
  children: ReactNode;
}

/** Scrolls rows of cells both ways under fixed row and column numbers. */
export function ScrollingGrid({ size, pitch, viewport, focusedCell, children }: ScrollingGridProps) {
  const styles = useThemedStyles(buildStyles);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(horizontalScrollRef);
  const columnNumbersStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));
  const x = focusedCell && getCenteringOffset(focusedCell.columnIndex, pitch.width, viewport.width);
  const y = focusedCell && getCenteringOffset(focusedCell.rowIndex, pitch.height, viewport.height);

  useEffect(() => {
    if (x === null || y === null) return;
    horizontalScrollRef.current?.scrollTo({ x });
    verticalScrollRef.current?.scrollTo({ y });
  }, [x, y, horizontalScrollRef]);

  function renderNumbers(count: number, box: Size) {
    return createRange(1, count).map((number) => (
      <View key={number} style={[styles.number, box]}>
        <ControlText variant="labelMedium" color="tintForeground">
          {number}
        </ControlText>
      </View>
    ));
  }

  return (
    <>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={[styles.header, styles.corner]} />
        <View style={styles.columnNumbersViewport}>
          <Animated.View style={[styles.row, styles.columnNumbers, columnNumbersStyle]}>
            {renderNumbers(size.columnCount, { width: pitch.width, height: HEADER_SIZE })}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalScrollRef}
        nestedScrollEnabled
        persistentScrollbar
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.row}
      >
        <View aria-hidden style={[styles.header, styles.rowNumbers]}>
          {renderNumbers(size.rowCount, { width: HEADER_SIZE, height: pitch.height })}
        </View>
        <Animated.ScrollView
          ref={horizontalScrollRef}
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="always"
        >
          <View style={styles.cells}>{children}</View>
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

function getCenteringOffset(index: number, pitch: number, viewportLength: number): number {
  return Math.max(0, (index + 0.5) * pitch - (viewportLength - HEADER_SIZE) / 2);
}

function buildStyles({ color }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row' },
    header: { backgroundColor: color.tintContainer },
    corner: { width: HEADER_SIZE },
    columnNumbersViewport: { flex: 1, overflow: 'hidden' },
    columnNumbers: { paddingLeft: CELL_GAP / 2 },
    rowNumbers: { paddingTop: CELL_GAP / 2 },
    number: { alignItems: 'center', justifyContent: 'center' },
    cells: { padding: CELL_GAP / 2 },
  });
}

import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, StyleSheet } from 'react-native';

/** The share of the viewport that stays visible on each side of the caret. */
const CARET_MARGIN_SHARE = 0.12;

interface CaretScrollViewProps {
  axis: 'x' | 'y';
  viewportLength: number;
  contentLength: number;
  caretStart: number;
  caretEnd: number;
  /** Receives the scroll offset, rounded to whole viewports. */
  onPageChange: (pageIndex: number) => void;
  children: ReactNode;
}

/** Scrolls along one axis, by hand or as far as it takes to keep the caret in view. */
export function CaretScrollView({
  axis,
  viewportLength,
  contentLength,
  caretStart,
  caretEnd,
  onPageChange,
  children,
}: CaretScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const revealCaret = useCallback(() => {
    const margin = viewportLength * CARET_MARGIN_SHARE;
    const minOffset = Math.min(caretEnd + margin, contentLength) - viewportLength;
    const offset = Math.max(Math.min(offsetRef.current, caretStart - margin), minOffset, 0);
    if (Math.abs(offset - offsetRef.current) >= 1) scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
  }, [axis, viewportLength, contentLength, caretStart, caretEnd]);

  useEffect(revealCaret, [revealCaret]);

  function trackOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset[axis];
    onPageChange(Math.round(offsetRef.current / viewportLength));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={axis === 'x'}
      bounces={false}
      overScrollMode="never"
      nestedScrollEnabled
      indicatorStyle="white"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={trackOffset}
      // The native view clamps a scroll to its old content size until it has laid out the new one.
      onContentSizeChange={revealCaret}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

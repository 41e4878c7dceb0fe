import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Returns whether a horizontal `ScrollView` is within `tolerance` of its end, and its `onScroll` handler. */
export function useScrollEnd(tolerance: number) {
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
    setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - tolerance);
  }

  return { isAtEnd, handleScroll };
}

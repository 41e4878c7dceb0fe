import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is `initialSize` until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another one measures 0.
    if (layout.width > 0) setSize(layout);
  }

  return [size, handleLayout];
}

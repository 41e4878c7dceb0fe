import { useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { useTheme } from '@/components/theme/use-theme';

/** Keeps the focused field, with its error, in the part of the form that the keyboard leaves visible. */
export function useFieldScroll() {
  const margin = useTheme().spacing.medium;
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ height: viewportHeight }, handleLayout] = useLayoutSize({ width: 0, height: Infinity });
  const [fieldLayout, setFieldLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (fieldLayout === null) return;
    const offset = Math.min(fieldLayout.y, fieldLayout.y + fieldLayout.height + margin - viewportHeight);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }, [fieldLayout, margin, viewportHeight]);

  return { scrollViewProps: { ref: scrollViewRef, onLayout: handleLayout }, setFieldLayout };
}

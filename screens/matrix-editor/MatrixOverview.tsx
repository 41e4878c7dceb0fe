import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useTheme } from '@/components/theme/use-theme';

import { CellGrid } from './grid/CellGrid';
import type { MatrixDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { MatrixChips } from './MatrixChips';
import { MatrixOperations } from './MatrixOperations';
import { ShapeFields } from './ShapeFields';

/** The grid's largest share of the window height. */
const GRID_HEIGHT_RATIO = 0.42;

interface MatrixOverviewProps {
  store: MatrixStore;
  savedMatrices: readonly MatrixDraft[];
}

/** The Matrix Editor while no cell is being typed. */
export function MatrixOverview({ store, savedMatrices }: MatrixOverviewProps) {
  const { spacing } = useTheme();
  const error = useStore(store, (state) => state.error);
  const maxGridHeight = GRID_HEIGHT_RATIO * useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToBanner({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - maxGridHeight) });
  }

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingTop: spacing.small, paddingBottom: spacing.large }}
    >
      <View>
        <MatrixChips store={store} savedMatrices={savedMatrices} />
        <ShapeFields store={store} />
      </View>
      <CellGrid store={store} maxHeight={maxGridHeight} />
      {error && (
        <View onLayout={scrollToBanner}>
          <ErrorBanner title={error.title} message={error.message} />
        </View>
      )}
      <MatrixOperations store={store} savedMatrices={savedMatrices} />
    </ScreenScrollView>
  );
}

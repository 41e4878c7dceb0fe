import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { MatrixBracket } from '@/components/math/MatrixBracket';
import { Panel } from '@/components/primitives/Panel';

import { getVisibleRows, isSameCell } from '../matrix-draft';
import type { MatrixStore } from '../matrix-store';
import { Cell } from './Cell';
import { computeGridMetrics } from './grid-metrics';
import { ScrollingGrid } from './ScrollingGrid';

interface CellGridProps {
  store: MatrixStore;
  maxHeight: number;
}

/** The cells between brackets or, when they do not fit, scrolling under row and column numbers. */
export function CellGrid({ store, maxHeight }: CellGridProps) {
  const { draft, activeCell, error, activateCell } = useStore(store);
  const [{ width }, measurePanel] = useLayoutSize({ width: 328, height: 0 });
  const { pitch, isScrolling } = computeGridMetrics(draft, { width, height: maxHeight });
  const invalidCell = error?.cell ?? null;

  const rows = getVisibleRows(draft).map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((text, columnIndex) => (
        <Cell
          key={columnIndex}
          {...pitch}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          text={text}
          isActive={isSameCell({ rowIndex, columnIndex }, activeCell)}
          isInvalid={isSameCell({ rowIndex, columnIndex }, invalidCell)}
          onActivate={activateCell}
        />
      ))}
    </View>
  ));

  return (
    <Panel onLayout={measurePanel} style={[{ maxHeight }, activeCell !== null && styles.stretchedPanel]}>
      {isScrolling ? (
        <ScrollingGrid
          size={draft}
          pitch={pitch}
          viewport={{ width, height: maxHeight }}
          focusedCell={activeCell ?? invalidCell}
        >
          {rows}
        </ScrollingGrid>
      ) : (
        <View style={styles.bracketedGrid}>
          <MatrixBracket side="left" color="tintForeground" />
          <View style={styles.bracketedCells}>{rows}</View>
          <MatrixBracket side="right" color="tintForeground" />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stretchedPanel: { flex: 1 },
  bracketedGrid: { flexDirection: 'row', justifyContent: 'center', marginVertical: 'auto', paddingVertical: 9 },
  bracketedCells: { marginHorizontal: -3, paddingVertical: 3 },
});

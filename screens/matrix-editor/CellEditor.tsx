import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { KeypadLayout } from '@/components/keypad/KeypadLayout';
import { useInputMode } from '@/components/keypad/use-input-mode';
import { useAndroidBack } from '@/components/navigation/use-android-back';
import { TitleBar } from '@/components/screen/TitleBar';
import { NEXT_CELL_KEY } from '@/constants/keypad/fixed-rows';

import { CellCard } from './CellCard';
import { CellGrid } from './grid/CellGrid';
import type { MatrixStore } from './matrix-store';

interface CellEditorProps {
  store: MatrixStore;
  title: string;
  action: ReactNode;
}

/** The Matrix Editor while a cell is being typed: the grid, the cell's input and the docked keypad. */
export function CellEditor({ store, ...barProps }: CellEditorProps) {
  const inputMode = useInputMode();
  const [gridArea, measureGridArea] = useLayoutSize({ width: 0, height: 190 });
  const finishEditing = useCallback(() => store.getState().activateCell(null), [store]);
  useAndroidBack(useIsFocused() ? finishEditing : null);

  return (
    <KeypadLayout
      renderBar={(edges) => <TitleBar {...barProps} edges={edges} onBack={finishEditing} />}
      inputMode={inputMode}
      target={store}
      submitKey={NEXT_CELL_KEY}
      onSubmit={store.getState().activateNextCell}
      onOpenMatrixEditor={finishEditing}
    >
      <View onLayout={measureGridArea} style={styles.gridArea}>
        <CellGrid store={store} maxHeight={gridArea.height} />
      </View>
      <CellCard store={store} isKeyboardMode={inputMode.isKeyboardMode} />
    </KeypadLayout>
  );
}

const styles = StyleSheet.create({
  gridArea: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});

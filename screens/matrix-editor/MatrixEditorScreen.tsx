import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/controls/IconButton';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { useServices } from '@/lib/services';
import { useDefinitionsStore, useSettingsStore } from '@/stores/hooks';
import { useStoresContext } from '@/stores/StoresProvider';

import { CellEditor } from './CellEditor';
import { createEmptyDraft } from './matrix-draft';
import { createMatrixStore, hasUnsavedCells, UNSAVED_CELLS_MESSAGE } from './matrix-store';
import { MatrixMenu } from './MatrixMenu';
import { MatrixOverview } from './MatrixOverview';
import { SaveButton } from './SaveButton';
import { listSavedMatrices } from './saved-matrices';

export function MatrixEditorScreen() {
  const { engine } = useServices();
  const { stores } = useStoresContext();
  const definitions = useDefinitionsStore((state) => state.definitions);
  const angleMode = useSettingsStore((state) => state.settings.angleMode);
  const savedMatrices = useMemo(() => listSavedMatrices(definitions, angleMode), [definitions, angleMode]);
  const [store] = useState(() =>
    createMatrixStore({ engine, stores, initialDraft: savedMatrices.at(0) ?? createEmptyDraft(definitions) }),
  );
  const isEditingCell = useStore(store, (state) => state.activeCell !== null);
  const hasChanges = useStore(store, hasUnsavedCells);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const barProps = {
    title: 'Matrix Editor',
    action: (
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="Matrix options" onPress={() => setIsMenuOpen(true)} />
    ),
  };

  return (
    <>
      {isEditingCell ? (
        <CellEditor {...barProps} store={store} />
      ) : (
        <ScreenFrame {...barProps} footer={<SaveButton store={store} savedMatrices={savedMatrices} />}>
          <MatrixOverview store={store} savedMatrices={savedMatrices} />
        </ScreenFrame>
      )}
      {isMenuOpen && <MatrixMenu store={store} onClose={() => setIsMenuOpen(false)} />}
      <UnsavedChangesGuard hasChanges={hasChanges} message={UNSAVED_CELLS_MESSAGE} />
    </>
  );
}

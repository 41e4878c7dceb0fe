import { useState } from 'react';

import { DiscardConfirmation } from '@/components/navigation/UnsavedChangesGuard';

import { hasUnsavedCells, type MatrixStore, UNSAVED_CELLS_MESSAGE } from './matrix-store';

/** `runGuarded` runs an action that replaces the cells. With unsaved cells, it waits for `discardConfirmation`. */
export function useDiscardGuard(store: MatrixStore) {
  const [blocked, setBlocked] = useState<{ action: () => void } | null>(null);

  function runGuarded(action: () => void) {
    if (hasUnsavedCells(store.getState())) setBlocked({ action });
    else action();
  }

  const discardConfirmation = blocked && (
    <DiscardConfirmation
      message={UNSAVED_CELLS_MESSAGE}
      onConfirm={() => {
        setBlocked(null);
        blocked.action();
      }}
      onCancel={() => setBlocked(null)}
    />
  );
  return { discardConfirmation, runGuarded };
}

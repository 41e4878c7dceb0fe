import { useState } from 'react';

import { DiscardConfirmation } from '@/components/modal/DiscardConfirmation';

import { hasUnsavedCells, type MatrixStore, UNSAVED_CELLS_MESSAGE } from './matrix-store';

/** `guardAction` runs an action that replaces the cells. With unsaved cells, it waits for `discardConfirmation`. */
export function useDiscardGuard(store: MatrixStore) {
  const [pendingRequest, setPendingRequest] = useState<{ action: () => void } | null>(null);

  function guardAction(action: () => void) {
    if (hasUnsavedCells(store.getState())) setPendingRequest({ action });
    else action();
  }

  const discardConfirmation = pendingRequest && (
    <DiscardConfirmation
      message={UNSAVED_CELLS_MESSAGE}
      onConfirm={() => {
        setPendingRequest(null);
        pendingRequest.action();
      }}
      onCancel={() => setPendingRequest(null)}
    />
  );
  return { discardConfirmation, guardAction };
}

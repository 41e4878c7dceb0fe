import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createOverwritingCandidate } from '@/lib/definitions/overwrite';
import { validateDefinition } from '@/lib/definitions/validate';
import { useServices } from '@/lib/services';
import { useDefinitionsStore } from '@/stores/hooks';

import { formatCellName, type MatrixDraft } from './matrix-draft';
import { findCellError, formatMatrixLiteral } from './matrix-literal';
import type { MatrixError, MatrixStore } from './matrix-store';

/** Returns the draft as a definition, for saving it or computing with it. */
export function useMatrixDefinition(store: MatrixStore, savedMatrices: readonly MatrixDraft[]) {
  const { haptics } = useServices();
  const draft = useStore(store, (state) => state.draft);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const savedDefinition = definitions.find(({ name }) => name === draft.name);
  const savedMatrix = savedMatrices.find(({ name }) => name === draft.name);
  const body = useMemo(() => formatMatrixLiteral(draft, definitions), [draft, definitions]);
  const savedBody = useMemo(
    () => savedMatrix && formatMatrixLiteral(savedMatrix, definitions),
    [savedMatrix, definitions],
  );
  const candidate = createOverwritingCandidate({ type: 'variable', name: draft.name, params: [], body }, definitions);

  function reportError(error: MatrixError) {
    haptics.playEffect('error');
    store.getState().setError(error);
  }

  /** Reports the draft's first error, and returns whether it has none. */
  function checkDraft(): boolean {
    const cellError = findCellError(draft, definitions);
    const error = cellError
      ? {
          title: `${formatCellName(cellError.position)} isn't valid`,
          message: cellError.message,
          cell: cellError.position,
        }
      : validateDefinition(candidate, definitions).at(0);
    if (error) reportError(error);
    return !error;
  }

  return { candidate, savedDefinition, isSaved: body === savedBody, checkDraft, reportError };
}

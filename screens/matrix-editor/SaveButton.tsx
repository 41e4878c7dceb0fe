import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ReplaceDefinitionConfirmation } from '@/components/modal/ReplaceDefinitionConfirmation';
import { useServices } from '@/lib/services';
import { useDefinitionsStore } from '@/stores/hooks';

import type { MatrixDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { useMatrixDefinition } from './use-matrix-definition';

interface SaveButtonProps {
  store: MatrixStore;
  savedMatrices: readonly MatrixDraft[];
}

/** Saves the draft as a variable. Overwriting a definition other than `draft.savedName` requires confirmation. */
export function SaveButton({ store, savedMatrices }: SaveButtonProps) {
  const { haptics } = useServices();
  const saveDefinition = useDefinitionsStore((state) => state.saveDefinition);
  const { candidate, savedDefinition, isSaved, checkDraft, reportError } = useMatrixDefinition(store, savedMatrices);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestSave() {
    if (!checkDraft()) return;
    if (savedDefinition === undefined || savedDefinition.name === store.getState().draft.savedName) saveDraft();
    else setIsConfirming(true);
  }

  function saveDraft() {
    setIsConfirming(false);
    const error = saveDefinition(candidate);
    if (error !== null) return reportError(error);
    haptics.playEffect('success');
    const { draft, openDraft } = store.getState();
    openDraft({ ...draft, savedName: draft.name });
  }

  return (
    <>
      <Button
        isStretched
        disabled={isSaved}
        icon={isSaved ? 'checkmark' : undefined}
        label={`${isSaved ? 'Saved' : 'Save'} as ${candidate.name}`}
        onPress={requestSave}
      />
      {isConfirming && savedDefinition && (
        <ReplaceDefinitionConfirmation
          definition={savedDefinition}
          onConfirm={saveDraft}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

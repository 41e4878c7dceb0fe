import { useState } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { MathIcon } from '@/components/math/MathIcon';
import { DeleteDefinitionConfirmation } from '@/components/modal/DeleteDefinitionConfirmation';
import { Sheet } from '@/components/modal/Sheet';
import { useDefinitionsStore } from '@/stores/hooks';

import { type CellPosition, createCells, createEmptyDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { useDiscardGuard } from './use-discard-guard';

interface MatrixMenuProps {
  store: MatrixStore;
  onClose: () => void;
}

export function MatrixMenu({ store, onClose }: MatrixMenuProps) {
  const { draft, patchDraft, openDraft } = useStore(store);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const savedDefinition = definitions.find(({ name }) => name === draft.savedName);
  const [isDeleting, setIsDeleting] = useState(false);
  const { discardConfirmation, guardAction } = useDiscardGuard(store);

  function fillCells(getText: (position: CellPosition) => string) {
    guardAction(() => {
      patchDraft({ cells: createCells(getText) });
      onClose();
    });
  }

  function openEmptyDraft() {
    openDraft(createEmptyDraft(definitions.filter((definition) => definition !== savedDefinition)));
    onClose();
  }

  if (discardConfirmation) return discardConfirmation;
  if (isDeleting) {
    return (
      savedDefinition && (
        <DeleteDefinitionConfirmation definition={savedDefinition} onDeleted={openEmptyDraft} onCancel={onClose} />
      )
    );
  }
  return (
    <Sheet title={`Matrix ${draft.name}`} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={<MathIcon latex="I" />}
          title="Fill with identity"
          caption="1 on the diagonal, 0 elsewhere"
          onPress={() => fillCells(({ rowIndex, columnIndex }) => (rowIndex === columnIndex ? '1' : '0'))}
        />
        <ListRow icon="backspace-outline" title="Clear cells" onPress={() => fillCells(() => '')} />
        {savedDefinition && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={`Delete ${savedDefinition.name}`}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

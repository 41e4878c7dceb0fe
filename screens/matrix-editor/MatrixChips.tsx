import { useStore } from 'zustand';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { ControlText } from '@/components/primitives/AppText';
import { useDefinitionsStore } from '@/stores/hooks';

import { createEmptyDraft, formatSize, type MatrixDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { useDiscardGuard } from './use-discard-guard';

interface MatrixChipsProps {
  store: MatrixStore;
  savedMatrices: readonly MatrixDraft[];
}

/** Opens a new matrix or a saved one. */
export function MatrixChips({ store, savedMatrices }: MatrixChipsProps) {
  const { draft, openDraft } = useStore(store);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const { discardConfirmation, guardAction } = useDiscardGuard(store);
  const sortedMatrices = [...savedMatrices].sort((first, second) => first.name.localeCompare(second.name));
  return (
    <ChipRow>
      <Chip
        isDashed
        icon="add"
        label="New"
        accessibilityLabel="New matrix"
        onPress={() => guardAction(() => openDraft(createEmptyDraft(definitions)))}
      />
      {sortedMatrices.map((matrix) => {
        const isSelected = matrix.name === draft.savedName;
        return (
          <Chip
            key={matrix.name}
            label={matrix.name}
            accessibilityLabel={`Open matrix ${matrix.name}`}
            isSelected={isSelected}
            onPress={() => guardAction(() => openDraft(matrix))}
          >
            <ControlText variant="bodySmall" color={isSelected ? 'onSolid' : 'foregroundTertiary'}>
              {formatSize(matrix)}
            </ControlText>
          </Chip>
        );
      })}
      {discardConfirmation}
    </ChipRow>
  );
}

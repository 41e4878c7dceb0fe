import { View } from 'react-native';
import { useStore } from 'zustand';

import { Stepper } from '@/components/controls/Stepper';
import { useTheme } from '@/components/theme/use-theme';
import { MAX_MATRIX_DIMENSION } from '@/engine/builtins/limits';
import { createRange } from '@/lib/range';
import { useDefinitionsStore } from '@/stores/hooks';

import { LabeledField } from './LabeledField';
import { MATRIX_NAMES } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { NamePicker } from './NamePicker';

const DIMENSIONS = createRange(1, MAX_MATRIX_DIMENSION);

/** The name, the row count and the column count. */
export function ShapeFields({ store }: { store: MatrixStore }) {
  const { spacing } = useTheme();
  const { draft, patchDraft } = useStore(store);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const nameOptions = MATRIX_NAMES.map((name) => {
    const isTaken = name !== draft.savedName && definitions.some((definition) => definition.name === name);
    return { name, caption: isTaken ? 'In use. Saving replaces it.' : undefined };
  });
  return (
    <View style={{ flexDirection: 'row', gap: spacing.small }}>
      <LabeledField label="Name" flex={2}>
        <NamePicker label="Name" value={draft.name} options={nameOptions} onChange={(name) => patchDraft({ name })} />
      </LabeledField>
      <LabeledField label="Rows" flex={3}>
        <Stepper
          accessibilityLabel="rows"
          value={draft.rowCount}
          values={DIMENSIONS}
          onChange={(rowCount) => patchDraft({ rowCount })}
        />
      </LabeledField>
      <LabeledField label="Columns" flex={3}>
        <Stepper
          accessibilityLabel="columns"
          value={draft.columnCount}
          values={DIMENSIONS}
          onChange={(columnCount) => patchDraft({ columnCount })}
        />
      </LabeledField>
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DisplayButton } from '@/components/display/DisplayButton';
import { DisplayCard } from '@/components/display/DisplayCard';
import { ExpressionField } from '@/components/expression-field/ExpressionField';
import { useAnnouncement } from '@/components/hooks/use-announcement';
import { ControlText } from '@/components/primitives/AppText';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { parseInput } from '@/engine/syntax/parse';
import { useDefinitionsStore } from '@/stores/hooks';

import { formatCellName } from './matrix-draft';
import type { MatrixStore } from './matrix-store';

interface CellCardProps {
  store: MatrixStore;
  isKeyboardMode: boolean;
}

/** The input of the active cell. */
export function CellCard({ store, isKeyboardMode }: CellCardProps) {
  const styles = useThemedStyles(buildStyles);
  const definitions = useDefinitionsStore((state) => state.definitions);
  const { draft, activeCell, editor, isOvertyping, runCommand, activateCell, activateNextCell } = useStore(store);
  const cellName = activeCell && formatCellName(activeCell);
  const { error } = parseInput(editor.text, { definitions });
  useAnnouncement(cellName);
  return (
    <DisplayCard style={[styles.card, isKeyboardMode && styles.tallCard]}>
      <View style={styles.inputColumn}>
        <ControlText variant="overline" color="displaySecondary">
          {draft.name} · {cellName}
        </ControlText>
        <ExpressionField
          hasCaret={!isOvertyping}
          accessibilityLabel="Cell input"
          placeholder="0"
          editor={editor}
          definitions={definitions}
          isKeyboardMode={isKeyboardMode}
          errorSpan={error?.category === 'syntax' ? error.span : null}
          onCommand={runCommand}
          onSubmit={activateNextCell}
        />
      </View>
      <DisplayButton isPrimary label="Done" onPress={() => activateCell(null)} />
    </DisplayCard>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    card: {
      height: 76,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      paddingLeft: spacing.large,
      paddingRight: spacing.medium,
      borderRadius: 20,
    },
    tallCard: { height: 104 },
    inputColumn: { flex: 1, alignSelf: 'stretch', paddingTop: spacing.small + 2 },
  });
}

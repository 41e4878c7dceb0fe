import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Stepper } from '@/components/controls/Stepper';
import { SectionLabel } from '@/components/list/SectionLabel';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { formatLatexName } from '@/engine/format/latex-names';
import { createRange } from '@/lib/range';

import { LabeledField } from './LabeledField';
import { formatSize, type MatrixDraft } from './matrix-draft';
import type { MatrixStore } from './matrix-store';
import { NamePicker } from './NamePicker';
import { OperationButton } from './OperationButton';
import { OPERATION_ROWS } from './operations';
import { useOperationRunner } from './use-operation-runner';

const EXPONENTS = createRange(-99, 99);

interface MatrixOperationsProps {
  store: MatrixStore;
  savedMatrices: readonly MatrixDraft[];
}

/** The eight operations, and the fields for their second operands. */
export function MatrixOperations({ store, savedMatrices }: MatrixOperationsProps) {
  const styles = useThemedStyles(buildStyles);
  const { draft, error, exponent, otherName, patchOperands } = useStore(store);
  const { runningOperation, runOperation } = useOperationRunner(store, savedMatrices);
  const otherMatrices = savedMatrices.filter(({ name }) => name !== draft.name);
  const otherMatrix = otherMatrices.find(({ name }) => name === otherName) ?? otherMatrices.at(0);
  const latexOperands = {
    matrix: formatLatexName(draft.name),
    otherMatrix: otherMatrix ? formatLatexName(otherMatrix.name) : '▢',
    exponent,
  };

  return (
    <View>
      <SectionLabel label="Operations" />
      {OPERATION_ROWS.map((operations, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.buttonRow]}>
          {operations.map((operation) => (
            <OperationButton
              key={operation.label}
              operation={operation}
              latex={operation.formatLatex(latexOperands)}
              disabled={operation.needsOtherMatrix === true && otherMatrix === undefined}
              isRunning={operation === runningOperation}
              hasFailed={operation.label === error?.operationLabel}
              onPress={() => void runOperation(operation, { exponent, otherMatrix: otherMatrix?.name ?? '' })}
            />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <LabeledField label="Power" flex={3}>
          <Stepper
            accessibilityLabel="power"
            value={exponent}
            values={EXPONENTS}
            onChange={(value) => patchOperands({ exponent: value })}
          />
        </LabeledField>
        <LabeledField label="Other matrix" flex={5}>
          <NamePicker
            label="Other matrix"
            value={otherMatrix?.name}
            detail={otherMatrix ? formatSize(otherMatrix) : 'Save a second matrix first'}
            options={otherMatrices.map((matrix) => ({ name: matrix.name, caption: formatSize(matrix) }))}
            onChange={(name) => patchOperands({ otherName: name })}
          />
        </LabeledField>
      </View>
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.small },
    buttonRow: { marginVertical: spacing.tiny },
  });
}

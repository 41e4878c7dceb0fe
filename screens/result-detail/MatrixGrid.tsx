import { ScrollView, StyleSheet, View } from 'react-native';

import { MathView } from '@/components/MathView';
import { MatrixBracket } from '@/components/MatrixBracket';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import { useIncrementalItems } from '@/components/use-incremental-items';
import type { Theme } from '@/constants/theme';
import type { MathText } from '@/engine/protocol';
import { groupLatexDigits } from '@/lib/notation';
import { describeValues } from '@/lib/result-display';

const CELL_MATH_SIZE = 20;
const MIN_CELL_MATH_SIZE = 10;
const MAX_MATH_HEIGHT = { flat: 30, stacked: 46 };

/** A matrix result on the display card. Columns are typeset from the left over several frames. */
export function MatrixGrid({ rows }: { rows: MathText[][] }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const columns = rows[0].map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex]);
    return { cells, latex: cells.map((cell) => cell.latex).join('&') };
  });
  const visibleColumns = useIncrementalItems(columns);
  const maxHeight = MAX_MATH_HEIGHT[columns.some(({ latex }) => latex.includes('\\frac')) ? 'stacked' : 'flat'];

  return (
    <View style={styles.matrix}>
      <MatrixBracket side="left" color="displayPrimary" />
      <ScrollView horizontal indicatorStyle="white" style={styles.viewport} contentContainerStyle={styles.columns}>
        {visibleColumns.map(({ cells }, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {cells.map(({ text, latex }, rowIndex) => (
              <MathView
                key={rowIndex}
                latex={groupLatexDigits(latex)}
                accessibilityLabel={`Row ${rowIndex + 1}, column ${columnIndex + 1}: ${describeValues([text])}`}
                size={CELL_MATH_SIZE}
                minSize={MIN_CELL_MATH_SIZE}
                maxHeight={maxHeight}
                color={color.displayPrimary}
                style={[styles.cell, { height: maxHeight }]}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <MatrixBracket side="right" color="displayPrimary" />
    </View>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    matrix: { flexDirection: 'row', justifyContent: 'center' },
    viewport: { flexGrow: 0 },
    columns: { gap: spacing.extraSmall, paddingVertical: spacing.extraSmall },
    column: { gap: spacing.extraSmall },
    cell: {
      boxSizing: 'content-box',
      minWidth: 48,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.tiny,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayControl,
    },
  });
}

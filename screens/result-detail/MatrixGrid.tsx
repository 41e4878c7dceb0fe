import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIncrementalItems } from '@/components/hooks/use-incremental-items';
import { MathView } from '@/components/math/MathView';
import { MatrixBracket } from '@/components/math/MatrixBracket';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { MathText } from '@/engine/protocol';
import { groupLatexDigits } from '@/lib/formatting/notation';
import { describeValues } from '@/lib/formatting/result-display';

const MIN_MATH_SIZE = 10;
const MAX_REGULAR_DIMENSION = 3;
const CELL_METRICS = {
  regular: { mathSize: 20, minWidth: 60, flatHeight: 30, stackedHeight: 46 },
  compact: { mathSize: 16, minWidth: 30, flatHeight: 24, stackedHeight: 34 },
};

/** A matrix result on the display card. Columns are typeset from the left over several frames. */
export function MatrixGrid({ rows }: { rows: MathText[][] }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const columns = rows[0].map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex]);
    return { cells, latex: cells.map((cell) => cell.latex).join('&') };
  });
  const visibleColumns = useIncrementalItems(columns);
  const isCompact = Math.max(rows.length, columns.length) > MAX_REGULAR_DIMENSION;
  const { mathSize, minWidth, flatHeight, stackedHeight } = CELL_METRICS[isCompact ? 'compact' : 'regular'];
  const height = fontScale * (columns.some(({ latex }) => latex.includes('\\frac')) ? stackedHeight : flatHeight);

  return (
    <ScrollView horizontal indicatorStyle="white" style={styles.viewport} contentContainerStyle={styles.matrix}>
      <MatrixBracket side="left" color="displayPrimary" />
      <View style={styles.columns}>
        {visibleColumns.map(({ cells }, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {cells.map(({ text, latex }, rowIndex) => (
              <MathView
                key={rowIndex}
                latex={groupLatexDigits(latex)}
                accessibilityLabel={`Row ${rowIndex + 1}, column ${columnIndex + 1}: ${describeValues([text])}`}
                size={fontScale * mathSize}
                minSize={MIN_MATH_SIZE}
                maxHeight={height}
                color={color.displayPrimary}
                style={[styles.cell, { height, minWidth }]}
              />
            ))}
          </View>
        ))}
      </View>
      <MatrixBracket side="right" color="displayPrimary" />
    </ScrollView>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    matrix: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.large },
    viewport: { marginHorizontal: -spacing.large },
    columns: { flexDirection: 'row', gap: spacing.extraSmall, paddingVertical: spacing.extraSmall },
    column: { gap: spacing.extraSmall },
    cell: {
      boxSizing: 'content-box',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.small,
      paddingVertical: spacing.tiny,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: color.displayOutline,
      backgroundColor: color.displayControl,
    },
  });
}

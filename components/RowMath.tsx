import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { fitLatex } from '@/lib/typesetting/fit';

import { MathView } from './MathView';
import { useTheme } from './theme/use-theme';

const MIN_SIZE = 14;
const MAX_MATRIX_SIZE = { rowCount: 4, columnCount: 6 };
const MATRIX_PATTERN = /\\begin\{bmatrix\}(.*?)\\end\{bmatrix\}/g;
const UNBOUNDED_BOX = { minSize: MIN_SIZE, bold: false, wrap: false, maxWidth: Infinity, maxHeight: Infinity };

interface RowMathProps {
  latex: string;
  size: number;
  color?: ColorName;
}

/** Compact math for a list row. It is as wide as its content, up to the width of its parent. */
export function RowMath({ latex, size, color = 'foregroundPrimary' }: RowMathProps) {
  const theme = useTheme();
  const scaledSize = size * useWindowDimensions().fontScale;
  const compactLatex = `\\textstyle ${summarizeLargeMatrices(latex)}`;
  const { math } = fitLatex(compactLatex, { ...UNBOUNDED_BOX, size: scaledSize });
  return (
    <MathView
      latex={compactLatex}
      size={scaledSize}
      minSize={MIN_SIZE}
      overflow="shrink"
      color={theme.color[color]}
      highlightColor={theme.color.tintForeground}
      style={{ width: Math.ceil(math.width * scaledSize), maxWidth: '100%', alignSelf: 'auto' }}
    />
  );
}

function summarizeLargeMatrices(latex: string): string {
  return latex.replace(MATRIX_PATTERN, (matrix, content: string) => {
    const rows = content.split('\\\\');
    const columnCount = rows[0].split('&').length;
    if (rows.length <= MAX_MATRIX_SIZE.rowCount && columnCount <= MAX_MATRIX_SIZE.columnCount) return matrix;
    return `[\\,${rows.length}\\times ${columnCount}\\text{ matrix}\\,]`;
  });
}

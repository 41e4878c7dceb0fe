import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/components/theme/use-theme';
import type { ColorName } from '@/constants/theme';
import { summarizeLargeMatrices } from '@/lib/formatting/matrix-summary';
import { fitLatex } from '@/lib/typesetting/fit';

import { MathView } from './MathView';

/** The minimum width of the parent. Narrower math cannot overflow, so it is drawn without measuring the parent. */
export const MIN_ROW_MATH_WIDTH = 140;

const MIN_SIZE = 14;

interface RowMathProps {
  latex: string;
  size: number;
  color?: ColorName;
}

/** Compact math for a list row. It is as wide as its content, up to the width of its parent. */
export const RowMath = memo(function RowMath({ latex, size, color = 'foregroundPrimary' }: RowMathProps) {
  const theme = useTheme();
  const scaledSize = size * useWindowDimensions().fontScale;
  const compactLatex = `\\textstyle ${summarizeLargeMatrices(latex)}`;
  const fitted = fitLatex(compactLatex, { size: scaledSize });
  const width = Math.ceil(fitted.math.width * fitted.size);
  // Rows of fractional height leave visible gaps in a virtualized list.
  const height = Math.ceil(fitted.math.height * fitted.size);
  return (
    <MathView
      latex={compactLatex}
      size={scaledSize}
      minSize={MIN_SIZE}
      overflow={width > MIN_ROW_MATH_WIDTH ? 'shrink' : 'visible'}
      color={theme.color[color]}
      highlightColor={theme.color.tintForeground}
      style={{ width, height, maxWidth: '100%', alignSelf: 'auto', justifyContent: 'center' }}
    />
  );
});

import { useMemo } from 'react';

import { useTheme } from '@/components/theme/use-theme';
import { applyOpacity, type ColorName } from '@/constants/theme';
import { fitLatex } from '@/lib/typesetting/fit';
import { PLACEHOLDER_CLASS } from '@/lib/typesetting/types';

import { MathDrawing } from './MathDrawing';

interface TemplateGlyphProps {
  /** Each `▢` is drawn as a filled square. */
  latex: string;
  size: number;
  maxWidth: number;
  maxHeight: number;
  color: ColorName;
  boxColor?: ColorName;
}

/** The math on a key or in a catalogue tile, shrunk to fit. */
export function TemplateGlyph({
  latex,
  size,
  maxWidth,
  maxHeight,
  color,
  boxColor = 'tintForeground',
}: TemplateGlyphProps) {
  const theme = useTheme();
  const fitted = useMemo(
    () => fitLatex(latex.replaceAll('▢', '{\\placeholder}'), { size, maxWidth, maxHeight }),
    [latex, size, maxWidth, maxHeight],
  );
  const classColors = { [PLACEHOLDER_CLASS]: applyOpacity(theme.color[boxColor], 0.66) };
  return <MathDrawing {...fitted} color={theme.color[color]} classColors={classColors} />;
}

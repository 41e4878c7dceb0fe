import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import { GLYPH_STROKE_WIDTH } from '@/components/math/MathDrawing';
import { PATH_UNITS_PER_EM, type TypesetMath } from '@/lib/typesetting/types';

const DIMMED_OPACITY = 0.55;

interface GlyphProps {
  math: TypesetMath;
  /** The top left corner, in em. */
  x: number;
  y: number;
  scale: number;
  color: string;
  isDimmed: boolean;
}

/** One symbol of the input. `math` comes from the typesetting cache, so a symbol that did not move does not re-render. */
export const Glyph = memo(function Glyph({ math, x, y, scale, color, isDimmed }: GlyphProps) {
  const sharedProps = {
    transform: `matrix(${scale} 0 0 ${scale} ${Math.round(x * PATH_UNITS_PER_EM)} ${Math.round(y * PATH_UNITS_PER_EM)})`,
    fill: color,
    opacity: isDimmed ? DIMMED_OPACITY : 1,
  };
  return (
    <>
      <Path
        d={math.layers.map((layer) => layer.path).join('')}
        stroke={color}
        strokeWidth={GLYPH_STROKE_WIDTH}
        strokeLinejoin="round"
        {...sharedProps}
      />
      {math.fallbackTexts.map((fallback, index) => (
        <Text
          key={index}
          x={fallback.x * PATH_UNITS_PER_EM}
          y={fallback.baselineY * PATH_UNITS_PER_EM}
          fontSize={fallback.fontSize * PATH_UNITS_PER_EM}
          {...sharedProps}
        >
          {fallback.text}
        </Text>
      ))}
    </>
  );
});

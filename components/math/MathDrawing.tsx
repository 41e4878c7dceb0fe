import { memo } from 'react';
import { View } from 'react-native';
import { Path, Rect, Text } from 'react-native-svg';

import { HIGHLIGHT_CLASS, PLACEHOLDER_CLASS, type TypesetMath } from '@/lib/typesetting/types';

import { convertToPathUnits, MathCanvas } from './MathCanvas';

/** Italic glyphs and highlight boxes extend past the typeset box, and `Svg` clips its content. */
export const OVERHANG_EM = 0.25;
/** In path units. The TeX font's hairlines are too thin for a screen. */
export const GLYPH_STROKE_WIDTH = 14;
const HIGHLIGHT_PADDING_EM = { x: 0.07, y: 0.17 };
const HIGHLIGHT_SHAPE = { rx: 280, strokeWidth: 55, fillOpacity: 0.11, strokeOpacity: 0.3 };

export interface MathDrawingProps {
  math: TypesetMath;
  /** The font size. */
  size: number;
  color: string;
  /** Colors for `\class{name}{…}`, by name. */
  classColors?: Partial<Record<string, string>>;
}

/** Draws typeset math in a box of exactly `math.width * size` by `math.height * size`. */
export const MathDrawing = memo(function MathDrawing({ math, size, color, classColors }: MathDrawingProps) {
  const region = {
    x: -OVERHANG_EM,
    y: -OVERHANG_EM,
    width: math.width + 2 * OVERHANG_EM,
    height: math.height + 2 * OVERHANG_EM,
  };

  function getColor(className: string | null): string {
    return (className === null ? color : classColors?.[className]) ?? color;
  }

  return (
    <View aria-hidden style={{ width: math.width * size, height: math.height * size, pointerEvents: 'none' }}>
      <MathCanvas region={region} size={size}>
        {math.highlights.map((box, index) => (
          <Rect
            key={index}
            x={convertToPathUnits(box.x - HIGHLIGHT_PADDING_EM.x)}
            y={convertToPathUnits(box.y - HIGHLIGHT_PADDING_EM.y)}
            width={convertToPathUnits(box.width + 2 * HIGHLIGHT_PADDING_EM.x)}
            height={convertToPathUnits(box.height + 2 * HIGHLIGHT_PADDING_EM.y)}
            fill={getColor(HIGHLIGHT_CLASS)}
            stroke={getColor(HIGHLIGHT_CLASS)}
            {...HIGHLIGHT_SHAPE}
          />
        ))}
        {math.layers.map(({ className, path }) => (
          <Path
            key={className}
            d={path}
            fill={getColor(className)}
            // A stroke would show as a rim around the translucent placeholder.
            stroke={className === PLACEHOLDER_CLASS ? 'none' : getColor(className)}
            strokeWidth={GLYPH_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
        {math.fallbackTexts.map(({ text, className, x, baselineY, fontSize }, index) => (
          <Text
            key={index}
            x={convertToPathUnits(x)}
            y={convertToPathUnits(baselineY)}
            fontSize={convertToPathUnits(fontSize)}
            fill={getColor(className)}
          >
            {text}
          </Text>
        ))}
      </MathCanvas>
    </View>
  );
});

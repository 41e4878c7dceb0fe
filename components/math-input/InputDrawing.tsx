import { memo } from 'react';
import { G, Rect } from 'react-native-svg';

import { convertToPathUnits, MathCanvas } from '@/components/math/MathCanvas';
import { useTheme } from '@/components/theme/use-theme';
import type { SourceSpan } from '@/engine/protocol';
import type { GlyphShape, StopShape } from '@/lib/input-geometry/box';
import type { InputGeometry } from '@/lib/input-geometry/geometry';
import type { MathBox } from '@/lib/typesetting/types';

import { Glyph } from './Glyph';

/** In path units. */
const EMPTY_BOX_SHAPE = { rx: 130, strokeWidth: 45, strokeDasharray: '110 75', fillOpacity: 0 };
const ACTIVE_BOX_SHAPE = { rx: 130, strokeWidth: 70, fillOpacity: 0.3 };
const ERROR_CORNER_RADIUS = 180;
/** In em. */
const ERROR_MARK = { padding: 0.07, minHeight: 1 };

interface InputDrawingProps {
  geometry: InputGeometry;
  /** The font size. */
  size: number;
  /** The part to draw, in em. Android allocates a bitmap for an `Svg`, so a long input is not drawn whole. */
  region: MathBox;
  activeBox: StopShape | null;
  errorSpan: SourceSpan | null;
}

export const InputDrawing = memo(function InputDrawing({
  geometry,
  size,
  region,
  activeBox,
  errorSpan,
}: InputDrawingProps) {
  const { color } = useTheme();
  const isInRegion = (shape: MathBox) => intersectsBox(shape, region);
  const isInError = ({ span }: GlyphShape) =>
    errorSpan !== null && span !== null && span.start < errorSpan.end && errorSpan.start < span.end;
  const glyphs = geometry.glyphs.filter(isInRegion);
  const emptyBoxes = geometry.stopShapes.filter((shape) => shape.stop.kind === 'box' && isInRegion(shape));

  return (
    <MathCanvas region={region} origin={geometry.bounds} size={size}>
      {glyphs.filter(isInError).map((glyph, index) => (
        <Rect
          key={index}
          {...convertBoxToPathUnits(getErrorMark(glyph))}
          rx={ERROR_CORNER_RADIUS * glyph.scale}
          fill={color.displayDangerContainer}
        />
      ))}
      <G fill={color.displayPrimary}>
        {geometry.rules.filter(isInRegion).map((rule, index) => (
          <Rect key={index} {...convertBoxToPathUnits(rule)} />
        ))}
      </G>
      {glyphs.map((glyph, index) => (
        <Glyph
          key={index}
          math={glyph.math}
          x={glyph.x}
          y={glyph.y}
          scale={glyph.scale}
          isDimmed={glyph.isDimmed}
          color={isInError(glyph) ? color.onDisplayDangerContainer : color.displayPrimary}
        />
      ))}
      {emptyBoxes.map((box, index) => (
        <Rect
          key={index}
          {...convertBoxToPathUnits(box)}
          {...(box === activeBox ? ACTIVE_BOX_SHAPE : EMPTY_BOX_SHAPE)}
          fill={color.displayCaret}
          stroke={box === activeBox ? color.displayCaret : color.displaySecondary}
        />
      ))}
    </MathCanvas>
  );
});

function intersectsBox(first: MathBox, second: MathBox): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

function getErrorMark({ x, y, width, height, scale }: GlyphShape): MathBox {
  const padding = ERROR_MARK.padding * scale;
  const markHeight = Math.max(height + 2 * padding, ERROR_MARK.minHeight * scale);
  return { x: x - padding, y: y + (height - markHeight) / 2, width: width + 2 * padding, height: markHeight };
}

function convertBoxToPathUnits(box: MathBox): MathBox {
  const [x, y, width, height] = [box.x, box.y, box.width, box.height].map(convertToPathUnits);
  return { x, y, width, height };
}

import { findActiveStop } from '@/editor/cursor-stops';
import type { EditorDocument } from '@/editor/document';
import type { MathBox } from '@/lib/typesetting/types';

import type { GlyphShape, RuleShape, StopShape } from './box';
import { measureRow } from './measure';

/** One line is always this tall, so that its baseline does not move as symbols are typed. */
const MIN_ASCENT = 0.9;
const MIN_DESCENT = 0.3;
/** Room for the caret, an error mark and the overhang of an italic letter. */
const PADDING = 0.16;

/** Where each part of the input is drawn, in em. */
export interface InputGeometry {
  readonly bounds: MathBox;
  readonly glyphs: readonly GlyphShape[];
  readonly rules: readonly RuleShape[];
  readonly stopShapes: readonly StopShape[];
}

export function measureDocument({ layout, stops }: EditorDocument): InputGeometry {
  const { width, ascent, descent, shapes } = measureRow(layout, 1, 'display');
  const top = -Math.max(ascent, MIN_ASCENT) - PADDING;
  const reachableStops = new Set(stops);
  return {
    bounds: { x: -PADDING, y: top, width: width + 2 * PADDING, height: Math.max(descent, MIN_DESCENT) + PADDING - top },
    glyphs: shapes.filter((shape) => shape.kind === 'glyph'),
    rules: shapes.filter((shape) => shape.kind === 'rule'),
    stopShapes: shapes
      .filter((shape) => shape.kind === 'stop')
      .filter((shape) => reachableStops.has(shape.stop))
      .sort((left, right) => left.stop.index - right.stop.index),
  };
}

export function findCaretShape({ stopShapes }: InputGeometry, cursor: number): StopShape {
  const stops = stopShapes.map((shape) => shape.stop);
  return stopShapes[stops.indexOf(findActiveStop(stops, cursor))];
}

/** Returns the cursor whose caret, or empty box, is nearest to the point. */
export function findNearestCursor({ stopShapes }: InputGeometry, x: number, y: number): number {
  const distances = stopShapes.map((shape) =>
    Math.hypot(
      Math.max(shape.x - x, x - shape.x - shape.width, 0),
      Math.max(shape.y - y, y - shape.y - shape.height, 0),
    ),
  );
  return stopShapes[distances.indexOf(Math.min(...distances))].stop.index;
}

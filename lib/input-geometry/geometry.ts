import { findActiveStop } from '@/editor/cursor-stops';
import type { EditorDocument } from '@/editor/document';
import type { MathBox } from '@/lib/typesetting/types';

import type { GlyphShape, RuleShape, StopShape } from './box';
import { measureRow } from './measure';

/** One line is always this tall, so that its baseline does not move as symbols are typed. */
const MIN_ASCENT = 0.9;
const MIN_DESCENT = 0.3;
/** Room for the caret, an error mark and the overhang of an italic letter. */
const HORIZONTAL_PADDING = 0.12;
const VERTICAL_PADDING = 0.07;

/** Where each part of the input is drawn, in em. */
export interface InputGeometry {
  readonly bounds: MathBox;
  readonly glyphs: readonly GlyphShape[];
  readonly rules: readonly RuleShape[];
  readonly stopShapes: readonly StopShape[];
}

export function measureDocument({ layout, stops }: EditorDocument): InputGeometry {
  const { width, shapes } = measureRow(layout, 1, 'display');
  const top = shapes.reduce((y, shape) => Math.min(y, shape.y), -MIN_ASCENT) - VERTICAL_PADDING;
  const bottom = shapes.reduce((y, shape) => Math.max(y, shape.y + shape.height), MIN_DESCENT) + VERTICAL_PADDING;
  const reachableStops = new Set(stops);
  return {
    bounds: { x: -HORIZONTAL_PADDING, y: top, width: width + 2 * HORIZONTAL_PADDING, height: bottom - top },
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

/** Returns the cursor whose caret, or empty box, is nearest to the point. Past the right edge it is the last. */
export function findNearestCursor({ bounds, stopShapes }: InputGeometry, x: number, y: number): number {
  if (x > bounds.x + bounds.width) return stopShapes[stopShapes.length - 1].stop.index;
  const distances = stopShapes.map((shape) =>
    Math.hypot(
      Math.max(shape.x - x, x - shape.x - shape.width, 0),
      Math.max(shape.y - y, y - shape.y - shape.height, 0),
    ),
  );
  return stopShapes[distances.indexOf(Math.min(...distances))].stop.index;
}

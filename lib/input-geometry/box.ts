/**
 * The box model of the editable input. MathJax typesets each distinct symbol once, and the functions in this directory
 * arrange the cached symbols, so a key press runs no TeX. Lengths are in em; y is 0 on the baseline and grows downwards.
 */
import type { SourceSpan } from '@/engine/protocol';
import type { CursorStop, Row } from '@/engine/syntax/layout/types';
import type { MathBox, TypesetMath } from '@/lib/typesetting/types';
import { typesetLatex } from '@/lib/typesetting/typeset';

/** The height of a fraction bar and of the middle of a bracket. */
export const AXIS_HEIGHT = 0.25;
export const RULE_THICKNESS = 0.06;
/** Larger than TeX's 0.5, so that the innermost script stays legible on a phone. */
const MIN_SCALE = 0.56;

export interface GlyphShape extends MathBox {
  readonly kind: 'glyph';
  readonly math: TypesetMath;
  readonly scale: number;
  readonly span: SourceSpan | null;
  readonly isDimmed: boolean;
}

export interface RuleShape extends MathBox {
  readonly kind: 'rule';
}

/** The caret at a stop, which has no width, or the outline of an empty box. */
export interface StopShape extends MathBox {
  readonly kind: 'stop';
  readonly stop: CursorStop;
}

type Shape = GlyphShape | RuleShape | StopShape;

export interface Box {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  readonly shapes: readonly Shape[];
}

/** A box with the position of its left edge and its baseline. */
export type Placement = readonly [box: Box, x: number, y: number];

/** Measures `row` at `scale` times the font size. */
export type RowMeasurer = (row: Row, scale: number) => Box;

export function createSpace(width: number): Box {
  return { width, ascent: 0, descent: 0, shapes: [] };
}

export function createGlyphBox(
  latex: string,
  scale: number,
  { span = null, isDimmed = false }: Partial<Pick<GlyphShape, 'span' | 'isDimmed'>> = {},
): Box {
  const math = typesetLatex(latex);
  const [width, height, ascent] = [math.width * scale, math.height * scale, math.baselineY * scale];
  const shape: GlyphShape = { kind: 'glyph', x: 0, y: -ascent, width, height, math, scale, span, isDimmed };
  return { width, ascent, descent: height - ascent, shapes: [shape] };
}

/** A horizontal line whose top edge is on the baseline. */
export function createRuleBox(width: number, height: number): Box {
  return { width, ascent: 0, descent: height, shapes: [{ kind: 'rule', x: 0, y: 0, width, height }] };
}

export function combineBoxes(placements: readonly Placement[], trailingSpace = 0): Box {
  const shapes: Shape[] = [];
  let [width, ascent, descent] = [0, 0, 0];
  for (const [box, x, y] of placements) {
    width = Math.max(width, x + box.width);
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
    for (const shape of box.shapes) shapes.push({ ...shape, x: shape.x + x, y: shape.y + y });
  }
  return { width: width + trailingSpace, ascent, descent, shapes };
}

export function centerBox(box: Box, width: number, y: number): Placement {
  return [box, (width - box.width) / 2, y];
}

export function reduceScale(scale: number, factor: number): number {
  return Math.max(scale * factor, MIN_SCALE);
}

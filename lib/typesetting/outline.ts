import svgpath from 'svgpath';

import { clampValue } from '@/lib/range';

import type { Transform } from './svg-transform';
import type { MathBox } from './types';

/** Path segments with absolute coordinates, in x, y pairs. */
export type Outline = { command: string; coordinates: number[] }[];

/** Bounded by the number of glyphs in the font. */
const glyphOutlines = new Map<string, Outline>();
/** Bounded by the number of glyphs times the number of script sizes. */
const relativeGlyphPaths = new Map<string, string>();

function parseOutline(pathData: string): Outline {
  const outline: Outline = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .iterate(([command, ...coordinates], _, x, y) => {
      if (command === 'H') outline.push({ command: 'L', coordinates: [...coordinates, y] });
      else if (command === 'V') outline.push({ command: 'L', coordinates: [x, ...coordinates] });
      else outline.push({ command, coordinates });
    });
  return outline;
}

export function getGlyphOutline(pathData: string): Outline {
  const outline = glyphOutlines.get(pathData) ?? parseOutline(pathData);
  glyphOutlines.set(pathData, outline);
  return outline;
}

/** Prints an unclipped glyph as a move to its origin and relative segments, which all of its occurrences share. */
export function printGlyph(pathData: string, { scaleX, scaleY, x, y }: Transform): string {
  const key = `${scaleX} ${scaleY} ${pathData}`;
  let relativePath = relativeGlyphPaths.get(key);
  if (relativePath === undefined) {
    // `rel` leaves the first move absolute.
    relativePath = svgpath(pathData).unshort().scale(scaleX, scaleY).round(0).rel().toString().replace('M', 'm');
    relativeGlyphPaths.set(key, relativePath);
  }
  return `M${Math.round(x)} ${Math.round(y)}${relativePath}`;
}

/** Winds in the direction of the font's contours, so that a rule which overlaps a glyph leaves no hole. */
export function createRectangleOutline({ x, y, width, height }: MathBox, radius: number): Outline {
  const [right, top] = [x + width, y + height];
  return [
    { command: 'M', coordinates: [x, y + radius] },
    { command: 'L', coordinates: [x, top - radius] },
    { command: 'Q', coordinates: [x, top, x + radius, top] },
    { command: 'L', coordinates: [right - radius, top] },
    { command: 'Q', coordinates: [right, top, right, top - radius] },
    { command: 'L', coordinates: [right, y + radius] },
    { command: 'Q', coordinates: [right, y, right - radius, y] },
    { command: 'L', coordinates: [x + radius, y] },
    { command: 'Q', coordinates: [x, y, x, y + radius] },
    { command: 'Z', coordinates: [] },
  ];
}

/** Prints `outline` as path data. Clamping to `viewport` clips correctly because an extender glyph is straight. */
export function printOutline(outline: Outline, transform: Transform, viewport: MathBox | null): string {
  let pathData = '';
  for (const { command, coordinates } of outline) {
    pathData += command;
    for (let index = 0; index < coordinates.length; index += 2) {
      let x = transform.x + transform.scaleX * coordinates[index];
      let y = transform.y + transform.scaleY * coordinates[index + 1];
      if (viewport !== null) {
        x = clampValue(x, viewport.x, viewport.x + viewport.width);
        y = clampValue(y, viewport.y, viewport.y + viewport.height);
      }
      pathData += `${Math.round(x)} ${Math.round(y)} `;
    }
  }
  return pathData;
}

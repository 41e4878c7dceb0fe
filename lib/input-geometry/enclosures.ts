/** Brackets, radicals and tables, whose size follows their content. */
import type { FenceLayout, RadicalLayout, TableLayout } from '@/engine/syntax/layout/types';

import {
  AXIS_HEIGHT,
  type Box,
  combineBoxes,
  createGlyphBox,
  createRuleBox,
  type Placement,
  reduceScale,
  type RowMeasurer,
  RULE_THICKNESS,
} from './box';

/** In em at scale 1. */
const FENCE = { padding: 0.04, maxUnstretchedExtent: 0.68 };
const RADICAL = { minAscent: 0.6, padding: 0.08, degreeScale: 0.5, degreeOverlap: 0.5 };
const TABLE = { columnGap: 0.7, rowGap: 0.25, padding: 0.1, minAscent: 0.75, minDescent: 0.25 };

/** Rounds a length down to tenths, so that few distinct sizes are typeset. */
function formatEm(length: number): string {
  return `${Math.floor(length * 10) / 10}em`;
}

function formatStrut(ascent: number, descent: number): string {
  return `\\Space{0em}{${formatEm(ascent)}}{${formatEm(descent)}}`;
}

export function measureFence(
  { delimiters, content, implied }: FenceLayout,
  scale: number,
  measureRow: RowMeasurer,
): Box {
  const contentBox = measureRow(content, scale);
  const extent = Math.max(contentBox.ascent / scale - AXIS_HEIGHT, contentBox.descent / scale + AXIS_HEIGHT);
  const [openLatex, closeLatex] = delimiters.map((delimiter) =>
    extent <= FENCE.maxUnstretchedExtent
      ? delimiter
      : `\\left${delimiter}${formatStrut(extent + AXIS_HEIGHT, 0)}\\right.`,
  );
  const open = createGlyphBox(openLatex, scale, { isDimmed: implied === 'both' });
  const close = createGlyphBox(closeLatex, scale, { isDimmed: implied !== 'none' });
  const contentX = open.width + FENCE.padding * scale;
  const closeX = contentX + contentBox.width + FENCE.padding * scale;
  return combineBoxes([
    [open, 0, 0],
    [contentBox, contentX, 0],
    [close, closeX, 0],
  ]);
}

export function measureRadical(node: RadicalLayout, scale: number, measureRow: RowMeasurer): Box {
  const radicand = measureRow(node.radicand, scale);
  const degree = measureRow(node.degree, reduceScale(scale, RADICAL.degreeScale));
  const strut = formatStrut(Math.max(radicand.ascent / scale, RADICAL.minAscent), radicand.descent / scale);
  const sign = createGlyphBox(`\\sqrt{${strut}}`, scale);
  const signX = Math.max(0, degree.width - RADICAL.degreeOverlap * scale);
  const padding = RADICAL.padding * scale;
  const bar = createRuleBox(radicand.width + 2 * padding, RULE_THICKNESS * scale);
  const placements: Placement[] = [
    [
      degree,
      signX + RADICAL.degreeOverlap * scale - degree.width,
      (sign.descent - sign.ascent) / 2 - degree.descent - 2 * padding,
    ],
    [sign, signX, 0],
    // TeX leaves one rule thickness of space above the bar.
    [bar, signX + sign.width - padding / 4, bar.descent - sign.ascent],
    [radicand, signX + sign.width + padding / 2, 0],
  ];
  return combineBoxes(placements, padding);
}

/** Centers each cell in its column, and the whole table on the axis. Rows may differ in length. */
export function measureTable({ rows }: TableLayout, scale: number, measureRow: RowMeasurer): Box {
  const cellRows = rows.map((cells) => cells.map((cell) => measureRow(cell, scale)));
  const columnWidths: number[] = [];
  for (const cells of cellRows)
    cells.forEach((cell, column) => (columnWidths[column] = Math.max(columnWidths[column] ?? 0, cell.width)));

  const placements: Placement[] = [];
  let width = 0;
  let bottom = -TABLE.rowGap * scale;
  for (const cells of cellRows) {
    const y = bottom + TABLE.rowGap * scale + Math.max(TABLE.minAscent * scale, ...cells.map((cell) => cell.ascent));
    let x = TABLE.padding * scale;
    cells.forEach((cell, column) => {
      placements.push([cell, x + (columnWidths[column] - cell.width) / 2, y]);
      width = Math.max(width, x + columnWidths[column] + TABLE.padding * scale);
      x += columnWidths[column] + TABLE.columnGap * scale;
    });
    bottom = y + Math.max(TABLE.minDescent * scale, ...cells.map((cell) => cell.descent));
  }
  const ascent = bottom / 2 + AXIS_HEIGHT * scale;
  return { ...combineBoxes([[combineBoxes(placements), 0, -ascent]]), width, ascent, descent: bottom - ascent };
}

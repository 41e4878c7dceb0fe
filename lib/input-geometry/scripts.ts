import type { LargeOperatorLayout, ScriptsLayout } from '@/engine/syntax/layout/types';

import {
  type Box,
  centerBox,
  combineBoxes,
  createGlyphBox,
  type Placement,
  reduceScale,
  type RowMeasurer,
} from './box';

/** In em at scale 1, close to TeX's proportions. */
const SCRIPT = {
  scale: 0.707,
  minRaise: 0.41,
  minDrop: 0.22,
  ascentOverlap: 0.3,
  clearance: 0.14,
  trailingSpace: 0.05,
};
const LARGE_OPERATOR = { limitGap: 0.16, trailingSpace: 0.17, integralSlant: 0.36 };

function placeScripts(
  { lower, upper }: ScriptsLayout | LargeOperatorLayout,
  base: Box,
  scale: number,
  measureRow: RowMeasurer,
): { lower: Placement[]; upper: Placement[] } {
  const [lowerBox, upperBox] = [lower, upper].map((row) => measureRow(row, reduceScale(scale, SCRIPT.scale)));
  const clearance = SCRIPT.clearance * scale;
  const raise = Math.max(
    SCRIPT.minRaise * scale,
    base.ascent - SCRIPT.ascentOverlap * scale,
    upperBox.descent + 2 * clearance,
  );
  const drop = Math.max(SCRIPT.minDrop * scale, base.descent, lowerBox.ascent - 2 * clearance);
  return {
    lower: lower.length === 0 ? [] : [[lowerBox, 0, drop]],
    upper: upper.length === 0 ? [] : [[upperBox, 0, -raise]],
  };
}

export function measureScripts(node: ScriptsLayout, base: Box, scale: number, measureRow: RowMeasurer): Box {
  const { lower, upper } = placeScripts(node, base, scale, measureRow);
  return combineBoxes([...lower, ...upper], SCRIPT.trailingSpace * scale);
}

/** An integral has its bounds beside it; the other operators have them above and below. */
export function measureLargeOperator(node: LargeOperatorLayout, scale: number, measureRow: RowMeasurer): Box {
  const operator = createGlyphBox(node.latex, scale);
  const trailingSpace = LARGE_OPERATOR.trailingSpace * scale;
  if (node.latex === '\\int') {
    const { lower, upper } = placeScripts(node, operator, scale, measureRow);
    const lowerX = operator.width - LARGE_OPERATOR.integralSlant * scale;
    const upperX = operator.width + 2 * SCRIPT.trailingSpace * scale;
    if (lower.length === 0) return { ...operator, width: lowerX + 2 * trailingSpace };
    return combineBoxes(
      [
        [operator, 0, 0],
        [combineBoxes(lower), lowerX, 0],
        [combineBoxes(upper), upperX, 0],
      ],
      trailingSpace,
    );
  }

  const [lower, upper] = [node.lower, node.upper].map((row) => measureRow(row, reduceScale(scale, SCRIPT.scale)));
  const width = Math.max(operator.width, lower.width, upper.width);
  const gap = LARGE_OPERATOR.limitGap * scale;
  const placements = [centerBox(operator, width, 0), centerBox(lower, width, operator.descent + gap + lower.ascent)];
  if (node.upper.length > 0) placements.push(centerBox(upper, width, -(operator.ascent + gap + upper.descent)));
  return combineBoxes(placements, trailingSpace);
}

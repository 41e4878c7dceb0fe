import type { FractionLayout } from '@/engine/syntax/layout/types';

import {
  AXIS_HEIGHT,
  type Box,
  centerBox,
  combineBoxes,
  createRuleBox,
  reduceScale,
  type RowMeasurer,
  RULE_THICKNESS,
} from './box';

/** In em at scale 1. A fraction inside another one, a script or a matrix is `compact`. */
const FRACTION_STYLES = {
  display: { partScale: 1, gap: 0.17, minDescent: 0.2 },
  compact: { partScale: 0.75, gap: 0.12, minDescent: 0.08 },
};
const MIN_DENOMINATOR_ASCENT = 0.72;
const BAR_OVERHANG = 0.1;
const MARGIN = 0.11;

export type FractionStyle = keyof typeof FRACTION_STYLES;

export function measureFraction(
  node: FractionLayout,
  scale: number,
  styleName: FractionStyle,
  measureRow: RowMeasurer,
): Box {
  const style = FRACTION_STYLES[styleName];
  const partScale = reduceScale(scale, style.partScale);
  const [numerator, denominator] = [node.numerator, node.denominator].map((row) => measureRow(row, partScale));
  const barWidth = Math.max(numerator.width, denominator.width) + 2 * BAR_OVERHANG * scale;
  const barHeight = RULE_THICKNESS * partScale;
  const barTop = -AXIS_HEIGHT * scale - barHeight / 2;
  const gap = style.gap * partScale;
  const width = barWidth + 2 * MARGIN * scale;
  const placements = [
    centerBox(numerator, width, barTop - gap - Math.max(numerator.descent, style.minDescent * partScale)),
    centerBox(createRuleBox(barWidth, barHeight), width, barTop),
    centerBox(
      denominator,
      width,
      barTop + barHeight + gap + Math.max(denominator.ascent, MIN_DENOMINATOR_ASCENT * partScale),
    ),
  ];
  return { ...combineBoxes(placements), width };
}

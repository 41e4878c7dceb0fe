import type { Size } from '@/components/use-layout-size';

export const SECONDARY_FONT_SIZE = 18;
const MIN_PRIMARY_FONT_SIZE = 18;
/** The width of the white pill and the gap before it. */
export const PILL_WIDTH = 92;

/** The distance from the bottom of the output area to the top of the white pill. */
export const PILL_CLEARANCE = 48;
export const SECONDARY_HEIGHT = 26;
export const VERTICAL_PADDING = 8;
export const LINE_GAP = 12;
const MAX_SINGLE_LINE_HEIGHT_EM = 1.5;

interface ResultMeasurements {
  area: Size;
  /** In em. */
  primary: Size;
  /** 0 when there is no secondary line. */
  secondaryWidth: number;
  /** 0 when there are no notes. */
  notesHeight: number;
}

export interface ResultLayout {
  fontSize: number;
  isSecondaryBeside: boolean;
  /** True when the primary line is above the pill and may use the area's whole width. */
  isFullWidth: boolean;
}

/** Returns the arrangement of the result lines around the pill in which the primary line is largest. */
export function computeResultLayout({ area, primary, secondaryWidth, notesHeight }: ResultMeasurements): ResultLayout {
  const maxFontSize = primary.height > MAX_SINGLE_LINE_HEIGHT_EM ? 32 : 38;

  function measureLayout(isSecondaryBeside: boolean, isFullWidth: boolean): ResultLayout {
    const heightBelow = notesHeight + (secondaryWidth > 0 && !isSecondaryBeside ? SECONDARY_HEIGHT : 0);
    const reservedHeight = Math.max(heightBelow + VERTICAL_PADDING, isFullWidth ? PILL_CLEARANCE : 0);
    const height = area.height - reservedHeight - VERTICAL_PADDING;
    const width = area.width - (isFullWidth ? 0 : PILL_WIDTH) - (isSecondaryBeside ? secondaryWidth + LINE_GAP : 0);
    const fontSize = Math.min(maxFontSize, width / primary.width, height / primary.height);
    return { fontSize, isSecondaryBeside, isFullWidth };
  }

  // In order of preference, which decides a tie.
  const layouts = [
    measureLayout(false, false),
    measureLayout(false, true),
    measureLayout(true, false),
    measureLayout(true, true),
  ];
  const bestLayout = layouts.reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
  return { ...bestLayout, fontSize: Math.max(MIN_PRIMARY_FONT_SIZE, bestLayout.fontSize) };
}

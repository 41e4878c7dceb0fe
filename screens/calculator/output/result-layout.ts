import type { Size } from '@/components/hooks/use-layout-size';

export const SECONDARY_FONT_SIZE = 18;
/** Wider math scrolls. */
const MIN_WIDE_FONT_SIZE = 18;
/** Taller math takes height from the input. */
const MIN_TALL_FONT_SIZE = 14;
const MIN_SECONDARY_FONT_SIZE = 13;
/** The width of the white pill and the gap before it. */
export const PILL_WIDTH = 94;

/** The distance from the bottom of the output area to the top of the white pill. */
export const PILL_CLEARANCE = 48;
export const SECONDARY_HEIGHT = 24;
export const VERTICAL_PADDING = 7;
/** The padding around math, into which italic glyphs extend. */
export const GLYPH_OVERHANG = 2;
export const LINE_GAP = 12;
const MAX_SINGLE_LINE_HEIGHT_EM = 1.5;
const MAX_FRACTION_HEIGHT_EM = 2.5;

interface ResultMeasurements {
  area: Size;
  /** In em. */
  primary: Size;
  /** 0 when there is no secondary line. */
  secondaryWidth: number;
  /** 0 when there are no notes. */
  notesHeight: number;
}

interface ResultLayout {
  fontSize: number;
  secondaryFontSize: number;
  isSecondaryBeside: boolean;
  /** True when the primary line is above the pill and may use the area's whole width. */
  isFullWidth: boolean;
}

/** Returns the arrangement of the result lines around the pill in which the primary line is largest. */
export function computeResultLayout({ area, primary, secondaryWidth, notesHeight }: ResultMeasurements): ResultLayout {
  const isStacked = primary.height > MAX_SINGLE_LINE_HEIGHT_EM;
  const maxFontSize = isStacked ? 32 : 38;
  const minSizeForHeight = primary.height > MAX_FRACTION_HEIGHT_EM ? MIN_TALL_FONT_SIZE : MIN_WIDE_FONT_SIZE;

  function measureLayout(isSecondaryBeside: boolean, isFullWidth: boolean) {
    const heightBelow = notesHeight + (secondaryWidth > 0 && !isSecondaryBeside ? SECONDARY_HEIGHT : 0);
    const reservedHeight = Math.max(heightBelow + VERTICAL_PADDING, isFullWidth ? PILL_CLEARANCE : 0);
    const height = area.height - reservedHeight - VERTICAL_PADDING;
    const width = area.width - (isFullWidth ? 0 : PILL_WIDTH) - (isSecondaryBeside ? secondaryWidth + LINE_GAP : 0);
    const sizeForWidth = (width - 2 * GLYPH_OVERHANG) / primary.width;
    const sizeForHeight = (height - 2 * GLYPH_OVERHANG) / primary.height;
    const fontSize = Math.min(
      maxFontSize,
      Math.max(sizeForWidth, MIN_WIDE_FONT_SIZE),
      Math.max(sizeForHeight, minSizeForHeight),
    );
    const widthForSecondary = isSecondaryBeside
      ? width + secondaryWidth - fontSize * primary.width
      : area.width - PILL_WIDTH;
    const secondaryScale = Math.min(1, (widthForSecondary - 2 * GLYPH_OVERHANG) / secondaryWidth);
    return {
      fittingSize: Math.min(maxFontSize, sizeForWidth, sizeForHeight),
      fontSize,
      secondaryFontSize: Math.max(MIN_SECONDARY_FONT_SIZE, secondaryScale * SECONDARY_FONT_SIZE),
      isSecondaryBeside,
      isFullWidth,
    };
  }

  // In order of preference, which decides a tie.
  const layouts = [
    measureLayout(false, false),
    measureLayout(false, true),
    measureLayout(true, false),
    measureLayout(true, true),
  ];
  return layouts.reduce((best, layout) => (layout.fittingSize > best.fittingSize ? layout : best));
}

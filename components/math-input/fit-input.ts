import type { Size } from '@/components/hooks/use-layout-size';
import type { MathBox } from '@/lib/typesetting/types';

export const DEFAULT_MAX_SIZE = 30;
const STACKED_SIZE_FACTOR = 26 / 30;
const MIN_STACKED_HEIGHT_EM = 2;
/** Scrolling sideways is easier than scrolling up and down in a low area, so tall input shrinks further. */
const MIN_SIZE = { wide: 18, tall: 14 };

/** Returns the font size at which `bounds` fit `viewport`, or the smallest legible one, at which they scroll. */
export function fitFontSize(bounds: MathBox, viewport: Size, maxSize: number, fontScale: number): number {
  return Math.min(
    maxSize * fontScale * (bounds.height >= MIN_STACKED_HEIGHT_EM ? STACKED_SIZE_FACTOR : 1),
    Math.max(viewport.width / bounds.width, MIN_SIZE.wide * fontScale),
    Math.max(viewport.height / bounds.height, MIN_SIZE.tall * fontScale),
  );
}

/** Returns the part of `bounds` from one viewport before the page at `page` to one after it. */
export function getDrawnRegion(bounds: MathBox, viewport: Size, size: number, page: { x: number; y: number }): MathBox {
  const [pageWidth, pageHeight] = [viewport.width / size, viewport.height / size];
  const [width, height] = [Math.min(bounds.width, 3 * pageWidth), Math.min(bounds.height, 3 * pageHeight)];
  return {
    x: bounds.x + Math.min(Math.max((page.x - 1) * pageWidth, 0), bounds.width - width),
    y: bounds.y + Math.min(Math.max((page.y - 1) * pageHeight, 0), bounds.height - height),
    width,
    height,
  };
}

import type { Size } from '@/components/hooks/use-layout-size';
import { clampValue } from '@/lib/range';

import type { MatrixSize } from '../matrix-draft';

/** A pitch is a cell's size plus the gap, which is also the size of its touch area. */
const MIN_PITCH = { width: 56, height: 48 };
const MAX_PITCH = { width: 102, height: 70 };
/** The space that the brackets and the panel's padding take. */
const FRAME_SIZE = { width: 44, height: 26 };

export const CELL_GAP = 6;

interface GridMetrics {
  pitch: Size;
  /** True when cells of the minimum pitch do not fit. */
  isScrolling: boolean;
}

export function computeGridMetrics({ rowCount, columnCount }: MatrixSize, area: Size): GridMetrics {
  const width = Math.floor((area.width - FRAME_SIZE.width) / columnCount);
  const height = Math.floor((area.height - FRAME_SIZE.height) / rowCount);
  const pitchWidth = clampValue(width, MIN_PITCH.width, MAX_PITCH.width);
  return {
    pitch: { width: pitchWidth, height: clampValue(height, MIN_PITCH.height, Math.min(MAX_PITCH.height, pitchWidth)) },
    isScrolling: width < MIN_PITCH.width || height < MIN_PITCH.height,
  };
}

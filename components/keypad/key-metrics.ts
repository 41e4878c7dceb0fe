import { useWindowClass } from '@/components/hooks/use-window-class';

/** A pitch is a key's height plus the gap, which is also the height of its touch area. */
const REGULAR_METRICS = { gap: 6, margin: 12, shortPitch: 50, tallPitch: 54 };
const COMPACT_METRICS = { gap: 4, margin: 8, shortPitch: 44, tallPitch: 44 };

export function useKeyMetrics() {
  return useWindowClass().isCompact ? COMPACT_METRICS : REGULAR_METRICS;
}

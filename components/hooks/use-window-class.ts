import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 340;
const MIN_TABLET_SIDE = 600;

interface WindowClass {
  /** True when the window is too short for the regular key and bar sizes. */
  isCompact: boolean;
  /** True when the window, at the current text size, is too narrow for a label and a control side by side. */
  isNarrow: boolean;
  isLandscape: boolean;
  isTablet: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: height < MIN_REGULAR_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}

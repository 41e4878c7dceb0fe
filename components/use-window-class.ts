import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_SIDE = 600;

interface WindowClass {
  /** True when the window is too short for the regular key and bar sizes. */
  isCompact: boolean;
  isLandscape: boolean;
  isTablet: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isCompact: height < MIN_REGULAR_HEIGHT,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}

import { useReducedMotion } from 'react-native-reanimated';

import type { Theme } from '@/constants/theme';

import { useTheme } from './use-theme';

/** Returns the duration `tokenName` in milliseconds, or 0 when the system's reduced motion setting is on. */
export function useMotionDuration(tokenName: keyof Theme['motion']): number {
  const { motion } = useTheme();
  return useReducedMotion() ? 0 : motion[tokenName];
}

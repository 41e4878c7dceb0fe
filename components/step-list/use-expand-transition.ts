import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/theme/use-theme';

/** Returns the style that animates `transitionProperty` as a step expands, unless motion is reduced. */
export function useExpandTransition(transitionProperty: 'height' | 'transform') {
  const { motion } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : motion.expandMs;
  return { transitionProperty, transitionDuration, transitionTimingFunction: 'ease-out' } as const;
}

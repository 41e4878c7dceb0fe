import { useMotionDuration } from '@/components/theme/use-motion-duration';

/** Returns the style that animates `transitionProperty` as a step expands, unless motion is reduced. */
export function useExpandTransition(transitionProperty: 'height' | 'transform') {
  const transitionDuration = useMotionDuration('expandMs');
  return { transitionProperty, transitionDuration, transitionTimingFunction: 'ease-out' } as const;
}

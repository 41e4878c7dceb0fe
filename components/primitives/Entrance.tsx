import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/theme/use-theme';

const FADE_KEYFRAMES: CSSAnimationKeyframes = { from: { opacity: 0 }, to: { opacity: 1 } };

const SHAKE_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateX: 0 }] },
  '25%': { transform: [{ translateX: -4 }] },
  '50%': { opacity: 1, transform: [{ translateX: 4 }] },
  '75%': { transform: [{ translateX: -4 }] },
  to: { opacity: 1, transform: [{ translateX: 0 }] },
};

interface EntranceProps extends ViewProps {
  /** Adds the shake that marks a rejected action, unless reduced motion is on. */
  shouldShake?: boolean;
}

/** A view that fades in when it mounts. */
export function Entrance({ shouldShake = false, style, ...viewProps }: EntranceProps) {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const animation =
    shouldShake && !isMotionReduced
      ? { animationName: SHAKE_KEYFRAMES, animationDuration: motion.shakeMs }
      : { animationName: FADE_KEYFRAMES, animationDuration: motion.fadeMs };
  return <Animated.View {...viewProps} style={[style, animation]} />;
}

import type { PressableProps } from 'react-native';

import { useServices } from '@/lib/services';

type LongPressProps = Pick<PressableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'>;

/** Returns the `Pressable` props that run `onLongPress` with its haptic and offer it to screen readers as `label`. */
export function useLongPress(onLongPress: (() => void) | undefined, label: string | undefined): LongPressProps {
  const { haptics } = useServices();
  if (onLongPress === undefined) return {};
  return {
    onLongPress() {
      haptics.playEffect('longPress');
      onLongPress();
    },
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: () => onLongPress(),
  };
}

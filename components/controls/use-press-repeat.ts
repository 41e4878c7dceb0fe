import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface PressRepeatProps {
  delayLongPress: number;
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Returns the `Pressable` props that call `onRepeat` at a fixed interval while the control is held. */
export function usePressRepeat(onRepeat: () => void, isEnabled = true): PressRepeatProps {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onRepeat);
  // A control that becomes disabled while it is held may not report its release.
  if (isHeld && !isEnabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onLongPress() {
      onRepeat();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}

import { useCallback, useEffect, useState } from 'react';

const FLAG_DURATION_MS = 1500;

/** Returns a flag for feedback such as "Copied", and a function that sets it. The flag resets itself after 1.5 s. */
export function useTransientFlag(): [isSet: boolean, setFlag: () => void] {
  const [triggerCount, setTriggerCount] = useState(0);

  useEffect(() => {
    if (triggerCount === 0) return;
    const timer = setTimeout(() => setTriggerCount(0), FLAG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [triggerCount]);

  const setFlag = useCallback(() => setTriggerCount((count) => count + 1), []);
  return [triggerCount > 0, setFlag];
}

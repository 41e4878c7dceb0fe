import { useState } from 'react';

import type { Settings } from '@/lib/storage/settings-format';
import { useCalculatorStore, useSettingsStore } from '@/stores/hooks';

export type DisplayMode = Settings['displayMode'];

/**
 * Returns the state of the Exact/Decimal toggle and its setter. The toggle edits the setting, except on a result that
 * starts on Decimal, such as `19.99*3`, where it swaps the lines of that input only.
 */
export function useDisplayMode(): [DisplayMode, (displayMode: DisplayMode) => void] {
  const savedMode = useSettingsStore((state) => state.settings.displayMode);
  const patchSettings = useSettingsStore((state) => state.patchSettings);
  const decimalInput = useCalculatorStore(({ evaluation, prefersDecimal }) =>
    prefersDecimal ? evaluation.input : null,
  );
  const [swappedInput, setSwappedInput] = useState<string | null>(null);

  if (decimalInput === null) return [savedMode, (displayMode) => patchSettings({ displayMode })];
  return [
    decimalInput === swappedInput ? 'exactFirst' : 'decimalFirst',
    (displayMode) => setSwappedInput(displayMode === 'exactFirst' ? decimalInput : null),
  ];
}

import { router } from 'expo-router';

import type { StoredValue } from '@/engine/protocol';
import { useCalculatorStore } from '@/stores/hooks';
import type { DetailCalculation } from '@/stores/result-detail-store';

/** Returns the actions that insert a value into the Calculator's input and navigate to it. */
export function useResultInsertion({ input, originalInput = input }: DetailCalculation) {
  const insertValue = useCalculatorStore((state) => state.insertValue);
  const runCommand = useCalculatorStore((state) => state.runCommand);
  // At the cursor, a result would be multiplied by the input that produced it.
  const replacesInput = useCalculatorStore((state) => state.editor.text === originalInput);

  function insertAtCursor(value: StoredValue): void {
    insertValue(value);
    router.dismissTo('/');
  }

  function insertResult(value: StoredValue): void {
    if (replacesInput) runCommand({ type: 'clear' });
    insertAtCursor(value);
  }

  return { replacesInput, insertAtCursor, insertResult };
}

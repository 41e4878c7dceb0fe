import { useState } from 'react';

import type { EvalResult, StoredValue } from '@/engine/protocol';
import type { Calculation } from '@/lib/history/entry';
import { createValueCommand } from '@/lib/insertion/commands';
import { useServices } from '@/lib/services';
import type { MemorySlot } from '@/lib/storage/memory-format';
import { createTaskQueue } from '@/lib/task-queue';
import { useStoresContext } from '@/stores/StoresProvider';

import type { KeypadTarget } from './keypad-target';

/** Returns the actions of the memory keys. They apply in the order pressed, so MR waits for an M+ in progress. */
export function useMemoryCommands(target: KeypadTarget) {
  const { memory, settings, toast } = useStoresContext().stores;
  const { haptics } = useServices();
  const [enqueueTask] = useState(createTaskQueue);

  function insertValue(value: StoredValue) {
    target.getState().runCommand(createValueCommand(value, settings.getState().settings.angleMode));
  }

  function storeResult(
    pendingCalculation: Promise<Calculation | null>,
    storeValue: (value: StoredValue) => boolean | Promise<boolean>,
  ) {
    void enqueueTask(async () => {
      const calculation = await pendingCalculation;
      const value = calculation?.result.storedValue ?? null;
      if (value === null) {
        const message = describeMissingValue(calculation?.result);
        toast.getState().showToast({ tone: 'warning', title: 'Memory is unchanged', message });
      }
      const isStored = value !== null && (await storeValue(value));
      haptics.playEffect(isStored ? 'success' : 'error');
    });
  }

  return {
    insertValue,
    accumulateResult: (operator: '+' | '-') =>
      storeResult(target.getState().finishInput(), (value) => memory.getState().accumulateValue(operator, value)),
    storeInSlot: (slot: MemorySlot) =>
      storeResult(target.getState().evaluateInput(), (value) => memory.getState().setRegister(slot, value)),
    recallMain: () => void enqueueTask(async () => insertValue(memory.getState().memory.main)),
    clearMain: () => void enqueueTask(async () => memory.getState().clearRegister('main')),
  };
}

function describeMissingValue(result: EvalResult | undefined): string {
  if (result === undefined) return 'The input changed before its result was ready.';
  if (result.status === 'idle') return 'Enter a value first.';
  return result.errorMessage ?? 'This result has no value to store.';
}

import { createStore } from 'zustand/vanilla';

import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { StoredValue } from '@/engine/protocol';
import { createStoredVariable } from '@/lib/definitions/stored-variable';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import type { Engine } from '@/lib/engine/types';
import type { StoredRecord } from '@/lib/storage/database';
import { type Memory, MEMORY_FORMAT, type MemorySlot, ZERO_VALUE } from '@/lib/storage/memory-format';
import { isWithinSizeLimit } from '@/lib/storage/record-format';
import { MAX_PRECISION } from '@/lib/storage/settings-format';
import { createTaskQueue } from '@/lib/task-queue';

import type { ToastState } from './toast-store';

export type MemoryRegister = 'main' | MemorySlot;

/** An action that refuses a value shows a toast, changes nothing and returns false. */
interface MemoryState {
  memory: Memory;
  setRegister(register: MemoryRegister, value: StoredValue): boolean;
  clearRegister(register: MemoryRegister): void;
  /** M+ and M−. Calls are applied in order, each to the result of the previous one. */
  accumulateValue(operator: '+' | '-', value: StoredValue): Promise<boolean>;
}

interface MemoryStoreOptions {
  record: StoredRecord<Memory>;
  engine: Engine;
  showToast: ToastState['showToast'];
}

export function createMemoryStore({ record, engine, showToast }: MemoryStoreOptions) {
  const enqueueTask = createTaskQueue();

  function evaluateSum(total: StoredValue, operator: '+' | '-', operand: StoredValue) {
    // Multiplying instead of adding to 0 lets an empty memory take a matrix.
    const input = total.text === ZERO_VALUE.text ? `(0${operator}1)*V` : `M${operator}V`;
    return engine.evaluate(input, {
      angleMode: operand.angleMode,
      precision: MAX_PRECISION,
      budgetMs: COMMIT_BUDGET_MS,
      definitions: [createStoredVariable('M', total), createStoredVariable('V', operand)],
    });
  }

  return createStore<MemoryState>()((set, get) => {
    function saveMemory(memory: Memory) {
      record.saveData(memory);
      set({ memory });
    }

    function refuseValue(message: string): false {
      showToast({ tone: 'warning', title: 'Memory is unchanged', message });
      return false;
    }

    return {
      memory: record.initialData,
      setRegister(register, value) {
        const memory = replaceRegister(get().memory, register, value);
        if (value.text.length > MAX_DEFINITION_BODY_LENGTH || !isWithinSizeLimit(MEMORY_FORMAT, memory))
          return refuseValue('This result is too long to store.');
        saveMemory(memory);
        return true;
      },
      clearRegister: (register) => saveMemory(replaceRegister(get().memory, register, null)),
      accumulateValue: (operator, value) =>
        enqueueTask(async () => {
          const total = get().memory.main;
          const { status, storedValue, errorMessage } = await evaluateSum(total, operator, value);
          // MC or Set was pressed during the evaluation, and would have replaced the sum.
          if (get().memory.main !== total) return true;
          if (storedValue !== null) return get().setRegister('main', storedValue);
          if (status === 'timeout' && errorMessage !== null) return refuseValue(errorMessage);
          return refuseValue(`This result can't be ${operator === '+' ? 'added to' : 'subtracted from'} memory.`);
        }),
    };
  });
}

function replaceRegister(memory: Memory, register: MemoryRegister, value: StoredValue | null): Memory {
  return register === 'main'
    ? { ...memory, main: value ?? { ...ZERO_VALUE } }
    : { ...memory, slots: { ...memory.slots, [register]: value } };
}

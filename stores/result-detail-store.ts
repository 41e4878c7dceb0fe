import { createStore } from 'zustand';

import type { AngleMode, EngineDefinition, EvalResult } from '@/engine/protocol';

export interface Calculation {
  input: string;
  angleMode: AngleMode;
  /** The definitions that `input` is read with, `Ans` included. */
  definitions: readonly EngineDefinition[];
  /** Shown at once when known; otherwise Result Detail evaluates `input`. */
  result?: EvalResult;
  /** For a follow-up: the input that the chain of follow-ups started from. */
  originalInput?: string;
}

interface ResultDetailState {
  /** What the next Result Detail screen shows. */
  calculation: Calculation | null;
  setCalculation(calculation: Calculation): void;
}

export function createResultDetailStore() {
  return createStore<ResultDetailState>()((set) => ({
    calculation: null,
    setCalculation: (calculation) => set({ calculation }),
  }));
}

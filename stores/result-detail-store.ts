import { createStore } from 'zustand';

import type { EvalResult } from '@/engine/protocol';
import type { Calculation } from '@/lib/history/entry';

export interface DetailCalculation extends Omit<Calculation, 'result'> {
  /** Shown at once when known; otherwise Result Detail evaluates `input`. */
  result?: EvalResult;
  /** For a follow-up: the input that the chain of follow-ups started from. */
  originalInput?: string;
}

interface ResultDetailState {
  /** What the next Result Detail screen shows. */
  calculation: DetailCalculation | null;
  setCalculation(calculation: DetailCalculation): void;
}

export function createResultDetailStore() {
  return createStore<ResultDetailState>()((set) => ({
    calculation: null,
    setCalculation: (calculation) => set({ calculation }),
  }));
}

import type { StoreApi } from 'zustand';

import type { EditorCommand, EditorValue } from '@/editor/types';
import type { Calculation } from '@/lib/history/entry';

interface KeypadTargetState {
  editor: EditorValue;
  runCommand(command: EditorCommand): void;
  /** Resolves to the result of the input, for a memory slot. Null means that the input changed first. */
  evaluateInput(): Promise<Calculation | null>;
  /** Like `evaluateInput`, for M+ and M−, which also end the input. */
  finishInput(): Promise<Calculation | null>;
}

/** The store of the input that a keypad edits. Passing the store, not its state, avoids a render per key press. */
export type KeypadTarget = Pick<StoreApi<KeypadTargetState>, 'getState' | 'getInitialState' | 'subscribe'>;

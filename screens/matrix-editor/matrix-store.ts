import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyCommand, createEditorState } from '@/editor/state';
import type { EditorCommand, EditorState } from '@/editor/types';
import { COMMIT_BUDGET_MS } from '@/lib/engine/budgets';
import type { Engine } from '@/lib/engine/types';
import type { Calculation } from '@/lib/history/entry';
import { createValueCommand } from '@/lib/insertion/commands';
import { ANSWER_NAME } from '@/stores/calculator/answer';
import { needsLeftOperand } from '@/stores/calculator/continuation';
import { type ContextStores, readEvaluationContext } from '@/stores/calculator/evaluation-context';

import { type CellPosition, createCells, getNextCell, isSameCell, type MatrixDraft } from './matrix-draft';

export interface MatrixError {
  title: string;
  message?: string;
  cell?: CellPosition;
  /** The label of the operation that failed. */
  operationLabel?: string;
}

interface MatrixState {
  draft: MatrixDraft;
  /** The draft as it was opened or last saved. */
  baseline: MatrixDraft;
  activeCell: CellPosition | null;
  /** The input of `activeCell`. */
  editor: EditorState;
  /** True from the activation of a filled cell to the first command, which replaces its text if it enters a value. */
  isOvertyping: boolean;
  exponent: number;
  /** The chosen second operand of plus, minus and multiply. */
  otherName: string | null;
  /** Any change to the draft or to an operand clears it. */
  error: MatrixError | null;

  openDraft(draft: MatrixDraft): void;
  patchDraft(changes: Partial<MatrixDraft>): void;
  patchOperands(changes: Partial<Pick<MatrixState, 'exponent' | 'otherName'>>): void;
  setError(error: MatrixError | null): void;
  /** Null ends the editing. */
  activateCell(position: CellPosition | null): void;
  activateNextCell(): void;
  runCommand(command: EditorCommand): void;
  evaluateInput(): Promise<Calculation>;
  finishInput(): Promise<Calculation>;
}

export type MatrixStore = StoreApi<MatrixState>;

export const UNSAVED_CELLS_MESSAGE = "The cells you changed aren't saved.";

export function hasUnsavedCells({ draft, baseline }: MatrixState): boolean {
  return JSON.stringify(draft.cells) !== JSON.stringify(baseline.cells);
}

function entersValue(command: EditorCommand): boolean {
  return command.type === 'insertValue' || (command.type === 'insert' && !needsLeftOperand(command));
}

interface MatrixStoreOptions {
  engine: Engine;
  stores: ContextStores;
  initialDraft: MatrixDraft;
}

export function createMatrixStore({ engine, stores, initialDraft }: MatrixStoreOptions): MatrixStore {
  /** A saved matrix must not change with each new result, so the `Ans` key inserts the value and not the name. */
  function resolveAnswer(command: EditorCommand): EditorCommand {
    const { answer } = stores.draft.getState().draft;
    if (answer === null || command.type !== 'insert' || command.text !== ANSWER_NAME) return command;
    return createValueCommand(answer, readEvaluationContext(stores).angleMode);
  }

  return createStore<MatrixState>()((set, get) => {
    async function evaluateInput(): Promise<Calculation> {
      const input = get().editor.text || '0';
      const context = readEvaluationContext(stores);
      return { ...context, input, result: await engine.evaluate(input, { ...context, budgetMs: COMMIT_BUDGET_MS }) };
    }

    return {
      draft: initialDraft,
      baseline: initialDraft,
      activeCell: null,
      editor: createEditorState(),
      isOvertyping: false,
      exponent: 2,
      otherName: null,
      error: null,

      openDraft: (draft) => set({ draft, baseline: draft, activeCell: null, error: null }),
      patchDraft: (changes) => set({ draft: { ...get().draft, ...changes }, activeCell: null, error: null }),
      patchOperands: (changes) => set({ ...changes, error: null }),
      setError: (error) => set({ error }),
      activateCell(position) {
        const text = position === null ? '' : get().draft.cells[position.rowIndex][position.columnIndex];
        const editor = createEditorState(text === '0' ? '' : text);
        set({ activeCell: position, editor, isOvertyping: editor.text !== '' });
      },
      activateNextCell() {
        const { activeCell, draft, activateCell } = get();
        activateCell(activeCell && getNextCell(activeCell, draft));
      },
      runCommand(command) {
        const { activeCell, draft, editor: previousEditor, isOvertyping } = get();
        const { definitions } = stores.definitions.getState();
        const baseEditor =
          isOvertyping && entersValue(command)
            ? applyCommand(previousEditor, { type: 'clear' }, definitions)
            : previousEditor;
        const editor = applyCommand(baseEditor, resolveAnswer(command), definitions);
        set({ editor, isOvertyping: false });
        if (editor.text === previousEditor.text) return;
        const cells = createCells((position) =>
          isSameCell(position, activeCell) ? editor.text : draft.cells[position.rowIndex][position.columnIndex],
        );
        set({ draft: { ...draft, cells }, error: null });
      },
      evaluateInput,
      finishInput: evaluateInput,
    };
  });
}

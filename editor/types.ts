/** The input: one plain string and a cursor, which is a UTF-16 index from 0 to the length of `text`. */
export interface EditorValue {
  readonly text: string;
  readonly cursor: number;
}

export interface EditorState extends EditorValue {
  /** Earlier values, the latest last. */
  readonly undoStack: readonly EditorValue[];
  readonly redoStack: readonly EditorValue[];
}

export type EditorCommand =
  /** A keypad key. Each `▢` in `text` is an empty box, and the cursor goes to the first: `7`, `sin(▢)`, `∫(▢,x,▢,▢)`. */
  | { readonly type: 'insert'; readonly text: string }
  /** A stored result, which is bracketed where precedence needs it. */
  | { readonly type: 'insertValue'; readonly text: string }
  /** Text that is inserted unchanged: the clipboard, or a symbol key above the system keyboard. */
  | { readonly type: 'paste'; readonly text: string }
  /** Replaces the whole text. `cursor` defaults to its end. */
  | { readonly type: 'replace'; readonly text: string; readonly cursor?: number }
  | { readonly type: 'setCursor'; readonly cursor: number }
  | { readonly type: 'moveLeft' | 'moveRight' | 'deleteBackward' | 'clear' | 'undo' | 'redo' };

import { isOperatorKey } from '@/editor/keys';
import { applyCommand, createEditorState } from '@/editor/state';
import type { EditorCommand, EditorValue } from '@/editor/types';
import type { EngineDefinition } from '@/engine/protocol';

import { ANSWER_NAME } from './answer';

interface FinishedInput {
  editor: EditorValue;
  /** False when the result, such as `No solution`, did not become `Ans`. */
  hasAnswer: boolean;
  definitions: readonly EngineDefinition[];
}

/**
 * Returns the meaning of `command` directly after a commit, M+ or M−: a value replaces the input, an operator
 * continues from `Ans`, and any other command edits the input as usual.
 */
export function resolveContinuation(command: EditorCommand, finishedInput: FinishedInput): EditorCommand {
  const { editor, hasAnswer, definitions } = finishedInput;
  const insertion = extractInsertion(command, editor);
  if (insertion === null) return command;

  const isOperator = insertion.type !== 'insertValue' && isSingleKey(insertion) && isOperatorKey(insertion.text);
  if (isOperator && !hasAnswer) return command;
  const { text, cursor } = applyCommand(createEditorState(isOperator ? ANSWER_NAME : ''), insertion, definitions);
  return { type: 'replace', text, cursor };
}

/** Whether `command` is an operator that cannot start an input. Minus can, as a sign. */
export function needsLeftOperand(command: EditorCommand): boolean {
  return command.type === 'insert' && command.text !== '-' && isOperatorKey(command.text);
}

type Insertion = Extract<EditorCommand, { type: 'insert' | 'insertValue' | 'paste' }>;

function extractInsertion(command: EditorCommand, editor: EditorValue): Insertion | null {
  if (command.type === 'insert' || command.type === 'insertValue' || command.type === 'paste') return command;
  // The system keyboard reports a keystroke as the whole new text.
  const isAppendedCharacter = command.type === 'replace' && command.text.slice(0, -1) === editor.text;
  return isAppendedCharacter ? { type: 'paste', text: command.text.slice(-1) } : null;
}

/** A pasted `-5` is a value, although it starts with an operator. */
function isSingleKey({ type, text }: Insertion): boolean {
  return type === 'insert' || text.length === 1;
}

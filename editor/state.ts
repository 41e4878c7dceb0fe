import { removeInvisibleCharacters } from '@/engine/syntax/normalize-characters';
import type { DefinitionSignature } from '@/engine/syntax/types';

import { findActiveStop } from './cursor-stops';
import { deleteBackward } from './delete';
import { createDocument, type EditorDocument } from './document';
import { insertKey, insertValue } from './insert';
import { moveLeft, moveRight } from './move';
import type { EditorCommand, EditorState, EditorValue } from './types';

const MAX_UNDO_COUNT = 200;

export function createEditorState(text = ''): EditorState {
  return { ...createValue(text, text.length), undoStack: [], redoStack: [] };
}

/** Clamps `cursor`, and drops pasted zero-width characters, which would be cursor positions that cannot be seen. */
function createValue(text: string, cursor: number): EditorValue {
  const prefix = text.slice(0, Math.max(cursor, 0));
  return { text: removeInvisibleCharacters(text), cursor: removeInvisibleCharacters(prefix).length };
}

/** Plain-text editing can leave the cursor inside a name. A key then acts where the caret is drawn. */
function alignCursor({ text, stops }: EditorDocument, cursor: number): number {
  const { index } = findActiveStop(stops, cursor);
  return index <= cursor && /^ *$/.test(text.slice(index, cursor)) ? cursor : index;
}

function updateValue(state: EditorState, value: EditorValue): EditorState {
  const { text, cursor, undoStack } = state;
  if (value.text === text) return value.cursor === cursor ? state : { ...state, cursor: value.cursor };
  return { ...value, undoStack: [...undoStack, { text, cursor }].slice(-MAX_UNDO_COUNT), redoStack: [] };
}

/** Returns `state` itself when `command` changes nothing. Every change of the text is one undo step. */
export function applyCommand(
  state: EditorState,
  command: EditorCommand,
  definitions: readonly DefinitionSignature[] = [],
): EditorState {
  const { text, cursor, undoStack, redoStack } = state;

  function editDocument(edit: (document: EditorDocument, cursor: number) => EditorValue): EditorState {
    const document = createDocument(text, definitions);
    return updateValue(state, edit(document, alignCursor(document, cursor)));
  }

  switch (command.type) {
    case 'insert':
      return editDocument((document, index) => insertKey(document, index, command.text));
    case 'insertValue':
      return editDocument((document, index) => insertValue(document, index, command.text));
    case 'moveLeft':
      return editDocument(moveLeft);
    case 'moveRight':
      return editDocument(moveRight);
    case 'deleteBackward':
      return editDocument(deleteBackward);
    case 'paste': {
      const prefix = text.slice(0, cursor) + command.text;
      return updateValue(state, createValue(prefix + text.slice(cursor), prefix.length));
    }
    case 'replace':
      return updateValue(state, createValue(command.text, command.cursor ?? command.text.length));
    case 'setCursor':
      return updateValue(state, createValue(text, command.cursor));
    case 'clear':
      return updateValue(state, { text: '', cursor: 0 });
    case 'undo': {
      const value = undoStack.at(-1);
      return value
        ? { ...value, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, { text, cursor }] }
        : state;
    }
    case 'redo': {
      const value = redoStack.at(-1);
      return value
        ? { ...value, undoStack: [...undoStack, { text, cursor }], redoStack: redoStack.slice(0, -1) }
        : state;
    }
  }
}

import fc from 'fast-check';

import { BOTTOM_KEYS, DIGIT_ROWS } from '@/constants/keypad/fixed-rows';
import { SECOND_FUNCTION_ROWS, TAB_ROWS } from '@/constants/keypad/tabs';
import { applyCommand, createEditorState } from '@/editor/state';
import type { EditorCommand, EditorState } from '@/editor/types';

const CURSOR_MARK = '‸';
const EDITING_COMMANDS = new Map<string, EditorCommand>([
  ['←', { type: 'moveLeft' }],
  ['→', { type: 'moveRight' }],
  ['⌫', { type: 'deleteBackward' }],
  ['Clear', { type: 'clear' }],
  ['Undo', { type: 'undo' }],
  ['Redo', { type: 'redo' }],
  ['mod', { type: 'insert', text: ' mod ' }],
]);

/** Reads a text in which `‸` marks the cursor. */
export function parseEditorState(markedText: string): EditorState {
  return { ...createEditorState(markedText.replace(CURSOR_MARK, '')), cursor: markedText.indexOf(CURSOR_MARK) };
}

export function formatEditorState({ text, cursor }: EditorState): string {
  return text.slice(0, cursor) + CURSOR_MARK + text.slice(cursor);
}

export function applyCommands(commands: readonly EditorCommand[], initialState = createEditorState()): EditorState {
  return commands.reduce((state, command) => applyCommand(state, command), initialState);
}

/** Presses the keys that spaces separate in `keys`, and returns the text with its cursor marked. */
export function pressEditorKeys(keys: string, markedText = CURSOR_MARK): string {
  const commands = keys
    .split(' ')
    .map((key): EditorCommand => EDITING_COMMANDS.get(key) ?? { type: 'insert', text: key });
  return formatEditorState(applyCommands(commands, parseEditorState(markedText)));
}

const INSERT_COMMANDS = [
  ...Object.values(TAB_ROWS).flat(),
  ...SECOND_FUNCTION_ROWS,
  ...DIGIT_ROWS,
  ...DIGIT_ROWS,
  BOTTOM_KEYS,
]
  .flat()
  .flatMap(({ action }) => (action.type === 'insert' ? [action] : []));

export const KEY_COMMAND_ARBITRARY: fc.Arbitrary<EditorCommand> = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(...INSERT_COMMANDS) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('moveLeft', 'moveRight', 'deleteBackward') }) },
);

const TEXT_FRAGMENTS = [
  ...'0125.,;xyefgdC_+-*/^()[]{}|=<>!%°∠∪∈√∫Σπ²⁻¹₂ᵀ½∅≤\'"\\$#& \n\u200b😀𝑥',
  ...['sin', 'log', 'lim(', 'd/dx', 'dx', ' mod ', ' or ', 'rad', ':=', '1e3', 'theta', ',x,', '[[', ']]'],
];

/** Any text that could be pasted, most of it invalid. */
export const PASTED_TEXT_ARBITRARY = fc.string({
  unit: fc.constantFrom(...TEXT_FRAGMENTS),
  maxLength: 14,
  size: 'max',
});

export const EDITOR_STATE_ARBITRARY = fc
  .tuple(
    fc.array(KEY_COMMAND_ARBITRARY, { maxLength: 30, size: 'max' }),
    fc.oneof(fc.constant(''), PASTED_TEXT_ARBITRARY),
  )
  .map(([commands, text]) => applyCommands(commands, createEditorState(text)));

import fc from 'fast-check';

import { applyCommands, EDITOR_STATE_ARBITRARY, KEY_COMMAND_ARBITRARY } from '@/test/editor-helpers';

import { createDocument } from './document';
import { applyCommand } from './state';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };

function repeatCommand(type, state) {
  return applyCommands(Array(3 * state.text.length).fill({ type }), state);
}

it('keeps the cursor inside the text after any keys', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, ({ text, cursor }) => cursor >= 0 && cursor <= text.length);
  fc.assert(property, PROPERTY_OPTIONS);
});

it('restores the text and the cursor when any edit is undone', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, KEY_COMMAND_ARBITRARY, (state, command) => {
    const editedState = applyCommand(state, command);
    fc.pre(editedState.text !== state.text);
    expect(applyCommand(editedState, { type: 'undo' })).toMatchObject({ text: state.text, cursor: state.cursor });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('reaches every cursor stop of any input with ←', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, (state) => {
    const indexes = createDocument(state.text, []).stops.map((stop) => stop.index);
    const reachedIndexes = indexes
      .slice(1)
      .map((cursor) => applyCommand({ ...state, cursor }, { type: 'moveLeft' }).cursor);
    expect(reachedIndexes).toEqual(indexes.slice(0, -1));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('empties any input when delete is held at its end', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, (state) => {
    expect(repeatCommand('deleteBackward', { ...state, cursor: state.text.length }).text).toBe('');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

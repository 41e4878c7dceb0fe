import { parseEditorState } from '@/test/editor-helpers';

import { createDocument } from './document';
import { describeCursor, getActiveHint, listUnknownNames } from './inspect';

it.each([
  ['∫(‸,x,,)', 'Enter the function to integrate'],
  ['∫(x,x,,‸)', 'Enter the upper bound'],
  ['()/(‸)', 'Enter the denominator'],
  ['∫(x‸,x,,)', null],
  ['‸', null],
])('gives the hint for the active box in %s', (markedText, expected) => {
  expect(getActiveHint(parseEditorState(markedText), [])).toBe(expected);
});

it.each([
  ['12‸3+x', 'After 12'],
  ['123+‸x', 'Before x'],
  ['√(2)‸', 'After square root of 2'],
  ['1/‸', 'Enter the denominator'],
])('describes the cursor in %s', (markedText, expected) => {
  const { text, cursor } = parseEditorState(markedText);
  expect(describeCursor(createDocument(text, []), cursor)).toBe(expected);
});

it('lists each unknown once', () => expect(listUnknownNames('Σ(k*pi,k,1,n)', [])).toEqual(['k', 'n']));

import fc from 'fast-check';

import { createDocument } from '@/editor/document';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { convertLatexToSvg } from '@/generated/mathjax';
import { EDITOR_STATE_ARBITRARY, parseEditorState } from '@/test/editor-helpers';

import { findCaretShape, findNearestCursor, measureDocument } from './geometry';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };

function measureText(text) {
  return measureDocument(createDocument(text, []));
}

function measureCaret({ text, cursor }) {
  return findCaretShape(measureText(text), cursor);
}

it('draws the caret at the end of 1/6 under the fraction bar', () => {
  expect(measureCaret(parseEditorState('1/6‸')).y).toBeGreaterThan(measureText('1/6').rules[0].y);
});

it('draws a smaller, raised caret in an exponent', () => {
  const [baseCaret, exponentCaret] = ['x‸^2', 'x^2‸'].map(parseEditorState).map(measureCaret);
  expect(exponentCaret.height).toBeLessThan(baseCaret.height);
  expect(exponentCaret.y).toBeLessThan(baseCaret.y);
});

it('dims only the closing bracket that was not typed', () => {
  expect(measureText('((1)').glyphs.map((glyph) => glyph.isDimmed)).toEqual([false, false, false, false, true]);
});

it('puts the cursor in the box that is tapped', () => {
  const { text, cursor } = parseEditorState('∫(x,x,,‸)');
  const { x, y, width, height } = measureCaret({ text, cursor });
  expect(findNearestCursor(measureText(text), x + width / 2, y + height / 2)).toBe(cursor);
});

it.each(['1+2', '1/3', '∫(x,x,0,1)'])('puts the cursor at the end for a tap to the right of %s', (text) => {
  expect(findNearestCursor(measureText(text), 20, -1)).toBe(text.length);
});

it('draws every symbol and the caret inside the bounds after any keys', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, (state) => {
    const { bounds, glyphs } = measureText(state.text);
    return [...glyphs, measureCaret(state)].every(
      ({ x, y, width, height }) =>
        x >= bounds.x &&
        y >= bounds.y &&
        x + width <= bounds.x + bounds.width &&
        y + height <= bounds.y + bounds.height,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('moves the caret visibly whenever an arrow moves the cursor', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, ({ text }) => {
    const { stopShapes } = measureText(text);
    return stopShapes
      .slice(1)
      .every((shape, index) => Math.hypot(shape.x - stopShapes[index].x, shape.y - stopShapes[index].y) > 0.1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('prints valid LaTeX for any input', () => {
  const property = fc.property(EDITOR_STATE_ARBITRARY, ({ text }) => {
    expect(() => convertLatexToSvg(formatInputLatex(text))).not.toThrow();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

import { breakBetweenPhrases } from './line-breaks';

/** A digit is 0.5 em wide, and an equals sign with its spaces 1.33 em. */
const OPTIONS = { bold: false, maxWidthEm: 6 };

it('moves an equation to the next line whole, although its left side would fit', () => {
  expect(breakBetweenPhrases(String.raw`11=11,\ \allowbreak 2=2222`, OPTIONS)).toBe(String.raw`11=11,\break 2=2222`);
});

it('keeps as many phrases on a line as fit', () => {
  const latex = String.raw`1111,\allowbreak 2222,\allowbreak 3333,\allowbreak 4444`;
  expect(breakBetweenPhrases(latex, OPTIONS)).toBe(String.raw`1111, 2222,\break 3333, 4444`);
});

it('starts each alternative on a new line', () => {
  const latex = String.raw`1\text{ or }\allowbreak 2,\allowbreak 3`;
  expect(breakBetweenPhrases(latex, OPTIONS)).toBe(String.raw`1\text{ or }\break 2, 3`);
});

it('adds no empty line after a phrase that is too wide', () => {
  expect(breakBetweenPhrases(String.raw`11111111+22222222\allowbreak `, OPTIONS)).toBe('11111111+22222222');
});

it('leaves a break inside a group to MathJax', () => {
  const latex = String.raw`\left\{11111111,\allowbreak 22222222\right\}`;
  expect(breakBetweenPhrases(latex, OPTIONS)).toBe(latex);
});

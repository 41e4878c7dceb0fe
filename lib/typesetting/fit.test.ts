import { fitLatex } from './fit';

/** 10 em wide. */
const TWENTY_DIGITS = '1234567890'.repeat(2);
const OPTIONS = { size: 30, minSize: 18, bold: false, wrap: false, maxWidth: Infinity, maxHeight: Infinity };

it.each([
  { maxWidth: 400, expected: 30 },
  { maxWidth: 240, expected: 24 },
  { maxWidth: 100, expected: 18 },
])('shrinks to the width but not below the minimum size: $maxWidth gives $expected', ({ maxWidth, expected }) => {
  expect(fitLatex(TWENTY_DIGITS, { ...OPTIONS, maxWidth }).size).toBe(expected);
});

it('shrinks to the height', () => {
  const { math, size } = fitLatex(String.raw`\frac{1}{2}`, { ...OPTIONS, maxHeight: 50 });
  expect(math.height * size).toBeCloseTo(50);
});

it('breaks lines when the minimum size is too wide', () => {
  const { math, size } = fitLatex(TWENTY_DIGITS, { ...OPTIONS, wrap: true, maxWidth: 100 });
  expect(math.width * size).toBeLessThanOrEqual(100);
});

import { fitLatex } from './fit';

/** 10 em wide. */
const TWENTY_DIGITS = '1234567890'.repeat(2);
const OPTIONS = { size: 30, minSize: 18 };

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

it.each([
  { name: 'plain', latex: TWENTY_DIGITS },
  { name: 'grouped', latex: `1${String.raw`\,234`.repeat(20)}` },
])('breaks a $name integer that is too wide at the minimum size', ({ latex }) => {
  const { math, size } = fitLatex(latex, { ...OPTIONS, wrap: true, maxWidth: 178 });
  expect(Math.round(math.width * size)).toBeLessThanOrEqual(178);
});

it.each([false, true])("keeps a drawing within Android's bitmap limit at pixel ratio 4: wrap %s", (wrap) => {
  const latex = `${String.raw`\dfrac{1}{1+`.repeat(90)}x${'}'.repeat(90)}`;
  const { math, size } = fitLatex(latex, { ...OPTIONS, wrap, maxWidth: 300 });
  const pixelCount = math.width * math.height * (4 * size) ** 2;
  expect(4 * pixelCount).toBeLessThan(100_000_000);
});

it('moves a matrix to its own line, without breaking its cells', () => {
  const matrixLatex = String.raw`\begin{bmatrix}{a+b+c}&{d+e+f}\end{bmatrix}`;
  const latex = String.raw`\text{gives}\allowbreak ${matrixLatex}`;
  const { math } = fitLatex(latex, { ...OPTIONS, wrap: true, maxWidth: 100 });
  expect(math.width).toBeCloseTo(fitLatex(matrixLatex, OPTIONS).math.width, 0);
});

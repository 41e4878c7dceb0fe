import svgpath from 'svgpath';

import { convertLatexToSvg } from '@/generated/mathjax';

import { flattenSvg } from './flatten';
import { PATH_UNITS_PER_EM } from './types';
import { typesetLatex } from './typeset';

const POLYNOMIAL = 'x^{6}+6x^{5}+15x^{4}+20x^{3}+15x^{2}+6x+1';

it('returns the cached layout for repeated input', () => {
  expect(typesetLatex('x+1')).toBe(typesetLatex('x+1'));
});

it('sets bold math wider than regular math', () => {
  expect(typesetLatex('x+1', { bold: true }).width).toBeGreaterThan(typesetLatex('x+1').width);
});

it('gives each class its own path, where the innermost class takes precedence', () => {
  const { layers } = typesetLatex(String.raw`1\class{outer}{2\class{inner}{3}}\placeholder`);
  expect(layers.map(({ className }) => className)).toEqual([null, 'outer', 'inner', 'placeholder']);
});

it('keeps the extenders of a tall bracket inside the box', () => {
  const { layers, height } = typesetLatex(String.raw`\begin{bmatrix}1\\2\\3\\4\\5\\6\\7\\8\\9\\0\end{bmatrix}`);
  const yCoordinates: number[] = [];
  svgpath(layers[0].path).iterate((_segment, index, _x, y) => {
    if (index > 0) yCoordinates.push(y / PATH_UNITS_PER_EM);
  });
  expect(Math.min(...yCoordinates)).toBeCloseTo(0, 1);
  expect(Math.max(...yCoordinates)).toBeCloseTo(height, 1);
});

it('keeps the layout of a matrix whose numeric cells are in braces', () => {
  const latex = String.raw`\begin{matrix}{1}&{-2.5}&{-\frac{1}{3}}\\[3pt]{x}&{\frac{4}{5}}&{-6}\end{matrix}`;
  expect(typesetLatex(latex)).toEqual(flattenSvg(convertLatexToSvg(latex)));
});

it('draws the bar of an augmented matrix', () => {
  const [plainContourCount, augmentedContourCount] = ['cc', 'c|c'].map(
    (columns) =>
      typesetLatex(`\\begin{array}{${columns}}1&2\\end{array}`).layers.flatMap(({ path }) => path.match(/M/g)).length,
  );
  expect(augmentedContourCount).toBe(plainContourCount + 1);
});

it('falls back to text for characters that the font lacks', () => {
  expect(typesetLatex(String.raw`\text{日本}`).fallbackTexts).toMatchObject([{ text: '日本' }]);
});

it('shows invalid LaTeX as its source', () => {
  expect(typesetLatex('x^').layers).toEqual(typesetLatex(String.raw`\text{x}\unicode{94}`).layers);
});

it('shows dots for LaTeX that overflows the call stack', () => {
  const latex = `${'{'.repeat(5000)}x${'}'.repeat(5000)}`;
  expect(typesetLatex(latex).layers).toEqual(typesetLatex(String.raw`\cdots`).layers);
});

describe('line breaking', () => {
  it.each([
    { name: 'a polynomial', latex: POLYNOMIAL },
    { name: 'an integer', latex: '1234567890'.repeat(6) },
  ])('fits $name to the width', ({ latex }) => {
    expect(typesetLatex(latex, { maxWidthEm: 10 }).width).toBeLessThanOrEqual(10);
  });

  it('highlights a changed part on each line that it spans', () => {
    expect(typesetLatex(`\\changed{${POLYNOMIAL}}`, { maxWidthEm: 14 }).highlights).toHaveLength(2);
  });
});

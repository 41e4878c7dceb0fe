import { abbreviateLatex } from './abbreviate';

it('leaves short math unchanged', () => {
  expect(abbreviateLatex('a+b+c', 5)).toBe('a+b+c');
});

it.each([
  { name: 'plain', latex: `123${'000'.repeat(100)}789` },
  { name: 'grouped', latex: String.raw`123${'\\,000'.repeat(100)}\,789` },
])('keeps both ends of a huge $name integer', ({ latex }) => {
  expect(abbreviateLatex(latex, 100)).toBe(String.raw`123000000000\ldots 000000000789`);
});

it.each([
  { latex: 'a+b+c+d+e', expected: String.raw`a+b+\cdots ` },
  { latex: String.raw`\frac{a+b+c}{d+e+f}`, expected: String.raw`\frac{a+b+\cdots }{d+\cdots }` },
  { latex: String.raw`\left\{1,2,3,4\right\}`, expected: String.raw`\left\{1,2,\cdots \right\}` },
  { latex: 'a+b^{-1}+c', expected: String.raw`a+b^{-1}+\cdots ` },
  {
    latex: String.raw`\begin{bmatrix}{1}&{2}\\{3}&{4}\\{5}&{6}\end{bmatrix}`,
    expected: String.raw`\begin{bmatrix}{1}&{2}\\{3}&{4}\\\vdots \end{bmatrix}`,
  },
])('omits trailing terms and closes every group: $latex', ({ latex, expected }) => {
  expect(abbreviateLatex(latex, 3)).toBe(expected);
});

it('truncates a product that has no separator', () => {
  expect(abbreviateLatex('x'.repeat(2000), 10)).toMatch(/^x{10,100}\\cdots $/);
});

import { formatInputLatex } from './input-latex';

function expectLatex(input, expected) {
  expect(formatInputLatex(input).replace(/\\,|\s/g, '')).toBe(expected);
}

it.each([
  ['1/2x', '\\frac{1}{2}x'],
  ['2x/3', '\\frac{2x}{3}'],
  ['6/2(1+2)', '\\frac{6}{2}(1+2)'],
  ['2*3/4', '2\\times\\frac{3}{4}'],
  ['-(x+1)/2', '-\\frac{x+1}{2}'],
  ['1/2/3/4/5', '\\frac{\\frac{\\frac{1}{2}}{3}}{4}\\div5'],
  ['e^2x', 'e^{2}x'],
  ['x²^3', '(x^{2})^{3}'],
  ['2e3^2', '(2\\times10^{3})^{2}'],
  ['√2x', '\\sqrt{2}x'],
  ['sin x/2', '\\frac{\\operatorname{sin}(x)}{2}'],
  ['Σ(k+1,k,1,n)', '\\sum_{k=1}^{n}(k+1)'],
  ['Σ(k,k,1,n)^2', '\\left(\\sum_{k=1}^{n}k\\right)^{2}'],
])('shows the reading of %s', expectLatex);

it.each([
  ['5*sqrt(2)', '5\\sqrt{2}'],
  ['2^3*3', '2^{3}\\times3'],
  ['∫(x^2,x,0,3)', '\\int_{0}^{3}x^{2}dx'],
  ['lim(1/x,x,0+)', '\\lim_{x\\to0^{+}}\\frac{1}{x}'],
  ['log₂8', '\\operatorname{log}_{2}(8)'],
  ['log(8,2)', '\\operatorname{log}_{2}(8)'],
  ['[[1,2],[3,4]]', '\\left[\\begin{matrix}{1}&{2}\\\\{3}&{4}\\end{matrix}\\right]'],
])('prints %s as a textbook does', expectLatex);

it('prints a missing operand as a box', () => expectLatex('1/', '\\frac{1}{\\square}'));

it('keeps a typed TeX character as text', () => expectLatex('#', '{\\unicode{35}}'));

import { formatDecimalLatex, formatDecimalText, groupLatexDigits } from './notation';

it.each([
  { text: '1250', notation: 'normal', expected: '1250' },
  { text: '-1234567.891234', notation: 'normal', expected: '−1 234 567.891234' },
  { text: '1.5e-7', notation: 'normal', expected: '1.5 × 10⁻⁷' },
  { text: '12500', notation: 'scientific', expected: '1.25 × 10⁴' },
  { text: '0.00305', notation: 'scientific', expected: '3.05 × 10⁻³' },
  { text: '7.07', notation: 'scientific', expected: '7.07' },
  { text: '0', notation: 'scientific', expected: '0' },
  { text: '100000', notation: 'engineering', expected: '100 × 10³' },
  { text: '1.5e-7', notation: 'engineering', expected: '150 × 10⁻⁹' },
  { text: '0.5', notation: 'engineering', expected: '500 × 10⁻³' },
  { text: '4.28e369693100', notation: 'engineering', expected: '42.8 × 10³⁶⁹⁶⁹³⁰⁹⁹' },
  { text: '1200-0.05i', notation: 'engineering', expected: '1.2 × 10³ − 50 × 10⁻³i' },
  { text: '[x12=45]', notation: 'scientific', expected: '[x12=4.5 × 10¹]' },
])('shows the text $text in $notation notation as $expected', ({ text, notation, expected }) => {
  expect(formatDecimalText(text, notation).replaceAll('\u00a0', ' ')).toBe(expected);
});

it.each([
  { latex: '123456.789012', notation: 'normal', expected: '123\\,456.789012' },
  { latex: '1.5\\times 10^{-7}', notation: 'engineering', expected: '150\\times 10^{-9}' },
  { latex: 'x_{12}\\approx 45.5', notation: 'scientific', expected: 'x_{12}\\approx 4.55\\times 10^{1}' },
  { latex: '{0.5}\\\\[10pt]{2}', notation: 'scientific', expected: '{5\\times 10^{-1}}\\\\[10pt]{2}' },
])('shows the LaTeX $latex in $notation notation', ({ latex, notation, expected }) => {
  expect(formatDecimalLatex(latex, notation)).toBe(expected);
});

it('groups the long integers of an exact result', () => {
  expect(groupLatexDigits('\\frac{1048576}{1001}')).toBe('\\frac{1\\,048\\,576}{1001}');
});

it.each(['x_{12345}', 'v_{\\mathrm{12345}}', '\\text{a_b12345}', '0.123456', '0.\\overline{142857}'])(
  'groups no digits in %s',
  (latex) => {
    expect(groupLatexDigits(latex)).toBe(latex);
  },
);

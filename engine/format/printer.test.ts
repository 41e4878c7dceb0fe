import { createSum, createSymbol, markChanged, ONE } from '@/engine/expression/create';
import { parseNormal, parseRaw } from '@/test/engine-helpers';

import { formatLatex } from './latex';
import { formatLatexText } from './latex-names';
import { formatText } from './text';

it.each(['1-(-3)', '(1/2)/(3/4)', '(-2)^2', '-2^2', '(x^2)^3', 'x-(y+1)', 'x/(2*y)', '(x+1)!', '1<x<=2'])(
  'prints the brackets that %s needs',
  (input) => {
    expect(formatText(parseRaw(input))).toBe(input);
  },
);

it.each([
  { input: '2*3', expected: '2\\cdot 3' },
  { input: '2x', expected: '2 x' },
  { input: '2*(1/3)', expected: '2\\cdot \\frac{1}{3}' },
])('sets a multiplication dot only where juxtaposition misreads: $input', ({ input, expected }) => {
  expect(formatLatex(parseRaw(input))).toBe(expected);
});

it('wraps a changed part in the highlight macro', () => {
  expect(formatLatex(createSum(createSymbol('x'), markChanged(ONE)))).toBe('x+\\changed{1}');
});

it('keeps TeX control characters in text inert', () => {
  expect(formatLatexText('a\\b')).toBe('\\text{a}\\unicode{92}\\text{b}');
});

it('writes an exponential before a bracket of functions', () => {
  expect(formatText(parseRaw('(sin(x)+cos(x))*e^x'))).toBe('e^x*(sin(x)+cos(x))');
});

it('typesets i after a fraction', () => {
  expect(formatLatex(parseNormal('2i/5'))).toBe('\\frac{2}{5}\\,i');
});

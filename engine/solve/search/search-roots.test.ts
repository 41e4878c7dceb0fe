import { evaluateInput } from '@/test/engine-helpers';

function findSearchNote(input) {
  return evaluateInput(input).notes.find((note) => note.message.startsWith('Searched'));
}

it.each([
  ['a root far from zero', 'x+ln(x)=5000', ['4991.484511']],
  ['a root near the end of the domain', 'ln(x)=x-5', ['0.006783811352', '6.936847407']],
  ['two close roots', 'e^x=1+1.00000001x', ['0', '1.999999987e-8']],
  ['a root very close to an exact one', '(e^x-1-x)*10^30=x', ['0', '2e-30']],
  ['an exact double root', 'ln(x)=x-1', ['1']],
  ['an exact fourfold root', 'cos(x)=1-x^2/2', ['0']],
  ['a numeric double root', 'cosh(cos(x)-x)+(cos(x)-x)^2=1', ['0.7390851332']],
  ['no root at a pole', '1/(x-1)=ln(x)', ['0.2592463566', '2.239977888']],
  ['exact roots beside a numeric one', '2^x=x^2', ['-0.766664696', '2', '4']],
])('finds %s: %s', (_, input, expected) => {
  expect(evaluateInput(input).solutions).toEqual(expected);
});

it('establishes 30 digits', () => {
  expect(evaluateInput('cos(x)=x', { precision: 30 }).solutions).toEqual(['0.739085133215160641655312087674']);
});

it('finds every complex root of a quintic', () => {
  expect(evaluateInput('x^5-x-1=0', { precision: 5 }).solutions).toEqual([
    '1.1673',
    '-0.76488+0.35247i',
    '-0.76488-0.35247i',
    '0.18123+1.084i',
    '0.18123-1.084i',
  ]);
});

it.each(['cos(x)=x', 'e^x=x^10', '3^x+4^x=5^x'])('proves that the roots of %s are complete', (input) => {
  expect(findSearchNote(input)).toBeUndefined();
});

it('names the searched interval when there may be further roots', () => {
  expect(findSearchNote('tan(x)=x').message).toContain('−10 to 10');
});

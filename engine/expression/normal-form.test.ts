import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

function expectNormalForm(input, expected) {
  expect(formatText(parseNormal(input))).toBe(expected);
}

it.each([
  ['x+x', '2*x'],
  ['x-(x+1)', '-1'],
  ['2(x+1)-2x', '2'],
])('collects like terms: %s is %s', expectNormalForm);

it.each([
  ['x*x^2', 'x^3'],
  ['e^x*e^(-x)', '1'],
  ['i*i*i', '-i'],
])('collects equal bases: %s is %s', expectNormalForm);

it.each([
  ['1+x+x^2', 'x^2+x+1'],
  ['x*y^2+x^2*y', 'x^2*y+x*y^2'],
  ['3i+2', '2+3i'],
  ['(x+16)(x-2)(x+3)', '(x-2)*(x+3)*(x+16)'],
])('orders as a textbook does: %s is %s', expectNormalForm);

it.each([
  ['sqrt(72)', '6*sqrt(2)'],
  ['1/sqrt(8)', 'sqrt(2)/4'],
  ['sqrt(6)*sqrt(10)', '2*sqrt(15)'],
  ['cbrt(54)', '3*cbrt(2)'],
  ['sqrt(1000003^2*2)', '1000003*sqrt(2)'],
  ['root(1024,10)', '2'],
])('simplifies numeric radicals: %s is %s', expectNormalForm);

it.each([
  ['(-8)^(1/3)', '-2'],
  ['(-8)^(2/3)', '4'],
  ['(-4)^(3/2)', '-8i'],
])('takes a real odd root and a principal even root: %s is %s', expectNormalForm);

it.each([
  ['sqrt(x^2)', 'abs(x)'],
  ['sqrt(x^4)', 'x^2'],
  ['cbrt(x^3)', 'x'],
])('keeps the sign right under a root: %s is %s', expectNormalForm);

it.each(['1/0', '0^0', '0*(1/0)', 'inf-inf', '0*inf', '1^inf'])('makes %s undefined', (input) => {
  expect(parseNormal(input).kind).toBe('undefined');
});

it('leaves a power with more than 100,000 digits unevaluated', () => {
  expect(parseNormal('10^100000').kind).toBe('power');
});

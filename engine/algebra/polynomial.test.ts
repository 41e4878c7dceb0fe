import { formatText } from '@/engine/format/text';
import { parseNormal } from '@/test/engine-helpers';

import { dividePolynomials, factorPolynomial, getPolynomialCoefficients } from './polynomial';
import { combineFractions } from './rational-function';

it('lists coefficients by ascending degree', () => {
  expect(getPolynomialCoefficients(parseNormal('(a*x^2+1)^2'), 'x').map(formatText)).toEqual([
    '1',
    '0',
    '2*a',
    '0',
    'a^2',
  ]);
});

it.each(['x+1/x', 'sqrt(x)', 'x*sin(x)', '2^x'])('has no coefficients for %s', (input) => {
  expect(getPolynomialCoefficients(parseNormal(input), 'x')).toBeNull();
});

it.each([
  ['x^3+2', 'x+1', ['x^2-x+1', '1']],
  ['x^2', 'x-a', ['x+a', 'a^2']],
  ['x^2-2', 'x-sqrt(2)', ['x+sqrt(2)', '0']],
  ['4x^3+x+1', '2x^2', ['2*x', 'x+1']],
])('divides %s by %s', (dividend, divisor, expected) => {
  const { quotient, remainder } = dividePolynomials(parseNormal(dividend), parseNormal(divisor), 'x');
  expect([quotient, remainder].map(formatText)).toEqual(expected);
});

it('separates the constant from the factors and their multiplicities', () => {
  const { constant, factors } = factorPolynomial(parseNormal('-2x^3+4x^2-2x'));
  expect([formatText(constant), factors.map(({ factor, multiplicity }) => [formatText(factor), multiplicity])]).toEqual(
    [
      '-2',
      [
        ['x', 1],
        ['x-1', 2],
      ],
    ],
  );
});

it('combines fractions over the lowest common denominator', () => {
  const { numerator, denominator } = combineFractions(parseNormal('1/(x^2-x)+1/(2x)'));
  expect([numerator, denominator].map(formatText)).toEqual(['x+1', '2*x*(x-1)']);
});

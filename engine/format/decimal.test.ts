import Fraction from 'fraction.js';

import { formatEstablishedDigits, formatRationalAsDecimal } from './decimal';

it.each([
  { value: '2/3', precision: 10, expected: '0.6666666667' },
  { value: '-1/8', precision: 2, expected: '-0.13' },
  { value: '9995/1000', precision: 3, expected: '10' },
])('rounds halves away from zero: $value to $precision digits is $expected', ({ value, precision, expected }) => {
  expect(formatRationalAsDecimal(new Fraction(value), precision)).toBe(expected);
});

it.each([
  { value: '1/1000000', expected: '0.000001' },
  { value: '15/100000000', expected: '1.5e-7' },
  { value: '9999', expected: '9999' },
  { value: '10000', expected: '1e4' },
])('uses an exponent below 1e-6 and from 10^precision up: $value is $expected', ({ value, expected }) => {
  expect(formatRationalAsDecimal(new Fraction(value), 4)).toBe(expected);
});

it('shows only the digits that the error bound establishes', () => {
  expect(formatEstablishedDigits(new Fraction('3.14159'), new Fraction('0.001'), 10)).toBe('3.14');
});
